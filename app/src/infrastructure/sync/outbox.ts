import type { Change } from '@site-records/domain';
import { count, inArray } from 'drizzle-orm';
import { outboxItems, ownFiles } from '../database/schema';
import type { LocalRecords } from '../records/localRecords';

export type OutboxRow = typeof outboxItems.$inferSelect;

/** The states of a change or file that the server does not have. */
export const UNSENT = ['pending', 'failed'] as const;

const PATIENCE_MS = 60 * 60_000;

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
    resent: row.resentFrom
      ? {
          epoch: row.resentFrom,
          receipt: row.receipt ? JSON.parse(row.receipt) : undefined,
          ledTo: row.ledTo ?? undefined,
        }
      : undefined,
  };
}

/** The columns of a change or file that the server has put off. After an hour of that it needs attention. */
export function putOff(row: { waitingSince: number | null }, now: Date) {
  const waitingSince = Math.min(row.waitingSince ?? Infinity, now.getTime());
  return { waitingSince, overdue: now.getTime() - waitingSince >= PATIENCE_MS };
}

/** The columns of a change or file that is to be sent as if for the first time. */
export const NOT_YET_TRIED = {
  state: 'pending',
  lastError: null,
  waitingSince: null,
  overdue: false,
  doneAt: null,
} as const;

export const needsAttention = (row: { state: string; overdue: boolean }) =>
  row.state === 'failed' || row.overdue;

/** How many changes and files are waiting, and how many were refused or have waited too long. */
export async function countUnsent(records: LocalRecords) {
  const sql = records.reading('outbox', 'files');
  const totals = { pending: 0, failed: 0 };
  for (const queue of [outboxItems, ownFiles]) {
    const rows = await sql
      .select({ state: queue.state, overdue: queue.overdue, total: count() })
      .from(queue)
      .where(inArray(queue.state, UNSENT))
      .groupBy(queue.state, queue.overdue);
    for (const row of rows) {
      totals[needsAttention(row) ? 'failed' : 'pending'] += row.total;
    }
  }
  return totals;
}
