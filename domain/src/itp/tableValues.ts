import { refuse } from '../errors';
import { counted } from '../records';
import { formatAtSite, formatDay, isCalendarDate } from '../time';
import { limitsText, outsideLimits } from './reading';
import { holdsNumbers, type ItemTable, type TableColumn } from './tableColumns';
import type { CellValue, TableRow } from './tableRows';

/** In a column whose values come later: this row will get none. */
export const NOT_TESTED = 'n/a';

type Cells = Pick<TableRow, 'cells'>;

export const cellOf = ({ cells }: Cells, columnId: string | null) =>
  cells.find(cell => cell.columnId === columnId);

const TIME = /^([01]\d|2[0-3]):([0-5]\d)$/;

const MINUTES_A_DAY = 24 * 60;

function minuteOfDay(row: Cells, columnId: string | null): number | null {
  const time = TIME.exec(String(cellOf(row, columnId)?.value));
  return time && Number(time[1]) * 60 + Number(time[2]);
}

/** What was entered, or the minutes that it comes to. A second time that is earlier than the first is on the next day. */
export function cellValue(row: Cells, column: TableColumn): CellValue | null {
  if (column.kind !== 'minutes') {
    return cellOf(row, column.id)?.value ?? null;
  }
  const [from, to] = [
    minuteOfDay(row, column.from),
    minuteOfDay(row, column.to),
  ];
  return from === null || to === null
    ? null
    : (to - from + MINUTES_A_DAY) % MINUTES_A_DAY;
}

export function cellOutside(row: Cells, column: TableColumn): boolean {
  const value = cellValue(row, column);
  return (
    holdsNumbers(column) &&
    typeof value === 'number' &&
    outsideLimits(column, value)
  );
}

export const cellAwaited = (row: Cells, column: TableColumn): boolean =>
  !!column.laterDays && column.kind !== 'minutes' && !cellOf(row, column.id);

/** "7:42 am", "6 Jan 2027", "80" or "Not tested"; empty for a blank or a photo. */
export function cellText(row: Cells, column: TableColumn): string {
  const text = String(cellValue(row, column) ?? '');
  if (column.laterDays && text === NOT_TESTED) {
    return 'Not tested';
  }
  if (text && column.kind === 'time') {
    return formatAtSite(`2000-01-01T${text}:00Z`, 'UTC', 'h:mm a');
  }
  return text && column.kind === 'date' ? formatDay(text) : text;
}

/** Null where the column is not totalled. */
export function columnTotal(rows: readonly Cells[], column: TableColumn) {
  const sum = rows
    .map(row => cellValue(row, column))
    .reduce<number>((all, one) => all + (typeof one === 'number' ? one : 0), 0);
  // 7.2 + 7.2 + 6 must not come to 20.399999999999999.
  return column.total && holdsNumbers(column)
    ? Number(sum.toPrecision(12))
    : null;
}

/** "Slump (mm)" */
export const columnHeading = ({ label, unit }: TableColumn): string =>
  unit ? `${label} (${unit})` : label;

/** "Slump: 65–95 mm", for each column that has limits. */
export const tableLimits = ({ columns }: ItemTable): string[] =>
  columns
    .filter(column => holdsNumbers(column) && limitsText(column))
    .map(column => `${column.label}: ${limitsText(column)}`);

export const rowNameOf = ({ rowName }: ItemTable): string => rowName || 'row';

/** "4 trucks", "2 batches" */
export function rowsText(table: ItemTable, count: number): string {
  const name = rowNameOf(table);
  const many = name
    .replace(/(s|x|ch|sh)$/, '$1e')
    .replace(/([^aeiou])y$/, '$1ie');
  return counted(count, name, `${many}s`);
}

type Check = [fits: (value: CellValue) => boolean, needs: string];

const CHECKS: Record<TableColumn['kind'], Check> = {
  text: [value => typeof value === 'string', 'takes text'],
  number: [value => typeof value === 'number', 'takes a number'],
  time: [value => TIME.test(String(value)), 'takes a time, such as 07:30'],
  date: [
    value => isCalendarDate(String(value)),
    'takes a date, such as 2027-01-31',
  ],
  photo: [() => false, 'takes a photoId'],
  minutes: [() => false, 'is counted from its two times'],
};

/** Refuses rows that don't fit the item's table. */
export function checkRows(
  table: ItemTable | undefined,
  rows: readonly TableRow[],
): void {
  if (!table && rows.length > 0) {
    throw refuse.invalid('Only a table item takes rows.');
  }
  for (const { columnId, value, photoId } of rows.flatMap(row => row.cells)) {
    const column = table?.columns.find(({ id }) => id === columnId);
    if (!column) {
      throw refuse.invalid(`This table has no columnId ${columnId}.`);
    }
    const [fits, needs] = CHECKS[column.kind];
    const untested = !!column.laterDays && value === NOT_TESTED;
    if (
      (value !== null && !untested && !fits(value)) ||
      (photoId && column.kind !== 'photo')
    ) {
      throw refuse.invalid(`${column.label} ${needs}.`);
    }
  }
}
