import { filledCells, narrowed, type GridRow } from '../files/grid';
import {
  isCodes,
  isLetterCodes,
  isNumbering,
  isPointCodes,
  wordsOf,
} from './codes';

/** What a heading suggests. `assignColumns` settles it against the cells below. */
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
  | 'method'
  | 'frequency'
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
  ['frequency', /\b(frequency|freq|when|timing|how often)\b/],
  ['method', /\b(methods?|how)\b|^(inspection|test) procedures?$/],
  ['other', /\b(equipment|risk|priority|severity|qty|quantity)\b/],
  ['evidence', /\b(records?|evidence|verifying|deliverables?)\b/],
  [
    'reference',
    /\b(refs?|procedures?|refe?r+[ae]nces?|standards?|specs?|specifications?|clauses?|drawings?|dwgs?|documents?|docs?|ncc|nzs)\b/,
  ],
  [
    'party',
    /\b(by|who|resp|responsib\w+|party|(sub)?contractors?|sub|builders?|engineer|client|superintendent|certifier|principal|consultant|supervisor|inspector|council|architect|subbie|foreman|surveyor|supt|pca)\b|^(s c|[smhp]c)$/,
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
  'a an and or of to be the for is what per if required req d needed name title applicable relevant controlling governing construction quality control qa qc itp head main site lot as pt reqd r s n value compliance'.split(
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

const LONGEST_HEADING = 160;

const isKnown = (text: string) =>
  headingWords(text).every(word => JOINING.has(word) || hintOfWords(word));

const FOREIGN = /[à-öø-ɏḁ-ỿ]|\b(de[ls]?|d[aiu]|dan|der|la|von|d')\b/i;

/** The English of a heading in two languages, such as "Point de contrôle / Check". */
function inEnglish(cell: string): string {
  const parts = cell.split(/[/\n|]| [-–] |[()]/);
  const hinted = (part: string) => hintOfWords(headingWords(part).join(' '));
  const english = parts.filter(
    part => isKnown(part) || (hinted(part) && !FOREIGN.test(part)),
  );
  return english.length < parts.length &&
    english.some(part => part.trim().length > 2 && hinted(part))
    ? english.join(' / ')
    : cell;
}

function readHint(heading: string): Hint | undefined {
  if (heading.length > LONGEST_HEADING) {
    return undefined;
  }
  if (/^((item|step) ?)?(#|№)$/i.test(heading)) {
    return 'number';
  }
  const cell = inEnglish(narrowed(heading));
  const whole = hintOfWords(headingWords(cell).join(' '));
  return whole === 'point'
    ? whole
    : (hintOfWords(headingWords(unbracketed(cell)).join(' ')) ?? whole);
}

const hintsRead = new Map<string, Hint | undefined>();

/** The same few cells are asked about many times over, so the latest answers are kept. */
export function hintOf(heading: string): Hint | undefined {
  if (hintsRead.size > 2000) {
    hintsRead.clear();
  }
  if (!hintsRead.has(heading)) {
    hintsRead.set(heading, readHint(heading));
  }
  return hintsRead.get(heading);
}

/** "Acceptance criteria" is only a heading; "Check cover to steel" merely has a heading's word in it. */
export const isOnlyHeading = (cell: string) =>
  cell.length <= LONGEST_HEADING &&
  !/\d|:$/.test(unbracketed(cell).trim()) &&
  (isKnown(unbracketed(cell)) || isKnown(inEnglish(cell)));

export const namesText = (cell: string) =>
  TEXT_HINTS.includes(hintOf(cell) ?? 'other');

/** Hints that only a checklist's headings give. */
const TELLING: readonly Hint[] = ['check', 'criteria', 'hold', 'witness'];

const TICK = /^(y|yes|n|no|n\/?a|ok|pass|fail)$/i;

/** How much a row reads as a checklist's headings. Zero if it does not. */
export function headingScore(
  row: GridRow,
  below: readonly GridRow[] = [],
): number {
  // A title that is merged across the page may be saved once for each column.
  const cells = row.cells.map((cell, at) =>
    cell === row.cells[at - 1] ? '' : cell,
  );
  const hinted = cells.flatMap((cell, at) => {
    // A firm's name is a heading where it has codes under it.
    const coded =
      !/:|\d\d/.test(cell) &&
      below.some(one => isLetterCodes(one.cells[at] ?? ''));
    const hint: Hint | undefined = cell
      ? (hintOf(cell) ?? (coded ? 'party' : undefined))
      : undefined;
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
    (hints.length * 2 < filled &&
      new Set(sure).size < 3 &&
      !(checked && has(TEXT_HINTS))) ||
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

/** Whether a row heads a table of any kind, a checklist or not. */
export function headsSomething(row: GridRow): boolean {
  const cells = filledCells(row);
  const sure = cells.filter(cell => hintOf(cell) && isOnlyHeading(cell));
  return (
    cells.length > 1 &&
    sure.filter(cell => !isPointCodes(cell)).length * 2 > cells.length &&
    (sure.includes(cells[0] ?? '') || !isNumbering(cells[0] ?? '')) &&
    new Set(sure).size > 1
  );
}

/** Whether headings are those of a checklist and nothing else, however few. */
export function isChecklistHeadings({ cells }: GridRow): boolean {
  const hints = cells.map(hintOf);
  return (
    cells.some(namesText) &&
    (hints.some(hint => hint && hint !== 'check' && TELLING.includes(hint)) ||
      cells.some(cell => /^(h ?\/ ?w|yes|y ?\/ ?n|pass|ok)\b/i.test(cell)))
  );
}

/** Title blocks and keys are seldom longer than the first, and never than the second. */
const HEADINGS_WITHIN = [100, 1000];

/** "Final inspection | Specification | H | W" reads as headings, unless there are some over it. */
const isItemUnder = (headings: GridRow | undefined, { cells }: GridRow) =>
  !!headings &&
  cells.some(isLetterCodes) &&
  headings.cells.some((cell, at) => namesText(cell) && cells[at]);

function headingsAmong(start: readonly GridRow[], passOver: Test) {
  let above: GridRow | undefined;
  const scores = start.map((row, at) => {
    const own =
      passOver(start, at) || isItemUnder(above, row)
        ? 0
        : headingScore(row, start.slice(at + 1, at + 9));
    const sure =
      own >= 1
        ? row.cells.filter(cell => hintOf(cell) && isOnlyHeading(cell))
        : [];
    above = sure.length > 1 && sure.some(namesText) ? row : above;
    return own;
  });
  const score = Math.max(0, ...scores);
  // A later table may have more columns than the first.
  const at = start.findIndex(
    (row, i) =>
      scores[i] === score ||
      ((scores[i] ?? 0) >= 1 &&
        (isChecklistHeadings(row)
          ? filledCells(row).filter(cell => hintOf(cell) && isOnlyHeading(cell))
              .length > 1 && !row.cells.some(cell => /:$/.test(cell))
          : isPlainlyHeadings(row) && (scores[i] ?? 0) >= score * 0.6)),
  );
  // One heading alone must be over a list, and not a title over a table.
  const wide = start.filter(row => filledCells(row).length > 1);
  return score >= 1 || (score > 0 && wide.length * 2 < start.length)
    ? { at, score }
    : { at: -1, score: 0 };
}

type Test = (rows: readonly GridRow[], at: number) => boolean;

/** The position of the main row of headings, or -1, and how sure that is. */
export function findHeadings(
  rows: readonly GridRow[],
  passOver: Test = () => false,
) {
  const [near, far] = HEADINGS_WITHIN;
  const found = headingsAmong(rows.slice(0, near), passOver);
  const row = rows[found.at];
  return row && headsSomething(row)
    ? found
    : headingsAmong(rows.slice(0, far), passOver);
}
