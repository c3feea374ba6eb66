import { field, type ValuesOf } from '../records';

/** An empty list, or no date, leaves nothing out. */
export const conformanceFields = {
  /** Each with all that is inside it. */
  locationIds: field.list(field.ref('Locations', 'location'), { max: 2000 }),
  templateIds: field.list(field.ref('Templates', 'itpTemplate'), { max: 2000 }),
  from: field.date('From').optional(),
  to: field.date('To').optional(),
};

export type ConformanceChoices = ValuesOf<typeof conformanceFields>;

export const lotRecordFields = { itpId: field.ref('ITP', 'itp') };

export type LotRecordChoices = ValuesOf<typeof lotRecordFields>;
