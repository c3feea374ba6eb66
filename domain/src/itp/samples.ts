import { capitalised } from '../records';
import type { ChecklistItem } from './checklist';
import type { Measurement } from './reading';
import type { ItemAddress } from './reinspection';
import { holdsNumbers, type ItemTable } from './tableColumns';
import type { TableRow } from './tableRows';
import { cellText, rowNameOf } from './tableValues';

/** Which of an item's later values: its own, or one cell of its table. */
export interface ValueAddress {
  itemId: string;
  rowId: string | null;
  columnId: string | null;
}

/** One value that comes later, on a lot. */
export interface SampleAddress extends ItemAddress, ValueAddress {
  itpId: string;
}

export const sameValueAddress = (a: ValueAddress, b: ValueAddress) =>
  a.itemId === b.itemId && a.rowId === b.rowId && a.columnId === b.columnId;

export const sampleKey = (one: SampleAddress): string =>
  JSON.stringify([one.itpId, one.stageId, one.itemId, one.rowId, one.columnId]);

export const sampleAddress = (one: SampleAddress): SampleAddress => {
  const { itpId, stageId, itemId, rowId, columnId } = one;
  return { itpId, stageId, itemId, rowId, columnId };
};

const NAMES_A_SAMPLE = /sample|specimen|cylinder|cube/i;

/** "Truck 2, Docket 44102, Sample C-14": what finds the row on a laboratory's report. `place` is from 0, or -1 if it has none. */
export function sampleName(table: ItemTable, row: TableRow, place: number) {
  const worded = table.columns.filter(
    one => one.kind === 'text' && !one.laterDays,
  );
  const marks = worded
    .filter((one, index) => index === 0 || NAMES_A_SAMPLE.test(one.label))
    .filter(one => cellText(row, one))
    .map(one => `${one.label} ${cellText(row, one)}`);
  const noun = capitalised(rowNameOf(table));
  return [place < 0 ? noun : `${noun} ${place + 1}`, ...marks].join(', ');
}

/** What the plan asks of a later value. Its `measurement` is null where the result is only a pass or a fail. */
export function testAskedBy(
  item: ChecklistItem,
  columnId: string | null,
): { name: string; measurement: Measurement | null } | undefined {
  if (columnId === null) {
    const { text: name, measurement, laterDays } = item;
    return laterDays ? { name, measurement } : undefined;
  }
  const column = item.table?.columns.find(({ id }) => id === columnId);
  if (!column?.laterDays) {
    return undefined;
  }
  const { label: name, unit, min, max } = column;
  return {
    name,
    measurement: holdsNumbers(column) ? { unit, min, max } : null,
  };
}
