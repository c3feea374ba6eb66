import {
  awaitedResults,
  failedItems,
  isHolding,
  itpSummaryType,
  itpTemplateType,
  itpType,
  openNcrs,
  type StageSummary,
} from '@site-records/domain';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import { findItps, type ItpFilter, type ItpScope } from './findItps';
import { type ItpStanding } from './readItps';

/** The template on which an ITP was last started in this project. */
export const readLastTemplateId = async (
  records: LocalRecords,
  projectId: string,
) => (await records.newest(itpSummaryType, { projectId }, 1))[0]?.templateId;

/** The templates that have a register in this project. */
export async function readUsedTemplates(
  records: LocalRecords,
  projectId: string,
) {
  const ids = await records.keys(itpType, { projectId }, 'templateId');
  const used = await records.pick(itpTemplateType, { ids }, 'id', 'name');
  return used.sort((a, b) => a.name.localeCompare(b.name));
}

export type RegisterColumn = Pick<
  StageSummary,
  'id' | 'title' | 'holdPoint' | 'witnessPoint'
> & { number: number };

/** The template's stages, with any that only earlier versions had kept in their place. */
function registerColumns(
  wordings: readonly { stages: readonly Omit<RegisterColumn, 'number'>[] }[],
): RegisterColumn[] {
  const columns: Omit<RegisterColumn, 'number'>[] = [];
  const known = new Set<string>();
  for (const { stages } of wordings) {
    stages.forEach(({ id, title, holdPoint, witnessPoint }, index) => {
      if (!known.has(id)) {
        known.add(id);
        const after = columns.findIndex(
          one => one.id === stages[index - 1]?.id,
        );
        columns.splice(after + 1, 0, { id, title, holdPoint, witnessPoint });
      }
    });
  }
  return columns.map((column, index) => ({ ...column, number: index + 1 }));
}

/** One template's lots and stages: the template asked for, or else the one last started. */
export async function readRegister(
  records: LocalRecords,
  limit: number,
  { projectId, templateId: asked }: ItpScope,
  filter: ItpFilter,
) {
  const templateId = asked ?? (await readLastTemplateId(records, projectId));
  const template = await records.get(itpTemplateType, templateId ?? '');
  const itps = template
    ? await findItps(records, limit, { projectId, templateId }, filter)
    : [];
  return {
    templateId,
    name: template?.name,
    retired: template?.status === 'removed',
    itps,
    columns: registerColumns(
      template ? [template, ...itps.map(itp => itp.line)] : [],
    ),
  };
}

export const CELL_STATES = {
  signed: 'Signed',
  failed: 'Failed item',
  ncr: 'NCR open',
  condition: 'Condition open',
  awaited: 'Result awaited',
  hold: 'Hold',
  started: 'Started',
  blank: 'Not started',
};

export type CellState = keyof typeof CELL_STATES;

/** What the register shows for a stage; undefined where this ITP has no such stage. A failed item hides everything else. */
export function cellState(
  { line, outstanding }: ItpStanding,
  stageId: string,
): CellState | undefined {
  const stage = line.stages.find(({ id }) => id === stageId);
  if (failedItems(outstanding).some(failure => failure.stageId === stageId)) {
    return 'failed';
  }
  if (openNcrs(outstanding).some(ncr => ncr.stageId === stageId)) {
    return 'ncr';
  }
  if (
    outstanding.some(one => one.kind === 'condition' && one.stageId === stageId)
  ) {
    return 'condition';
  }
  if (
    awaitedResults(outstanding).some(
      one => one.stageId === stageId && one.stageSigned,
    )
  ) {
    return 'awaited';
  }
  return stage && isHolding(stage) ? 'hold' : stage?.progress;
}
