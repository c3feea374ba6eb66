import {
  applyChange,
  findRecordType,
  refuse,
  type Actor,
  type Change,
  type Receipt,
  type Refusal,
  type SiteRecord,
  type SubcontractorReach,
} from '@site-records/domain';
import { noteFileClaims } from '../files/claims';
import type { LedgerEntry } from '../ledger/ledger';
import { refuseErasedWork } from '../projects/erasedWork';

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
  entry: LedgerEntry,
  change: Change,
  { actor, reach, deviceId, at, receipt }: ItemOrigin,
): Promise<Refusal | undefined> {
  await refuseErasedWork(entry, change, actor);
  const { table, recordId } = change;
  const type = findRecordType(table);
  if (reach && type) {
    checkInReach(change, await entry.get(type, recordId), reach);
  }
  const applied = await applyChange(change, {
    actor,
    reader: entry,
    at,
    server: {
      receipt,
      stamps: await entry.stamps(table, recordId),
      seq: entry.firstSeq,
      deviceId,
    },
  });
  const own = applied.writes.find(
    write => write.type === type && write.record.id === recordId,
  );
  checkInReach(change, own?.record, reach);
  await noteFileClaims(entry, applied.fileClaims);
  applied.writes.forEach(write => entry.put(write.type, write.record));
  entry.putStamps(table, recordId, applied.stamps);
  return applied.lost;
}
