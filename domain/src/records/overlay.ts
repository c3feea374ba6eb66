import { projectOf } from './indexes';
import {
  asBag,
  type RecordFilter,
  type RecordReader,
  type RecordType,
  type RuleContext,
  type SiteRecord,
} from './recordType';

export interface RecordWrite {
  type: RecordType;
  record: SiteRecord;
}

export const recordKey = (table: string, id: string) => `${table}/${id}`;

/** Unsaved writes laid over a reader, which is asked for each record once. */
export class RecordOverlay implements RecordReader {
  private readonly written = new Map<string, RecordWrite>();
  private readonly read = new Map<string, SiteRecord | undefined>();

  constructor(private readonly base: RecordReader) {}

  async get<R extends SiteRecord>(type: RecordType<R>, id: string) {
    const key = recordKey(type.table, id);
    if (!this.read.has(key)) {
      this.read.set(key, await this.base.get(type, id));
    }
    return this.read.get(key) as R | undefined;
  }

  async list<R extends SiteRecord>(
    type: RecordType<R>,
    filter: RecordFilter = {},
  ) {
    const saved = (await this.base.list(type, filter)).filter(
      record => !this.written.has(recordKey(type.table, record.id)),
    );
    const unsaved = this.writes()
      .filter(write => write.type === type && matchesFilter(write, filter))
      .map(write => write.record as R);
    return [...saved, ...unsaved];
  }

  put<R extends SiteRecord>(type: RecordType<R>, record: R): void {
    const key = recordKey(type.table, record.id);
    this.written.set(key, { type, record });
    this.read.set(key, record);
  }

  writes(): RecordWrite[] {
    return [...this.written.values()];
  }
}

export const matchesStatus = (
  record: SiteRecord,
  { withdrawn, statuses }: Pick<RecordFilter, 'withdrawn' | 'statuses'>,
) =>
  (withdrawn === 'also' || !!record.withdrawn === (withdrawn === 'only')) &&
  (!statuses || statuses.some(status => status === asBag(record).status));

export function matchesFilter(
  { type, record }: RecordWrite,
  filter: RecordFilter,
) {
  const { projectId, by = {} } = filter;
  return (
    matchesStatus(record, filter) &&
    (projectId === undefined || projectId === projectOf(type, record)) &&
    Object.entries(by).every(
      ([index, key]) =>
        key === undefined || key === type.indexes?.[index]?.(record),
    )
  );
}

/** A rule's context, with a reader that gives what has been `put` through it. */
export function seeingOwnWrites<R>(context: RuleContext<R>): RuleContext<R> {
  const reader = new RecordOverlay(context.reader);
  return {
    ...context,
    reader,
    put(type, record) {
      reader.put(type, record);
      context.put(type, record);
    },
  };
}
