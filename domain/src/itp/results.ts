import Joi from 'joi';
import {
  field,
  idSchema,
  isBlank,
  LIMITS,
  sameValue,
  type Merge,
  type ValuesOf,
} from '../records';
import { failsKnownSchema, type FailsKnown } from './failsKnown';

export const OUTCOMES = { pass: 'Pass', fail: 'Fail', na: 'N/A' };

export type ItemOutcome = keyof typeof OUTCOMES;

const fields = {
  itemId: field.key('Item'),
  outcome: field.choice('Outcome', OUTCOMES).optional(),
  reading: field.number('Reading').optional(),
  note: field.note('Note'),
  photoIds: field.files('Photos', 'photo'),
  recordedBy: field.member('Recorded by').optional().serverSet(),
  recordedAt: field.instant('Recorded').optional().serverSet(),
};

export type ItemResult = ValuesOf<typeof fields>;

const VALUES = ['outcome', 'reading', 'note'] as const;

/** What changed on one item. Photos add up, so taking one away has its own key. */
export type ItemResultPatch = Pick<ItemResult, 'itemId'> &
  Partial<Pick<ItemResult, (typeof VALUES)[number] | 'photoIds'>> & {
    removedPhotoIds?: string[];
    /** With a pass. It is kept on the ITP's register line. */
    failsKnown?: FailsKnown;
  };

export const blankResult = (itemId: string): ItemResult => ({
  itemId,
  outcome: null,
  reading: null,
  note: '',
  photoIds: [],
  recordedBy: null,
  recordedAt: null,
});

export const isRecorded = (one: ItemResult): boolean =>
  !!(one.outcome || one.note || one.photoIds[0]) || one.reading !== null;

export const resultsByItem = (results: readonly ItemResult[] = []) =>
  new Map(results.map(result => [result.itemId, result]));

const pathOf = (itemId: string, name: string) => `results/${itemId}/${name}`;

function attributed(before: ItemResult, after: ItemResult, merge: Merge) {
  const { stamp, at } = merge.origin;
  return sameValue(before, after)
    ? before
    : { ...after, recordedBy: stamp.by, recordedAt: at };
}

function mergeItem(before: ItemResult, patch: ItemResultPatch, merge: Merge) {
  const { itemId } = before;
  const merged = <Name extends (typeof VALUES)[number]>(name: Name) =>
    patch[name] === undefined
      ? before[name]
      : merge.value<ItemResult[Name]>(
          {
            path: pathOf(itemId, name),
            label: fields[name].is.label,
            asUpdate: value => ({ results: [{ itemId, [name]: value }] }),
            holds: value => name === 'outcome' && value === 'fail',
          },
          before[name],
          patch[name] as ItemResult[Name],
        );
  const added = (patch.photoIds ?? []).filter(
    id => !before.photoIds.includes(id),
  );
  added.forEach(id => merge.touch(pathOf(itemId, id)));
  const photoIds = [...before.photoIds, ...added].filter(
    id => !patch.removedPhotoIds?.includes(id),
  );
  return attributed(
    before,
    {
      ...before,
      outcome: merged('outcome'),
      reading: merged('reading'),
      note: merged('note'),
      photoIds,
    },
    merge,
  );
}

/** The item exactly as the signer saw it. What others had put there unseen is kept as a clash. */
function asSigned(before: ItemResult, seen: ItemResultPatch, merge: Merge) {
  const { itemId } = before;
  const { outcome = null, reading = null, note = '', photoIds = [] } = seen;
  const signed = { ...before, outcome, reading, note, photoIds };
  const keepUnseen = (
    name: keyof ItemResult,
    stampedAs: string,
    other: unknown,
  ) => {
    const rival = merge.unseen(pathOf(itemId, stampedAs));
    if (rival && !isBlank(other) && other !== signed[name]) {
      merge.clashes.push({
        reason: 'unseen_by_signer',
        path: pathOf(itemId, name),
        label: fields[name].is.label,
        standing: signed[name],
        standingBy: merge.origin.stamp.by,
        other,
        otherBy: rival.by,
        restore: null,
      });
    }
  };
  VALUES.forEach(name => keepUnseen(name, name, before[name]));
  before.photoIds
    .filter(id => !photoIds.includes(id))
    .forEach(id => keepUnseen('photoIds', id, [id]));
  return attributed(before, signed, merge);
}

function mergeResults(
  current: ItemResult[] = [],
  patches: ItemResultPatch[],
  merge: Merge,
): ItemResult[] {
  const results = resultsByItem(current);
  const signing = merge.patch.locked === true;
  // A signature carries the whole of the results: an item that it leaves out was seen blank.
  const byItem = new Map<string, ItemResultPatch>(
    signing ? current.map(({ itemId }) => [itemId, { itemId }]) : [],
  );
  patches.forEach(patch => byItem.set(patch.itemId, patch));
  for (const [itemId, patch] of byItem) {
    const before = results.get(itemId) ?? blankResult(itemId);
    results.set(itemId, (signing ? asSigned : mergeItem)(before, patch, merge));
  }
  return [...results.values()];
}

const patchSchema = Joi.array()
  .max(LIMITS.stageItems)
  .unique('itemId')
  .items(
    Joi.object({
      itemId: fields.itemId.keySchema(),
      ...Object.fromEntries(
        [...VALUES, 'photoIds' as const].map(name => {
          const { schema, label } = fields[name].is;
          return [name, schema.label(label)];
        }),
      ),
      removedPhotoIds: Joi.array().max(LIMITS.itemPhotos).items(idSchema),
      failsKnown: failsKnownSchema,
      recordedBy: fields.recordedBy.keySchema(),
      recordedAt: fields.recordedAt.keySchema(),
    }),
  );

/** A checklist's results. They merge by item, value by value, and Fail stands where outcomes clash. */
export const resultsField = field
  .list(field.group('Results', fields), { max: LIMITS.stageItems })
  .mergedBy(mergeResults, patchSchema);
