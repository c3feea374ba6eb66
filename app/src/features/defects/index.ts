import {
  defectsToCheck,
  defectsToFix,
  defectsWithOthers,
  defectType,
  type Defect,
} from '@site-records/domain';
import Camera from 'lucide-react-native/icons/camera';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Eye from 'lucide-react-native/icons/eye';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Wrench from 'lucide-react-native/icons/wrench';
import type { Feature } from '../../navigation/feature';
import { summariseDefects } from './application/defects';
import { EditDefectScreen, NewDefectScreen } from './screens/DefectFormScreens';
import { DefectListScreen, MyDefectsScreen } from './screens/DefectListScreen';
import { DefectScreen } from './screens/DefectScreen';

export { DefectStatusPill, OverdueDefectsPill } from './components/DefectPills';

declare module '../../navigation/routes' {
  interface Routes {
    MyDefects: undefined;
    Defects: { projectId: string };
    NewDefect: {
      projectId: string;
      title?: string;
      location?: string;
      locationId?: string;
      note?: string;
      /** Joined by commas. */
      photoIds?: string;
      sourceItpId?: string;
      sourceStageId?: string;
      sourceWalkId?: string;
      sourceItemId?: string;
    };
    Defect: { defectId: string };
    EditDefect: { defectId: string };
  }
}

export const defectsFeature: Feature = {
  screens: [
    {
      name: 'MyDefects',
      component: MyDefectsScreen,
      path: 'my-defects',
      title: 'My defects',
      wide: 'list',
      tab: 'DefectsTab',
    },
    {
      name: 'Defects',
      component: DefectListScreen,
      path: 'projects/:projectId/defects',
      title: 'Defects',
    },
    {
      name: 'NewDefect',
      component: NewDefectScreen,
      path: 'projects/:projectId/new-defect',
      title: 'New defect',
    },
    {
      name: 'Defect',
      component: DefectScreen,
      path: 'defects/:defectId',
      title: 'Defect',
    },
    {
      name: 'EditDefect',
      component: EditDefectScreen,
      path: 'defects/:defectId/edit',
      title: 'Edit defect',
    },
  ],
  sectionLinks: [
    {
      section: 'quality',
      order: 20,
      title: 'Defects',
      icon: Wrench,
      needs: ['read', defectType],
      to: projectId => ['Defects', { projectId }],
      summary: summariseDefects,
    },
  ],
  quickActions: [
    {
      order: 10,
      title: 'New defect',
      icon: Wrench,
      to: projectId => ['NewDefect', { projectId }],
    },
  ],
  diaryLooks: {
    defectRaised: { icon: Wrench, tone: 'fail', many: 'defects raised' },
    defectPhotos: { icon: Camera, tone: 'quiet', many: 'defects photographed' },
    defectReady: {
      icon: Eye,
      tone: 'primary',
      many: 'defects ready for check',
    },
    defectClosed: { icon: CircleCheck, tone: 'pass', many: 'defects closed' },
    defectReopened: { icon: RotateCcw, tone: 'fail', many: 'defects reopened' },
  },
  opens: { defect: ({ id }: Defect) => ['Defect', { defectId: id }] },
  today: [
    { source: defectsToFix, icon: Wrench, tone: 'hold' },
    { source: defectsToCheck, icon: Eye, tone: 'primary' },
    { source: defectsWithOthers, icon: Wrench, tone: 'quiet' },
  ],
};
