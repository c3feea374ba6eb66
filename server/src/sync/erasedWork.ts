import {
  chunked,
  derivedId,
  findRecordType,
  indexKeys,
  isId,
  linksOf,
  projectType,
  refuse,
  type Actor,
  type Change,
} from '@site-records/domain';
import type { LedgerTransaction, LedgerWatcher } from '../storage/ledger';

const erasedIn = ({ trx, companyId }: LedgerTransaction) =>
  trx
    .selectFrom('erasedRecords')
    .select('id')
    .where('companyId', '=', companyId)
    .limit(1);

/** Most companies have erased nothing, and one query a push finds that out. */
const anyErased = new WeakMap<LedgerTransaction, boolean>();

async function isErased(
  tx: LedgerTransaction,
  ids: string[],
  ownMark: (id: string) => string,
): Promise<boolean> {
  if (!anyErased.has(tx)) {
    anyErased.set(tx, !!(await erasedIn(tx).executeTakeFirst()));
  }
  for (const some of anyErased.get(tx)
    ? chunked([...ids, ...ids.map(ownMark)])
    : []) {
    if (await erasedIn(tx).where('id', 'in', some).executeTakeFirst()) {
      return true;
    }
  }
  return false;
}

/** Refuses a change to, or under, an erased project. Otherwise it would wait for ever for records that are gone. */
export async function refuseErasedWork(
  tx: LedgerTransaction,
  { table, recordId, payload }: Change,
  { memberId }: Actor,
): Promise<void> {
  const type = findRecordType(table);
  if (!type || !(type === projectType || 'projectId' in type.fields)) {
    return;
  }
  const linked = linksOf(type.fields, payload).records.map(link => link.id);
  // No database takes every string as a parameter, and these are not validated yet.
  const ids = [recordId, ...linked.filter(isId)];
  const ownMark = (id: string) => derivedId(memberId, id);
  if (!(await isErased(tx, ids, ownMark))) {
    return;
  }
  if (!(await tx.get(type, recordId))) {
    // The device may have queued more work under this record. The mark is the sender's own, so it blocks nobody else.
    await tx.trx
      .insertInto('erasedRecords')
      .values({
        companyId: tx.companyId,
        id: ownMark(recordId),
        hasBytes: 0,
      })
      .onConflict(row => row.doNothing())
      .execute();
  }
  throw refuse.projectErased();
}

/** Stops any other write, such as an upload or a seal, from putting something back. */
export const keepErasedProjectsEmpty: LedgerWatcher = async (writes, tx) => {
  const projectIds = new Set(
    writes
      .filter(({ type }) => type !== projectType)
      .map(({ type, record }) => indexKeys(type, record).projectId),
  );
  for (const id of projectIds) {
    if (id && (await tx.get(projectType, id))?.status === 'erased') {
      throw refuse.projectErased();
    }
  }
};
