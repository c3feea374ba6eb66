import type { Project } from '../projects';
import { grouped, type RecordReader } from '../records';
import { addDays, siteDaysSpan, type Span } from '../time';
import { siteAttendanceType, type SiteAttendance } from './attendance';
import { looseName } from './looseName';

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
  /** Their first sign-in. */
  signInAt: string;
  /** Their last sign-out; null unless they are signed out. */
  signOutAt: string | null;
  /** From each sign-in to its sign-out. A visit with no sign-out adds nothing. */
  hours: number;
  visits: SiteAttendance[];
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

const HOUR = 3_600_000;

const personKey = ({ passId, personName, company }: SiteAttendance) =>
  passId ?? JSON.stringify([personName, company].map(looseName));

const hoursOf = (people: readonly PersonOnSite[]) =>
  people.reduce((sum, person) => sum + person.hours, 0);

/** `visits` are one person's, in time order. They overlap where two devices each signed the person in. */
function personOnSite(
  visits: SiteAttendance[],
  { until }: Span,
  now: string,
): PersonOnSite[] {
  const [first] = visits;
  const signOuts = visits
    .flatMap(visit =>
      [visit.signOutAt ?? [], visit.laterSignOutAt ?? []].flat(),
    )
    .filter(at => at < until)
    .sort();
  let [ms, counted, open] = [0, '', false];
  for (const { signInAt, signOutAt } of visits) {
    const end = signOuts.find(at =>
      signOutAt && signOutAt < until ? at === signOutAt : at > signInAt,
    );
    open ||= !end;
    if (end && end > counted) {
      const start = signInAt > counted ? signInAt : counted;
      ms += Date.parse(end) - Date.parse(start);
      counted = end;
    }
  }
  const stillIn = now < until ? 'signed_in' : 'not_signed_out';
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
          hours: ms / HOUR,
          visits,
        },
      ]
    : [];
}

/** Who signed in during `day`. Once it has ended, anyone who had not signed out by then is "not signed out". */
export function dayOnSite(
  visits: readonly SiteAttendance[],
  day: Span,
  now: string,
): DayOnSite {
  const ofDay = visits
    .filter(({ signInAt }) => signInAt >= day.from && signInAt < day.until)
    .sort((a, b) => (a.signInAt + a.id < b.signInAt + b.id ? -1 : 1));
  const people = [...grouped(ofDay, personKey).values()].flatMap(own =>
    personOnSite(own, day, now),
  );
  const companies = [...grouped(people, one => looseName(one.company))]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, crew]) => ({
      company: crew[0]?.company ?? '',
      people: crew,
      hours: hoursOf(crew),
    }));
  return { people, companies, hours: hoursOf(people) };
}

/** `dayOnSite` for one date at a project. It reads only the visits around that date. */
export async function readDayOnSite(
  reader: RecordReader,
  project: Pick<Project, 'id' | 'timeZone'>,
  date: string,
  now: string,
  day = siteDaysSpan(date, date, project.timeZone),
): Promise<DayOnSite> {
  const visits: SiteAttendance[][] = [];
  for (
    let utcDate = day.from.slice(0, 10);
    utcDate <= day.until.slice(0, 10);
    utcDate = addDays(utcDate, 1)
  ) {
    const filter = { projectId: project.id, by: { utcDate } };
    visits.push(await reader.list(siteAttendanceType, filter));
  }
  return dayOnSite(visits.flat(), day, now);
}
