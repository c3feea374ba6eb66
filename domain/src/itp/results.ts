import Joi from 'joi';
import {
  field,
  idSchema,
  LIMITS,
  sameValue,
  wholeClash,
  type Field,
  type Merge,
  type Sparse,
  type ValuesOf,
} from '../records';
import { failsKnownSchema, type FailsKnown } from './failsKnown';
import {
  mergeRows,
  ROW_PATCH_KEYS,
  rowsAsSigned,
  rowsField,
  type RowsPatch,
  type TableRow,
} from './tableRows';

export const OUTCOMES = { pass: 'Pass', fail: 'Fail', na: 'N/A' };

export type ItemOutcome = keyof typeof OUTCOMES;

export const resultFields = {
  itemId: field.key('Item'),
  outcome: field.choice('Outcome', OUTCOMES).optional(),
  reading: field.number('Reading').optional(),
  note: field.note('Note'),
  photoIds: field.files('Photos', 'photo'),
  rows: rowsField.sparse(),
  recordedBy: field.member('Recorded by').optional().serverSet(),
  recordedAt: field.instant('Recorded').optional().serverSet(),
};

export type ItemResult = Sparse<ValuesOf<typeof resultFields>>;

const VALUES = ['outcome', 'reading', 'note'] as const;

/** What changed on one item. Photos add up, so taking one away has its own key. */
export type ItemResultPatch = RowsPatch &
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
  !!(one.outcome || one.note || one.photoIds[0] || one.rows) ||
  one.reading !== null;

/** The item's own photos, then those in its table. */
export const photosOf = ({
  photoIds,
  rows = [],
}: Pick<ItemResult, 'photoIds' | 'rows'>): string[] => [
  ...photoIds,
  ...rows.flatMap(row => row.cells.flatMap(cell => cell.photoId ?? [])),
];

const withRows = ({ rows: _old, ...result }: ItemResult, rows: TableRow[]) =>
  rows.length > 0 ? { ...result, rows } : result;

export const resultsByItem = (results: readonly ItemResult[] = []) =>
  new Map(results.map(result => [result.itemId, result]));

const pathOf = (itemId: string, name: string) => `results/${itemId}/${name}`;

function attributed(before: ItemResult, after: ItemResult, merge: Merge) {
  const { stamp, at } = merge.origin;
  return sameValue(before, after)
    ? before
    : { ...after, recordedBy: stamp.by, recordedAt: at };
}

export function mergeItem(
  before: ItemResult,
  patch: ItemResultPatch,
  merge: Merge,
) {
  const { itemId } = before;
  const merged = <Name extends (typeof VALUES)[number]>(name: Name) =>
    patch[name] === undefined
      ? before[name]
      : merge.value<ItemResult[Name]>(
          {
            path: pathOf(itemId, name),
            label: resultFields[name].is.label,
            asUpdate: value => ({ results: [{ itemId, [name]: value }] }),
            holds: value => name === 'outcome' && value === 'fail',
          },
          before[name],
          patch[name] as ItemResult[Name],
        );
  const added = (patch.photoIds ?? []).filter(
    id => !before.photoIds.includes(id),
  );
  const removed = before.photoIds.filter(id =>
    patch.removedPhotoIds?.includes(id),
  );
  [...added, ...removed].forEach(id => merge.touch(pathOf(itemId, id)));
  const photoIds = [...before.photoIds, ...added].filter(
    id => !patch.removedPhotoIds?.includes(id),
  );
  return attributed(
    before,
    withRows(
      {
        ...before,
        outcome: merged('outcome'),
        reading: merged('reading'),
        note: merged('note'),
        photoIds,
      },
      mergeRows(before.rows ?? [], patch, merge),
    ),
    merge,
  );
}

/** The item exactly as the signer saw it. What others had put there unseen is kept as a clash. */
function asSigned(before: ItemResult, seen: ItemResultPatch, merge: Merge) {
  const { itemId } = before;
  const { outcome = null, reading = null, note = '', photoIds = [] } = seen;
  const signed = withRows(
    { ...before, outcome, reading, note, photoIds },
    rowsAsSigned(before.rows ?? [], seen, merge),
  );
  const keepUnseen = (
    name: (typeof VALUES)[number] | 'photoIds',
    stampedAs: string,
    other: unknown,
  ) => {
    const rival = merge.unseen(pathOf(itemId, stampedAs));
    if (rival && other !== signed[name]) {
      merge.clashes.push({
        reason: 'unseen_by_signer',
        path: pathOf(itemId, name),
        label: resultFields[name].is.label,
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
  for (const id of photoIds.filter(one => !before.photoIds.includes(one))) {
    const remover = merge.unseen(pathOf(itemId, id));
    if (remover) {
      merge.clashes.push(
        wholeClash({
          reason: 'unseen_by_signer',
          label: resultFields.photoIds.is.label,
          standingBy: merge.origin.stamp.by,
          other: { results: [{ itemId, removedPhotoIds: [id] }] },
          otherBy: remover.by,
        }),
      );
    }
  }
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
      itemId: resultFields.itemId.keySchema(),
      ...Object.fromEntries(
        [...VALUES, 'photoIds' as const].map(name => {
          const { schema, label } = resultFields[name].is;
          return [name, schema.label(label)];
        }),
      ),
      removedPhotoIds: Joi.array().max(LIMITS.itemPhotos).items(idSchema),
      ...ROW_PATCH_KEYS,
      failsKnown: failsKnownSchema,
      recordedBy: resultFields.recordedBy.keySchema(),
      recordedAt: resultFields.recordedAt.keySchema(),
    }),
  );

/** A checklist's results. They merge by item, value by value, and Fail stands where outcomes clash. */
export const resultsField = field
  .list(field.group('Results', resultFields) as Field<ItemResult, unknown>, {
    max: LIMITS.stageItems,
  })
  .mergedBy(mergeResults, patchSchema);
