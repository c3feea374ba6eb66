import { memberName, memberType } from '@site-records/domain';
import { useDevice } from '../../../hooks/useDevice';
import { useRecordList, useRole } from '../../../hooks/useRecords';
import { useGo, useParams } from '../../../navigation/useGo';

export function useTeam() {
  const { projectId } = useParams<'Team'>();
  const go = useGo();
  const read = useRecordList(memberType);
  const isAdmin = useRole() === 'admin';
  return {
    read,
    members: read.data
      ?.slice()
      .sort(
        (a, b) =>
          Number(a.status === 'removed') - Number(b.status === 'removed') ||
          memberName(a).localeCompare(memberName(b)),
      ),
    ownId: useDevice().account.memberId,
    invite: isAdmin ? () => go.to('InviteMember', { projectId }) : undefined,
    open: isAdmin
      ? (memberId: string) => go.to('Member', { memberId })
      : undefined,
    back: go.back,
  };
}
