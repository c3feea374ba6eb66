import { and, count, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { outboxItems, ownFiles, recordRows } from '../database/schema';
import { readOwnFiles } from '../files/ownFiles';
import { shownJson } from '../records/localFilter';
import type { LocalRecords } from '../records/localRecords';
import { UNSENT } from './outbox';

const { position, state, overdue, payload } = outboxItems;

/** In the order that they will be sent, each with its record if the device holds it. Given a limit, any that need attention are among them. */
export function readUnsentChanges(records: LocalRecords, limit = -1) {
  const db = records.reading('outbox');
  const first = db
    .select({ position })
    .from(outboxItems)
    .where(inArray(state, UNSENT))
    .orderBy(sql`(${state} = 'failed' or ${overdue}) desc`, position)
    .limit(limit);
  return db
    .select({ item: outboxItems, record: sql<string | null>`${shownJson}` })
    .from(outboxItems)
    .leftJoin(
      recordRows,
      and(
        eq(recordRows.table, outboxItems.table),
        eq(recordRows.id, outboxItems.recordId),
      ),
    )
    .where(inArray(position, first))
    .orderBy(position);
}

/** How much is on its way, without reading any of it. */
export async function readPending(records: LocalRecords) {
  const db = records.reading('outbox', 'files');
  const [changes = { count: 0, bytes: 0 }] = await db
    .select({
      count: count(),
      bytes: sql<number>`total(octet_length(${payload}))`,
    })
    .from(outboxItems)
    .where(eq(state, 'pending'));
  const files = await db
    .select({ id: ownFiles.id, size: ownFiles.size })
    .from(ownFiles)
    .where(eq(ownFiles.state, 'pending'));
  return { changes, files };
}

export type Pending = Awaited<ReturnType<typeof readPending>>;

export const readUnsentFiles = (records: LocalRecords) =>
  readOwnFiles(records, { states: UNSENT });

export async function readOutboxItem(records: LocalRecords, id: string) {
  const [item] = await records
    .reading('outbox')
    .select()
    .from(outboxItems)
    .where(eq(outboxItems.id, id));
  return item;
}

/** What a record that this member changed was called, if it has since been taken off the device. */
export async function readKeptTitle(records: LocalRecords, recordId: string) {
  const [item] = await records
    .reading('outbox')
    .select({ title: outboxItems.title })
    .from(outboxItems)
    .where(
      and(eq(outboxItems.recordId, recordId), isNotNull(outboxItems.title)),
    )
    .limit(1);
  return item?.title;
}
