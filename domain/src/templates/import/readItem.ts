import type { ChecklistItem } from '../../itp';
import { readNumber, sameValue } from '../../records';
import { narrowed, oneLine } from '../files/grid';
import { NOTE_NAMES } from '../tidying';
import { asksForPhoto, isMethod, isNo, isYes } from './codes';
import { quoted, type OnDoubt } from './remarks';
import type { RoleRow } from './roleRow';

function needsPhoto(row: RoleRow, onDoubt: OnDoubt): boolean {
  const cells = row.all('photo').filter(cell => !isNo(cell));
  const asked = cells.some(
    cell => isYes(cell) || asksForPhoto(cell) || /^[1-9]$/.test(cell),
  );
  if (!asked && cells[0]) {
    onDoubt(`${quoted(cells[0])} is not yes or no, so no photo is required.`);
  }
  return asked || row.all('records').some(asksForPhoto);
}

/** "65", "65mm" or "≥ 65 mm". */
const LIMIT =
  /^(?:[≥≤]|[<>]=)? ?(.*?)(?:(?<=\d) ?([a-zµμ°%][a-zµμ°%/²³]{0,5}))?$/is;

function measurementOf(row: RoleRow, onDoubt: OnDoubt) {
  let unit = oneLine(row.all('unit').find(cell => !isNo(cell)) ?? '');
  const [min = null, max = null] = (['min', 'max'] as const).map(role => {
    const cell = row.all(role).find(one => !/^([-–—]|n\/?a)$/i.test(one)) ?? '';
    const [column = -1] = row.layout.with(role);
    unit ||= cell && (row.layout.columns[column]?.unit ?? '');
    const [, digits = '', own = unit] = LIMIT.exec(narrowed(cell)) ?? [];
    const limit = readNumber(digits);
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

/** Adds what cells say of who, how, how often and what is kept, each thing once. */
function addNotes(item: ChecklistItem, row: RoleRow): ChecklistItem {
  for (const note of NOTE_NAMES) {
    const cells = said(row.all(note));
    const long = note === 'method' || note === 'records';
    const joint = long ? '\n' : '; ';
    if (cells.length > 0) {
      const lines = [item[note] ?? '', ...cells].flatMap(text =>
        text.replace(/^• /gm, '').split(long ? joint : /\n|; /),
      );
      item[note] = [...new Set(lines)].filter(Boolean).join(joint);
    }
  }
  return item;
}

/** One item, or one for each line of a cell that is nothing but a list. */
export function itemsOfRow(
  row: RoleRow,
  id: string,
  onDoubt: OnDoubt,
): ChecklistItem[] {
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
  return texts.map((text, at) =>
    addNotes({ id: `${id}.${at}`, text, ...details }, row),
  );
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
  addNotes(item, row);
  const measurement = measurementOf(row, onDoubt);
  item.measurement ??= measurement;
  if (measurement && !sameValue(measurement, item.measurement)) {
    onDoubt('The item above has limits already, so these were left out.');
  }
}
