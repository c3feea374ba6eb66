import {
  memberType,
  type Actor,
  type RecordReader,
} from '@site-records/domain';

/** The signed-in member, with the role that they last synced. */
export async function localActor(
  reader: RecordReader,
  signedIn: Actor,
): Promise<Actor> {
  const { memberId, companyId } = signedIn;
  const member = await reader.get(memberType, memberId);
  return { memberId, companyId, role: member?.role ?? signedIn.role };
}
