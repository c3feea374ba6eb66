import { columnLetter, oneLine } from '../files/grid';
import { POINT_MARK } from './codes';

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
    .replace(/( ?[-–(,] ?| )cont(inued|['’]?d)?\.?\)?$|:$/i, '')
    .trim();
  return title || whole;
}

/** Among items, only "Slab ITP" or "Inspection and test plan: slab" is the document's title, and not "ITP signed". */
export const isDocumentTitle = (text: string) =>
  text.length <= 120 &&
  /^(itp ?[-–:]|inspection (and|&) test plan( ?[-–:(]|$| for ))|^(?!(sign|close|complete|submit|approve|review|check)\b)\S.* (itp|inspection (and|&) test plan)$/i.test(
    text,
  );
