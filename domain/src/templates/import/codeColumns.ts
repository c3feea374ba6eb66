import {
  codesOf,
  isCodes,
  isLetterCodes,
  isMethod,
  isNumbering,
  isPointCodes,
  pointOfCodes,
} from './codes';
import {
  headed,
  isEmpty,
  isTicks,
  mostly,
  type Column,
  type ColumnRole,
} from './column';
import { hintOf, TEXT_HINTS } from './headings';
import { isRole, namesIn, partyOfHeadings } from './partyNames';

const stopsWork = (cell: string) => pointOfCodes(codesOf(cell)) !== 'none';

/** Codes, perhaps with a few words: "H", "S w/ photos", "Hold – Engineer". */
const isCoded = (cell: string) =>
  isCodes(cell) ||
  (cell.length < 60 && isPointCodes(cell.split(/[ \n]/)[0] ?? ''));

const hasPoints = (column: Column) =>
  mostly(column, isCoded) &&
  column.values.some(cell => isCoded(cell) && stopsWork(cell));

/** The role of a column of H, W, R and S, or of ticks for one of them. */
export function roleOfCodes(column: Column): ColumnRole | undefined {
  const { hint, at, party, headings } = column;
  const [lowest = ''] = headings;
  if (hint === 'hold' || hint === 'witness') {
    // A firm's name over its codes may itself be under "Hold points".
    return hintOf(lowest) !== hint && hasPoints(column) ? 'point' : hint;
  }
  if (/^(r|s|review|surveillance)( point)?$/i.test(lowest) && isTicks(column)) {
    return /^r/i.test(lowest) ? 'review' : 'surveillance';
  }
  if (hint === 'point') {
    const coded =
      isEmpty(column) ||
      mostly(column, cell => cell.length <= 4 || isCodes(cell)) ||
      column.values.some(cell => cell.length < 60 && stopsWork(cell));
    const said = column.values.some(isPointCodes);
    if (!said && mostly(column, isMethod)) {
      return 'method';
    }
    const asks = headed(column, /\b(points?|hold|hp?)\b/i);
    return (isTicks(column) ? asks : coded) ? 'point' : 'ignore';
  }
  if (
    hint === 'party' &&
    party &&
    column.values.some(cell => isLetterCodes(cell) && stopsWork(cell))
  ) {
    return 'point';
  }
  // A firm's name may hold any word. H is also a high risk, and S1 a drawing.
  const plain = !hint || hint === 'party' || TEXT_HINTS.includes(hint);
  const lettered = !!party && mostly(column, cell => /^\D+$/.test(cell));
  return hasPoints(column) &&
    hint !== 'other' &&
    (plain || lettered) &&
    !(at === 0 && mostly(column, isNumbering))
    ? 'point'
    : undefined;
}

/** Whether an empty column is headed as a party's would be. */
const awaitsCodes = (column: Column) =>
  column.role === 'ignore' &&
  isEmpty(column) &&
  !['answer', 'other'].includes(column.hint ?? 'party') &&
  (isRole(column.party) ||
    (column.party.includes(' ') && namesIn(column.party)[0] === column.party));

/** Tells the parties' columns of codes from a plan's one column of them. A party may only review, or have no codes at all. */
export function settleParties(columns: Column[]): void {
  const coded = columns.filter(one => one.role === 'point');
  const reviewing = columns.filter(
    one =>
      ['ignore', 'responsible'].includes(one.role) &&
      one.party &&
      one.hint !== 'other' &&
      mostly(one, isCodes) &&
      one.values.some(isPointCodes),
  );
  const found = [...coded, ...reviewing].filter(one => one.party);
  const beside = (column: Column) =>
    found.some(
      ({ at, headings }) =>
        (headings.length > 1 && headings.at(-1) === column.headings.at(-1)) ||
        columns
          .slice(Math.min(at, column.at), Math.max(at, column.at) + 1)
          .every(one => found.includes(one) || awaitsCodes(one)),
    );
  const idle = columns.filter(
    one =>
      one.role === 'ignore' &&
      one.party &&
      one.hint !== 'answer' &&
      isEmpty(one) &&
      !found.some(other => other.party === one.party) &&
      beside(one),
  );
  const others = [...reviewing, ...idle];
  const all = [
    ...coded,
    ...others.filter(
      one => coded.length + others.length > 1 || isRole(one.party),
    ),
  ];
  for (const column of all) {
    const named = all.length > 1 || namesIn(column.party).some(isRole);
    column.role = column.party && named ? 'party' : 'point';
  }
  for (const column of columns) {
    const ticked = ['hold', 'witness', 'review', 'surveillance'];
    const [, ...upper] = column.headings;
    if (ticked.includes(column.role) && !isRole(column.party)) {
      column.party = partyOfHeadings(upper);
    }
  }
}
