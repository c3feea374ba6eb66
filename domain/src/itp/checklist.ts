import { Field, field, LIMITS, type Sparse, type ValuesOf } from '../records';
import { MOST_PARTIES, pointsField } from './parties';
import { laterDaysField, measurementFields, tableField } from './tableColumns';

const plainItemFields = {
  id: field.key(),
  text: field.text('Item', { long: true }),
  photoRequired: field.flag('Photo required'),
  criteria: field.note('Acceptance criteria'),
  reference: field.note('Reference', { long: false }),
  measurement: field.group('Measurement', measurementFields).optional(),
};

/** Every ITP carries a copy of its items, so those of a plain checklist store none of what an approved plan adds. */
const itemFields = {
  ...plainItemFields,
  points: pointsField.sparse(),
  responsible: field.note('Responsible', { long: false }).sparse(),
  method: field.note('Method').sparse(),
  frequency: field.note('Frequency', { long: false }).sparse(),
  records: field.note('Records').sparse(),
  /** In place of a measurement. */
  table: tableField.sparse(),
  laterDays: laterDaysField.sparse(),
};

export type ChecklistItem = Sparse<ValuesOf<typeof itemFields>>;

/** What a plan says of an item in words, beside its criteria and reference. */
export const ITEM_NOTES = {
  responsible: itemFields.responsible.is.label,
  method: itemFields.method.is.label,
  frequency: itemFields.frequency.is.label,
  records: itemFields.records.is.label,
};

const ITEMS = { min: 1, max: LIMITS.stageItems };

/** A checklist with no stages, such as a safety walk's. */
export const itemsField = field.list(
  field.group('Items', plainItemFields),
  ITEMS,
);

const item = field.group('Items', itemFields).is;

export const stageItemsField = field.list(
  new Field<ChecklistItem>({
    ...item,
    schema: item.schema.custom((one: ChecklistItem, helpers) =>
      one.table && one.measurement
        ? helpers.message({
            custom: 'An item takes a measurement or a table, and not both',
          })
        : one,
    ),
  }),
  ITEMS,
);

const stageFields = {
  id: field.key(),
  title: field.text('Stage title'),
  /** These three include what the items' points ask: see `withPoints`. */
  holdPoint: field.flag('Hold point'),
  witnessPoint: field.flag('Witness point'),
  /** Outside parties, such as "Engineer", who must sign too. */
  countersigners: field.list(field.text('Countersigned by'), {
    max: MOST_PARTIES,
  }),
  items: stageItemsField,
};

export type Stage = ValuesOf<typeof stageFields>;

export const stagesField = field.list(field.group('Stages', stageFields), {
  min: 1,
  max: LIMITS.stages,
});
