import {
  applyChange,
  findRecordType,
  latestNow,
  refuse,
  refuseDatesAhead,
  type Actor,
  type Change,
  type Receipt,
  type Refusal,
  type SiteRecord,
  type SubcontractorReach,
} from '@site-records/domain';
import { noteFileClaims } from '../files/claims';
import type { LedgerTransaction } from '../storage/ledger';
import { refuseErasedWork } from './erasedWork';
import { deviceTimeOf } from './readChange';

export interface ItemOrigin {
  actor: Actor;
  /** Set for a subcontractor. */
  reach?: SubcontractorReach;
  deviceId: string;
  at: string;
  receipt: Receipt;
}

/** A subcontractor writes only to what they can read. */
function checkInReach(
  { table }: Change,
  record: SiteRecord | undefined,
  reach?: SubcontractorReach,
): void {
  const type = findRecordType(table);
  if (reach && type && record && !type.forSubcontractor?.(record, reach)) {
    throw refuse.notAllowed(`You do not have access to this ${type.noun}.`);
  }
}

/** Applies one item, and returns the refusal if it lost and was kept as a conflict. */
export async function applyItem(
  tx: LedgerTransaction,
  change: Change,
  { actor, reach, deviceId, at, receipt }: ItemOrigin,
): Promise<Refusal | undefined> {
  await refuseErasedWork(tx, change, actor);
  const { table, recordId } = change;
  const type = findRecordType(table);
  if (reach && type) {
    checkInReach(change, await tx.get(type, recordId), reach);
  }
  const applied = await applyChange(change, {
    actor,
    reader: tx,
    at,
    server: {
      receipt,
      stamps: await tx.stamps(table, recordId),
      seq: tx.firstSeq,
      deviceId,
    },
  });
  if (type && !deviceTimeOf(change)) {
    const before = await tx.get(type, recordId);
    refuseDatesAhead(type.fields, change.payload, latestNow(at), before);
  }
  const own = applied.writes.find(
    write => write.type === type && write.record.id === recordId,
  );
  checkInReach(change, own?.record, reach);
  await noteFileClaims(tx, applied.fileClaims);
  applied.writes.forEach(write => tx.put(write.type, write.record));
  tx.putStamps(table, recordId, applied.stamps);
  return applied.lost;
}
