import type { ServerContext } from '../../context';
import { repeatEvery } from '../../repeatEvery';
import { keepErasedProjectsEmpty } from '../../sync/erasedWork';
import { eraseDueProjects } from '../../storage/eraseProjects';

const HOUR_MS = 60 * 60_000;

/** Erases what is due now, and then hourly. Returns a function that stops it. */
export function startErasing(context: ServerContext): () => Promise<void> {
  context.ledger.watch(keepErasedProjectsEmpty);
  return repeatEvery(HOUR_MS, 'Erasing deleted projects', () =>
    eraseDueProjects(context),
  );
}
