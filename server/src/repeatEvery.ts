import { logFault } from './logFault';

/** Runs `work` now and then at intervals, never two at once. Returns a function that stops it. */
export function repeatEvery(
  ms: number,
  what: string,
  work: () => Promise<void>,
): () => Promise<void> {
  let running = Promise.resolve();
  const run = () => {
    running = running.then(work).catch(error => logFault(what, error));
  };
  const timer = setInterval(run, ms);
  run();
  return () => {
    clearInterval(timer);
    return running;
  };
}
