import { conflictType, rfiType, type Bag } from '@site-records/domain';
import { and, eq, inArray, like, not, or, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../database/localDatabase';
import { outboxItems, recordRows } from '../database/schema';
import { LocalRecords } from '../records/localRecords';
import { itemsOf, settlementsOf, stepsIn, type HeldStep } from './heldSteps';

const addToPayloads = (tx: Transaction, which: SQL | undefined, values: Bag) =>
  tx.sql
    .update(outboxItems)
    .set({
      payload: sql`json_patch(${outboxItems.payload}, ${JSON.stringify(values)})`,
    })
    .where(which);

/** The signature if it was made here, and the steps that led to it, unless one of them may be in a conflict. */
async function signedWork(tx: Transaction, signed: Bag) {
  const { payload, state, afterSigning } = outboxItems;
  const contested = await new LocalRecords(tx.sql).count(conflictType, {
    by: { recordId: String(signed.id) },
  });
  return or(
    like(payload, `%${signed.signatureImageId}%`),
    contested
      ? undefined
      : and(inArray(state, ['sent', 'done']), not(afterSigning)),
  );
}

/** Adds to the outbox what only the lost server knew: each RFI's number, and when it received each signature. Returns the steps to hold. */
export async function noteWhatWasIssued(tx: Transaction): Promise<HeldStep[]> {
  const steps: HeldStep[] = [];
  const { table, recordId } = outboxItems;
  const changed = await tx.sql
    .selectDistinct({ table, recordId })
    .from(outboxItems);
  for (const one of changed) {
    const [row] = await tx.sql
      .select({ server: recordRows.server })
      .from(recordRows)
      .where(
        and(eq(recordRows.table, one.table), eq(recordRows.id, one.recordId)),
      );
    const held = JSON.parse(row?.server ?? '{}') as Bag;
    const its = itemsOf(one);
    if (one.table === rfiType.table && held.number) {
      await addToPayloads(tx, its, { number: held.number });
    } else if (held.locked && held.receivedAt) {
      await addToPayloads(tx, and(its, await signedWork(tx, held)), {
        firstReceivedAt: held.firstReceivedAt ?? held.receivedAt,
      });
    } else if (one.table === conflictType.table) {
      steps.push(...(await settlementsOf(tx, one)));
    } else if (held.history) {
      steps.push(...(await stepsIn(tx, one, held)));
    }
  }
  return steps;
}
