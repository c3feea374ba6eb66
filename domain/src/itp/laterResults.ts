import { addDays, siteDate } from '../time';
import type { ChecklistItem } from './checklist';
import { limitsText } from './reading';
import type { ItemResult } from './results';
import type { ItemTable, TableColumn } from './tableColumns';
import type { TableRow } from './tableRows';
import { cellAwaited, cellValue, rowNameOf } from './tableValues';

/** An item whose result comes later is awaited for as long as it has neither outcome nor reading. */
export const isAwaited = (
  item: ChecklistItem,
  result: ItemResult | undefined,
): boolean =>
  !!item.laterDays && !result?.outcome && typeof result?.reading !== 'number';

function awaitedCells(item: ChecklistItem, result: ItemResult | undefined) {
  const rows = result?.outcome === 'na' ? [] : (result?.rows ?? []);
  return rows.flatMap((row, place) =>
    (item.table?.columns ?? [])
      .filter(column => cellAwaited(row, column))
      .map(column => ({ row, place, column })),
  );
}

/** How many values the item still waits for: its own result, or cells of its table. */
export const awaitedCount = (
  item: ChecklistItem,
  result: ItemResult | undefined,
): number =>
  awaitedCells(item, result).length || Number(isAwaited(item, result));

/** Each of those values in words, with the site's date on which it is due. */
export function dueResults(
  item: ChecklistItem,
  result: ItemResult | undefined,
  signedAt: string,
  timeZone: string,
): { what: string; due: string }[] {
  const { table } = item;
  const cells = awaitedCells(item, result);
  if (table && cells.length > 0) {
    return cells.map(({ row, place, column }) => ({
      what: `${column.label}, ${rowNameOf(table)} ${place + 1}`,
      due: cellDueDate(table, row, column, timeZone),
    }));
  }
  const what = item.measurement ? limitsText(item.measurement) : '';
  return isAwaited(item, result)
    ? [{ what, due: itemDueDate(item, signedAt, timeZone) }]
    : [];
}

/** The site's date on which an item's result is due, counted from when its stage is signed. */
export const itemDueDate = (
  { laterDays = 0 }: ChecklistItem,
  signedAt: string,
  timeZone: string,
): string => addDays(siteDate(signedAt, timeZone), laterDays);

/** The same for a cell, counted from its row's first date, or else from when the row was added. */
export function cellDueDate(
  { columns }: ItemTable,
  row: Pick<TableRow, 'cells' | 'addedAt'>,
  { laterDays }: TableColumn,
  timeZone: string,
): string {
  const dated = columns.find(one => one.kind === 'date' && !one.laterDays);
  const day = dated && cellValue(row, dated);
  return addDays(
    day ? String(day) : siteDate(row.addedAt, timeZone),
    laterDays ?? 0,
  );
}
