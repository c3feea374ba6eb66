import { companyType } from '@site-records/domain';
import Building from 'lucide-react-native/icons/building';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { Feature } from '../../navigation/feature';
import { watchInvitations } from './application/invitations';
import { AccountScreen } from './screens/AccountScreen';
import { CompaniesScreen } from './screens/CompaniesScreen';
import { ConnectPhoneScreen } from './screens/ConnectPhoneScreen';

export { noteLeftWork } from './application/leftWork';
export { checkOwnerCode, sendOwnerCode } from './application/confirmOwner';
export { useEndedSessions } from './hooks/useEndedSessions';
export { Invitations } from './components/Invitations';
export { UnlessRemoved } from './screens/RemovedScreen';
export { SignInScreen } from './screens/SignInScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Account: undefined;
    Companies: undefined;
    ConnectPhone: undefined;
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
    {
      name: 'ConnectPhone',
      component: ConnectPhoneScreen,
      path: 'connect-phone',
      title: 'Connect a phone',
    },
  ],
  watch: watchInvitations,
  accountLinks: [
    {
      title: 'Connect a phone',
      icon: Smartphone,
      order: 80,
      needs: ['read', companyType],
      to: ['ConnectPhone'],
    },
    {
      title: 'Switch company',
      icon: Building,
      order: 90,
      needs: ['read', companyType],
      to: ['Companies'],
    },
  ],
};
