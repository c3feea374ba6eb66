import { and, eq, isNull, lt } from 'drizzle-orm';
import type { Transaction } from '../database/localDatabase';
import { outboxItems, ownFiles } from '../database/schema';
import { storageName } from '../files/fileTransfers';
import type { FileStorage } from '../platform';

const KEPT_MS = 30 * 24 * 60 * 60_000;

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
