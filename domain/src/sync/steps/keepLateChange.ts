import { refuse } from '../../errors';
import type { Edit } from '../changeContext';
import { conflictWrites } from './keepConflicts';

export const meetsSignature = ({ type, before }: Edit): boolean =>
  before !== undefined && type.isLocked?.(before) === true;

/** A change that met a signed record alters nothing, and is kept whole as a conflict. */
export function keepLateChange(edit: Edit, projectId: string | null) {
  const { type, patch, actor } = edit;
  return {
    writes: conflictWrites(edit, projectId, [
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
    ]),
    lost: refuse.alreadySigned(
      `This ${type.noun} was already signed, so it cannot change.`,
    ),
  };
}
