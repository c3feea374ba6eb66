import { addDays, isCalendarDate, siteDate } from '../time';
import type { ChecklistItem } from './checklist';
import { limitsText } from './reading';
import type { ItemResult } from './results';
import type { ValueAddress } from './samples';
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

/** One value that comes so many days after a date, or after the site's date of an instant. */
export interface AwaitedValue extends ValueAddress {
  /** The column's words, or the item's. */
  name: string;
  from: string;
  days: number;
}

/** The site's date on which it is due. */
export const dueOn = (
  { from, days }: Pick<AwaitedValue, 'from' | 'days'>,
  timeZone: string,
): string =>
  addDays(isCalendarDate(from) ? from : siteDate(from, timeZone), days);

/** A row's first date, or else when it was added. */
export function rowDay(
  { columns }: ItemTable,
  row: Pick<TableRow, 'cells' | 'addedAt'>,
): string {
  const dated = columns.find(one => one.kind === 'date' && !one.laterDays);
  return String((dated && cellValue(row, dated)) || row.addedAt);
}

/** A row's values fall due once it is added, and an item's own once its stage is signed. */
export function awaitedValues(
  item: ChecklistItem,
  result: ItemResult | undefined,
  signedAt: string | null | undefined,
): AwaitedValue[] {
  const { id: itemId, text: name, table, laterDays: days = 0 } = item;
  const cells = awaitedCells(item, result);
  if (table && cells.length > 0) {
    return cells.map(({ row, column }) => ({
      itemId,
      rowId: row.id,
      columnId: column.id,
      name: column.label,
      from: rowDay(table, row),
      days: column.laterDays ?? 0,
    }));
  }
  return signedAt && isAwaited(item, result)
    ? [{ itemId, rowId: null, columnId: null, name, from: signedAt, days }]
    : [];
}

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
): string => dueOn({ from: signedAt, days: laterDays }, timeZone);

/** The same for a cell, counted from its row's first date, or else from when the row was added. */
export const cellDueDate = (
  table: ItemTable,
  row: Pick<TableRow, 'cells' | 'addedAt'>,
  { laterDays }: TableColumn,
  timeZone: string,
): string =>
  dueOn({ from: rowDay(table, row), days: laterDays ?? 0 }, timeZone);
