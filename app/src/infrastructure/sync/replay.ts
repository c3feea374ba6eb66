import { restorationType } from '@site-records/domain';
import { and, eq, inArray, isNull, lt } from 'drizzle-orm';
import { readSetting, writeSetting } from '../database/settings';
import type { Transaction } from '../database/localDatabase';
import { outboxItems, ownFiles, recordRows } from '../database/schema';
import { storageName } from '../files/fileTransfers';
import type { FileStorage } from '../platform';
import { noteWhatWasIssued } from './afterRestore';
import { holdSteps, releaseSteps } from './heldSteps';
import { settleLostConflicts, settleLostFiles } from './lostByServer';
import { NOT_YET_TRIED } from './outbox';

export const EPOCH_SETTING = 'epoch';

/** Set from when a restore is noticed until all of the restored server's records are here. */
const RESTORING_SETTING = 'restoring';

const KEPT_MS = 30 * 24 * 60 * 60_000;

/** After a restore, queues again all that the server had acknowledged, under the original ids. Says whether it did. */
export async function noteEpoch(
  tx: Transaction,
  epoch: string,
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
  const steps = await noteWhatWasIssued(tx);
  // Confirming the team after an earlier restore says nothing of this one.
  await tx.sql
    .delete(outboxItems)
    .where(eq(outboxItems.table, restorationType.table));
  // The old epoch's counts say nothing of what the restored server has since been sent.
  await tx.sql.update(recordRows).set({ seq: 0 });
  await tx.sql.update(outboxItems).set({ baseSeq: 0 });
  await tx.sql
    .update(outboxItems)
    .set(NOT_YET_TRIED)
    .where(inArray(outboxItems.state, ['sent', 'done']));
  await holdSteps(tx, steps);
  await tx.sql
    .update(ownFiles)
    .set(NOT_YET_TRIED)
    .where(eq(ownFiles.state, 'uploaded'));
  tx.changed.add('outbox').add('files');
  return true;
}

/** Call it as a pull ends. After a restore, the records that still have no seq are those that the server lacks. */
export async function finishRestore(
  tx: Transaction,
  serverNow: number,
  storage: FileStorage,
) {
  if (await readSetting<boolean>(tx.sql, RESTORING_SETTING)) {
    await settleLostFiles(tx, storage);
    await settleLostConflicts(tx);
    await writeSetting(tx, RESTORING_SETTING, null);
    tx.changed.add('files');
  }
  await releaseSteps(tx, serverNow);
}

/** The pull has caught up with everything acknowledged before it began. Says whether there was any. */
export async function finishSentItems(
  tx: Transaction,
  serverNow: number,
): Promise<boolean> {
  const finished = await tx.sql
    .update(outboxItems)
    .set({ state: 'done', doneAt: serverNow })
    .where(eq(outboxItems.state, 'sent'))
    .returning({ id: outboxItems.id });
  return finished.length > 0;
}

/**
 * Forgets what the server has had for 30 days by its own clock, so that a wrong phone clock drops nothing early.
 * Photos leave the device then, and are fetched again when wanted.
 */
export async function pruneAcknowledged(
  tx: Transaction,
  serverNow: number,
  storage: FileStorage,
): Promise<void> {
  const before = serverNow - KEPT_MS;
  await tx.sql
    .update(ownFiles)
    .set({ doneAt: serverNow })
    .where(and(eq(ownFiles.state, 'uploaded'), isNull(ownFiles.doneAt)));
  await tx.sql.delete(outboxItems).where(lt(outboxItems.doneAt, before));
  const old = await tx.sql
    .delete(ownFiles)
    .where(and(eq(ownFiles.state, 'uploaded'), lt(ownFiles.doneAt, before)))
    .returning();
  for (const file of old.filter(({ kind }) => kind === 'photo')) {
    await storage.remove(storageName(file));
  }
}
