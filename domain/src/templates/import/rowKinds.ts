import { mapInSteps } from '../../records';
import { filledCells, type GridRow } from '../files/grid';
import { isKey } from './codeKey';
import { codesInText, isNumbering } from './codes';
import { ROLE, signersIn } from './partyNames';
import type { RoleRow } from './roleRow';
import { SIDE_TITLE } from './sideTables';

export type RowKind =
  | 'item'
  | 'section'
  | 'marker'
  | 'more'
  | 'signature'
  | 'legend'
  | 'note'
  | 'total'
  | 'list'
  | 'stray';

const SIGNING = `(${ROLE} )?(signed( off)?( by| for)?|signatures?|sign[ -]?off|(print(ed)? |full )?name|date|initials|position|role|company|(prepared|checked|inspected|approved|reviewed|completed|verified|accepted|released|authorised|witnessed) by)`;

/** "Signed", "Date: ____", "Approved by: A. Person". */
const SIGNING_LABEL = new RegExp(
  `^${SIGNING}( ?\\([^()]*\\))? ?([:_…]|\\.\\.|$)|^${ROLE} ?[:_…][ _.…]*$`,
  'i',
);

const PARTY_LABEL = new RegExp(`^${ROLE} ?([:_…]|$)`, 'i');

const NOTES_HEADING = /^(general |additional )?(notes?|comments?|remarks):?$/i;

const ASIDE_HEADING = new RegExp(
  `${NOTES_HEADING.source}|^(legend|key|abbreviations):?$`,
  'i',
);

const NOTE =
  /^(\W? ?(notes?|nb|comments?|source) ?\d? ?:|[*#©]|page \d+( of \d+)?$|end of |uncontrolled )/i;

const TOTAL =
  /^((grand|sub)[ -]?)?totals?( items| rows)? ?(:.*)?$|^\(?\d+ (rows?|items|records)\b.{0,12}$/i;

const RULE_OR_UNIT = /^([-–—:=]*|[([][^\s()]{2,5}[)\]]|mm|%)$/;

const isTopLevel = (number: string) =>
  /^([a-z]|[ivx]+|\d+([.,]0+)?)[.):]?$/i.test(number);

const isUpperCase = (text: string) =>
  text === text.toUpperCase() && /[A-Z]{3}/.test(text);

const isTitleLike = (text: string) =>
  text.length <= 100 && !/[?!]$|\s\S+\s\S+\s\S+\.$/.test(text);

const share = <T>(rows: readonly T[], test: (row: T) => unknown) =>
  rows.filter(test).length / Math.max(rows.length, 1);

/** Whether text alone in the item column is a stage's title, going by how the table's other rows look. */
function sectionTest(rows: readonly RoleRow[]) {
  const texts = rows.filter(row => row.item);
  const full = texts.filter(row => !row.lone);
  const staged = rows.some(row => row.stage);
  const numbered = share(texts, row => row.number) >= 0.5;
  const nested = share(texts, r => r.number && !isTopLevel(r.number)) >= 0.4;
  const counted = share(texts, row => /^\d/.test(row.number)) >= 0.5;
  const prefixed = share(texts, row => /^(\d+|[A-Z])[.)]\s/.test(row.item));
  const shouting = share(texts, row => isUpperCase(row.item)) > 0.6;
  const bolded = share(texts, row => row.source.bold) > 0.6;
  const opensWithOne = !!texts[0]?.lone && full.length >= texts.length / 2;

  return (row: RoleRow, next: RoleRow | undefined): boolean => {
    const { item, number, source } = row;
    if (staged || !isTitleLike(item) || !next) {
      return false;
    }
    if (
      (number && next.number.startsWith(`${number}.`)) ||
      (source.bold && !bolded && texts[0]?.source.bold)
    ) {
      return true;
    }
    if (number) {
      return nested
        ? isTopLevel(number) &&
            (!next.number || !isTopLevel(next.number) || !!source.spans)
        : (counted && /^[A-Z]+\W?$/.test(number)) ||
            (/^\d/.test(number) && /^\(?a\W?$/.test(next.number));
    }
    return (
      (numbered && !row.coded) ||
      (!!source.spans && share(full, r => r.source.spans) < 0.5) ||
      /^(stage|section|part|phase) (\d+|[a-z])\b|:$/i.test(item) ||
      (/^(\d+(\.0|[.)])|[A-Z][.)])\s/.test(item) && prefixed < 0.6) ||
      (!shouting && isUpperCase(item) && !row.coded) ||
      (opensWithOne && !row.coded && !next.lone && item.split(' ').length <= 5)
    );
  };
}

/** Such as "Role, Name, Signature, Date". */
export function isSigningRow(row: GridRow): boolean {
  const cells = filledCells(row);
  const labels = cells.filter(cell => SIGNING_LABEL.test(cell)).length;
  return labels > 1 && labels * 2 > cells.length;
}

/** Something left to fill in by hand. */
const isBlankLine = (cell: string) => /[:…]$|_{3}|\.{4}/.test(cell);

function isSignature(row: RoleRow): boolean {
  const cells = filledCells(row.source);
  const labels = cells.filter(cell => SIGNING_LABEL.test(cell));
  const [first = ''] = cells;
  // A stage may be called "Sign-off", and an item "Engineer sign-off".
  const named = /sign[ -]?off$/i.test(first) && labels.length === 1;
  return (
    !row.number &&
    !named &&
    (labels[0] === first ||
      isSigningRow(row.source) ||
      (isBlankLine(row.item) && signersIn(cells).length > 0 && !row.lone) ||
      (labels.length > 0 && (PARTY_LABEL.test(first) || !row.item)) ||
      (!!row.lone && /_{4}|\.{6}/.test(first) && row.lone.role !== 'item'))
  );
}

/** Whether a row has an item, and a number, a code or words about it: an item, whatever the item's own words. */
function isFilledIn(row: RoleRow): boolean {
  const isAbout = (cell: string) =>
    !SIGNING_LABEL.test(cell) && !isBlankLine(cell);
  return (
    !!row.item &&
    !row.lone?.repeated &&
    (/^\d/.test(row.number) ||
      (row.details.some(isAbout) &&
        !isBlankLine(row.item) &&
        !isBlankLine(row.first) &&
        !isSigningRow({ ...row.source, cells: row.besideStage }) &&
        !isKey(filledCells(row.source))))
  );
}

/** Whether text is a line such as "HOLD POINT: wait for the engineer". */
export const isMarker = (text: string) =>
  /^\W*(hold|witness)/i.test(text) &&
  codesInText(text).length > 0 &&
  !isKey([text]);

/** A plan that opens with "Hold point 1: Footings" names its stages that way throughout. */
export const isNumberedMarker = (text = '') =>
  isMarker(text) && /point (no\.? ?)?\d/i.test(text);

/** Whether a line on its own could be the title of what follows. */
export const couldBeTitle = (text: string, markersLead: boolean) =>
  isTitleLike(text) &&
  (!isMarker(text) || markersLead) &&
  !isKey([text]) &&
  ![SIGNING_LABEL, NOTE].some(pattern => pattern.test(text));

/** The kind of a row that is about the checklist, and no part of it. */
function kindOfAside(row: RoleRow): RowKind | undefined {
  const { lone, first, number } = row;
  if (isSignature(row)) {
    return 'signature';
  }
  if (TOTAL.test(first)) {
    return 'total';
  }
  if (lone && SIDE_TITLE.test(first)) {
    return 'list';
  }
  if (/^\d/.test(number)) {
    return undefined;
  }
  if (isKey(filledCells(row.source))) {
    return 'legend';
  }
  const noted = lone && NOTE.test(first) && !isMarker(first);
  return noted || NOTES_HEADING.test(first) ? 'note' : undefined;
}

function kindOfContent(
  row: RoleRow,
  next: RoleRow | undefined,
  isSection: ReturnType<typeof sectionTest>,
): RowKind {
  const { lone, item, first, source } = row;
  const labelled = lone?.text === first || /^[hw]p/i.test(first);
  if (lone && labelled && isMarker(lone.text)) {
    return 'marker';
  }
  if (lone && item) {
    return lone.repeated || isSection(row, next) ? 'section' : 'item';
  }
  const leads =
    lone?.role === 'stage' ||
    lone?.role === 'number' ||
    source.cells[0] === lone?.text ||
    source.spans;
  if (lone && leads && lone.role !== 'criteria') {
    return lone.role === 'stage' || isTitleLike(lone.text) ? 'section' : 'note';
  }
  if (item || row.detailed) {
    return item ? 'item' : 'more';
  }
  return row.stage ? 'section' : 'stray';
}

/** The row that opened a signature block, key or run of notes. */
interface Aside {
  kind: RowKind;
  /** It is the headings of a table of signatories. */
  tabular: boolean;
  /** The item above it has no number, and nothing beside it. */
  inPlainList: boolean;
}

/** Whether a row under an aside is plainly the checklist again. */
function resumes(row: RoleRow, kind: RowKind, aside: Aside): boolean {
  if (kind !== 'item' || PARTY_LABEL.test(row.first)) {
    return ['section', 'marker'].includes(kind) && !PARTY_LABEL.test(row.first);
  }
  const numbered =
    /^\d/.test(row.number) || (aside.kind !== 'list' && /\d/.test(row.number));
  if (row.lone && !row.coded) {
    const listed =
      aside.inPlainList &&
      aside.kind === 'signature' &&
      !aside.tabular &&
      !/^(i|we|this|office)\b|:/i.test(row.item);
    return listed || (numbered && !['note', 'list'].includes(aside.kind));
  }
  const staged = !!row.stage && !isNumbering(row.stage);
  const loose =
    aside.tabular ||
    aside.kind === 'list' ||
    (aside.kind === 'legend' && row.first.length <= 3);
  return (
    (numbered && (aside.kind !== 'list' || row.details.length > 1)) ||
    (row.coded && aside.kind !== 'legend') ||
    (!loose && (row.detailed || staged))
  );
}

/** The rest of a numbered item's sentence, typed on the next row. */
const runsOn = (row: RoleRow, above: RoleRow | undefined) =>
  !!above?.number && !row.number && !!row.lone && /^[a-z]{2,} /.test(row.item);

/** Whether a row stands in the item column with an item on the very next line, as one of a list. */
function isAmongItems(rows: readonly RoleRow[], at: number): boolean {
  const [above, row, below] = [rows[at - 1], rows[at], rows[at + 1]];
  return (
    !!row?.item &&
    !!below?.item &&
    !!row.lone &&
    !row.source.spans &&
    !/:|_{3}|\.{4}/.test(row.item) &&
    !above?.number === !row.number &&
    !below.number === !row.number &&
    below.source.number === row.source.number + 1 &&
    !ASIDE_HEADING.test(row.item) &&
    !SIDE_TITLE.test(row.item) &&
    !/^page \d/i.test(row.item) &&
    (isFilledIn(below) ||
      (!kindOfAside(below) && !PARTY_LABEL.test(below.first)))
  );
}

/** What each row is. The rows under a signature block, key, list or notes heading go with it. */
export function kindsOf(rows: readonly RoleRow[]) {
  const isSection = sectionTest(rows);
  let aside: Aside | undefined;
  let item: RoleRow | undefined;
  const markersLead = isNumberedMarker(rows[0]?.lone?.text);
  return mapInSteps(rows, (row, at): RowKind => {
    if (row.source.cells.every(cell => RULE_OR_UNIT.test(cell))) {
      return 'stray';
    }
    const merged = !row.item && row.all('item').length > 0;
    const own = kindOfAside(row);
    if (
      own &&
      (aside || !(merged || isFilledIn(row) || isAmongItems(rows, at)))
    ) {
      const opens =
        own === 'signature' || own === 'list' || ASIDE_HEADING.test(row.first);
      const tabular =
        isSigningRow(row.source) &&
        row.source.cells.length > 2 &&
        !row.first.includes(':');
      const inPlainList = !!item?.lone && !item.number && !aside?.tabular;
      aside = item && opens ? { kind: own, tabular, inPlainList } : aside;
      return own;
    }
    const content =
      runsOn(row, rows[at - 1]) && item
        ? 'more'
        : kindOfContent(row, rows[at + 1], isSection);
    const kind = content === 'marker' && markersLead ? 'section' : content;
    aside = aside && !resumes(row, kind, aside) ? aside : undefined;
    item = kind === 'item' && !aside ? row : item;
    return aside?.kind ?? kind;
  });
}
