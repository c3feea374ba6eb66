import Joi from 'joi';
import {
  CLASH_REASONS,
  defineRecord,
  field,
  notInDiary,
  STAFF,
  whole,
  type Bag,
  type RecordOf,
} from '../records';

const kept = <Value>(label: string) =>
  field.data<Value>(label, Joi.any()).serverSet();

const fields = {
  projectId: field.project().optional().serverSet(),
  table: kept<string>('Record type'),
  recordId: kept<string>('Record'),
  reason: field.choice('Reason', CLASH_REASONS).serverSet(),
  path: kept<string>('Path'),
  label: kept<string>('Field'),
  standing: kept<unknown>('Value that stands'),
  standingBy: field.member('Value that stands, by').optional().serverSet(),
  other: kept<unknown>('Other value'),
  otherBy: field.member('Other value, by').serverSet(),
  /** Set where the work that lost was an outsider's, who reads only those conflicts. */
  sharedWith: field.member('Shared with').optional().serverSet().addedLater(),
  restore: kept<Bag | null>('Update that restores the other value'),
  /** Puts the changes that arrived after one record was signed in order. */
  arrival: field
    .count('Order of arrival')
    .orElse(() => 0)
    .serverSet()
    .addedLater(),
  status: field
    .choice('Status', { open: 'Open', settled: 'Settled' })
    .orElse(() => 'open'),
  settledBy: field.member('Settled by').optional().serverSet(),
  settledAt: field.instant('Settled').optional().serverSet(),
};

export type Conflict = RecordOf<typeof fields>;

/** Work that met someone else's and does not stand on the record. It is kept here whole. */
export const conflictType = defineRecord(fields, {
  table: 'conflict',
  noun: 'conflict',
  title: conflict => conflict.label,
  writers: STAFF,
  grants: {
    subcontractor: { onlyFor: conflict => conflict.sharedWith, reads: whole },
  },
  allows: (_actor, before) => before !== undefined,
  indexes: {
    recordId: conflict => conflict.recordId,
    table: conflict => conflict.table,
  },
  partOf: conflict => conflict.recordId,
  rules: (conflict, { actor, at }) =>
    conflict.status === 'settled'
      ? { ...conflict, settledBy: actor.memberId, settledAt: at }
      : { ...conflict, settledBy: null, settledAt: null },
  diary: notInDiary,
});
