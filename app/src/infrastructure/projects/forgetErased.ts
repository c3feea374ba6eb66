import {
  asBag,
  chunked,
  fileType,
  projectType,
  type PulledRecord,
  type SiteFile,
} from '@site-records/domain';
import { and, eq, inArray, ne } from 'drizzle-orm';
import type { Transaction } from '../database/localDatabase';
import { outboxItems, ownFiles, recordRows } from '../database/schema';
import { removeFile } from '../files/removeFile';
import type { FileStorage } from '../platform';
import { LocalRecords } from '../records/localRecords';
import { removeRows } from '../records/saveRows';

const ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Every id that unsent work mentions. Its files stay, so that the work can still be shared. */
async function idsInUnsentWork({ sql }: Transaction) {
  const unsent = await sql
    .select({ payload: outboxItems.payload })
    .from(outboxItems)
    .where(inArray(outboxItems.state, ['pending', 'failed']));
  return new Set(unsent.flatMap(({ payload }) => payload.match(ID) ?? []));
}

async function forgetFiles(
  tx: Transaction,
  projectId: string,
  storage: FileStorage,
) {
  const own = await tx.sql
    .select()
    .from(ownFiles)
    .where(eq(ownFiles.projectId, projectId));
  const kept = await idsInUnsentWork(tx);
  own
    .filter(({ state }) => state === 'pending' || state === 'failed')
    .forEach(({ id }) => kept.add(id));
  const known: Pick<SiteFile, 'id' | 'kind'>[] = [
    ...own,
    ...(await new LocalRecords(tx.sql).list(fileType, { projectId })),
  ];
  const gone = known.filter(({ id }) => !kept.has(id));
  for (const file of gone) {
    await removeFile(storage, file);
  }
  for (const ids of chunked(gone.map(file => file.id))) {
    await tx.sql.delete(ownFiles).where(inArray(ownFiles.id, ids));
    tx.changed.add('files');
  }
}

async function forgetRecords(tx: Transaction, projectId: string) {
  const rows = await tx.sql
    .select({ table: recordRows.table, id: recordRows.id })
    .from(recordRows)
    .where(
      and(
        eq(recordRows.projectId, projectId),
        ne(recordRows.table, projectType.table),
      ),
    );
  await removeRows(tx, rows);
  for (const ids of chunked([projectId, ...rows.map(row => row.id)])) {
    await tx.sql
      .delete(outboxItems)
      .where(
        and(
          inArray(outboxItems.state, ['sent', 'done']),
          inArray(outboxItems.recordId, ids),
        ),
      );
  }
}

/** Drops the device's copy of each project that the server has erased. Unsent work stays. */
export async function forgetErasedProjects(
  tx: Transaction,
  pulled: readonly PulledRecord[],
  storage: FileStorage,
): Promise<void> {
  for (const { table, id, data } of pulled) {
    if (table === projectType.table && asBag(data).status === 'erased') {
      await forgetFiles(tx, id, storage);
      await forgetRecords(tx, id);
    }
  }
}
