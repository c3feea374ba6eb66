import { refuse } from '../../errors';
import { wholeClash } from '../../records';
import type { Edit } from '../changeContext';
import { conflictType } from '../conflict';
import { conflictWrites } from './keepConflicts';

export const meetsSignature = ({ type, before }: Edit): boolean =>
  before !== undefined && type.isLocked?.(before) === true;

const conflictsOn = ({ reader, change }: Edit) =>
  reader.list(conflictType, { by: { recordId: change.recordId } });

/** Such a change is kept even where it agrees with the signed record, since it may take back what its author said before. */
export const followsOwnLateChange = async (edit: Edit) =>
  (await conflictsOn(edit)).some(
    one => one.otherBy === edit.actor.memberId && one.reason !== 'same_field',
  );

const LATE = {
  after_signing: (noun: string) => ({
    label: `Signed ${noun}`,
    lost: refuse.alreadySigned(
      `This ${noun} was already signed, so it cannot change.`,
    ),
  }),
  after_closing: (noun: string) => ({
    label: `Closed ${noun}`,
    lost: refuse.conflict(
      `This ${noun} is closed, and cannot change until it is reopened.`,
    ),
  }),
  after_reassignment: (noun: string) => ({
    label: `Reassigned ${noun}`,
    lost: refuse.conflict(
      `This ${noun} is no longer yours. What you added is kept with it, for the site team to see.`,
    ),
  }),
  after_withdrawal: (noun: string) => ({
    label: `Withdrawn ${noun}`,
    lost: refuse.conflict(
      `This ${noun} is withdrawn, and cannot change until it is put back.`,
    ),
  }),
};

export type Lateness = keyof typeof LATE;

/** A change that met a signed, closed or withdrawn record alters nothing, and is kept whole as a conflict. */
export async function keepLateChange(
  edit: Edit,
  projectId: string | null,
  reason: Lateness,
) {
  const { type, patch, actor } = edit;
  const { label, lost } = LATE[reason](type.noun);
  const signed = reason === 'after_signing';
  const clash = wholeClash({
    reason,
    label,
    other: patch,
    otherBy: actor.memberId,
    restore: signed ? null : patch,
  });
  const arrival = signed ? (await conflictsOn(edit)).length + 1 : 0;
  return { writes: conflictWrites(edit, projectId, [clash], arrival), lost };
}
