/** Long work that yields between its steps, so that a caller with a screen can let it draw. */
export type Steps<Result = void> = Generator<void, Result, void>;

export function allAtOnce<Result>(steps: Steps<Result>): Result {
  for (;;) {
    const step = steps.next();
    if (step.done) {
      return step.value;
    }
  }
}

export function* mapInSteps<T, Mapped>(
  all: readonly T[],
  map: (one: T, at: number) => Mapped,
): Steps<Mapped[]> {
  const mapped: Mapped[] = [];
  for (const one of all) {
    mapped.push(map(one, mapped.length));
    if (mapped.length % 20 === 0) {
      yield;
    }
  }
  return mapped;
}
