import { refuse } from '../../errors';
import { MEGABYTE } from '../../records';

export const IMPORT_LIMITS = {
  fileBytes: 10 * MEGABYTE,
  unzippedBytes: 100 * MEGABYTE,
  /** Twice what the largest template needs. */
  rows: 100_000,
  columns: 200,
} as const;

export interface GridRow {
  /** As the program that made the file numbers it. */
  number: number;
  cells: string[];
  /** Columns whose text comes from a cell merged down from the row above. */
  carried?: number[];
  /** Its text is merged across columns. */
  spans?: boolean;
  /** All of its text is bold. */
  bold?: boolean;
  /** In Word, the column at which each of its cells starts, the empty ones too. */
  starts?: number[];
  /** It has text past the last column that is read. */
  cut?: boolean;
}

/** A sheet, a Word table or a text file. It holds only rows with text in them. */
export interface Grid {
  /** Where people look for it, such as "Sheet “ITP”". Empty for a text file. */
  place: string;
  /** What the file calls it: a sheet's name, or the heading above a table. */
  caption: string;
  rows: GridRow[];
  hidden?: boolean;
  /** It is a Word paragraph, and no table. */
  prose?: boolean;
  /** It is in a Word page's header or footer. */
  margin?: boolean;
  /** How many rows a Word table has, the empty ones too. */
  height?: number;
}

// eslint-disable-next-line no-control-regex
const INVISIBLE = /[\0-\x08\x0e-\x1f\x7f\u00ad\u200b\u2060\ufeff]/g;

export const tidyCell = (text: string) =>
  text &&
  text
    .replace(INVISIBLE, '')
    .replace(/\s+/g, gap => (/[\n\r\v]/.test(gap) ? '\n' : ' '))
    .trim();

export const oneLine = (text: string) => text.replace(/\n/g, ' ');

export const filledCells = (row: GridRow) => row.cells.filter(Boolean);

/** With the full-width letters, digits and brackets of a Chinese or Japanese keyboard as plain ones. */
export const narrowed = (text: string) =>
  text.replace(/[！-～]+/g, wide => wide.normalize('NFKC'));

export const folded = (cell = '') => oneLine(cell).toLowerCase();

/** A row's one text, where it has no other. Some programs save a merged cell's text in every column that it covers. */
export function onlyText(row: GridRow | undefined): string {
  const [first = '', ...rest] = row ? filledCells(row) : [];
  return rest.every(cell => cell === first) ? oneLine(first) : '';
}

export const widthOf = (rows: readonly GridRow[]) =>
  rows.reduce((most, row) => Math.max(most, row.cells.length), 0);

/** Adds the row if it has any text. */
export function addRow(rows: GridRow[], row: GridRow): void {
  const cells = Array.from(row.cells.slice(0, IMPORT_LIMITS.columns), cell =>
    tidyCell(cell ?? ''),
  );
  while (cells.at(-1) === '') {
    cells.pop();
  }
  const cut = row.cut || row.cells.slice(IMPORT_LIMITS.columns).some(Boolean);
  if (cut || cells.length > 0) {
    checkRowCount(rows.push({ ...row, cells, cut }));
  }
}

export function checkRowCount(count: number): void {
  if (count > IMPORT_LIMITS.rows) {
    throw refuse.tooLarge(
      'An import is limited to 100,000 rows, and a template to 100 stages of 500 items.',
    );
  }
}

/** 0 is A, and 26 is AA. */
export const columnLetter = (index: number): string =>
  (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));
