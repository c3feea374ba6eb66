import Joi from 'joi';
import {
  ADMINS,
  defineRecord,
  field,
  notInDiary,
  type RecordOf,
  type RecordReader,
} from '../records';

/** The last seal number of each series. */
export type SeriesEnds = Record<string, number>;

const fields = {
  backupAt: field.instant('Backup taken').serverSet(),
  /** By project. Later seals may be lost, and earlier ones are not. */
  sealsKept: field
    .data<Record<string, SeriesEnds>>('Seals in the backup', Joi.object())
    .serverSet(),
  status: field.choice('Status', {
    waiting: 'Team not confirmed',
    confirmed: 'Team confirmed',
  }),
};

/** Its `createdAt` is the time of the restore. */
export type Restoration = RecordOf<typeof fields>;

/** The server was restored from a backup. Only admins sync until one of them confirms the team. */
export const restorationType = defineRecord(fields, {
  table: 'restoration',
  noun: 'server restore',
  title: ({ backupAt }) => `Restore to ${backupAt.slice(0, 10)}`,
  writers: ADMINS,
  allows: (_actor, before) => before !== undefined,
  diary: notInDiary,
});

/** Oldest first. */
export const restorationsIn = async (reader: RecordReader) =>
  (await reader.list(restorationType)).sort((a, b) =>
    a.createdAt < b.createdAt ? -1 : 1,
  );

/** The latest restore, while its team is still to be confirmed. */
export async function unconfirmedRestore(reader: RecordReader) {
  const latest = (await restorationsIn(reader)).at(-1);
  return latest?.status === 'waiting' ? latest : null;
}
