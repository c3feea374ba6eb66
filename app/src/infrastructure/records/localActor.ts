import {
  actorOnDevice,
  memberType,
  type Actor,
  type RecordReader,
} from '@site-records/domain';

/** The signed-in member, with the role and projects that they last synced. */
export async function localActor(
  reader: RecordReader,
  signedIn: Actor,
): Promise<Actor> {
  const member = await reader.get(memberType, signedIn.memberId);
  return member ? actorOnDevice(member) : signedIn;
}
