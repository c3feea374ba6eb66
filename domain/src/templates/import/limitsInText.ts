import type { Measurement } from '../../itp';
import { readNumber } from '../../records';

export const UNITS =
  'mm|cm|m[23²³]?|km|[µμu]m|microns?|%|°[CF]?|deg(?:rees)?(?: C)?|[kMG]Pa|kN(?:\\/m[2²]?)?|Nm|kg(?:\\/m[23²³])?|t(?:\\/m[3³])?|L(?:\\/m[2²]|\\/s|\\/min)?|min(?:ute)?s|hours|hrs|days|blows|bar|psi|dB|[kM]?Ω|ohms?|k?V|lux';

/** Not the end of "AS 3600-2018", "C-410" or "1:100". */
const SIZE = '(\\d+(?:[.,]\\d+)?)';
const NUMBER = `(?<![\\w.,:/-])([-−]?\\d+(?:[.,]\\d+)?)`;
const UNIT = `(?: ?(${UNITS})(?![a-z\\d]))`;

const AT_LEAST =
  'min(?:imum|\\.)?|at least|no(?:t)? less than|(?:greater|more) than|[≥>]=?';
const AT_MOST =
  'max(?:imum|\\.)?|at most|no(?:t)? (?:more|greater) than|not (?:to )?exceed(?:ing)?|less than|up to|[≤<]=?';
/** "Minimum cover of 40 mm". */
const GAP = '(?: [a-z]+){0,3}:? ?';

type Part = string | undefined;

const number = (text: Part) => {
  const read = readNumber(text ?? '0');
  return typeof read === 'number' ? read : NaN;
};

/** Without the error of binary fractions: 0.1 + 0.2 is 0.3. */
const sum = (a: number, b: number) => Number((a + b).toPrecision(12));

/** Limits around a nominal size. A tolerance in another unit gives none, unless it is a percentage. */
function around(size: Part, own: Part, down: Part, up: Part, unit: Part) {
  const nominal = number(size);
  const mixed = own && unit && own !== unit;
  const scale = mixed ? (unit === '%' ? nominal / 100 : NaN) : 1;
  return {
    unit: own ?? unit ?? '',
    min: sum(nominal, -number(down) * scale),
    max: sum(nominal, number(up) * scale),
  };
}

const NOMINAL = `(?:${NUMBER}${UNIT}?,? ?\\(?)?`;

const FORMS: [pattern: string, read: (parts: Part[]) => Measurement][] = [
  [
    `${NOMINAL}(?:±|\\+ ?\\/? ?[-−]) ?${SIZE}${UNIT}?`,
    ([size, own, by, unit]) => around(size, own, by, by, unit),
  ],
  [
    `${NOMINAL}\\+ ?${SIZE}${UNIT}? ?(?:[/,]|to)? ?[-−–] ?${SIZE}${UNIT}?`,
    ([size, own, up, first, down, unit]) =>
      around(size, own, down, up, unit ?? first),
  ],
  [
    `${NOMINAL}[-−–]${SIZE}${UNIT}? ?(?:[/,]|to)? ?\\+ ?${SIZE}${UNIT}?`,
    ([size, own, down, first, up, unit]) =>
      around(size, own, down, up, unit ?? first),
  ],
  [
    `(?:between ${NUMBER}${UNIT}? and|${NUMBER}${UNIT}? ?(?:[-–—]|to)) ?${SIZE}${UNIT}`,
    ([a, aUnit, b, bUnit, to, unit = '']) => ({
      unit,
      min: (aUnit ?? bUnit ?? unit) === unit ? number(a ?? b) : NaN,
      max: number(to),
    }),
  ],
  [
    `(?:^|\\W)(?:${AT_LEAST})${GAP}${SIZE}${UNIT}?,? (?:and )?(?:${AT_MOST})${GAP}${SIZE}${UNIT}`,
    ([min, own, max, unit = '']) => ({
      unit,
      min: (own ?? unit) === unit ? number(min) : NaN,
      max: number(max),
    }),
  ],
  [
    `(?:^|\\W)(?:${AT_MOST})${GAP}${SIZE}${UNIT}|${NUMBER}${UNIT} (?:max(?:imum)?\\b|or less)`,
    ([a, aUnit, b, unit = '']) => ({
      unit: aUnit ?? unit,
      min: null,
      max: number(a ?? b),
    }),
  ],
  [
    `(?:^|\\W)(?:${AT_LEAST})${GAP}${SIZE}${UNIT}|${NUMBER}${UNIT} (?:min(?:imum)?\\b|or more)`,
    ([a, aUnit, b, unit = '']) => ({
      unit: aUnit ?? unit,
      min: number(a ?? b),
      max: null,
    }),
  ],
  [
    `\\bwithin ${SIZE} ?(mm)\\b`,
    ([by, unit]) => around('0', unit, by, by, unit),
  ],
];

const PATTERNS = FORMS.map(([pattern, read]) => ({
  pattern: new RegExp(pattern, 'i'),
  read,
}));

/** The first limits that criteria state: "150 mm ± 15", "+10/-20", "30–40 mm", "Min 98%". */
export function limitsInText(criteria: string): Measurement | undefined {
  const [first] = (/\d/.test(criteria) ? PATTERNS : [])
    .flatMap(({ pattern, read }) => {
      const found = pattern.exec(criteria);
      return found ? { at: found.index, limits: read(found.slice(1)) } : [];
    })
    .sort((a, b) => a.at - b.at);
  const { min = NaN, max = NaN } = first?.limits ?? {};
  return (min ?? -Infinity) <= (max ?? Infinity) ? first?.limits : undefined;
}
