import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

const MINUTE = 60_000;
const DAY = 24 * 60 * MINUTE;
const DATE = 'YYYY-MM-DD';

const clocks = new Map<string, Intl.DateTimeFormat>();

function clockOf(timeZone: string): Intl.DateTimeFormat {
  let clock = clocks.get(timeZone);
  if (!clock) {
    clock = new Intl.DateTimeFormat('en-US', {
      timeZone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    clocks.set(timeZone, clock);
  }
  return clock;
}

/**
 * Minutes ahead of UTC. The only place that knows zones: dayjs's timezone
 * plugin gives UTC on Hermes, and is an hour out on daylight-saving days.
 */
function offsetAt(ms: number, timeZone: string): number {
  const [month = 1, day = 1, year = 0, hour = 0, minute = 0] = (
    clockOf(timeZone).format(ms).match(/\d+/g) ?? []
  ).map(Number);
  const wall = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wall / MINUTE - Math.floor(ms / MINUTE);
}

export function isTimeZone(name: string): boolean {
  try {
    clockOf(name);
    return true;
  } catch {
    return false;
  }
}

export function isCalendarDate(date: string): boolean {
  const parts = /^(\d{4})-(\d\d)-(\d\d)$/.exec(date);
  const [year, month] = [Number(parts?.[1]), Number(parts?.[2])];
  // A day or month that does not exist rolls over into another month or year.
  const found = new Date(Date.UTC(year, month - 1, Number(parts?.[3])));
  return found.getUTCFullYear() === year && found.getUTCMonth() === month - 1;
}

/** Formats an instant as the site's clocks showed it, with a dayjs pattern. */
export function formatAtSite(
  instant: string,
  timeZone: string,
  pattern: string,
): string {
  const ms = Date.parse(instant);
  return dayjs.utc(ms + offsetAt(ms, timeZone) * MINUTE).format(pattern);
}

export const siteDate = (instant: string, timeZone: string) =>
  formatAtSite(instant, timeZone, DATE);

/** "7:42 am" */
export const siteClock = (instant: string, timeZone: string) =>
  formatAtSite(instant, timeZone, 'h:mm a');

/** "6 Jan 2027, 7:42 am" */
export const siteDateTime = (instant: string, timeZone: string) =>
  formatAtSite(instant, timeZone, 'D MMM YYYY, h:mm a');

/** "+11:00" */
export function siteOffset(instant: string, timeZone: string): string {
  const minutes = offsetAt(Date.parse(instant), timeZone);
  const size = dayjs.utc(Math.abs(minutes) * MINUTE).format('HH:mm');
  return `${minutes < 0 ? '-' : '+'}${size}`;
}

/**
 * The instant at which the site's clocks showed `date` and `time` (HH:mm).
 * A time that came twice is the first; one that was skipped moves forward.
 */
export function siteInstant(
  date: string,
  time: string,
  timeZone: string,
): string {
  const wall = Date.parse(`${date}T${time}:00Z`);
  const before = offsetAt(wall - DAY, timeZone);
  const offset =
    [before, offsetAt(wall + DAY, timeZone)].find(
      guess => offsetAt(wall - guess * MINUTE, timeZone) === guess,
    ) ?? before;
  return new Date(wall - offset * MINUTE).toISOString();
}

export const addDays = (date: string, days: number) =>
  dayjs.utc(date).add(days, 'day').format(DATE);

/** From one date to another, to the nearest day. */
export const daysBetween = (first: string, last: string) =>
  Math.round((Date.parse(last) - Date.parse(first)) / DAY);

export const formatDay = (date: string, pattern = 'D MMM YYYY') =>
  dayjs.utc(date).format(pattern);

/** Monday to Sunday of the week that holds `date`. */
export function weekOf(date: string): string[] {
  const sinceMonday = (dayjs.utc(date).day() + 6) % 7;
  return Array.from({ length: 7 }, (_, i) => addDays(date, i - sinceMonday));
}

/** Instants from `from` up to, and not including, `until`. */
export interface Span {
  from: string;
  until: string;
}

export const siteDaysSpan = (
  first: string,
  last: string,
  timeZone: string,
): Span => ({
  from: siteInstant(first, '00:00', timeZone),
  until: siteInstant(addDays(last, 1), '00:00', timeZone),
});
