/** Lets the screen draw and sync run. It throws to cancel the export. */
export type Pause = () => Promise<void>;

const BATCH = 10;

/** Gives long work a few records or rows at a time, with a pause between. */
export async function* inBatches<T>(all: Iterable<T>, pause: Pause) {
  let batch: T[] = [];
  for (const one of all) {
    if (batch.push(one) === BATCH) {
      await pause();
      yield batch;
      batch = [];
    }
  }
  if (batch.length > 0) {
    await pause();
    yield batch;
  }
}

export async function flatMapInBatches<T, Mapped>(
  all: readonly T[],
  pause: Pause,
  map: (one: T) => readonly Mapped[],
): Promise<Mapped[]> {
  const mapped: Mapped[] = [];
  for await (const batch of inBatches(all, pause)) {
    mapped.push(...batch.flatMap(map));
  }
  return mapped;
}

/** In the order of their keys. A sort cannot pause, but one with no function to call is soon over. */
export async function sortedByKey<T>(
  byKey: ReadonlyMap<string, T>,
  pause: Pause,
) {
  await pause();
  const keys = Array.from(byKey.keys()).sort();
  return flatMapInBatches(keys, pause, key => [byKey.get(key) as T]);
}
