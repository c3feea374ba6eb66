import { allAtOnce, mapInSteps, type Steps } from '../../records';
import {
  addRow,
  IMPORT_LIMITS,
  oneLine,
  tidyCell,
  type Grid,
  type GridRow,
} from './grid';
import {
  attribute,
  below,
  childrenOf,
  isOn,
  ownText,
  tagOf,
  type XmlNode,
} from './xml';

/** Content controls and tracked insertions wrap content at any level. */
const WRAPPERS = new Set(['sdt', 'sdtContent', 'customXml', 'ins', 'moveTo']);

/** Deleted text, formatting, and the second copy of a text box. */
const UNSEEN = new Set(['del', 'moveFrom', 'pPr', 'rPr', 'Fallback']);

const MARKS = new Map([
  ['br', '\n'],
  ['cr', '\n'],
  ['tab', ' '],
  ['noBreakHyphen', '-'],
]);

/** What Insert Symbol puts in a checklist, by its code in the Symbol and Wingdings fonts. */
const SYMBOLS = new Map([
  ['Symbol F0B1', '±'],
  ['Symbol F0B0', '°'],
  ['Symbol F0A3', '≤'],
  ['Symbol F0B3', '≥'],
  ['Symbol F0B4', '×'],
  ['Symbol F06D', 'µ'],
  ['Symbol F0C6', 'Ø'],
  ['Symbol F0D6', '✓'],
  ['Wingdings F0FC', '✓'],
  ['Wingdings F0FE', '☑'],
  ['Wingdings 2 F050', '✓'],
  ['Wingdings 2 F052', '☑'],
]);

const contentOf = (node: XmlNode): XmlNode[] =>
  childrenOf(node).flatMap(child =>
    WRAPPERS.has(tagOf(child)) ? contentOf(child) : [child],
  );

const partsOf = (node: XmlNode, tag: string) =>
  contentOf(node).filter(child => tag in child);

function textOf(node: XmlNode): string {
  const tag = tagOf(node);
  if (tag === 't') {
    return ownText(node);
  }
  if (tag === 'sym') {
    const code = attribute(node, 'char')?.toUpperCase();
    return SYMBOLS.get(`${attribute(node, 'font')} ${code}`) ?? '';
  }
  const prompt = tag === 'sdt' && below(node, 'sdtPr', 'showingPlcHdr')[0];
  if (UNSEEN.has(tag) || prompt) {
    return '';
  }
  const inside = MARKS.get(tag) ?? childrenOf(node).map(textOf).join('');
  return tag === 'p' ? `${inside}\n` : inside;
}

const countAt = (node: XmlNode, ...path: string[]) =>
  Number(attribute(below(node, ...path)[0], 'val')) || 0;

const styleOf = (paragraph: XmlNode) =>
  attribute(below(paragraph, 'pPr', 'pStyle')[0], 'val') ?? '';

const isListed = (paragraph: XmlNode) =>
  countAt(paragraph, 'pPr', 'numPr', 'numId') > 0 ||
  /^list(bullet|number)/i.test(styleOf(paragraph));

/** Word keeps a list's bullets apart from its text, so they are put back. */
function cellText(cell: XmlNode): string {
  const blocks = contentOf(cell).map(block => {
    const text = textOf(block);
    return { text, listed: text.trim() !== '' && isListed(block) };
  });
  const bullet = blocks.filter(block => block.listed).length > 1 ? '• ' : '';
  return blocks
    .map(({ text, listed }) => (listed ? bullet + text : text))
    .join('')
    .trim();
}

const isBold = (cell: XmlNode) =>
  below(cell, 'p', 'r').every(
    run => isOn(below(run, 'rPr', 'b')[0]) || !textOf(run).trim(),
  );

function* rowsOf(table: XmlNode): Steps<GridRow[]> {
  const rows: GridRow[] = [];
  let above: string[] = [];
  yield* mapInSteps(partsOf(table, 'tr'), (element, index) => {
    const starts: number[] = [];
    const row: GridRow = { number: index + 1, cells: [], bold: true, starts };
    let column = countAt(element, 'trPr', 'gridBefore');
    let written = false;
    for (const cell of partsOf(element, 'tc')) {
      if (column >= IMPORT_LIMITS.columns) {
        row.cut = true;
        break;
      }
      starts.push(column);
      const [merge] = below(cell, 'tcPr', 'vMerge');
      const width = Math.max(1, countAt(cell, 'tcPr', 'gridSpan'));
      if (merge && attribute(merge, 'val') !== 'restart') {
        row.cells[column] = above[column] ?? '';
        (row.carried ??= []).push(column);
      } else {
        const text = cellText(cell);
        row.cells[column] = text;
        row.bold &&= isBold(cell);
        row.spans ||= width > 1 && text !== '';
        written ||= text !== '';
      }
      column += width;
    }
    above = row.cells;
    if (written) {
      addRow(rows, row);
    }
  });
  return rows;
}

/** A table that only frames other tables gives way to them. */
function blocksOf(parent: XmlNode): XmlNode[] {
  return contentOf(parent).flatMap(block => {
    const rows = 'tbl' in block ? partsOf(block, 'tr') : [];
    const narrow = rows.every(row => partsOf(row, 'tc').length <= 1);
    const cells = narrow ? rows.flatMap(row => partsOf(row, 'tc')) : [];
    const frames = cells.some(cell => partsOf(cell, 'tbl').length > 0);
    return frames ? cells.flatMap(blocksOf) : [block];
  });
}

const isHeading = (paragraph: XmlNode) =>
  /^(heading|title)/i.test(styleOf(paragraph));

/** A document's tables and paragraphs, in order. Each table's caption is the heading nearest above it. */
export function* readDocument(body: XmlNode): Steps<Grid[]> {
  const grids: Grid[] = [];
  let [tables, paragraphs, caption] = [0, 0, ''];
  for (const block of blocksOf(body)) {
    yield;
    if ('tbl' in block) {
      grids.push({
        place: `Table ${++tables}`,
        caption,
        rows: yield* rowsOf(block),
        height: partsOf(block, 'tr').length,
      });
      caption = '';
    }
    const text = 'p' in block ? oneLine(tidyCell(textOf(block))) : '';
    if (text) {
      const rows = [{ number: ++paragraphs, cells: [text] }];
      grids.push({ place: 'Paragraph', caption: '', prose: true, rows });
      const short = text.length <= 80 && !/[.!?_]$|^(hold|witness)/i.test(text);
      caption = isHeading(block) || short ? text : caption;
    }
  }
  return grids;
}

/** A page's header or footer, where a plan's number and revision often are. */
export const readMargin = (part: XmlNode | undefined): Grid[] =>
  [...below(part, 'hdr'), ...below(part, 'ftr')]
    .flatMap(margin => allAtOnce(readDocument(margin)))
    .map(grid => ({ ...grid, place: 'Page header or footer', margin: true }));
