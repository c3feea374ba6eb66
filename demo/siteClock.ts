import {
  addDays,
  formatAtSite,
  siteDate,
  siteInstant,
} from '@site-records/domain';
import { deviceTimeZone } from '../app/src/infrastructure/deviceTimeZone';

/** Today's seeded work is all done by this time. */
const MID_MORNING = '10:00';

/** It is always past mid-morning in one of these, and each has a Newcastle. */
const OTHER_ZONES = [
  'Australia/Sydney',
  'Europe/London',
  'America/Los_Angeles',
];

/** How long each step of a seed seems to take. */
const STEP_MS = 15_000;

/** The seeding devices' clock. The site is in this machine's time zone unless the day there has hardly begun. */
export function siteClock() {
  const started = new Date().toISOString();
  const timeZone =
    [deviceTimeZone(), ...OTHER_ZONES].find(
      zone => formatAtSite(started, zone, 'HH:mm') >= MID_MORNING,
    ) ?? 'UTC';
  const day = (daysAgo: number) =>
    addDays(siteDate(started, timeZone), -daysAgo);
  let ms: number | null = null;
  return {
    timeZone,
    day,
    now: () => new Date(ms === null ? Date.now() : (ms += STEP_MS)),
    /** Winds it back to a time (HH:mm) on the site's clocks, and returns that instant. */
    set(daysAgo: number, time: string): string {
      const instant = siteInstant(day(daysAgo), time, timeZone);
      ms = Date.parse(instant);
      return instant;
    },
    /** Before each sync, or the server would find the clock wrong. */
    release() {
      ms = null;
    },
  };
}

export type SiteClock = ReturnType<typeof siteClock>;
