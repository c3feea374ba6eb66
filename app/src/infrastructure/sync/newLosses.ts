import {
  conflictType,
  findRecordType,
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
  const held = new LocalRecords(tx.sql);
  const lost = pulled
    .filter(({ table }) => table === conflictType.table)
    .map(({ data }) => data as Conflict)
    .filter(one => one.otherBy === memberId && isUnseenByAuthor(one));
  const ids = lost.map(one => one.id);
  const known = ids[0] ? await held.pick(conflictType, { ids }, 'id') : [];
  const fresh = lost.filter(one => !known.some(({ id }) => id === one.id));
  const [first] = fresh;
  if (!first) {
    return null;
  }
  const type = findRecordType(first.table);
  const record = type && (await held.get(type, first.recordId));
  const others = new Set(fresh.map(one => one.recordId)).size - 1;
  const which = record
    ? `: ${type.title(record)}${others > 0 ? `, and ${others} more` : ''}`
    : '';
  return `A change of yours did not apply${which}. It is kept in the sync queue.`;
}
