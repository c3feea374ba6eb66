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
  /** The epoch that the backup was taken in, and the company's last seq in it. */
  endedEpoch: field.key('Epoch').optional().serverSet().addedLater(),
  lastSeq: field.number('Last seq').optional().serverSet().addedLater(),
  /** False for a backup of release 0.1.0. */
  signedReceipts: field.flag('Receipts are signed').serverSet().addedLater(),
  /** The admins who entered a restore code. Only the last may sync, and so confirm. */
  checkers: field
    .list(field.key('Code entered by'), { max: 1000 })
    .serverSet()
    .addedLater(),
  confirmedAt: field.instant('Confirmed').optional().serverSet().addedLater(),
  status: field.choice('Status', {
    waiting: 'Team not confirmed',
    confirmed: 'Team confirmed',
  }),
};

/** Its `createdAt` is the time of the restore. */
export type Restoration = RecordOf<typeof fields>;

/** The server was restored from a backup. Nobody else syncs until an admin enters its code and confirms the team. */
export const restorationType = defineRecord(fields, {
  table: 'restoration',
  noun: 'server restore',
  title: ({ backupAt }) => `Restore to ${backupAt.slice(0, 10)}`,
  writers: ADMINS,
  allows: (_actor, before, { status }) => !!before && status === 'confirmed',
  rules: (restore, { at, receipt }) => ({
    ...restore,
    confirmedAt: receipt?.at ?? at,
  }),
  diary: notInDiary,
});

export const restoreCodeFields = { code: field.text('Restore code') };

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
