import type { Field, Fields } from './field';
import { isBag, isBlank, sameValue, type Bag } from './json';

/** One value that differs between two versions of a record. */
export interface Difference {
  /** Such as `response`, `crews/ID` or `results/ITEM/outcome`. A row with no id goes by its place. */
  path: string;
  /** The caption of the row that holds the value, where it has one. */
  of?: string;
  /** Null for a row that was added. A list's rows in another order are given by their captions. */
  was: unknown;
  /** Null for a row that was taken away. */
  now: unknown;
}

/** The key that a row of a list is known by. */
export const rowKey = (row: Bag) => row.itemId ?? row.columnId ?? row.id;

export const rowsIn = (list: unknown): Bag[] =>
  Array.isArray(list) ? list.filter(isBag) : [];

/** A row's first text: a stage's title, an item's wording, a revision's label. */
export function rowCaption(fields: Fields, row: Bag): string {
  const name = Object.keys(fields).find(
    one => fields[one]?.is.shape.kind === 'text' && fields[one].is.required,
  );
  return String((name && row[name]) ?? '');
}

/** The declaration of the value at a path. For a whole row, it is that of its list. */
export function declaredAt(fields: Fields, path: string): Field | undefined {
  const [name = '', ...rest] = path.split('/');
  const declared = fields[name];
  const inner = rest.slice(declared?.is.many ? 1 : 0);
  return declared?.is.shape.kind === 'group' && inner.length > 0
    ? declaredAt(declared.is.shape.fields, inner.join('/'))
    : declared;
}

type Pair = [key: string, was: Bag | undefined, now: Bag | undefined];

function pairedByKey(was: Bag[], now: Bag[]): Pair[] {
  const earlier = new Map(was.map(row => [rowKey(row), row]));
  const pairs = now.map((row): Pair => {
    const old = earlier.get(rowKey(row));
    earlier.delete(rowKey(row));
    return [String(rowKey(row)), old, row];
  });
  earlier.forEach((row, key) => pairs.push([String(key), row, undefined]));
  return pairs;
}

/** Rows with no ids: those that both lists hold pair up, and the rest do if they are in the same place. */
function pairedByContent(was: Bag[], now: Bag[]): Pair[] {
  const left = new Map(was.entries());
  const take = (place = -1) => {
    const row = left.get(place);
    left.delete(place);
    return row;
  };
  const twins = now.map(row =>
    take([...left].find(([, old]) => sameValue(old, row))?.[0]),
  );
  const pairs = now.map((row, place): Pair => [
    String(place),
    twins[place] ?? take(place),
    row,
  ]);
  left.forEach((row, place) => pairs.push([String(place), row, undefined]));
  return pairs;
}

function rowDifferences(fields: Fields, was: Bag[], now: Bag[], path: string) {
  const keyed = rowKey(fields) !== undefined;
  const pairs = (keyed ? pairedByKey : pairedByContent)(was, now);
  const found = pairs.flatMap(([key, old, row]): Difference[] => {
    if (old === row) {
      return [];
    }
    return old && row
      ? differences(fields, old, row, `${path}/${key}/`)
      : [{ path: `${path}/${key}`, was: old ?? null, now: row ?? null }];
  });
  const kept = new Set(pairs.flatMap(([, old, row]) => (row && old) ?? []));
  const order = [...kept];
  if (was.filter(row => kept.has(row)).some((row, i) => row !== order[i])) {
    const captions = (rows: Bag[]) => rows.map(row => rowCaption(fields, row));
    found.push({ path, was: captions(was), now: captions(now) });
  }
  return found;
}

/** What people changed between two versions, value by value. What rules work out from that is left out. */
export function differences(
  fields: Fields,
  before: Bag,
  after: Bag,
  prefix = '',
): Difference[] {
  return Object.entries(fields).flatMap(([name, { is }]): Difference[] => {
    if (
      before[name] === after[name] ||
      is.setBy === 'server' ||
      is.bookkeeping
    ) {
      return [];
    }
    const unset = is.initial?.() ?? null;
    const [was = unset, now = unset] = [before[name], after[name]];
    const path = prefix + name;
    if (is.shape.kind === 'group' && is.many) {
      return rowDifferences(is.shape.fields, rowsIn(was), rowsIn(now), path);
    }
    if (is.shape.kind === 'group' && isBag(was) && isBag(now)) {
      return differences(is.shape.fields, was, now, `${path}/`);
    }
    if (sameValue(was, now) || (isBlank(was) && isBlank(now))) {
      return [];
    }
    const of = prefix && rowCaption(fields, after);
    const values = is.secret ? { was: null, now: null } : { was, now };
    return [{ path, ...(of ? { of } : {}), ...values }];
  });
}
