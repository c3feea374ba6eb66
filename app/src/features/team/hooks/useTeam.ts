import {
  counted,
  hasProjectList,
  isStaff,
  memberName,
  memberType,
  type Member,
} from '@site-records/domain';
import { useDevice } from '../../../hooks/useDevice';
import { useMay, useRecordList } from '../../../hooks/useRecords';
import { useGo, useParams } from '../../../navigation/useGo';

export function useTeam() {
  const { projectId } = useParams<'Team'>();
  const go = useGo();
  const read = useRecordList(memberType);
  const isAdmin = useMay('edit', memberType);
  return {
    read,
    members: read.data
      ?.slice()
      .sort(
        (a, b) =>
          Number(a.status === 'removed') - Number(b.status === 'removed') ||
          memberName(a).localeCompare(memberName(b)),
      ),
    /** Such as "2 projects", for a member who does not have them all. */
    scopeOf: (member: Member) =>
      isStaff(member) &&
      hasProjectList(member) &&
      counted(member.projectIds.length, 'project'),
    ownId: useDevice().account.memberId,
    invite: isAdmin ? () => go.to('InviteMember', { projectId }) : undefined,
    open: isAdmin
      ? (memberId: string) => go.to('Member', { memberId })
      : undefined,
    back: go.back,
  };
}
