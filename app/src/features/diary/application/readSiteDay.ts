import {
  counted,
  diaryDayId,
  diaryDayType,
  diaryEntries,
  projectType,
  RecordOverlay,
  siteDate,
  siteDaysSpan,
  weekOf,
} from '@site-records/domain';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';

/** The project asked for, or else the first that is active. */
export const readDiaryProject = async (
  records: LocalRecords,
  projectId: string | null,
) =>
  (projectId ? await records.get(projectType, projectId) : undefined) ??
  (await records.list(projectType, { statuses: ['active'] }))[0];

/** One day's entries, derived from the records, and what people wrote on it. */
export async function readSiteDay(
  records: LocalRecords,
  projectId: string,
  timeZone: string,
  date: string,
) {
  const span = siteDaysSpan(date, date, timeZone);
  const sources = await records.inDiary(projectId, span);
  return {
    sources: sources.map(({ record }) => record),
    entries: await diaryEntries(sources, span, new RecordOverlay(records)),
    written: await records.get(diaryDayType, diaryDayId(projectId, date)),
  };
}

/** Which days of the week that holds `date` have entries. */
export async function readBusyDays(
  records: LocalRecords,
  projectId: string,
  timeZone: string,
  date: string,
) {
  const week = weekOf(date);
  const span = siteDaysSpan(week[0] ?? date, week[6] ?? date, timeZone);
  const times = await records.diaryTimes(projectId, span);
  return [...new Set(times.map(at => siteDate(at, timeZone)))];
}

export async function summariseToday(records: LocalRecords, projectId: string) {
  const { timeZone = 'UTC' } =
    (await records.get(projectType, projectId)) ?? {};
  const today = siteDate(new Date().toISOString(), timeZone);
  const { entries } = await readSiteDay(records, projectId, timeZone, today);
  return `${counted(entries.length, 'entry', 'entries')} today`;
}
