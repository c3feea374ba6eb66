import {
  asBag,
  differences,
  isBlank,
  withEdits,
  type Difference,
  type RecordWrite,
  type SiteRecord,
} from '../../records';
import type { Edit } from '../changeContext';

/** Adds to a record's history how it differs from `before`, and any parts that were `moved`. */
export function withHistory(
  { actor, at }: Edit,
  { type, record }: RecordWrite,
  before: SiteRecord | undefined,
  moved: readonly Difference[] = [],
): SiteRecord {
  if (!before || !type.fields.edits) {
    return record;
  }
  const signing = type.isLocked?.(record) && !type.isLocked(before);
  const changes = differences(type.fields, asBag(before), asBag(record)).filter(
    // What a signature adds, it dates and names itself.
    ({ was }) => !(signing && (isBlank(was) || was === false)),
  );
  const edits = withEdits(type.fields, asBag(before), [...moved, ...changes], {
    at,
    by: actor.memberId,
  });
  const kept = edits.length > 0 ? { ...record, edits } : record;
  if (kept.withdrawn || kept.withdrawnReason === undefined) {
    return kept;
  }
  // The history keeps the reason for a withdrawal that is over.
  const { withdrawnReason: _over, ...standing } = kept;
  return standing;
}

/** The same for the records that a rule wrote along with the one changed. */
export const othersWithHistory = (edit: Edit, writes: readonly RecordWrite[]) =>
  Promise.all(
    writes.map(async ({ type, record }) => ({
      type,
      record: withHistory(
        edit,
        { type, record },
        type.fields.edits && (await edit.reader.get(type, record.id)),
      ),
    })),
  );
