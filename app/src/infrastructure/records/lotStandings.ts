import {
  conflictType,
  defectType,
  grouped,
  itpStageResultType,
  itpSummaryId,
  itpSummaryType,
  lotStandings,
  ncrType,
  NOTHING_OUTSTANDING,
  releaseConditionType,
  supersededBy,
  unseenFails,
  type ItpSummary,
  type LotStanding,
  type Outstanding,
} from '@site-records/domain';
import type { LocalFilter } from './localFilter';
import type { LocalRecords } from './localRecords';

/** How one ITP stands. */
export interface ItpStanding extends LotStanding {
  line: ItpSummary;
  /** Stages with a conflict that nobody has settled. */
  conflictedStageIds: string[];
  supersededStageIds: string[];
}

/** The stages of a project's ITPs that have had a conflict. */
async function readConflictedStages(records: LocalRecords, projectId: string) {
  const by = { table: itpStageResultType.table };
  const byStage = grouped(
    await records.list(conflictType, { projectId, by }),
    conflict => conflict.recordId,
  );
  const stages = await records.pick(
    itpStageResultType,
    { ids: [...byStage.keys()] },
    'id',
    'itpId',
    'stageId',
  );
  return stages.map(({ id, ...address }) => {
    const conflicts = byStage.get(id) ?? [];
    return {
      ...address,
      open: conflicts.some(conflict => conflict.status === 'open'),
      unseenFails: unseenFails(conflicts),
    };
  });
}

export type LineFilter = LocalFilter<'place' | 'heldIn' | 'awaitingIn'>;

export const linesOf = (itpIds: readonly string[]): LineFilter => ({
  ids: itpIds.map(itpSummaryId),
});

type Suspects = (
  records: LocalRecords,
  projectId: string,
) => Promise<LineFilter[]>;

/** For each kind: the only lines on whose lots any can be outstanding. */
export const SUSPECTS: Record<Outstanding['kind'], Suspects> = {
  async failure(records, projectId) {
    const unseen = (await readConflictedStages(records, projectId)).filter(
      stage => stage.unseenFails.length > 0,
    );
    return [
      { statuses: ['open_failed', 'held_failed', 'complete_failed'] },
      linesOf(unseen.map(stage => stage.itpId)),
    ];
  },
  result: async (_records, awaitingIn) => [{ by: { awaitingIn } }],
  ncr: async (records, openIn) => [
    linesOf(await records.keys(ncrType, { by: { openIn } }, 'itpId')),
  ],
  condition: async (records, openIn) => [
    linesOf(
      await records.keys(releaseConditionType, { by: { openIn } }, 'itpId'),
    ),
  ],
};

/** The places in the register of the lines that pass any of these filters. */
export async function placesOf(
  records: LocalRecords,
  within: LineFilter,
  filters: readonly LineFilter[],
) {
  const places: string[] = [];
  for (const one of filters) {
    const filter = { ...within, ...one, by: { ...within.by, ...one.by } };
    places.push(...(await records.keys(itpSummaryType, filter, 'place')));
  }
  return places;
}

/** How each of these ITPs of one project stands. */
export async function standingsOf(
  records: LocalRecords,
  lines: ItpSummary[],
  /** Every line in their places, where the caller has read them already. */
  every?: ItpSummary[],
): Promise<ItpStanding[]> {
  const kin =
    every ??
    (await records.list(itpSummaryType, {
      by: { place: lines.map(line => line.place) },
    }));
  const all = new Map([...lines, ...kin].map(line => [line.itpId, line]));
  const itpIds = [...all.keys()];
  const conflicted = (
    await readConflictedStages(records, lines[0]?.projectId ?? '')
  ).filter(stage => all.has(stage.itpId));
  const standings = lotStandings({
    lines: [...all.values()],
    defects: await records.list(defectType, { by: { sourceItpId: itpIds } }),
    unseenFails: conflicted.flatMap(({ itpId, stageId, unseenFails: fails }) =>
      fails.map(fail => ({ ...fail, itpId, stageId })),
    ),
  });
  const unsettled = grouped(
    conflicted.filter(stage => stage.open),
    stage => stage.itpId,
  );
  const corrections = kin.filter(line => line.correction);
  return lines.map(line => ({
    line,
    supersededStageIds: line.stages
      .map(({ id }) => id)
      .filter(id => supersededBy(corrections, line.itpId, id)[0]),
    ...(standings.get(line.itpId) ?? NOTHING_OUTSTANDING),
    conflictedStageIds: (unsettled.get(line.itpId) ?? []).map(
      stage => stage.stageId,
    ),
  }));
}
