import {
  counted,
  memberType,
  sameValue,
  type Member,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import type {
  LocalRecords,
  Seen,
} from '../../../infrastructure/records/localRecords';

export type MemberDetails = Pick<
  Member,
  'email' | 'displayName' | 'role' | 'projectIds'
>;

/** Staff read every project, so only a subcontractor has a list of them. */
const withoutUnusedProjects = (details: MemberDetails): MemberDetails =>
  details.role === 'subcontractor' ? details : { ...details, projectIds: [] };

export const inviteMember = ({ writer }: Device, details: MemberDetails) =>
  writer.create(memberType, withoutUnusedProjects(details));

/** Sends only what differs, so that another admin's change to the rest stands. */
export function changeMember(
  { writer }: Device,
  member: Seen<Member>,
  details: MemberDetails,
) {
  const changed = Object.entries(withoutUnusedProjects(details)).filter(
    ([name, value]) => !sameValue(member[name as keyof MemberDetails], value),
  );
  return writer.update(memberType, member, Object.fromEntries(changed));
}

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
