import type { Delivery, DiaryDay } from '@site-records/domain';
import BookOpen from 'lucide-react-native/icons/book-open';
import Truck from 'lucide-react-native/icons/truck';
import type { Feature } from '../../navigation/feature';
import { summariseToday } from './application/readSiteDay';
import { DeliveryScreen } from './screens/DeliveryScreen';
import { LogDeliveryScreen } from './screens/LogDeliveryScreen';
import { SiteDayScreen } from './screens/SiteDayScreen';

declare module '../../navigation/routes' {
  interface Routes {
    /** Today, for the project last opened, unless told otherwise. */
    Diary: { projectId?: string; date?: string } | undefined;
    LogDelivery: { projectId: string; date?: string };
    Delivery: { deliveryId: string };
  }
}

export const diaryFeature: Feature = {
  screens: [
    {
      name: 'Diary',
      component: SiteDayScreen,
      path: 'diary',
      title: 'Diary',
      tab: 'DiaryTab',
    },
    {
      name: 'LogDelivery',
      component: LogDeliveryScreen,
      path: 'projects/:projectId/log-delivery',
      title: 'Log delivery',
    },
    {
      name: 'Delivery',
      component: DeliveryScreen,
      path: 'deliveries/:deliveryId',
      title: 'Delivery',
    },
  ],
  sectionLinks: [
    {
      section: 'diary',
      order: 10,
      title: 'Diary',
      icon: BookOpen,
      to: () => ['Diary', {}],
      summary: summariseToday,
    },
  ],
  quickActions: [
    {
      order: 20,
      title: 'Log delivery',
      icon: Truck,
      to: (projectId, date) => ['LogDelivery', { projectId, date }],
    },
  ],
  diaryLooks: { delivery: { icon: Truck, tone: 'primary' } },
  opens: {
    delivery: ({ id }: Delivery) => ['Delivery', { deliveryId: id }],
    diaryDay: ({ projectId, date }: DiaryDay) => ['Diary', { projectId, date }],
  },
};
