import { fileType, type PullReply } from '@site-records/domain';
import type { Transaction } from '../database/localDatabase';
import { recordRows } from '../database/schema';
import { removeFile } from '../files/removeFile';
import type { FileStorage } from '../platform';
import { LocalRecords } from '../records/localRecords';
import { removeRows } from '../records/saveRows';

/** Drops what the member may no longer read, with the files fetched for it. Files made on this device stay. */
export async function forgetRemoved(
  tx: Transaction,
  { removed, removeAll }: Pick<PullReply, 'removed' | 'removeAll'>,
  storage: FileStorage,
): Promise<void> {
  const gone = removeAll
    ? await tx.sql
        .select({ table: recordRows.table, id: recordRows.id })
        .from(recordRows)
    : removed;
  const held = new LocalRecords(tx.sql);
  for (const { table, id } of gone) {
    const file = table === fileType.table && (await held.get(fileType, id));
    if (file && !(await held.ownFile(id))) {
      await removeFile(storage, file);
    }
  }
  await removeRows(tx, gone);
}
