import Papa from 'papaparse';

/** Text is what someone typed. A number is written as one. */
export type Cell = string | number | null;

/** Excel reads a CSV as UTF-8 only after this mark. */
const BYTE_ORDER_MARK = '\uFEFF';

/** Excel holds 32,767 characters in a cell, and spills the rest into the next row. */
const CELL_LENGTH = 32_000;

/** What Excel would run as a formula, or turn into another number or a date: 007, 4-5, 1E5, a long serial. */
const NOT_LEFT_AS_TEXT =
  /^[\t\r]|^\s*[=+\-@＝＋－＠]|^(0\d+|\d{12,}|\d{1,2}[-/]\d{1,2}|\d+e\d+)$/i;

const fitted = (cell: Cell) =>
  typeof cell === 'string' && cell.length > CELL_LENGTH
    ? `${cell.slice(0, CELL_LENGTH)}… (the rest is in the JSON)`
    : cell;

/** One row or more. */
export const csvRows = (rows: readonly Cell[][]) =>
  `${Papa.unparse(
    rows.map(cells => cells.map(fitted)),
    {
      escapeFormulae: NOT_LEFT_AS_TEXT,
      // Where the list separator is a semicolon, an unquoted one would start a new cell.
      quotes: (cell: Cell) => typeof cell === 'string' && /[;\t]/.test(cell),
    },
  )}\r\n`;

export const csvHeading = (headings: string[]) =>
  BYTE_ORDER_MARK + csvRows([headings]);

/** A CSV for Excel, a line at a time. */
export function* csvLines(headings: string[], rows: Iterable<Cell[]>) {
  yield csvHeading(headings);
  for (const row of rows) {
    yield csvRows([row]);
  }
}
