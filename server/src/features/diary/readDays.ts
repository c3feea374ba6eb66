import {
  addDays,
  composeDay,
  datesOfRange,
  delayType,
  RecordOverlay,
  siteDaysSpan,
  sourcesByDate,
  type DiaryRange,
  type SiteDay,
} from '@site-records/domain';
import type { DocumentSource } from '../../sealing/sealable';

/** The days that a report prints: every day of a diary, and only the delayed days of a delay report. */
export async function readDays(
  range: DiaryRange,
  { project, reader: stored }: DocumentSource,
): Promise<SiteDay[]> {
  const dates = datesOfRange(range);
  const reader = new RecordOverlay(stored);
  const { timeZone } = project;
  // Once the zone has changed, a day's records may fall on these dates around it.
  const near = project.firstTimeZone ? [-2, -1, 0, 1] : [0];
  const span = siteDaysSpan(
    addDays(range.first, Math.min(...near)),
    addDays(range.last, Math.max(...near)),
    timeZone,
  );
  const byDate = sourcesByDate(
    await stored.aroundDiary(project.id, span),
    span,
    timeZone,
  );
  const days: SiteDay[] = [];
  for (const date of dates) {
    const sources = [
      ...new Set(near.flatMap(by => byDate.get(addDays(date, by)) ?? [])),
    ];
    if (
      range.report === 'diary' ||
      sources.some(one => one.type === delayType)
    ) {
      days.push(await composeDay(project, date, sources, reader));
    }
  }
  return days.filter(day => range.report === 'diary' || day.delays.length > 0);
}

export async function readDay(date: string, source: DocumentSource) {
  const range = { report: 'diary', first: date, last: date } as const;
  const [day] = await readDays(range, source);
  return day as SiteDay;
}
