import { followLocation, locatedFields } from '../locations';
import {
  counted,
  defineRecord,
  dotted,
  field,
  LIMITS,
  STAFF,
} from '../records';
import { correctableFields, loggedEvents } from './correctable';

const fields = {
  photoIds: field
    .list(field.file('Photos', 'photo'), { min: 1, max: LIMITS.itemPhotos })
    .withdrawable()
    .mergedBy<string[]>((current = [], added) => [
      ...new Set([...current, ...added]),
    ]),
  caption: field.note('Caption'),
  ...locatedFields,
  takenAt: field.instant('Time taken', { happened: true }),
  ...correctableFields,
};

/** Progress photos that share a caption. */
export const sitePhotoType = defineRecord(fields, {
  table: 'sitePhoto',
  noun: 'site photo',
  title: ({ caption, photoIds }) =>
    caption || counted(photoIds.length, 'photo'),
  writers: STAFF,
  withdrawable: true,
  rules: followLocation,
  diary: photos =>
    loggedEvents(photos, {
      key: 'taken',
      kind: 'photos',
      at: photos.takenAt,
      photoIds: photos.photoIds,
      describe: () => ({
        title: counted(photos.photoIds.length, 'photo'),
        detail: dotted(photos.caption, photos.location),
      }),
    }),
});
