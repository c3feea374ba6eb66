import type { Change } from '@site-records/domain';
import { count, inArray } from 'drizzle-orm';
import { outboxItems, ownFiles } from '../database/schema';
import type { LocalRecords } from '../records/localRecords';

export type OutboxRow = typeof outboxItems.$inferSelect;

export function changeOf(row: OutboxRow): Change {
  const { id, op, table, recordId, baseSeq, at } = row;
  return {
    id,
    op,
    table,
    recordId,
    baseSeq,
    at,
    payload: JSON.parse(row.payload),
    clockSkewMs: row.clockSkewMs ?? undefined,
  };
}

/** How many changes and files are waiting, and how many were refused. */
export async function countUnsent(records: LocalRecords) {
  const sql = records.reading('outbox', 'files');
  const totals = { pending: 0, failed: 0 };
  for (const queue of [outboxItems, ownFiles]) {
    const rows = await sql
      .select({ state: queue.state, total: count() })
      .from(queue)
      .where(inArray(queue.state, ['pending', 'failed']))
      .groupBy(queue.state);
    for (const { state, total } of rows) {
      totals[state === 'failed' ? 'failed' : 'pending'] += total;
    }
  }
  return totals;
}
