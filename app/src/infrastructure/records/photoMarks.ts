import {
  asBag,
  fileType,
  locationOf,
  photosOn,
  plainWords,
  RECORD_TYPES,
  showsPhotos,
  type Located,
  type PulledRecord,
  type SiteFile,
} from '@site-records/domain';
import { sql } from 'drizzle-orm';
import { listed } from '../database/among';
import type { Transaction } from '../database/localDatabase';

type Saved = Pick<PulledRecord, 'table' | 'id' | 'data'>;

export const PHOTO_TYPES = new Map(
  RECORD_TYPES.filter(showsPhotos).map(type => [type.table, type]),
);

/** Enough for any caption or note, and a bound on what a long record repeats for each of its photos. */
const MOST_CHARACTERS = 1000;

function marksOf({ table, id, data }: Saved) {
  const type = PHOTO_TYPES.get(table);
  const photos = type ? photosOn(type, data) : [];
  const { itpId = null } = asBag(data);
  const locationId =
    photos[0] && type?.fields.locationId
      ? locationOf(data as typeof data & Located)
      : null;
  return photos.map(photo => [
    table,
    id,
    photo.id,
    photo.surely ? data.createdAt : null,
    locationId,
    itpId as string | null,
    photo.itemId,
    plainWords(photo.words.join('\n').slice(0, MOST_CHARACTERS)),
  ]);
}

export async function clearPhotoMarks(
  tx: Transaction,
  keys: readonly Pick<Saved, 'table' | 'id'>[],
) {
  const some = keys.filter(({ table }) => PHOTO_TYPES.has(table));
  if (some.length > 0) {
    await tx.sql.run(
      sql`delete from photoMarks where row in (
        select row from ${listed(some.map(key => [key.table, key.id]))} cross join records
        where tableName = value ->> 0 and records.id = value ->> 1)`,
    );
    tx.changed.add('photoMarks');
  }
}

/** Notes the photos that these records show. A photo's file may come before its record or after, and gives it its time. */
export async function savePhotoMarks(tx: Transaction, saved: readonly Saved[]) {
  await clearPhotoMarks(tx, saved);
  const marks = saved.flatMap(marksOf);
  if (marks.length > 0) {
    await tx.sql.run(
      sql`insert or ignore into photoMarks (row, tableName, projectId, fileId, at, source, locationId, itpId, itemId, words)
        select shown.row, shown.tableName, shown.projectId, value ->> 2,
          iif(coalesce(own.kind, file.server ->> 'kind', 'photo') = 'photo',
            coalesce(own.takenAt, own.createdAt, file.server ->> 'takenAt', file.createdAt, value ->> 3), null),
          coalesce(own.source, file.server ->> 'source'),
          value ->> 4, value ->> 5, value ->> 6, value ->> 7
        from ${listed(marks)}
        cross join records as shown on shown.tableName = value ->> 0 and shown.id = value ->> 1
        left join files as own on own.id = value ->> 2
        left join records as file on file.tableName = ${fileType.table} and file.id = value ->> 2`,
    );
  }
  const photos = saved
    .filter(({ table }) => table === fileType.table)
    .map(({ data }) => data as SiteFile)
    .filter(file => file.kind === 'photo')
    .map(file => [
      file.id,
      file.takenAt ?? file.createdAt,
      file.source ?? null,
    ]);
  if (photos.length > 0) {
    await tx.sql.run(
      sql`update photoMarks set at = value ->> 1, source = value ->> 2
        from ${listed(photos)} where photoMarks.fileId = value ->> 0`,
    );
    tx.changed.add('photoMarks');
  }
}
