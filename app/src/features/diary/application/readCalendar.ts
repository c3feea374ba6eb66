import {
  addDays,
  diaryDayId,
  diaryDayType,
  diarySignoffType,
  siteDate,
  siteDaysSpan,
  stillThere,
  writtenFacts,
  type RecordType,
} from '@site-records/domain';
import { and, between, eq, gte, lt, max, min, sql } from 'drizzle-orm';
import {
  diaryMarks,
  recordRows,
} from '../../../infrastructure/database/schema';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';

/** No project's diary starts before this. */
export const EARLIEST_DAY = '1990-01-01';

/** An empty day has no state. */
export type DayState = 'entries' | 'no_work' | 'signed';

/** The dates that have a record of a type that is kept by date, without reading the records. */
async function datesWith(
  records: LocalRecords,
  { table }: RecordType,
  projectId: string,
  [first, last]: [string, string],
) {
  const rows = await records
    .reading(table)
    .select({ date: sql<string>`${recordRows.parentKey}` })
    .from(recordRows)
    .where(
      and(
        eq(recordRows.table, table),
        between(recordRows.parentKey, first, last),
        // The plus keeps SQLite off the index by project, which would walk every day of the job.
        eq(sql`+${recordRows.projectId}`, projectId),
      ),
    );
  return rows.map(row => row.date);
}

/** A UTC day touches at most two site days, so its first and last entries name them all. */
async function datesWithEntries(
  records: LocalRecords,
  projectId: string,
  timeZone: string,
  [first, last]: [string, string],
) {
  const { from, until } = siteDaysSpan(first, last, timeZone);
  const ends = await records
    .reading('diaryMarks')
    .select({ first: min(diaryMarks.at), last: max(diaryMarks.at) })
    .from(diaryMarks)
    .where(
      and(
        eq(diaryMarks.projectId, projectId),
        gte(diaryMarks.at, from),
        lt(diaryMarks.at, until),
      ),
    )
    .groupBy(sql`substr(${diaryMarks.at}, 1, 10)`);
  return ends
    .flatMap(end => Object.values(end))
    .flatMap(at => (at ? siteDate(at, timeZone) : []));
}

export const readWrittenDays = (
  records: LocalRecords,
  projectId: string,
  dates: readonly string[],
) =>
  records.getMany(
    diaryDayType,
    dates.map(date => diaryDayId(projectId, date)),
  );

export async function readDayStates(
  records: LocalRecords,
  projectId: string,
  timeZone: string,
  ...range: [first: string, last: string]
) {
  const states: Record<string, DayState> = {};
  const kept = (type: RecordType) => datesWith(records, type, projectId, range);
  for (const date of await datesWithEntries(
    records,
    projectId,
    timeZone,
    range,
  )) {
    states[date] = 'entries';
  }
  for (const date of await kept(diarySignoffType)) {
    states[date] = 'signed';
  }
  const others = (await kept(diaryDayType)).filter(date => !states[date]);
  for (const day of await readWrittenDays(records, projectId, others)) {
    // All that was written on it may have been undone.
    if (day.notes.length + writtenFacts(day).size > 0) {
      states[day.date] = day.status === 'no_work' ? 'no_work' : 'entries';
    }
  }
  return states;
}

/** Past days with work and no sign-off, newest first. */
export async function readUnsignedDays(
  records: LocalRecords,
  projectId: string,
  timeZone: string,
  today: string,
  since: string,
) {
  const states = await readDayStates(
    records,
    projectId,
    timeZone,
    since,
    addDays(today, -1),
  );
  return Object.keys(states)
    .filter(date => states[date] === 'entries')
    .sort()
    .reverse();
}

const LOOK_BACK_DAYS = 60;

/** The crews and plant of the last working day before `date` that lists any. */
export async function readLastResources(
  records: LocalRecords,
  projectId: string,
  date: string,
) {
  const earlier = await datesWith(records, diaryDayType, projectId, [
    addDays(date, -LOOK_BACK_DAYS),
    addDays(date, -1),
  ]);
  const days = (await readWrittenDays(records, projectId, earlier))
    .filter(day => day.status === 'working')
    .sort((a, b) => (a.date > b.date ? -1 : 1))
    .map(day => ({
      date: day.date,
      crews: stillThere(day.crews),
      plant: stillThere(day.plant),
    }));
  return days.find(day => day.crews.length + day.plant.length > 0) ?? null;
}
