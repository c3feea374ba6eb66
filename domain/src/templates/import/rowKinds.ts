import { filledCells, oneLine, type GridRow } from '../files/grid';
import { isNumbering, pointInText } from './codes';
import type { ColumnRole } from './columns';

/** A row's text by role. */
export class RoleRow {
  readonly number: string;
  readonly stage: string;
  readonly item: string;
  /** Its only text, numbering and codes aside, with the role of that column. */
  readonly lone: { text: string; role: ColumnRole | undefined } | undefined;

  constructor(
    readonly source: GridRow,
    private readonly roles: readonly ColumnRole[],
  ) {
    this.number = this.all('number').filter(isNumbering).at(-1) ?? '';
    this.stage = oneLine(this.all('stage').join(' – '));
    this.item = this.own('item').length ? this.all('item').join(': ') : '';
    const texts = source.cells.flatMap((text, at) => {
      const role = roles[at];
      const aside =
        (role === 'number' && isNumbering(text)) ||
        (at > 0 && text.length <= 14 && POINT_ROLES.includes(role));
      return text && !aside ? [{ text, role }] : [];
    });
    // Some programs save a merged cell's text in every column that it covers.
    const [first] = texts;
    this.lone = texts.every(one => one.text === first?.text) ? first : undefined;
  }

  all(role: ColumnRole): string[] {
    return this.source.cells.filter(
      (cell, at) => this.roles[at] === role && cell && !DITTO.test(cell),
    );
  }

  /** Leaves out what is merged down from above. */
  own(role: ColumnRole): string[] {
    const { cells, carried } = this.source;
    return cells.filter(
      (cell, at) => this.roles[at] === role && cell && !carried?.includes(at),
    );
  }

  /** Whether it says anything about an item, beyond its text. */
  get detailed(): boolean {
    return DETAIL_ROLES.some(role => this.all(role).length > 0);
  }
}

const DITTO = /^(["”〃]|''|ditto)$/i;

const POINT_ROLES: (ColumnRole | undefined)[] = ['point', 'hold', 'witness'];

const DETAIL_ROLES: ColumnRole[] = [
  'criteria',
  'reference',
  'point',
  'hold',
  'witness',
  'photo',
  'evidence',
];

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

const SIGNING = `(${PARTY} )?(signed( off)?( by| for)?|signatures?|sign[ -]?off|(print(ed)? |full )?name|date|initials|position|company|(prepared|checked|inspected|approved|reviewed|completed|verified|accepted|released|authorised|witnessed) by)`;

/** "Signed", "Date: ____", "Approved by: A. Person". */
const SIGNING_LABEL = new RegExp(
  `^${SIGNING}( ?\\([^()]*\\))? ?([:_…]|\\.\\.|$)|^${PARTY} ?[:_…][ _.…]*$`,
  'i',
);

const PARTY_LABEL = new RegExp(`^${PARTY} ?([:_…]|$)`, 'i');

const LEGEND =
  /^(legend|key|abbreviations)( ?:|$)|\b(hp?|wp?|r|s) ?[=:–-] ?(hold|witness|review|surveil)/i;

const NOTES_HEADING = /^(general |additional )?(notes?|comments?|remarks):?$/i;

const NOTE = /^(\W? ?(notes?|nb|comments?|source) ?\d? ?:|[*#©]|page \d+( of \d+)?$|end of )/i;

const TOTAL = /^((grand|sub)[ -]?)?totals?( items| rows)? ?(:.*)?$|^\(?\d+ (rows?|items|records)\b.{0,12}$/i;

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
  const opensWithOne = !!texts[0]?.lone && full.length >= texts.length / 2;

  return (row: RoleRow, next: RoleRow | undefined): boolean => {
    const { item, number, source } = row;
    if (staged || !isTitleLike(item) || !next) {
      return false;
    }
    if (number) {
      return nested
        ? isTopLevel(number) &&
            (!next.number || !isTopLevel(next.number) || !!source.spans)
        : counted && /^[a-z]+\W?$/i.test(number);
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

function isSignature(row: RoleRow): boolean {
  const cells = filledCells(row.source);
  const labels = cells.filter(cell => SIGNING_LABEL.test(cell));
  const [first = ''] = cells;
  // A stage may be called "Sign-off".
  const titled = /^sign[ -]?off$/i.test(first) && labels.length === 1;
  return (
    !row.number &&
    !titled &&
    (labels[0] === first ||
      (labels.length > 0 && (PARTY_LABEL.test(first) || !row.item)) ||
      (!!row.lone && /_{4}|\.{6}/.test(first) && row.lone.role !== 'item'))
  );
}

/** What each row is. Rows after a signature block, legend or notes heading go with it, until the checklist plainly resumes. */
export function kindsOf(rows: readonly RoleRow[]): RowKind[] {
  const isSection = sectionTest(rows);
  let aside: RowKind | undefined;

  function kindAlone(row: RoleRow, next: RoleRow | undefined): RowKind {
    const { lone, item, stage } = row;
    const [first = ''] = filledCells(row.source);
    const line = filledCells(row.source).join(' = ');
    if (isSignature(row)) {
      return 'signature';
    }
    if (LEGEND.test(lone?.text ?? first) || (!row.number && LEGEND.exec(line)?.index === 0)) {
      return 'legend';
    }
    if (TOTAL.test(first)) {
      return 'total';
    }
    if (!row.number && (NOTES_HEADING.test(first) || (lone && NOTE.test(first) && pointInText(first) === 'none'))) {
      return 'note';
    }
    const marks = /^\W*(hold|witness)/i.test(first) && pointInText(first) !== 'none';
    if (marks && filledCells(row.source).every(cell => cell === first) && (lone?.role !== 'stage' || !next || next.stage)) {
      return 'marker';
    }
    if (lone?.role === 'item' && item) {
      const repeated = filledCells(row.source).filter(c => c === lone.text);
      return repeated.length > 1 || isSection(row, next) ? 'section' : 'item';
    }
    const leads = lone && (lone.role === 'stage' || lone.role === 'number' || row.source.cells[0] === lone.text || row.source.spans);
    if (leads && lone.role !== 'criteria') {
      return isTitleLike(lone.text) ? 'section' : 'note';
    }
    if (item) {
      return 'item';
    }
    if (row.detailed) {
      return 'more';
    }
    return stage ? 'section' : 'stray';
  }

  return rows.map((row, at) => {
    const kind = kindAlone(row, rows[at + 1]);
    const [first = ''] = filledCells(row.source);
    if (kind === 'signature' || kind === 'legend' || NOTES_HEADING.test(first)) {
      aside = kind === 'item' ? aside : kind;
      return kind;
    }
    const resumes =
      !PARTY_LABEL.test(first) &&
      (kind === 'section' ||
        kind === 'marker' ||
        (kind === 'item' &&
          (aside === 'signature' && row.number ? true : !row.lone && (row.detailed || !!row.number || !!row.stage))));
    aside = resumes ? undefined : aside;
    return aside ?? kind;
  });
}
