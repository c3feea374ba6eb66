import { strFromU8 } from 'fflate';
import { refuse } from '../errors';
import { MEGABYTE } from '../records';
import { opensUnasked } from './pdfPassword';
import { readDictionary } from './pdfSyntax';

/** A file that is read in parts, since a drawing can be 100 MB. */
export interface ByteSource {
  size: number;
  read(start: number, length: number): Promise<Uint8Array>;
}

/** Readers accept a PDF whose header is anywhere in this many bytes from its start. */
const HEADER_WITHIN = 1024;
const WINDOW = 128 * 1024;
const SEARCH_STEP = 4 * MEGABYTE;
const LONGEST_DICTIONARY = 8 * 1024;

async function textAt(file: ByteSource, start: number, most: number) {
  const length = Math.min(most, file.size - start);
  return length > 0 ? strFromU8(await file.read(start, length), true) : '';
}

const dictionaryAfter = (text: string, at: number) =>
  readDictionary(text.slice(at, at + LONGEST_DICTIONARY).replace(/^[^<]*/, ''));

/**
 * A PDF that was saved twice has an end mark for each saving, and one made for the web has an
 * early one that points nowhere. So the last mark must point somewhere, and no object follow it.
 */
function isWhole(head: string, tail: string): boolean {
  const end = tail.lastIndexOf('%%EOF');
  const early =
    head.includes('/Linearized') &&
    /startxref\s+0\s+$/.test(tail.slice(Math.max(0, end - 40), end));
  return end >= 0 && !early && !/\d\s+obj|xref/.test(tail.slice(end));
}

/** The newest trailer. It follows the table that the file's end points to, or heads that table's stream. */
async function trailerOf(file: ByteSource, header: number, tail: string) {
  const [, offset] =
    /\s(\d+)/.exec(tail.slice(tail.lastIndexOf('startxref'))) ?? [];
  const table = offset ? await textAt(file, header + +offset, WINDOW) : '';
  if (/^\s*\d+\s+\d+\s+obj/.test(table)) {
    return dictionaryAfter(table, 0);
  }
  const at = /^\s*xref/.test(table) ? table.indexOf('trailer') : -1;
  return at >= 0
    ? dictionaryAfter(table, at)
    : dictionaryAfter(tail, tail.lastIndexOf('trailer'));
}

/** The dictionary that "12 0 R" names. It is nearly always at one of the file's ends. */
async function findObject(file: ByteSource, name: string, ends: string[]) {
  const [number, generation] = name.split(/\s+/).map(Number);
  const opening = new RegExp(`\\D${number}\\s+${generation}\\s+obj`);
  for (let start = 0; ends.length > 0 || start < file.size;) {
    let text = ends.pop();
    if (text === undefined) {
      text = await textAt(file, start, SEARCH_STEP + LONGEST_DICTIONARY);
      start += SEARCH_STEP;
    }
    const at = text.search(opening);
    const found = at >= 0 && dictionaryAfter(text, at + 1);
    if (found && found.has('/Filter')) {
      return found;
    }
  }
  return undefined;
}

/** Refuses a file that is no PDF, is cut short or needs a password. */
export async function checkPdf(file: ByteSource): Promise<void> {
  const head = await textAt(file, 0, WINDOW);
  const header = head.slice(0, HEADER_WITHIN).indexOf('%PDF-');
  if (header < 0) {
    throw refuse.badFile('The file is not a PDF.');
  }
  const tail = await textAt(file, Math.max(0, file.size - WINDOW), WINDOW);
  if (!isWhole(head.slice(0, 2 * HEADER_WITHIN), tail)) {
    throw refuse.badFile(
      'The PDF is cut short. Download it again, or ask for another copy.',
    );
  }
  const trailer = await trailerOf(file, header, tail);
  const named = trailer.get('/Encrypt');
  const encryption =
    typeof named === 'string' && named.endsWith('R')
      ? await findObject(file, named, [head, tail])
      : named;
  const [id = ''] = [trailer.get('/ID')].flat();
  if (encryption instanceof Map && !opensUnasked(encryption, id)) {
    throw refuse.badFile(
      'The PDF needs a password. Save a copy without one, or ask for one.',
    );
  }
}
