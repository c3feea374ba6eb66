import {
  chunked,
  fillLaterFields,
  findRecordType,
  grouped,
  indexKeys,
  notInDiary,
  type PulledRecord,
  type RecordWrite,
} from '@site-records/domain';
import { sql } from 'drizzle-orm';
import { listed } from '../database/among';
import type { Transaction } from '../database/localDatabase';
import type { SqlValue } from '../platform';
import { clearPhotoMarks, savePhotoMarks } from './photoMarks';

type Key = Pick<PulledRecord, 'table' | 'id'>;

const ROWS_A_STATEMENT = 200;

/** The screen gets a turn between statements, and none while marks are worked out. */
const MARKED_AT_ONCE = 500;

/** What saving each version of a record does to its row, beside the index columns. */
const REPLACES = {
  server: 'seq = excluded.seq, server = excluded.server, local = null',
  local: 'local = excluded.local',
};

type Version = keyof typeof REPLACES;

/** Plain SQL, because Drizzle takes longer to build so large a statement than SQLite takes to run it. */
const upsert = (version: Version, rows: number) =>
  `insert into records (tableName, id, projectId, key1, key2, key3, status, createdAt, seq, ${version})
  values ${Array(rows).fill('(?,?,?,?,?,?,?,?,?,?)').join()}
  on conflict (tableName, id) do update set
    projectId = excluded.projectId, status = excluded.status,
    key1 = excluded.key1, key2 = excluded.key2, key3 = excluded.key3,
    createdAt = excluded.createdAt, ${REPLACES[version]}`;

/** Joins each list, as `value`, to the record whose table and id it starts with. */
const withRecords = (lists: SqlValue[][]) =>
  sql`${listed(lists)} cross join records
    where tableName = value ->> 0 and records.id = value ->> 1`;

const rowsOf = (keys: readonly Key[]) =>
  sql`select row from ${withRecords(keys.map(key => [key.table, key.id]))}`;

const clearMarks = (tx: Transaction, keys: readonly Key[]) =>
  tx.sql.run(sql`delete from diaryMarks where row in (${rowsOf(keys)})`);

async function saveMarks(tx: Transaction, records: readonly PulledRecord[]) {
  const diaryOf = ({ table }: Key) =>
    findRecordType(table)?.diary ?? notInDiary;
  const inDiary = records.filter(record => diaryOf(record) !== notInDiary);
  const marks = inDiary.flatMap(record =>
    diaryOf(record)(record.data).map(({ at }) => [record.table, record.id, at]),
  );
  if (inDiary.length > 0) {
    await clearMarks(tx, inDiary);
    tx.changed.add('diaryMarks');
  }
  if (marks.length > 0) {
    await tx.sql.run(
      sql`insert or ignore into diaryMarks (row, at, projectId)
        select row, value ->> 2, projectId from ${withRecords(marks)} and projectId is not null`,
    );
  }
}

/** Writes rows with their index columns and diary marks. A table from a newer server is kept, unindexed. */
async function saveRows(
  tx: Transaction,
  version: Version,
  records: readonly PulledRecord[],
) {
  // A table's rows are read together, so they are stored together.
  const byTable = [...grouped(records, record => record.table).values()].flat();
  for (const some of chunked(byTable, ROWS_A_STATEMENT)) {
    const values: SqlValue[] = [];
    for (const { table, id, seq, data } of some) {
      const type = findRecordType(table);
      const json = JSON.stringify(data);
      if (type) {
        // A pull passes records on as they were stored, and their keys and diary marks may need more.
        fillLaterFields(type, data);
      }
      const keys = type && indexKeys(type, data);
      values.push(
        table,
        id,
        keys?.projectId ?? null,
        keys?.key1 ?? null,
        keys?.key2 ?? null,
        keys?.key3 ?? null,
        keys?.status ?? null,
        data.createdAt ?? null,
        seq,
        json,
      );
      tx.changed.add(table);
    }
    await tx.query(upsert(version, some.length), values);
  }
  for (const some of chunked(byTable, MARKED_AT_ONCE)) {
    await saveMarks(tx, some);
    await savePhotoMarks(tx, some);
  }
}

/** Stores the server's state, and shows it in place of any local version. */
export const saveServerRows = (
  tx: Transaction,
  records: readonly PulledRecord[],
) => saveRows(tx, 'server', records);

export const saveLocalRows = (
  tx: Transaction,
  writes: readonly RecordWrite[],
) =>
  saveRows(
    tx,
    'local',
    writes.map(({ type, record }) => ({
      table: type.table,
      id: record.id,
      seq: 0,
      data: record,
    })),
  );

export async function removeRows(
  tx: Transaction,
  keys: readonly Key[],
): Promise<void> {
  if (keys.length > 0) {
    await clearMarks(tx, keys);
    await clearPhotoMarks(tx, keys);
    await tx.sql.run(sql`delete from records where row in (${rowsOf(keys)})`);
    keys.forEach(({ table }) => tx.changed.add(table).add('diaryMarks'));
  }
}
