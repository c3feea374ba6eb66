import type { ServerFeature } from './feature';
import { archiveRoutes } from './features/archive/routes';
import { numberOldInstructions } from './features/diary/numberOldInstructions';
import { diaryRoutes, rangeReport } from './features/diary/routes';
import { sealableDay } from './features/diary/sealableDay';
import { sealableCopy } from './features/diary/sending/sealableCopy';
import { sealableLetter } from './features/diary/sending/sealableLetter';
import { sendWhenSealed } from './features/diary/sending/sendWhenSealed';
import { sentPdfRoutes } from './features/diary/sending/sentPdfRoutes';
import { confirmRevisions } from './features/drawings/confirmRevisions';
import { posterRoutes } from './features/inductions/poster';
import { inductionRoutes } from './features/inductions/routes';
import { sealableNcr } from './features/itp/results/ncrDocument';
import { sealableTest } from './features/itp/results/testDocument';
import { cancelStranded } from './features/itp/releases/cancelStranded';
import { mailNotices } from './features/itp/releases/mailNotices';
import { noteMailedNotices } from './features/itp/releases/noticeGiven';
import { answerRoutes } from './features/itp/releases/pageRoutes';
import { shareRoutes } from './features/itp/releases/shareRoutes';
import { conformanceReport } from './features/itp/reports/conformanceReport';
import { lotRecord } from './features/itp/reports/lotRecord';
import { noteRefusedCertificates } from './features/itp/refusedCertificates';
import { itpRoutes } from './features/itp/routes';
import { sealableStage } from './features/itp/stageDocument';
import { addEarlierLots } from './features/locations/addEarlierLots';
import { startMailingUnseen } from './features/notifications/mailUnseen';
import { seePulledMessages } from './features/notifications/unseenMessages';
import { startErasing } from './features/projects/startErasing';
import { logoRoutes } from './features/team/logoRoutes';
import { mailInvitations } from './features/team/mailInvitations';
import { startMorningMail } from './features/today/morningMail';
import { todayRoutes } from './features/today/routes';
import { sealableWalk } from './features/walks/walkDocument';
import { reportRoutes } from './reports/routes';

const features: Record<string, ServerFeature> = {
  archive: { routes: [archiveRoutes] },
  diary: {
    reports: [rangeReport],
    routes: [diaryRoutes],
    openRoutes: [sentPdfRoutes],
    sealables: [sealableDay, sealableCopy, sealableLetter],
    watchers: [sendWhenSealed],
    start: numberOldInstructions,
  },
  drawings: { watchers: [() => confirmRevisions] },
  inductions: { routes: [posterRoutes], openRoutes: [inductionRoutes] },
  itp: {
    reports: [conformanceReport, lotRecord],
    routes: [itpRoutes],
    sealables: [sealableStage],
    watchers: [() => noteRefusedCertificates],
  },
  locations: { upgrade: addEarlierLots },
  notifications: { routes: [seePulledMessages], start: startMailingUnseen },
  projects: { start: startErasing },
  results: { sealables: [sealableNcr, sealableTest] },
  releases: {
    routes: [shareRoutes],
    openRoutes: [answerRoutes],
    watchers: [() => noteMailedNotices, () => cancelStranded, mailNotices],
  },
  reports: { routes: [reportRoutes] },
  team: { routes: [logoRoutes], watchers: [mailInvitations] },
  today: { routes: [todayRoutes], start: startMorningMail },
  walks: { sealables: [sealableWalk] },
};

export const FEATURES = Object.values(features);
