import {
  conflictType,
  itpStageResultType,
  itpSummaryType,
  itpType,
  missingCountersigners,
  ncrsHolding,
  outstandingText,
  readEarlierHolds,
  refusalAgainst,
  registerPlace,
  releaseRequestType,
  resultsByItem,
  stageInTheWay,
  tallyResults,
  unfinishedItems,
  unsignedKey,
  UNSIGNED_STATES,
  type ItpSummary,
} from '@site-records/domain';
import { messageOf } from '../../../infrastructure/api/serverApi';
import type { Device } from '../../../infrastructure/di/device';
import type { Signature } from '../../../infrastructure/files/keepSignature';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import { readStanding } from './readItps';
import { signStage } from './runItp';

const UNFINISHED = ['open', 'open_failed', 'held', 'held_failed'];

const PAGE = 25;

/** The next ITP down the register in which this stage is not yet signed. */
export async function readNextLot(
  records: LocalRecords,
  line: Pick<ItpSummary, 'projectId' | 'templateId' | 'place'>,
  stageId: string,
): Promise<string | null> {
  const to = `${registerPlace({ ...line, location: '' })}\u{10ffff}`;
  for (let after: string | undefined = line.place; after;) {
    const filter = {
      by: { place: { from: `${after}\u0001`, to } },
      statuses: UNFINISHED,
    };
    const page: ItpSummary[] = await records.inOrder(
      itpSummaryType,
      filter,
      PAGE,
      'place',
    );
    const next = page.find(({ stages }) =>
      stages.some(one => one.id === stageId && one.progress !== 'signed'),
    );
    if (next) {
      return next.itpId;
    }
    after = page.at(-1)?.place;
  }
  return null;
}

/** One stage of one template, across a project's lots. */
export interface StageScope {
  projectId: string;
  templateId: string;
  stageId: string;
}

/** Those whose items are finished, and that every outside party has signed. */
export async function readFinishedStages(
  records: LocalRecords,
  { projectId, templateId, stageId }: StageScope,
) {
  const unsigned = UNSIGNED_STATES.map(state => unsignedKey(projectId, state));
  const begun = await records.pick(
    itpStageResultType,
    { by: { unsigned } },
    'id',
    'stageId',
  );
  const ids = begun.filter(one => one.stageId === stageId).map(one => one.id);
  const finished = [];
  for (const seen of await records.getMany(itpStageResultType, ids)) {
    const itp = await records.get(itpType, seen.itpId);
    const index = itp?.stages.findIndex(({ id }) => id === stageId) ?? -1;
    const stage = itp?.templateId === templateId && itp.stages[index];
    if (
      itp &&
      stage &&
      !itp.withdrawn &&
      !itp.correction &&
      !unfinishedItems(stage.items, seen.results)[0] &&
      !missingCountersigners(stage, seen.countersignatures)[0]
    ) {
      finished.push({ itp, stage, index, seen });
    }
  }
  return finished;
}

/** The finished stages that nothing earlier holds up, in lot order, each with what its signer should know. */
export async function readStagesToSign(
  records: LocalRecords,
  scope: StageScope,
) {
  const ready = [];
  for (const one of await readFinishedStages(records, scope)) {
    const { itp, index, seen } = one;
    const standing = await readStanding(records, itp.id);
    const signed = standing?.line.stages.filter(s => s.progress === 'signed');
    const held =
      stageInTheWay(itp.stages, index, new Set(signed?.map(({ id }) => id))) ??
      (await readEarlierHolds(records, itp))[scope.stageId];
    if (standing && !held && !ncrsHolding(standing.family, scope.stageId)[0]) {
      const { failsKnown, outstanding, line } = standing;
      const conflicts = await records.count(conflictType, {
        by: { recordId: seen.id },
        statuses: ['open'],
      });
      const refusals = (
        await records.list(releaseRequestType, { by: { itpId: itp.id } })
      )
        .filter(request => request.stageId === scope.stageId)
        .flatMap(
          request => refusalAgainst(request, seen.countersignatures) ?? [],
        );
      ready.push({
        ...one,
        failsKnown,
        outstanding,
        line,
        conflicts,
        refusals,
      });
    }
  }
  return ready.sort((a, b) => (a.line.place < b.line.place ? -1 : 1));
}

export type StageToSign = Awaited<ReturnType<typeof readStagesToSign>>[number];

/** What the sign sheet of one stage would point out. A stage with any of these is left out until it is ticked. */
export function cautionsOn(one: StageToSign): string[] {
  const { itp, stage, seen, outstanding, conflicts, refusals } = one;
  const attendance = seen.witness?.attendance ?? 'awaited';
  const last = seen.submissions?.at(-1);
  const shown = resultsByItem(seen.results);
  const overruled = last?.results.some(
    ({ itemId, outcome }) =>
      outcome === 'fail' && shown.get(itemId)?.outcome !== outcome,
  );
  return [
    tallyResults(seen.results).fail > 0 || outstanding[0]
      ? outstandingText(outstanding) || 'An item failed'
      : '',
    ...new Set(refusals.map(({ name }) => `Refused by ${name}`)),
    overruled && 'The subcontractor failed an item',
    conflicts > 0 && 'A conflict is not settled',
    last?.returned && 'Returned, and not submitted again',
    !last && itp.assigneeMemberId && 'Not submitted by the subcontractor',
    stage.witnessPoint && attendance === 'awaited' && 'No witness is recorded',
    itp.details.some(({ value }) => !value) && 'Lot details are blank',
  ].filter(text => typeof text === 'string' && text !== '') as string[];
}

/** Signs each stage on its own with one signature, so that one refusal leaves the rest. Returns those that were refused. */
export async function signTogether(
  device: Device,
  stages: readonly StageToSign[],
  signature: Signature,
) {
  const refused: { lot: string; why: string }[] = [];
  for (const { itp, stage, seen, failsKnown } of stages) {
    const inHand = { itp, stageId: stage.id, seen, failsKnown };
    await signStage(device, inHand, signature, stages.length).catch(error =>
      refused.push({ lot: itp.location, why: messageOf(error) }),
    );
  }
  return refused;
}
