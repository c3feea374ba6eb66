import type {
  Induction,
  InductionPass,
  SiteAttendance,
} from '@site-records/domain';
import HardHat from 'lucide-react-native/icons/hard-hat';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import ScanLine from 'lucide-react-native/icons/scan-line';
import Users from 'lucide-react-native/icons/users';
import type { Feature } from '../../navigation/feature';
import {
  summariseInduction,
  summariseRegister,
} from './application/readInductions';
import { EditInductionScreen } from './screens/EditInductionScreen';
import { InductionScreen } from './screens/InductionScreen';
import { PassListScreen } from './screens/PassListScreen';
import { PassScreen } from './screens/PassScreen';
import { RegisterScreen } from './screens/RegisterScreen';
import { ScanScreen } from './screens/ScanScreen';

export { lockAgain, type GuestStage } from './application/guestLock';
export { HandBackSheet } from './components/HandBackButton';
export { HandOverSheet } from './components/HandOverSheet';
export { UnlessGuest } from './screens/GuestScreen';

export { SignOutSheet } from './components/SignOutSheet';

declare module '../../navigation/routes' {
  interface Routes {
    Induction: { projectId: string };
    EditInduction: { projectId: string };
    Passes: { projectId: string };
    Pass: { passId: string };
    ScanPass: { projectId: string };
    /** Today, unless given a date or an instant. */
    SiteRegister: { projectId: string; date?: string; at?: string };
  }
}

export const inductionsFeature: Feature = {
  screens: [
    {
      name: 'Induction',
      component: InductionScreen,
      path: 'projects/:projectId/induction',
      title: 'Induction',
    },
    {
      name: 'EditInduction',
      component: EditInductionScreen,
      path: 'projects/:projectId/induction/edit',
      title: 'Edit induction',
    },
    {
      name: 'Passes',
      component: PassListScreen,
      path: 'projects/:projectId/passes',
      title: 'Passes',
    },
    {
      name: 'Pass',
      component: PassScreen,
      path: 'passes/:passId',
      title: 'Induction pass',
    },
    {
      name: 'ScanPass',
      component: ScanScreen,
      path: 'projects/:projectId/scan',
      title: 'Scan pass',
    },
    {
      name: 'SiteRegister',
      component: RegisterScreen,
      path: 'projects/:projectId/sign-in-register',
      title: 'Sign-in register',
    },
  ],
  sectionLinks: [
    {
      section: 'safety',
      order: 10,
      title: 'Sign-in register',
      icon: Users,
      to: projectId => ['SiteRegister', { projectId }],
      summary: summariseRegister,
    },
    {
      section: 'safety',
      order: 20,
      title: 'Induction',
      icon: HardHat,
      to: projectId => ['Induction', { projectId }],
      summary: summariseInduction,
    },
  ],
  quickActions: [
    {
      order: 80,
      title: 'Scan pass',
      icon: ScanLine,
      to: projectId => ['ScanPass', { projectId }],
    },
  ],
  diaryLooks: {
    signedIn: { icon: LogIn, tone: 'quiet', many: 'signed in', ofPeople: true },
    signedOutByStaff: {
      icon: LogOut,
      tone: 'quiet',
      many: 'signed out by staff',
      ofPeople: true,
    },
    inducted: {
      icon: HardHat,
      tone: 'primary',
      many: 'inducted',
      ofPeople: true,
      foldsWith: 'signedIn',
    },
  },
  opens: {
    induction: ({ projectId }: Induction) => ['Induction', { projectId }],
    inductionPass: ({ id }: InductionPass) => ['Pass', { passId: id }],
    siteAttendance: ({ projectId, signInAt }: SiteAttendance) => [
      'SiteRegister',
      { projectId, at: signInAt },
    ],
  },
};
