import { chunked } from '../records';

/** Lets the screen draw and sync run. It throws to cancel the export. */
export type Pause = () => Promise<void>;

/** Gives long work a few records at a time, with a pause between. */
export async function* inBatches<T>(all: readonly T[], pause: Pause) {
  for (const batch of chunked(all, 100)) {
    await pause();
    yield batch;
  }
}
