import {
  chunked,
  diaryDayType,
  diaryLines,
  diaryMatcher,
  linesOf,
  placeInDiary,
  RecordOverlay,
  searchableText,
  siteDaysSpan,
  type DatedLine,
} from '@site-records/domain';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import { hasChangedZone, readDayStates, readWrittenDays } from './readCalendar';
import { readSiteDay } from './readSiteDay';

const LATEST_DAY = '2998-12-31';

/** Read a few weeks at a time, so that typing carries on in between. */
const DAYS_AT_ONCE = 20;

async function readLines(
  records: LocalRecords,
  projectId: string,
  timeZone: string,
  dates: string[],
): Promise<DatedLine[]> {
  if (await hasChangedZone(records, projectId)) {
    // Signed days keep their own hours, so each day says what it holds.
    const days = await Promise.all(
      dates.map(date => readSiteDay(records, projectId, timeZone, date)),
    );
    return days.flatMap(day =>
      linesOf(day).map(line => ({ ...line, date: day.date })),
    );
  }
  const [first = '', last = ''] = [dates[0], dates.at(-1)];
  const written = await readWrittenDays(records, projectId, dates);
  const sources = [
    ...(await records.inDiary(projectId, siteDaysSpan(first, last, timeZone))),
    ...written.map(record => ({ type: diaryDayType, record })),
  ];
  return diaryLines(
    sources,
    { first, last, timeZone },
    new RecordOverlay(records),
  );
}

/** Reads the diary from `since` on, once, and gives a search of it that runs in memory. Newest first. */
export async function readDiarySearch(
  records: LocalRecords,
  projectId: string,
  timeZone: string,
  since: string,
) {
  const lines: { line: DatedLine; text: string }[] = [];
  const states = await readDayStates(
    records,
    projectId,
    timeZone,
    since,
    LATEST_DAY,
  );
  for (const dates of chunked(Object.keys(states).sort(), DAYS_AT_ONCE)) {
    (await readLines(records, projectId, timeZone, dates))
      .map(line => ({ line, place: placeInDiary(line) }))
      .sort((a, b) => (a.place < b.place ? -1 : 1))
      .forEach(({ line }) => lines.push({ line, text: searchableText(line) }));
  }
  lines.reverse();

  return (query: string, most: number) => {
    const matches = diaryMatcher(query);
    const all = lines.filter(({ text }) => matches(text));
    return {
      found: all.slice(0, most).map(one => one.line),
      total: all.length,
    };
  };
}
