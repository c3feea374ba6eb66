import {
  diaryDayType,
  diaryEntries,
  diaryMatcher,
  RecordOverlay,
  searchableText,
  siteDate,
  siteDaysSpan,
  writtenLines,
  type DiaryLine,
} from '@site-records/domain';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';

const LATEST_DAY = '2998-12-31';

export interface Found {
  date: string;
  line: DiaryLine;
}

/** Reads the diary from `first` on, once, and gives a search of it that runs in memory. */
export async function readDiarySearch(
  records: LocalRecords,
  projectId: string,
  timeZone: string,
  first: string,
) {
  const reader = new RecordOverlay(records);
  const span = siteDaysSpan(first, LATEST_DAY, timeZone);
  const sources = await records.inDiary(projectId, span);
  sources.forEach(({ type, record }) => reader.put(type, record));
  const lines: { line: DiaryLine; at: string }[] = [];
  for (const line of await diaryEntries(sources, span, reader)) {
    lines.push({ line, at: line.at });
  }
  for (const day of await records.list(diaryDayType, { projectId })) {
    if (day.date >= first) {
      const { notes, facts } = await writtenLines(day, timeZone, reader);
      const { from } = siteDaysSpan(day.date, day.date, timeZone);
      for (const line of [...notes, ...facts]) {
        lines.push({ line, at: line.at ?? from });
      }
    }
  }
  const newestFirst = lines
    .map(one => ({ ...one, text: searchableText(one.line) }))
    .sort((a, b) => (a.at > b.at ? -1 : 1));

  return (query: string, most: number) => {
    const matches = diaryMatcher(query);
    const all = newestFirst.filter(({ text }) => matches(text));
    const found: Found[] = all
      .slice(0, most)
      .map(({ line, at }) => ({ line, date: siteDate(at, timeZone) }));
    return { found, total: all.length };
  };
}
