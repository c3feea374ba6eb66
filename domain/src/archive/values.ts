import {
  asBag,
  isBag,
  isBlank,
  type Bag,
  type Field,
  type Fields,
  type RecordWrite,
} from '../records';

export const eachOf = (field: Field, value: unknown): unknown[] =>
  (field.is.many && Array.isArray(value) ? value : [value]).filter(
    one => !isBlank(one),
  );

/** One value of a record, at any depth. */
export interface Leaf {
  field: Field;
  value: unknown;
  /** The group that holds it, unless the record itself does. */
  group?: { fields: Fields; values: Bag };
}

export function leavesOf(
  fields: Fields,
  values: object,
  leaves: Leaf[] = [],
  group?: Leaf['group'],
): Leaf[] {
  for (const [name, field] of Object.entries(fields)) {
    const { shape } = field.is;
    for (const value of eachOf(field, asBag(values)[name])) {
      if (shape.kind === 'group' && isBag(value)) {
        const inner = { fields: shape.fields, values: value };
        leavesOf(shape.fields, value, leaves, inner);
      } else {
        leaves.push({ field, value, group });
      }
    }
  }
  return leaves;
}

/** Archives go to outsiders, so codes that let someone in stay out of them. */
export const archivedFields = (fields: Fields) =>
  Object.entries(fields).filter(([, field]) => !field.is.secret);

export function archivedValues({ type, record }: RecordWrite): Bag {
  const { id, companyId, createdBy, createdAt } = record;
  const values: Bag = { id, companyId, createdBy, createdAt };
  for (const [name] of archivedFields(type.fields)) {
    values[name] = asBag(record)[name];
  }
  return values;
}
