import { filledCells, type Grid, type GridRow } from '../files/grid';
import { isLetterCodes, isNumbering } from './codes';
import { findHeadings, isOnlyHeading, namesText } from './headings';

const key = (cells: readonly string[]) => cells.join('\t').trim().toLowerCase();

/** Puts the right half of a list that is printed in two columns under its left half. */
function unfolded<G extends Grid>(grid: G): G {
  const { at } = findHeadings(grid.rows);
  const cells = grid.rows[at]?.cells ?? [];
  const left = cells.findIndex(Boolean);
  const right = cells.findIndex(
    (cell, i) => cell && key(cells.slice(0, i)) === key(cells.slice(i)),
  );
  if (right < 0 || !cells.some(namesText)) {
    return grid;
  }
  const half = (from: number, to?: number) => (row: GridRow) => ({
    ...row,
    cells: row.cells.slice(from, to),
    starts: undefined,
    carried: row.carried?.map(column => column - from),
  });
  const rows = [
    ...grid.rows.slice(0, at),
    ...grid.rows.slice(at).map(half(left, right)),
    ...grid.rows.slice(at + 1).map(half(right)),
  ];
  return { ...grid, rows: rows.filter(row => row.cells.some(Boolean)) };
}

/** A row's first text, numbering aside, and what follows it. */
function split({ cells }: GridRow) {
  const at = cells.findIndex(cell => cell && !isNumbering(cell));
  return { at, lead: cells[at] ?? '', rest: key(cells.slice(at + 1)) };
}

/** Where headings repeat with a stage's title in place of "Item", gives each title a row of its own. */
function titlesOutOfHeadings<G extends Grid>(grids: G[]): G[] {
  const headings = grids
    .flatMap(({ rows }) => rows[findHeadings(rows).at] ?? [])
    .filter(row => filledCells(row).length > 2)
    // Only the first table's headings may be codes: a later one may start with an item.
    .filter((row, at) => at === 0 || !row.cells.some(isLetterCodes));
  const endings = new Set(headings.map(row => row.cells.at(-1)));
  const repeats = new Map<string, GridRow[]>(
    headings.map(row => [split(row).rest, []]),
  );
  for (const { rows } of grids) {
    let above: string | undefined;
    for (const row of rows) {
      const rest = endings.has(row.cells.at(-1)) ? split(row).rest : '';
      // Rows that end alike one after another are items, each with "Yes" and "No" to circle.
      if (rest === above) {
        repeats.delete(rest);
      }
      repeats.get(rest)?.push(row);
      above = rest;
    }
  }
  const titled = new Set(
    [...repeats.values()]
      .filter(rows => {
        const leads = [...new Set(rows.map(row => split(row).lead))];
        return leads.filter(lead => !isOnlyHeading(lead)).length > 1;
      })
      .flat(),
  );
  return grids.map(grid => ({
    ...grid,
    rows: grid.rows.flatMap(row => {
      if (!titled.has(row)) {
        return row;
      }
      const { at, lead } = split(row);
      const margin = Array<string>(at).fill('');
      return [
        { ...row, cells: [...margin, 'Item', ...row.cells.slice(at + 1)] },
        { number: row.number, cells: [...margin, lead], spans: true },
      ];
    }),
  }));
}

/** Turns layouts that save paper into plain ones: headings, then one run of rows. */
export const reshaped = <G extends Grid>(grids: G[]) =>
  titlesOutOfHeadings(grids.map(unfolded));
