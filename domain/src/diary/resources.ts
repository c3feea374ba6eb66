import Joi from 'joi';
import {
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
};

export const PLANT_STATES = { working: 'Working', idle: 'Idle' };

export const plantFields = {
  ...rowFields,
  name: field.text('Plant'),
  state: field.choice('State', PLANT_STATES).orElse(() => 'working'),
  note: field.note('Note', { long: false }),
};

export type Crew = ValuesOf<typeof crewFields>;
export type Plant = ValuesOf<typeof plantFields>;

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
};

export const stillThere = <Row extends { removed: boolean }>(
  rows: readonly Row[] = [],
) => rows.filter(row => !row.removed);
