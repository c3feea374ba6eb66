import {
  conflictType,
  fileType,
  isStaff,
  may,
  RECORD_TYPES,
  sealType,
  type Actor,
  type RecordType,
  type SiteRecord,
} from '@site-records/domain';
import { and, eq } from 'drizzle-orm';
import type { Transaction } from '../database/localDatabase';
import { ownFiles, recordRows } from '../database/schema';
import { storageName } from '../files/fileTransfers';
import type { FileStorage } from '../platform';
import { localActor } from '../records/localActor';
import { LocalRecords } from '../records/localRecords';
import { saveServerRows } from '../records/saveRows';
import { forgetRemoved } from './forgetRemoved';
import { NOT_YET_TRIED } from './outbox';

async function lostByServer<R extends SiteRecord>(
  tx: Transaction,
  type: RecordType<R>,
) {
  const rows = await tx.sql
    .select({ server: recordRows.server })
    .from(recordRows)
    .where(and(eq(recordRows.table, type.table), eq(recordRows.seq, 0)));
  return rows.flatMap(({ server }) =>
    server ? [JSON.parse(server) as R] : [],
  );
}

async function markLost<R extends SiteRecord>(
  tx: Transaction,
  type: RecordType<R>,
  mark: Partial<R>,
) {
  const { table } = type;
  const lost = await lostByServer(tx, type);
  await saveServerRows(
    tx,
    lost.map(one => ({ table, id: one.id, seq: 0, data: { ...one, ...mark } })),
  );
  return lost;
}

/**
 * The server cannot take away a record that it lacks. So the device keeps only those that it would lose
 * with their project: none of a subcontractor's, who is sent each again as it comes back.
 */
export async function forgetLostUnlessReadable(
  tx: Transaction,
  signedIn: Actor,
  storage: FileStorage,
): Promise<void> {
  const actor = await localActor(new LocalRecords(tx.sql), signedIn);
  const removed = [];
  for (const type of RECORD_TYPES) {
    for (const record of await lostByServer(tx, type)) {
      if (!isStaff(actor) || !may(actor, 'read', type, record)) {
        removed.push({ table: type.table, id: record.id });
      }
    }
  }
  await forgetRemoved(tx, { removed }, storage);
}

/** Nobody could settle a conflict that the server lacks. Its values stay here, and resent work that still clashes is flagged anew. */
export const settleLostConflicts = (tx: Transaction) =>
  markLost(tx, conflictType, { status: 'settled' });

/**
 * Marks the files that the server has lost, so that nothing waits to download them, and
 * queues the sealed PDFs among them that are held here. Being untried, these go before resent photos.
 */
export async function settleLostFiles(
  tx: Transaction,
  storage: FileStorage,
): Promise<void> {
  const files = await markLost(tx, fileType, { uploaded: false });
  const seals = await lostByServer(tx, sealType);
  const sealedIds = new Set(seals.map(seal => seal.pdfId));
  for (const file of files) {
    const { id, projectId, kind, size, sha256, createdAt } = file;
    if (sealedIds.has(id) && (await storage.uriOf(storageName(file)))) {
      await tx.sql
        .insert(ownFiles)
        .values({
          id,
          projectId,
          kind,
          size,
          sha256,
          createdAt,
          resent: true,
          ...NOT_YET_TRIED,
        })
        .onConflictDoUpdate({ target: ownFiles.id, set: { attempts: 0 } });
    }
  }
}
