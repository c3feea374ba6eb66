import Joi from 'joi';
import { refuse } from '../errors';
import { asShown, signOffFields, witnessSignOff } from '../itp';
import { projectType } from '../projects';
import {
  defineRecord,
  field,
  LIMITS,
  notInDiary,
  plainString,
  STAFF,
  timeZoneSchema,
  type RecordOf,
  type RecordReader,
  type RuleContext,
} from '../records';
import { formatDay, siteDate } from '../time';
import { diaryLineFields } from './line';

const MANY = { max: 100_000 };

const fields = {
  projectId: field.project(),
  date: field.date('Date').fixed(),
  /** The zone that the signer saw the day in. */
  timeZone: field.data<string>('Time zone', timeZoneSchema).sparse(),
  /** The day's sign-offs that the signer had seen. With any, this one signs an addendum. */
  follows: field.list(field.ref('Follows', 'diarySignoff'), MANY),
  /** Weather, the register, crews and plant. */
  facts: field.list(field.group('Facts', diaryLineFields), MANY),
  entries: field.list(field.group('Entries', diaryLineFields), MANY),
  /** When each line that an earlier sign-off holds, and this one lacks, was taken away. */
  removals: field.list(
    field.group('Removals', {
      key: diaryLineFields.key,
      at: diaryLineFields.at,
      byName: diaryLineFields.byName,
    }),
    MANY,
  ),
  /** Which of its lines were marked internal when it was signed. */
  internal: field
    .list(field.data<string>('Internal', plainString.max(300)), MANY)
    .sparse(),
  workforce: field.count('Workforce').optional(),
  delayMinutes: field
    .number('Delay (minutes)', Joi.number().min(0))
    .orElse(() => 0),
  /** The photos whose hashes the signer's device knew. */
  photos: field.list(
    field.group('Photo hashes', {
      id: field.file('Photo', 'photo'),
      sha256: field.data<string>('SHA-256', Joi.string().hex().length(64)),
    }),
    MANY,
  ),
  ...signOffFields,
};

export type DiarySignoff = RecordOf<typeof fields>;

export const signoffTitle = ({
  date,
  follows,
}: Pick<DiarySignoff, 'date' | 'follows'>) =>
  `Site diary ${follows.length > 0 ? 'addendum ' : ''}${formatDay(date)}`;

async function checkSignable(
  { date, signedAt, follows }: DiarySignoff,
  zone: string,
  { reader, receipt }: RuleContext<DiarySignoff>,
): Promise<void> {
  if (!signedAt) {
    throw refuse.notReadyToSign('A diary sign-off needs a signature.');
  }
  // Setting a phone's clock forward does not bring a day any sooner.
  const latest = Math.min(
    Date.parse(signedAt),
    receipt ? Date.parse(receipt.at) + LIMITS.clockSkewMs : Infinity,
  );
  if (date > siteDate(new Date(latest).toISOString(), zone)) {
    throw refuse.notReadyToSign('A future day cannot be signed.');
  }
  for (const id of follows) {
    if ((await reader.get(diarySignoffType, id))?.date !== date) {
      throw refuse.invalid('An addendum follows sign-offs of its own day.');
    }
  }
}

/** A whole day as one signer saw it. This is what is sealed, and it is never derived again. */
export const diarySignoffType = defineRecord(fields, {
  table: 'diarySignoff',
  noun: 'diary sign-off',
  title: signoffTitle,
  writers: STAFF,
  indexes: { date: signoff => signoff.date },
  isLocked: signoff => signoff.locked,
  async rules(signoff, context): Promise<DiarySignoff> {
    const project = await context.reader.get(projectType, signoff.projectId);
    const timeZone = project
      ? asShown(
          project,
          'timeZone',
          signoff.timeZone ?? signoff.projectAsSigned?.timeZone,
        )
      : 'UTC';
    await checkSignable(signoff, timeZone, context);
    return witnessSignOff({ ...signoff, timeZone }, context);
  },
  diary: notInDiary,
});

export const signoffsOn = (
  reader: RecordReader,
  projectId: string,
  date: string,
) => reader.list(diarySignoffType, { projectId, by: { date } });
