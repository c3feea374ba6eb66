import type { ChecklistItem } from '../../itp';
import { newId, readNumber } from '../../records';
import type { StagePoint } from '../blanks';
import { oneLine } from '../files/grid';
import {
  asksForPhoto,
  isCodes,
  isMethod,
  isNo,
  isYes,
  pointInText,
  pointOfCodes,
  strongest,
} from './codes';
import type { RoleRow } from './roleRow';

/** Takes something that the importer had to guess at. */
export type OnDoubt = (doubt: string) => void;

const quoted = (cell: string) => `“${oneLine(cell).slice(0, 60)}”`;

/** A column headed "Hold point" holds ticks, codes, or the name of who releases it. */
function pointOfTick(cell: string, point: StagePoint): StagePoint {
  if (isYes(cell)) {
    return point;
  }
  if (isCodes(cell) || pointOfCodes(cell) !== 'none') {
    return pointOfCodes(cell);
  }
  return isNo(cell) ? 'none' : point;
}

function pointOfCell(cell: string, onDoubt: OnDoubt): StagePoint {
  const point = pointOfCodes(cell);
  if (
    point === 'none' &&
    /^(y|yes|true|[✓✔☑])$|^(mandatory|critical)\b/i.test(cell)
  ) {
    onDoubt(
      `${quoted(cell)} does not say hold or witness, so it was read as a hold point.`,
    );
    return 'hold';
  }
  if (point === 'none' && !isNo(cell) && !isCodes(cell)) {
    onDoubt(
      `${quoted(cell)} is not a code for a hold or witness point, so it was read as neither.`,
    );
  }
  return point;
}

/** A column that is not imported, such as Remarks, may still say "HOLD POINT". */
function pointOfRemark(cell: string, onDoubt: OnDoubt): StagePoint {
  const point = pointInText(cell);
  if (point !== 'none') {
    onDoubt(`${quoted(cell)} was read as a ${point} point.`);
  }
  return point;
}

export const pointOfRow = (row: RoleRow, onDoubt: OnDoubt) =>
  strongest(
    pointInText(row.lone?.text ?? row.item),
    ...row.all('criteria').map(pointInText),
    ...row
      .all('number')
      .filter(cell => /^[hw]p\W?\d*$/i.test(cell))
      .map(pointOfCodes),
    ...row.own('ignore').map(cell => pointOfRemark(cell, onDoubt)),
    ...row.all('point').map(cell => pointOfCell(cell, onDoubt)),
    ...row.all('hold').map(cell => pointOfTick(cell, 'hold')),
    ...row.all('witness').map(cell => pointOfTick(cell, 'witness')),
  );

function needsPhoto(row: RoleRow, onDoubt: OnDoubt): boolean {
  const cells = row.all('photo').filter(cell => !isNo(cell));
  const asked = cells.some(
    cell => isYes(cell) || asksForPhoto(cell) || /^[1-9]$/.test(cell),
  );
  if (!asked && cells[0]) {
    onDoubt(`${quoted(cells[0])} is not yes or no, so no photo is required.`);
  }
  return asked || row.all('evidence').some(asksForPhoto);
}

/** "65", "65mm" or "≥ 65 mm". */
const LIMIT =
  /^(?:[≥≤]|[<>]=)? ?(.*?)(?:(?<=\d) ?([a-zµμ°%][a-zµμ°%/²³]{0,5}))?$/is;

function measurementOf(row: RoleRow, onDoubt: OnDoubt) {
  let unit = oneLine(row.all('unit').find(cell => !isNo(cell)) ?? '');
  const [min = null, max = null] = (['min', 'max'] as const).map(role => {
    const cell = row.all(role).find(one => !/^([-–—]|n\/?a)$/i.test(one)) ?? '';
    const [, digits = '', own = unit] = LIMIT.exec(cell) ?? [];
    const limit = readNumber(digits.replace('−', '-'));
    if (typeof limit === 'string' || (unit && own !== unit)) {
      onDoubt(
        `The limit ${quoted(cell)} is not a plain number, so it was left out.`,
      );
      return null;
    }
    unit = own;
    return limit;
  });
  if (min !== null && max !== null && min > max) {
    onDoubt(
      `The lowest reading, ${min}, is above the highest, ${max}, so both were left out.`,
    );
    return { unit, min: null, max: null };
  }
  return unit || min !== null || max !== null ? { unit, min, max } : null;
}

const said = (cells: string[]) => cells.filter(cell => !/^[-–—]$/.test(cell));

/** A list's own bullets and numbers: the app numbers items itself. */
const LISTED =
  /^([•☐□▪·] ?|(\d{1,3}[.)]|\d{1,3}(\.\d{1,3})+\.?) (?=[A-Z][a-z]))/;

const BULLET = /^([•☐□▪·] ?|([-–*]|\(?(\d{1,2}|[a-z]|[ivx]{2,4})[.)]) )(?=\S)/;

/** One item, or one for each line of a cell that is nothing but a list. */
export function itemsOfRow(row: RoleRow, onDoubt: OnDoubt): ChecklistItem[] {
  const lines = row.item.split('\n');
  const texts =
    lines.length > 1 && lines.every(line => BULLET.test(line))
      ? lines.map(line => line.replace(BULLET, ''))
      : [(row.number ? '' : row.item.replace(LISTED, '')) || row.item];
  if (isMethod(row.item)) {
    onDoubt(
      `${quoted(row.item)} may say how to check, and not what. Check which column holds the items.`,
    );
  }
  const details = {
    criteria: said(row.all('criteria')).join('\n'),
    reference: oneLine(said(row.all('reference')).join('; ')),
    photoRequired: needsPhoto(row, onDoubt),
    measurement: measurementOf(row, onDoubt),
  };
  return texts.map(text => ({ id: newId(), text, ...details }));
}

/** Adds what a row that starts no item says about the item above it. */
export function extendItem(
  item: ChecklistItem,
  row: RoleRow,
  onDoubt: OnDoubt,
) {
  item.text = `${item.text} ${row.item}`.trim();
  const references = said(row.own('reference')).map(oneLine);
  item.criteria = [item.criteria, ...said(row.own('criteria'))]
    .filter(Boolean)
    .join('\n');
  item.reference = [...new Set([...item.reference.split('; '), ...references])]
    .filter(Boolean)
    .join('; ');
  item.photoRequired ||= needsPhoto(row, onDoubt);
}
