import { fileType, findRecordType, type PullReply } from '@site-records/domain';
import { and, eq } from 'drizzle-orm';
import { among } from '../database/among';
import type { Transaction } from '../database/localDatabase';
import { outboxItems, recordRows } from '../database/schema';
import { removeFile } from '../files/removeFile';
import type { FileStorage } from '../platform';
import { LocalRecords } from '../records/localRecords';
import { removeRows } from '../records/saveRows';

type Removals = Pick<PullReply, 'removed'> &
  Partial<Pick<PullReply, 'removeAll' | 'removedProjects'>>;

type Key = PullReply['removed'][number];

/** So that the queue can still say what each change was to. */
async function keepTitles(tx: Transaction, gone: readonly Key[]) {
  const ids = new Set(gone.map(key => key.id));
  const { table, recordId, state } = outboxItems;
  // With this the index applies, and the outbox is not walked for each record.
  const anyState = among(state, state.enumValues);
  const changed = await tx.sql
    .selectDistinct({ table, recordId })
    .from(outboxItems);
  for (const one of changed.filter(item => ids.has(item.recordId))) {
    const type = findRecordType(one.table);
    const record =
      type && (await new LocalRecords(tx.sql).get(type, one.recordId));
    if (record) {
      await tx.sql
        .update(outboxItems)
        .set({ title: type.title(record) })
        .where(and(anyState, eq(table, one.table), eq(recordId, one.recordId)));
    }
  }
}

/** Drops what the member may no longer read, with the files fetched for it. Unsent work, and files made on this device, stay. Says whether it dropped any. */
export async function forgetRemoved(
  tx: Transaction,
  { removed, removeAll, removedProjects = [] }: Removals,
  storage: FileStorage,
): Promise<boolean> {
  const whole =
    removeAll || removedProjects.length > 0
      ? await tx.sql
          .select({ table: recordRows.table, id: recordRows.id })
          .from(recordRows)
          .where(
            removeAll
              ? undefined
              : among(recordRows.projectId, removedProjects),
          )
      : [];
  const gone = [...removed, ...whole];
  if (gone.length === 0) {
    return false;
  }
  await keepTitles(tx, gone);
  const held = new LocalRecords(tx.sql);
  for (const { table, id } of gone) {
    const file = table === fileType.table && (await held.get(fileType, id));
    if (file && !(await held.ownFile(id))) {
      await removeFile(storage, file);
    }
  }
  await removeRows(tx, gone);
  return true;
}
