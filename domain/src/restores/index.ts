import {
  ADMINS,
  defineRecord,
  field,
  notInDiary,
  type RecordOf,
} from '../records';

const fields = {
  backupAt: field.instant('Backup taken').serverSet(),
  status: field.choice('Status', {
    waiting: 'Team not confirmed',
    confirmed: 'Team confirmed',
  }),
};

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
