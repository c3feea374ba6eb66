import { DELAY_CAUSES } from '../diary/delay';
import { refuse } from '../errors';
import { signOffFields, witnessSignOff } from '../itp';
import { defineRecord, field, STAFF, type RecordOf } from '../records';
import { phoneRemover, readWorkersPhones } from '../sending/phoneNumbers';
import { daysField, evidenceFields } from './delayEvent';

export const LETTER_KINDS = {
  notice: 'Notice of delay',
  claim: 'Claim for an extension of time',
  confirmation: 'Confirmation of instruction',
};

export type LetterKind = keyof typeof LETTER_KINDS;

const MANY = { max: 10_000 };

const fields = {
  projectId: field.project(),
  kind: field.choice('Kind', LETTER_KINDS),
  eventId: field.ref('Delay event', 'delayEvent').optional(),
  instructionId: field.ref('Instruction', 'siteInstruction').optional(),
  addressees: field.list(field.text('To'), { max: 100 }),
  /** The rest is the event or the instruction as the signer saw it. For an instruction, this is who gave it. */
  subject: field.text('Subject'),
  text: field.note('Text'),
  happenedOn: field.date('Day'),
  givenAt: field.instant('Instruction given').optional(),
  cause: field.choice('Cause', DELAY_CAUSES).optional(),
  workHeldUp: field.note('Work held up'),
  daysSought: daysField('Working days sought').optional(),
  links: field.list(field.group('Evidence', evidenceFields), MANY),
  photoIds: field.list(field.file('Photos', 'photo'), MANY),
  /** The days whose client's copies go with a claim. */
  signoffIds: field.list(field.ref('Signed days', 'diarySignoff'), MANY),
  copyIds: field.list(field.ref('Enclosed', 'clientCopy'), MANY).serverSet(),
  ...signOffFields,
};

/** A notice, a claim, or the confirmation of an instruction: signed, sealed and sent out of the company. */
export type Letter = RecordOf<typeof fields>;

export const letterTitle = ({ kind, subject }: Letter) =>
  `${LETTER_KINDS[kind]}${kind === 'confirmation' ? ' from' : ':'} ${subject}`;

function checkWhole(letter: Letter): void {
  const { kind, eventId, instructionId, givenAt, cause, daysSought } = letter;
  if (!letter.locked) {
    throw refuse.notReadyToSign('A letter needs a signature.');
  }
  if (kind === 'confirmation') {
    if (!instructionId || !givenAt || eventId) {
      throw refuse.invalid('A confirmation takes instructionId and givenAt.');
    }
  } else if (!eventId || !cause || instructionId) {
    throw refuse.invalid('A notice or a claim takes eventId and cause.');
  }
  if (kind === 'claim' && !daysSought) {
    throw refuse.invalid('A claim must say how many working days it seeks.');
  }
}

export const letterType = defineRecord(fields, {
  table: 'letter',
  noun: 'letter',
  title: letterTitle,
  writers: STAFF,
  indexes: {
    aboutId: ({ eventId, instructionId }) => eventId ?? instructionId,
  },
  partOf: ({ eventId, instructionId }) => eventId ?? instructionId ?? '',
  isLocked: letter => letter.locked,
  async rules(letter, context): Promise<Letter> {
    checkWhole(letter);
    // The record itself is in its PDF. The event or the instruction keeps the words as typed.
    const clean = phoneRemover(
      await readWorkersPhones(context.reader, letter.projectId, [
        letter.happenedOn,
      ]),
    );
    return witnessSignOff(
      {
        ...letter,
        subject: clean(letter.subject),
        text: clean(letter.text),
        workHeldUp: clean(letter.workHeldUp),
      },
      context,
    );
  },
  diary: ({ kind, subject, signedAt, signedBy, signerName }) =>
    signedAt
      ? [
          {
            key: 'signed',
            kind: 'letterSigned',
            at: signedAt,
            by: signedBy,
            byName: signerName ?? undefined,
            describe: () => ({
              title: `${LETTER_KINDS[kind]} signed`,
              detail: subject,
            }),
          },
        ]
      : [],
});
