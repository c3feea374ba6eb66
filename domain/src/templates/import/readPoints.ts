import { partiesWith, type ItemPoint, type PointCode } from '../../itp';
import { mergedPoints } from '../points';
import { decoded, type CodeKey } from './codeKey';
import { codesInText, codesOf, isCodes, isNo, isYes } from './codes';
import type { ColumnRole } from './column';
import { isOutsideRole, namesIn } from './partyNames';
import { isHoldCode, quoted, type OnDoubt } from './remarks';
import type { RoleRow } from './roleRow';

const TICKED: Partial<Record<ColumnRole, PointCode>> = {
  hold: 'H',
  witness: 'W',
  review: 'R',
  surveillance: 'S',
};

const forEach = (names: readonly string[], codes: PointCode[]): ItemPoint[] =>
  (names.length > 0 ? names : ['']).map(party => ({ party, codes }));

/** "H (Engineer)", or a line for each party, as in "Builder: W" and "Client: H". */
function namedPoints(cell: string, codes: PointCode[]): ItemPoint[] {
  const parts = cell.split(/[\n;]|(?<=[a-z)]{3}) ?[,/] /i);
  return parts.length > 1 && parts.every(part => codesOf(part).length > 0)
    ? parts.flatMap(part => forEach(namesIn(part), codesOf(part)))
    : forEach(namesIn(cell), codes);
}

/** A column headed "Hold point" holds ticks, codes, or the name of who releases it. */
function codesOfTick(cell: string, code: PointCode): PointCode[] {
  const codes = codesOf(cell);
  if (isYes(cell)) {
    return [code];
  }
  if (isCodes(cell) || codes.length > 0) {
    return codes;
  }
  return isNo(cell) ? [] : [code];
}

function codesOfCell(cell: string, party: string, onDoubt: OnDoubt) {
  const codes = codesOf(cell);
  const ticked = /^(y|yes|true|[✓✔☑])$|^(mandatory|critical)\b/i.test(cell);
  if (codes.length === 0 && ticked && !party) {
    onDoubt(
      `${quoted(cell)} does not say hold or witness, so it was read as a hold point.`,
    );
    return ['H' as const];
  }
  const approves = /^(ap?|approv\w+( point)?|x)$/i.test(cell);
  if (codes.length === 0 && !isNo(cell) && (approves || !isCodes(cell))) {
    onDoubt(
      `${quoted(cell)} is not a code for a hold or witness point, so it was read as neither.`,
      true,
    );
  }
  return codes;
}

/** Columns of other things may still say "HOLD POINT". */
const REMARKS = [
  'ignore',
  'method',
  'frequency',
  'records',
  'responsible',
] as const;

function codesInWords(row: RoleRow, onDoubt: OnDoubt): PointCode[] {
  const remarked = REMARKS.flatMap(role => row.own(role)).flatMap(cell => {
    const codes = codesInText(cell);
    if (codes.length > 0) {
      const point = codes.includes('H') ? 'hold' : 'witness';
      onDoubt(`${quoted(cell)} was read as a ${point} point.`);
    }
    return codes;
  });
  return [
    ...remarked,
    ...[row.lone?.text ?? row.item, ...row.all('criteria')].flatMap(
      codesInText,
    ),
    ...row
      .all('number')
      .filter(cell => /^[hw]p\W?\d*$/i.test(cell))
      .flatMap(codesOf),
  ];
}

const MENTIONS_HOLD =
  /(?<!\b(no|not an?|previous|above|the|all|any) )\bhold[ -]?point\b(?! (is |has been |was )?(released?|register))/i;

/** Says so where a row that is not held has words or a code that might hold it. */
function doubtUnheld(row: RoleRow, onDoubt: OnDoubt): void {
  const { cells } = row.source;
  const cell = cells.find((text, at) => {
    const { role = 'ignore', rates } = row.layout.columns[at] ?? {};
    return (
      MENTIONS_HOLD.test(text) ||
      (role !== 'number' && role !== 'stage' && !rates && isHoldCode(text))
    );
  });
  if (cell) {
    onDoubt(`${quoted(cell)} was not read as a hold point.`, true);
  }
}

/** Where nobody is named for a hold, an outside party that is responsible for the row releases it. */
function releasersOf(row: RoleRow, points: readonly ItemPoint[]): string[] {
  const named = row.all('releaser').flatMap(namesIn);
  return named.length > 0 || partiesWith('H', [{ points }]).some(Boolean)
    ? named
    : row.all('responsible').flatMap(namesIn).filter(isOutsideRole);
}

/** Each party's H, W, R and S on a row. */
export function pointsOfRow(
  row: RoleRow,
  key: CodeKey,
  onDoubt: OnDoubt,
): ItemPoint[] {
  const inColumns = row.layout.columns.flatMap(({ role, party }, at) => {
    const ticked = TICKED[role];
    const text =
      ticked || role === 'point' || role === 'party' ? row.at(at) : '';
    if (!text) {
      return [];
    }
    const cell = ticked && isYes(text) ? text : decoded(text, key);
    const own = role === 'point' ? '' : party;
    const codes = ticked
      ? codesOfTick(cell, ticked)
      : codesOfCell(cell, own, onDoubt);
    return own || cell.length < 3
      ? [{ party: own, codes }]
      : namedPoints(cell, codes);
  });
  const said = codesInWords(row, onDoubt).filter(
    code => !inColumns.some(point => point.codes.includes(code)),
  );
  const found = [...inColumns, { party: '', codes: said }];
  const held = found.some(point => point.codes.includes('H'));
  if (!held) {
    doubtUnheld(row, onDoubt);
  }
  const releasers = held ? releasersOf(row, found) : [];
  return mergedPoints(
    releasers.length > 0
      ? [
          ...found.map(({ party, codes }) => ({
            party,
            codes: codes.filter(code => party || code !== 'H'),
          })),
          ...forEach(releasers, ['H']),
        ]
      : found,
  );
}
