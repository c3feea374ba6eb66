import Joi from 'joi';
import { Field, field, type Sparse, type ValuesOf } from '../records';

export const MOST_TABLE_COLUMNS = 30;

const highestSchema = Joi.number().when('min', {
  is: Joi.number().required(),
  then: Joi.number()
    .min(Joi.ref('min'))
    .messages({ 'number.min': 'Highest must not be below lowest' }),
});

/** Of an item's reading, and of a table's column. */
export const measurementFields = {
  unit: field.note('Unit', { long: false }),
  min: field.number('Lowest').optional(),
  max: field.number('Highest', highestSchema).optional(),
};

/** How many days after the work a result comes. */
export const laterDaysField = field.number(
  'Days until the result',
  Joi.number().integer().min(1).max(3650),
);

export const COLUMN_KINDS = {
  text: 'Text',
  number: 'Number',
  time: 'Time',
  date: 'Date',
  photo: 'Photo',
  minutes: 'Minutes between two times',
};

export type ColumnKind = keyof typeof COLUMN_KINDS;

const columnFields = {
  id: field.key(),
  label: field.text('Column name'),
  kind: field.choice('Kind', COLUMN_KINDS).orElse(() => 'text'),
  /** These, and `total`, are for numbers and minutes. */
  ...measurementFields,
  total: field.flag('Totalled'),
  /** Minutes are never typed: they are counted between these two time columns, by id. */
  from: field.key('From').optional(),
  to: field.key('To').optional(),
  laterDays: laterDaysField.optional(),
};

export type TableColumn = ValuesOf<typeof columnFields>;

export const holdsNumbers = ({ kind }: Pick<TableColumn, 'kind'>): boolean =>
  kind === 'number' || kind === 'minutes';

/** Whether a column of minutes lacks two different time columns to count between. */
export const lacksTimes = (
  { kind, from, to }: TableColumn,
  columns: readonly TableColumn[],
): boolean =>
  kind === 'minutes' &&
  columns.filter(one => one.kind === 'time' && [from, to].includes(one.id))
    .length < 2;

const columns = field.list(field.group('Columns', columnFields), {
  min: 1,
  max: MOST_TABLE_COLUMNS,
}).is;

const tableFields = {
  /** What one row is, such as "truck". Empty for "row". */
  rowName: field.note('One row is', { long: false }),
  /** Whether each row goes in the diary. Absent, `listsDeliveries` decides. */
  deliveries: field.flag('Each row is a delivery').sparse(),
  columns: new Field<TableColumn[]>({
    ...columns,
    schema: columns.schema.custom((all: TableColumn[], helpers) =>
      all.some(column => lacksTimes(column, all))
        ? helpers.message({
            custom:
              'A column of minutes needs two time columns to count between',
          })
        : all,
    ),
  }),
};

/** Repeating rows under named columns, such as a line for each truck. */
export type ItemTable = Sparse<ValuesOf<typeof tableFields>>;

export const tableField = field.group('Table', tableFields) as Field<
  ItemTable,
  unknown
> as Field<ItemTable>;
