import {
  conflictType,
  counted,
  defectType,
  failuresByItp,
  grouped,
  itpStageResultType,
  itpSummaryId,
  itpSummaryType,
  itpType,
  projectType,
  unseenFailedItemIds,
  type Failure,
  type ItpSummary,
} from '@site-records/domain';
import { and, eq, inArray, isNotNull, sql } from 'drizzle-orm';
import { recordRows } from '../../../infrastructure/database/schema';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';

export const summariseItps = async (records: LocalRecords, projectId: string) =>
  counted(
    await records.count(itpType, { projectId, statuses: ['open'] }),
    'open ITP',
  );

/** How one ITP stands. */
export interface ItpStanding {
  line: ItpSummary;
  failures: Failure[];
  /** Stages with a conflict that nobody has settled. */
  conflictedStageIds: string[];
}

/** The items that defects were raised on, without reading the defects whole. */
async function defectLinks(
  records: LocalRecords,
  projectId: string,
  itpIds?: string[],
) {
  const { table, parentKey, status, local, server } = recordRows;
  const value = (path: string) =>
    sql<string>`json_extract(coalesce(${local}, ${server}), ${path})`;
  const rows = await records
    .reading(defectType.table)
    .select({
      itpId: sql<string>`${parentKey}`,
      stageId: value('$.sourceStageId'),
      itemId: value('$.sourceItemId'),
      status,
    })
    .from(recordRows)
    .where(
      and(
        eq(table, defectType.table),
        eq(recordRows.projectId, projectId),
        itpIds ? inArray(parentKey, itpIds) : isNotNull(parentKey),
      ),
    );
  return rows.map(row => ({ ...row, closed: row.status === 'closed' }));
}

async function stageConflicts(records: LocalRecords, projectId: string) {
  const conflicts = (await records.list(conflictType, { projectId })).filter(
    conflict => conflict.table === itpStageResultType.table,
  );
  const stages = [];
  for (const [id, theirs] of grouped(
    conflicts,
    conflict => conflict.recordId,
  )) {
    const open = theirs.some(conflict => conflict.status === 'open');
    const failedIds = unseenFailedItemIds(theirs);
    const stage =
      (open || failedIds.length > 0) &&
      (await records.get(itpStageResultType, id));
    if (stage) {
      stages.push({
        itpId: stage.itpId,
        stageId: stage.stageId,
        open,
        failedIds,
      });
    }
  }
  return stages;
}

async function standingsOf(
  records: LocalRecords,
  projectId: string,
  lines: ItpSummary[],
  onlyItpIds?: string[],
): Promise<ItpStanding[]> {
  const conflicted = await stageConflicts(records, projectId);
  const failures = failuresByItp({
    lines,
    defects: await defectLinks(records, projectId, onlyItpIds),
    unseenFails: conflicted.flatMap(({ itpId, stageId, failedIds }) =>
      failedIds.map(itemId => ({ itpId, stageId, itemId })),
    ),
  });
  const unsettled = grouped(
    conflicted.filter(stage => stage.open),
    stage => stage.itpId,
  );
  return lines.map(line => ({
    line,
    failures: failures.get(line.itpId) ?? [],
    conflictedStageIds: (unsettled.get(line.itpId) ?? []).map(
      stage => stage.stageId,
    ),
  }));
}

/** How each of a project's ITPs stands, oldest first. It reads their register lines, never their wording or results. */
export const readStandings = async (records: LocalRecords, projectId: string) =>
  standingsOf(
    records,
    projectId,
    await records.list(itpSummaryType, { projectId }),
  );

/** How one ITP stands, with the ITP that it re-inspects and those that re-inspect it. */
export async function readStanding(records: LocalRecords, itpId: string) {
  const line = await records.get(itpSummaryType, itpSummaryId(itpId));
  if (!line) {
    return null;
  }
  const family = [line];
  for (const { itpId: parentKey } of family) {
    family.push(...(await records.list(itpSummaryType, { parentKey })));
  }
  const [own, ...later] = await standingsOf(
    records,
    line.projectId,
    family,
    family.map(one => one.itpId),
  );
  const previous =
    line.previousItpId &&
    (await records.get(itpSummaryType, itpSummaryId(line.previousItpId)));
  return (
    own && {
      ...own,
      previous: previous || null,
      reinspections: later.filter(one => one.line.previousItpId === itpId),
    }
  );
}

/** The ITP with its wording, which changes only when it is completed. */
export async function readItp(records: LocalRecords, itpId: string) {
  const itp = await records.get(itpType, itpId);
  const project = itp && (await records.get(projectType, itp.projectId));
  return itp && project && { itp, timeZone: project.timeZone };
}
