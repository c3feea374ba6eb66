import { lostChanges } from '@site-records/domain';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { Feature } from '../../navigation/feature';
import { SyncQueueScreen } from './screens/SyncQueueScreen';

export { shareUnsentWork } from './application/shareUnsentWork';

declare module '../../navigation/routes' {
  interface Routes {
    SyncQueue: undefined;
  }
}

export const syncFeature: Feature = {
  screens: [
    {
      name: 'SyncQueue',
      component: SyncQueueScreen,
      path: 'queue',
      title: 'Sync queue',
      wide: 'whole',
    },
  ],
  today: [
    {
      source: lostChanges,
      icon: CircleAlert,
      tone: 'hold',
      to: () => ['SyncQueue'],
    },
  ],
};
