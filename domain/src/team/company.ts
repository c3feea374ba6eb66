import Joi from 'joi';
import {
  ADMINS,
  defineRecord,
  field,
  notInDiary,
  type RecordOf,
  type RecordType,
  type Sparse,
} from '../records';

/** Of the file that is chosen as the logo. */
export const LOGO_MEGABYTES = 3;

const fields = {
  name: field.text('Company name'),
  /** A small PNG, as a data URL. It is here because a file belongs to a project. */
  logo: field.data<string>('Logo', Joi.string()).serverSet().sparse().secret(),
};

export type Company = Sparse<RecordOf<typeof fields>>;

export const companyType: RecordType<Company> = defineRecord(fields, {
  table: 'company',
  noun: 'company',
  title: company => company.name,
  writers: ADMINS,
  allows: (_actor, before) => before !== undefined,
  grants: { subcontractor: { reads: ({ id, name }) => ({ id, name }) } },
  diary: notInDiary,
});
