import {
  conflictType,
  fileType,
  rfiType,
  sealType,
  type Bag,
  type RecordType,
  type SiteRecord,
} from '@site-records/domain';
import { and, eq, inArray, like, not, or, sql, type SQL } from 'drizzle-orm';
import type { Transaction } from '../database/localDatabase';
import { outboxItems, ownFiles, recordRows } from '../database/schema';
import { vaultName } from '../files/fileTransfers';
import type { FileVault } from '../platform';
import { LocalRecords } from '../records/localRecords';
import { saveServerRows } from '../records/saveRows';
import { itemsOf, stepsIn, type HeldStep } from './heldSteps';
import { AFRESH } from './outbox';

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
    parentKey: String(signed.id),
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
    } else if (held.history) {
      steps.push(...(await stepsIn(tx, one, held)));
    }
  }
  return steps;
}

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

/**
 * Marks the files that the server has lost, so that nothing waits to download them, and
 * queues the sealed PDFs among them that are held here. Being untried, these go before resent photos.
 */
export async function settleLostFiles(
  tx: Transaction,
  vault: FileVault,
): Promise<void> {
  const files = await lostByServer(tx, fileType);
  await saveServerRows(
    tx,
    files.map(file => ({
      table: fileType.table,
      id: file.id,
      seq: 0,
      data: { ...file, uploaded: false },
    })),
  );
  const seals = await lostByServer(tx, sealType);
  const sealedIds = new Set(seals.map(seal => seal.pdfId));
  for (const file of files) {
    const { id, projectId, kind, size, sha256, createdAt } = file;
    if (sealedIds.has(id) && (await vault.uriOf(vaultName(file)))) {
      await tx.sql
        .insert(ownFiles)
        .values({ id, projectId, kind, size, sha256, createdAt, ...AFRESH })
        .onConflictDoUpdate({ target: ownFiles.id, set: { attempts: 0 } });
    }
  }
}
