/** Splits rows into batches that one SQL statement can take. */
export const chunked = <T>(rows: readonly T[], size = 500): T[][] =>
  Array.from({ length: Math.ceil(rows.length / size) }, (_, i) =>
    rows.slice(i * size, (i + 1) * size),
  );

/** Hermes has no `Map.groupBy`. */
export function grouped<T, Key>(rows: Iterable<T>, keyOf: (row: T) => Key) {
  const groups = new Map<Key, T[]>();
  for (const row of rows) {
    const key = keyOf(row);
    const group = groups.get(key) ?? [];
    group.push(row);
    groups.set(key, group);
  }
  return groups;
}
