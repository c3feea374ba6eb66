import {
  derivedId,
  isStaff,
  type Clash,
  type RecordWrite,
} from '../../records';
import { headOf, type Edit } from '../changeContext';
import { conflictType, type Conflict } from '../conflict';

/** One open conflict for each clash. */
export const conflictWrites = (
  edit: Edit,
  projectId: string | null,
  clashes: readonly Clash[],
  arrival = 0,
): RecordWrite[] =>
  clashes.map((clash, index) => {
    const record: Conflict = {
      ...headOf(edit),
      ...clash,
      id: derivedId(edit.change.id, `conflict ${index}`),
      projectId,
      table: edit.type.table,
      recordId: edit.change.recordId,
      arrival,
      sharedWith: isStaff(edit.actor) ? null : clash.otherBy,
      status: 'open',
      settledBy: null,
      settledAt: null,
      seenByAuthor: false,
    };
    return { type: conflictType, record };
  });
