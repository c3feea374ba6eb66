import { parentPort } from 'node:worker_threads';
import { tasks, type Tasks } from './tasks';

// A task that throws ends the thread, which is how the Printer learns of it.
parentPort?.on(
  'message',
  async ({ name, input }: { name: keyof Tasks; input: never }) =>
    parentPort?.postMessage(await tasks[name](input)),
);
