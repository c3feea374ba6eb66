import {
  currentStage,
  grouped,
  isHolding,
  itpStageResultType,
  itpSummaryId,
  itpSummaryType,
  itpType,
  locationOf,
  releaseRequestType,
  unsignedKey,
  type Outstanding,
} from '@site-records/domain';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import {
  standingsOf,
  type ItpStanding,
} from '../../../infrastructure/records/lotStandings';

export type LotState =
  | Outstanding['kind']
  | 'toVerify'
  | 'withOthers'
  | 'hold'
  | 'open'
  | 'complete';

/** The most pressing first. */
const RANKS: Record<LotState, number> = {
  ncr: 0,
  failure: 1,
  toVerify: 2,
  withOthers: 3,
  condition: 4,
  hold: 5,
  result: 6,
  open: 7,
  complete: 8,
};

export const byUrgency = (a: LotState, b: LotState) => RANKS[a] - RANKS[b];

/** One template's work at one location: an ITP, with all that follow from it. */
export interface Lot {
  itpId: string;
  locationId: string | null;
  templateId: string;
  /** All that are true of it, the most pressing first. */
  states: [LotState, ...LotState[]];
  /** "Stage 2 of 4", while there is one to sign. */
  stage: string;
  /** Whom it is with. */
  party: string;
  /** Where the most pressing thing is. */
  opens: { itpId: string; stageId?: string };
}

/** The stages that wait to be verified, or for an outside party. Settled ones are never read. */
async function readWaiting(records: LocalRecords, projectId: string) {
  const submitted = await records.pick(
    itpStageResultType,
    { by: { unsigned: unsignedKey(projectId, 'submitted') } },
    'itpId',
    'stageId',
  );
  const asked = await records.list(releaseRequestType, {
    by: { openIn: projectId },
  });
  return grouped(
    [
      ...submitted.map(one => ({
        ...one,
        state: 'toVerify' as const,
        party: '',
      })),
      ...asked
        .filter(one => one.kind !== 'witness' && !one.releasedAt)
        .map(one => ({ ...one, state: 'withOthers' as const })),
    ],
    one => one.itpId,
  );
}

/** How the ITPs at these locations stand or, given none, all the project's. */
export async function readItpsAt(
  records: LocalRecords,
  projectId: string,
  locationIds?: readonly string[],
): Promise<ItpStanding[]> {
  const there =
    locationIds &&
    (await records.pick(itpType, { by: { locationId: locationIds } }, 'id'));
  const ids = there?.map(itp => itpSummaryId(itp.id));
  const lines = await records.list(itpSummaryType, { projectId, ids });
  return standingsOf(
    records,
    lines.filter(line => line.status !== 'withdrawn'),
    ids ? undefined : lines,
  );
}

export async function readLots(
  records: LocalRecords,
  projectId: string,
  locationIds?: readonly string[],
): Promise<Lot[]> {
  const itps = await readItpsAt(records, projectId, locationIds);
  const waiting = await readWaiting(records, projectId);
  const after = grouped(itps, ({ line }) => line.previousItpId);
  const family = (itpId: string): string[] => [
    itpId,
    ...(after.get(itpId) ?? []).flatMap(({ line }) => family(line.itpId)),
  ];
  const held = new Set(itps.map(({ line }) => line.itpId));
  const firsts = itps.filter(({ line }) => !held.has(line.previousItpId ?? ''));
  return firsts.map(({ line, outstanding }) => {
    const { itpId, templateId, stages } = line;
    const stage = currentStage(line);
    const waits = family(itpId).flatMap(id => waiting.get(id) ?? []);
    const unfinished = stages.some(isHolding) ? 'hold' : 'open';
    const found: LotState[] = [
      ...outstanding.map(one => one.kind),
      ...waits.map(one => one.state),
    ];
    const [state = 'complete', ...more] = [
      ...new Set(stage ? ([...found, unfinished] as const) : found),
    ].sort(byUrgency);
    const wait = waits.find(one => one.state === state);
    const where = wait ?? outstanding.find(one => one.kind === state);
    return {
      itpId,
      locationId: locationOf(line),
      templateId,
      states: [state, ...more],
      stage: stage
        ? `Stage ${stages.indexOf(stage) + 1} of ${stages.length}`
        : '',
      party: wait?.party ?? '',
      opens: {
        itpId: wait?.itpId ?? itpId,
        stageId: where?.stageId ?? undefined,
      },
    };
  });
}
