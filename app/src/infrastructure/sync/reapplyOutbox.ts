import {
  applyChange,
  RecordOverlay,
  Refusal,
  type Actor,
} from '@site-records/domain';
import { inArray, isNotNull } from 'drizzle-orm';
import type { Transaction } from '../database/localDatabase';
import { outboxItems, recordRows } from '../database/schema';
import { localActor } from '../records/localActor';
import { LocalRecords } from '../records/localRecords';
import { removeRows, saveLocalRows, saveServerRows } from '../records/saveRows';
import { changeOf } from './outbox';

export const countChangedHere = async ({ sql }: Transaction) =>
  sql.$count(recordRows, isNotNull(recordRows.local));

/** Rebuilds what the user sees: the server's last state, with the live outbox items applied on top. */
export async function reapplyOutbox(
  tx: Transaction,
  signedIn: Actor,
): Promise<void> {
  const { table, id, seq, server } = recordRows;
  const changedHere = await tx.sql
    .select({ table, id, seq, server })
    .from(recordRows)
    .where(isNotNull(recordRows.local));
  await removeRows(
    tx,
    changedHere.filter(row => row.server === null),
  );
  await saveServerRows(
    tx,
    changedHere.flatMap(row =>
      row.server === null ? [] : [{ ...row, data: JSON.parse(row.server) }],
    ),
  );

  const live = await tx.sql
    .select()
    .from(outboxItems)
    .where(inArray(outboxItems.state, ['pending', 'sent']))
    .orderBy(outboxItems.position);
  const reader = new RecordOverlay(new LocalRecords(tx.sql));
  const actor = await localActor(reader, signedIn);
  for (const row of live) {
    // An item that does not apply stays in the outbox, and the server has the last word on it.
    const applied = await applyChange(changeOf(row), {
      actor,
      reader,
      at: row.at,
    }).catch((error: unknown) => {
      if (!(error instanceof Refusal)) {
        throw error;
      }
    });
    if (applied && !applied.lost) {
      applied.writes.forEach(write => reader.put(write.type, write.record));
    }
  }
  await saveLocalRows(tx, reader.writes());
}
