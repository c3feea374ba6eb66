const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 60_000;

/** How long to wait after this many earlier failures: doubling, capped, and with jitter. */
export const backOffMs = (failures: number): number =>
  Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures) *
  (0.5 + Math.random() / 2);

/** Runs one job, never twice at once, and after a failure tries again unaided, with back-off and jitter. */
export class Lane {
  private running: Promise<void> = Promise.resolve();
  private queued: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private failures = 0;
  private started = false;

  /** A job calls `progressed` when it gets somewhere, so that a failure after that is retried soon. */
  constructor(
    private readonly job: (progressed: () => void) => Promise<void>,
  ) {}

  /** Resolves when a run that began after this call has ended, well or not. */
  run(): Promise<void> {
    this.queued ??= this.running.then(() => {
      this.queued = null;
      clearTimeout(this.timer);
      const progressed = () => {
        this.failures = 0;
      };
      return this.job(progressed).then(progressed, () => this.retryLater());
    });
    this.running = this.queued;
    return this.queued;
  }

  /** Runs unless it is stopped, or is backing off and this is not urgent. */
  nudge(urgent = false): void {
    if (this.started && (urgent || this.failures === 0)) {
      void this.run();
    }
  }

  start(): void {
    this.started = true;
  }

  async stop(): Promise<void> {
    this.started = false;
    clearTimeout(this.timer);
    await this.running;
  }

  private retryLater(): void {
    const delay = backOffMs(this.failures++);
    if (this.started) {
      this.timer = setTimeout(() => void this.run(), delay);
    }
  }
}
