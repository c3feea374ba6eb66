import { refuse } from '../../errors';
import type { Edit } from '../changeContext';
import { conflictType } from '../conflict';
import { conflictWrites } from './keepConflicts';

export const meetsSignature = ({ type, before }: Edit): boolean =>
  before !== undefined && type.isLocked?.(before) === true;

const earlierLateChanges = async ({ reader, change }: Edit) =>
  (await reader.list(conflictType, { parentKey: change.recordId })).filter(
    one => one.reason === 'after_signing',
  );

/** Such a change is kept even where it agrees with the signed record, since it may take back what its author said before. */
export const followsOwnLateChange = async (edit: Edit) =>
  (await earlierLateChanges(edit)).some(
    one => one.otherBy === edit.actor.memberId,
  );

/** A change that met a signed record alters nothing, and is kept whole as a conflict. */
export async function keepLateChange(edit: Edit, projectId: string | null) {
  const { type, patch, actor } = edit;
  const arrival = (await earlierLateChanges(edit)).length + 1;
  return {
    writes: conflictWrites(
      edit,
      projectId,
      [
        {
          reason: 'after_signing',
          path: '',
          label: `Signed ${type.noun}`,
          standing: null,
          standingBy: null,
          other: patch,
          otherBy: actor.memberId,
          restore: null,
        },
      ],
      arrival,
    ),
    lost: refuse.alreadySigned(
      `This ${type.noun} was already signed, so it cannot change.`,
    ),
  };
}
