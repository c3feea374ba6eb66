import { refuse } from '../errors';
import { newId } from '../records';
import { addDays, siteDate, siteInstant } from '../time';
import { siteAttendanceType } from './attendance';
import type { PersonOnSite } from './dayOnSite';
import type { GateStep } from './gate';
import { couldBeOneShift } from './stints';

/** The visits that a stated time is for: those with no end or, to correct a time, the last. */
export const visitsToEnd = ({ openVisits, visits }: PersonOnSite) =>
  openVisits.length > 0 ? openVisits : visits.slice(-1);

/** Whether they were on site before `leftAt`, so that it can be when they left. */
export const cameBefore = (person: PersonOnSite, leftAt: string) =>
  visitsToEnd(person).some(visit => visit.signInAt <= leftAt);

/** The instant that a time of day (HH:mm) means for these people: on the day that they came or, after a night shift, the next. */
export function leavingInstant(
  people: readonly PersonOnSite[],
  time: string,
  timeZone: string,
): string | undefined {
  const [first] = people
    .flatMap(visitsToEnd)
    .map(visit => visit.signInAt)
    .sort();
  if (!first) {
    return undefined;
  }
  const date = siteDate(first, timeZone);
  const [sameDay, nextDay] = [date, addDays(date, 1)].map(one =>
    siteInstant(one, time, timeZone),
  ) as [string, string];
  return sameDay < first && couldBeOneShift(first, nextDay) ? nextDay : sameDay;
}

/** Staff's word on when these people left. Whoever came after that time is left as they are. */
export function statedSignOutSteps(
  people: readonly PersonOnSite[],
  leftAt: string,
): GateStep[] {
  const visits = people
    .flatMap(visitsToEnd)
    .filter(visit => visit.signInAt <= leftAt);
  if (visits.length === 0) {
    throw refuse.invalid('That time is before they signed in.');
  }
  return visits.map(({ id, signOutAt }) => ({
    op: 'update',
    type: siteAttendanceType,
    recordId: id,
    payload: {
      statedSignOuts: [{ id: newId(), leftAt, corrects: !!signOutAt }],
    },
  }));
}
