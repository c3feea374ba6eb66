import { attribute, below, type XmlNode } from './xml';

const DAY_MS = 86_400_000;

/** The day number of 1 January 1970 in each of Excel's calendars. */
const UNIX_DAY = { 1900: 25_569, 1904: 24_107 };

/** The formats that a workbook names by number alone. */
const BUILT_IN: Record<string, string> = {
  1: '0',
  2: '0.00',
  3: '#,##0',
  4: '#,##0.00',
  9: '0%',
  10: '0.00%',
  14: 'd/m/yyyy',
  15: 'd-mmm-yy',
  16: 'd-mmm',
  17: 'mmm-yy',
  20: 'h:mm',
  21: 'h:mm:ss',
  22: 'd/m/yyyy h:mm',
};

/** The number format of each cell style. */
export function numberFormats(styles: XmlNode | undefined): string[] {
  const custom = new Map(
    below(styles, 'styleSheet', 'numFmts', 'numFmt').map(format => [
      attribute(format, 'numFmtId'),
      attribute(format, 'formatCode'),
    ]),
  );
  return below(styles, 'styleSheet', 'cellXfs', 'xf').map(style => {
    const id = attribute(style, 'numFmtId') ?? '';
    return custom.get(id) ?? BUILT_IN[id] ?? '';
  });
}

const LITERAL = /"[^"]*"|\\./g;

const literalsOf = (code: string) =>
  (code.match(LITERAL) ?? []).join('').replace(/["\\]/g, '');

/** A number as its cell shows it, such as 95%, 3.10 or 40 mm, but never rounded. */
export function shownNumber(
  value: number,
  format: string,
  calendar: keyof typeof UNIX_DAY,
): string {
  const code = (format.split(';')[0] ?? '').replace(/\[[^\]]*\]/g, '');
  const symbols = code.replace(LITERAL, '');
  if (/[dyh]/i.test(symbols) && value >= 0 && value < 1e6) {
    const moment = new Date(
      Math.round((value - UNIX_DAY[calendar]) * DAY_MS),
    ).toISOString();
    return /[dy]/i.test(symbols) ? moment.slice(0, 10) : moment.slice(11, 16);
  }
  const percent = symbols.includes('%');
  // Excel keeps 17 digits and shows 15.
  const plain = Number((percent ? value * 100 : value).toPrecision(15));
  const places = /\.(0{1,20})/.exec(symbols)?.[1]?.length ?? 0;
  const padded = plain.toFixed(places);
  const digitsAt = code
    .replace(LITERAL, literal => ' '.repeat(literal.length))
    .search(/[0#]|General/i);
  return [
    literalsOf(code.slice(0, Math.max(digitsAt, 0))),
    Number(padded) === plain ? padded : plain,
    percent ? '%' : '',
    literalsOf(code.slice(Math.max(digitsAt, 0))),
  ].join('');
}
