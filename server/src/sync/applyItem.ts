import {
  applyChange,
  findRecordType,
  isStaff,
  latestNow,
  refuseDatesAhead,
  type Actor,
  type AppliedChange,
  type Change,
  type Receipt,
  type Stamp,
} from '@site-records/domain';
import { findShare } from '../access/shares';
import { noteFileClaims } from '../files/claims';
import { applyResent, type Resending } from '../restores/resentWork';
import type { LedgerTransaction } from '../storage/ledger';
import { refuseErasedWork } from './erasedWork';
import { deviceTimeOf } from './readChange';

export interface ItemOrigin {
  actor: Actor;
  deviceId: string;
  at: string;
  receipt: Receipt;
  /** Set where the push brings work from before a restore. */
  resending?: Resending;
  onSeen?(stamp: Stamp): void;
}

async function takenSinceSeen(
  { trx }: LedgerTransaction,
  actor: Actor,
  { table, recordId, baseSeq = Infinity }: Change,
) {
  const share =
    !isStaff(actor) && (await findShare(trx, actor, table, recordId));
  return !!share && !share.held && baseSeq < share.seq;
}

/** Applies one item, or throws its refusal. */
export async function applyItem(
  tx: LedgerTransaction,
  change: Change,
  { actor, deviceId, at, receipt, resending, onSeen }: ItemOrigin,
): Promise<AppliedChange> {
  await refuseErasedWork(tx, change, actor);
  const { table, recordId } = change;
  const type = findRecordType(table);
  const context = {
    actor,
    reader: tx,
    at,
    server: {
      receipt,
      stamps: await tx.stamps(table, recordId),
      seq: tx.firstSeq,
      deviceId,
      onSeen,
      takenSinceSeen: await takenSinceSeen(tx, actor, change),
    },
  };
  const applied = await (resending
    ? applyResent(resending, change, context)
    : applyChange(change, context));
  if (type && !deviceTimeOf(change)) {
    const before = await tx.get(type, recordId);
    refuseDatesAhead(type.fields, change.payload, latestNow(at), before);
  }
  await noteFileClaims(tx, applied.fileClaims);
  applied.writes.forEach(write => tx.put(write.type, write.record));
  tx.putStamps(table, recordId, applied.stamps);
  return applied;
}
