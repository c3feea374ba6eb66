import {
  chunked,
  diaryDayType,
  diaryEntries,
  diaryMatcher,
  RecordOverlay,
  searchableText,
  siteDate,
  siteDaysSpan,
  siteInstant,
  writtenLines,
  type DiaryLine,
} from '@site-records/domain';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import { readDayStates } from './readCalendar';

const LATEST_DAY = '2998-12-31';

/** Read a few weeks at a time, so that typing carries on in between. */
const DAYS_AT_ONCE = 20;

/** Reads the diary from `first` on, once, and gives a search of it that runs in memory. */
export async function readDiarySearch(
  records: LocalRecords,
  projectId: string,
  timeZone: string,
  first: string,
) {
  const reader = new RecordOverlay(records);
  const lines: { line: DiaryLine; at: string; text: string }[] = [];
  const keep = (line: DiaryLine, at: string) =>
    lines.push({ line, at, text: searchableText(line) });

  const states = await readDayStates(
    records,
    projectId,
    timeZone,
    first,
    LATEST_DAY,
  );
  for (const dates of chunked(Object.keys(states).sort(), DAYS_AT_ONCE)) {
    const span = siteDaysSpan(
      dates[0] ?? first,
      dates[dates.length - 1] ?? first,
      timeZone,
    );
    const sources = await records.inDiary(projectId, span);
    for (const entry of await diaryEntries(sources, span, reader)) {
      keep(entry, entry.at);
    }
  }
  for (const day of await records.list(diaryDayType, { projectId })) {
    if (day.date >= first) {
      const { notes, facts } = await writtenLines(day, timeZone, reader);
      const start = siteInstant(day.date, '00:00', timeZone);
      [...notes, ...facts].forEach(line => keep(line, line.at ?? start));
    }
  }
  lines.reverse().sort((a, b) => Number(a.at < b.at) - Number(a.at > b.at));

  return (query: string, most: number) => {
    const matches = diaryMatcher(query);
    const all = lines.filter(({ text }) => matches(text));
    const found = all
      .slice(0, most)
      .map(({ line, at }) => ({ line, date: siteDate(at, timeZone) }));
    return { found, total: all.length };
  };
}
