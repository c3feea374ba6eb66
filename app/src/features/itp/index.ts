import type { Itp, ItpStageResult } from '@site-records/domain';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { Feature } from '../../navigation/feature';
import { summariseItps } from './application/readItps';
import { ItpListScreen } from './screens/ItpListScreen';
import { ItpRunScreen } from './screens/ItpRunScreen';
import { StartItpScreen } from './screens/StartItpScreen';

export { ChecklistBar } from './components/ChecklistBar';
export { ItemCard } from './components/ItemCard';
export { LockedItem } from './components/LockedItem';
export { Tally } from './components/Tally';
export { useChecklist, useShownToSigner } from './hooks/useChecklist';

declare module '../../navigation/routes' {
  interface Routes {
    ItpList: { projectId: string };
    StartItp: { projectId: string };
    ItpRun: { itpId: string; stageId?: string };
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
  ],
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
      order: 60,
      title: 'Start ITP',
      icon: ClipboardCheck,
      to: projectId => ['StartItp', { projectId }],
    },
  ],
  diaryLooks: {
    stageSigned: { icon: ShieldCheck, tone: 'pass' },
    itpCompleted: { icon: CircleCheck, tone: 'pass' },
  },
  opens: {
    itp: ({ id }: Itp) => ['ItpRun', { itpId: id }],
    itpStageResult: ({ itpId, stageId }: ItpStageResult) => [
      'ItpRun',
      { itpId, stageId },
    ],
  },
};
