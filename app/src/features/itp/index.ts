import type {
  Itp,
  ItpAttachment,
  ItpMove,
  ItpStageResult,
} from '@site-records/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Paperclip from 'lucide-react-native/icons/paperclip';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { Feature } from '../../navigation/feature';
import { summariseItps } from './application/readItps';
import { ContinueItpCard } from './components/ContinueItpCard';
import { AttachCertificateScreen } from './screens/AttachCertificateScreen';
import { AttachToItpScreen } from './screens/AttachToItpScreen';
import { CountersignScreen } from './screens/CountersignScreen';
import { ItpDetailsScreen } from './screens/ItpDetailsScreen';
import { ItpListScreen } from './screens/ItpListScreen';
import { ItpRegisterScreen } from './screens/ItpRegisterScreen';
import { ItpRunScreen } from './screens/ItpRunScreen';
import { ReinspectScreen } from './screens/ReinspectScreen';
import { StartItpScreen } from './screens/StartItpScreen';

export { defectFor } from './application/defectFor';
export { ChecklistBar } from './components/ChecklistBar';
export { FailedItem } from './components/FailedItem';
export { ItemCard } from './components/ItemCard';
export { LockedItem } from './components/LockedItem';
export { Tally } from './components/Tally';
export { useChecklist, type ResultsAsSeen } from './hooks/useChecklist';
export { useShownToSigner } from './hooks/useShownToSigner';
export { resultsFeature } from './results';

declare module '../../navigation/routes' {
  interface Routes {
    ItpList: { projectId: string };
    ItpRegister: { projectId: string; templateId?: string };
    StartItp: { projectId: string; templateId?: string; many?: 'yes' };
    ItpRun: { itpId: string; stageId?: string; itemId?: string };
    ItpDetails: { itpId: string };
    Reinspect: { itpId: string };
    AttachToItp: { itpId: string };
    Countersign: { itpId: string; stageId: string; party?: string };
    AttachCertificate: {
      itpId: string;
      stageId: string;
      party?: string;
      covers: string;
    };
  }
}

export const itpFeature: Feature = {
  screens: [
    {
      name: 'ItpList',
      component: ItpListScreen,
      path: 'projects/:projectId/itps',
      title: 'ITPs',
    },
    {
      name: 'StartItp',
      component: StartItpScreen,
      path: 'projects/:projectId/start-itp',
      title: 'Start ITP',
    },
    {
      name: 'ItpRun',
      component: ItpRunScreen,
      path: 'itps/:itpId',
      title: 'ITP',
    },
    {
      name: 'ItpRegister',
      component: ItpRegisterScreen,
      path: 'projects/:projectId/itp-register',
      title: 'ITP register',
      wide: 'list',
    },
    {
      name: 'ItpDetails',
      component: ItpDetailsScreen,
      path: 'itps/:itpId/details',
      title: 'ITP details',
    },
    {
      name: 'Reinspect',
      component: ReinspectScreen,
      path: 'itps/:itpId/re-inspect',
      title: 'Re-inspect',
    },
    {
      name: 'AttachToItp',
      component: AttachToItpScreen,
      path: 'itps/:itpId/attach',
      title: 'Attach to ITP',
    },
    {
      name: 'Countersign',
      component: CountersignScreen,
      path: 'itps/:itpId/countersign',
      title: 'Countersign',
    },
    {
      name: 'AttachCertificate',
      component: AttachCertificateScreen,
      path: 'itps/:itpId/certificate',
      title: 'Attach certificate',
    },
  ],
  homeCards: [ContinueItpCard],
  sectionLinks: [
    {
      section: 'quality',
      order: 10,
      title: 'ITPs',
      icon: ClipboardCheck,
      to: projectId => ['ItpList', { projectId }],
      summary: summariseItps,
    },
  ],
  quickActions: [
    {
      order: 5,
      title: 'Start ITP',
      icon: ClipboardCheck,
      to: projectId => ['StartItp', { projectId }],
    },
  ],
  diaryLooks: {
    stageSigned: { icon: ShieldCheck, tone: 'pass', many: 'stages signed' },
    itpCompleted: { icon: CircleCheck, tone: 'pass', many: 'ITPs complete' },
    itpAttachment: {
      icon: Paperclip,
      tone: 'quiet',
      many: 'files attached to ITPs',
    },
  },
  opens: {
    itpAttachment: ({ itpId }: ItpAttachment) => ['ItpDetails', { itpId }],
    itpMove: ({ itpId }: ItpMove) => ['ItpRun', { itpId }],
    itp: ({ id }: Itp) => ['ItpRun', { itpId: id }],
    itpStageResult: ({ itpId, stageId }: ItpStageResult) => [
      'ItpRun',
      { itpId, stageId },
    ],
  },
};
