import type { RunningServer } from '../startServer';

/** Finishes the requests in hand, then lets the process end. */
export function stopOnSignal(server: RunningServer): void {
  let stopping: Promise<void> | undefined;
  const stop = () => {
    stopping ??= server.stop();
  };
  process.once('SIGINT', stop).once('SIGTERM', stop);
}
