import { filledCells, type GridRow } from '../files/grid';
import { isCodes, isNumbering, pointInText } from './codes';
import type { RoleRow } from './roleRow';

export type RowKind =
  | 'item'
  | 'section'
  | 'marker'
  | 'more'
  | 'signature'
  | 'legend'
  | 'note'
  | 'total'
  | 'stray';

const PARTY =
  "(site |project |head |main |building |structural |qa |quality )?((sub-? ?)?contractor|builder|supervisor|foreman|engineer|client|superintendent|certifier|surveyor|inspector|manager|principal|installer|architect|consultant)('s)?( rep(resentative)?)?";

const SIGNING = `(${PARTY} )?(signed( off)?( by| for)?|signatures?|sign[ -]?off|(print(ed)? |full )?name|date|initials|position|role|company|(prepared|checked|inspected|approved|reviewed|completed|verified|accepted|released|authorised|witnessed) by)`;

/** "Signed", "Date: ____", "Approved by: A. Person". */
const SIGNING_LABEL = new RegExp(
  `^${SIGNING}( ?\\([^()]*\\))? ?([:_…]|\\.\\.|$)|^${PARTY} ?[:_…][ _.…]*$`,
  'i',
);

const PARTY_LABEL = new RegExp(`^${PARTY} ?([:_…]|$)`, 'i');

const LEGEND =
  /^(legend|key|abbreviations)( ?:|$)|\b(hp?|wp?|r|s) ?[=:–-] ?(hold|witness|review|surveil)/i;

/** "HP = Hold point", where the equals sign may be the gap between two cells. */
const LEGEND_ENTRY =
  /^\W{0,3}([hwrsita])p? ?[=:–-] ?(?=\1)(hold|witness|review|surveillance|(inspection|test|approval) point)( point)? ?([=,;:.–(-]|$)/i;

const NOTES_HEADING = /^(general |additional )?(notes?|comments?|remarks):?$/i;

const ASIDE_HEADING = new RegExp(
  `${NOTES_HEADING.source}|^(legend|key|abbreviations):?$`,
  'i',
);

const NOTE =
  /^(\W? ?(notes?|nb|comments?|source) ?\d? ?:|[*#©]|page \d+( of \d+)?$|end of |uncontrolled )/i;

const TOTAL =
  /^((grand|sub)[ -]?)?totals?( items| rows)? ?(:.*)?$|^\(?\d+ (rows?|items|records)\b.{0,12}$/i;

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
      numbered ||
      (!!source.spans && share(full, r => r.source.spans) < 0.5) ||
      /^(stage|section|part|phase) (\d+|[a-z])\b|:$/i.test(item) ||
      (/^(\d+(\.0|[.)])|[A-Z][.)])\s/.test(item) && prefixed < 0.6) ||
      (!shouting && isUpperCase(item)) ||
      (opensWithOne && !next.lone && item.split(' ').length <= 5)
    );
  };
}

/** Such as "Role, Name, Signature, Date". */
export function isSigningRow(row: GridRow): boolean {
  const cells = filledCells(row);
  const labels = cells.filter(cell => SIGNING_LABEL.test(cell)).length;
  return labels > 1 && labels * 2 > cells.length;
}

function isSignature(row: RoleRow, amongItems: boolean): boolean {
  const cells = filledCells(row.source);
  const labels = cells.filter(cell => SIGNING_LABEL.test(cell));
  const [first = ''] = cells;
  // A stage may be called "Sign-off".
  const titled = /^sign[ -]?off$/i.test(first) && labels.length === 1;
  // And an item "Position".
  const checked =
    amongItems &&
    row.detailed &&
    labels.length === 1 &&
    /^position$/i.test(row.item);
  return (
    !row.number &&
    !titled &&
    !checked &&
    (labels[0] === first ||
      isSigningRow(row.source) ||
      (labels.length > 0 && (PARTY_LABEL.test(first) || !row.item)) ||
      (!!row.lone && /_{4}|\.{6}/.test(first) && row.lone.role !== 'item'))
  );
}

/** Whether text is a line such as "HOLD POINT: wait for the engineer". */
export const isMarker = (text: string) =>
  /^\W*(hold|witness)/i.test(text) && pointInText(text) !== 'none';

/** A plan that opens with "Hold point 1: Footings" names its stages that way throughout. */
export const isNumberedMarker = (text = '') =>
  isMarker(text) && /point (no\.? ?)?\d/i.test(text);

/** Whether a line on its own could be the title of what follows. */
export const couldBeTitle = (text: string, markersLead: boolean) =>
  isTitleLike(text) &&
  (!isMarker(text) || markersLead) &&
  ![SIGNING_LABEL, LEGEND, NOTE].some(pattern => pattern.test(text));

/** The kind of a row that is about the checklist, and no part of it. */
function kindOfAside(row: RoleRow, amongItems: boolean): RowKind | undefined {
  const { lone, first, number } = row;
  if (isSignature(row, amongItems)) {
    return 'signature';
  }
  if (TOTAL.test(first)) {
    return 'total';
  }
  if (/^\d/.test(number)) {
    return undefined;
  }
  const line = filledCells(row.source).join(' = ');
  if (
    LEGEND.test(lone?.text ?? '') ||
    LEGEND_ENTRY.test(line) ||
    /^(legend|key):/i.test(first)
  ) {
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
  const cells = filledCells(source);
  if (isMarker(first) && lone?.text === first) {
    return 'marker';
  }
  if (lone && item) {
    const copies = cells.filter(cell => cell === lone.text).length;
    return copies > 2 || isSection(row, next) ? 'section' : 'item';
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
}

/** Whether a row under an aside is plainly the checklist again. */
function resumes(row: RoleRow, kind: RowKind, aside: Aside): boolean {
  if (kind !== 'item' || PARTY_LABEL.test(row.first)) {
    return ['section', 'marker'].includes(kind) && !PARTY_LABEL.test(row.first);
  }
  const numbered = /\d/.test(row.number);
  if (row.lone) {
    return numbered && aside.kind !== 'note';
  }
  const staged = !!row.stage && !isNumbering(row.stage);
  const loose =
    aside.tabular || (aside.kind === 'legend' && row.first.length <= 3);
  return (
    numbered ||
    (row.all('point').some(isCodes) && aside.kind !== 'legend') ||
    (!loose && (row.detailed || staged))
  );
}

/** The rest of a numbered item's sentence, typed on the next row. */
const runsOn = (row: RoleRow, above: RoleRow | undefined) =>
  !!above?.number && !row.number && !!row.lone && /^[a-z]{2,} /.test(row.item);

/** What each row is. The rows under a signature block, key or notes heading go with it. */
export function kindsOf(rows: readonly RoleRow[]): RowKind[] {
  const isSection = sectionTest(rows);
  let aside: Aside | undefined;
  let begun = false;
  const markersLead = isNumberedMarker(rows[0]?.lone?.text);
  return rows.map((row, at) => {
    const own = kindOfAside(row, !aside);
    if (own) {
      const opens = own === 'signature' || ASIDE_HEADING.test(row.first);
      const tabular =
        isSigningRow(row.source) &&
        row.source.cells.length > 2 &&
        !row.first.includes(':');
      aside = begun && opens ? { kind: own, tabular } : aside;
      return own;
    }
    const content =
      runsOn(row, rows[at - 1]) && begun
        ? 'more'
        : kindOfContent(row, rows[at + 1], isSection);
    const kind = content === 'marker' && markersLead ? 'section' : content;
    aside = aside && !resumes(row, kind, aside) ? aside : undefined;
    begun ||= kind === 'item';
    return aside?.kind ?? kind;
  });
}
