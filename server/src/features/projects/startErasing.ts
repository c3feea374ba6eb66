import type { ServerContext } from '../../context';
import { logFault } from '../../logFault';
import { keepErasedProjectsEmpty } from '../../sync/erasedWork';
import { eraseDueProjects } from './eraseProjects';

const HOUR_MS = 60 * 60_000;

/** Erases what is due now, and then hourly. Returns a function that stops it. */
export function startErasing(context: ServerContext): () => Promise<void> {
  context.ledger.watch(keepErasedProjectsEmpty);
  let running = Promise.resolve();
  const sweep = () => {
    running = running
      .then(() => eraseDueProjects(context))
      .catch(error => logFault('Erasing deleted projects', error));
  };
  const timer = setInterval(sweep, HOUR_MS);
  sweep();
  return () => {
    clearInterval(timer);
    return running;
  };
}
