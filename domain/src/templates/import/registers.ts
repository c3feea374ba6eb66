import type { ColumnKind, TableColumn } from '../../itp';
import { blankColumn } from '../blanks';
import {
  filledCells,
  narrowed,
  oneLine,
  onlyText,
  type Grid,
  type GridRow,
} from '../files/grid';
import { headingStacks } from './blocks';
import { isLetterCodes, isNumbering } from './codes';
import { headsSomething, hintOf, isChecklistHeadings } from './headings';
import { UNITS } from './limitsInText';
import { isRole } from './partyNames';
import { couldBeTitle, isSigningRow } from './rowKinds';
import { headsSideList } from './sideTables';

const UNIT = `${UNITS}|min|s|sec|hr|h|g|no\\.? off`;
const BRACKETED_UNIT = new RegExp(` ?[([](${UNIT})[)\\]]`, 'i');
const TRAILING_UNIT = new RegExp(
  `[ ,]+(mm|m[23²³]|%|°C|[kM]Pa|kN|kg|t\\/m[3³])$`,
);

/** "Volume (m3)" is a volume, in m3. */
export function labelAndUnit(heading: string) {
  const text = narrowed(oneLine(heading)).replace(/ ?:$/, '');
  const found = BRACKETED_UNIT.exec(text) ?? TRAILING_UNIT.exec(text);
  const label = found ? text.replace(found[0], '').trim() : text;
  return label ? { label, unit: found?.[1] ?? '' } : { label: text, unit: '' };
}

/** The first that matches a heading wins. */
const KINDS: readonly (readonly [ColumnKind, RegExp])[] = [
  ['text', /\b(no|number|id|ref|by|type|date ?(\/|&|and) ?time)\b|#/i],
  ['photo', /\b(photo\w*|pictures?)\b/i],
  ['date', /\bdate\b|\bdd\//i],
  ['number', /\b(elapsed|duration|minutes)\b/i],
  ['time', /\btimes?\b|\bhh:|^(batched|arriv(ed|al)|start|finish)$/i],
  [
    'number',
    /\b(slump|volume|temp(erature)?|strength|density|moisture|depth|thickness|length|pressure|reading|quantity|qty|torque|\d+[ -]?days?)\b|%/i,
  ],
];

export function columnOfHeading(heading: string): Omit<TableColumn, 'id'> {
  const { label, unit } = labelAndUnit(heading);
  const named = KINDS.find(([, pattern]) => pattern.test(label))?.[0];
  const kind = unit ? 'number' : (named ?? 'text');
  const days = Number(/\b(\d{1,3})[ -]?days?\b/i.exec(label)?.[1]);
  return {
    ...blankColumn(),
    label,
    kind,
    unit,
    total:
      kind === 'number' &&
      /\b(volume|quantity|qty|tonnes|load size)\b/i.test(label) &&
      !/\b(cumulative|progressive|total|running)\b/i.test(label),
    laterDays: kind === 'number' && days > 0 ? days : null,
  };
}

/** Each column's heading, read from the top down, as in "Time batched". */
export const registerHeadings = (headings: readonly GridRow[]) =>
  headingStacks(headings).map(stack =>
    oneLine(
      stack
        .map((part, at) => (at > 0 && IS_UNIT.test(part) ? `(${part})` : part))
        .join(' '),
    ),
  );

const IS_UNIT = new RegExp(`^(${UNIT})$`, 'i');

/** What a blank form has in the rows that are to be filled in. */
const PRINTED =
  /^([-–—:/☐□_.\s]*|false|[☐□\s]*(y(es)?|p(ass)?)[☐□\s/]+(no?|f(ail)?)[☐□\s]*(\/ ?n\/?a)?|[:\s]*am ?\/ ?pm|totals?\b.*|e\.?g\b.*|#(div\/0!|n\/a|value!))$/i;

const isUnfilled = ({ cells }: GridRow) =>
  /^\(?e(\.?g|xample)\b/i.test(cells.find(Boolean) ?? '') ||
  cells.every(
    (cell, at) =>
      PRINTED.test(cell) ||
      IS_UNIT.test(cell) ||
      /^0([.:]0+)?$/.test(cell) ||
      (at === cells.findIndex(Boolean) &&
        isNumbering(cell.replace(/^(truck|load|test|sample) /i, ''))),
  );

const isLabels = (row: GridRow) =>
  filledCells(row).every(
    cell =>
      cell.length <= 60 &&
      !/:$|_{3}|[?.]$/.test(cell.replace(/\b(no|ref|temp|vol)\.$/i, '')) &&
      !/^[\d\W]+$/.test(cell.replace(/[#%]/, 'x')),
  );

const dividesColumns = (top: GridRow, row: GridRow | undefined) =>
  row?.number === top.number + 1 &&
  isLabels(row) &&
  (!!row.carried ||
    (!row.cells[0] &&
      (row.cells.some((cell, at) => cell && !top.cells[at]) ||
        filledCells(row).every(cell =>
          IS_UNIT.test(cell.replace(/[()]/g, '')),
        ))));

/** Whether headings are of things to be noted down, and not of a checklist, a signature block or a list. */
function headsRegister(grid: Grid, at: number, headings: GridRow[]): boolean {
  const [top] = headings;
  const cells = registerHeadings(headings).filter(Boolean);
  if (
    !top ||
    cells.length < 3 ||
    !isLabels(top) ||
    isSigningRow(top) ||
    headsSideList(grid.rows, at) ||
    isNumbering(cells[0] ?? '') ||
    cells.some(cell => hintOf(cell) === 'money') ||
    headings.some(row => row.cells.some(isLetterCodes))
  ) {
    return false;
  }
  const typed = cells.filter(one => columnOfHeading(one).kind !== 'text');
  const titled = [grid.caption, onlyText(grid.rows[at - 1])].some(title =>
    /\b(register|record|log)\b/i.test(title),
  );
  if (isChecklistHeadings(top)) {
    const pointed = cells.some(cell =>
      /\b(hold|witness|h ?\/ ?w|stage)\b/i.test(cell),
    );
    return !pointed && (titled || typed.length > 1);
  }
  const ruled = grid.height !== undefined && !cells.some(isRole);
  return ruled || typed.length + Number(titled) > 1;
}

/** The headings that start at this row and the unfilled rows under them, if they are those of an empty register. */
function registerAt(grid: Grid, at: number, last: boolean) {
  const { rows, height } = grid;
  const [top, above] = [rows[at], rows[at - 1]];
  const apart = !above || !top || above.number < top.number - 1;
  if (!top || onlyText(top) || !(apart || at < 30 || onlyText(above))) {
    return undefined;
  }
  let end = dividesColumns(top, rows[at + 1]) ? at + 2 : at + 1;
  const headings = rows.slice(at, end);
  while (rows[end] && isUnfilled(rows[end] ?? top)) {
    end++;
  }
  const next = rows[end];
  const lastHeading = headings.at(-1)?.number ?? 0;
  const empty = (next?.number ?? (height ?? Infinity) + 1) - lastHeading - 1;
  // Labels over one row of boxes are a title block, if more is to come.
  if ((empty < 2 && (next || !last)) || !headsRegister(grid, at, headings)) {
    return undefined;
  }
  // On a sheet, nothing but words tells a register from a title block, or from the last item.
  const alone =
    (apart ||
      !!onlyText(above) ||
      !rows.slice(0, 100).slice(0, at).some(headsSomething)) &&
    !rows.slice(end, end + 100).some(isChecklistHeadings) &&
    (!next ||
      !!onlyText(next) ||
      isLabels(next) ||
      next.cells.join().includes(':'));
  const spaced =
    top.cells.length > filledCells(top).length * 1.5 &&
    !top.spans &&
    !headings[1];
  return alone && !spaced ? { headings, end } : undefined;
}

export interface RegisterGrid extends Grid {
  /** Set where the rows are those of an empty register, under these. */
  registerHeadings?: GridRow[];
}

/** Takes each empty register out of a grid, as a grid of its own. `last` says that no table but signatures follows. */
export function splitRegisters(grid: Grid, last: boolean): RegisterGrid[] {
  const parts: RegisterGrid[] = [];
  const { rows } = grid;
  let from = 0;
  for (let at = 0; at < rows.length && !grid.prose && !grid.margin; at++) {
    const found = registerAt(grid, at, last);
    if (found) {
      const above = at > from ? onlyText(rows[at - 1]) : '';
      const title =
        /^\w[^=]+$/.test(above) && couldBeTitle(above, false) ? above : '';
      parts.push(
        { ...grid, rows: rows.slice(from, title ? at - 1 : at) },
        {
          ...grid,
          caption: title || grid.caption,
          registerHeadings: found.headings,
          rows: rows.slice(at + found.headings.length, found.end),
        },
      );
      from = found.end;
      at = from - 1;
    }
  }
  return [
    ...parts,
    { ...grid, caption: from ? '' : grid.caption, rows: rows.slice(from) },
  ].filter((part: RegisterGrid) => part.rows[0] ?? part.registerHeadings);
}
