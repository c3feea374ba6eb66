import { counted, LIMITS } from '../records';

function roughly(minutes: number): string {
  if (minutes < 90) {
    return counted(Math.round(minutes), 'minute');
  }
  return minutes < 36 * 60
    ? counted(Math.round(minutes / 60), 'hour')
    : counted(Math.round(minutes / (24 * 60)), 'day');
}

/** What to tell someone whose device's clock is this far ahead; null if it is near enough. */
export const skewWarning = (skewMs: number): string | null =>
  Math.abs(skewMs) > LIMITS.clockSkewMs
    ? `This device's clock is ${roughly(Math.abs(skewMs) / 60_000)} ${skewMs > 0 ? 'fast' : 'slow'}, so new work gets the wrong time. Set its date and time to automatic.`
    : null;
