import { refuse } from '../errors';
import {
  derivedId,
  wholeClash,
  type Clash,
  type RuleContext,
} from '../records';
import { conflictType } from '../sync/conflict';
import type { StageCheck } from './checkFields';
import { resultsFingerprint } from './countersignatures';
import { readEarlierHolds } from './holdPoints';
import type { Itp } from './itp';
import { resultsByItem, type ItemResult } from './results';
import { checkResults } from './signing';
import {
  blankStageResult,
  itpStageResultType,
  type ItpStageResult,
} from './stageResult';
import { stageResultId } from './stageResultId';
import {
  MOST_SUBMISSIONS,
  sentBack,
  withSubmitted,
  type Submission,
} from './submissions';
import type { ItpSummary } from './summary';

type Context = RuleContext<StageCheck>;

/** The earlier hold point that is not signed, past which nothing is submitted. */
export const unreleasedHold = (
  { stages }: Pick<ItpSummary, 'stages'>,
  stageId: string,
) =>
  stages
    .slice(
      0,
      stages.findIndex(({ id }) => id === stageId),
    )
    .find(stage => stage.holdPoint && stage.progress !== 'signed');

export const notApplied = (
  reason: Clash['reason'],
  label: string,
  { patch, actor }: Context,
): Clash =>
  wholeClash({ reason, label, other: patch, otherBy: actor.memberId });

/** Results as a change would give them, so that a table's rows reach the diary as dockets. */
function asPatches(was: readonly ItemResult[], now: readonly ItemResult[]) {
  const earlier = resultsByItem(was);
  return now
    .filter(one => one !== earlier.get(one.itemId))
    .map(one => ({
      ...one,
      removedRowIds: earlier
        .get(one.itemId)
        ?.rows?.map(({ id }) => id)
        .filter(id => !one.rows?.some(row => row.id === id)),
    }));
}

/** Changes the stage's own record, through its own rules. */
async function changeStage(
  itp: Itp,
  { stageId }: StageCheck,
  context: Context,
  change: (stage: ItpStageResult) => Partial<ItpStageResult>,
) {
  const { reader, put, actor, at } = context;
  const id = stageResultId(itp.id, stageId);
  const before = await reader.get(itpStageResultType, id);
  const held =
    before ?? blankStageResult(itp, stageId, { by: actor.memberId, at });
  const merged = { ...held, ...change(held) };
  const ruled = await itpStageResultType.rules?.(merged, {
    ...context,
    before,
    patch: { results: asPatches(held.results, merged.results) },
  });
  put(itpStageResultType, ruled ?? merged);
}

/** Kept with the stage as anyone's late work is, so that a Fail in it is outstanding. */
function keepAfterSigning(
  check: StageCheck,
  { id, by, at, results }: Submission,
  { put }: Context,
  arrival: number,
) {
  put(conflictType, {
    id: derivedId(check.id, `late submission ${id}`),
    companyId: check.companyId,
    createdBy: by,
    createdAt: at,
    projectId: check.projectId,
    table: itpStageResultType.table,
    recordId: stageResultId(check.itpId, check.stageId),
    ...wholeClash({
      reason: 'after_signing',
      label: check.title,
      other: { results },
      otherBy: by,
    }),
    sharedWith: by,
    arrival,
    status: 'open',
    settledBy: null,
    settledAt: null,
    seenByAuthor: false,
  });
}

const isSigned = ({ stages }: ItpSummary, stageId: string) =>
  stages.some(({ id, progress }) => id === stageId && progress === 'signed');

export async function submit(
  itp: Itp,
  line: ItpSummary,
  check: StageCheck,
  context: Context,
): Promise<StageCheck> {
  const { before, reader, receipt, lose } = context;
  const earlier = before?.submissions ?? [];
  const [entry, ...more] = check.submissions.slice(earlier.length);
  if (!entry || more[0] || earlier.length >= MOST_SUBMISSIONS) {
    throw refuse.invalid(
      `A stage is submitted once in a change, and at most ${MOST_SUBMISSIONS} times.`,
    );
  }
  const { covers, ...signature } = entry;
  if (covers && covers !== resultsFingerprint(check.results)) {
    lose(notApplied('results_changed', 'Submission', context));
    return { ...check, submissions: earlier };
  }
  const stage = itp.stages.find(({ id }) => id === check.stageId);
  checkResults(stage?.items ?? [], check.results, true);
  const hold =
    unreleasedHold(line, check.stageId) ??
    (await readEarlierHolds(reader, itp))[check.stageId]?.stage;
  if (hold) {
    throw refuse.waitingFor(`the hold point “${hold.title}” to be released`);
  }
  const submission = { ...signature, results: check.results };
  // The subcontractor's device holds no record of the stage.
  if (receipt && isSigned(line, check.stageId)) {
    const recordId = stageResultId(itp.id, check.stageId);
    const { length } = await reader.list(conflictType, { by: { recordId } });
    keepAfterSigning(check, submission, context, length + 1);
  } else if (receipt) {
    await changeStage(itp, check, context, held => ({
      results: withSubmitted(held, submission),
      submissions: [...(held.submissions ?? []), submission],
    }));
  }
  return { ...check, status: 'submitted', verifierId: itp.assignedBy ?? null };
}

export async function sendBack(
  itp: Itp,
  line: ItpSummary,
  check: StageCheck,
  context: Context,
): Promise<StageCheck> {
  const earlier = context.before?.returns ?? [];
  const [entry, ...more] = check.returns.slice(earlier.length);
  if (!entry || more[0]) {
    throw refuse.invalid('A stage is returned once in a change.');
  }
  const { submissionId, by, at, reason } = entry;
  if (!check.submissions.some(({ id }) => id === submissionId)) {
    throw refuse.waitingFor('the submission that this returns');
  }
  const signed = isSigned(line, check.stageId);
  const movedOn =
    check.status !== 'submitted' ||
    check.submissions.at(-1)?.id !== submissionId;
  if (signed || movedOn) {
    const why = signed ? 'after_signing' : 'moved_on';
    context.lose(notApplied(why, 'Return', context));
    return { ...check, returns: earlier };
  }
  await changeStage(itp, check, context, ({ submissions = [] }) => ({
    submissions: sentBack(submissions, { by, at, reason }),
  }));
  return { ...check, status: 'returned' };
}
