import {
  conflictType,
  restorationType,
  type Actor,
} from '@site-records/domain';
import { and, eq, inArray, isNull, ne, sql } from 'drizzle-orm';
import type { Transaction } from '../database/localDatabase';
import { outboxItems, ownFiles, recordRows } from '../database/schema';
import { readSetting, writeSetting } from '../database/settings';
import type { FileStorage } from '../platform';
import {
  forgetLostUnlessReadable,
  settleLostConflicts,
  settleLostFiles,
} from './lostByServer';
import { NOT_YET_TRIED } from './outbox';

export const EPOCH_SETTING = 'epoch';

/** Set from when a restore is noticed until all of the restored server's records are here. */
const RESTORING_SETTING = 'restoring';

const acknowledged = inArray(outboxItems.state, ['sent', 'done']);

/** A sealed PDF may bring its signed record back first. The changes that this member had in it then have nothing to add. */
const noteWhatLedToSignatures = (tx: Transaction, memberId: string) =>
  tx.sql.run(
    sql`update outbox
      set ledTo = coalesce(server ->> 'firstReceivedAt', server ->> 'receivedAt')
      from records
      where records.tableName = outbox.tableName and records.id = recordId
        and ${acknowledged} and lastError is null and server ->> 'locked'
        and recordId not in (
          select server ->> 'recordId' from records
          where tableName = ${conflictType.table} and server ->> 'otherBy' = ${memberId}
        )`,
  );

/** After a restore, queues again all that the server had acknowledged, under the original ids. Says whether it did. */
export async function noteEpoch(
  tx: Transaction,
  epoch: string,
  memberId: string,
): Promise<boolean> {
  const known = await readSetting<string>(tx.sql, EPOCH_SETTING);
  if (known === epoch) {
    return false;
  }
  await writeSetting(tx, EPOCH_SETTING, epoch);
  if (known === null) {
    return false;
  }
  await writeSetting(tx, RESTORING_SETTING, true);
  await noteWhatLedToSignatures(tx, memberId);
  // Confirming the team after an earlier restore says nothing of this one.
  await tx.sql
    .delete(outboxItems)
    .where(eq(outboxItems.table, restorationType.table));
  // The old epoch's counts say nothing of what the restored server has since been sent.
  await tx.sql.update(recordRows).set({ seq: 0 });
  await tx.sql
    .update(outboxItems)
    .set({ resentFrom: known })
    .where(isNull(outboxItems.resentFrom));
  await tx.sql.update(outboxItems).set(NOT_YET_TRIED).where(acknowledged);
  await tx.sql
    .update(ownFiles)
    .set({ ...NOT_YET_TRIED, resent: true })
    .where(and(ne(ownFiles.state, 'draft'), ne(ownFiles.state, 'failed')));
  tx.changed.add('outbox').add('files');
  return true;
}

/** Call it as a pull ends. After a restore, the records that still have no seq are those that the server lacks. */
export async function finishRestore(
  tx: Transaction,
  actor: Actor,
  storage: FileStorage,
) {
  if (await readSetting<boolean>(tx.sql, RESTORING_SETTING)) {
    await settleLostFiles(tx, storage);
    await settleLostConflicts(tx);
    await forgetLostUnlessReadable(tx, actor, storage);
    await writeSetting(tx, RESTORING_SETTING, null);
    tx.changed.add('files');
  }
}
