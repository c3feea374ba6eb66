import Papa from 'papaparse';
import { refuse } from '../../errors';
import { mapInSteps, type Steps } from '../../records';
import { addRow, checkRowCount, type GridRow } from './grid';

const SEPARATORS = [',', '\t', ';', '|'];

/** Enough of a file's start to hold its headings. */
const SAMPLE_CHARACTERS = 32_000;

/** People type a space between a separator and a quoted cell, which would stop the quotes counting. */
const closeUpQuotes = (text: string, separator: string) =>
  text.replace(
    new RegExp(
      `(^|[${separator}\\n]) *("[^"]*(?:""[^"]*){0,4000}") *(?=[${separator}\\n]|$)`,
      'g',
    ),
    '$1$2',
  );

function* parse(
  text: string,
  separator: string,
  onBadQuotes?: (row: number) => void,
): Steps<GridRow[]> {
  const typed: GridRow[] = [];
  let number = 0;
  Papa.parse<string[]>(closeUpQuotes(text, separator), {
    delimiter: separator,
    newline: '\n',
    step({ data, errors }) {
      number++;
      if (errors.length > 0) {
        onBadQuotes?.(number);
      }
      if (data.some(cell => cell.trim())) {
        checkRowCount(typed.push({ number, cells: data }));
      }
    },
  });
  const rows: GridRow[] = [];
  yield* mapInSteps(typed, row => addRow(rows, row));
  return rows;
}

/**
 * Reads CSV or tab-separated text. Counting separators goes wrong under a title block,
 * so it takes the one whose rows `merit` rates highest.
 */
export function* readDelimited(
  content: string,
  merit: (rows: GridRow[]) => number,
): Steps<GridRow[]> {
  const text = content.replace(/\r{0,2}\n|\r/g, '\n');
  const sample = text.slice(0, SAMPLE_CHARACTERS);
  const merits: number[] = [];
  for (const one of SEPARATORS) {
    merits.push(merit(yield* parse(sample, one)));
  }
  const separator = SEPARATORS[merits.indexOf(Math.max(...merits))] ?? ',';
  return yield* parse(text, separator, row => {
    throw refuse.badFile(
      `Row ${row} has a cell that starts with a quotation mark (") and does not end with one. Close or remove the mark, then import the file again.`,
    );
  });
}
