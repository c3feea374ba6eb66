import { refuse } from '../errors';
import { checked, textSchema } from '../records';

export const MOST_LOTS = 500;

const tidy = (text: string) => text.trim().replace(/\s+/g, ' ');

/** The same for two spellings of one lot, such as "Unit 7" and "unit  7". */
export const lotKey = (location: string) => tidy(location).toLowerCase();

const tooMany = () =>
  refuse.invalid(`The limit is ${MOST_LOTS} lots at a time.`);

/** Two numbers with a dash or "to" between them; the second may repeat the words before the first. */
const RANGE =
  /\b([a-z]*)(\d+)(?: ?[-‐‑‒–—−] ?| to )([a-z][a-z .]{0,40}|\d+\.)?(\d+)(?!\.?\d)/gi;

const PLURAL =
  /\b(lot|unit|level|room|bathroom|house|townhouse|apartment|bay|block|floor)s(?= [a-z]?\d)/gi;

const BETWEEN_LOTS =
  /[,;] *(?:and|&) |[,;\t]|(?<=\d[a-z]?) +(?:and|&) +(?=(?:[a-z]+ ?)?\d)/i;

/** Each range multiplies those before it, where one that runs backwards is part of a name. */
function expand(entry: string, last = true): string[] {
  for (const match of [...entry.matchAll(RANGE)].reverse()) {
    const [whole, letters = '', from = '', repeated = '', to = ''] = match;
    const before = entry.slice(0, match.index) + letters;
    const after = entry.slice(match.index + whole.length);
    // "1-01" and "4-4" are names.
    const name = from === to || (to.startsWith('0') && to.length > from.length);
    const count = Number(to) - Number(from) + 1;
    if (
      name ||
      (count < 1 && !last) ||
      !before.toLowerCase().endsWith(repeated.toLowerCase())
    ) {
      continue;
    }
    if (count < 1) {
      throw refuse.invalid(
        `“${entry}” runs backwards. Put the lower number first, or start it as one lot.`,
      );
    }
    // In "1-2-3" and "1-2.1-3", what comes before is part of the number.
    const starts = /\d[-.]$/.test(before) ? [before] : expand(before, false);
    if (
      count * starts.length > MOST_LOTS ||
      !Number.isSafeInteger(Number(to))
    ) {
      throw tooMany();
    }
    return starts.flatMap(start =>
      Array.from(
        { length: count },
        (_, i) =>
          start + String(Number(from) + i).padStart(from.length, '0') + after,
      ),
    );
  }
  return [entry];
}

/**
 * The lots in a list such as "Unit 101-104, 107", without repeats. Entries end
 * at a comma, semicolon, tab, new line or "and". A bare number takes the words of the entry before it.
 */
export function readLots(text: string): string[] {
  checked(textSchema.allow('').label('The list of lots'), text);
  const lots = new Map<string, string>();
  for (const line of text.split(/[\r\n]+/)) {
    let words = [''];
    for (const entry of line.split(BETWEEN_LOTS).map(tidy).filter(Boolean)) {
      const bare = /^\d+[a-z]?(( ?[-‐‑‒–—−] ?| to )\d+)?$/i.test(entry);
      const named = bare
        ? words.flatMap(start => expand(start + entry))
        : expand(entry.replace(PLURAL, '$1'));
      words = [
        ...new Set(named.map(lot => /^(.*?)\d+[a-z]?$/i.exec(lot)?.[1] ?? '')),
      ];
      named.forEach(lot => lots.set(lotKey(lot), lots.get(lotKey(lot)) ?? lot));
      if (lots.size > MOST_LOTS) {
        throw tooMany();
      }
    }
  }
  return [...lots.values()];
}
