import {
  chunked,
  isStaff,
  namedBy,
  parseRecord,
  projectOf,
  projectType,
  RECORD_TYPES,
  recordKey,
  recordTypeOf,
  shownTo,
  type Actor,
  type Member,
  type RecordWrite,
} from '@site-records/domain';
import type { Database, Tables } from '../storage/database/schema';
import type { LedgerTransaction } from '../storage/ledger';
import { currentActor } from './projectAccess';

// Staff's records are found by project. A subcontractor's are scattered, so each is listed for them as it is written.

export type Share = Pick<
  Tables['shares'],
  'memberId' | 'tableName' | 'id' | 'via'
>;

const shareKey = ({ memberId, tableName, id, via }: Share) =>
  `${memberId} ${tableName} ${id} ${via}`;

export const SHARED_TYPES = RECORD_TYPES.filter(
  type => type.grants?.subcontractor?.reads,
);

export const heldShares = (db: Database, companyId: string) =>
  db
    .selectFrom('shares')
    .select(['memberId', 'tableName', 'id', 'via'])
    .where(eb => eb.and({ companyId, held: 1 }));

/** What one record gives a subcontractor: itself, and the files and people that it names. */
export async function sharesOf(
  tx: LedgerTransaction,
  actor: Actor,
  { type, record }: RecordWrite,
): Promise<Share[]> {
  const part = shownTo(actor, type, record);
  const projectId = projectOf(type, record);
  const project = projectId && (await tx.get(projectType, projectId));
  if (!part || (project && project.status === 'deleted')) {
    return [];
  }
  const via = recordKey(type.table, record.id);
  return [{ table: type.table, id: record.id }, ...namedBy(type, part)].map(
    ({ table, id }) => ({
      memberId: actor.memberId,
      tableName: table,
      id,
      via,
    }),
  );
}

/** Gives each of `wanted` that is new or `changed`, and takes back the rest of `had`. */
export async function replaceShares(
  tx: LedgerTransaction,
  had: readonly Share[],
  wanted: readonly Share[],
  changed: ReadonlySet<Share> = new Set(),
): Promise<void> {
  const { trx, companyId } = tx;
  const left = new Map(had.map(share => [shareKey(share), share]));
  const seen = new Set<string>();
  const given = wanted.filter(share => {
    const key = shareKey(share);
    return (
      !seen.has(key) &&
      seen.add(key) &&
      (!left.delete(key) || changed.has(share))
    );
  });
  const rows = [
    ...[...left.values()].map(share => ({ ...share, held: 0 })),
    ...given.map(share => ({ ...share, held: 1 })),
  ].map(row => ({ ...row, companyId, seq: tx.nextSeq() }));
  for (const some of chunked(rows)) {
    await trx
      .insertInto('shares')
      .values(some)
      .onConflict(row =>
        row
          .columns(['companyId', 'id', 'tableName', 'memberId', 'via'])
          .doUpdateSet(eb => ({
            held: eb.ref('excluded.held'),
            seq: eb.ref('excluded.seq'),
          })),
      )
      .execute();
  }
}

/** The records that the declarations may give a subcontractor: those only for them, and those of their projects. */
async function candidatesFor(tx: LedgerTransaction, actor: Actor) {
  const own = await tx.trx
    .selectFrom('records')
    .select(['tableName', 'data'])
    .where('companyId', '=', tx.companyId)
    .where('assigneeId', '=', actor.memberId)
    .execute();
  const found: RecordWrite[] = own.map(({ tableName, data }) => {
    const type = recordTypeOf(tableName);
    return { type, record: parseRecord(type, data) };
  });
  for (const type of SHARED_TYPES) {
    const places = 'projectId' in type.fields ? actor.projectIds : [undefined];
    for (const projectId of type.grants?.subcontractor?.onlyFor
      ? []
      : (places ?? [])) {
      for (const record of await tx.list(type, {
        projectId,
        withdrawn: 'also',
      })) {
        found.push({ type, record });
      }
    }
  }
  return found;
}

/** Works out afresh all that is shared with one member. */
export async function reshareAll(tx: LedgerTransaction, member: Member) {
  const actor = await currentActor(tx.trx, member);
  const wanted: Share[] = [];
  for (const one of isStaff(actor) ? [] : await candidatesFor(tx, actor)) {
    wanted.push(...(await sharesOf(tx, actor, one)));
  }
  const had = await heldShares(tx.trx, tx.companyId)
    .where('memberId', '=', member.id)
    .execute();
  await replaceShares(tx, had, wanted);
}

/** Whether a record is shared with a member or, with `held` 0, was taken from them, and when that last changed. */
export const findShare = (
  db: Database,
  { companyId, memberId }: Actor,
  tableName: string,
  id: string,
) =>
  db
    .selectFrom('shares')
    .select(['held', 'seq'])
    .where(eb => eb.and({ companyId, memberId, tableName, id }))
    .orderBy('held', 'desc')
    .executeTakeFirst();
