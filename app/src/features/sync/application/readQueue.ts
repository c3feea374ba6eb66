import {
  FILE_FORMATS,
  findRecordType,
  ValueWording,
  type Bag,
  type DescribedValues,
  type RecordType,
} from '@site-records/domain';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import { needsAttention } from '../../../infrastructure/sync/outbox';
import {
  readOutboxItem,
  readUnsentChanges,
  readUnsentFiles,
} from '../../../infrastructure/sync/unsentWork';

/** A change or a file that the server does not have. */
export interface QueueEntry {
  id: string;
  kind: 'change' | 'file';
  title: string;
  /** The device's time when it was made. */
  at: string;
  /** A file's. */
  size: number | null;
  attempts: number;
  lastError: string | null;
  needsAttention: boolean;
}

/** A refused `create` has no record to take a title from. */
function firstText({ fields }: RecordType, payload: Bag) {
  const name = Object.keys(fields).find(
    one => fields[one]?.is.shape.kind === 'text' && payload[one],
  );
  return name && String(payload[name]);
}

/** What needs attention first, and then the rest in the order that it will be sent. */
export async function readQueue(
  records: LocalRecords,
  limit?: number,
): Promise<QueueEntry[]> {
  const changes = (await readUnsentChanges(records, limit)).map(
    ({ item, record }) => {
      const type = findRecordType(item.table);
      const what = `${item.op === 'create' ? 'New' : 'Change to'} ${type?.noun ?? item.table}`;
      const name =
        type &&
        (record
          ? type.title(JSON.parse(record))
          : (item.title ?? firstText(type, JSON.parse(item.payload))));
      return {
        ...item,
        kind: 'change' as const,
        size: null,
        title: name ? `${what}: ${name}` : what,
      };
    },
  );
  const files = (await readUnsentFiles(records)).map(file => ({
    ...file,
    kind: 'file' as const,
    at: file.createdAt,
    title: `New ${FILE_FORMATS[file.kind].noun}`,
  }));
  const entries = [...changes, ...files].map(row => {
    const { id, kind, title, at, size, attempts, lastError } = row;
    const entry = { id, kind, title, at, size, attempts, lastError };
    return { ...entry, needsAttention: needsAttention(row) };
  });
  return [
    ...entries.filter(entry => entry.needsAttention),
    ...entries.filter(entry => !entry.needsAttention),
  ].slice(0, limit);
}

/** What a queued change says, or which photo a queued file is. */
export async function readContent(
  records: LocalRecords,
  id: string,
): Promise<DescribedValues> {
  const item = await readOutboxItem(records, id);
  const type = item && findRecordType(item.table);
  if (!item || !type) {
    const file = await records.ownFile(id);
    return { lines: [], photoIds: file?.kind === 'photo' ? [id] : [] };
  }
  const payload: Bag = JSON.parse(item.payload);
  const record = { ...(await records.get(type, item.recordId)), ...payload };
  const wording = await ValueWording.for(records, type, record);
  const patch = type.expand?.(payload, id, undefined) ?? payload;
  return wording.ofPatch(type.fields, patch);
}
