import { MOST_VISIT_HOURS, type SiteAttendance } from './attendance';

export const HOUR_MS = 3_600_000;

/** Past this, a visit that is still open is more likely a forgotten sign-out than a night shift. */
const LONGEST_SHIFT_HOURS = 18;

const isWithin = (hours: number, from: string, to: string) =>
  Date.parse(to) - Date.parse(from) <= hours * HOUR_MS;

export const couldBeOneShift = (from: string, to: string) =>
  isWithin(LONGEST_SHIFT_HOURS, from, to);

/** A visit with its end, which is null where nothing records one. */
export interface Stint {
  visit: SiteAttendance;
  end: string | null;
}

function recordedEnds({ leftAt, signOutAt, laterSignOutAt }: SiteAttendance) {
  const isStated = leftAt && leftAt !== signOutAt;
  return isStated ? [leftAt] : [signOutAt ?? [], laterSignOutAt ?? []].flat();
}

/**
 * `visits` are those that one person began on the day that ends at `midnight`.
 * They overlap where two devices each signed the person in, and then one sign-out ends both.
 */
export function stintsOf(
  visits: readonly SiteAttendance[],
  midnight: string,
): Stint[] {
  const endsOf = (visit: SiteAttendance) =>
    recordedEnds(visit).filter(
      at => at < midnight || isWithin(MOST_VISIT_HOURS, visit.signInAt, at),
    );
  const all = visits.flatMap(endsOf).sort();
  return visits.map(visit => {
    const { signInAt } = visit;
    const shared = all.find(
      at => at > signInAt && (at < midnight || couldBeOneShift(signInAt, at)),
    );
    return { visit, end: endsOf(visit)[0] ?? shared ?? null };
  });
}
