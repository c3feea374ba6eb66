import { refuse } from '../../errors';
import { ledToSignature } from '../../restores';
import type { Edit } from '../changeContext';
import { meetsSignature } from './keepLateChange';

/** Makes a resent change wait for the signature that it first met. */
export function checkOrder(edit: Edit): void {
  if (edit.change.afterSigning && !meetsSignature(edit)) {
    throw refuse.waitingFor('the signature that came before this');
  }
}

/** Whether the record already has this change, which then does nothing. */
export function isRepeat(edit: Edit): boolean {
  const { type, change, before, patch } = edit;
  return (
    before !== undefined &&
    ((change.op === 'create' && !type.derivedId) ||
      (meetsSignature(edit) && ledToSignature(before, patch)))
  );
}
