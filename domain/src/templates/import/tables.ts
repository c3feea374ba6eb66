import {
  columnLetter,
  filledCells,
  oneLine,
  type Grid,
  type GridRow,
} from '../files/grid';
import { isNumbering } from './codes';
import { assignColumns, type ColumnRole } from './columns';
import {
  findHeadings,
  hintOf,
  isPlainlyHeadings,
  isSubheadings,
} from './headings';
import { reshaped } from './reshape';
import { couldBeTitle, isNumberedMarker, isSigningRow } from './rowKinds';

export interface ImportColumn {
  heading: string;
  /** One of its cells, to know it by. */
  example: string;
  role: ColumnRole;
}

/** Rows that are read under one set of headings, or rows that are not read at all. */
export interface ImportTable extends Grid {
  /** Its position in `layouts`; undefined where no headings apply. */
  layout?: number;
  /** Why rows with no layout are left out. */
  reason?: string;
  skipped?: boolean;
}

/** A file as the importer understands it. The preview changes roles and skips tables. */
export interface ImportPlan {
  fileName: string;
  tables: ImportTable[];
  /** Tables with the same headings share their columns. */
  layouts: ImportColumn[][];
}

const folded = (cell = '') => oneLine(cell).toLowerCase();

const widthOf = (rows: readonly GridRow[]) =>
  rows.reduce((most, row) => Math.max(most, row.cells.length), 0);

const sameCells = (a: GridRow, b: GridRow) =>
  a.cells.length === b.cells.length &&
  a.cells.every((cell, at) => folded(cell) === folded(b.cells[at]));

/** A run of rows, under the heading rows that start it. */
interface Block {
  headings: GridRow[];
  body: GridRow[];
}

function blocksOf(rows: readonly GridRow[]): Block[] {
  const blocks: Block[] = [];
  for (const row of rows) {
    const block = blocks.at(-1);
    const [top] = block?.headings ?? [];
    const second = block?.body.length === 0 && block.headings.length === 1;
    if (second && top && !sameCells(top, row) && isSubheadings(top, row)) {
      block.headings.push(row);
    } else if (
      !block ||
      !top ||
      sameCells(top, row) ||
      isPlainlyHeadings(row)
    ) {
      blocks.push({ headings: [row], body: [] });
    } else {
      block.body.push(row);
    }
  }
  return blocks;
}

function columnsOf({ headings, body }: Block): ImportColumn[] {
  const sample = body.slice(0, 50).filter(row => filledCells(row).length > 1);
  const stacks = Array.from(
    { length: Math.max(widthOf(headings), headings[0] ? 0 : widthOf(body)) },
    (_, at) => [...new Set(headings.map(row => oneLine(row.cells[at] ?? '')))],
  ).map(stack => stack.filter(Boolean));
  const roles = assignColumns(
    stacks.map(stack => [...stack].reverse()),
    body,
  );
  return stacks.map((stack, at) => ({
    heading: stack.join(': ') || `Column ${columnLetter(at)}`,
    example:
      [...sample, ...body.slice(0, 50)].find(row => row.cells[at])?.cells[at] ??
      '',
    role: headings[0] ? (roles[at] ?? 'ignore') : 'ignore',
  }));
}

/** A Word table that carries on from the one before, with no headings of its own. */
const carriesOn = (grid: Grid, { headings, body }: Block) =>
  grid.place.startsWith('Table') &&
  headings.length > 0 &&
  !grid.rows.slice(0, 2).some(isSigningRow) &&
  (widthOf(grid.rows) === widthOf(headings) ||
    (widthOf(grid.rows) === widthOf(body) &&
      grid.rows.some(row => isNumbering(row.cells[0] ?? ''))));

/** Where every run of headings has a different line of text just above it, those lines name the stages. */
function captionFromTitles(tables: ImportTable[]): void {
  const titled = tables.flatMap((table, at) => {
    const before = tables[at - 1];
    const row = before?.place === table.place ? before.rows.at(-1) : undefined;
    const cells = row ? filledCells(row) : [];
    const lone = new Set(cells.filter(cell => !isNumbering(cell))).size === 1;
    const title = lone ? oneLine(cells.at(-1) ?? '') : '';
    return table.layout === undefined || table.hidden
      ? []
      : [{ table, before, title }];
  });
  const distinct = new Set(titled.map(one => one.title)).size;
  if (
    distinct > 1 &&
    titled.every(
      ({ title }) =>
        title && couldBeTitle(title, isNumberedMarker(titled[0]?.title)),
    )
  ) {
    for (const { table, before, title } of titled) {
      table.caption = title;
      before?.rows.pop();
    }
  }
}

/** A sheet that is laid out for printing repeats its title block on each page. */
function titleBlockAgain(above: GridRow[], below: GridRow[]): Set<GridRow> {
  const textOf = (row: GridRow) => row.cells.join().replace(/page \d+/i, '');
  // A line alone just above the headings may be a stage's title.
  const titles = new Set(
    above
      .filter(row => row !== above.at(-1) || filledCells(row).length > 1)
      .map(textOf),
  );
  return new Set(below.filter(row => titles.has(textOf(row))));
}

/** The names of sheets and tables that are kept beside a checklist. */
const SIDE_SHEET =
  /\b(index|contents|register|log|ncrs?|lookups?|instructions|history)$|^(lists?|defects?( list)?)$/i;

/** Finds the headings in each grid, and what their columns hold. */
export function planTables(fileName: string, grids: Grid[]): ImportPlan {
  const tables: ImportTable[] = [];
  const layouts: Block[] = [];
  const byHeadings = new Map<string, number>();

  function add(grid: Grid, { headings, body }: Block, aside = false) {
    const key = JSON.stringify(headings.map(row => row.cells.map(folded)));
    const layout = byHeadings.get(key) ?? layouts.length;
    byHeadings.set(key, layout);
    const all = (layouts[layout] ??= { headings, body: [] });
    body.forEach(row => all.body.push(row));
    tables.push({ ...grid, rows: body, layout, skipped: grid.hidden || aside });
  }

  const filled = reshaped(grids.filter(grid => grid.rows.length > 0));
  const found = filled.map(grid => findHeadings(grid.prose ? [] : grid.rows));
  const best = found.reduce((most, { score }) => Math.max(most, score), 0);
  filled.forEach((grid, index) => {
    const { at = -1, score = 0 } = found[index] ?? {};
    const last = layouts.at(-1);
    // A revision list or a legend has a heading or two in common with the checklist.
    if (at >= 0 && score >= best * 0.45 && !isFrontMatter(grid, at)) {
      const above = grid.rows.slice(0, at);
      tables.push({ ...grid, rows: above, reason: 'Above the headings' });
      const aside = score < best && SIDE_SHEET.test(grid.caption);
      const below = grid.rows.slice(at);
      const again = titleBlockAgain(above, below);
      blocksOf(below.filter(row => !again.has(row))).forEach((block, nth) =>
        add(nth ? { ...grid, caption: '' } : grid, block, aside),
      );
      tables.push({
        ...grid,
        rows: [...again],
        reason: 'The title block again',
      });
    } else if (last && !grid.prose && carriesOn(grid, last)) {
      add(grid, { headings: last.headings, body: grid.rows });
    } else if (best === 0 && !grid.prose) {
      add(grid, { headings: [], body: grid.rows });
    } else {
      const reason = grid.prose ? 'Not in a table' : 'No checklist headings';
      tables.push({ ...grid, reason });
    }
  });
  captionFromTitles(tables);
  return {
    fileName,
    tables: tables.filter(table => table.rows.length > 0),
    layouts: layouts.map(columnsOf),
  };
}

/** The headings of a revision history or a key to the codes. */
function isFrontMatter({ rows }: Grid, at: number): boolean {
  const cells = rows[at] ? filledCells(rows[at]) : [];
  return (
    /^(rev(ision)?|version|issue|code|key|symbol|abbreviation)\b/i.test(
      cells[0] ?? '',
    ) && !cells.some(cell => ['check', 'criteria'].includes(hintOf(cell) ?? ''))
  );
}

/** For choosing a text file's separator: its headings, or failing that its width. */
export const meritOfRows = (rows: GridRow[]) =>
  findHeadings(rows).score +
  rows.filter(row => row.cells.length > 1).length / (rows.length + 1) / 10;
