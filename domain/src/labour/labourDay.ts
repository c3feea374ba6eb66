import {
  allSignedIn,
  countedCrews,
  roughHours,
  stillThere,
  workText,
  type Crew,
  type Plant,
  type SiteDay,
  type WorkDone,
} from '../diary';
import { counted, dotted, grouped } from '../records';
import type { PersonOnSite } from '../safety';
import type { ProjectNames } from './spelling';

/** Who and what a firm had on site, on one day or on many. */
export interface Labour {
  people: readonly PersonOnSite[];
  crews: readonly Crew[];
}

export interface FirmDay extends Labour {
  key: string;
  /** Empty for people who gave none. */
  name: string;
  work: WorkDone[];
}

export interface LabourDay extends Labour {
  /** By name. */
  firms: FirmDay[];
  /** With their names, and their firms', as merged. */
  plant: Plant[];
}

export const sumOf = <T>(rows: readonly T[], value: (row: T) => number) =>
  rows.reduce((sum, row) => sum + value(row), 0);

/** A day's register, crews and work, by firm. */
export function labourDay(
  { register, written }: Pick<SiteDay, 'register' | 'written'>,
  names: ProjectNames,
): LabourDay {
  const { people } = register;
  const crews = countedCrews(register, written);
  const work = stillThere(written?.work);
  const keyOf = (row: { company: string }) => names.firms.key(row.company);
  const firms = [...grouped([...work, ...crews, ...people], keyOf)]
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([key, [first]]) => ({
      key,
      name: names.firms.of(first?.company ?? ''),
      people: people.filter(row => keyOf(row) === key),
      crews: crews.filter(row => keyOf(row) === key),
      work: work.filter(row => keyOf(row) === key),
    }));
  const plant = stillThere(written?.plant).map(item => ({
    ...item,
    name: names.plant.of(item.name),
    company: names.firms.of(item.company),
  }));
  return { people, crews, firms, plant };
}

/** Hours that nobody recorded are counted as missing, and never guessed. */
export function labourFigures({ people, crews }: Labour) {
  const gateHours = sumOf(people, person => person.hours);
  const crewHours = sumOf(crews, crew => crew.people * (crew.hours ?? 0));
  return {
    signedIn: people.length,
    gateHours,
    visitsWithNoEnd: sumOf(people, person => person.openVisits.length),
    inCrews: sumOf(crews, crew => crew.people),
    crewHours,
    inCrewsWithNoHours: sumOf(crews, crew =>
      crew.hours === null ? crew.people : 0,
    ),
    hours: gateHours + crewHours,
  };
}

export type LabourFigures = ReturnType<typeof labourFigures>;

export const notSignedOut = ({ people }: Pick<Labour, 'people'>) =>
  people.filter(person => person.openVisits.length > 0);

/** All that was written of a firm's work, on its own lines or on a crew's. */
export const workOf = ({ work, crews }: FirmDay): string[] =>
  [...work.map(workText), ...crews.map(crew => crew.work)].filter(Boolean);

/** "4 signed in · 32 h · 1 not signed out". Empty if nobody did. */
export function gateText(labour: Labour): string {
  const { signedIn, gateHours } = labourFigures(labour);
  const open = notSignedOut(labour).length;
  return dotted(
    signedIn > 0 && `${signedIn} signed in`,
    roughHours(gateHours),
    open > 0 && `${open} not signed out`,
  );
}

/** "7 counted · 8 h each" */
export const crewText = (crew: Crew) =>
  allSignedIn(crew)
    ? 'Copied crew, since signed in'
    : dotted(
        `${crew.people} counted`,
        crew.hours === null ? 'no hours' : `${crew.hours} h each`,
      );

/** "14 people · 104 h" */
export function labourText(labour: Labour): string {
  const { signedIn, inCrews, hours } = labourFigures(labour);
  return dotted(
    counted(signedIn + inCrews, 'person', 'people'),
    roughHours(hours),
  );
}
