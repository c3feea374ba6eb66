import { refuse } from '../errors';
import { readLots } from '../itp/lots';
import { checked, dotted, plainString } from '../records';
import { MOST_LEVELS } from './location';
import { levelsOf, locationKey } from './names';

export const MOST_LOCATIONS = 2000;

const tooMany = () => refuse.invalid('The limit is 2,000 locations at a time.');

const METRES = String.raw`(\d+\+\d{3}|\d{1,3}(?:,\d{3})+|\d+)(\.\d+)? ?m?`;

/** "CH 0-500 every 100", or with no step one stretch. */
const CHAINAGES = new RegExp(
  String.raw`^((?:.* )?(?:ch|chg|chainage|sta|km)\.? ?)${METRES}(?: ?[-‐‑‒–—−] ?| to )(?:(?:ch|chg|sta|km)\.? ?)?${METRES}(?:,? (?:every|by|step|@) ?(\d+(?:\.\d+)?) ?m?)?$`,
  'i',
);

function readChainages(text: string): string[] | undefined {
  const [, words, first = '', a = '', last = '', b = '', every] =
    CHAINAGES.exec(text) ?? [];
  if (!words || !every) {
    return words ? [text] : undefined;
  }
  const metres = (written: string) => Number(written.replace(/[+,]/g, ''));
  const [from, to, step] = [metres(first + a), metres(last + b), +every];
  if (to <= from || step === 0) {
    throw refuse.invalid(
      `“${text}” has no stretches. Put the lower chainage first, and a length after “every”.`,
    );
  }
  const count = Math.ceil(Number(((to - from) / step).toFixed(6)));
  if (count > MOST_LOCATIONS) {
    throw tooMany();
  }
  const written = (index: number) => {
    const plain = String(Number(Math.min(from + index * step, to).toFixed(3)));
    return (first + last).includes('+')
      ? plain.replace(/^\d+/, whole =>
          whole.padStart(4, '0').replace(/\d{3}$/, '+$&'),
        )
      : plain;
  };
  return Array.from(
    { length: count },
    (_, i) => `${words}${written(i)}–${written(i + 1)}`,
  );
}

/** "Block A-C" */
function readLetters(text: string): string[] | undefined {
  const [, words, from = '', to = ''] =
    /^(.+ )([A-Z])(?: ?[-‐‑‒–—−] ?| to )([A-Z])$/.exec(text) ?? [];
  const first = from.charCodeAt(0);
  const one = words?.replace(/\b(block|building|zone|wing|area)s $/i, '$1 ');
  return words && from < to
    ? Array.from(
        { length: to.charCodeAt(0) - first + 1 },
        (_, i) => `${one}${String.fromCharCode(first + i)}`,
      )
    : undefined;
}

/** The names that one level stands for. One in quotes is taken as it is. */
function readLevel(text: string): string[] {
  const quoted = /^["“”]([^"“”]*[^"“”\s][^"“”]*)["“”]$/.exec(text)?.[1];
  return quoted
    ? [quoted.trim()]
    : (readChainages(text) ?? readLetters(text) ?? readLots(text));
}

/** Each line's levels. Blank cells at the start of a pasted row, or an indent, repeat those of the line above. */
function readLines(text: string): string[][] {
  const lines: string[][] = [];
  let outer: { indent: number; levels: string[] }[] = [];
  for (const line of text.split(/[\r\n]+/).filter(one => one.trim())) {
    const cells = line.split('\t').map(cell => cell.trim());
    const own = cells.flatMap(levelsOf).map(one => one.replace(/\s+/g, ' '));
    const blanks = cells.findIndex(Boolean);
    // One space is more often a slip than an indent.
    const indent = Math.floor(line.search(/\S/) / 2);
    outer = outer.filter(one => one.indent < indent);
    const above =
      blanks > 0 ? lines.at(-1)?.slice(0, blanks) : outer.at(-1)?.levels;
    const levels = [...(above ?? []), ...own];
    if (levels.length > MOST_LEVELS) {
      throw refuse.invalid(
        `“${own[0]}” starts a line of ${levels.length} levels, and the limit is ${MOST_LEVELS}. Put each location on a line of its own.`,
      );
    }
    outer.push({ indent, levels });
    lines.push(levels);
  }
  return lines;
}

/**
 * The locations in typed or pasted text, such as "Block A-B / Level 1-3 / Unit 1-4", each as its names from the top.
 * Each comes once, after the one that it is in.
 */
export function readLocations(text: string): string[][] {
  checked(plainString.allow('').max(200_000).label('The list'), text);
  const paths = new Map<string, string[]>();
  for (const levels of readLines(text)) {
    let parents: string[][] = [[]];
    for (const names of levels.map(readLevel).filter(some => some[0])) {
      if (parents.length * names.length > MOST_LOCATIONS) {
        throw tooMany();
      }
      parents = parents.flatMap(parent =>
        names.map(name => {
          const key = locationKey(dotted(...parent, name));
          const path = paths.get(key) ?? [...parent, name];
          paths.set(key, path);
          return path;
        }),
      );
      if (paths.size > MOST_LOCATIONS) {
        throw tooMany();
      }
    }
  }
  return [...paths.values()];
}
