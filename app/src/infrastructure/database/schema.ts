import type { Change, FileKind, PhotoSource } from '@site-records/domain';
import { sql } from 'drizzle-orm';
import {
  index,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

/** Every record type, as JSON. The user sees `local` where there is one, and otherwise `server`. */
export const recordRows = sqliteTable(
  'records',
  {
    row: integer().primaryKey(),
    table: text('tableName').notNull(),
    id: text().notNull(),
    projectId: text(),
    /** The type's declared indexes. */
    key1: text(),
    key2: text(),
    key3: text(),
    status: text(),
    createdAt: text(),
    seq: integer().notNull(),
    /** The server's last state; null until it has the record. */
    server: text(),
    /** That state with the outbox applied on top; null if the outbox leaves it alone. */
    local: text(),
  },
  row => [
    uniqueIndex('recordsById').on(row.table, row.id),
    index('recordsByProject').on(
      row.table,
      row.projectId,
      row.status,
      row.createdAt,
    ),
    index('recordsByKey1')
      .on(row.table, row.key1, row.projectId)
      .where(sql`key1 is not null`),
    index('recordsByKey2')
      .on(row.table, row.key2, row.projectId)
      .where(sql`key2 is not null`),
    index('recordsByKey3')
      .on(row.table, row.key3, row.projectId)
      .where(sql`key3 is not null`),
    index('recordsChangedHere')
      .on(row.table)
      .where(sql`local is not null`),
  ],
);

/** When each record has a diary entry: an index only, rebuilt with the record. */
export const diaryMarks = sqliteTable(
  'diaryMarks',
  {
    /** The record's. Unlike its id, it rises, so that new marks are written side by side. */
    row: integer().notNull(),
    at: text().notNull(),
    projectId: text().notNull(),
  },
  row => [
    primaryKey({ columns: [row.row, row.at] }),
    index('marksByTime').on(row.projectId, row.at),
  ],
);

/** Each photo that a record shows: an index only, rebuilt with the record. */
export const photoMarks = sqliteTable(
  'photoMarks',
  {
    row: integer().notNull(),
    fileId: text().notNull(),
    table: text('tableName').notNull(),
    projectId: text().notNull(),
    /** When it was taken, or else added. Null unless the file is known to be a photo. */
    at: text(),
    source: text().$type<PhotoSource>(),
    /** Its record's location, or else the ITP whose location it takes. */
    locationId: text(),
    itpId: text(),
    itemId: text(),
    words: text().notNull(),
  },
  row => [
    primaryKey({ columns: [row.row, row.fileId] }),
    index('photosByFile').on(row.fileId),
    index('photosByTime').on(row.projectId, row.at, row.fileId),
  ],
);

const tries = () => ({
  attempts: integer().notNull().default(0),
  lastError: text(),
  /** When the server first put it off, in the device's milliseconds. */
  waitingSince: integer(),
  /** Put off for so long that it needs attention. It is still tried. */
  overdue: integer({ mode: 'boolean' }).notNull().default(false),
  /** When the server was known to have it, in the server's milliseconds. */
  doneAt: integer(),
});

export const outboxItems = sqliteTable(
  'outbox',
  {
    position: integer().primaryKey({ autoIncrement: true }),
    id: text().notNull().unique(),
    op: text().$type<Change['op']>().notNull(),
    table: text('tableName').notNull(),
    recordId: text().notNull(),
    payload: text().notNull(),
    /** Its record's title, once the record has been taken off the device. */
    title: text(),
    baseSeq: integer().notNull(),
    at: text().notNull(),
    clockSkewMs: integer(),
    /** The server's receipt, as JSON. */
    receipt: text(),
    /** These two are the `epoch` and `ledTo` of a change that was made before a restore. */
    resentFrom: text(),
    ledTo: text(),
    /** `sent` is acknowledged but not yet pulled back; `failed` was refused for good. */
    state: text({ enum: ['pending', 'sent', 'done', 'failed'] }).notNull(),
    ...tries(),
  },
  row => [
    index('outboxByState').on(row.state, row.recordId),
    index('outboxByAge').on(row.doneAt),
  ],
);

/** Files made on this device. A `draft` is queued once a saved record refers to it. */
export const ownFiles = sqliteTable(
  'files',
  {
    id: text().primaryKey(),
    projectId: text().notNull(),
    kind: text().$type<FileKind>().notNull(),
    size: integer().notNull(),
    sha256: text().notNull(),
    /** What a chosen PDF was called. */
    name: text(),
    takenAt: text(),
    source: text().$type<PhotoSource>(),
    originalId: text(),
    createdAt: text().notNull(),
    state: text({ enum: ['draft', 'pending', 'uploaded', 'failed'] }).notNull(),
    /** A seal or an urgent record waits for it. */
    urgent: integer({ mode: 'boolean' }).notNull().default(false),
    /** It was made before a restore. */
    resent: integer({ mode: 'boolean' }).notNull().default(false),
    ...tries(),
  },
  row => [index('filesByState').on(row.state, row.doneAt)],
);

/** Small values that stay on the device: the cursor, drafts, the project last opened. */
export const settingRows = sqliteTable('facts', {
  name: text().primaryKey(),
  value: text().notNull(),
});
