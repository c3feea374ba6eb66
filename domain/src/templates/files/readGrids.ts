import { ensureString } from 'ensure-string';
import { refuse } from '../../errors';
import type { Steps } from '../../records';
import { readDelimited } from './delimitedText';
import { readWorkbook } from './excel';
import { IMPORT_LIMITS, type Grid, type GridRow } from './grid';
import { OfficeZip } from './officeZip';
import { readDocument, readMargin } from './word';
import { below } from './xml';

const SAVE_AS = 'Save it as .xlsx, .docx or CSV, and import that.';

/** Files that people try, by their first bytes. */
const OTHER_KINDS = [
  ['%PDF', 'is a PDF. Import the Excel or Word file that it was made from.'],
  [
    '\xd0\xcf\x11\xe0',
    `is an older .xls or .doc file, or has a password. ${SAVE_AS}`,
  ],
  ['{\\rtf', `is rich text. ${SAVE_AS}`],
  ['\xff\xd8\xff', 'is a picture. Import an Excel, Word or CSV file.'],
  ['\x89PNG', 'is a picture. Import an Excel, Word or CSV file.'],
] as const;

/** Call it before reading a file. */
export function checkImportSize(bytes: number): void {
  if (bytes > IMPORT_LIMITS.fileBytes) {
    throw refuse.tooLarge(
      'An import file is limited to 10 MB. Remove its pictures, or copy the checklist into a new file.',
    );
  }
}

function* readOffice(zip: OfficeZip): Steps<Grid[]> {
  const parts = yield* zip.related('');
  const path = parts.find(part => part.type === 'officeDocument')?.path ?? '';
  const main = yield* zip.xml(path);
  const [workbook] = below(main, 'workbook');
  if (workbook) {
    return yield* readWorkbook(zip, path, workbook);
  }
  const [body] = below(main, 'document', 'body');
  if (body) {
    const margins = (yield* zip.related(path)).filter(part =>
      ['header', 'footer'].includes(part.type),
    );
    const grids: Grid[][] = [];
    for (const margin of new Set(margins.map(part => part.path))) {
      grids.push(readMargin(yield* zip.xml(margin)));
    }
    return [...grids, yield* readDocument(body)].flat();
  }
  throw refuse.badFile(`This is not an Excel or Word file. ${SAVE_AS}`);
}

/** The rows of a file, whatever its name says that it is. `merit` chooses a text file's separator. */
export function* readGrids(
  bytes: Uint8Array,
  merit: (rows: GridRow[]) => number,
): Steps<Grid[]> {
  checkImportSize(bytes.length);
  const start = String.fromCharCode(...bytes.subarray(0, 8));
  const other = OTHER_KINDS.find(([mark]) => start.startsWith(mark));
  if (other) {
    throw refuse.badFile(`This ${other[1]}`);
  }
  if (start.startsWith('PK\x03\x04')) {
    return yield* readOffice(new OfficeZip(bytes));
  }
  const rows = yield* readDelimited(ensureString(bytes), merit);
  return [{ place: '', caption: '', rows }];
}
