import type { Feature } from '../../navigation/feature';
import { AccountScreen } from './screens/AccountScreen';

export { SignInScreen } from './screens/SignInScreen';

declare module '../../navigation/routes' {
  interface Routes {
    Account: undefined;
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
  ],
};
