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
  readReinspections,
  unseenFailedItemIds,
  type Conflict,
  type Failure,
  type ItpSummary,
} from '@site-records/domain';
import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import { alias, type SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { among } from '../../../infrastructure/database/among';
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

type Rows = Record<'local' | 'server', SQLiteColumn>;

const jsonOf = ({ local, server }: Rows) =>
  sql<string>`coalesce(${local}, ${server})`;

export const valueOf = (field: string, rows: Rows = recordRows) =>
  sql<string>`(${jsonOf(rows)} ->> ${field})`;

export const isLine = eq(recordRows.table, itpSummaryType.table);

/** Register lines. Lists read these, and never the ITPs' wording or results. */
export async function readLines(
  records: LocalRecords,
  where: SQL | undefined,
  order: SQL[] = [],
  limit = -1,
): Promise<ItpSummary[]> {
  const rows = await records
    .reading(itpSummaryType.table)
    .select({ json: jsonOf(recordRows) })
    .from(recordRows)
    .where(and(isLine, where))
    .orderBy(...order)
    .limit(limit);
  return rows.map(row => JSON.parse(row.json));
}

/** The items that defects were raised on, without reading the defects whole. */
async function defectLinks(records: LocalRecords, itpIds: string[]) {
  const { table, parentKey, status } = recordRows;
  const rows = await records
    .reading(defectType.table)
    .select({
      itpId: sql<string>`${parentKey}`,
      stageId: valueOf('sourceStageId'),
      itemId: valueOf('sourceItemId'),
      status,
    })
    .from(recordRows)
    .where(and(eq(table, defectType.table), among(parentKey, itpIds)));
  return rows.map(row => ({ ...row, closed: row.status === 'closed' }));
}

/** The stages that have had a conflict, in all of a project's ITPs or in some. */
export async function readConflictedStages(
  records: LocalRecords,
  projectId: string,
  itpIds?: string[],
) {
  const stage = alias(recordRows, 'stage');
  const rows = await records
    .reading(conflictType.table)
    .select({
      itpId: sql<string>`${stage.parentKey}`,
      stageId: valueOf('stageId', stage),
      json: sql<string>`json_group_array(json(${jsonOf(recordRows)}))`,
    })
    .from(recordRows)
    .crossJoin(stage)
    .where(
      and(
        eq(recordRows.table, conflictType.table),
        eq(recordRows.projectId, projectId),
        eq(stage.table, itpStageResultType.table),
        eq(stage.id, recordRows.parentKey),
        itpIds && among(stage.parentKey, itpIds),
      ),
    )
    .groupBy(stage.row);
  return rows.map(({ json, ...address }) => {
    const conflicts: Conflict[] = JSON.parse(json);
    conflicts.sort((a, b) => (a.createdAt < b.createdAt ? -1 : 1));
    return {
      ...address,
      open: conflicts.some(conflict => conflict.status === 'open'),
      failedIds: unseenFailedItemIds(conflicts),
    };
  });
}

/** How each of these ITPs of one project stands. */
export async function standingsOf(
  records: LocalRecords,
  lines: ItpSummary[],
): Promise<ItpStanding[]> {
  const later = await readLines(
    records,
    and(
      among(
        recordRows.parentKey,
        lines.map(line => line.place),
      ),
      isNotNull(valueOf('previousItpId')),
    ),
  );
  const all = new Map([...lines, ...later].map(line => [line.itpId, line]));
  const itpIds = [...all.keys()];
  const conflicted = await readConflictedStages(
    records,
    lines[0]?.projectId ?? '',
    itpIds,
  );
  const failures = failuresByItp({
    lines: [...all.values()],
    defects: await defectLinks(records, itpIds),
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

/** How one ITP stands, with the ITP that it re-inspects and those that re-inspect it. */
export async function readStanding(records: LocalRecords, itpId: string) {
  const line = await records.get(itpSummaryType, itpSummaryId(itpId));
  if (!line) {
    return null;
  }
  const [own, ...reinspections] = await standingsOf(records, [
    line,
    ...(await readReinspections(records, line)),
  ]);
  const previous =
    line.previousItpId &&
    (await records.get(itpSummaryType, itpSummaryId(line.previousItpId)));
  return own && { ...own, previous: previous || null, reinspections };
}

/** The ITP with its wording, which changes only when it is completed. */
export async function readItp(records: LocalRecords, itpId: string) {
  const itp = await records.get(itpType, itpId);
  const project = itp && (await records.get(projectType, itp.projectId));
  return itp && project && { itp, timeZone: project.timeZone };
}
