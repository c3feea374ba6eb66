import {
  conflictType,
  itpStageResultType,
  itpSummaryType,
  itpType,
  missingCountersigners,
  readEarlierHolds,
  registerPlace,
  stageInTheWay,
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
    if (standing && !held) {
      const { failsKnown, outstanding, line } = standing;
      const conflicts = await records.count(conflictType, {
        by: { recordId: seen.id },
        statuses: ['open'],
      });
      ready.push({ ...one, failsKnown, outstanding, line, conflicts });
    }
  }
  return ready.sort((a, b) => (a.line.place < b.line.place ? -1 : 1));
}

export type StageToSign = Awaited<ReturnType<typeof readStagesToSign>>[number];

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
