import { refuse } from '../../errors';
import type { Actor, RecordType } from '../../records';
import type { Edit } from '../changeContext';

const forbidden = (type: RecordType) =>
  refuse.notAllowed(`Your role cannot make this change to the ${type.noun}.`);

/** Before anything is read: may this actor write the table at all? */
export function checkWriter(type: RecordType, actor: Actor): void {
  if (!type.writers.includes(actor.role)) {
    throw forbidden(type);
  }
}

/** May this actor make this change to this record? */
export function checkAccess({ type, actor, before, patch }: Edit): void {
  if (type.allows?.(actor, before, patch) === false) {
    throw forbidden(type);
  }
}
