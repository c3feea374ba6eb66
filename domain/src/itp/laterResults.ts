import { addDays, siteDate } from '../time';
import type { ChecklistItem } from './checklist';
import type { ItemResult } from './results';
import type { ItemTable, TableColumn } from './tableColumns';
import type { TableRow } from './tableRows';
import { cellAwaited, cellValue } from './tableValues';

/** An item whose result comes later is awaited for as long as it has neither outcome nor reading. */
export const isAwaited = (
  item: ChecklistItem,
  result: ItemResult | undefined,
): boolean =>
  !!item.laterDays && !result?.outcome && typeof result?.reading !== 'number';

/** How many values the item still waits for: its own result, or cells of its table. */
export function awaitedCount(
  item: ChecklistItem,
  result: ItemResult | undefined,
): number {
  const rows = result?.outcome === 'na' ? [] : (result?.rows ?? []);
  const cells = (item.table?.columns ?? []).flatMap(column =>
    rows.filter(row => cellAwaited(row, column)),
  );
  return cells.length || Number(isAwaited(item, result));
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
