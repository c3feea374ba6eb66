import { mapInSteps, type Steps } from '../../records';
import { numberFormats, shownNumber } from './excelNumbers';
import { addRow, IMPORT_LIMITS, type Grid, type GridRow } from './grid';
import { damagedFile, type OfficeZip } from './officeZip';
import { attribute, below, isOn, ownText, type XmlNode } from './xml';

/** "B5" is column 1 of row 5. */
function addressOf(name: string) {
  const [, letters = '', digits] = /^([A-Z]*)(\d*)/.exec(name) ?? [];
  const column = [...letters].reduce(
    (sum, letter) => sum * 26 + letter.charCodeAt(0) - 64,
    0,
  );
  return { column: column - 1, row: Number(digits) };
}

/** Plain text or formatted runs. Excel writes control characters as _x000D_. */
const stringOf = (node: XmlNode | undefined) =>
  [...below(node, 't'), ...below(node, 'r', 't')]
    .map(ownText)
    .join('')
    .replace(/_x([\dA-F]{4})_/gi, (_, hex: string) =>
      String.fromCharCode(parseInt(hex, 16)),
    );

interface CellReader {
  text(cell: XmlNode): string;
  isBold(cell: XmlNode): boolean;
}

const styleOf = (cell: XmlNode) => Number(attribute(cell, 's') ?? 0);

function* cellReader(
  zip: OfficeZip,
  workbookPath: string,
  workbook: XmlNode,
): Steps<CellReader> {
  const parts = yield* zip.related(workbookPath);
  const part = (type: string) =>
    zip.xml(parts.find(one => one.type === type)?.path);
  const strings = yield* mapInSteps(
    below(yield* part('sharedStrings'), 'sst', 'si'),
    stringOf,
  );
  const styles = yield* part('styles');
  const formats = numberFormats(styles);
  const fonts = below(styles, 'styleSheet', 'fonts', 'font');
  const bold = below(styles, 'styleSheet', 'cellXfs', 'xf').map(style =>
    isOn(below(fonts[Number(attribute(style, 'fontId'))], 'b')[0]),
  );
  const from1904 = attribute(below(workbook, 'workbookPr')[0], 'date1904');
  const calendar = from1904 === '1' || from1904 === 'true' ? 1904 : 1900;

  function text(cell: XmlNode): string {
    const type = attribute(cell, 't') ?? 'n';
    if (type === 'inlineStr') {
      return stringOf(below(cell, 'is')[0]);
    }
    const value = ownText(below(cell, 'v')[0]);
    if (value === '') {
      return '';
    }
    if (type === 's') {
      return strings[Number(value)] ?? '';
    }
    if (type === 'b') {
      return value === '0' ? 'FALSE' : 'TRUE';
    }
    const format = formats[styleOf(cell)] ?? '';
    return type === 'n' && Number.isFinite(Number(value))
      ? shownNumber(Number(value), format, calendar)
      : value;
  }
  return { text, isBold: cell => bold[styleOf(cell)] ?? false };
}

function* rowsOf(sheet: XmlNode, read: CellReader): Steps<GridRow[]> {
  const rows: GridRow[] = [];
  let number = 0;
  for (const row of below(sheet, 'sheetData', 'row')) {
    number = Number(attribute(row, 'r') ?? number + 1);
    const cells: string[] = [];
    let column = -1;
    let [bold, cut] = [true, false];
    for (const cell of below(row, 'c')) {
      const name = attribute(cell, 'r');
      column = name ? addressOf(name).column : column + 1;
      if (column < IMPORT_LIMITS.columns) {
        cells[column] = read.text(cell);
        bold &&= !cells[column] || read.isBold(cell);
      } else {
        cut ||= read.text(cell) !== '';
      }
    }
    addRow(rows, { number, cells, bold, cut });
    yield;
  }
  return rows;
}

function applyMerges(sheet: XmlNode, rows: GridRow[]): void {
  const positions = new Map(rows.map((row, at) => [row.number, at]));
  for (const merge of below(sheet, 'mergeCells', 'mergeCell')) {
    const [from, to] = (attribute(merge, 'ref') ?? '')
      .split(':')
      .map(addressOf);
    const start = (from && positions.get(from.row)) ?? -1;
    const top = rows[start];
    const text = from && top?.cells[from.column];
    if (!from || !to || !top || !text) {
      continue;
    }
    top.spans ||= to.column > from.column;
    for (let at = start + 1; at < rows.length; at++) {
      const row = rows[at];
      if (!row || row.number > to.row || row.carried?.includes(from.column)) {
        break;
      }
      while (row.cells.length < from.column) {
        row.cells.push('');
      }
      row.cells[from.column] = text;
      (row.carried ??= []).push(from.column);
    }
  }
}

/** Each sheet of a workbook. A formula gives the value that was last saved. */
export function* readWorkbook(
  zip: OfficeZip,
  path: string,
  workbook: XmlNode,
): Steps<Grid[]> {
  const read = yield* cellReader(zip, path, workbook);
  const paths = new Map(
    (yield* zip.related(path)).map(part => [part.id, part.path]),
  );
  const seen = new Set<string | undefined>();
  const grids: Grid[] = [];
  for (const entry of below(workbook, 'sheets', 'sheet')) {
    const sheetPath = paths.get(attribute(entry, 'id') ?? '');
    if (sheetPath && seen.has(sheetPath)) {
      throw damagedFile();
    }
    seen.add(sheetPath);
    const [sheet = {}] = below(yield* zip.xml(sheetPath), 'worksheet');
    const rows = yield* rowsOf(sheet, read);
    applyMerges(sheet, rows);
    const name = attribute(entry, 'name') ?? '';
    grids.push({
      place: `Sheet “${name}”`,
      caption: /^(sheet|page|table) ?\d*$/i.test(name) ? '' : name,
      hidden: (attribute(entry, 'state') ?? 'visible') !== 'visible',
      rows,
    });
  }
  return grids;
}
