import { companyType } from '@site-records/domain';
import ImageIcon from 'lucide-react-native/icons/image';
import Pencil from 'lucide-react-native/icons/pencil';
import Users from 'lucide-react-native/icons/users';
import type { Feature } from '../../navigation/feature';
import { summariseTeam } from './application/changeTeam';
import { CompanyNameScreen } from './screens/CompanyNameScreen';
import { InviteMemberScreen } from './screens/InviteMemberScreen';
import { LogoScreen } from './screens/LogoScreen';
import { MemberScreen } from './screens/MemberScreen';
import { TeamScreen } from './screens/TeamScreen';

declare module '../../navigation/routes' {
  interface Routes {
    /** `projectId` is the project that someone invited from here starts with, unless they get all. */
    Team: { projectId?: string } | undefined;
    InviteMember: { projectId?: string };
    Member: { memberId: string };
    CompanyName: undefined;
    CompanyLogo: undefined;
  }
}

const link = { title: 'Team', icon: Users, order: 10 };

export const teamFeature: Feature = {
  screens: [
    { name: 'Team', component: TeamScreen, path: 'team', title: 'Team' },
    {
      name: 'InviteMember',
      component: InviteMemberScreen,
      path: 'invite',
      title: 'Invite to the team',
    },
    {
      name: 'Member',
      component: MemberScreen,
      path: 'team/:memberId',
      title: 'Member',
    },
    {
      name: 'CompanyName',
      component: CompanyNameScreen,
      path: 'company-name',
      title: 'Rename company',
    },
    {
      name: 'CompanyLogo',
      component: LogoScreen,
      path: 'company-logo',
      title: 'Company logo',
    },
  ],
  sectionLinks: [
    {
      ...link,
      section: 'team',
      to: projectId => ['Team', { projectId }],
      summary: summariseTeam,
    },
  ],
  accountLinks: [
    { ...link, to: ['Team'], inSidebar: true },
    {
      title: 'Rename company',
      icon: Pencil,
      order: 85,
      needs: ['edit', companyType],
      to: ['CompanyName'],
    },
    {
      title: 'Company logo',
      icon: ImageIcon,
      order: 86,
      needs: ['edit', companyType],
      to: ['CompanyLogo'],
    },
  ],
};
