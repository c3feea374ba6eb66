import { dotted } from '../../records';
import { filledCells, oneLine, type Grid, type GridRow } from '../files/grid';
import { isKey } from './codeKey';
import { codesInText } from './codes';
import { headsSomething } from './headings';

/** Something to tell the admin about one row or column of their file. */
export interface ImportRemark {
  /** Such as "Sheet “ITP”, row 4". */
  where: string;
  text: string;
  reason: string;
  /** What was left out may be a hold point. */
  mayBeHold?: true;
}

/** Takes something that the importer had to guess at. */
export type OnDoubt = (doubt: string, mayBeHold?: boolean) => void;

export const quoted = (cell: string) => `“${oneLine(cell).slice(0, 60)}”`;

export function whereIs({ place, prose, margin }: Grid, { number }: GridRow) {
  if (margin) {
    return place;
  }
  return place ? `${place}${prose ? '' : ', row'} ${number}` : `Row ${number}`;
}

export const remark = (
  grid: Grid,
  row: GridRow,
  reason: string,
  mayBeHold = false,
): ImportRemark => ({
  where: whereIs(grid, row),
  text: oneLine(dotted(...filledCells(row))).slice(0, 300),
  reason,
  ...(mayBeHold && { mayBeHold }),
});

/** "H", "H, R", "HP2" or "Hold point (engineer)". */
export const isHoldCode = (cell: string) =>
  /^([wrs] ?[,/] ?)*(m?hp?|hold)( ?(point|pt))?[ -]?\d{0,2}\*?( ?[,/] ?[a-z]p?)*( ?\(.*\))?$/i.test(
    cell,
  );

/** Whether a row that is left out has a hold point's code or mark, other than as a heading or in a key. */
export function mayHold(row: GridRow): boolean {
  const cells = filledCells(row);
  return (
    cells.some(cell => isHoldCode(cell) || codesInText(cell).includes('H')) &&
    !isKey(cells) &&
    !headsSomething(row)
  );
}
