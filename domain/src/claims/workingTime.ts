import { minutesCovered } from '../diary/hours';
import { counted } from '../records';
import {
  addDays,
  daysBetween,
  formatDay,
  siteDate,
  siteInstant,
  type Span,
} from '../time';
import type { Contract, KindOfDay } from './contract';

export type Calendar = Pick<Contract, 'workDays' | 'daysOff'>;

export const isWorkingDay = ({ workDays, daysOff }: Calendar, date: string) =>
  workDays.some(day => day === formatDay(date, 'ddd')) &&
  !daysOff.some(({ first, last }) => first <= date && date <= last);

/**
 * The last day of a period. Counting starts the day after the event. A period of calendar days that ends
 * on a day off is not lengthened: not every contract allows that, and early is safe.
 */
export function lastDayOf(
  event: string,
  days: number,
  kind: KindOfDay,
  calendar: Calendar,
): string {
  if (kind === 'calendar') {
    return addDays(event, days);
  }
  let date = event;
  for (let left = days; left > 0;) {
    date = addDays(date, 1);
    left -= Number(isWorkingDay(calendar, date));
  }
  return date;
}

/** "2 days left", "Due today", "1 day late" */
export function daysLeftText(today: string, due: string): string {
  const left = daysBetween(today, due);
  return left === 0
    ? 'Due today'
    : `${counted(Math.abs(left), 'day')} ${left > 0 ? 'left' : 'late'}`;
}

export interface TimeLost {
  date: string;
  /** Within that day's working hours. */
  minutes: number;
  /** As a share of them. */
  days: number;
}

/** What the spans took out of each working day. Overlaps count once, and time outside working hours not at all. */
export function workingTimeLost(
  spans: readonly Span[],
  contract: Calendar & Pick<Contract, 'startsAt' | 'endsAt'>,
  timeZone: string,
): TimeLost[] {
  const { startsAt, endsAt } = contract;
  const dates = spans.flatMap(({ from }) =>
    // Work may have begun the evening before, and a delay is at most 24 hours.
    [-1, 0, 1, 2].map(by => addDays(siteDate(from, timeZone), by)),
  );
  return [...new Set(dates)]
    .filter(date => isWorkingDay(contract, date))
    .sort()
    .flatMap(date => {
      const lastDate = addDays(date, endsAt < startsAt ? 1 : 0);
      const shift = {
        from: siteInstant(date, startsAt, timeZone),
        until: siteInstant(lastDate, endsAt, timeZone),
      };
      const minutes = minutesCovered(spans, shift);
      return minutes > 0
        ? { date, minutes, days: minutes / minutesCovered([shift]) }
        : [];
    });
}

export const roundedDays = (days: number) => Number(days.toFixed(2));

export const daysLostIn = (lost: readonly TimeLost[]) =>
  roundedDays(lost.reduce((sum, one) => sum + one.days, 0));

/** "2.5 working days" */
export const workingDaysText = (days: number) =>
  counted(roundedDays(days), 'working day');
