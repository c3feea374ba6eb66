import type { Clash, RecordWrite, SiteRecord } from '../../records';
import type { Edit } from '../changeContext';
import { meetsReassignment } from './checkAccess';
import { checkReopening, meetsClosing, meetsWithdrawal } from './checkClosed';
import { checkSettler } from './checkSettler';
import { othersWithHistory, withHistory } from './keepHistory';
import { meetsSignature, type Lateness } from './keepLateChange';
import { keepWithdrawals } from './keepWithdrawals';
import type { MovedParts } from './moveParts';
import { runRules } from './runRules';

interface Settled {
  /** Set where the record takes no changes, and so is not written. */
  late?: Lateness;
  record: SiteRecord;
  writes: RecordWrite[];
  clashes: Clash[];
  /** Whether any of those clashes is the change's own loss. */
  lost: boolean;
}

export const leftAsItWas = (record: SiteRecord, late?: Lateness): Settled => ({
  late,
  record,
  writes: [],
  clashes: [],
  lost: false,
});

/** Takes a merged record through its rules, and adds to its history. */
export async function settleRecord(
  edit: Edit,
  merged: SiteRecord,
  parts: MovedParts,
): Promise<Settled> {
  const { type, before = merged } = edit;
  if (meetsReassignment(edit)) {
    return leftAsItWas(
      before,
      before.withdrawn ? 'after_withdrawal' : 'after_reassignment',
    );
  }
  if (meetsSignature(edit)) {
    return leftAsItWas(before, 'after_signing');
  }
  checkSettler(edit);
  const kept = keepWithdrawals(edit, merged);
  if (meetsWithdrawal(edit, kept.record)) {
    return leftAsItWas(before, 'after_withdrawal');
  }
  const ruled = await runRules(edit, kept.record);
  const record = withHistory(
    edit,
    { type, record: ruled.record },
    parts.record,
    parts.moved,
  );
  if (meetsClosing(edit, record)) {
    return leftAsItWas(before, 'after_closing');
  }
  checkReopening(edit, record);
  return {
    record,
    writes: [
      ...(await othersWithHistory(edit, ruled.others)),
      { type, record },
    ],
    clashes: [...kept.clashes, ...ruled.lost],
    lost: ruled.lost.some(({ otherBy }) => otherBy === edit.actor.memberId),
  };
}
