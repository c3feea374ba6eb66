import { asBag, type RecordType, type SiteRecord } from './recordType';

/** The columns, on the device and the server, that hold a type's indexes in the order that it declares them. */
export const KEY_COLUMNS = ['key1', 'key2', 'key3'] as const;

export type KeyColumn = (typeof KEY_COLUMNS)[number];

/** What the status column holds for a withdrawn record, whatever its own status. */
export const WITHDRAWN = 'withdrawn';

const indexNames = (type: RecordType) => Object.keys(type.indexes ?? {});

export function keyColumn(type: RecordType, index: string): KeyColumn {
  const column = KEY_COLUMNS[indexNames(type).indexOf(index)];
  if (!column) {
    throw new Error(`No column holds the index ${index} of ${type.table}.`);
  }
  return column;
}

/** What a type's stored keys mean. Storage works them out again when this changes. */
export const indexLayout = (type: RecordType) =>
  [...indexNames(type), ...(type.withdrawable ? [WITHDRAWN] : [])].join();

const text = (value: unknown) => (typeof value === 'string' ? value : null);

export const projectOf = (type: RecordType, record: SiteRecord) =>
  type.table === 'project' ? record.id : text(asBag(record).projectId);

/** The columns that the device and the server index a record by. */
export function indexKeys(type: RecordType, record: SiteRecord) {
  const [key1, key2, key3] = Object.values(type.indexes ?? {});
  return {
    projectId: projectOf(type, record),
    status: record.withdrawn ? WITHDRAWN : text(asBag(record).status),
    key1: key1?.(record) ?? null,
    key2: key2?.(record) ?? null,
    key3: key3?.(record) ?? null,
  };
}
