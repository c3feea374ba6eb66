import {
  ADMINS,
  defineRecord,
  field,
  notInDiary,
  type RecordOf,
} from '../records';

const fields = { name: field.text('Company name') };

export type Company = RecordOf<typeof fields>;

export const companyType = defineRecord(fields, {
  table: 'company',
  noun: 'company',
  title: company => company.name,
  writers: ADMINS,
  allows: (_actor, before) => before !== undefined,
  grants: { subcontractor: { reads: ({ id, name }) => ({ id, name }) } },
  diary: notInDiary,
});
