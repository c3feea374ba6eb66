import {
  dotted,
  MEMBER_STATUSES,
  memberName,
  ROLES,
} from '@site-records/domain';
import CircleUser from 'lucide-react-native/icons/circle-user';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { ListScreen } from '../../../components/ListScreen';
import { MarkConflict } from '../../../components/MarkConflict';
import { Pill } from '../../../components/Pill';
import { MailPill } from '../components/Invitation';
import { useInvitationMails } from '../hooks/useInvitation';
import { useTeam } from '../hooks/useTeam';

export function TeamScreen() {
  const { read, members, scopeOf, ownId, invite, open, back } = useTeam();
  const mails = useInvitationMails();
  return (
    <ListScreen
      title="Team"
      subtitle="Everyone in the company"
      onBack={back}
      read={read}
      rows={members}
      keyOf={member => member.id}
      renderRow={member => (
        <MarkConflict recordId={member.id}>
          <RowCard
            icon={CircleUser}
            tone={member.status === 'removed' ? 'quiet' : 'primary'}
            title={dotted(memberName(member), member.id === ownId && 'you')}
            detail={member.email}
            onPress={open && (() => open(member.id))}
          >
            <Pill label={dotted(ROLES[member.role], scopeOf(member))} />
            {member.status !== 'active' && (
              <Pill
                tone={member.status === 'invited' ? 'hold' : 'fail'}
                label={MEMBER_STATUSES[member.status]}
              />
            )}
            <MailPill mail={mails[member.id]} />
          </RowCard>
        </MarkConflict>
      )}
      bar={invite && <Button icon={UserPlus} label="Invite" onPress={invite} />}
    />
  );
}
