import {
  itpType,
  type Itp,
  type ItpAttachment,
  type ItpMove,
  type ItpStageResult,
  type StageCheck,
} from '@site-records/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Paperclip from 'lucide-react-native/icons/paperclip';
import Send from 'lucide-react-native/icons/send';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Undo from 'lucide-react-native/icons/undo-2';
import type { Feature } from '../../navigation/feature';
import { summariseItps } from './application/readItps';
import { ContinueItpCard } from './components/ContinueItpCard';
import { AssignItpsScreen } from './screens/AssignItpsScreen';
import { AttachCertificateScreen } from './screens/AttachCertificateScreen';
import { AttachToItpScreen } from './screens/AttachToItpScreen';
import { ItpDetailsScreen } from './screens/ItpDetailsScreen';
import { ItpListScreen } from './screens/ItpListScreen';
import { ItpRegisterScreen } from './screens/ItpRegisterScreen';
import { ItpRunScreen } from './screens/ItpRunScreen';
import { ReinspectScreen } from './screens/ReinspectScreen';
import { SignTogetherScreen } from './screens/SignTogetherScreen';
import { StartItpScreen } from './screens/StartItpScreen';
import { CHECK_LOOKS } from './today';

export { defectFor } from './application/defectFor';
export { ChecklistBar } from './components/ChecklistBar';
export { ItpRow } from './components/ItpRow';
export {
  GRID_LOT,
  GRID_SIDES,
  GridEnd,
  RegisterHeading,
} from './components/RegisterGrid';
export {
  useRegisterLayout,
  type RegisterLayout,
} from './hooks/useRegisterLayout';
export { FailedItem } from './components/FailedItem';
export { ItemCard } from './components/ItemCard';
export { LockedItem } from './components/LockedItem';
export { Tally } from './components/Tally';
export { useChecklist, type ResultsAsSeen } from './hooks/useChecklist';
export { useShownToSigner } from './hooks/useShownToSigner';
export { CountersignScreen } from './screens/CountersignScreen';
export { resultsFeature } from './resultsFeature';
export { requestsFeature } from './requestsFeature';

declare module '../../navigation/routes' {
  interface Routes {
    ItpList: { projectId: string };
    ItpRegister: { projectId: string; templateId?: string };
    StartItp: {
      projectId: string;
      templateId?: string;
      locationId?: string;
      many?: 'yes';
      fromGrid?: 'yes';
    };
    ItpRun: { itpId: string; stageId?: string; itemId?: string };
    AssignItps: { projectId: string; templateId?: string };
    SignTogether: { projectId: string; templateId: string; stageId: string };
    ItpDetails: { itpId: string };
    Reinspect: { itpId: string };
    AttachToItp: { itpId: string };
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
      name: 'AssignItps',
      component: AssignItpsScreen,
      path: 'projects/:projectId/assign-itps',
      title: 'Assign ITPs',
    },
    {
      name: 'SignTogether',
      component: SignTogetherScreen,
      path: 'projects/:projectId/review-and-sign',
      title: 'Review and sign',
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
      needs: ['read', itpType],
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
  today: CHECK_LOOKS,
  diaryLooks: {
    stageSigned: { icon: ShieldCheck, tone: 'pass', many: 'stages signed' },
    stageSubmitted: { icon: Send, tone: 'primary', many: 'stages submitted' },
    stageReturned: { icon: Undo, tone: 'hold', many: 'stages returned' },
    itpCompleted: { icon: CircleCheck, tone: 'pass', many: 'ITPs complete' },
    itpAttachment: {
      icon: Paperclip,
      tone: 'quiet',
      many: 'files attached to ITPs',
    },
  },
  opens: {
    stageCheck: ({ itpId, stageId }: StageCheck) => [
      'ItpRun',
      { itpId, stageId },
    ],
    itpAttachment: ({ itpId }: ItpAttachment) => ['ItpDetails', { itpId }],
    itpMove: ({ itpId }: ItpMove) => ['ItpRun', { itpId }],
    itp: ({ id }: Itp) => ['ItpRun', { itpId: id }],
    itpStageResult: ({ itpId, stageId }: ItpStageResult) => [
      'ItpRun',
      { itpId, stageId },
    ],
  },
};
