import {
  itpType,
  keyColumn,
  wordsOf,
  type PhotoSource,
  type Span,
} from '@site-records/domain';
import { and, count, desc, eq, gte, isNotNull, lt, sql } from 'drizzle-orm';
import { among } from '../database/among';
import { photoMarks, recordRows } from '../database/schema';
import { holding } from './localFilter';
import type { LocalRecords } from './localRecords';

export interface PhotoFilter extends Partial<Span> {
  projectId: string;
  locationIds?: readonly string[];
  source?: PhotoSource;
  /** Of the records that show them. */
  tables?: readonly string[];
  search?: string;
}

const { at, fileId, itpId, itemId, locationId } = photoMarks;

const ITP_JSON = sql.raw('coalesce(itp.local, itp.server)');

/** An item's wording is on its ITP, and not on the record that holds the photo. */
const itpHolds = (word: string) => sql`exists (
  select 1 from records as itp
  where itp.tableName = ${itpType.table} and itp.id = ${itpId} and
    ' ' || (${ITP_JSON} ->> 'name') || ' ' || (${ITP_JSON} ->> 'location') || ' ' || coalesce((
      select item.value ->> 'text'
      from json_each(${ITP_JSON}, '$.stages') as stage, json_each(stage.value, '$.items') as item
      where item.value ->> 'id' = ${itemId}), '') glob ${holding(word)})`;

/** Letters and digits stand in JSON as they are, so the longest run of them rules most ITPs out at a glance. */
function mayHold(projectId: string, word: string) {
  const [run = ''] = (word.match(/[a-z0-9]+/g) ?? []).sort(
    (a, b) => b.length - a.length,
  );
  return sql`${itpId} in (
    select id from records as itp
    where itp.tableName = ${itpType.table} and itp.projectId = ${projectId} and ${ITP_JSON} like ${`%${run}%`})`;
}

function isAt(ids: readonly string[]) {
  const itsLocation = recordRows[keyColumn(itpType, 'locationId')];
  return sql`(${among(locationId, ids)} or ${itpId} in (
    select id from ${recordRows} where ${recordRows.table} = ${itpType.table} and ${among(itsLocation, ids)}))`;
}

const matching = (filter: PhotoFilter) =>
  and(
    eq(photoMarks.projectId, filter.projectId),
    filter.from ? gte(at, filter.from) : isNotNull(at),
    filter.until ? lt(at, filter.until) : undefined,
    filter.source && eq(photoMarks.source, filter.source),
    filter.tables && among(photoMarks.table, filter.tables),
    filter.locationIds && isAt(filter.locationIds),
    ...wordsOf(filter.search ?? '').map(
      word =>
        sql`(' ' || ${photoMarks.words} glob ${holding(word)} or (${mayHold(filter.projectId, word)} and ${itpHolds(word)}))`,
    ),
  );

/** A photo that two records show comes once. */
const photos = (records: LocalRecords, filter: PhotoFilter) =>
  records
    .reading('photoMarks')
    .select({ id: fileId, at: sql<string>`${at}`.as('at') })
    .from(photoMarks)
    .where(matching(filter))
    .groupBy(at, fileId);

/** The latest taken first. */
export const findPhotos = async (
  records: LocalRecords,
  limit: number,
  filter: PhotoFilter,
) => photos(records, filter).orderBy(desc(at), desc(fileId)).limit(limit);

export async function countPhotos(records: LocalRecords, filter: PhotoFilter) {
  const [row] = await records
    .reading()
    .select({ total: count() })
    .from(photos(records, filter).as('photos'));
  return row?.total ?? 0;
}

/** The records that show a photo. */
export const recordsShowing = async (records: LocalRecords, photoId: string) =>
  records
    .reading('photoMarks')
    .select({ table: recordRows.table, id: recordRows.id })
    .from(photoMarks)
    .innerJoin(recordRows, eq(recordRows.row, photoMarks.row))
    .where(eq(fileId, photoId))
    .orderBy(recordRows.createdAt);
