import type { Span } from '../time';

/** The minutes that lie in at least one of the spans, so overlaps count once. */
export function minutesCovered(spans: readonly Span[], within?: Span): number {
  const end = within ? Date.parse(within.until) : Infinity;
  let reached = within ? Date.parse(within.from) : -Infinity;
  let total = 0;
  for (const span of [...spans].sort((a, b) => (a.from < b.from ? -1 : 1))) {
    const from = Math.max(Date.parse(span.from), reached);
    const until = Math.min(Date.parse(span.until), end);
    if (until > from) {
      total += until - from;
      reached = until;
    }
  }
  return total / 60_000;
}

/** "2.5 h" */
export const hoursText = (minutes: number) =>
  `${Number((minutes / 60).toFixed(2))} h`;

/** To a tenth of an hour, and empty for none. */
export const roughHours = (hours: number) =>
  hours > 0 ? hoursText(Math.round(hours * 10) * 6) : '';
