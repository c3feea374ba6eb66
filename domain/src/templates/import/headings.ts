import type { GridRow } from '../files/grid';
import { isCodes, wordsOf } from './codes';

/** What a heading suggests. `columns.ts` settles it against the cells below. */
export type Hint =
  | 'number'
  | 'stage'
  | 'check'
  | 'item'
  | 'activity'
  | 'requirement'
  | 'criteria'
  | 'reference'
  | 'point'
  | 'hold'
  | 'witness'
  | 'photo'
  | 'evidence'
  | 'unit'
  | 'min'
  | 'max'
  | 'party'
  | 'answer'
  | 'other'
  | 'money';

/** The first that matches a heading's words wins. */
const HINTS: readonly (readonly [Hint, RegExp])[] = [
  ['money', /\b(amount|price|invoice|cost|gst|balance|debit|credit)\b/],
  [
    'point',
    /\b(hold|h|hp)\b.*\b(witness|w|wp)\b|\b(witness|w|wp)\b.*\b(hold|h|hp)\b|^hwr?s?$/,
  ],
  [
    'answer',
    /\b(sign|signed|signoff|signatures?|initials?|dates?|released?|response|answer)\b/,
  ],
  ['hold', /\bhold(point)?s?\b|^hp?$/],
  ['witness', /\bwitness(point)?s?\b|^wp?$/],
  [
    'photo',
    /^(?!.*\b(records?|no|ref|number)\b).*\b(photo\w*|pictures?|pics?|images?)\b/,
  ],
  [
    'number',
    /^((item|step|line|row|check|activity|task|stage|s|sl|sr|serial|itp) )?(no|nr|num|number|id|seq)$|^item ref$/,
  ],
  [
    'criteria',
    /\b(criter\w+|accept[ae]nce|acceptable|tolerances?|expected|conformance requirements?)\b|^limits?$/,
  ],
  [
    'other',
    /\b(frequency|freq|method|methods|how|when|timing|equipment|risk|priority|severity|qty|quantity)\b/,
  ],
  ['evidence', /\b(records?|evidence|verifying|deliverables?)\b/],
  [
    'reference',
    /\b(refs?|refe?r+[ae]nces?|standards?|specs?|specifications?|clauses?|drawings?|dwgs?|documents?|docs?|ncc|nzs)\b/,
  ],
  [
    'party',
    /\b(by|who|responsib\w+|party|(sub)?contractor|sub|builder|engineer|client|superintendent|certifier|principal|consultant|supervisor|inspector|council|architect|subbie|foreman|surveyor|supt|pca)\b|^(s c|[smhp]c)$/,
  ],
  ['point', /\b(points?|type|codes?|key|level|intervention)\b/],
  [
    'answer',
    /^(yes|y|n a|na|ok|pass|fail|done|tick|checked|completed?|complies|compliant|conforms)\b|\b(results?|status|outcome|comments?|remarks?|notes?)\b/,
  ],
  ['unit', /^(units?|uom|unit of measure(ment)?)$/],
  ['min', /^(min|minimum|lowest|lower)( limit| value)?$/],
  ['max', /^(max|maximum|highest|upper)( limit| value)?$/],
  [
    'stage',
    /\b(stages?|phases?|sections?|category|group|heading|package|milestone)\b/,
  ],
  [
    'check',
    /\b(checks?|checklist|checked|checking|checkpoints?|questions?|inspect|inspected|verif\w+|characteristics?)\b|^what\b|^(?!.*activit).*\b(inspections?|tests?)\b/,
  ],
  [
    'item',
    /\b(items?|d[ei]scri\w+|desc|tasks?|details?|text)\b|\b(inspection|test) activit/,
  ],
  [
    'activity',
    /\b(activity|activities|operations?|process|steps?|works?|elements?|components?|area|trade)\b/,
  ],
  ['requirement', /\b(requirements?)\b/],
];

/** Words that headings are made of, besides those that give a hint alone. */
const JOINING = new Set(
  'a an and or of to be the for is what per if required req d needed name title applicable relevant controlling governing construction quality control qa qc itp head main site lot as pt reqd r s n value'.split(
    ' ',
  ),
);

export const TEXT_HINTS: readonly Hint[] = [
  'check',
  'item',
  'activity',
  'requirement',
];

const hintOfWords = (words: string) =>
  HINTS.find(([, pattern]) => pattern.test(words))?.[0];

/** "photoRequired" and "PHOTO_REQUIRED" are "photo required". */
const headingWords = (cell: string) =>
  wordsOf(cell.replace(/([a-z])([A-Z][a-z])/g, '$1 $2'));

const unbracketed = (cell: string) => cell.replace(/\([^()]*\)/g, ' ');

export function hintOf(cell: string): Hint | undefined {
  if (cell.length > 120) {
    return undefined;
  }
  if (/^((item|step) ?)?(#|№)$/i.test(cell)) {
    return 'number';
  }
  const whole = hintOfWords(headingWords(cell).join(' '));
  return whole === 'point'
    ? whole
    : (hintOfWords(headingWords(unbracketed(cell)).join(' ')) ?? whole);
}

/** "Acceptance criteria" is only a heading; "Check cover to steel" merely has a heading's word in it. */
export const isOnlyHeading = (cell: string) =>
  !/\d|:$/.test(unbracketed(cell).trim()) &&
  headingWords(unbracketed(cell)).every(
    word => JOINING.has(word) || hintOfWords(word),
  );

export const namesText = (cell: string) =>
  TEXT_HINTS.includes(hintOf(cell) ?? 'other');

/** Hints that only a checklist's headings give. */
const TELLING: readonly Hint[] = ['check', 'criteria', 'hold', 'witness'];

const TICK = /^(y|yes|n|no|n\/?a|ok|pass|fail)$/i;

/** How much a row reads as a checklist's headings. Zero if it does not. */
export function headingScore({ cells }: GridRow): number {
  const hinted = cells.flatMap(cell => {
    const hint = cell ? hintOf(cell) : undefined;
    return hint ? [{ hint, sure: isOnlyHeading(cell) }] : [];
  });
  const hints = hinted.map(one => one.hint);
  const sure = hinted.filter(one => one.sure).map(one => one.hint);
  const has = (wanted: readonly Hint[]) => hints.some(h => wanted.includes(h));
  const filled = cells.filter(Boolean).length;
  // Under a heading that we don't know, the items show by the company that they keep.
  const checked =
    sure.length > 1 &&
    (has(TELLING) ||
      cells
        .flatMap(cell => cell.split(/ ?\/ ?(?!a$)/i))
        .filter(cell => TICK.test(cell)).length > 1);
  const namesItems = has(TEXT_HINTS) || checked;
  if (
    !namesItems ||
    sure.length === 0 ||
    (hints.length * 2 < filled && new Set(sure).size < 3) ||
    (has(['money']) && !has(TELLING))
  ) {
    return 0;
  }
  // A column for each of fifty lots counts against it no more than a few would.
  const unknown = Math.min(filled - hints.length, hints.length);
  return filled === 1
    ? 0.5
    : hints.length + 2 * new Set(sure).size - unknown / 2;
}

/** Whether a row can only be headings, so that it starts another table wherever it is. */
export function isPlainlyHeadings(row: GridRow): boolean {
  const cells = row.cells.filter(Boolean);
  return (
    cells.length >= 3 &&
    cells.every(cell => hintOf(cell) && isOnlyHeading(cell)) &&
    cells.some(namesText) &&
    cells.filter(isCodes).length < 2 &&
    new Set(cells.map(hintOf)).size >= 3 &&
    !cells.some(cell => /^(hp?|wp?|hold|witness)$/i.test(cell)) &&
    headingScore(row) > 0
  );
}

/** A second row of headings, such as one for each party under "Inspection by". */
export function isSubheadings(top: GridRow, row: GridRow): boolean {
  const own = row.cells.map((cell, at) =>
    row.carried?.includes(at) ? '' : cell,
  );
  const textAt = top.cells.some(namesText) ? top.cells.findIndex(namesText) : 1;
  if (row.carried?.includes(textAt)) {
    return true;
  }
  const cells = own.filter(Boolean);
  return (
    cells.length > 1 &&
    (!own.slice(0, textAt + 1).some(Boolean) ||
      (!own[0] && cells.every(cell => hintOf(cell) && isOnlyHeading(cell)))) &&
    cells.every(cell => cell.length <= 40 && !/\d/.test(cell)) &&
    (!cells.every(isCodes) || own.some((cell, at) => cell && !top.cells[at]))
  );
}

/** Title blocks and legends are never longer. */
const HEADINGS_WITHIN = 100;

/** The position of the headings among the rows, or -1, and how sure that is. */
export function findHeadings(rows: readonly GridRow[]) {
  const start = rows.slice(0, HEADINGS_WITHIN);
  const scores = start.map(headingScore);
  const score = Math.max(0, ...scores);
  // A later table may have more columns than the first.
  const best = start.findIndex(
    (row, i) =>
      scores[i] === score ||
      ((scores[i] ?? 0) >= score * 0.6 && isPlainlyHeadings(row)),
  );
  const [above, found] = [start[best - 1], start[best]];
  const stacked =
    above &&
    found &&
    above.cells.filter(Boolean).length > 2 &&
    (scores[best - 1] ?? 0) > 0 &&
    isSubheadings(above, found);
  const at = stacked ? best - 1 : best;
  // One heading alone must be over a list, and not a title over a table.
  const wide = start.filter(row => row.cells.filter(Boolean).length > 1);
  return score >= 1 || (score > 0 && wide.length * 2 < start.length)
    ? { at, score }
    : { at: -1, score: 0 };
}
