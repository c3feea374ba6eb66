import {
  counted,
  hasProjectList,
  memberType,
  type Member,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import type {
  LocalRecords,
  Seen,
} from '../../../infrastructure/records/localRecords';

export type MemberDetails = Pick<
  Member,
  'displayName' | 'role' | 'allProjects' | 'projectIds'
>;

export type Invitation = MemberDetails & Pick<Member, 'email'>;

export const inviteMember = ({ writer }: Device, invitation: Invitation) =>
  writer.create(
    memberType,
    hasProjectList(invitation) ? invitation : { ...invitation, projectIds: [] },
  );

export const changeMember = (
  { writer }: Device,
  seen: { id: string; seq: number },
  changed: Partial<MemberDetails>,
) => writer.update(memberType, seen, changed);

export const removeMember = ({ writer }: Device, member: Seen<Member>) =>
  writer.update(memberType, member, { status: 'removed' });

export const bringBack = ({ writer }: Device, member: Seen<Member>) =>
  writer.update(memberType, member, { status: 'invited' });

export const summariseTeam = async (records: LocalRecords) =>
  counted(
    await records.count(memberType, { statuses: ['active', 'invited'] }),
    'person',
    'people',
  );
