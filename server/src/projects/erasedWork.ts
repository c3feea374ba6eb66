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
import type { LedgerEntry, LedgerWatcher } from '../ledger/ledger';

const erasedIn = ({ trx, companyId }: LedgerEntry) =>
  trx
    .selectFrom('erasedRecords')
    .select('id')
    .where('companyId', '=', companyId)
    .limit(1);

/** Most companies have erased nothing, and one query a push finds that out. */
const anyErased = new WeakMap<LedgerEntry, boolean>();

async function isErased(
  entry: LedgerEntry,
  ids: string[],
  ownMark: (id: string) => string,
): Promise<boolean> {
  if (!anyErased.has(entry)) {
    anyErased.set(entry, !!(await erasedIn(entry).executeTakeFirst()));
  }
  for (const some of anyErased.get(entry)
    ? chunked([...ids, ...ids.map(ownMark)])
    : []) {
    if (await erasedIn(entry).where('id', 'in', some).executeTakeFirst()) {
      return true;
    }
  }
  return false;
}

/** Refuses a change to, or under, an erased project. Otherwise it would wait for ever for records that are gone. */
export async function refuseErasedWork(
  entry: LedgerEntry,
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
  if (!(await isErased(entry, ids, ownMark))) {
    return;
  }
  if (!(await entry.get(type, recordId))) {
    // The device may have queued more work under this record. The mark is the sender's own, so it blocks nobody else.
    await entry.trx
      .insertInto('erasedRecords')
      .values({
        companyId: entry.companyId,
        id: ownMark(recordId),
        hasBytes: 0,
      })
      .onConflict(row => row.doNothing())
      .execute();
  }
  throw refuse.projectErased();
}

/** Stops any other write, such as an upload or a seal, from putting something back. */
export const keepErasedProjectsEmpty: LedgerWatcher = async (writes, entry) => {
  const projectIds = new Set(
    writes
      .filter(({ type }) => type !== projectType)
      .map(({ type, record }) => indexKeys(type, record).projectId),
  );
  for (const id of projectIds) {
    if (id && (await entry.get(projectType, id))?.status === 'erased') {
      throw refuse.projectErased();
    }
  }
};
