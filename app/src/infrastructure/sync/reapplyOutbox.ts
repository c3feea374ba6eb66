import {
  applyChange,
  RecordOverlay,
  recordTypeOf,
  Refusal,
  type Actor,
  type PulledRecord,
} from '@site-records/domain';
import { and, eq, inArray, isNotNull } from 'drizzle-orm';
import { breather } from '../breather';
import { among } from '../database/among';
import type { Transaction } from '../database/localDatabase';
import { outboxItems, recordRows } from '../database/schema';
import { localActor } from '../records/localActor';
import { LocalRecords } from '../records/localRecords';
import { removeRows, saveLocalRows, saveServerRows } from '../records/saveRows';
import { changeOf } from './outbox';

/** Stores the server's state, but goes on showing the local version of each record that has unsent changes. */
export async function saveBehindUnsent(
  tx: Transaction,
  records: readonly PulledRecord[],
): Promise<void> {
  const unsent = await tx.sql
    .selectDistinct({ table: recordRows.table, local: recordRows.local })
    .from(outboxItems)
    .crossJoin(recordRows)
    .where(
      and(
        eq(outboxItems.state, 'pending'),
        among(
          outboxItems.recordId,
          records.map(record => record.id),
        ),
        eq(recordRows.table, outboxItems.table),
        eq(recordRows.id, outboxItems.recordId),
      ),
    );
  await saveServerRows(tx, records);
  await saveLocalRows(
    tx,
    unsent.flatMap(({ table, local }) =>
      local ? [{ type: recordTypeOf(table), record: JSON.parse(local) }] : [],
    ),
  );
}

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
  const breathe = breather();
  for (const row of live) {
    await breathe();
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
