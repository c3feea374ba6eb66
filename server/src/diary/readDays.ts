import {
  composeDay,
  datesOfRange,
  delayType,
  notInDiary,
  RECORD_TYPES,
  RecordOverlay,
  siteDaysSpan,
  sourcesByDate,
  type DiaryRange,
  type RecordWrite,
  type SiteDay,
} from '@site-records/domain';
import type { Scene } from '../sealing/sealable';

/** The days that a report prints: every day of a diary, and only the delayed days of a delay report. */
export async function readDays(
  range: DiaryRange,
  { project, reader: stored }: Scene,
): Promise<SiteDay[]> {
  const dates = datesOfRange(range);
  const reader = new RecordOverlay(stored);
  const records: RecordWrite[] = [];
  for (const type of RECORD_TYPES.filter(one => one.diary !== notInDiary)) {
    for (const record of await stored.list(type, { projectId: project.id })) {
      records.push({ type, record });
    }
  }
  const { timeZone } = project;
  const span = siteDaysSpan(range.first, range.last, timeZone);
  const byDate = sourcesByDate(records, span, timeZone);
  const days: SiteDay[] = [];
  for (const date of dates) {
    const sources = byDate.get(date) ?? [];
    if (
      range.report === 'diary' ||
      sources.some(one => one.type === delayType)
    ) {
      days.push(await composeDay(project, date, sources, reader));
    }
  }
  return days;
}
