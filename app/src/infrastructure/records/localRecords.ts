import {
  findRecordType,
  parseRecord,
  type RecordReader,
  type RecordType,
  type RecordWrite,
  type SiteRecord,
  type Span,
} from '@site-records/domain';
import {
  and,
  asc,
  count,
  desc,
  eq,
  gt,
  gte,
  inArray,
  lt,
  max,
  min,
  sql,
  type SQL,
} from 'drizzle-orm';
import { settingTopic, readSetting } from '../database/settings';
import type { Sql, Topic } from '../database/localDatabase';
import { diaryMarks, ownFiles, recordRows } from '../database/schema';
import { keyOf, matching, shownJson, type LocalFilter } from './localFilter';

/** A record as the user saw it. An update sends `seq` back, so that the server can tell what they had not seen. */
export type Seen<R> = R & { seq: number };

const shown = { seq: recordRows.seq, json: shownJson };

const PAGE = 100;

const EVERY_ONE = { withdrawn: 'also' } as const;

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

  /** For a query of the storage layer's own that the methods here don't cover. Name what it reads. */
  reading(...topics: Topic[]): Sql {
    topics.forEach(this.onRead);
    return this.db;
  }

  private matching(type: RecordType, filter: LocalFilter) {
    this.onRead(type.table);
    return matching(type, filter);
  }

  async get<R extends SiteRecord>(type: RecordType<R>, id: string) {
    const [row] = await this.db
      .select(shown)
      .from(recordRows)
      .where(and(this.matching(type, EVERY_ONE), eq(recordRows.id, id)));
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
      .where(this.matching(type, { ...EVERY_ONE, ids }));
    return rows.map(row => parse(type, row));
  }

  /** Newest first. The index picks them, so the others are never read. */
  async newest<R extends SiteRecord, Index extends string>(
    type: RecordType<R, object, Index>,
    filter: LocalFilter<NoInfer<Index>>,
    limit: number,
    thenBy?: NoInfer<Index>,
  ) {
    return this.first(type, filter, limit, [
      desc(recordRows.createdAt),
      thenBy ? asc(keyOf(type, thenBy)) : desc(recordRows.row),
    ]);
  }

  /** In the order of an index, and then oldest first. */
  async inOrder<R extends SiteRecord, Index extends string>(
    type: RecordType<R, object, Index>,
    filter: LocalFilter<NoInfer<Index>>,
    limit: number,
    index: NoInfer<Index>,
  ) {
    return this.first(type, filter, limit, [
      asc(keyOf(type, index)),
      asc(recordRows.createdAt),
    ]);
  }

  private async first<R extends SiteRecord>(
    type: RecordType<R>,
    filter: LocalFilter,
    limit: number,
    order: SQL[],
  ) {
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
  async list<R extends SiteRecord, Index extends string>(
    type: RecordType<R, object, Index>,
    filter: LocalFilter<NoInfer<Index>> = {},
  ) {
    const rows = await this.db
      .select(shown)
      .from(recordRows)
      .where(this.matching(type, filter));
    return rows
      .map(row => parse(type, row))
      .sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1));
  }

  async count<Index extends string>(
    type: RecordType<SiteRecord, object, Index>,
    filter: LocalFilter<NoInfer<Index>> = {},
  ): Promise<number> {
    const [row] = await this.db
      .select({ total: count() })
      .from(recordRows)
      .where(this.matching(type, filter));
    return row?.total ?? 0;
  }

  /** A few fields of each record, without reading the records whole. */
  async pick<
    R extends SiteRecord,
    Index extends string,
    Name extends keyof R & string,
  >(
    type: RecordType<R, object, Index>,
    filter: LocalFilter<NoInfer<Index>>,
    ...names: Name[]
  ): Promise<Pick<R, Name>[]> {
    const pairs = names.map(name => sql`${name}, ${shownJson} -> ${name}`);
    const rows = await this.db
      .select({ json: sql<string>`json_object(${sql.join(pairs, sql`, `)})` })
      .from(recordRows)
      .where(this.matching(type, filter));
    return rows.map(row => JSON.parse(row.json));
  }

  /** The different keys that an index holds for these records. */
  async keys<Index extends string>(
    type: RecordType<SiteRecord, object, Index>,
    filter: LocalFilter<NoInfer<Index>>,
    index: NoInfer<Index>,
  ): Promise<string[]> {
    const rows = await this.db
      .selectDistinct({ key: keyOf(type, index) })
      .from(recordRows)
      .where(this.matching(type, filter));
    return rows.flatMap(row => row.key ?? []);
  }

  /** Those of the keys that more than one of these records has. */
  async sharedKeys<Index extends string>(
    type: RecordType<SiteRecord, object, Index>,
    filter: LocalFilter<NoInfer<Index>>,
    index: NoInfer<Index>,
  ): Promise<string[]> {
    const key = keyOf(type, index);
    const rows = await this.db
      .select({ key })
      .from(recordRows)
      .where(this.matching(type, filter))
      .groupBy(key)
      .having(gt(count(), 1));
    return rows.flatMap(row => row.key ?? []);
  }

  /** How many there are of each status. */
  async countByStatus<Index extends string>(
    type: RecordType<SiteRecord, object, Index>,
    filter: LocalFilter<NoInfer<Index>>,
  ): Promise<Map<string | null, number>> {
    const rows = await this.db
      .select({ status: recordRows.status, total: count() })
      .from(recordRows)
      .where(this.matching(type, filter))
      .groupBy(recordRows.status);
    return new Map(rows.map(row => [row.status, row.total]));
  }

  /** Every record of a type, or those of one project, a page at a time in the order of their ids. */
  async *pages<R extends SiteRecord>(type: RecordType<R>, projectId?: string) {
    const { id } = recordRows;
    // The plus keeps SQLite on the index by id, which is already in order.
    const inProject = projectId
      ? sql`+${recordRows.projectId} = ${projectId}`
      : undefined;
    let page: R[] = [];
    do {
      const after = gt(id, page.at(-1)?.id ?? '');
      const rows = await this.db
        .select({ json: shownJson })
        .from(recordRows)
        .where(and(this.matching(type, EVERY_ONE), inProject, after))
        .orderBy(id)
        .limit(PAGE);
      page = rows.map(row => parseRecord(type, row.json));
      yield page;
    } while (page.length === PAGE);
  }

  /** The times of the first and last diary entries of each UTC day within `span`. */
  async diaryTimes(projectId: string, span: Span): Promise<string[]> {
    const ends = await this.reading('diaryMarks')
      .select({ first: min(diaryMarks.at), last: max(diaryMarks.at) })
      .from(diaryMarks)
      .where(markedIn(projectId, span))
      .groupBy(sql`substr(${diaryMarks.at}, 1, 10)`);
    return ends.flatMap(end => Object.values(end).flatMap(at => at ?? []));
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
