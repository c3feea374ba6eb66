import {
  claimsDue,
  counted,
  delayEventType,
  noticesDue,
  siteInstructionType,
  type Contract,
} from '@site-records/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Megaphone from 'lucide-react-native/icons/megaphone';
import Send from 'lucide-react-native/icons/send';
import type { Feature } from '../../navigation/feature';
import { ContractScreen } from './screens/ContractScreen';
import { DelayEventScreen } from './screens/DelayEventScreen';
import {
  DaysGrantedScreen,
  EditDelayEventScreen,
  NewDelayEventScreen,
} from './screens/EventFormScreens';
import { LetterScreen } from './screens/LetterScreen';
import { LinkEvidenceScreen } from './screens/LinkEvidenceScreen';
import { DelayEventsScreen, InstructionsScreen } from './screens/ListScreens';

export { ConfirmInWriting, EventsOfDelay } from './components/OnLoggedRecords';

declare module '../../navigation/routes' {
  interface Routes {
    Contract: { projectId: string };
    Instructions: { projectId: string };
    DelayEvents: { projectId: string };
    NewDelayEvent: { projectId: string; delayId?: string };
    DelayEvent: { delayEventId: string };
    EditDelayEvent: { delayEventId: string };
    LinkEvidence: { delayEventId: string };
    DaysGranted: { delayEventId: string };
    Letter: { letterId: string };
  }
}

export const claimsFeature: Feature = {
  screens: [
    {
      name: 'Contract',
      component: ContractScreen,
      path: 'projects/:projectId/contract',
      title: 'Hours and contract',
    },
    {
      name: 'Instructions',
      component: InstructionsScreen,
      path: 'projects/:projectId/instructions',
      title: 'Instructions',
    },
    {
      name: 'DelayEvents',
      component: DelayEventsScreen,
      path: 'projects/:projectId/delay-events',
      title: 'Delay events',
    },
    {
      name: 'NewDelayEvent',
      component: NewDelayEventScreen,
      path: 'projects/:projectId/new-delay-event',
      title: 'New delay event',
    },
    {
      name: 'DelayEvent',
      component: DelayEventScreen,
      path: 'delay-events/:delayEventId',
      title: 'Delay event',
    },
    {
      name: 'EditDelayEvent',
      component: EditDelayEventScreen,
      path: 'delay-events/:delayEventId/edit',
      title: 'Edit delay event',
    },
    {
      name: 'LinkEvidence',
      component: LinkEvidenceScreen,
      path: 'delay-events/:delayEventId/evidence',
      title: 'Link evidence',
    },
    {
      name: 'DaysGranted',
      component: DaysGrantedScreen,
      path: 'delay-events/:delayEventId/granted',
      title: 'Days granted',
    },
    {
      name: 'Letter',
      component: LetterScreen,
      path: 'letters/:letterId',
      title: 'Letter',
    },
  ],
  sectionLinks: [
    {
      section: 'documents',
      order: 24,
      title: 'Instructions',
      icon: Megaphone,
      to: projectId => ['Instructions', { projectId }],
      summary: async (records, projectId) =>
        counted(
          await records.count(siteInstructionType, { projectId }),
          'instruction',
        ),
    },
    {
      section: 'documents',
      order: 25,
      title: 'Delay events',
      icon: CalendarClock,
      to: projectId => ['DelayEvents', { projectId }],
      summary: async (records, projectId) =>
        counted(await records.count(delayEventType, { projectId }), 'event'),
    },
  ],
  diaryLooks: {
    delayEvent: { icon: CalendarClock, tone: 'hold' },
    letterSigned: { icon: Send, tone: 'pass' },
  },
  today: [
    { source: noticesDue, icon: CalendarClock, tone: 'fail' },
    { source: claimsDue, icon: CalendarClock, tone: 'hold' },
  ],
  opens: {
    contract: ({ projectId }: Contract) => ['Contract', { projectId }],
    delayEvent: ({ id }) => ['DelayEvent', { delayEventId: id }],
    letter: ({ id }) => ['Letter', { letterId: id }],
  },
};
