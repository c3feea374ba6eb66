import {
  newId,
  Refusal,
  type Actor,
  type Change,
  type RecordType,
} from '@site-records/domain';
import { NIL } from 'uuid';
import type { LedgerTransaction } from '../storage/ledger';
import { applyInOrder } from './push';

export interface Step extends Pick<Change, 'op' | 'recordId'> {
  type: RecordType;
  payload: object;
}

/** Saves changes that came from no device, with the same rules and audit trail as a device's. A refusal is thrown. */
export async function applySteps(
  tx: LedgerTransaction,
  steps: readonly Step[],
  actor: Actor,
  label: string,
): Promise<void> {
  const items = steps.map(({ type, ...change }) => ({
    ...change,
    id: newId(),
    table: type.table,
    baseSeq: tx.firstSeq,
  }));
  const sender = { actor, device: { id: NIL, label }, clockSkewMs: null };
  const results = await applyInOrder(tx, items, sender);
  for (const { status, code, message } of results) {
    if (code && message) {
      throw new Refusal(status, code, message);
    }
  }
}
