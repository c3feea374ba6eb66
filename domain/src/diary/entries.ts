import type { RecordReader, RecordWrite, SiteRecord } from '../records';
import { memberName, memberType } from '../team';
import { siteDate, siteDaysSpan, type Span } from '../time';
import type { Correctable } from './correctable';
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

/** When, and by whom, a record was last corrected, where its type keeps that. */
export async function correctionOf(
  { changedAt = null, changedBy }: SiteRecord & Partial<Correctable>,
  reader: RecordReader,
) {
  return { changedAt, changedByName: await nameOfMember(reader, changedBy) };
}

/** What the records say happened within `span`, in time order. Entries are derived, never stored. */
export async function diaryEntries(
  records: readonly RecordWrite[],
  span: Span,
  reader: RecordReader,
) {
  const entries: DiaryEntry[] = [];
  for (const { type, record } of records) {
    for (const event of type.diary(record)) {
      if (event.at >= span.from && event.at < span.until) {
        entries.push({
          key: `${type.table}/${record.id}/${event.key}`,
          kind: event.kind,
          table: type.table,
          recordId: record.id,
          at: event.at,
          ...(await event.describe(reader)),
          byName: event.byName ?? (await nameOfMember(reader, event.by)),
          enteredAt: event.enteredAt ?? null,
          ...(await correctionOf(record, reader)),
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
