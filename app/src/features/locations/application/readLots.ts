import {
  currentStage,
  followUpKind,
  grouped,
  isHolding,
  itpStageResultType,
  itpSummaryType,
  itpType,
  locationOf,
  releaseRequestType,
  unsignedKey,
  type ItpSummary,
  type Outstanding,
} from '@site-records/domain';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import {
  linesOf,
  placesOf,
  standingsOf,
  SUSPECTS,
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
  /** "Stage 2 of 4" or "Correction", while there is one to sign. */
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

const isCurrent = (line: ItpSummary) => line.status !== 'withdrawn';

/** How the ITPs at these locations stand. */
export async function readItpsAt(
  records: LocalRecords,
  projectId: string,
  locationId: readonly string[],
): Promise<ItpStanding[]> {
  const there = await records.pick(itpType, { by: { locationId } }, 'id');
  const filter = { projectId, ...linesOf(there.map(itp => itp.id)) };
  const lines = await records.list(itpSummaryType, filter);
  return standingsOf(records, lines.filter(isCurrent));
}

export const readLots = async (
  records: LocalRecords,
  projectId: string,
  locationIds: readonly string[],
) =>
  lotsOf(
    await readItpsAt(records, projectId, locationIds),
    await readWaiting(records, projectId),
  );

/** Each of a project's lots that may have something left to do, and how many others there are. Those are complete. */
export async function readUnsettledLots(
  records: LocalRecords,
  projectId: string,
) {
  const waiting = await readWaiting(records, projectId);
  const suspects = [
    linesOf([...waiting.keys()]),
    { statuses: ['open', 'held'] },
  ];
  for (const find of Object.values(SUSPECTS)) {
    suspects.push(...(await find(records, projectId)));
  }
  const place = [
    ...(await placesOf(records, { projectId }, suspects)),
    // So that each line which is left unread is a lot of its own.
    ...(await records.sharedKeys(itpSummaryType, { projectId }, 'place')),
  ];
  const lines = await records.list(itpSummaryType, { by: { place } });
  const complete = { projectId, statuses: ['complete'] };
  return {
    lots: lotsOf(
      await standingsOf(records, lines.filter(isCurrent), lines),
      waiting,
    ),
    others:
      (await records.count(itpSummaryType, complete)) -
      lines.filter(line => line.status === 'complete').length,
  };
}

function lotsOf(
  itps: readonly ItpStanding[],
  waiting: Awaited<ReturnType<typeof readWaiting>>,
): Lot[] {
  const after = grouped(itps, ({ line }) => line.previousItpId);
  const family = (line: ItpSummary): ItpSummary[] => [
    line,
    ...(after.get(line.itpId) ?? []).flatMap(one => family(one.line)),
  ];
  const held = new Set(itps.map(({ line }) => line.itpId));
  const firsts = itps.filter(({ line }) => !held.has(line.previousItpId ?? ''));
  return firsts.map(({ line, outstanding }) => {
    const { itpId, templateId } = line;
    const lines = family(line);
    // As in its lot record, a re-inspection or correction under way is unfinished too.
    const current = lines.find(currentStage) ?? line;
    const { stages } = current;
    const stage = currentStage(current);
    const waits = lines.flatMap(one => waiting.get(one.itpId) ?? []);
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
        ? (current !== line && followUpKind(current)) ||
          `Stage ${stages.indexOf(stage) + 1} of ${stages.length}`
        : '',
      party: wait?.party ?? '',
      opens: {
        itpId: wait?.itpId ?? (where ? itpId : current.itpId),
        stageId: where?.stageId ?? undefined,
      },
    };
  });
}
