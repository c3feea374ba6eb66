import type { Feature } from '../../navigation/feature';
import { TodayScreen } from './screens/TodayScreen';

export { useTodayCount } from './hooks/useTodayLines';

declare module '../../navigation/routes' {
  interface Routes {
    Today: undefined;
  }
}

export const todayFeature: Feature = {
  screens: [
    {
      name: 'Today',
      component: TodayScreen,
      path: 'today',
      title: 'Today',
      wide: 'list',
      tab: 'TodayTab',
    },
  ],
};
