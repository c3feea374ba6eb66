import {
  addDays,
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
import { likelyInDiary } from '../../../infrastructure/records/likelyInDiary';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import {
  EARLIEST_DAY,
  hasChangedZone,
  readDayStates,
  readWrittenDays,
} from './readCalendar';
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

interface Searchable {
  line: DatedLine;
  text: string;
}

const oldestFirst = (lines: readonly DatedLine[]): Searchable[] =>
  lines
    .map(line => ({ line, place: placeInDiary(line) }))
    .sort((a, b) => (a.place < b.place ? -1 : 1))
    .map(({ line }) => ({ line, text: searchableText(line) }));

/** The lines, from before `since`, of the few records that are likeliest to match. Newest first. */
export async function readLikelyLines(
  records: LocalRecords,
  projectId: string,
  timeZone: string,
  since: string,
  query: string,
): Promise<Searchable[]> {
  if (await hasChangedZone(records, projectId)) {
    // A record alone cannot then say which day it is on.
    return [];
  }
  const lines = await diaryLines(
    await likelyInDiary(records, projectId, query),
    { first: EARLIEST_DAY, last: addDays(since, -1), timeZone },
    new RecordOverlay(records),
  );
  return oldestFirst(lines).reverse();
}

/** Reads the diary from `since` on, once, and gives a search of it that runs in memory. Newest first. */
export async function readDiarySearch(
  records: LocalRecords,
  projectId: string,
  timeZone: string,
  since: string,
) {
  const lines: Searchable[] = [];
  const states = await readDayStates(
    records,
    projectId,
    timeZone,
    since,
    LATEST_DAY,
  );
  for (const dates of chunked(Object.keys(states).sort(), DAYS_AT_ONCE)) {
    oldestFirst(await readLines(records, projectId, timeZone, dates)).forEach(
      one => lines.push(one),
    );
  }
  lines.reverse();

  return (query: string, most: number, older: readonly Searchable[] = []) => {
    const matches = diaryMatcher(query);
    const all = [lines, older].flatMap(some =>
      some.filter(({ text }) => matches(text)),
    );
    return {
      found: all.slice(0, most).map(one => one.line),
      total: all.length,
    };
  };
}
