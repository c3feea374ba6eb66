import { swmsType, type Swms } from '@site-records/domain';
import FileCheck from 'lucide-react-native/icons/file-check';
import type { Feature } from '../../navigation/feature';
import { keepSwmsAtHand, summariseSwms } from './application/swms';
import { NewSwmsScreen } from './screens/NewSwmsScreen';
import { SwmsListScreen } from './screens/SwmsListScreen';
import { SwmsScreen } from './screens/SwmsScreen';

declare module '../../navigation/routes' {
  interface Routes {
    SwmsList: { projectId: string };
    /** With a series and its activity, a new version of that SWMS. */
    NewSwms: { projectId: string; activity?: string; seriesId?: string };
    Swms: { swmsId: string };
  }
}

export const swmsFeature: Feature = {
  screens: [
    {
      name: 'SwmsList',
      component: SwmsListScreen,
      path: 'projects/:projectId/swms',
      title: 'SWMS register',
    },
    {
      name: 'NewSwms',
      component: NewSwmsScreen,
      path: 'projects/:projectId/add-swms',
      title: 'Add SWMS',
    },
    {
      name: 'Swms',
      component: SwmsScreen,
      path: 'swms/:swmsId',
      title: 'SWMS',
    },
  ],
  sectionLinks: [
    {
      section: 'safety',
      order: 30,
      title: 'SWMS register',
      icon: FileCheck,
      needs: ['read', swmsType],
      to: projectId => ['SwmsList', { projectId }],
      summary: summariseSwms,
    },
  ],
  diaryLooks: {
    swmsIssued: { icon: FileCheck, tone: 'primary', many: 'SWMS issued' },
  },
  opens: { swms: ({ id }: Swms) => ['Swms', { swmsId: id }] },
  watch: keepSwmsAtHand,
};
