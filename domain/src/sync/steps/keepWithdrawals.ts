import {
  asBag,
  findPart,
  wholeClash,
  withdrawalOf,
  type Clash,
  type SiteRecord,
  type Withdrawals,
} from '../../records';
import type { Edit } from '../changeContext';
import { withoutWithdrawn } from './moveParts';

/**
 * What was withdrawn stays so, unless this is a signature that was made without knowing of it.
 * That stands as its signer saw it, and the withdrawal is kept as a clash.
 */
export function keepWithdrawals(
  { type, before, actor }: Edit,
  merged: SiteRecord,
): { record: SiteRecord; clashes: Clash[] } {
  const { withdrawn, withdrawnReason, withdrawnParts = [] } = merged;
  if (!withdrawn && withdrawnParts.length === 0) {
    return { record: merged, clashes: [] };
  }
  if (!type.isLocked?.(merged) || (before && type.isLocked(before))) {
    return { record: withoutWithdrawn(type.fields, merged), clashes: [] };
  }
  const overruled = (other: Withdrawals, by = actor.memberId) =>
    wholeClash({
      reason: 'unseen_by_signer',
      label: 'Withdrawal',
      standingBy: actor.memberId,
      other,
      otherBy: by,
    });
  const signed = withdrawnParts.filter(({ id }) =>
    findPart(type.fields, asBag(merged), id),
  );
  const clashes = signed.map(({ id, reason, by }) =>
    overruled({ withdrawPart: { id, reason } }, by),
  );
  const record = { ...merged };
  if (signed.length > 0) {
    record.withdrawnParts = withdrawnParts.filter(one => !signed.includes(one));
  }
  if (withdrawn) {
    record.withdrawn = false;
    const last = withdrawalOf(merged);
    clashes.push(overruled({ withdrawn, withdrawnReason }, last?.by));
  }
  return { record, clashes };
}
