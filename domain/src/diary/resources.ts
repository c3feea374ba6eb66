import Joi from 'joi';
import { namedLocationsField } from '../locations/names';
import {
  dotted,
  field,
  LIMITS,
  type Field,
  type Merge,
  type ValuesOf,
} from '../records';

const rowFields = { id: field.key(), removed: field.flag('Removed') };

export const crewFields = {
  ...rowFields,
  company: field.text('Company or trade'),
  people: field.count('People', LIMITS.workforce),
  hours: field.number('Hours each', Joi.number().min(0).max(24)).optional(),
  work: field.note('Work done', { long: false }),
  /** From an earlier day, and so perhaps before its people reached the gate. */
  copied: field.flag('Copied').addedLater(),
};

export const workFields = {
  ...rowFields,
  company: crewFields.company,
  text: field.text('Work done', { long: true }),
  locations: namedLocationsField,
};

const plantHours = (label: string) =>
  field.number(label, Joi.number().min(0).max(24)).optional().addedLater();

export const PLANT_STATES = { working: 'Working', idle: 'Idle' };

export const plantFields = {
  ...rowFields,
  name: field.text('Plant'),
  state: field.choice('State', PLANT_STATES).orElse(() => 'working'),
  note: field.note('Note', { long: false }),
  company: field.note('Company', { long: false }).addedLater(),
  workingHours: plantHours('Working hours'),
  standbyHours: plantHours('Standby hours'),
};

export type Crew = ValuesOf<typeof crewFields>;
export type Plant = ValuesOf<typeof plantFields>;

export type WorkDone = ValuesOf<typeof workFields>;

export const hasHours = (item: Pick<Plant, 'workingHours' | 'standbyHours'>) =>
  item.workingHours !== null || item.standbyHours !== null;

/** "Sample Concrete · 5 h working · 1 h standby". With no hours, its state. */
export const plantText = (item: Plant) =>
  dotted(
    item.company,
    !hasHours(item) && PLANT_STATES[item.state],
    item.workingHours !== null && `${item.workingHours} h working`,
    item.standbyHours !== null && `${item.standbyHours} h standby`,
    item.note,
  );

/** Whether a copied crew, as it counts, has nobody left who did not sign in. */
export const allSignedIn = ({ copied, people }: Crew) => copied && !people;

export const workText = ({ text, locations }: WorkDone) =>
  dotted(text, locations.map(one => one.name).join(', '));

/** Whole rows that merge by id: two devices' rows both stay, and two versions of one row are a clash. */
export const rowsOf = <Row extends { id: string }, Input>(
  name: string,
  row: Field<Row, Input>,
) =>
  field
    .list(row, { max: 200 })
    .mergedBy((current: Row[] = [], incoming: Row[], merge: Merge) => {
      const rows = new Map(current.map(one => [one.id, one]));
      for (const one of incoming) {
        const slot = {
          path: `${name}/${one.id}`,
          label: row.is.label,
          asUpdate: (value: Row) => ({ [name]: [value] }),
        };
        rows.set(one.id, merge.value(slot, rows.get(one.id), one));
      }
      return [...rows.values()];
    });

export const resourceFields = {
  /** Only those who did not sign in. */
  crews: rowsOf('crews', field.group('Crews', crewFields)),
  plant: rowsOf('plant', field.group('Plant', plantFields)),
  /** What each firm did. It counts nobody. */
  work: rowsOf('work', field.group('Work done', workFields)).addedLater(),
};

export const stillThere = <Row extends { removed: boolean }>(
  rows: readonly Row[] = [],
) => rows.filter(row => !row.removed);
