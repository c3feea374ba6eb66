import {
  diarySignoffType,
  dispatchType,
  letterType,
  mailType,
  sameValue,
  saysNothing,
  type ClientCopy,
  type DiarySignoff,
  type Dispatch,
  type Letter,
  type RecordReader,
} from '@site-records/domain';
import type { LedgerTransaction } from '../../../storage/ledger';
import { copiesFor } from './sealableLetter';
import {
  currentCopy,
  firstUnsealed,
  readWithheld,
  signoffsOf,
} from './withheld';

/** What a dispatch would mail now: sealed records, the main one first, or why it never will. Undefined while a seal is awaited. */
export type Parcel =
  | { sealed: (ClientCopy | Letter)[] }
  | Pick<Dispatch, 'state' | 'reason'>
  | undefined;

/** Whether this sign-off has gone to this address, or is on its way. */
async function wentTo(reader: RecordReader, aboutId: string, email: string) {
  for (const one of await reader.list(dispatchType, { by: { aboutId } })) {
    const mails = await reader.list(mailType, { by: { aboutId: one.id } });
    const going = mails.some(({ status }) =>
      ['waiting', 'accepted'].includes(status),
    );
    if (one.email === email && (one.state === 'waiting' || going)) {
      return true;
    }
  }
  return false;
}

/** An addendum means little without its day, so that goes with it to anyone who lacks it. */
async function dayParcel(
  tx: LedgerTransaction,
  signoff: DiarySignoff,
  email: string,
): Promise<Parcel> {
  const withheld = await readWithheld(tx, signoff.projectId, [signoff.date]);
  const copies = [await currentCopy(tx, signoff, withheld)];
  const followed = await signoffsOf(tx, signoff.follows);
  const theirs = new Set<string>();
  for (const { id, follows } of followed) {
    if (await wentTo(tx, id, email)) {
      [id, ...follows].forEach(one => theirs.add(one));
    }
  }
  for (const earlier of followed) {
    if (earlier.pdfId && !theirs.has(earlier.id)) {
      copies.push(await currentCopy(tx, earlier, withheld));
    }
  }
  const sealed = copies.filter(copy => !saysNothing(copy));
  if (sealed.length === 0) {
    const reason = 'Nothing in this addendum is for the client.';
    return { state: 'empty', reason };
  }
  return (await firstUnsealed(tx, sealed)) ? undefined : { sealed };
}

/** A letter cannot change, so one that holds what has since become internal does not go. */
async function letterParcel(
  tx: LedgerTransaction,
  letter: Letter,
): Promise<Parcel> {
  const { withheld, copies } = await copiesFor(letter, tx);
  const outdated =
    [letter.instructionId, ...letter.links.map(({ id }) => id)].some(
      id => id && withheld.subjects.has(id),
    ) ||
    letter.photoIds.some(id => withheld.photoIds.has(id)) ||
    !sameValue(
      letter.copyIds,
      copies.map(({ id }) => id),
    );
  if (outdated) {
    const reason =
      'What is marked internal has changed since this was signed. Sign a new one.';
    return { state: 'stopped', reason };
  }
  return (await firstUnsealed(tx, copies))
    ? undefined
    : { sealed: [letter, ...copies] };
}

export async function parcelFor(
  tx: LedgerTransaction,
  { signoffId, letterId, email }: Dispatch,
): Promise<Parcel> {
  if (signoffId) {
    const signoff = await tx.get(diarySignoffType, signoffId);
    return signoff?.pdfId ? dayParcel(tx, signoff, email) : undefined;
  }
  const letter = await tx.get(letterType, letterId ?? '');
  return letter?.pdfId ? letterParcel(tx, letter) : undefined;
}
