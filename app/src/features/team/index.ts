import Users from 'lucide-react-native/icons/users';
import type { Feature } from '../../navigation/feature';
import { summariseTeam } from './application/changeTeam';
import { InviteMemberScreen } from './screens/InviteMemberScreen';
import { MemberScreen } from './screens/MemberScreen';
import { TeamScreen } from './screens/TeamScreen';

declare module '../../navigation/routes' {
  interface Routes {
    /** `projectId` is the project that a subcontractor invited from here starts with. */
    Team: { projectId?: string } | undefined;
    InviteMember: { projectId?: string };
    Member: { memberId: string };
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
  ],
  sectionLinks: [
    {
      ...link,
      section: 'team',
      to: projectId => ['Team', { projectId }],
      summary: summariseTeam,
    },
  ],
  accountLinks: [{ ...link, to: ['Team'] }],
};
