import { once } from 'node:events';
import { join } from 'node:path';
import { Worker } from 'node:worker_threads';
import { MEGABYTE } from '@site-records/domain';
import type { PrinterTasks } from './worker/printerTasks';

/** A task that goes past one is ended. `megabytes` is of the whole process's growth, since a thread's own limits leave buffers out. */
export interface TaskLimits {
  ms: number;
  megabytes: number;
}

interface TaskOptions {
  limits?: TaskLimits;
  given?: Uint8Array | undefined;
}

/** Small Buffers share their memory with others. */
const movable = (bytes?: Uint8Array) =>
  bytes?.buffer instanceof ArrayBuffer &&
  bytes.length === bytes.buffer.byteLength
    ? [bytes.buffer]
    : [];

const USUAL_LIMITS: TaskLimits = { ms: 5 * 60_000, megabytes: Infinity };

const WATCH_MS = 100;

/** How long stopping waits for the task in hand. Ending a thread as it starts to compress aborts the whole process, on Node 20. */
const STOP_MS = 10_000;

/** Room for a whole PDF's garbage, so that its layout is not copied by a collection midway. */
const YOUNG_MEGABYTES = 128;

/**
 * Runs PDF work on a thread of its own, one task at a time. The thread starts
 * when first needed, and again after any failure, so one task cannot spoil the next.
 */
export class Printer {
  private worker: Worker | undefined;
  private last: Promise<unknown> = Promise.resolve();
  private stopped = false;
  private readonly stopping = new AbortController();

  constructor(
    private readonly assetsDir: string,
    private readonly youngMegabytes = YOUNG_MEGABYTES,
  ) {}

  /** `given` is moved to the thread, and not copied, so it is empty afterwards. */
  run<Name extends keyof PrinterTasks>(
    name: Name,
    input: Parameters<PrinterTasks[Name]>[0],
    { limits = USUAL_LIMITS, given }: TaskOptions = {},
  ) {
    const result = this.last.then(() =>
      this.ask({ name, input }, limits, given),
    );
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

  private async ask(
    task: object,
    limits: TaskLimits,
    given?: Uint8Array,
  ): Promise<unknown> {
    if (this.stopped) {
      throw new Error('The printer has stopped.');
    }
    const worker = (this.worker ??= new Worker(
      join(this.assetsDir, 'pdfWorker.mjs'),
      {
        workerData: join(this.assetsDir, 'fonts'),
        resourceLimits: { maxYoungGenerationSizeMb: this.youngMegabytes },
      },
    ));
    const waiting = new AbortController();
    const giveUp = () => waiting.abort();
    const timer = setTimeout(giveUp, limits.ms);
    const mostBytes = process.memoryUsage.rss() + limits.megabytes * MEGABYTE;
    const watch = setInterval(
      () => process.memoryUsage.rss() > mostBytes && giveUp(),
      WATCH_MS,
    );
    this.stopping.signal.addEventListener('abort', giveUp);
    try {
      worker.postMessage(task, movable(given));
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
      clearInterval(watch);
      this.stopping.signal.removeEventListener('abort', giveUp);
    }
  }
}
