import Joi from 'joi';
import { field, type ValuesOf } from '../records';

export const DECISIONS = {
  release: 'Released',
  conditions: 'Released with conditions',
  refuse: 'Refused',
};

export type Decision = keyof typeof DECISIONS;

/** How a link got to whoever used it. One of the two is set. */
export const linkWayFields = {
  mailedTo: field.email('Link mailed to').optional(),
  sharedBy: field.member('Link shared by').optional(),
};

export type LinkWay = ValuesOf<typeof linkWayFields>;

/** What the outside party enters. */
export const answerFormFields = {
  name: field.text('Your name'),
  company: field.note('Company', { long: false }),
  registration: field.note('Registration number', { long: false }),
  decision: field.choice('Decision', DECISIONS),
  /** The conditions, or the reason for refusing. */
  note: field.note('Note'),
};

export type AnswerForm = ValuesOf<typeof answerFormFields>;

/** One thing that a page showed: enough to tell later that it changed, and from what. */
export interface ShownLine {
  id: string;
  label: string;
  summary: string;
  hash: string;
}

const answerFields = {
  id: field.key(),
  /** The server's time. */
  at: field.instant('Answered'),
  ...answerFormFields,
  name: field.text('Answered by'),
  signatureImageId: field.file('Signature', 'signature'),
  ...linkWayFields,
  /** It arrived after the stage had been signed. */
  late: field.flag('After signing'),
};

export type ReleaseAnswer = ValuesOf<typeof answerFields>;

export const MOST_ANSWERS = 20;

export const answersField = field.list(field.group('Answers', answerFields), {
  max: MOST_ANSWERS,
});

export const shownField = field
  .data<ShownLine[]>('Shown at the last answer', Joi.array())
  .orElse(() => []);
