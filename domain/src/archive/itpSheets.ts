import { defectType } from '../defects';
import {
  cellAwaited,
  cellDueDate,
  cellOf,
  cellOutside,
  cellValue,
  failedItems,
  itpStageResultType,
  itpSummaryId,
  itpSummaryType,
  itpType,
  limitsText,
  lotStandings,
  resultsByItem,
  standingText,
  unseenFails,
  type Itp,
  type ItpStageResult,
} from '../itp';
import type { Project } from '../projects';
import { grouped, type RecordWrite } from '../records';
import { conflictType } from '../sync/conflict';
import type { Catalogue } from './catalogue';
import type { RowContext } from './columns';
import type { Cell } from './csv';

type Source = Pick<RowContext, 'catalogue' | 'pathOf'>;

/** It draws on all that the device holds, whatever dates the archive covers. */
async function readStandings(catalogue: Catalogue, projectId: string) {
  const by = { table: itpStageResultType.table };
  const conflicts = await catalogue.list(conflictType, { projectId, by });
  return lotStandings({
    lines: await catalogue.list(itpSummaryType, { projectId }),
    defects: await catalogue.list(defectType, { projectId }),
    unseenFails: [...grouped(conflicts, one => one.recordId)].flatMap(
      ([id, some]) => {
        const stage = catalogue.find(by.table, id)?.record as
          ItpStageResult | undefined;
        const { itpId = '', stageId = '' } = stage ?? {};
        return unseenFails(some).map(one => ({ ...one, itpId, stageId }));
      },
    ),
  });
}

async function standingRows(
  itps: readonly Itp[],
  { catalogue }: Source,
  project: Project,
) {
  const standings = await readStandings(catalogue, project.id);
  const rows: Cell[][] = [];
  for (const { id, location, name, reference } of itps) {
    const line = await catalogue.get(itpSummaryType, itpSummaryId(id));
    const { outstanding = [] } = standings.get(id) ?? {};
    rows.push([
      location,
      name,
      reference,
      line ? standingText(line, outstanding) : null,
      failedItems(outstanding).length,
      outstanding.filter(one => one.kind === 'result').length,
    ]);
  }
  return rows;
}

function* tableCells(
  { itpId, stageId, stageTitle, results }: ItpStageResult,
  { catalogue, pathOf }: Source,
  { timeZone }: Project,
): Generator<Cell[]> {
  const itp = catalogue.find(itpType.table, itpId)?.record as Itp | undefined;
  const items = itp?.stages.find(({ id }) => id === stageId)?.items ?? [];
  const byItem = resultsByItem(results);
  for (const { id, text, table } of items) {
    for (const [place, row] of (byItem.get(id)?.rows ?? []).entries()) {
      for (const column of table?.columns ?? []) {
        const photoId = cellOf(row, column.id)?.photoId;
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
          table && cellAwaited(row, column)
            ? cellDueDate(table, row, column, timeZone)
            : null,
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
      ],
      rows: itps[0] ? await standingRows(itps, source, project) : [],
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
      ],
      rows: stages.flatMap(stage => [...tableCells(stage, source, project)]),
    },
  ].filter(sheet => sheet.rows.length > 0);
}
