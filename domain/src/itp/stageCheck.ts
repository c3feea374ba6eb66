import { refuse } from '../errors';
import {
  defineRecord,
  dotted,
  isStaff,
  notInDiary,
  onlyFields,
  STAFF,
  whole,
  type RuleContext,
} from '../records';
import { assigneeOf, wasEverAssignedTo } from './assignment';
import {
  checkFields,
  stageCheckId,
  type StageCheck,
  type StageCheckPatch,
} from './checkFields';
import type { Stage } from './checklist';
import { itpType, type Itp } from './itp';
import { isRecorded, resultsByItem } from './results';
import { sameItem } from './setAside';
import { checkResults } from './signing';
import { stageResultId } from './stageResultId';
import { notApplied, sendBack, submit } from './submitting';
import {
  itpSummaryId,
  itpSummaryType,
  withStatus,
  type ItpSummary,
} from './summary';
import { readVersion } from './wording';

type Context = RuleContext<StageCheck>;

/** The check as it was before the change. */
const unchanged = (merged: StageCheck, { before }: Context): StageCheck =>
  before ?? { ...merged, results: [], submissions: [] };

/** Where the ITP has moved to another version since its author saw it: the stage as they saw it, if that differs. */
async function otherStageSeen(
  itp: Itp,
  stage: Stage | undefined,
  { stageId }: StageCheck,
  { patch, reader }: Context,
) {
  const version = itp.otherVersions.find(one => one === patch.templateVersion);
  const kept = version && (await readVersion(reader, itp.templateId, version));
  const seen = kept ? kept.stages.find(({ id }) => id === stageId) : undefined;
  return seen && !sameItems(seen, stage) ? seen : undefined;
}

const itemIn = (stage: Stage | undefined, itemId: string) =>
  stage?.items.find(({ id }) => id === itemId);

export const sameItems = (from: Stage | undefined, to: Stage | undefined) =>
  !!from &&
  from.items.length === to?.items.length &&
  from.items.every(item => sameItem(item, itemIn(to, item.id)));

const isUnaltered = (from: Stage, to: Stage | undefined, itemId: string) => {
  const item = itemIn(from, itemId);
  return !!item && sameItem(item, itemIn(to, itemId));
};

/** A check once its stage's wording has changed: it keeps the results of unaltered items, and must be submitted again. */
export const checkMoved = (
  check: StageCheck,
  from: Stage | undefined,
  to: Stage | undefined,
): StageCheck =>
  !from || sameItems(from, to)
    ? check
    : {
        ...check,
        status: 'open',
        results: check.results.filter(one => isUnaltered(from, to, one.itemId)),
      };

/** So that the register shows the stage as begun, and the ITP can no longer be withdrawn. */
function noteBegun(line: ItpSummary, check: StageCheck, { put }: Context) {
  const blank = line.stages.find(
    ({ id, progress }) => id === check.stageId && progress === 'blank',
  );
  if (blank && check.results.some(isRecorded)) {
    const stages = line.stages.map(one =>
      one === blank ? { ...one, progress: 'started' as const } : one,
    );
    put(itpSummaryType, { ...line, ...withStatus(stages) });
  }
}

async function checkRules(merged: StageCheck, context: Context) {
  const { before, reader, actor, lose } = context;
  const itp = await reader.get(itpType, merged.itpId);
  const line = await reader.get(itpSummaryType, itpSummaryId(merged.itpId));
  if (!itp || !line) {
    throw refuse.waitingFor('the ITP that this checks');
  }
  if (isStaff(actor)) {
    return sendBack(itp, line, merged, context);
  }
  if (!wasEverAssignedTo(itp, actor.memberId)) {
    throw refuse.notAllowed('You do not have access to this ITP.');
  }
  const stage = itp.stages.find(({ id }) => id === merged.stageId);
  const seen = await otherStageSeen(itp, stage, merged, context);
  const named = seen ?? stage;
  if (!named) {
    throw refuse.invalid(`This ITP has no stageId ${merged.stageId}.`);
  }
  const check = {
    ...merged,
    projectId: itp.projectId,
    title: dotted(named.title, itp.location),
  };
  if (assigneeOf(itp) !== actor.memberId) {
    const why = itp.withdrawn ? 'after_withdrawal' : 'after_reassignment';
    lose(notApplied(why, check.title, context));
    return unchanged(check, context);
  }
  if (seen) {
    lose(notApplied('moved_on', check.title, context));
    const { results: were, submissions } = unchanged(check, context);
    const applied = check.results.filter(one =>
      isUnaltered(seen, stage, one.itemId),
    );
    const results = [...resultsByItem([...were, ...applied]).values()];
    return { ...check, results, submissions };
  }
  checkResults(named.items, check.results, false);
  noteBegun(line, check, context);
  return check.submissions.length > (before?.submissions.length ?? 0)
    ? submit(itp, line, check, context)
    : check;
}

/**
 * A subcontractor's own check of one stage. Submitting copies it to the stage's record,
 * which they neither read nor write, so they can lock nothing and see nothing of the site team's.
 */
export const stageCheckType = defineRecord(checkFields, {
  table: 'stageCheck',
  noun: 'subcontractor’s check',
  title: check => check.title,
  writers: STAFF,
  allows: (actor, before, patch) =>
    isStaff(actor)
      ? !!before &&
        'returns' in patch &&
        onlyFields<StageCheckPatch>('returns')(patch)
      : !('returns' in patch),
  grants: {
    subcontractor: {
      onlyFor: check => check.memberId,
      reads: whole,
      creates: true,
      changes: () => true,
    },
  },
  derivedId: one => stageCheckId(one.itpId, one.stageId, one.memberId),
  indexes: {
    itpId: check => check.itpId,
    returnedTo: check => (check.status === 'returned' ? check.memberId : null),
  },
  partOf: check => check.itpId,
  restsOn: ({ itpId, stageId }) => [itpId, stageResultId(itpId, stageId)],
  rules: checkRules,
  news({ status, title, memberId, verifierId, ...logs }, before) {
    const isNew = (name: 'returns' | 'submissions') =>
      logs[name].length > (before?.[name].length ?? 0);
    if (status === 'returned' && isNew('returns')) {
      return { memberId, text: `Returned to you: ${title}` };
    }
    return status === 'submitted' && verifierId && isNew('submissions')
      ? { memberId: verifierId, text: `Ready to verify: ${title}` }
      : null;
  },
  diary: notInDiary,
});
