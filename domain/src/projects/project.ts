import Joi from 'joi';
import {
  ADMINS,
  defineRecord,
  field,
  notInDiary,
  randomCode,
  stringThat,
  type RecordOf,
} from '../records';
import { isTimeZone } from '../time';

export const newInductionCode = () => randomCode(12);

const fields = {
  name: field.text('Project name'),
  siteAddress: field.note('Site address', { long: false }),
  startDate: field.date('Start date').optional(),
  timeZone: field
    .data<string>(
      'Time zone',
      stringThat(isTimeZone, 'must be a zone such as Australia/Sydney'),
    )
    .orElse(() => 'UTC'),
  status: field
    .choice('Status', { active: 'Active', archived: 'Archived' })
    .orElse(() => 'active'),
  inductionCode: field
    .data<string>('Induction code', Joi.string().alphanum().length(12))
    .orElse(newInductionCode),
};

export type Project = RecordOf<typeof fields>;

export const projectType = defineRecord(fields, {
  table: 'project',
  noun: 'project',
  title: project => project.name,
  writers: ADMINS,
  forSubcontractor: ({ id, name, timeZone }, { projectIds }) =>
    projectIds.has(id) ? { id, name, timeZone } : undefined,
  diary: notInDiary,
});
