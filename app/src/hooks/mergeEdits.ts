import { canonicalJson, isBag, sameValue } from '@site-records/domain';

/** Both sides changed the same thing, in different ways. */
export const CLASH = Symbol('clash');

/** A list's rows by their ids. A row without one is known by its value, and by its turn among its equals. */
function byKey(rows: readonly unknown[]): Map<string, unknown> {
  const keyed = new Map<string, unknown>();
  for (const row of rows) {
    let key = canonicalJson(isBag(row) ? (row.id ?? row) : row);
    while (keyed.has(key)) {
      key += '+';
    }
    keyed.set(key, row);
  }
  return keyed;
}

/** The order of whichever side moved rows, with each of the other side's rows after the one that it followed. */
function mergeOrder(base: string[], mine: string[], theirs: string[]) {
  const moved = !sameValue(
    mine.filter(key => base.includes(key)),
    base.filter(key => mine.includes(key)),
  );
  const [order, other] = moved ? [[...mine], theirs] : [[...theirs], mine];
  let next = 0;
  for (const key of other) {
    if (!order.includes(key)) {
      order.splice(next, 0, key);
    }
    next = order.indexOf(key) + 1;
  }
  return order;
}

function mergeParts(
  keys: readonly string[],
  ...[base, mine, theirs]: Map<string, unknown>[]
) {
  const parts = keys.map(
    key =>
      [
        key,
        mergeEdits(base?.get(key), mine?.get(key), theirs?.get(key)),
      ] as const,
  );
  return parts.some(([, part]) => part === CLASH)
    ? CLASH
    : parts.filter(([, part]) => part !== undefined);
}

/** A value with both my edits of `base` and theirs, through lists and their rows; or CLASH. */
export function mergeEdits<T>(base: T, mine: T, theirs: T): T | typeof CLASH {
  if (sameValue(base, theirs) || sameValue(mine, theirs)) {
    return mine;
  }
  if (sameValue(base, mine)) {
    return theirs;
  }
  if (Array.isArray(base) && Array.isArray(mine) && Array.isArray(theirs)) {
    const [was, my, their] = [byKey(base), byKey(mine), byKey(theirs)];
    const order = mergeOrder(
      [...was.keys()],
      [...my.keys()],
      [...their.keys()],
    );
    const rows = mergeParts(order, was, my, their);
    return rows === CLASH ? CLASH : (rows.map(([, row]) => row) as T);
  }
  if (isBag(base) && isBag(mine) && isBag(theirs)) {
    const parts = mergeParts(
      Object.keys({ ...mine, ...theirs }),
      ...[base, mine, theirs].map(bag => new Map(Object.entries(bag))),
    );
    return parts === CLASH ? CLASH : (Object.fromEntries(parts) as T);
  }
  return CLASH;
}
