import { refuse } from '../errors';
import { field, type Field, type ValuesOf } from '../records';

export const FORM_FIELD_KINDS = {
  text: 'Text',
  number: 'Number',
  yesno: 'Yes or no',
  photo: 'Photo',
  signature: 'Signature',
};

export const MOST_FORM_FIELDS = 200;

const questionFields = {
  label: field.text('Label'),
  kind: field.choice('Kind', FORM_FIELD_KINDS),
};

/** One field of a site form. */
export type FormQuestion = ValuesOf<typeof questionFields>;

export const questionsField = field.list(
  field.group('Fields', questionFields),
  {
    min: 1,
    max: MOST_FORM_FIELDS,
  },
);

/** Answers are stored under their labels. */
export function checkLabels(questions: readonly FormQuestion[]): void {
  const labels = new Set<string>();
  for (const { label } of questions) {
    if (labels.has(label)) {
      throw refuse.invalid(
        `Two fields are labelled "${label}". Give each its own label.`,
      );
    }
    if (label === '__proto__') {
      throw refuse.invalid(`A field cannot be labelled "${label}".`);
    }
    labels.add(label);
  }
}

const ANSWERS: Record<FormQuestion['kind'], (label: string) => Field> = {
  text: label => field.note(label),
  number: label => field.number(label).optional(),
  yesno: label => field.flag(label).optional(),
  photo: label => field.files(label, 'photo'),
  signature: label => field.file(label, 'signature').optional(),
};

/** The declaration of a question's answer, from which it is entered, checked and shown. */
export const answerField = ({ kind, label }: FormQuestion): Field =>
  ANSWERS[kind](label);
