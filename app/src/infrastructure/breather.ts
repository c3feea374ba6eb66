import type { Steps } from '@site-records/domain';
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

/** Runs the steps to their end, with a breath whenever one is due. */
export async function inSlices<Result>(steps: Steps<Result>): Promise<Result> {
  const breathe = breather();
  for (;;) {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
    await breathe();
  }
}
