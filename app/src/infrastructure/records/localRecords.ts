import {
  findRecordType,
  parseRecord,
  type RecordFilter,
  type RecordReader,
  type RecordType,
  type RecordWrite,
  type SiteRecord,
  type Span,
} from '@site-records/domain';
import { and, count, desc, eq, gte, inArray, lt, sql } from 'drizzle-orm';
import { among } from '../database/among';
import { settingTopic, readSetting } from '../database/settings';
import type { Sql, Topic } from '../database/localDatabase';
import { diaryMarks, ownFiles, recordRows } from '../database/schema';

/** A record as the user saw it. An update sends `seq` back, so that the server can tell what they had not seen. */
export type Seen<R> = R & { seq: number };

export interface LocalFilter extends RecordFilter {
  statuses?: readonly string[];
  /** A field with its value. No index holds it, so each record that the rest of the filter lets through is looked into. */
  having?: [field: string, value: string | null];
}

const shown = {
  seq: recordRows.seq,
  json: sql<string>`coalesce(${recordRows.local}, ${recordRows.server})`,
};

const parse = <R extends SiteRecord>(
  type: RecordType<R>,
  { json, seq }: { json: string; seq: number },
): Seen<R> => Object.assign(parseRecord(type, json), { seq });

const markedIn = (projectId: string, { from, until }: Span) =>
  and(
    eq(diaryMarks.projectId, projectId),
    gte(diaryMarks.at, from),
    lt(diaryMarks.at, until),
  );

/** Reads what the device holds. It tells `onRead` each topic that it reads, so that a screen refreshes on those alone. */
export class LocalRecords implements RecordReader {
  constructor(
    private readonly db: Sql,
    private readonly onRead: (topic: Topic) => void = () => {},
  ) {}

  /** For a query that the methods here don't cover. Name what it reads. */
  reading(...topics: Topic[]): Sql {
    topics.forEach(this.onRead);
    return this.db;
  }

  private matching(type: RecordType, filter: LocalFilter) {
    const { projectId, parentKey, statuses, having } = filter;
    this.onRead(type.table);
    return and(
      eq(recordRows.table, type.table),
      projectId === undefined ? undefined : eq(recordRows.projectId, projectId),
      parentKey === undefined ? undefined : eq(recordRows.parentKey, parentKey),
      statuses && inArray(recordRows.status, [...statuses]),
      having && sql`${shown.json} ->> ${having[0]} is ${having[1]}`,
    );
  }

  async get<R extends SiteRecord>(type: RecordType<R>, id: string) {
    const [row] = await this.db
      .select(shown)
      .from(recordRows)
      .where(and(this.matching(type, {}), eq(recordRows.id, id)));
    return row && parse(type, row);
  }

  /** Those that the device holds, in no order. */
  async getMany<R extends SiteRecord>(
    type: RecordType<R>,
    ids: readonly string[],
  ) {
    const rows = await this.db
      .select(shown)
      .from(recordRows)
      .where(and(this.matching(type, {}), among(recordRows.id, ids)));
    return rows.map(row => parse(type, row));
  }

  /** Newest first. The index picks them, so the others are never read. */
  async newest<R extends SiteRecord>(
    type: RecordType<R>,
    filter: LocalFilter,
    limit: number,
  ) {
    const order = [desc(recordRows.createdAt), desc(recordRows.row)];
    const picked = this.db
      .select({ row: recordRows.row })
      .from(recordRows)
      .where(this.matching(type, filter))
      .orderBy(...order)
      .limit(limit);
    const rows = await this.db
      .select(shown)
      .from(recordRows)
      .where(inArray(recordRows.row, picked))
      .orderBy(...order);
    return rows.map(row => parse(type, row));
  }

  /** Oldest first. */
  async list<R extends SiteRecord>(
    type: RecordType<R>,
    filter: LocalFilter = {},
  ) {
    const rows = await this.db
      .select(shown)
      .from(recordRows)
      .where(this.matching(type, filter));
    return rows
      .map(row => parse(type, row))
      .sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1));
  }

  async count(type: RecordType, filter: LocalFilter = {}): Promise<number> {
    const [row] = await this.db
      .select({ total: count() })
      .from(recordRows)
      .where(this.matching(type, filter));
    return row?.total ?? 0;
  }

  /** The records, of any type, that have a diary entry within `span`. */
  async inDiary(projectId: string, span: Span): Promise<RecordWrite[]> {
    const rows = await this.reading('diaryMarks')
      .selectDistinct({ table: recordRows.table, ...shown })
      .from(diaryMarks)
      .crossJoin(recordRows)
      .where(
        and(markedIn(projectId, span), eq(recordRows.row, diaryMarks.row)),
      );
    return rows.flatMap(row => {
      const type = findRecordType(row.table);
      return type ? [{ type, record: parse(type, row) }] : [];
    });
  }

  /** A file that was made on this device. */
  async ownFile(id: string) {
    const [row] = await this.reading('files')
      .select()
      .from(ownFiles)
      .where(eq(ownFiles.id, id));
    return row;
  }

  setting<T>(name: string): Promise<T | null> {
    return readSetting<T>(this.reading(settingTopic(name)), name);
  }
}
