import {
  currentStage,
  outstanding,
  type StageSummary,
} from '@site-records/domain';
import type { ItpStanding } from './readItps';

export const ITP_FILTERS = {
  all: 'All',
  open: 'Open',
  hold: 'Hold point',
  failed: 'Failed',
  complete: 'Complete',
};

export type ItpFilter = keyof typeof ITP_FILTERS;

export const PASSES: Record<ItpFilter, (itp: ItpStanding) => boolean> = {
  all: () => true,
  open: ({ line }) => line.status === 'open',
  hold: ({ line }) => currentStage(line)?.holdPoint ?? false,
  failed: ({ failures }) => outstanding(failures).length > 0,
  complete: ({ line }) => line.status === 'complete',
};

/** Each filter with its count, for chips. */
export const filterChoices = (
  itps: readonly ItpStanding[],
  filters: readonly ItpFilter[],
) =>
  filters.map(
    filter =>
      [
        filter,
        `${ITP_FILTERS[filter]} ${itps.filter(PASSES[filter]).length}`,
      ] as const,
  );

/** Those whose reference, name or lot holds every word. */
export function searchItps(
  itps: readonly ItpStanding[],
  search: string,
): ItpStanding[] {
  const words = search.toLowerCase().split(/\s+/).filter(Boolean);
  return itps.filter(({ line }) => {
    const [text, reference] = [
      `${line.name} ${line.location}`.toLowerCase(),
      line.reference.toLowerCase(),
    ];
    // A short word, such as the 4 of "Lot 4", would turn up in references by chance.
    return words.every(
      word =>
        text.includes(word) || (word.length > 3 && reference.includes(word)),
    );
  });
}

const inNumberOrder = new Intl.Collator('en-AU', { numeric: true });

/** Lot 2 before Lot 10, and a re-inspection after the ITP that it repeats. */
export const byLot = (a: ItpStanding, b: ItpStanding): number =>
  inNumberOrder.compare(a.line.location, b.line.location) ||
  a.line.createdAt.localeCompare(b.line.createdAt);

/** The stages of ITPs given oldest first: those of the newest, with any that only others have kept in their place. */
export function registerColumns(itps: readonly ItpStanding[]): StageSummary[] {
  const newestFirst = itps.map(itp => itp.line).reverse();
  const columns: StageSummary[] = [];
  const known = new Set<string>();
  const wholeFirst = [
    ...newestFirst.filter(line => !line.previousItpId),
    ...newestFirst.filter(line => line.previousItpId),
  ];
  for (const { stages } of wholeFirst) {
    stages.forEach((stage, index) => {
      if (!known.has(stage.id)) {
        known.add(stage.id);
        const after = columns.findIndex(
          ({ id }) => id === stages[index - 1]?.id,
        );
        columns.splice(after + 1, 0, stage);
      }
    });
  }
  return columns;
}

export const CELL_STATES = {
  signed: 'Signed',
  failed: 'Failed item',
  hold: 'Hold',
  started: 'Started',
  blank: 'Not started',
};

export type CellState = keyof typeof CELL_STATES;

/** What the register shows for a stage; undefined where this ITP has no such stage. A failed item hides everything else. */
export function cellState(
  { line, failures }: ItpStanding,
  stageId: string,
): CellState | undefined {
  const stage = line.stages.find(({ id }) => id === stageId);
  if (outstanding(failures).some(failure => failure.stageId === stageId)) {
    return 'failed';
  }
  return stage?.holdPoint && stage === currentStage(line)
    ? 'hold'
    : stage?.progress;
}
