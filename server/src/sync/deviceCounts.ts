import { refuse, type PushRequest } from '@site-records/domain';
import type { LedgerTransaction } from '../storage/ledger';

/**
 * Two changes from one device never conflict, which is safe only while the device remembers all that it sent.
 * So the server counts its final answers to each, and refuses one whose own count differs: it has gone back
 * in time, or has a copy. `repeats` are answers in this push that may never have reached it.
 */
export async function countAnswers(
  { trx, companyId, afterCommit }: LedgerTransaction,
  memberId: string,
  device: Required<PushRequest>['device'],
  repeats: number,
  fresh: number,
): Promise<void> {
  const { id, answered: said } = device;
  if (said === undefined) {
    return;
  }
  const { answered } = await trx
    .insertInto('devices')
    .values({ companyId, memberId, id, answered: fresh })
    .onConflict(row =>
      row
        .columns(['companyId', 'memberId', 'id'])
        .doUpdateSet(eb => ({ answered: eb('devices.answered', '+', fresh) })),
    )
    .returning('answered')
    .executeTakeFirstOrThrow();
  const missed = answered - fresh - said;
  if (missed < 0 || missed > repeats) {
    throw refuse.deviceCopied();
  }
  afterCommit.push(() => (device.answered = answered));
}
