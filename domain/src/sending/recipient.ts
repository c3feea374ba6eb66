import {
  ADMINS,
  defineRecord,
  field,
  notInDiary,
  type RecordOf,
  type ValuesOf,
} from '../records';

export const addressFields = {
  name: field.text('Name'),
  email: field.email('Email'),
};

export type Address = ValuesOf<typeof addressFields>;

const fields = { projectId: field.project(), ...addressFields };

export type Recipient = RecordOf<typeof fields>;

/** Someone who is offered the project's signed days, notices and claims. */
export const recipientType = defineRecord(fields, {
  table: 'recipient',
  noun: 'recipient',
  title: recipient => recipient.name,
  writers: ADMINS,
  withdrawable: true,
  diary: notInDiary,
});
