import {
  conflictType,
  isUnseenByAuthor,
  type Conflict,
  type PulledRecord,
} from '@site-records/domain';
import type { Transaction } from '../database/localDatabase';
import { LocalRecords } from '../records/localRecords';

/** A message if any of these is news that this member's work lost. Call it before they are saved. */
export async function newLosses(
  tx: Transaction,
  pulled: readonly PulledRecord[],
  memberId: string,
): Promise<string | null> {
  const ids = pulled
    .filter(({ table }) => table === conflictType.table)
    .map(({ data }) => data as Conflict)
    .filter(one => one.otherBy === memberId && isUnseenByAuthor(one))
    .map(one => one.id);
  const isNews =
    ids.length > 0 &&
    (await new LocalRecords(tx.sql).count(conflictType, { ids })) < ids.length;
  return isNews
    ? 'A change of yours did not apply. It is kept in the sync queue.'
    : null;
}
