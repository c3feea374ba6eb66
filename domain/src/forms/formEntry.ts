import Joi from 'joi';
import { refuse } from '../errors';
import {
  checked,
  defineRecord,
  field,
  isBag,
  isBlank,
  isId,
  LIMITS,
  STAFF,
  type Bag,
  type RecordOf,
} from '../records';
import { formTemplateType } from './formTemplate';
import {
  answerField,
  checkLabels,
  questionsField,
  type FormQuestion,
} from './questions';

const fields = {
  projectId: field.project(),
  templateId: field.ref('Template', 'formTemplate').optional().fixed(),
  /** With `fields`, a copy of the template as it was filled in. */
  name: field.note('Form name', { long: false }).fixed(),
  fields: questionsField.orElse(() => []).fixed(),
  /** By label. */
  values: field.data<Bag>('Answers', Joi.object().unknown()).fixed(),
  /** The files among the answers, listed so that they upload and export like any others. */
  fileIds: field
    .list(field.file('Files', 'photo', 'signature'), {
      max: LIMITS.stagePhotos,
    })
    .fixed(),
};

export type FormEntry = RecordOf<typeof fields>;

/** Each question with its answer, which is undefined if it was left blank. */
export function answersOf({
  fields: questions,
  values,
}: Pick<FormEntry, 'fields' | 'values'>) {
  const given = new Map(Object.entries(values));
  return questions.map(question => ({
    ...question,
    value: given.get(question.label),
  }));
}

const idsAmong = (answers: unknown[]) => [
  ...new Set(
    answers
      .flat()
      .filter((one): one is string => typeof one === 'string' && isId(one)),
  ),
];

const filesOf = (entry: FormEntry, ...kinds: FormQuestion['kind'][]) =>
  idsAmong(
    answersOf(entry).map(({ kind, value }) => kinds.includes(kind) && value),
  );

function checkAnswers(entry: FormEntry): void {
  checkLabels(entry.fields);
  const labels = new Set(entry.fields.map(({ label }) => label));
  const stray = Object.keys(entry.values).find(label => !labels.has(label));
  if (stray !== undefined) {
    throw refuse.invalid(
      `This form has no field labelled "${stray.slice(0, 100)}".`,
    );
  }
  const answers = answersOf(entry).filter(({ value }) => !isBlank(value));
  if (answers.length === 0) {
    throw refuse.invalid('Fill in at least one field.');
  }
  for (const { value, ...question } of answers) {
    const one = question.kind === 'photo' ? [value].flat() : value;
    checked(answerField(question).keySchema(), one, problem =>
      refuse.invalid(
        problem.startsWith(question.label)
          ? problem
          : `${question.label}: ${problem}`,
      ),
    );
  }
}

export const formEntryType = defineRecord(fields, {
  table: 'formEntry',
  noun: 'form',
  title: entry => entry.name,
  writers: STAFF,
  withdrawable: true,
  expand: (payload, _id, before) =>
    !before && isBag(payload.values)
      ? { ...payload, fileIds: idsAmong(Object.values(payload.values)) }
      : payload,
  async rules(given, { reader }) {
    const template = given.templateId
      ? await reader.get(formTemplateType, given.templateId)
      : undefined;
    const entry = {
      ...given,
      name: given.name || (template?.name ?? 'Site form'),
      fields: given.fields.length > 0 ? given.fields : (template?.fields ?? []),
    };
    checkAnswers(entry);
    return { ...entry, fileIds: filesOf(entry, 'photo', 'signature') };
  },
  diary: entry => [
    {
      key: 'filled',
      kind: 'formFilled',
      at: entry.createdAt,
      by: entry.createdBy,
      photoIds: filesOf(entry, 'photo'),
      describe: () => ({ title: 'Form filled in', detail: entry.name }),
    },
  ],
});
