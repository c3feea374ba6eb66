import {
  addDays,
  delayType,
  diaryDayId,
  diaryDayType,
  diarySignoffType,
  projectType,
  siteDate,
  siteDaysSpan,
  stillThere,
  writtenFacts,
  type RecordType,
  type SiteRecord,
} from '@site-records/domain';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import { readSiteDay } from './readSiteDay';

/** No project's diary starts before this. */
export const EARLIEST_DAY = '1990-01-01';

/** An empty day has no state. */
export type DayState = 'entries' | 'no_work' | 'signed';

/** The dates that have a record of a type that is kept by date, without reading the records. */
const datesWith = (
  records: LocalRecords,
  type: RecordType<SiteRecord, object, 'date'>,
  projectId: string,
  [from, to]: [string, string],
) => records.keys(type, { projectId, by: { date: { from, to } } }, 'date');

export const hasChangedZone = async (
  records: LocalRecords,
  projectId: string,
) => !!(await records.get(projectType, projectId))?.firstTimeZone;

/** After a change of zone, times alone misplace what is beside a signed day, and the end of a delay. */
async function datesInDoubt(
  records: LocalRecords,
  projectId: string,
  timeZone: string,
) {
  if (!(await hasChangedZone(records, projectId))) {
    return [];
  }
  const signed = new Set(
    await records.keys(diarySignoffType, { projectId }, 'date'),
  );
  const delays = await records.pick(delayType, { projectId }, 'to');
  const dates = new Set([
    ...[...signed].flatMap(date => [addDays(date, -1), addDays(date, 1)]),
    ...delays.map(({ to }) => siteDate(to, timeZone)),
  ]);
  return [...dates].filter(date => !signed.has(date));
}

/** A UTC day touches at most two site days, so its first and last entries name them all. */
async function datesWithEntries(
  records: LocalRecords,
  projectId: string,
  timeZone: string,
  [first, last]: [string, string],
) {
  const span = siteDaysSpan(first, last, timeZone);
  const times = await records.diaryTimes(projectId, span);
  const dates = new Set(times.map(at => siteDate(at, timeZone)));
  for (const date of await datesInDoubt(records, projectId, timeZone)) {
    if (date >= first && date <= last) {
      const { entries } = await readSiteDay(records, projectId, timeZone, date);
      dates[entries.length > 0 ? 'add' : 'delete'](date);
    }
  }
  return dates;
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
  const kept = (type: RecordType<SiteRecord, object, 'date'>) =>
    datesWith(records, type, projectId, range);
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
