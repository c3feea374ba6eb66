import {
  keyColumn,
  matchesStatus,
  parseRecord,
  recordKey,
  recordTypeOf,
  type RecordFilter,
  type RecordReader,
  type RecordType,
  type RecordWrite,
  type SiteRecord,
  type Span,
  type Stamps,
} from '@site-records/domain';
import type { Database } from './database/schema';

interface Row {
  data: string;
  stamps: string;
}

/** One company's records in the database. It remembers what it read, so use one per transaction or request. */
export class StoredRecords implements RecordReader {
  private readonly rows = new Map<string, Row | undefined>();

  constructor(
    private readonly db: Database,
    private readonly companyId: string,
  ) {}

  private from(table: string) {
    return this.db
      .selectFrom('records')
      .where('companyId', '=', this.companyId)
      .where('tableName', '=', table);
  }

  /** Reads many records in one query, ahead of `get`. */
  async prefetch(table: string, ids: readonly string[]): Promise<void> {
    const wanted = ids.filter(id => !this.rows.has(recordKey(table, id)));
    if (wanted.length > 0) {
      const found = await this.from(table)
        .select(['id', 'data', 'stamps'])
        .where('id', 'in', wanted)
        .execute();
      wanted.forEach(id => this.rows.set(recordKey(table, id), undefined));
      found.forEach(row => this.rows.set(recordKey(table, row.id), row));
    }
  }

  private async row(table: string, id: string) {
    const key = recordKey(table, id);
    if (!this.rows.has(key)) {
      await this.prefetch(table, [id]);
    }
    return this.rows.get(key);
  }

  async get<R extends SiteRecord>(type: RecordType<R>, id: string) {
    const row = await this.row(type.table, id);
    return row && parseRecord(type, row.data);
  }

  async stamps(table: string, id: string): Promise<Stamps> {
    const row = await this.row(table, id);
    return row ? JSON.parse(row.stamps) : {};
  }

  async list<R extends SiteRecord>(
    type: RecordType<R>,
    filter: RecordFilter = {},
  ) {
    const { projectId, by = {} } = filter;
    const keys = Object.entries(by).map(([index, key]) => [
      keyColumn(type, index),
      key,
    ]);
    const rows = await this.from(type.table)
      .select('data')
      .where(eb => eb.and({ projectId, ...Object.fromEntries(keys) }))
      .execute();
    return rows
      .map(row => parseRecord(type, row.data))
      .filter(record => matchesStatus(record, filter));
  }

  /** A project's records, of any type, whose diary entries start before the span ends and end after it starts. */
  async aroundDiary(
    projectId: string,
    { from, until }: Span,
  ): Promise<RecordWrite[]> {
    const rows = await this.db
      .selectFrom('records')
      .select(['tableName', 'data'])
      .where(eb => eb.and({ companyId: this.companyId, projectId }))
      .where('lastAt', '>=', from)
      .where('firstAt', '<', until)
      .execute();
    return rows.map(({ tableName, data }) => {
      const type = recordTypeOf(tableName);
      return { type, record: parseRecord(type, data) };
    });
  }
}
