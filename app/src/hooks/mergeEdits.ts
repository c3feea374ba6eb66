import { canonicalJson, isBag, sameValue } from '@site-records/domain';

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
function mergeOrder([base = [], mine = [], theirs = []]: string[][]) {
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

/**
 * A value with both my edits of `base` and theirs, through lists and their rows.
 * Where both changed the same part in different ways, mine stands, and it has `clashed`.
 */
export function mergeEdits<T>(base: T, mine: T, theirs: T) {
  let clashed = false;

  const mergeParts = (keys: string[], sides: Map<string, unknown>[]) =>
    keys
      .map(key => [key, merge(sides.map(side => side.get(key)))] as const)
      .filter(([, part]) => part !== undefined);

  function merge(sides: unknown[]): unknown {
    const [was, my, their] = sides;
    if (sameValue(was, their) || sameValue(my, their)) {
      return my;
    }
    if (sameValue(was, my)) {
      return their;
    }
    if (sides.every(Array.isArray)) {
      const rows = sides.map(byKey);
      const order = mergeOrder(rows.map(side => [...side.keys()]));
      return mergeParts(order, rows).map(([, row]) => row);
    }
    if (sides.every(isBag)) {
      const keys = Object.keys(Object.assign({}, ...sides));
      const parts = sides.map(side => new Map(Object.entries(side)));
      return Object.fromEntries(mergeParts(keys, parts));
    }
    clashed = true;
    return my;
  }

  const merged = merge([base, mine, theirs]) as T;
  return { merged, clashed };
}
