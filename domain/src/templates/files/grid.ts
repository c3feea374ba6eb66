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

/** Adds the row if it has any text. */
export function addRow(rows: GridRow[], row: GridRow): void {
  const cells = Array.from(row.cells.slice(0, IMPORT_LIMITS.columns), cell =>
    tidyCell(cell ?? ''),
  );
  while (cells.at(-1) === '') {
    cells.pop();
  }
  if (cells.length > 0 && rows.push({ ...row, cells }) > IMPORT_LIMITS.rows) {
    throw refuse.tooLarge(
      'An import is limited to 100,000 rows, and a template to 100 stages of 500 items.',
    );
  }
}

/** 0 is A, and 26 is AA. */
export const columnLetter = (index: number): string =>
  (index >= 26 ? columnLetter(Math.floor(index / 26) - 1) : '') +
  String.fromCharCode(65 + (index % 26));
