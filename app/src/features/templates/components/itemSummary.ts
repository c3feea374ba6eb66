import {
  COLUMN_KINDS,
  counted,
  dotted,
  holdsNumbers,
  ITEM_NOTES,
  limitsText,
  NOTE_NAMES,
  pointText,
  type ChecklistItem,
  type Measurement,
  type TableColumn,
} from '@site-records/domain';

const inOneLine = (text: string) =>
  text.replace(/^• /gm, '').replaceAll('\n', '; ');

const limitsOrUnit = (limits: Measurement) =>
  limitsText(limits) || (limits.unit && `in ${limits.unit}`);

const laterText = (days?: number | null) =>
  !!days && `result after ${counted(days, 'day')}`;

/** What a column holds, in one line. */
export function columnSummary(
  column: TableColumn,
  columns: readonly TableColumn[],
) {
  const labelOf = (id: string | null) =>
    columns.find(one => one.id === id)?.label ?? '…';
  const minutes = column.kind === 'minutes';
  return dotted(
    minutes
      ? `Minutes from ${labelOf(column.from)} to ${labelOf(column.to)}`
      : COLUMN_KINDS[column.kind],
    holdsNumbers(column) && (minutes ? limitsText : limitsOrUnit)(column),
    holdsNumbers(column) && column.total && 'totalled',
    !minutes && laterText(column.laterDays),
  );
}

/** An item's main optional fields in one line. */
export const itemSummary = ({
  criteria,
  reference,
  measurement,
  table,
  laterDays,
}: ChecklistItem) =>
  dotted(
    table && `Table of ${counted(table.columns.length, 'column')}`,
    inOneLine(criteria),
    reference,
    measurement && `Reading ${limitsOrUnit(measurement)}`.trim(),
    laterText(laterDays),
  );

export const pointsSummary = ({ points = [] }: ChecklistItem) =>
  dotted(...points.map(pointText));

/** The rest of what a plan says of an item, a line each. */
export const itemLines = (item: ChecklistItem): string[] => [
  ...NOTE_NAMES.flatMap(name =>
    item[name] ? `${ITEM_NOTES[name]}: ${inOneLine(item[name])}` : [],
  ),
  ...(item.table?.columns ?? []).map(
    (column, _, columns) =>
      `${column.label}: ${columnSummary(column, columns)}`,
  ),
];
