/** How much of the speed's history each new request leaves standing. */
const MEMORY = 0.7;

/** How much to put in one kind of request, from how the last ones fared. */
export class Pace {
  private carried = { amount: 0, ms: 0 };

  constructor(
    public size: number,
    private readonly least: number,
    readonly most: number,
    /** How long a request should take, so that a cut loses little and urgent work never waits long. */
    private readonly aimMs = 4000,
  ) {}

  /** A request of this amount arrived. A small one says little, since it takes a round trip however good the link is. */
  took(amount: number, ms: number): void {
    const fits = (amount * this.aimMs) / Math.max(ms, 1);
    this.resize(
      ms > this.aimMs ? fits : Math.max(this.size, Math.min(fits, 8 * amount)),
    );
    this.carried = {
      amount: this.carried.amount * MEMORY + amount,
      ms: this.carried.ms * MEMORY + ms,
    };
  }

  failed(amount: number): void {
    this.resize(Math.min(this.size, amount) / 4);
  }

  /** Undefined until something has been carried. */
  msFor(amount: number): number | undefined {
    const { carried } = this;
    return (
      amount &&
      (carried.amount ? (amount * carried.ms) / carried.amount : undefined)
    );
  }

  private resize(size: number): void {
    this.size = Math.round(Math.min(Math.max(size, this.least), this.most));
  }
}

export function stopwatch(): () => number {
  const start = performance.now();
  return () => performance.now() - start;
}
