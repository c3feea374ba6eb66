import { unitOfLabel } from '../../records';
import { narrowed, type GridRow } from '../files/grid';
import { roleOfCodes, settleParties } from './codeColumns';
import { decoded, type CodeKey } from './codeKey';
import { isMethod, isNumbering, isTick } from './codes';
import {
  headed,
  isEmpty,
  isTicks,
  mostly,
  type Column,
  type ColumnReading,
  type ColumnRole,
} from './column';
import { hintOf, TEXT_HINTS } from './headings';
import { namesIn, partyOfHeadings } from './partyNames';

/** Enough rows to tell what a column holds. */
const SAMPLE_ROWS = 2000;

/** 1, 1.1, 1.2 or A, A1, A2. With no bare letter among them, S1 and S2 are drawings. */
const countsRows = (column: Column) =>
  mostly(column, cell => /^\d+(\.\d+)*\.?$/.test(cell)) ||
  (mostly(column, isNumbering) && /^A\.?$/.test(column.values[0] ?? ''));

/** The role that needs no other column to decide. */
function roleAlone(column: Column): ColumnRole {
  const { hint, at } = column;
  const coded = roleOfCodes(column);
  if (coded) {
    return coded;
  }
  if (isTicks(column) && hint !== 'photo') {
    // "Critical stage?" is a certifier's hold point. Other ticks are answers.
    return hint === 'stage' && headed(column, /critical|mandatory/i)
      ? 'hold'
      : 'ignore';
  }
  if (
    headed(column, /\b(releas|approv|authori[sz])/i) &&
    mostly(column, cell => namesIn(cell).length > 0)
  ) {
    return 'releaser';
  }
  switch (hint) {
    case 'reference':
      return at === 0 && countsRows(column) ? 'number' : hint;
    case 'number':
      // "No" is an answer too.
      return at > 1 && !mostly(column, isNumbering) ? 'ignore' : hint;
    case 'party':
      return mostly(column, cell => /[a-z]/i.test(cell) && !/_|:$/.test(cell))
        ? 'responsible'
        : 'ignore';
    case 'evidence':
      return 'records';
    case 'stage':
    case 'criteria':
    case 'method':
    case 'frequency':
    case 'photo':
    case 'unit':
    case 'min':
    case 'max':
      return hint;
    case 'answer':
    case 'other':
    case 'money':
      return 'ignore';
    default:
      if (mostly(column, isMethod) && TEXT_HINTS.includes(hint ?? 'other')) {
        return 'method';
      }
      return at < 2 && mostly(column, isNumbering) ? 'number' : 'ignore';
  }
}

/** Whether one of its cells stands for several of the other's. */
function groups(column: Column, items: Column): boolean {
  const beside = column.values.filter((_, row) => items.values[row]);
  const runs = beside.filter((cell, row) => cell && cell !== beside[row - 1]);
  return runs.length < beside.length * 0.85;
}

const rank = ({ hint }: Column) =>
  hint === 'point' ? 1 : TEXT_HINTS.indexOf(hint ?? 'other');

/** "Item", "Activity" and "Description" each mean several things. Their cells and their neighbours say which. */
function settleText(columns: Column[], sectioned: boolean): void {
  const has = (role: ColumnRole) => columns.some(one => one.role === role);
  const unsettled = columns.filter(
    one => one.role === 'ignore' && rank(one) >= 0 && !mostly(one, isTick),
  );
  const ranked = [...unsettled].sort(
    (a, b) => Number(isEmpty(a)) - Number(isEmpty(b)) || rank(a) - rank(b),
  );
  const item =
    ranked.find(
      one => !ranked.some(next => next.at > one.at && groups(one, next)),
    ) ??
    columns.find(
      one =>
        !one.hint &&
        one.role === 'ignore' &&
        mostly(one, cell => cell.includes(' ')),
    ) ??
    columns.find(
      one =>
        ['method', 'frequency', 'reference'].includes(one.role) &&
        headed(one, /^(activity|item|description|task|check)\b/i),
    ) ??
    columns.filter(one => one.role === 'stage')[1] ??
    columns.find(
      one =>
        one.role === 'stage' &&
        headed(one, /\b(operation|activity|process|task|item)\b/i),
    ) ??
    columns.find(one => one.role === 'criteria');
  if (!item) {
    return;
  }
  item.role = 'item';
  for (const column of unsettled.filter(one => one !== item)) {
    if (column.at < item.at) {
      const titlesOnly = column.values.every(
        (cell, row) => !cell || !item.values[row],
      );
      column.role =
        !has('stage') && (titlesOnly || !sectioned) ? 'stage' : 'item';
    } else if (column.hint === 'requirement' || !has('criteria')) {
      column.role = column.hint === 'activity' ? 'ignore' : 'criteria';
    }
  }
}

/** A Stage column of numbers is only numbering where another column gives each stage's name. */
function settleStageNumbers(columns: Column[]): void {
  const stages = columns.filter(one => one.role === 'stage');
  const numbered = stages.filter(one => mostly(one, isNumbering));
  const starts = ({ values }: Column) =>
    values.map((cell, row) => !!cell && cell !== values[row - 1]).join();
  const names = columns
    .filter(one => one.role === 'ignore' && rank(one) >= 0)
    .slice(0, -1);
  for (const column of numbered) {
    if (
      numbered.length < stages.length ||
      names.some(
        one => one.hint === 'activity' && starts(one) === starts(column),
      )
    ) {
      column.role = 'number';
    }
  }
}

/** After the items and their criteria, "Verification" says what proves them. */
function settleVerification(columns: Column[]): void {
  const criteria = columns.findIndex(one => one.role === 'criteria');
  const before = columns.filter(
    one => one.at < criteria && one.role === 'ignore' && rank(one) >= 0,
  );
  for (const column of columns.slice(criteria + 1)) {
    if (
      column.role === 'ignore' &&
      headed(column, /^verification$/i) &&
      before.some(one => !groups(one, column))
    ) {
      column.role = 'records';
    }
  }
}

/** What each column holds, from its heading and its cells. `headings` gives each column's, lowest first. */
export function assignColumns(
  headings: readonly (readonly string[])[],
  body: readonly GridRow[],
  key: CodeKey,
): ColumnReading[] {
  const sample = body.slice(0, SAMPLE_ROWS);
  const wordy = (row: GridRow) => row.cells.filter(Boolean).length > 1;
  const full = sample.some(wordy) ? sample.filter(wordy) : sample;
  const columns = headings.map((stack, at): Column => {
    const column: Column = {
      at,
      headings: stack,
      hint: stack.map(hintOf).find(Boolean),
      party: partyOfHeadings(stack),
      values: full.map(({ cells }) =>
        at > 1 ? decoded(cells[at] ?? '', key) : (cells[at] ?? ''),
      ),
      role: 'ignore',
    };
    return { ...column, role: roleAlone(column) };
  });
  settleStageNumbers(columns);
  settleParties(columns);
  settleVerification(columns);
  settleText(columns, sample[0] !== full[0]);
  if (!columns.some(one => one.role === 'min' || one.role === 'max')) {
    // With no limits beside it, a unit is as likely to be an apartment.
    columns
      .filter(one => one.role === 'unit')
      .forEach(one => (one.role = 'ignore'));
  }
  return columns.map(({ role, party, hint, headings: own }) => ({
    role,
    party,
    rates: hint === 'other',
    unit: own.map(narrowed).map(unitOfLabel).find(Boolean) ?? '',
  }));
}
