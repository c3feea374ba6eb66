import type { DiaryEvent, RecordReader, RecordWrite } from '../records';
import { memberName, memberType } from '../team';
import { siteDate, siteDaysSpan, type Span } from '../time';
import type { Correctable } from './correctable';
import { lastEditTo } from './corrections';
import { diaryDayType, writtenFacts, type DiaryDay } from './diaryDay';
import { byTime, type DiaryLine } from './line';

/** A line that has its time. */
export type DiaryEntry = DiaryLine & { at: string };

export async function nameOfMember(
  reader: RecordReader,
  id: string | null | undefined,
): Promise<string> {
  const member = id && (await reader.get(memberType, id));
  return member ? memberName(member) : '';
}

const entryKey = ({ type, record }: RecordWrite, event: DiaryEvent) =>
  `${type.table}/${record.id}/${event.key}`;

/** When, and by whom, a record's entry was last changed or taken away. */
export async function correctionOf(
  source: RecordWrite,
  key: string,
  reader: RecordReader,
) {
  const edit = await lastEditTo(source, async version => {
    const event = source.type
      .diary(version)
      .find(one => entryKey(source, one) === key);
    return event && [event.at, event.photoIds, await event.describe(reader)];
  });
  const { changedAt, changedBy }: Partial<Correctable> = source.record;
  return {
    changedAt: edit?.at ?? changedAt ?? null,
    changedByName: await nameOfMember(reader, edit?.by ?? changedBy),
  };
}

/** What the records say happened within `span`, in time order. Entries are derived, never stored. */
export async function diaryEntries(
  records: readonly RecordWrite[],
  span: Span,
  reader: RecordReader,
) {
  const entries: DiaryEntry[] = [];
  for (const source of records) {
    const { type, record } = source;
    for (const event of type.diary(record)) {
      if (event.at >= span.from && event.at < span.until) {
        const key = entryKey(source, event);
        entries.push({
          key,
          kind: event.kind,
          table: type.table,
          recordId: record.id,
          at: event.at,
          ...(await event.describe(reader)),
          byName: event.byName ?? (await nameOfMember(reader, event.by)),
          enteredAt: event.enteredAt ?? null,
          ...(await correctionOf(source, key, reader)),
          photoIds: [...new Set(event.photoIds)],
        });
      }
    }
  }
  return entries.sort(byTime);
}

/** A line that belongs to the day itself. */
export const lineOfDay = (
  dayId: string,
  line: Pick<DiaryLine, 'key' | 'kind' | 'title' | 'detail'> &
    Partial<DiaryLine>,
): DiaryLine => ({
  table: diaryDayType.table,
  recordId: dayId,
  at: null,
  byName: '',
  enteredAt: null,
  changedAt: null,
  changedByName: '',
  photoIds: [],
  ...line,
});

/** The notes and facts that people wrote on a day, with their authors. */
export async function writtenLines(
  day: DiaryDay | undefined,
  timeZone: string,
  reader: RecordReader,
) {
  const lines = { notes: [] as DiaryLine[], facts: [] as DiaryLine[] };
  if (!day) {
    return lines;
  }
  for (const { id, at, by, text } of day.notes) {
    lines.notes.push(
      lineOfDay(day.id, {
        key: `note/${id}`,
        kind: 'note',
        at: siteDate(at, timeZone) === day.date ? at : null,
        title: 'Note',
        detail: text,
        byName: await nameOfMember(reader, by),
        enteredAt: at,
      }),
    );
  }
  for (const [key, fact] of writtenFacts(day)) {
    const change = day.changes.find(({ id }) => id === key);
    lines.facts.push(
      lineOfDay(day.id, {
        key,
        ...fact,
        byName: await nameOfMember(reader, change?.by),
        enteredAt: change?.at ?? null,
      }),
    );
  }
  return lines;
}

export type DatedLine = DiaryLine & { date: string };

/** A key that sorts lines by day, then by time, with the untimed first. */
export const placeInDiary = ({ date, at, key }: DatedLine) =>
  `${date} ${at ?? ''} ${key}`;

/** All that the records put in the diary on these days, in no order: entries, and diary days' notes and facts. */
export async function diaryLines(
  records: readonly RecordWrite[],
  { first, last, timeZone }: { first: string; last: string; timeZone: string },
  reader: RecordReader,
): Promise<DatedLine[]> {
  const span = siteDaysSpan(first, last, timeZone);
  const lines: DatedLine[] = (await diaryEntries(records, span, reader)).map(
    entry => ({
      ...entry,
      date: siteDate(entry.at, timeZone),
    }),
  );
  for (const { record } of records.filter(one => one.type === diaryDayType)) {
    const day = record as DiaryDay;
    if (day.date >= first && day.date <= last) {
      const { notes, facts } = await writtenLines(day, timeZone, reader);
      lines.push(
        ...[...facts, ...notes].map(line => ({ ...line, date: day.date })),
      );
    }
  }
  return lines;
}
