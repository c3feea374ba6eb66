import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { outboxItems, recordRows } from '../database/schema';
import { readOwnFiles } from '../files/ownFiles';
import { shownJson } from '../records/localFilter';
import type { LocalRecords } from '../records/localRecords';
import { UNSENT } from './outbox';

/** In the order that they will be sent, each with its record if the device holds it. */
export const readUnsentChanges = (records: LocalRecords) =>
  records
    .reading('outbox')
    .select({ item: outboxItems, record: sql<string | null>`${shownJson}` })
    .from(outboxItems)
    .leftJoin(
      recordRows,
      and(
        eq(recordRows.table, outboxItems.table),
        eq(recordRows.id, outboxItems.recordId),
      ),
    )
    .where(inArray(outboxItems.state, UNSENT))
    .orderBy(outboxItems.position);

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
