import Joi from 'joi';
import { field, type Fields } from '../records';
import type { Induction } from './induction';
import { workerFields } from './inductionPass';

export const ANSWERS = { yes: 'Yes', no: 'No' };

export const PNG_DATA_URI = 'data:image/png;base64,';

/** What a worker fills in, on the web form or the guest screen. Answers are under `answerName`. */
export interface InductionForm extends Record<string, string> {
  personName: string;
  company: string;
  phone: string;
  /** A PNG data URI. */
  signature: string;
}

export const answerName = (index: number) => `answer${index + 1}`;

const answerField = (answerYes: boolean) =>
  field.data<string>(
    'An answer',
    Joi.string()
      .empty('')
      .valid(answerYes ? 'yes' : 'no')
      .messages({
        'any.only': 'That is not right. Read the induction, and try again.',
      }),
  );

const signature = field.data<string>(
  'Signature',
  Joi.string()
    .empty('')
    .pattern(new RegExp(`^${PNG_DATA_URI}[\\w+/=]+$`))
    .messages({ 'string.pattern.base': '{#label} must be a PNG picture' }),
);

/** The form's rules. Only the right answer to each question passes. */
export const inductionFormFields = ({ questions }: Induction): Fields => ({
  ...workerFields,
  ...Object.fromEntries(
    questions.map(({ answerYes }, i) => [
      answerName(i),
      answerField(answerYes),
    ]),
  ),
  signature,
});

/** Unanswered and unsigned, with the details of a worker who is taking it again. */
export const blankInductionForm = (
  { questions }: Induction,
  known?: { personName: string; company: string; phone: string | null },
): InductionForm => ({
  personName: known?.personName ?? '',
  company: known?.company ?? '',
  phone: known?.phone ?? '',
  ...Object.fromEntries(questions.map((_, i) => [answerName(i), ''])),
  signature: '',
});
