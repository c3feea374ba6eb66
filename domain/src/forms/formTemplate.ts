import {
  ADMINS,
  defineRecord,
  field,
  notInDiary,
  type RecordOf,
} from '../records';
import { checkLabels, questionsField } from './questions';

const fields = {
  name: field.text('Form name').orElse(() => 'Site form'),
  fields: questionsField,
};

export type FormTemplate = RecordOf<typeof fields>;

/** A form that every project of the company can fill in. */
export const formTemplateType = defineRecord(fields, {
  table: 'formTemplate',
  noun: 'form template',
  title: template => template.name,
  writers: ADMINS,
  withdrawable: true,
  rules(template) {
    checkLabels(template.fields);
    return template;
  },
  diary: notInDiary,
});
