import {
  conflictType,
  defectType,
  grouped,
  itpStageResultType,
  itpSummaryType,
  lotStandings,
  NOTHING_OUTSTANDING,
  supersededBy,
  unseenFails,
  type ItpSummary,
  type LotStanding,
} from '@site-records/domain';
import type { LocalRecords } from './localRecords';

/** How one ITP stands. */
export interface ItpStanding extends LotStanding {
  line: ItpSummary;
  /** Stages with a conflict that nobody has settled. */
  conflictedStageIds: string[];
  supersededStageIds: string[];
}

/** The stages of a project's ITPs that have had a conflict. */
export async function readConflictedStages(
  records: LocalRecords,
  projectId: string,
) {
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

/** How each of these ITPs of one project stands. */
export async function standingsOf(
  records: LocalRecords,
  lines: ItpSummary[],
  /** All the project's lines, where the caller has read them already. */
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
