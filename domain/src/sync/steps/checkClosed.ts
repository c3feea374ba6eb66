import { refuse } from '../../errors';
import { sameValue, type SiteRecord } from '../../records';
import type { Edit } from '../changeContext';

/** Whether the change would alter a record that it leaves withdrawn. */
export const meetsWithdrawal = ({ before, patch }: Edit, merged: SiteRecord) =>
  !!before?.withdrawn &&
  !!merged.withdrawn &&
  Object.keys(patch).some(name => !name.startsWith('withdrawn'));

/** Whether it would rewrite a record that it leaves closed. A note or a step that is only added to a log rewrites nothing. */
export const meetsClosing = ({ type, before }: Edit, record: SiteRecord) =>
  !!before &&
  !!type.isClosed?.(before) &&
  type.isClosed(record) &&
  !sameValue(before.edits, record.edits);

export function checkReopening(
  { type, before, actor }: Edit,
  record: SiteRecord,
) {
  const reopened = before && type.isClosed?.(before) && !type.isClosed(record);
  if (reopened && type.adminReopens && actor.role !== 'admin') {
    throw refuse.notAllowed(`Only an admin reopens a closed ${type.noun}.`);
  }
}
