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
  parseRecord,
  projectType,
  readEarlierHolds,
  readFamily,
  unseenFails,
  type ItpSummary,
  type LotStanding,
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
export interface ItpStanding extends LotStanding {
  line: ItpSummary;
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
  return rows.map(row => parseRecord(itpSummaryType, row.json));
}

async function readDefectsOn(records: LocalRecords, itpIds: string[]) {
  const { table, parentKey } = recordRows;
  const rows = await records
    .reading(defectType.table)
    .select({ json: jsonOf(recordRows) })
    .from(recordRows)
    .where(and(eq(table, defectType.table), among(parentKey, itpIds)));
  return rows.map(row => parseRecord(defectType, row.json));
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
      json: sql<string>`json_group_array(${jsonOf(recordRows)})`,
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
    const conflicts = (JSON.parse(json) as string[]).map(one =>
      parseRecord(conflictType, one),
    );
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
  const placed = (some: ItpSummary[]) =>
    among(
      recordRows.parentKey,
      some.map(line => line.place),
    );
  const reinspections = await readLines(
    records,
    and(placed(lines), isNotNull(valueOf('previousItpId'))),
  );
  const kin = await readLines(records, placed(reinspections));
  const all = new Map([...lines, ...kin].map(line => [line.itpId, line]));
  const itpIds = [...all.keys()];
  const conflicted = await readConflictedStages(
    records,
    lines[0]?.projectId ?? '',
    itpIds,
  );
  const standings = lotStandings({
    lines: [...all.values()],
    defects: await readDefectsOn(records, itpIds),
    unseenFails: conflicted.flatMap(({ itpId, stageId, unseenFails: fails }) =>
      fails.map(fail => ({ ...fail, itpId, stageId })),
    ),
  });
  const unsettled = grouped(
    conflicted.filter(stage => stage.open),
    stage => stage.itpId,
  );
  return lines.map(line => ({
    line,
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

/** The ITP with its wording, and for a re-inspection the earlier hold points that bind its stages. */
export async function readItp(records: LocalRecords, itpId: string) {
  const itp = await records.get(itpType, itpId);
  const project = itp && (await records.get(projectType, itp.projectId));
  return (
    itp &&
    project && {
      itp,
      timeZone: project.timeZone,
      earlierHolds: await readEarlierHolds(records, itp),
    }
  );
}
