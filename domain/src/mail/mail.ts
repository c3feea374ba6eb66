import { defineRecord, field, notInDiary, type RecordOf } from '../records';

export const MAIL_STATUSES = {
  waiting: 'Waiting to go',
  accepted: 'Accepted by the mail server',
  refused: 'Refused',
  no_server: 'Not mailed',
};

const fields = {
  projectId: field.project().optional(),
  to: field.email('To'),
  subject: field.text('Subject'),
  /** The record that it is about, whose screen shows how it went. */
  aboutId: field.key('About'),
  status: field.choice('Status', MAIL_STATUSES),
  /** Why it waits, or was refused. */
  reason: field.note('Reason'),
  settledAt: field.instant('Accepted or refused').optional(),
};

/** How one outgoing mail went. Its text can hold a private link, so that stays on the server. */
export type Mail = RecordOf<typeof fields>;

export const mailType = defineRecord(fields, {
  table: 'mail',
  noun: 'mail',
  title: ({ subject, to }) => `${subject}, to ${to}`,
  writers: [],
  indexes: { aboutId: mail => mail.aboutId },
  diary: notInDiary,
});
