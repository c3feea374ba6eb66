import type { DiaryText, RecordReader, RecordWrite } from '../records';
import { memberName, memberType } from '../team';
import type { Span } from '../time';

export interface DiaryEntry extends DiaryText {
  /** The same on every device, and for good. */
  key: string;
  kind: string;
  table: string;
  recordId: string;
  at: string;
  enteredAt: string | null;
  byName: string;
  photoIds: readonly string[];
}

/** What the records say happened within `span`, in time order. Entries are derived, never stored. */
export async function diaryEntries(
  records: readonly RecordWrite[],
  span: Span,
  reader: RecordReader,
): Promise<DiaryEntry[]> {
  const entries: DiaryEntry[] = [];
  for (const { type, record } of records) {
    for (const event of type.diary(record)) {
      if (event.at < span.from || event.at >= span.until) {
        continue;
      }
      const member = event.by && (await reader.get(memberType, event.by));
      entries.push({
        key: `${type.table}/${record.id}/${event.key}`,
        kind: event.kind,
        table: type.table,
        recordId: record.id,
        at: event.at,
        enteredAt: event.enteredAt ?? null,
        byName: event.byName ?? (member ? memberName(member) : ''),
        photoIds: event.photoIds ?? [],
        ...(await event.describe(reader)),
      });
    }
  }
  // At one instant, keys in falling order put a stage before the ITP that it completes.
  return entries.sort((a, b) =>
    (a.at === b.at ? a.key > b.key : a.at < b.at) ? -1 : 1,
  );
}
