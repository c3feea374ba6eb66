import {
  addDays,
  composeDay,
  datesOfRange,
  delayType,
  notInDiary,
  RECORD_TYPES,
  RecordOverlay,
  recordTypeOf,
  siteDaysSpan,
  sourcesByDate,
  type DiaryRange,
  type Project,
  type RecordWrite,
  type SiteDay,
  type Span,
} from '@site-records/domain';
import type { Database } from '../../storage/database/schema';
import type { DocumentSource } from '../../sealing/sealable';

const DIARY_TABLES = RECORD_TYPES.filter(type => type.diary !== notInDiary).map(
  type => type.table,
);

/** Every entry's time stands in its record, so only records that name one of the span's months are read. */
async function readAround(
  db: Database,
  { id, companyId }: Project,
  { from, until }: Span,
) {
  const months: string[] = [];
  for (
    let month = from.slice(0, 7);
    month < until;
    month = addDays(`${month}-28`, 4).slice(0, 7)
  ) {
    months.push(month);
  }
  const rows = await db
    .selectFrom('records')
    .select(['tableName', 'data'])
    .where('companyId', '=', companyId)
    .where('tableName', 'in', DIARY_TABLES)
    .where('projectId', '=', id)
    .where(eb =>
      eb.or(months.map(month => eb('data', 'like', `%${month}-__T%`))),
    )
    .execute();
  return rows.map((row): RecordWrite => ({
    type: recordTypeOf(row.tableName),
    record: JSON.parse(row.data),
  }));
}

/** The days that a report prints: every day of a diary, and only the delayed days of a delay report. */
export async function readDays(
  range: DiaryRange,
  { project, reader: stored }: DocumentSource,
  db: Database,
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
    await readAround(db, project, span),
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
