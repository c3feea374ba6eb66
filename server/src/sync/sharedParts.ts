import {
  chunked,
  parseRecord,
  recordKey,
  recordTypeOf,
  shownTo,
  type Actor,
} from '@site-records/domain';
import { heldShares } from '../access/shares';
import type { Database } from '../storage/database/schema';
import type { FeedRow } from './feeds';

/** Cuts each row of a shared feed down to the part that the policy shows, and sets apart those that are no longer shared. */
export async function sharedParts(db: Database, actor: Actor, page: FeedRow[]) {
  const held = new Set<string>();
  for (const some of chunked(page)) {
    const shares = await heldShares(db, actor.companyId)
      .where('memberId', '=', actor.memberId)
      .where(
        'id',
        'in',
        some.map(row => row.id),
      )
      .where('tableName', 'in', [...new Set(some.map(row => row.tableName))])
      .execute();
    shares.forEach(share => held.add(recordKey(share.tableName, share.id)));
  }
  const isHeld = (row: FeedRow) => held.has(recordKey(row.tableName, row.id));
  const rows = page
    .filter(row => isHeld(row) && row.data !== 'null')
    .flatMap(row => {
      const type = recordTypeOf(row.tableName);
      const record = parseRecord(type, row.data);
      const part = shownTo(actor, type, record) ?? type.whenNamed?.(record);
      return part ? [{ ...row, data: JSON.stringify(part) }] : [];
    });
  const removed = page
    .filter(row => !isHeld(row))
    .map(({ tableName: table, id }) => ({ table, id }));
  return { rows, removed };
}
