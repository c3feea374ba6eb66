import Joi from 'joi';
import { refuse } from '../errors';
import {
  entryKey,
  field,
  objectSchema,
  type Merge,
  type ValuesOf,
} from '../records';
import { readingText } from './reading';
import { MOST_LOT_DETAILS, type LotDetail } from './template';

const fields = {
  id: field.key(),
  label: field.text('Lot detail'),
  unit: field.note('Unit', { long: false }),
  value: field.note('Value', { long: false }),
};

/** One of a plan's blanks, with what this lot put in it. */
export type FilledDetail = ValuesOf<typeof fields>;

export type DetailPatch = Pick<FilledDetail, 'id' | 'value'> &
  Partial<FilledDetail>;

/** A lot keeps what it filled in under earlier versions too. */
const MOST = 4 * MOST_LOT_DETAILS;

export const filledDetailsField = field.list(
  field.group('Lot details', fields),
  { max: MOST },
);

function mergeDetails(
  current: FilledDetail[] = [],
  patches: DetailPatch[],
  merge: Merge,
): FilledDetail[] {
  const merged = new Map(current.map(one => [one.id, one]));
  for (const { id, label = '', unit = '', value } of patches) {
    const before = merged.get(id) ?? { id, label, unit, value: '' };
    const slot = {
      path: `details/${id}/value`,
      label: before.label,
      asUpdate: (other: string) => ({ details: [{ id, value: other }] }),
    };
    merged.set(id, {
      ...before,
      value: merge.value(slot, before.value, value),
    });
  }
  return [...merged.values()];
}

/** An ITP's. They merge one by one. */
export const lotDetailsField = filledDetailsField.mergedBy(
  mergeDetails,
  Joi.array()
    .max(MOST)
    .unique('id')
    .items(objectSchema({ ...fields, label: field.note('Lot detail') })),
);

/** The plan's blanks with the values given. A value that has no blank any more stays, under the label that it had. */
export function fillDetails(
  blanks: readonly LotDetail[],
  given: readonly FilledDetail[],
): FilledDetail[] {
  const left = new Set(given.filter(one => one.value));
  const filled = blanks.map(({ id, label, unit }) => {
    const match = [...left].find(one =>
      one.label ? one.label === label && one.unit === unit : one.id === id,
    );
    if (match) {
      left.delete(match);
    }
    return { id, label, unit, value: match?.value ?? '' };
  });
  const unnamed = [...left].find(one => !one.label);
  if (unnamed) {
    throw refuse.invalid(`This plan has no lot detail ${unnamed.id}.`);
  }
  const taken = new Set(filled.map(one => one.id));
  return [
    ...filled,
    ...[...left].map(one =>
      taken.has(one.id) ? { ...one, id: entryKey(one) } : one,
    ),
  ];
}

/** "42 m3". A value that does not end in a digit is left as it was typed. */
export const detailText = ({ value, unit }: FilledDetail): string =>
  /\d$/.test(value) ? readingText(value, unit) : value;
