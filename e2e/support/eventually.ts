import { setTimeout as sleep } from 'node:timers/promises';

/** Tries `check` until it stops throwing, and returns what it gives. */
export async function eventually(check, patienceMs = 20_000) {
  const deadline = Date.now() + patienceMs;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) {
        throw error;
      }
      await sleep(50);
    }
  }
}
