import {
  canonicalJson,
  chunked,
  type AppliedChange,
  type Change,
  type ChangeReceipt,
  type EarlierChange,
  type Stamp,
} from '@site-records/domain';
import { insertMany } from '../storage/database/insertMany';
import type { Installation } from '../storage/database/installation';
import type { LedgerTransaction } from '../storage/ledger';
import { repeatsTruly } from './repeatedAnswers';

/** 128 bits, as hex. */
const MAC_LENGTH = 32;

export const firstSeqOf = ({ first, seq }: Stamp) => first ?? seq;

/** The key is in every backup, so a restored server knows the receipts of the one that was lost. */
export function macOf(
  installation: Installation,
  memberId: string,
  { id, op, table, recordId, payload }: Change,
  { mac: _, ...receipt }: ChangeReceipt,
): string {
  const said = [JSON.stringify(payload), canonicalJson(receipt)];
  return installation
    .mac('receipt', memberId, id, op, table, recordId, ...said)
    .slice(0, MAC_LENGTH);
}

/** Writes the receipts of one push. Each names the changes that its own came straight after. */
export class ReceiptWriter {
  private readonly last = new Map<string, EarlierChange | undefined>();
  private readonly moved = new Map<string, EarlierChange>();

  constructor(
    private readonly tx: LedgerTransaction,
    private readonly installation: Installation,
    private readonly memberId: string,
  ) {}

  async prefetch(recordIds: readonly string[]): Promise<void> {
    const { trx, companyId } = this.tx;
    for (const ids of chunked(recordIds.filter(id => !this.last.has(id)))) {
      const rows = await trx
        .selectFrom('lastChanges')
        .selectAll()
        .where('companyId', '=', companyId)
        .where('recordId', 'in', ids)
        .execute();
      ids.forEach(id => this.last.set(id, undefined));
      for (const { recordId, changeId, memberId } of rows) {
        this.last.set(recordId, { id: changeId, by: memberId });
      }
    }
  }

  /** Makes the change the last on its record and any that it wrote or rests on, and returns those that were. Even one that did nothing might, if it came later. */
  private async follow({ id, recordId }: Change, { writes }: AppliedChange) {
    const pushable = writes.filter(({ type }) => type.writers.length > 0);
    const met = pushable.flatMap(({ type, record }) => [
      record.id,
      ...(type.restsOn?.(record) ?? []),
    ]);
    const ids = [...new Set([recordId, ...met])];
    await this.prefetch(ids);
    const after = ids.flatMap(one => this.last.get(one) ?? []);
    const own = { id, by: this.memberId };
    for (const one of ids) {
      this.last.set(one, own);
      this.moved.set(one, own);
    }
    return after;
  }

  /** A resent change keeps its first receipt, and so its place, through any later restore. One that misquotes an answer gets none. */
  async issue(
    change: Change,
    applied: AppliedChange,
    sent: Pick<ChangeReceipt, 'at' | 'device'>,
    seen: readonly Stamp[],
  ): Promise<ChangeReceipt | undefined> {
    const { installation, memberId, tx } = this;
    const after = await this.follow(change, applied);
    const first = change.resent?.receipt;
    if (first && first.mac === macOf(installation, memberId, change, first)) {
      return first;
    }
    if (!(await repeatsTruly(tx, change))) {
      return undefined;
    }
    const own = applied.writes.find(w => w.record.id === change.recordId);
    const number = own?.type.issuedNumber?.(own.record);
    const receipt: ChangeReceipt = {
      ...sent,
      seq: tx.firstSeq,
      ...(after.length > 0 && { after }),
      ...(seen.length > 0 && { seen: [...new Set(seen.map(firstSeqOf))] }),
      ...(number ? { number } : {}),
      ...(applied.lost?.code === 'already_signed' && { afterSigning: true }),
    };
    return { ...receipt, mac: macOf(installation, memberId, change, receipt) };
  }

  async save(): Promise<void> {
    const { trx, companyId } = this.tx;
    const rows = [...this.moved].map(([recordId, { id, by }]) => ({
      companyId,
      recordId,
      changeId: id,
      memberId: by,
    }));
    await insertMany(trx, rows, some =>
      trx
        .insertInto('lastChanges')
        .values(some)
        .onConflict(row =>
          row.columns(['companyId', 'recordId']).doUpdateSet(eb => ({
            changeId: eb.ref('excluded.changeId'),
            memberId: eb.ref('excluded.memberId'),
          })),
        ),
    );
  }
}
