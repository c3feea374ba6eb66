import {
  actorOf,
  chunked,
  grouped,
  hasProjectList,
  isStaff,
  memberType,
  projectOf,
  projectType,
  recordKey,
  sameValue,
  shownTo,
  type Member,
  type Project,
  type RecordWrite,
} from '@site-records/domain';
import { installationSetting } from '../storage/database/installation';
import type { Database } from '../storage/database/schema';
import { Ledger, type LedgerTransaction } from '../storage/ledger';
import { assignedProjects, noteProjectAccess } from './projectAccess';
import {
  heldShares,
  replaceShares,
  reshareAll,
  SHARED_TYPES,
  sharesOf,
  type Share,
} from './shares';

const scopeOf = (member?: Member) =>
  member && [member.role, member.allProjects, member.projectIds];

/** Active and archived are alike to access. */
const standingOf = (project?: Project) =>
  ['deleted', 'erased'].find(status => status === project?.status);

const holdersOf = ({ trx, companyId }: LedgerTransaction, projectId: string) =>
  trx
    .selectFrom('projectAccess')
    .select('memberId')
    .where(eb => eb.and({ companyId, projectId, held: 1 }));

async function subcontractorsAmong(
  tx: LedgerTransaction,
  ids: readonly (string | null | undefined)[],
) {
  const found: Member[] = [];
  for (const id of ids) {
    const member = id && (await tx.get(memberType, id));
    if (member && !isStaff(member)) {
      found.push(member);
    }
  }
  return found;
}

/** The members whose projects a write may have changed. */
async function movedBy(tx: LedgerTransaction, { type, record }: RecordWrite) {
  const before = await tx.stored.get(type, record.id);
  if (type === memberType) {
    const same = sameValue(
      scopeOf(before as Member),
      scopeOf(record as Member),
    );
    return same ? [] : [record as Member];
  }
  if (type === projectType) {
    return standingOf(before as Project) === standingOf(record as Project)
      ? []
      : (await tx.list(memberType)).filter(hasProjectList);
  }
  const [from, to] = [before, record].map(one => one && type.assignee?.(one));
  const projectId = projectOf(type, record) ?? '';
  const moved: Member[] = [];
  for (const member of from === to
    ? []
    : await subcontractorsAmong(tx, [from, to])) {
    const unmoved =
      member.id === to
        ? holdersOf(tx, projectId).where('memberId', '=', member.id).limit(1)
        : assignedProjects(tx, member.id)
            .where('projectId', '=', projectId)
            .limit(1);
    if (!(await unmoved.executeTakeFirst())) {
      moved.push(member);
    }
  }
  return moved;
}

/** The subcontractors whom a record is for. */
async function readersOf(tx: LedgerTransaction, { type, record }: RecordWrite) {
  const onlyFor = type.grants?.subcontractor?.onlyFor;
  if (onlyFor) {
    return subcontractorsAmong(tx, [onlyFor(record)]);
  }
  const projectId = projectOf(type, record);
  const ids = projectId
    ? (await holdersOf(tx, projectId).execute()).map(row => row.memberId)
    : (await tx.list(memberType)).map(member => member.id);
  return subcontractorsAmong(tx, ids);
}

async function reshareWritten(tx: LedgerTransaction, writes: RecordWrite[]) {
  const wanted: Share[] = [];
  const changed = new Set<Share>();
  for (const write of writes) {
    const { type, record } = write;
    const before = await tx.stored.get(type, record.id);
    const projectIds = [projectOf(type, record) ?? []].flat();
    for (const member of await readersOf(tx, write)) {
      const actor = { ...actorOf(member), projectIds };
      const shares = await sharesOf(tx, actor, write);
      const [was, now] = [before, record].map(
        one => one && shownTo(actor, type, one),
      );
      if (shares[0] && !sameValue(was, now)) {
        changed.add(shares[0]);
      }
      wanted.push(...shares);
    }
  }
  const had = await heldShares(tx.trx, tx.companyId)
    .where(
      'via',
      'in',
      writes.map(({ type, record }) => recordKey(type.table, record.id)),
    )
    .execute();
  await replaceShares(tx, had, wanted, changed);
}

/** Sends a file or a name again, to those who have it through a record that names it. */
async function resendNamed(tx: LedgerTransaction, writes: RecordWrite[]) {
  const changed: RecordWrite[] = [];
  for (const write of writes) {
    const { type, record } = write;
    const before = await tx.stored.get(type, record.id);
    if (
      !sameValue(before && type.whenNamed?.(before), type.whenNamed?.(record))
    ) {
      changed.push(write);
    }
  }
  const { trx, companyId } = tx;
  for (const [tableName, some] of grouped(changed, one => one.type.table)) {
    await trx
      .updateTable('shares')
      .set({ seq: tx.firstSeq })
      .where(eb => eb.and({ companyId, tableName, held: 1 }))
      .where(
        'id',
        'in',
        some.map(({ record }) => record.id),
      )
      .execute();
  }
}

/** Keeps who reads what up to date, inside each write, so that a pull only looks it up. */
async function followWrites(tx: LedgerTransaction): Promise<void> {
  const writes = tx.writes();
  const shared = writes.filter(({ type }) => SHARED_TYPES.includes(type));
  const moved = new Map<string, Member>();
  for (const write of shared) {
    (await movedBy(tx, write)).forEach(member => moved.set(member.id, member));
  }
  for (const member of moved.values()) {
    await noteProjectAccess(
      tx,
      member,
      await tx.stored.get(memberType, member.id),
    );
    await reshareAll(tx, member);
  }
  for (const some of chunked(shared)) {
    await reshareWritten(tx, some);
  }
  for (const some of chunked(writes.filter(({ type }) => type.whenNamed))) {
    await resendNamed(tx, some);
  }
}

export const openLedger = (db: Database) => new Ledger(db, followWrites);

/** Works out every member's access afresh, if the types that are shared are not those that it was worked out for. */
export async function refreshAccess(db: Database, ledger: Ledger) {
  const name = 'sharedTables';
  const value = SHARED_TYPES.map(type => type.table).join();
  if ((await installationSetting(db, name, '')) === value) {
    return;
  }
  const companies = await db.selectFrom('companies').select('id').execute();
  for (const company of companies) {
    await ledger.write(company.id, async tx => {
      for (const member of (await tx.list(memberType)).filter(hasProjectList)) {
        await noteProjectAccess(tx, member, member);
        await reshareAll(tx, member);
      }
    });
  }
  await db
    .updateTable('installation')
    .set({ value })
    .where('name', '=', name)
    .execute();
}
