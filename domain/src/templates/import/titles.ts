import { columnLetter, filledCells, oneLine } from '../files/grid';
import { POINT_MARK } from './codes';
import type { ImportPlan } from './tables';

const NUMBERED =
  /^((stage|section|part|phase) (\d+|[a-z]) ?[-–—:.]|\d{1,3}(\.\d{1,3})* ?[):]|\d{1,3}(\.\d{1,3})* [-–—]|\d{1,3}(\.\d{1,3})*\.(?!\d)|\d{1,3}\.0 |([a-z]|[ivx]{2,4})([.)]| [-–—]) ) ?/i;

/** A stage's title without its number or "(Hold point)". `position` counts from 1. */
export function stageTitle(text: string, position: number): string {
  const whole = oneLine(text);
  if (/^\d+$/.test(whole)) {
    return `Stage ${whole}`;
  }
  const mark = POINT_MARK.exec(whole);
  const title = (mark?.index ? whole.replace(POINT_MARK, '') : whole)
    .replace(NUMBERED, '')
    .replace(
      new RegExp(
        `^(${position}|${columnLetter(Math.max(position - 1, 0))}) (?=[A-Z])`,
      ),
      '',
    )
    .replace(/ ?[-–(] ?cont(inued|'d|\.)?\)?$|:$/i, '')
    .trim();
  return title || whole;
}

/** Says what kind of document it is, and not what it is for. */
const GENERIC =
  /^(itp|checklist|inspection (and|&) test plan( \(itp\))?|cover|sep=.?)$/i;

/** The title above the checklist, or else the file's name. */
export function templateName({ tables, fileName }: ImportPlan): string {
  const first = tables.findIndex(t => t.layout !== undefined && !t.skipped);
  const place = tables[first]?.place;
  const before = tables.slice(0, Math.max(first, 0));
  const lines = [
    ...before.filter(table => table.place === place),
    ...before.filter(table => table.place !== place),
  ]
    .flatMap(table => table.rows.map(filledCells))
    .filter(cells => new Set(cells).size === 1)
    .map(([text = '']) => oneLine(text))
    .filter(text => text.length <= 120 && !GENERIC.test(text));
  return (
    lines.find(text => /\b(itp|checklist|test plan)\b/i.test(text)) ??
    (fileName
      .replace(/\.\w{2,4}$/, '')
      .replace(/_/g, ' ')
      .trim() ||
      'Imported ITP')
  );
}
