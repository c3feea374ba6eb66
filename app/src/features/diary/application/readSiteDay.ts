import {
  asBag,
  composeDay,
  counted,
  dayFrame,
  isListedProject,
  projectType,
  RecordOverlay,
  siteDate,
} from '@site-records/domain';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import { CAUGHT_UP_SETTING } from '../../../infrastructure/sync/pullChanges';

/** The project asked for, or else the first that is active. */
export async function readDiaryProject(
  records: LocalRecords,
  projectId: string | null,
) {
  const asked = projectId && (await records.get(projectType, projectId));
  return asked && isListedProject(asked)
    ? asked
    : (await records.list(projectType, { statuses: ['active'] }))[0];
}

/** One day, read by index alone, so the project's age costs nothing. */
export async function readSiteDay(
  records: LocalRecords,
  projectId: string,
  timeZone: string,
  date: string,
) {
  const whole = !!(await records.setting(CAUGHT_UP_SETTING));
  const project = { id: projectId, timeZone };
  const reader = new RecordOverlay(records);
  const { reach } = await dayFrame(reader, project, date);
  const sources = await records.inDiary(projectId, reach);
  const day = await composeDay(project, date, sources, reader);
  return {
    ...day,
    /** Until the first sync ends, a line that has yet to arrive would pass for one that was removed. */
    whole,
    addenda: whole ? day.addenda : [],
    /** The sealed PDFs, by the id of their record. */
    pdfIds: Object.fromEntries(
      sources.flatMap(({ record }) => {
        const { pdfId } = asBag(record);
        return typeof pdfId === 'string' ? [[record.id, pdfId] as const] : [];
      }),
    ),
  };
}

export async function summariseToday(records: LocalRecords, projectId: string) {
  const { timeZone = 'UTC' } =
    (await records.get(projectType, projectId)) ?? {};
  const today = siteDate(new Date().toISOString(), timeZone);
  const { entries } = await readSiteDay(records, projectId, timeZone, today);
  return `${counted(entries.length, 'entry', 'entries')} today`;
}
