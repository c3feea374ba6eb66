import { retypes, type Bag, type RecordType } from '@site-records/domain';
import { desc } from 'drizzle-orm';
import type { Transaction } from '../database/localDatabase';
import { outboxItems } from '../database/schema';

/** The outbox's last item, if this update only types over the same text or numbers again. */
export async function retypedItem(
  tx: Transaction,
  type: RecordType,
  recordId: string,
  payload: Bag,
) {
  const [last] = await tx.sql
    .select()
    .from(outboxItems)
    .orderBy(desc(outboxItems.position))
    .limit(1);
  const same =
    last?.op === 'update' &&
    last.table === type.table &&
    last.recordId === recordId;
  return same && retypes(type.fields, JSON.parse(last.payload), payload)
    ? last
    : undefined;
}
