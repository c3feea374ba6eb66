import { defectType } from '../defects';
import {
  awaitedResults,
  cellOf,
  cellOutside,
  cellValue,
  dueOn,
  failedItems,
  itpStageResultType,
  itpSummaryId,
  itpSummaryType,
  itpType,
  limitsText,
  lotStandings,
  openNcrs,
  resultsByItem,
  sameValueAddress,
  standingTests,
  standingText,
  TEST_OUTCOMES,
  testResultType,
  unseenFails,
  type Itp,
  type ItpStageResult,
  type LotStanding,
  type TestResult,
  type ValueAddress,
} from '../itp';
import type { Project } from '../projects';
import { grouped, type RecordWrite } from '../records';
import { conflictType } from '../sync/conflict';
import { flatMapInBatches, type Pause } from './batches';
import type { RowContext } from './columns';
import type { Cell } from './csv';

type Source = Pick<RowContext, 'catalogue' | 'pathOf'> & { pause: Pause };

/** It draws on all that the device holds, whatever dates the archive covers. */
async function readStandings({ catalogue, pause }: Source, projectId: string) {
  const by = { table: itpStageResultType.table };
  const conflicts = await catalogue.list(conflictType, { projectId, by });
  const unseen = grouped(
    [...grouped(conflicts, one => one.recordId)].flatMap(([id, some]) => {
      const stage = catalogue.find(by.table, id)?.record as
        ItpStageResult | undefined;
      const { itpId = '', stageId = '' } = stage ?? {};
      return unseenFails(some).map(one => ({ ...one, itpId, stageId }));
    }),
    one => one.itpId,
  );
  await pause();
  const defects = grouped(
    await catalogue.list(defectType, { projectId }),
    one => one.sourceItpId,
  );
  await pause();
  // An ITP shares its place with all that follow from it.
  const places = grouped(
    await catalogue.list(itpSummaryType, { projectId }),
    line => line.place,
  );
  return new Map(
    await flatMapInBatches([...places.values()], pause, lines => [
      ...lotStandings({
        lines,
        defects: lines.flatMap(line => defects.get(line.itpId) ?? []),
        unseenFails: lines.flatMap(line => unseen.get(line.itpId) ?? []),
      }),
    ]),
  );
}

async function standingRows(
  itps: readonly Itp[],
  { catalogue, pause }: Source,
  standings: Map<string, LotStanding>,
) {
  const rows: Cell[][] = [];
  for (const { id, location, name, reference } of itps) {
    await pause();
    const line = await catalogue.get(itpSummaryType, itpSummaryId(id));
    const { outstanding = [] } = standings.get(id) ?? {};
    rows.push([
      location,
      name,
      reference,
      line ? standingText(line, outstanding) : null,
      failedItems(outstanding).length,
      awaitedResults(outstanding).length,
      openNcrs(outstanding).length,
    ]);
  }
  return rows;
}

function* tableCells(
  { itpId, stageId, stageTitle, results }: ItpStageResult,
  { catalogue, pathOf }: Source,
  { timeZone }: Project,
  {
    outstanding = [],
    tests = [],
  }: { outstanding?: LotStanding['outstanding']; tests?: TestResult[] },
): Generator<Cell[]> {
  const awaited = awaitedResults(outstanding).filter(
    one => one.stageId === stageId,
  );
  const signed = tests.filter(one => one.stageId === stageId);
  const itp = catalogue.find(itpType.table, itpId)?.record as Itp | undefined;
  const items = itp?.stages.find(({ id }) => id === stageId)?.items ?? [];
  const byItem = resultsByItem(results);
  for (const { id, text, table } of items) {
    for (const [place, row] of (byItem.get(id)?.rows ?? []).entries()) {
      for (const column of table?.columns ?? []) {
        const photoId = cellOf(row, column.id)?.photoId;
        const isHere = (one: ValueAddress) =>
          sameValueAddress(one, {
            itemId: id,
            rowId: row.id,
            columnId: column.id,
          });
        const due = awaited.find(isHere);
        const [test] = standingTests(signed.filter(isHere));
        yield [
          itp?.location ?? null,
          itp?.reference ?? null,
          stageTitle,
          text,
          place + 1,
          column.label,
          photoId ? pathOf(photoId) : cellValue(row, column),
          column.unit,
          limitsText(column),
          cellOutside(row, column) ? 'Yes' : null,
          due ? dueOn(due, timeZone) : null,
          test?.reading ?? null,
          test?.outcome ? TEST_OUTCOMES[test.outcome] : null,
        ];
      }
    }
  }
}

/** What no single record says: how each ITP stands, and each table's values with their minutes and limits. */
export async function itpSheets(
  records: readonly RecordWrite[],
  source: Source,
  project: Project,
) {
  const chosen = (wanted: unknown) =>
    records.filter(({ type }) => type === wanted).map(one => one.record);
  const itps = chosen(itpType) as Itp[];
  const stages = (chosen(itpStageResultType) as ItpStageResult[]).filter(
    ({ results }) => results.some(one => one.rows),
  );
  const { catalogue, pause } = source;
  await pause();
  const standings = itps[0]
    ? await readStandings(source, project.id)
    : new Map<string, LotStanding>();
  const tests = grouped(
    await catalogue.list(testResultType, { projectId: project.id }),
    test => test.itpId,
  );
  return [
    {
      name: 'ITP status',
      headings: [
        'Lot',
        'Template',
        'Reference',
        'Status',
        'Failed items outstanding',
        'Results awaited',
        'NCRs open',
      ],
      rows: await standingRows(itps, source, standings),
    },
    {
      name: 'ITP tables',
      headings: [
        'Lot',
        'Reference',
        'Stage',
        'Item',
        'Row',
        'Column',
        'Value',
        'Unit',
        'Limits',
        'Outside limits',
        'Awaited, due',
        'Later result',
        'Later outcome',
      ],
      rows: await flatMapInBatches(stages, pause, stage => [
        ...tableCells(stage, source, project, {
          ...standings.get(stage.itpId),
          tests: tests.get(stage.itpId),
        }),
      ]),
    },
  ].filter(sheet => sheet.rows.length > 0);
}
