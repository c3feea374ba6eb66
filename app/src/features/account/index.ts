import { STAFF } from '@site-records/domain';
import Building from 'lucide-react-native/icons/building';
import type { Feature } from '../../navigation/feature';
import { AccountScreen } from './screens/AccountScreen';
import { CompaniesScreen } from './screens/CompaniesScreen';

export { endSession } from './application/signIn';
export { useLeave } from './hooks/useLeave';
export { SignInScreen } from './screens/SignInScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Account: undefined;
    Companies: undefined;
  }
}

export const accountFeature: Feature = {
  screens: [
    {
      name: 'Account',
      component: AccountScreen,
      path: 'account',
      title: 'Account',
      tab: 'AccountTab',
    },
    {
      name: 'Companies',
      component: CompaniesScreen,
      path: 'switch-company',
      title: 'Switch company',
    },
  ],
  accountLinks: [
    {
      title: 'Switch company',
      icon: Building,
      order: 90,
      roles: [...STAFF, 'subcontractor'],
      to: ['Companies'],
    },
  ],
};
