import { counted } from '../records';
import { siteDate } from '../time';
import type { Contract } from './contract';
import { isStillToClaim, type DelayEvent } from './delayEvent';
import { lastDayOf } from './workingTime';

export const STEPS = { notice: 'Notice', claim: 'Claim' };

export type Step = keyof typeof STEPS;

/** Where an event's notice or claim stands. */
export interface Deadline {
  step: Step;
  /** Null where the project sets no period. */
  due: string | null;
  /** "5 working days"; empty where there is none. */
  period: string;
  /** The first day on which it went, by mail or otherwise. */
  sentOn: string | null;
  /** Whether it still has to go. */
  open: boolean;
}

export function deadlineOf(
  step: Step,
  event: DelayEvent,
  contract: Contract | undefined,
  timeZone: string,
): Deadline {
  const mailedAt = event[`${step}SentAt`];
  const [sentOn = null] = [
    mailedAt && siteDate(mailedAt, timeZone),
    event[`${step}GivenOn`],
  ]
    .filter(Boolean)
    .sort();
  const standing = { step, sentOn, open: !sentOn && isStillToClaim(event) };
  const [days, kind] = [contract?.[`${step}Days`], contract?.[`${step}In`]];
  return contract && kind && typeof days === 'number'
    ? {
        ...standing,
        due: lastDayOf(event.date, days, kind, contract),
        period: counted(days, `${kind} day`),
      }
    : { ...standing, due: null, period: '' };
}

/** The soonest of those that are still open. */
export function nextDeadline(
  event: DelayEvent,
  contract: Contract | undefined,
  timeZone: string,
) {
  return (['notice', 'claim'] as const)
    .map(step => deadlineOf(step, event, contract, timeZone))
    .flatMap(({ step, open, due }) => (open && due ? [{ step, due }] : []))
    .sort((a, b) => a.due.localeCompare(b.due))
    .at(0);
}
