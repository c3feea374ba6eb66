import type { Project } from '../projects';
import { grouped, type RecordReader } from '../records';
import { addDays, siteDaysSpan, type Span } from '../time';
import {
  MOST_VISIT_HOURS,
  siteAttendanceType,
  type SiteAttendance,
} from './attendance';
import { looseName } from './looseName';
import { HOUR_MS, stintsOf, type Stint } from './stints';

export const PRESENCES = {
  signed_in: 'Signed in',
  signed_out: 'Signed out',
  not_signed_out: 'Not signed out',
};

export type Presence = keyof typeof PRESENCES;

/** One person's day, however many times they came and went. */
export interface PersonOnSite {
  key: string;
  personName: string;
  company: string;
  phone: string | null;
  presence: Presence;
  /** Their first sign-in, which for a night shift is on the day before. */
  signInAt: string;
  /** Their last sign-out; null unless they are signed out. */
  signOutAt: string | null;
  /** This day's share of the time from each sign-in to its sign-out. A visit with no end adds nothing. */
  hours: number;
  visits: SiteAttendance[];
  stints: Stint[];
  /** Those that have no end. */
  openVisits: SiteAttendance[];
}

export interface CompanyOnSite {
  /** Empty for people who gave none. */
  company: string;
  people: PersonOnSite[];
  hours: number;
}

export interface DayOnSite {
  /** In the order that they arrived. */
  people: PersonOnSite[];
  /** By name. Names that differ only in case or spacing are one company. */
  companies: CompanyOnSite[];
  hours: number;
}

const personKey = ({ passId, personName, company }: SiteAttendance) =>
  passId ?? JSON.stringify([personName, company].map(looseName));

const arrival = (visit?: SiteAttendance) => `${visit?.signInAt}${visit?.id}`;

const hoursOf = (people: readonly PersonOnSite[]) =>
  people.reduce((sum, person) => sum + person.hours, 0);

/** The stints that are on `day`: its own, and those of the night before that are known to have run past midnight. */
function stintsOn(visits: SiteAttendance[], { from, until }: Span): Stint[] {
  const earlier = visits.filter(({ signInAt }) => signInAt < from);
  return [
    ...stintsOf(earlier, from).filter(({ end }) => end && end > from),
    ...stintsOf(visits.slice(earlier.length), until),
  ];
}

/** `all` are one person's, in time order. */
function personOnSite(
  all: SiteAttendance[],
  day: Span,
  now: string,
): PersonOnSite[] {
  const stints = stintsOn(all, day);
  const visits = stints.map(stint => stint.visit);
  const openVisits = stints.flatMap(({ visit, end }) => (end ? [] : [visit]));
  const [first] = visits;
  const until = Date.parse(day.until);
  let [ms, counted] = [0, day.from];
  for (const { visit, end } of stints) {
    if (end && end > counted) {
      const start = visit.signInAt > counted ? visit.signInAt : counted;
      ms += Math.max(0, Math.min(Date.parse(end), until) - Date.parse(start));
      counted = end;
    }
  }
  const open = openVisits.length > 0;
  const stillIn = now < day.until ? 'signed_in' : 'not_signed_out';
  const details = visits.filter(visit => visit.renewsPass).at(-1) ?? first;
  return first && details
    ? [
        {
          key: personKey(first),
          personName: details.personName,
          company: details.company.trim(),
          phone: details.phone,
          presence: open ? stillIn : 'signed_out',
          signInAt: first.signInAt,
          signOutAt: open ? null : counted,
          hours: ms / HOUR_MS,
          visits,
          stints,
          openVisits,
        },
      ]
    : [];
}

const earliestSignIn = ({ from }: Span) =>
  new Date(Date.parse(from) - MOST_VISIT_HOURS * HOUR_MS).toISOString();

/** Who was on site during `day`. Once it has ended, anyone whose visit has no end is "not signed out". */
export function dayOnSite(
  visits: readonly SiteAttendance[],
  day: Span,
  now: string,
): DayOnSite {
  const earliest = earliestSignIn(day);
  const ofDay = visits
    .filter(({ signInAt }) => signInAt >= earliest && signInAt < day.until)
    .sort((a, b) => (arrival(a) < arrival(b) ? -1 : 1));
  const people = [...grouped(ofDay, personKey).values()]
    .flatMap(own => personOnSite(own, day, now))
    .sort((a, b) => (arrival(a.visits[0]) < arrival(b.visits[0]) ? -1 : 1));
  const companies = [...grouped(people, one => looseName(one.company))]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, crew]) => ({
      company: crew[0]?.company ?? '',
      people: crew,
      hours: hoursOf(crew),
    }));
  return { people, companies, hours: hoursOf(people) };
}

/** Gives a function that reads the visits which may touch a day. Asked for days in order, it reads each visit once. */
export function visitsReader(reader: RecordReader, projectId: string) {
  let held = new Map<string, SiteAttendance[]>();
  return async (day: Span): Promise<SiteAttendance[]> => {
    const around = new Map<string, SiteAttendance[]>();
    for (
      let utcDate = earliestSignIn(day).slice(0, 10);
      utcDate <= day.until.slice(0, 10);
      utcDate = addDays(utcDate, 1)
    ) {
      const filter = { projectId, by: { utcDate } };
      around.set(
        utcDate,
        held.get(utcDate) ?? (await reader.list(siteAttendanceType, filter)),
      );
    }
    held = around;
    return [...around.values()].flat();
  };
}

/** `dayOnSite` for one date at a project. */
export async function readDayOnSite(
  reader: RecordReader,
  project: Pick<Project, 'id' | 'timeZone'>,
  date: string,
  now: string,
): Promise<DayOnSite> {
  const day = siteDaysSpan(date, date, project.timeZone);
  return dayOnSite(await visitsReader(reader, project.id)(day), day, now);
}
