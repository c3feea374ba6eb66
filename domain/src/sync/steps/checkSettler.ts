import { may } from '../../access';
import { refuse } from '../../errors';
import type { Actor } from '../../records';
import { findRecordType } from '../../registry';
import type { Edit } from '../changeContext';
import { conflictType, type Conflict } from '../conflict';

/** Settling chooses between two values, so it is for staff who may change the record. */
export function maySettle(actor: Actor, { table }: Conflict): boolean {
  const type = findRecordType(table);
  return !!type && may(actor, 'edit', type);
}

export function checkSettler({ type, before, patch, actor }: Edit): void {
  const settling = type === conflictType && 'status' in patch;
  if (settling && before && !maySettle(actor, before as Conflict)) {
    throw refuse.notAllowed('Only an admin settles this conflict.');
  }
}
