import { refuse } from '../errors';
import {
  dotted,
  Field,
  field,
  isBlank,
  LIMITS,
  sameValue,
  type DiaryEvent,
  type RecordReader,
  type RuleContext,
  type Sparse,
  type ValuesOf,
} from '../records';
import {
  blankResult,
  resultFields,
  resultsByItem,
  type ItemResult,
} from './results';

export const MOST_SUBMISSIONS = 100;

const submissionFields = {
  id: field.key(),
  by: field.member('Submitted by'),
  at: field.instant('Submitted'),
  signerName: field.text('Name'),
  signatureImageId: field.file('Signature', 'signature'),
  /** As the subcontractor signed them. */
  results: field.list(
    field.group('Results', resultFields) as Field<ItemResult, unknown>,
    { max: LIMITS.stageItems },
  ),
  returned: field
    .group('Returned', {
      by: field.member('Returned by'),
      at: field.instant('Returned'),
      reason: field.text('Reason', { long: true }),
    })
    .sparse(),
};

/** A subcontractor's signed check of a stage, as the stage keeps it. */
export type Submission = Sparse<ValuesOf<typeof submissionFields>>;

/** What a stage's record holds of its subcontractor's part. */
const submissionList = field
  .list(field.group('Submissions', submissionFields), { max: MOST_SUBMISSIONS })
  .sparse().is;

export const verificationFields = {
  /** Only the rules of a check write it. It is not `serverSet`, since the seal must wait for its files. */
  submissions: new Field<Submission[] | undefined, never>({
    ...submissionList,
    schema: submissionList.schema.strip(),
    bookkeeping: true,
  }),
  /** Sent with a signature: the last submission that its signer was shown. */
  submissionSeen: field.key('Submission seen').sparse().bookkeeping(),
};

export interface Submitted {
  results: readonly ItemResult[];
  submissions?: readonly Submission[] | undefined;
  submissionSeen?: string | undefined;
}

/** The last submission, unless it was returned. */
export function standingSubmission(
  stage: Pick<Submitted, 'submissions'> | null | undefined,
): Submission | undefined {
  const last = stage?.submissions?.at(-1);
  return last?.returned ? undefined : last;
}

/** The submissions, with the last one returned if it was not already. */
export const sentBack = (
  submissions: readonly Submission[],
  returned: NonNullable<Submission['returned']>,
): Submission[] =>
  submissions.map(one =>
    one === submissions.at(-1) ? { returned, ...one } : one,
  );

export const UNSIGNED_STATES = ['begun', 'submitted', 'returned'] as const;

/** What the stages that are not yet signed are found by. */
export const unsignedKey = (
  projectId: string,
  state: (typeof UNSIGNED_STATES)[number],
) => `${projectId} ${state}`;

export function unsignedState({ submissions = [] }: Submitted) {
  const last = submissions.at(-1);
  if (!last) {
    return 'begun';
  }
  return last.returned ? 'returned' : 'submitted';
}

/** Of a signed stage: the submission that its signer verified, and a later one that they never saw, returned or not. */
export function submissionsAsSigned(signed: Submitted) {
  const seen = signed.submissions?.find(
    ({ id }) => id === signed.submissionSeen,
  );
  const last = signed.submissions?.at(-1);
  return {
    verified: seen?.returned ? undefined : seen,
    unseen: last === seen ? undefined : last,
  };
}

const inBoth = <T>(lists: [T[], T[], T[]], keyOf: (one: T) => string): T[] => {
  const [held, was, now] = lists.map(
    list => new Map(list.map(one => [keyOf(one), one])),
  ) as [Map<string, T>, Map<string, T>, Map<string, T>];
  return [...new Set([...held.keys(), ...now.keys()])].flatMap(
    key => (sameValue(held.get(key), was.get(key)) ? now : held).get(key) ?? [],
  );
};

/**
 * A stage's results once a submission has arrived. Each value, photo and row takes what was submitted,
 * unless the site team has made it differ from the submission before.
 */
export function withSubmitted(
  { results, submissions = [] }: Submitted,
  submission: Submission,
): ItemResult[] {
  const held = resultsByItem(results);
  const earlier = resultsByItem(submissions.at(-1)?.results);
  for (const now of submission.results) {
    const blank = blankResult(now.itemId);
    const own = held.get(now.itemId) ?? blank;
    const was = earlier.get(now.itemId) ?? blank;
    const taken = <Name extends 'outcome' | 'reading' | 'note'>(name: Name) =>
      isBlank(own[name]) || own[name] === was[name] ? now[name] : own[name];
    const rows = inBoth(
      [own.rows ?? [], was.rows ?? [], now.rows ?? []],
      row => row.id,
    );
    const { rows: _rows, ...rest } = own;
    const next: ItemResult = {
      ...rest,
      outcome: taken('outcome'),
      reading: taken('reading'),
      note: taken('note'),
      photoIds: inBoth([own.photoIds, was.photoIds, now.photoIds], String),
      ...(rows.length > 0 && { rows }),
    };
    // An outcome that the site team gave stays under their name.
    const theirs = !!own.outcome && own.outcome !== was.outcome;
    const { recordedBy, recordedAt } = theirs ? own : now;
    held.set(
      now.itemId,
      sameValue(next, own) ? own : { ...next, recordedBy, recordedAt },
    );
  }
  return [...held.values()];
}

/** A signature waits for the submission that it verifies. A submitted Fail that its signer never saw is kept with it. */
export function admitVerification(
  signed: Submitted,
  { actor, lose }: Pick<RuleContext<never>, 'actor' | 'lose'>,
): void {
  const { submissions = [], submissionSeen } = signed;
  if (submissionSeen && !submissions.some(one => one.id === submissionSeen)) {
    throw refuse.waitingFor('the subcontractor’s check that this verifies');
  }
  const { unseen } = submissionsAsSigned(signed);
  const shown = resultsByItem(signed.results);
  for (const { itemId, outcome } of unseen?.results ?? []) {
    const standing = shown.get(itemId)?.outcome;
    if (unseen && outcome === 'fail' && standing !== outcome) {
      lose({
        reason: 'unseen_by_signer',
        path: `results/${itemId}/outcome`,
        label: resultFields.outcome.is.label,
        standing,
        standingBy: actor.memberId,
        other: outcome,
        otherBy: unseen.by,
        restore: null,
      });
    }
  }
}

/** The diary's entries for each submission and return. `lotOf` names the ITP. */
export const submissionEvents = (
  { stageTitle, submissions = [] }: Submitted & { stageTitle: string },
  lotOf: (reader: RecordReader) => Promise<string>,
): DiaryEvent[] =>
  submissions.flatMap(({ id, by, at, signerName, returned }) => [
    {
      key: `submitted ${id}`,
      kind: 'stageSubmitted',
      at,
      by,
      describe: async (reader: RecordReader) => ({
        title: `${stageTitle} submitted`,
        detail: dotted(await lotOf(reader), `checked by ${signerName}`),
      }),
    },
    ...(returned ? [returned] : []).map(({ reason, ...when }) => ({
      key: `returned ${id}`,
      kind: 'stageReturned',
      ...when,
      describe: async (reader: RecordReader) => ({
        title: `${stageTitle} returned`,
        detail: dotted(await lotOf(reader), reason),
      }),
    })),
  ]);
