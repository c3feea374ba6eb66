import { findRecordType, linksOf, newId } from '@site-records/domain';
import { and, eq, inArray, like } from 'drizzle-orm';
import type { Transaction } from '../database/localDatabase';
import { outboxItems, ownFiles } from '../database/schema';
import type { Device } from '../di/device';
import { storageName } from '../files/fileTransfers';
import { renewIdentity } from './deviceIdentity';
import { NOT_YET_TRIED, UNSENT, type OutboxRow } from './outbox';
import { reapplyOutbox } from './reapplyOutbox';

function filesOf({ table, payload }: OutboxRow): string[] {
  const fields = findRecordType(table)?.fields ?? {};
  return linksOf(fields, JSON.parse(payload)).files.map(file => file.id);
}

const isMentioned = async ({ sql }: Transaction, fileId: string) =>
  (await sql.$count(outboxItems, like(outboxItems.payload, `%${fileId}%`))) > 0;

/** Queues again each refused change to the same record as this one, so that they keep their order. */
async function requeueRefused(tx: Transaction, id: string) {
  const { recordId, position } = outboxItems;
  const its = tx.sql
    .select({ recordId })
    .from(outboxItems)
    .where(eq(outboxItems.id, id));
  const changes = await tx.sql
    .select()
    .from(outboxItems)
    .where(inArray(recordId, its))
    .orderBy(position);
  const refused = changes.filter(({ state }) => state === 'failed');
  for (const change of refused) {
    // The server would answer the old id with its first refusal.
    await tx.sql
      .update(outboxItems)
      .set({ ...NOT_YET_TRIED, id: newId() })
      .where(eq(position, change.position));
  }
  const [first] = refused;
  const taken = changes.filter(
    ({ state }) => state === 'sent' || state === 'done',
  );
  // One device's changes never conflict, so these would replace its later work unseen.
  if (first && taken.some(one => one.position > first.position)) {
    await renewIdentity(tx);
  }
  return refused;
}

/** Sends a refused change, with its files, or a refused file, again. */
export async function retryEntry({ db, account, sync }: Device, id: string) {
  await db.write(async tx => {
    const items = await requeueRefused(tx, id);
    const fileIds = [id, ...items.flatMap(filesOf)];
    await tx.sql
      .update(ownFiles)
      .set(NOT_YET_TRIED)
      .where(and(inArray(ownFiles.id, fileIds), eq(ownFiles.state, 'failed')));
    await reapplyOutbox(tx, account);
    tx.changed.add('outbox').add('files');
  });
  await sync.syncNow();
}

/** Drops a file, or a change with the unsent files that only it used. */
export async function discardEntry(
  { db, account, storage }: Device,
  id: string,
) {
  const dropped = await db.write(async tx => {
    const items = await tx.sql
      .delete(outboxItems)
      .where(and(eq(outboxItems.id, id), inArray(outboxItems.state, UNSENT)))
      .returning();
    const fileIds = [id];
    for (const fileId of items.flatMap(filesOf)) {
      if (!(await isMentioned(tx, fileId))) {
        fileIds.push(fileId);
      }
    }
    await reapplyOutbox(tx, account);
    tx.changed.add('outbox').add('files');
    return tx.sql
      .delete(ownFiles)
      .where(
        and(inArray(ownFiles.id, fileIds), inArray(ownFiles.state, UNSENT)),
      )
      .returning();
  });
  for (const file of dropped) {
    await storage.remove(storageName(file));
  }
}
