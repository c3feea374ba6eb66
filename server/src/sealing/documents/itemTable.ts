import {
  cellAwaited,
  cellDueDate,
  cellOf,
  cellOutside,
  cellText,
  chunked,
  columnHeading,
  columnTotal,
  dotted,
  formatDay,
  rowsText,
  tableLimits,
  type ItemTable,
  type TableColumn,
  type TableRow,
} from '@site-records/domain';
import {
  quiet,
  strong,
  warning,
  type Block,
  type Paragraph,
} from '../../pdf/document';

/** More than this do not fit across a page, and go on in another table. */
const MOST_ACROSS = 8;

const widthOf = ({ kind, laterDays }: TableColumn) =>
  kind === 'text' || kind === 'date' || laterDays ? 72 : 60;

interface Printing {
  timeZone: string;
  photoName(fileId: string): string;
}

function cellLines(
  table: ItemTable,
  row: TableRow,
  column: TableColumn,
  { timeZone, photoName }: Printing,
): Paragraph[] {
  const photoId = cellOf(row, column.id)?.photoId;
  if (cellAwaited(row, column)) {
    const due = formatDay(cellDueDate(table, row, column, timeZone));
    return [strong('Awaited'), quiet(`Due ${due}`)];
  }
  const text = photoId ? photoName(photoId) : cellText(row, column);
  return cellOutside(row, column)
    ? [warning(text), warning('Outside')]
    : [text || quiet('–')];
}

/** A table item's rows, under its title and limits. */
export function itemTableBlocks(
  title: string,
  table: ItemTable,
  rows: readonly TableRow[],
  printing: Printing,
): Block[] {
  const parts = Math.ceil(table.columns.length / MOST_ACROSS);
  const across = Math.ceil(table.columns.length / parts);
  return [
    { kind: 'heading', text: title },
    {
      kind: 'text',
      lines: [
        quiet(dotted(rowsText(table, rows.length), ...tableLimits(table))),
      ],
    },
    ...chunked(table.columns, across).map((columns): Block => {
      const totals = columns.map(column => columnTotal(rows, column));
      const totalRow = [
        [strong('Total')],
        ...totals.map(total => [total !== null && strong(String(total))]),
      ];
      return {
        kind: 'table',
        columns: [
          { label: 'No.', width: 6 * columns.length },
          ...columns.map(column => ({
            label: columnHeading(column),
            width: widthOf(column),
          })),
        ],
        rows: [
          ...rows.map((row, index) => [
            [String(index + 1)],
            ...columns.map(column => cellLines(table, row, column, printing)),
          ]),
          ...(totals.some(total => total !== null) ? [totalRow] : []),
        ],
      };
    }),
  ];
}
