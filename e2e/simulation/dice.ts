/** Seeded choices (mulberry32), so that a seed names one run. */
export function diceOf(seed) {
  let state = seed;
  /* eslint-disable no-bitwise */
  function next() {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), 1 | state);
    mixed = (mixed + Math.imul(mixed ^ (mixed >>> 7), 61 | mixed)) ^ mixed;
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  }
  /* eslint-enable no-bitwise */
  const pick = options => options[Math.floor(next() * options.length)];
  return {
    pick,
    chance: share => next() < share,
    /** One of the names, each as likely as its weight. */
    weighted: weights =>
      pick(
        Object.entries(weights).flatMap(([name, weight]) =>
          Array(weight).fill(name),
        ),
      ),
  };
}
