import {
  companyText,
  type Crew,
  type DelayCause,
  type SiteDay,
} from '../diary';
import { counted, dotted, grouped } from '../records';
import type { PersonOnSite } from '../safety';
import type { Span } from '../time';
import {
  labourFigures,
  notSignedOut,
  workOf,
  type FirmDay,
  type LabourDay,
} from './labourDay';

/** A delay that the records suggest. Its times are given only where they are known. */
export interface SuggestedDelay {
  cause: DelayCause;
  span: Span | null;
  workAffected: string;
}

export type Fix =
  | { is: 'signOut'; people: PersonOnSite[] }
  | { is: 'work'; firm: string }
  | { is: 'countedTwice'; firm: string; crews: readonly Crew[] }
  | { is: 'delay'; delay: SuggestedDelay };

/** Something that the records suggest is missing from a day. */
export interface Hint {
  key: string;
  title: string;
  detail: string;
  fix: Fix;
}

/** A hold point's release that came, or has yet to come, after its inspection time. */
export interface LateInspection {
  id: string;
  title: string;
  subject: string;
  span: Span;
}

const namesOf = (firms: readonly FirmDay[]) =>
  firms.map(firm => companyText(firm.name)).join(', ');

function unendedVisits(labour: LabourDay): Hint[] {
  const people = notSignedOut(labour);
  const firms = labour.firms.filter(firm => notSignedOut(firm).length > 0);
  return firms.slice(0, 1).map(() => ({
    key: 'signOut',
    title: `${people.length} not signed out`,
    detail: namesOf(firms),
    fix: { is: 'signOut', people },
  }));
}

/** Visitors who give no company have no work to write. */
export const firmsWithNoWork = ({ firms }: LabourDay) =>
  firms.filter(firm => firm.name && workOf(firm).length === 0);

function unwrittenWork(day: SiteDay, labour: LabourDay): Hint[] {
  const firms =
    day.written?.status === 'no_work' ? [] : firmsWithNoWork(labour);
  return firms.slice(0, 1).map(first => ({
    key: 'work',
    title: `${counted(firms.length, 'firm')} with no work written`,
    detail: namesOf(firms),
    fix: { is: 'work', firm: first.name },
  }));
}

/** A crew that was listed in the morning may then have signed in, and two supervisors apart may each list it. */
const doubleCounts = ({ firms }: LabourDay): Hint[] =>
  firms.flatMap(firm => {
    const { signedIn, inCrews } = labourFigures(firm);
    const listed = firm.crews.filter(crew => crew.people > 0);
    const alike = [...grouped(listed, crew => crew.people).values()];
    const crews = signedIn > 0 ? listed : alike.flatMap(same => same.slice(1));
    return crews.slice(0, 1).map(() => ({
      key: `countedTwice ${firm.key}`,
      title: `${firm.name} may be counted twice`,
      detail: dotted(
        signedIn > 0 && `${signedIn} signed in`,
        `${inCrews} in ${counted(listed.length, 'crew')}`,
      ),
      fix: { is: 'countedTwice' as const, firm: firm.name, crews },
    }));
  });

const WET = /\b(rain|shower|storm|thunder|hail|drizzl|wet)/i;
const DRY = /\bno (rain|shower|storm)/i;
const WEATHER_CAUSES: DelayCause[] = ['rain', 'ground', 'wind'];

function rainWithNoDelay({ written, delays, facts }: SiteDay): Hint[] {
  const { weather = '', rainMm = null } = written ?? {};
  const rained = !!rainMm || (WET.test(weather) && !DRY.test(weather));
  return rained && !delays.some(({ cause }) => WEATHER_CAUSES.includes(cause))
    ? [
        {
          key: 'rain',
          title: 'Rain, and no delay logged',
          detail: facts.find(({ kind }) => kind === 'weather')?.detail ?? '',
          fix: {
            is: 'delay',
            delay: { cause: 'rain', span: null, workAffected: '' },
          },
        },
      ]
    : [];
}

const lateWithNoDelay = (
  { delays }: SiteDay,
  late: readonly LateInspection[],
): Hint[] =>
  late
    .filter(
      ({ span }) =>
        !delays.some(
          ({ cause, from, to }) =>
            cause === 'inspection' && from < span.until && to > span.from,
        ),
    )
    .map(({ id, title, subject, span }) => ({
      key: `late ${id}`,
      title,
      detail: subject,
      fix: {
        is: 'delay',
        delay: { cause: 'inspection', span, workAffected: subject },
      },
    }));

/** What is worth a look before the day is signed. None of it stops a signature. */
export const worthALook = (
  day: SiteDay,
  labour: LabourDay,
  late: readonly LateInspection[],
): Hint[] => [
  ...lateWithNoDelay(day, late),
  ...rainWithNoDelay(day),
  ...unendedVisits(labour),
  ...unwrittenWork(day, labour),
  ...doubleCounts(labour),
];
