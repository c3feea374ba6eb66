import { once } from 'node:events';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import type { PrinterTasks } from './worker/printerTasks';

const TASK_LIMIT_MS = 5 * 60_000;

/** How long stopping waits for the task in hand. Ending a thread as it starts to compress aborts the whole process, on Node 20. */
const STOP_MS = 10_000;

/** Room for a whole PDF's garbage, so that its layout is not copied by a collection midway. */
const resourceLimits = { maxYoungGenerationSizeMb: 128 };

/**
 * Runs PDF work on a thread of its own, one task at a time. The thread starts
 * when first needed, and again after any failure, so one task cannot spoil the next.
 */
export class Printer {
  private worker: Worker | undefined;
  private last: Promise<unknown> = Promise.resolve();
  private stopped = false;
  private readonly stopping = new AbortController();

  constructor(private readonly assetsDir: string) {}

  run<Name extends keyof PrinterTasks>(
    name: Name,
    input: Parameters<PrinterTasks[Name]>[0],
  ) {
    const result = this.last.then(() => this.ask({ name, input }));
    this.last = result.catch(() => {});
    return result as ReturnType<PrinterTasks[Name]>;
  }

  async stop(): Promise<void> {
    this.stopped = true;
    const timer = setTimeout(() => this.stopping.abort(), STOP_MS);
    await this.last;
    clearTimeout(timer);
    await this.worker?.terminate();
  }

  private async ask(task: object): Promise<unknown> {
    if (this.stopped) {
      throw new Error('The printer has stopped.');
    }
    const worker = (this.worker ??= new Worker(
      join(this.assetsDir, 'pdfWorker.mjs'),
      { workerData: join(this.assetsDir, 'fonts'), resourceLimits },
    ));
    const waiting = new AbortController();
    const giveUp = () => waiting.abort();
    const timer = setTimeout(giveUp, TASK_LIMIT_MS);
    this.stopping.signal.addEventListener('abort', giveUp);
    try {
      worker.postMessage(task);
      const [result] = await once(worker, 'message', {
        signal: waiting.signal,
      });
      return result;
    } catch (error) {
      this.worker = undefined;
      await worker.terminate();
      throw error;
    } finally {
      clearTimeout(timer);
      this.stopping.signal.removeEventListener('abort', giveUp);
    }
  }
}
