import Joi from 'joi';
import { field, LIMITS, type ValuesOf } from '../records';

const highestSchema = Joi.number().when('min', {
  is: Joi.number().required(),
  then: Joi.number()
    .min(Joi.ref('min'))
    .messages({ 'number.min': 'Highest must not be below lowest' }),
});

const itemFields = {
  id: field.key(),
  text: field.text('Item', { long: true }),
  photoRequired: field.flag('Photo required'),
  criteria: field.note('Acceptance criteria'),
  reference: field.note('Reference', { long: false }),
  measurement: field
    .group('Measurement', {
      unit: field.note('Unit', { long: false }),
      min: field.number('Lowest').optional(),
      max: field.number('Highest', highestSchema).optional(),
    })
    .optional(),
};

export type ChecklistItem = ValuesOf<typeof itemFields>;

export const itemsField = field.list(field.group('Items', itemFields), {
  min: 1,
  max: LIMITS.stageItems,
});

const stageFields = {
  id: field.key(),
  title: field.text('Stage title'),
  holdPoint: field.flag('Hold point'),
  witnessPoint: field.flag('Witness point'),
  /** Outside parties, such as "Engineer", who must sign too. */
  countersigners: field.list(field.text('Countersigned by'), { max: 10 }),
  items: itemsField,
};

export type Stage = ValuesOf<typeof stageFields>;

export const stagesField = field.list(field.group('Stages', stageFields), {
  min: 1,
  max: LIMITS.stages,
});
