import {
  conflictType,
  counted,
  defectType,
  grouped,
  itpStageResultType,
  itpSummaryType,
  itpType,
  lotStandings,
  NOTHING_OUTSTANDING,
  projectType,
  readCorrected,
  readEarlierHolds,
  readFamily,
  supersededBy,
  unseenFails,
  unsignedKey,
  type ItpSummary,
  type LotStanding,
} from '@site-records/domain';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';

export const summariseItps = async (records: LocalRecords, projectId: string) =>
  counted(
    await records.count(itpType, { projectId, statuses: ['open'] }),
    'open ITP',
  );

/** How one ITP stands. */
export interface ItpStanding extends LotStanding {
  line: ItpSummary;
  /** Stages with a conflict that nobody has settled. */
  conflictedStageIds: string[];
  supersededStageIds: string[];
}

/** The ITPs with a stage to verify. One read serves every row of a list. */
export const readSubmittedItps = (records: LocalRecords, projectId: string) =>
  records.keys(
    itpStageResultType,
    { by: { unsigned: unsignedKey(projectId, 'submitted') } },
    'itpId',
  );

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
): Promise<ItpStanding[]> {
  const kin = await records.list(itpSummaryType, {
    by: { place: lines.map(line => line.place) },
  });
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

/** How one ITP stands, with the ITP that it re-inspects and those that re-inspect it. */
export async function readStanding(records: LocalRecords, itpId: string) {
  const family = await standingsOf(records, await readFamily(records, itpId));
  const own = family.find(({ line }) => line.itpId === itpId);
  const lines = family.map(({ line }) => line);
  return own
    ? {
        ...own,
        family: lines,
        previous:
          lines.find(line => line.itpId === own.line.previousItpId) ?? null,
        reinspections: family.filter(one => one.line.previousItpId === itpId),
      }
    : null;
}

/** The ITP with its wording, and the earlier hold points that bind a re-inspection, or the stage that a correction restates. */
export async function readItp(records: LocalRecords, itpId: string) {
  const itp = await records.get(itpType, itpId);
  const project = itp && (await records.get(projectType, itp.projectId));
  return (
    itp &&
    project && {
      itp,
      timeZone: project.timeZone,
      earlierHolds: await readEarlierHolds(records, itp),
      corrected: await readCorrected(records, itp),
    }
  );
}
