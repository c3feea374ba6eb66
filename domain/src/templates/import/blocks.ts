import {
  filledCells,
  folded,
  oneLine,
  onlyText,
  widthOf,
  type GridRow,
} from '../files/grid';
import {
  isCodes,
  isLetterCodes,
  isNumbering,
  isPointCodes,
  isTick,
} from './codes';
import {
  headingScore,
  hintOf,
  isChecklistHeadings,
  isOnlyHeading,
  isPlainlyHeadings,
  namesText,
} from './headings';

/** A run of rows, under the heading rows that start it. */
export interface Block {
  headings: GridRow[];
  body: GridRow[];
  /** The row that gives the headings again in another language. */
  translation?: GridRow;
}

const MOST_HEADING_ROWS = 4;

const sameCells = (a: GridRow, b: GridRow) =>
  a.cells.length === b.cells.length &&
  a.cells.every((cell, at) => folded(cell) === folded(b.cells[at]));

const textColumnOf = ({ cells }: GridRow) =>
  cells.some(namesText) ? cells.findIndex(namesText) : 1;

/** A further row of headings, such as one for each party under "Inspection by". */
function isSubheadings(top: GridRow, row: GridRow): boolean {
  const own = row.cells.map((cell, at) =>
    row.carried?.includes(at) ? '' : cell,
  );
  const textAt = textColumnOf(top);
  if (row.carried?.includes(textAt)) {
    return true;
  }
  const cells = own.filter(Boolean);
  const beside = !own.slice(0, textAt + 1).some(Boolean);
  const underNothing = own.some((cell, at) => cell && !top.cells[at]);
  if (cells.length === 1) {
    const [only = ''] = cells;
    return (
      beside &&
      (!isCodes(only) || only.includes('=')) &&
      !/\d/.test(only) &&
      (underNothing || /\b(inspection|hold|witness)\b/i.test(only)) &&
      hintOf(top.cells[own.indexOf(only)] ?? '') !== 'stage'
    );
  }
  return (
    (beside ||
      (!own[top.cells.findIndex(Boolean)] &&
        cells.every(cell => hintOf(cell) && isOnlyHeading(cell)))) &&
    (beside || !cells.some(isLetterCodes) || underNothing) &&
    cells.every(cell => cell.length <= 60 && !/\d\d/.test(cell)) &&
    (!cells.every(isCodes) || underNothing)
  );
}

/** Headings over groups of columns, such as a firm's name over its "Code" and "Sign". */
const groupsColumns = (row: GridRow, below: GridRow) =>
  below.number === row.number + 1 &&
  row.cells.findIndex(Boolean) > textColumnOf(below) &&
  row.cells.every(
    (cell, at) =>
      !cell || (!/\d|:/.test(cell) && below.cells[at] && below.cells[at + 1]),
  );

/** Where the headings start, given their main row. */
export function topOfHeadings(rows: readonly GridRow[], at: number): number {
  const [above, row] = [rows[at - 1], rows[at]];
  const stacked =
    above &&
    row &&
    (groupsColumns(above, row) ||
      (filledCells(above).length > 2 &&
        headingScore(above) > 0 &&
        isSubheadings(above, row)));
  return stacked ? topOfHeadings(rows, at - 1) : at;
}

const inLatin = (row: GridRow) => /[a-z]{2}/i.test(row.cells.join());

/** It has words wherever the headings do, even where an item has only a number, a code or a tick. */
function isTranslation(top: GridRow, row: GridRow, next?: GridRow): boolean {
  const cells = filledCells(row);
  const wordy = (cell: string, at: number) =>
    cell &&
    (folded(cell) === folded(top.cells[at]) ||
      /^(y|yes|n ?\/ ?a|ok|pass)$/i.test(top.cells[at] ?? '') ||
      hintOf(top.cells[at] ?? '') === 'number');
  return (
    cells.length > 1 &&
    cells.length >= filledCells(top).length * 0.75 &&
    !!row.cells[textColumnOf(top)] &&
    !cells.some(
      cell => /\d|^(true|false|[☐□])$/i.test(cell) || isPointCodes(cell),
    ) &&
    !isNumbering(cells[0] ?? '') &&
    (row.cells.some((cell, at) => wordy(cell, at) && !isTick(cell)) ||
      (!inLatin(row) && !!next && inLatin(next)))
  );
}

/** Word rules each row by itself. One with as many cells as another table's row has them in the same columns. */
export function alignedTo(starts: readonly number[] = [], row: GridRow) {
  const own = row.starts ?? [];
  if (own.length !== starts.length || own.join() === starts.join()) {
    return row;
  }
  const cells: string[] = [];
  own.forEach((from, at) => (cells[starts[at] ?? 0] = row.cells[from] ?? ''));
  while (cells.length > 0 && !cells.at(-1)) {
    cells.pop();
  }
  return {
    ...row,
    cells: Array.from(cells, cell => cell ?? ''),
    starts: [...starts],
    carried: row.carried?.map(column => starts[own.indexOf(column)] ?? column),
  };
}

/** The columns of whichever of these Word rows has the most cells. */
export const finestRuling = (rows: readonly GridRow[]) =>
  rows.reduce<number[]>(
    (most, { starts = [] }) => (starts.length > most.length ? starts : most),
    [],
  );

const mainRowOf = ({ headings }: Block) =>
  headings.find(row => row.cells.some(namesText)) ?? headings[0];

/** Whether a row has a code, even one in words such as "Hold", in a column where the items above have theirs. */
export const hasCodesLike = ({ headings, body }: Block, { cells }: GridRow) =>
  !cells.some(cell =>
    /^(items?|checks?|activity|description|questions?|tasks?)$/i.test(cell),
  ) &&
  cells.some(
    (cell, at) =>
      isPointCodes(cell) &&
      headings.every(row => folded(row.cells[at]) !== folded(cell)) &&
      (isLetterCodes(cell) ||
        body.slice(0, 50).some(row => isPointCodes(row.cells[at] ?? ''))),
  );

/** Among items, a row is headings only if it is set apart, or has one in common with those above. */
function startsAnother(block: Block, row: GridRow): boolean {
  const above = block.body.at(-1);
  const shares = (headings: GridRow) =>
    row.cells.some(cell => cell && headings.cells.includes(cell));
  return (
    block.headings.some(one => one.cells.length > 0 && sameCells(one, row)) ||
    (isPlainlyHeadings(row) &&
      !hasCodesLike(block, row) &&
      ((above ?? block.headings.at(-1))?.number !== row.number - 1 ||
        !!onlyText(above) ||
        block.headings.some(shares) ||
        (!above && isChecklistHeadings(row) && !row.cells.some(isPointCodes))))
  );
}

/** `rows` start with headings, unless they carry on from `before`. */
export function blocksOf(rows: readonly GridRow[], before?: Block): Block[] {
  const blocks: Block[] = before ? [{ ...before, body: [] }] : [];
  rows.forEach((row, at) => {
    const block = blocks.at(-1);
    const main = block && mainRowOf(block);
    if (!block || !main) {
      blocks.push({ headings: [row], body: [] });
      return;
    }
    const heading =
      block.body.length === 0 &&
      !(before && at === 0) &&
      block.headings.length < MOST_HEADING_ROWS &&
      !sameCells(main, row);
    if (heading && (groupsColumns(main, row) || isSubheadings(main, row))) {
      block.headings.push(row);
    } else if (
      heading &&
      !block.translation &&
      isTranslation(main, row, rows[at + 1])
    ) {
      block.translation = row;
    } else if (startsAnother(block, row) && !(before && at === 0)) {
      blocks.push({ headings: [row], body: [] });
    } else {
      block.body.push(alignedTo(finestRuling(block.headings), row));
    }
  });
  return blocks;
}

/** Each column's headings, top first. One that is merged across columns is given to each. */
export function headingStacks(headings: readonly GridRow[]): string[][] {
  const width = widthOf(headings);
  const rows = headings.map(({ cells }, level) => {
    const lower = headings.slice(level + 1);
    const divided = (at: number) =>
      lower.some(row => row.cells[at] && !row.carried?.includes(at));
    const spread: string[] = [];
    for (let at = 0; at < width; at++) {
      const merged = divided(at) && divided(at - 1);
      spread.push(cells[at] || (merged ? (spread[at - 1] ?? '') : ''));
    }
    return spread;
  });
  return Array.from({ length: width }, (_, at) =>
    [...new Set(rows.map(cells => cells[at] ?? ''))].filter(Boolean),
  );
}

export const headingOf = (stack: readonly string[]) =>
  oneLine(stack.join(': '));
