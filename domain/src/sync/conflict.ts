import Joi from 'joi';
import { refuse } from '../errors';
import {
  CLASH_REASONS,
  defineRecord,
  field,
  notInDiary,
  onlyFields,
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
  /** Whether the person whose work lost has said that they have seen this. */
  seenByAuthor: field.flag('Seen by its author').sparse(),
};

export type Conflict = RecordOf<typeof fields>;

/** Work that met someone else's and does not stand on the record. It is kept here whole. */
export const conflictType = defineRecord(fields, {
  table: 'conflict',
  noun: 'conflict',
  title: conflict => conflict.label,
  writers: STAFF,
  grants: {
    subcontractor: {
      onlyFor: conflict => conflict.sharedWith,
      reads: whole,
      changes: onlyFields('seenByAuthor'),
    },
  },
  allows: (_actor, before) => before !== undefined,
  indexes: {
    recordId: conflict => conflict.recordId,
    table: conflict => conflict.table,
    unseenBy: conflict =>
      isUnseenByAuthor(conflict) ? conflict.otherBy : null,
  },
  partOf: conflict => conflict.recordId,
  rules(conflict, { before, patch, actor, at }) {
    const own = actor.memberId === conflict.otherBy;
    if ('seenByAuthor' in patch && !own) {
      throw refuse.notAllowed('Only its author marks a conflict as seen.');
    }
    if (conflict.status === before?.status) {
      return conflict;
    }
    const settled = conflict.status === 'settled';
    return {
      ...conflict,
      settledBy: settled ? actor.memberId : null,
      settledAt: settled ? at : null,
      seenByAuthor: own || !!conflict.seenByAuthor,
    };
  },
  diary: notInDiary,
});

/** Whether its author has still to be told. Stored format 1 does not say, so there it ends once it is settled. */
export const isUnseenByAuthor = ({ seenByAuthor, status }: Conflict) =>
  !(seenByAuthor ?? status === 'settled');
