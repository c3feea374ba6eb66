import { nextTask } from './nextTask';

const SLICE_MS = 25;

/** For a long job on the thread that also handles touches. Await what this returns between its steps. */
export function breather(): () => Promise<void> {
  let since = performance.now();
  return async () => {
    if (performance.now() - since > SLICE_MS) {
      await nextTask();
      since = performance.now();
    }
  };
}
