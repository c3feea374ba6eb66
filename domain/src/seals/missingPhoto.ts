import {
  ADMINS,
  defineRecord,
  field,
  LIMITS,
  notInDiary,
  type RecordOf,
} from '../records';

/** In one declaration. */
export const MOST_DECLARED = 10 * LIMITS.stagePhotos;

const fields = {
  projectId: field.project(),
  /** The signed record. */
  recordId: field.key('Record').fixed(),
  /** Not file links: these files may never come. */
  fileIds: field
    .list(field.key('Files'), { min: 1, max: MOST_DECLARED })
    .fixed(),
  reason: field.text('What happened', { long: true }).fixed(),
};

export type MissingPhotos = RecordOf<typeof fields>;

/** An admin's statement that photos, signatures or certificates of a signed record are gone for good, so that it is sealed without them. */
export const missingPhotosType = defineRecord(fields, {
  table: 'missingPhotos',
  noun: 'declaration of missing files',
  title: declared => declared.reason,
  writers: ADMINS,
  indexes: { recordId: declared => declared.recordId },
  partOf: declared => declared.recordId,
  diary: notInDiary,
});
