import { parentPort } from 'node:worker_threads';
import { printerTasks, type PrinterTasks } from './printerTasks';

// A task that throws ends the thread, which is how the Printer learns of it.
parentPort?.on(
  'message',
  async ({ name, input }: { name: keyof PrinterTasks; input: never }) =>
    parentPort?.postMessage(await printerTasks[name](input)),
);
