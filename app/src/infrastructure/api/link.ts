import { MEGABYTE } from '@site-records/domain';
import { pause } from '../pause';
import { Pace } from './pace';

const KILOBYTE = 1024;

/** Pressing work comes in runs, such as a push and then its photos. */
const CALM_MS = 300;

/** The device's connection, as everything that uses it shares it: how much it carries, and what goes first. */
export class Link {
  /** These two count JSON, which travels at about an eighth of its size. */
  readonly pushes = new Pace(256 * KILOBYTE, 8 * KILOBYTE, 2 * MEGABYTE);
  readonly pulls = new Pace(2 * MEGABYTE, 16 * KILOBYTE, 2 * MEGABYTE);
  /** A piece can be long, since the server keeps what came before a cut, and each costs a round trip. */
  readonly uploads = new Pace(
    256 * KILOBYTE,
    32 * KILOBYTE,
    16 * MEGABYTE,
    15_000,
  );
  private pressing = 0;
  private readonly toStop = new Set<AbortController>();
  private readonly toWake = new Set<() => void>();

  /** Runs work that someone is waiting for. All that gives way is stopped until it ends. */
  async first<T>(work: () => Promise<T>): Promise<T> {
    this.pressing++;
    this.toStop.forEach(control => control.abort());
    try {
      return await work();
    } finally {
      if (--this.pressing === 0) {
        this.toWake.forEach(wake => wake());
      }
    }
  }

  /** Runs work that can carry on where it stopped, whenever nothing is pressing. It ends early if `unwanted` says so. */
  async givingWay(
    work: (signal: AbortSignal) => Promise<unknown>,
    unwanted = new AbortController().signal,
  ): Promise<void> {
    while (!unwanted.aborted) {
      if (this.pressing > 0) {
        await this.calm(unwanted);
        continue;
      }
      const control = new AbortController();
      const stop = () => control.abort();
      this.toStop.add(control);
      unwanted.addEventListener('abort', stop);
      try {
        await work(control.signal);
        return;
      } catch (error) {
        if (!control.signal.aborted) {
          throw error;
        }
      } finally {
        this.toStop.delete(control);
        unwanted.removeEventListener('abort', stop);
      }
    }
  }

  private async calm(unwanted: AbortSignal): Promise<void> {
    await new Promise<void>(resolve => {
      const wake = () => {
        this.toWake.delete(wake);
        unwanted.removeEventListener('abort', wake);
        resolve();
      };
      this.toWake.add(wake);
      unwanted.addEventListener('abort', wake);
    });
    if (!unwanted.aborted) {
      await pause(CALM_MS);
    }
  }
}
