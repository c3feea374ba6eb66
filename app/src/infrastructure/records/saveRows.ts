import {
  chunked,
  findRecordType,
  grouped,
  indexKeys,
  type PulledRecord,
  type RecordWrite,
  type SiteRecord,
} from '@site-records/domain';
import { and, eq, inArray, sql } from 'drizzle-orm';
import type { Transaction } from '../database/localDatabase';
import { diaryMarks, recordRows } from '../database/schema';

type Column = keyof typeof recordRows.$inferInsert;

interface Version {
  table: string;
  data: SiteRecord;
  columns: { seq: number; server: string | null; local: string | null };
}

async function clearMarks(tx: Transaction, table: string, ids: string[]) {
  await tx.sql
    .delete(diaryMarks)
    .where(and(eq(diaryMarks.table, table), inArray(diaryMarks.recordId, ids)));
  tx.changed.add(table);
}

/** Writes rows with their index columns and diary marks. A table from a newer server is kept, unindexed. */
async function saveVersions(
  tx: Transaction,
  all: Version[],
  replaced: Column[],
) {
  const set = Object.fromEntries(
    ['projectId', 'parentKey', 'status', ...replaced].map(name => [
      name,
      sql`excluded.${sql.identifier(name)}`,
    ]),
  );
  for (const [table, versions] of grouped(all, version => version.table)) {
    const type = findRecordType(table);
    for (const some of chunked(versions)) {
      const marks: (typeof diaryMarks.$inferInsert)[] = [];
      const rows = some.map(({ data, columns }) => {
        const keys = type && indexKeys(type, data);
        const projectId = keys?.projectId;
        if (type && projectId) {
          for (const { at } of type.diary(data)) {
            marks.push({ table, recordId: data.id, at, projectId });
          }
        }
        return { table, id: data.id, ...keys, ...columns };
      });
      await tx.sql
        .insert(recordRows)
        .values(rows)
        .onConflictDoUpdate({ target: [recordRows.table, recordRows.id], set });
      await clearMarks(
        tx,
        table,
        rows.map(row => row.id),
      );
      for (const values of chunked(marks)) {
        await tx.sql.insert(diaryMarks).values(values).onConflictDoNothing();
        tx.changed.add('diaryMarks');
      }
    }
  }
}

/** Stores the server's state, and shows it in place of any local version. */
export const saveServerRows = (
  tx: Transaction,
  records: readonly PulledRecord[],
) =>
  saveVersions(
    tx,
    records.map(({ table, seq, data }) => ({
      table,
      data,
      columns: { seq, server: JSON.stringify(data), local: null },
    })),
    ['seq', 'server', 'local'],
  );

export const saveLocalRows = (
  tx: Transaction,
  writes: readonly RecordWrite[],
) =>
  saveVersions(
    tx,
    writes.map(({ type, record }) => ({
      table: type.table,
      data: record,
      columns: { seq: 0, server: null, local: JSON.stringify(record) },
    })),
    ['local'],
  );

export async function removeRows(
  tx: Transaction,
  keys: readonly { table: string; id: string }[],
): Promise<void> {
  for (const [table, some] of grouped(keys, key => key.table)) {
    for (const ids of chunked(some.map(key => key.id))) {
      await tx.sql
        .delete(recordRows)
        .where(and(eq(recordRows.table, table), inArray(recordRows.id, ids)));
      await clearMarks(tx, table, ids);
      tx.changed.add('diaryMarks');
    }
  }
}
