import { MOST_LOT_DETAILS, type LotDetail } from '../../itp';
import {
  filledCells,
  folded,
  oneLine,
  onlyText,
  type Grid,
  type GridRow,
} from '../files/grid';
import { isKey } from './codeKey';
import { labelAndUnit } from './registers';
import { headsSideList, SIDE_TITLE } from './sideTables';

const NUMBER = '( ?(no|number|ref(erence)?|id|code|#)\\b\\.?| ?#)';

const DOCUMENT_NUMBER = new RegExp(
  `^((itp|doc(ument)?\\.?|form|plan|checklist|qa)${NUMBER}+|itp|document|ref(erence)?)$`,
  'i',
);

const REVISION = new RegExp(
  `^((itp|doc(ument)?) )?(rev(ision)?|version|issue)\\.?${NUMBER}?$`,
  'i',
);

const TITLE = /^((itp|document|plan) )?(title|name)$|^(itp|checklist) for$/i;

const SUBJECT =
  /^(trade|(work )?activity|process|scope( of works?)?|(itp )?description|work package)$/i;

const LOT = new RegExp(
  `^((work )?lot|location|unit)${NUMBER}?( ?(\\/|or|and|&) ?(lot|location|area|unit)${NUMBER}?)?$`,
  'i',
);

/** What the app knows of a lot already, or what is about the document and not the lot. */
const KNOWN = new RegExp(
  `^((project|job|site)( name| title| address)?${NUMBER}?( ?(\\/|and|&) ?\\w+\\.?)?|((prepared|approved|reviewed|authorised|issued|developed|written)( by| date)?)|sign(ed|ature)?|page|sheet|(issue|revision|rev\\.?) date)$`,
  'i',
);

/** Words that make a cell a label, even with no colon and no box beside it. */
const LABEL_WORDS =
  /\b(project|job|lot|unit|location|area|level|grid|chainages?|date|time|mix|grade|strength|slump|volume|quantity|drawings?|dwg|rev(ision)?|supplier|client|(sub)?contractor|contract|inspector|supervisor|foreman|weather|temperature|batch|product|material|element|pour|layer|address|description|title|by|no|number|ref)\b/i;

const isLabel = (cell: string) =>
  cell.length <= 50 &&
  (/:$/.test(cell) ||
    !!labelAndUnit(cell).unit ||
    (LABEL_WORDS.test(cell) &&
      !/\d|\b(itp|checklist|record|register|plan|sheet)$/i.test(cell) &&
      cell.split(' ').length <= 5));

const BLANK = /^([_.…\s/:-]*|\[.*\]|<.*>|click or tap .*)$/i;

interface Entry {
  label: string;
  /** Empty where it is left to be filled in. */
  value: string;
}

const entry = (label: string, value = ''): Entry => ({
  label: oneLine(label).replace(/[\s:]+$/, ''),
  value: BLANK.test(value) ? '' : oneLine(value),
});

/** "Mix: ______ Volume: ______" and "ITP No: 7", within one cell or paragraph. */
const entriesWithin = (cell: string): Entry[] =>
  cell.split(/\n| \| |(?<=_{3}|\.{4}|…)[ ,;]+(?=[A-Z])/).flatMap(line => {
    const [, label, value] =
      /^([^:_…]{2,50}?) ?(?::|(?=_{3}|\.{4}|…)) ?(.*)$/.exec(line) ?? [];
    return label ? entry(label, value) : [];
  });

/** Labels side by side, with their values in the rows below. A revision history's last row is the latest. */
function entriesDown(rows: readonly GridRow[], at: number) {
  const row = rows[at];
  const cells = row?.cells.slice(row.cells.findIndex(Boolean)) ?? [];
  const labels = cells.filter(isLabel).length;
  if (
    !row ||
    cells.length < 3 ||
    cells.some(cell => !cell || /\d(?!\))/.test(cell) || /:./.test(cell)) ||
    labels <= cells.length * 0.6
  ) {
    return undefined;
  }
  let end = at + 1;
  while (
    rows[end]?.number === row.number + end - at &&
    !onlyText(rows[end]) &&
    !isLabel(filledCells(rows[end] ?? row)[0] ?? '')
  ) {
    end++;
  }
  const values = end > at + 1 ? rows[end - 1] : undefined;
  const entries = row.cells.flatMap((label, column) =>
    label ? entry(label, values?.cells[column]) : [],
  );
  if (!headsSideList(rows, at) || DOCUMENT_NUMBER.test(cells[0] ?? '')) {
    const listed = end > at + 2 || SIDE_TITLE.test(onlyText(rows[at - 1]));
    return { end, entries: listed ? [] : entries };
  }
  return {
    end,
    entries: REVISION.test(cells[0] ?? '') ? entries.slice(0, 1) : [],
  };
}

/** Labels, each with its value or a blank to its right. `among` says that the rows around it have labels. */
function entriesAcross(row: GridRow, among: boolean): Entry[] {
  const columns = row.cells.flatMap((cell, at) => (cell ? at : []));
  const entries: Entry[] = [];
  // On a sheet, words that we don't know are a label only in a row of blanks.
  const labelled =
    filledCells(row).some(isLabel) &&
    columns.every(
      (at, nth) =>
        columns[nth + 1] !== at + 1 && !/\d(?!\))/.test(row.cells[at] ?? ''),
    );
  for (let nth = 0; nth < columns.length; nth++) {
    const [at = 0, nextAt = -1] = [columns[nth], columns[nth + 1]];
    const [cell = '', next = ''] = [row.cells[at], row.cells[nextAt]];
    const box = row.starts?.find(start => start > at);
    const beside = nextAt === (box ?? at + 1);
    const within = entriesWithin(cell);
    if (within.length > 1 || /(:.|_{3}|\.{4}|…)/.test(cell)) {
      entries.push(...within);
    } else if (
      next &&
      !/:/.test(next) &&
      (beside ||
        (!box && isLabel(cell) && !isLabel(next) && /\d|^[A-Z]$/.test(next)))
    ) {
      entries.push(entry(cell, next));
      nth++;
    } else if (
      cell.length <= 50 &&
      (box !== undefined ||
        (columns.length > 1
          ? labelled || isLabel(cell)
          : /:$/.test(cell) || among)) &&
      (isLabel(cell) || !/\d/.test(cell)) &&
      !SIDE_TITLE.test(cell) &&
      !/\b(pty|ltd|test plan|checklist)\b/i.test(cell)
    ) {
      entries.push(entry(cell));
    }
  }
  return entries;
}

function entriesOf({ rows, prose }: Grid): Map<GridRow, Entry[]> {
  const entries = new Map<GridRow, Entry[]>();
  for (let at = 0; at < rows.length; at++) {
    const row = rows[at];
    const down = entriesDown(rows, at);
    if (!row || isKey(filledCells(row))) {
      continue;
    }
    if (prose) {
      const [text = ''] = row.cells;
      const asked = /[_…]|\.{4}/.test(text);
      entries.set(
        row,
        entriesWithin(text).filter(
          one => one.value || asked || LABEL_WORDS.test(one.label),
        ),
      );
    } else if (down) {
      entries.set(row, down.entries);
      at = down.end - 1;
    } else {
      const among =
        !row.spans && !row.starts && isLabel(onlyText(row)) && rows.length > 1;
      entries.set(row, entriesAcross(row, among));
    }
  }
  return entries;
}

const NUMBER_IN_TEXT = /\b((?:[A-Z\d]+-)*ITP[-_ ]?[A-Z\d-]*\d[A-Z\d-]*)/;
const REVISION_IN_TEXT =
  /\b(?:[Rr]ev(?:ision)?|REV(?:ISION)?)\b[.:]? ?([A-Z]\d?|\d{1,2}(?:\.\d{1,2})?)(?![\w/])/;

/** What the rows above a checklist say of the plan, and which blanks they leave for each lot. */
export function readTitleBlock(grids: readonly Grid[]) {
  const byRow = new Map(grids.flatMap(grid => [...entriesOf(grid)]));
  const all = [...byRow.values()].flat();
  const valueOf = (label: RegExp, value = /./) =>
    all.find(one => label.test(one.label) && value.test(one.value))?.value;
  const lines = grids
    .filter(
      grid =>
        grid.margin ||
        grid.prose ||
        !grid.rows.some((_, at) => headsSideList(grid.rows, at)),
    )
    .flatMap(grid => grid.rows.flatMap(row => row.cells))
    .filter(cell => cell.length <= 120);
  const inText = (pattern: RegExp, within = /./) =>
    lines.flatMap(
      line => (within.test(line) && pattern.exec(line)?.[1]) || [],
    )[0];

  const inMargin = new Set(grids.flatMap(one => (one.margin ? one.rows : [])));
  // Beside a lot's own number, its location is a detail like any other.
  const lots = all.filter(one => LOT.test(one.label));
  const lot = lots.find(one => /\blot\b/i.test(one.label)) ?? lots[0];
  const isDetail = ({ label, value }: Entry) =>
    !value &&
    label !== lot?.label &&
    /[a-z]{2}/i.test(label) &&
    ![KNOWN, DOCUMENT_NUMBER, REVISION, TITLE].some(one => one.test(label));

  const details = new Map<string, LotDetail>();
  const used = new Set<GridRow>();
  for (const [row, entries] of byRow) {
    const blanks = inMargin.has(row) ? [] : entries.filter(isDetail);
    for (const { label } of blanks) {
      if (details.size < MOST_LOT_DETAILS && !details.has(folded(label))) {
        const id = `detail-${details.size + 1}`;
        details.set(folded(label), { id, ...labelAndUnit(label) });
      }
    }
    if (
      blanks.length > 0 &&
      blanks.every(one => details.has(folded(one.label))) &&
      entries.every(one => !one.value)
    ) {
      used.add(row);
    }
  }
  const numbered = valueOf(DOCUMENT_NUMBER, /^.{0,40}\d.{0,40}$/);
  return {
    documentNumber:
      numbered?.replace(REVISION_IN_TEXT, '').replace(/[\s,/–-]+$/, '') ??
      inText(NUMBER_IN_TEXT) ??
      '',
    revision:
      valueOf(
        REVISION,
        /^(rev\.? )?([a-z]{1,2}|[a-z]?\d[\w.]{0,4})$/i,
      )?.replace(/^rev\.? /i, '') ??
      inText(REVISION_IN_TEXT, /^rev|\b(itp|doc|form)/i) ??
      REVISION_IN_TEXT.exec(numbered ?? '')?.[1] ??
      '',
    details: [...details.values()],
    title: valueOf(TITLE, /^.{3,120}$/),
    subject: valueOf(SUBJECT, /^.{3,80}$/),
    /** Rows that hold nothing but blanks, all of them kept. */
    used,
  };
}

export type TitleBlock = ReturnType<typeof readTitleBlock>;

/** Whether a row is one of a title block, which a printed plan repeats on each page. */
export function isTitleBlockRow(row: GridRow): boolean {
  const [first = ''] = filledCells(row);
  const label = first.replace(/ ?:.*/s, '');
  return [KNOWN, LOT, DOCUMENT_NUMBER].some(one => one.test(label));
}
