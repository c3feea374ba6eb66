import type { Steps } from '../../records';
import {
  columnLetter,
  filledCells,
  folded,
  onlyText,
  widthOf,
  type Grid,
  type GridRow,
} from '../files/grid';
import {
  alignedTo,
  blocksOf,
  finestRuling,
  hasCodesLike,
  headingOf,
  headingStacks,
  topOfHeadings,
  type Block,
} from './blocks';
import { readKey, type CodeKey } from './codeKey';
import { isNumbering, isPointCodes } from './codes';
import type { ColumnReading } from './column';
import { assignColumns } from './assignColumns';
import { findHeadings, headsSomething, isChecklistHeadings } from './headings';
import { registerHeadings, splitRegisters } from './registers';
import { reshaped } from './reshape';
import { isSigningRow } from './rowKinds';
import { headsSideList, SIDE_SHEET, SIDE_TITLE } from './sideTables';
import { captionFromTitles } from './tableTitles';
import { isTitleBlockRow } from './titleBlock';

export interface ImportColumn extends ColumnReading {
  heading: string;
  /** One of its cells, to know it by. */
  example: string;
}

/** Rows that are read under one set of headings, or rows that are not read at all. */
export interface ImportTable extends Grid {
  /** Its position in `layouts`; undefined where no headings apply. */
  layout?: number;
  /** The rows that were taken for its headings, where no earlier table has the same. */
  headings?: GridRow[];
  /** The headings of an empty register, which becomes a table item. */
  register?: string[];
  /** Why its rows are left out, if they are. */
  reason?: string;
  skipped?: boolean;
}

/** A file as the importer understands it. The preview changes roles, skips tables and says who does the work. */
export interface ImportPlan {
  fileName: string;
  tables: ImportTable[];
  /** Tables with the same headings share their columns. */
  layouts: ImportColumn[][];
  key: CodeKey;
  /** In place of the first party column. Null for none of the parties. */
  worker?: string | null;
}

/** Whether the preview offers it as something to import. */
export const isReadable = (table: ImportTable) =>
  table.layout !== undefined || !!table.register;

function columnsOf({ headings, body }: Block, key: CodeKey): ImportColumn[] {
  const sample = body.slice(0, 50).filter(row => filledCells(row).length > 1);
  const stacks = headings[0]
    ? headingStacks(headings)
    : Array<string[]>(widthOf(body)).fill([]);
  const readings = assignColumns(
    stacks.map(stack => [...stack].reverse()),
    body,
    key,
  );
  return readings.map((reading, at) => ({
    ...reading,
    heading: headingOf(stacks[at] ?? []) || `Column ${columnLetter(at)}`,
    example:
      [...sample, ...body].find(row => row.cells[at] && !row.spans)?.cells[
        at
      ] ?? '',
    role: headings[0] ? reading.role : 'ignore',
  }));
}

/** The rows of a table that has the columns of the one before, and no headings of its own. */
function carriedOn(grid: Grid, before: Block): GridRow[] | undefined {
  const wide = grid.rows.filter(row => !onlyText(row));
  const [first] = wide;
  if (
    grid.hidden ||
    SIDE_TITLE.test(grid.caption || onlyText(grid.rows[0])) ||
    grid.rows.slice(0, 2).some(isSigningRow) ||
    (first &&
      (headsSomething(first) ||
        isChecklistHeadings(first) ||
        isTitleBlockRow(first) ||
        headsSideList([first], 0)) &&
      !/^\d/.test(filledCells(first)[0] ?? '') &&
      !hasCodesLike(before, alignedTo(finestRuling(before.headings), first)))
  ) {
    return undefined;
  }
  const ruling = finestRuling(grid.rows);
  if (ruling.length > 0) {
    const like = [...before.headings, ...before.body.slice(0, 50)]
      .filter(row => !onlyText(row) || before.headings.includes(row))
      .find(row => row.starts?.length === ruling.length);
    return like && grid.rows.map(row => alignedTo(like.starts, row));
  }
  const itemLike = wide.filter(
    ({ cells }) => isNumbering(cells[0] ?? '') || cells.some(isPointCodes),
  );
  return itemLike.length * 2 > wide.length &&
    widthOf(wide) > 2 &&
    widthOf(wide) <= widthOf(before.headings) &&
    !SIDE_SHEET.test(grid.caption)
    ? grid.rows
    : undefined;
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
  return new Set(
    titles.size ? below.filter(row => titles.has(textOf(row))) : [],
  );
}

const NOT_A_CHECKLIST = 'A list beside the checklist';

/** Sorts a file's grids into tables, in order. */
class Planner {
  readonly tables: ImportTable[] = [];
  readonly layouts: Block[] = [];
  /** The checklist that a table with no headings would carry on. */
  last: Block | undefined;
  private readonly byHeadings = new Map<string, number>();

  leave(grid: Grid, rows: GridRow[], reason: string): void {
    this.tables.push({ ...grid, rows, reason });
  }

  /** With a reason, it is left out unless it is chosen. */
  add(grid: Grid, block: Block, reason?: string): void {
    const keyOf = (rows: GridRow[]) =>
      JSON.stringify(rows.map(row => row.cells.map(folded)));
    // A later page may repeat only the main row of the headings.
    const repeats = this.last?.headings.some(
      row => keyOf([row]) === keyOf(block.headings),
    );
    const { headings } = repeats && this.last ? this.last : block;
    const layout = this.byHeadings.get(keyOf(headings)) ?? this.layouts.length;
    this.byHeadings.set(keyOf(headings), layout);
    const first = layout === this.layouts.length;
    const all = (this.layouts[layout] ??= { headings, body: [] });
    block.body.forEach(row => all.body.push(row));
    this.tables.push({
      ...grid,
      rows: block.body,
      headings: first ? headings : undefined,
      layout,
      reason,
      skipped: !!reason,
    });
    if (block.translation) {
      this.leave(grid, [block.translation], 'The headings in another language');
    }
    this.last = reason || !headings[0] ? this.last : all;
  }

  addBlocks(grid: Grid, blocks: Block[], reason?: string): void {
    blocks.forEach((block, nth) => {
      const above = blocks[nth - 1]?.body.slice(-1) ?? [];
      const aside = headsSideList([...above, ...block.headings], above.length);
      this.add(
        nth ? { ...grid, caption: '' } : grid,
        block,
        reason ?? (aside ? NOT_A_CHECKLIST : undefined),
      );
    });
  }

  addUnder(grid: Grid, at: number, reason?: string): void {
    const top = topOfHeadings(grid.rows, at);
    const [above, below] = [grid.rows.slice(0, top), grid.rows.slice(top)];
    const again = titleBlockAgain(above, below);
    this.leave(grid, above, 'Above the headings');
    this.addBlocks(
      grid,
      blocksOf(below.filter(row => !again.has(row))),
      reason,
    );
    this.leave(grid, [...again], 'The title block again');
  }
}

/** Finds the headings in each grid, and what their columns hold. */
export function* planTables(
  fileName: string,
  grids: Grid[],
): Steps<ImportPlan> {
  const planner = new Planner();
  const lastTable = grids
    .filter(({ prose, rows }) => !prose && !rows.slice(0, 1).some(isSigningRow))
    .at(-1);
  yield;
  const split = grids.flatMap(grid => splitRegisters(grid, grid === lastTable));
  yield;
  const parts = reshaped(split);
  yield;
  const found = parts.map(grid =>
    findHeadings(
      grid.prose || grid.margin || grid.registerHeadings ? [] : grid.rows,
      headsSideList,
    ),
  );
  const best = found.reduce((most, { score }) => Math.max(most, score), 0);
  const headless = best === 0 && !parts.some(grid => grid.registerHeadings);
  for (const [index, grid] of parts.entries()) {
    yield;
    const { at = -1, score = 0 } = found[index] ?? {};
    const headings = grid.rows[at];
    const hidden = grid.hidden ? 'A hidden sheet' : undefined;
    const aside =
      SIDE_SHEET.test(grid.caption) || SIDE_TITLE.test(grid.caption);
    const { last } = planner;
    const carried = last && !grid.prose && carriedOn(grid, last);
    if (grid.prose || grid.margin) {
      planner.leave(grid, grid.rows, 'Not in the checklist’s table');
    } else if (grid.registerHeadings) {
      const reason =
        hidden ?? (aside && best > 0 ? NOT_A_CHECKLIST : undefined);
      const register = registerHeadings(grid.registerHeadings);
      planner.tables.push({ ...grid, register, reason, skipped: !!reason });
    } else if (carried) {
      planner.addBlocks(grid, blocksOf(carried, last));
    } else if (
      headings &&
      // A title block or a key has a heading or two in common with the checklist.
      (score >= best * 0.45 || isChecklistHeadings(headings))
    ) {
      const kept = /\b(register|log)$/i.test(grid.caption);
      const beside = score < best && (aside || kept);
      planner.addUnder(
        grid,
        at,
        hidden ?? (beside ? NOT_A_CHECKLIST : undefined),
      );
    } else if (headless) {
      planner.add(grid, { headings: [], body: grid.rows }, hidden);
    } else {
      planner.leave(grid, grid.rows, 'No checklist headings');
    }
  }
  yield;
  captionFromTitles(planner.tables);
  const key = readKey(grids);
  yield;
  return {
    fileName,
    tables: planner.tables.filter(
      table => table.rows[0] ?? table.register ?? table.headings?.[0],
    ),
    layouts: planner.layouts.map(block => columnsOf(block, key)),
    key,
  };
}

/** For choosing a text file's separator: its headings, or failing that its width. */
export const meritOfRows = (rows: GridRow[]) =>
  findHeadings(rows).score +
  rows.filter(row => row.cells.length > 1).length / (rows.length + 1) / 10;
