import type { RecordType, RecordWrite, SiteRecord } from '../records';

/** The records that an archive may draw on. They must hold still until it is built. */
export interface ArchiveSource {
  pages(type: RecordType): AsyncIterable<SiteRecord[]>;
  find(type: RecordType, ids: readonly string[]): Promise<SiteRecord[]>;
}

/** Lists of JSON values by key, kept on disk, so that memory does not grow with the job. */
export interface Scratch {
  /** A key that the list has already is replaced. */
  put(rows: readonly ScratchRow[]): Promise<void>;
  get<T>(list: string, keys: readonly string[]): Promise<Map<string, T>>;
  /** In the order of their keys. */
  pages<T>(list: string, size?: number): AsyncIterable<T[]>;
}

export type ScratchRow = readonly [list: string, key: string, value: unknown];

/** A key that sorts records oldest first. */
export const ageKey = ({ type, record }: RecordWrite) =>
  `${record.createdAt} ${type.table} ${record.id}`;
