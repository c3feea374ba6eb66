import {
  chunked,
  hasProjectList,
  isStaff,
  actorOf,
  projectType,
  RECORD_TYPES,
  type Actor,
  type Member,
  type Project,
} from '@site-records/domain';
import type { Database } from '../storage/database/schema';
import type { LedgerTransaction } from '../storage/ledger';

const ASSIGNED_TABLES = RECORD_TYPES.filter(type => type.assignee).map(
  type => type.table,
);

/** Each project that a member has gained or lost, and when. */
export const projectAccessOf = (
  db: Database,
  { companyId, memberId }: Pick<Actor, 'companyId' | 'memberId'>,
) =>
  db
    .selectFrom('projectAccess')
    .select(['projectId', 'held', 'seq'])
    .where(eb => eb.and({ companyId, memberId }))
    .execute();

/** A member as the policy is to see them now. */
export async function currentActor(
  db: Database,
  member: Member,
): Promise<Actor> {
  const actor = actorOf(member);
  if (!hasProjectList(member)) {
    return actor;
  }
  const held = (await projectAccessOf(db, actor)).filter(row => row.held);
  return { ...actor, projectIds: held.map(row => row.projectId) };
}

/** The projects of the records that are assigned to a member. */
export const assignedProjects = (
  { trx, companyId }: LedgerTransaction,
  assigneeId: string,
) =>
  trx
    .selectFrom('records')
    .select('projectId')
    .where(eb => eb.and({ companyId, assigneeId }))
    .where('tableName', 'in', ASSIGNED_TABLES);

async function reachedBy(
  tx: LedgerTransaction,
  member: Member,
  projects: Project[],
) {
  if (!hasProjectList(member)) {
    return projects;
  }
  const assigned = isStaff(member)
    ? []
    : await assignedProjects(tx, member.id).distinct().execute();
  const given = new Set([
    ...member.projectIds,
    ...assigned.map(row => row.projectId),
  ]);
  // Everyone hears of an erasure, so that every device forgets the project.
  return projects.filter(
    ({ id, status }) =>
      status === 'erased' ||
      (given.has(id) && (isStaff(member) || status !== 'deleted')),
  );
}

/** Notes the projects that a member has gained or lost. `before` is their record as their devices last knew it. */
export async function noteProjectAccess(
  tx: LedgerTransaction,
  member: Member,
  before: Member | undefined,
): Promise<void> {
  const hadAll = before !== undefined && !hasProjectList(before);
  if (!hasProjectList(member) && (hadAll || !before)) {
    return;
  }
  const { trx, companyId } = tx;
  const own = { companyId, memberId: member.id };
  const projects = await tx.list(projectType);
  const reached = new Set(await reachedBy(tx, member, projects));
  const noted = new Map(
    (await projectAccessOf(trx, own)).map(row => [row.projectId, row.held]),
  );
  const rows = projects.flatMap(project => {
    const held = Number(reached.has(project));
    const row = { ...own, projectId: project.id, held };
    const was = noted.get(project.id);
    if (held !== (was ?? Number(hadAll))) {
      return [{ ...row, seq: tx.nextSeq() }];
    }
    // Kept from when they had every project, so there is nothing to send.
    return held && was === undefined ? [{ ...row, seq: 0 }] : [];
  });
  for (const some of chunked(rows)) {
    await trx
      .insertInto('projectAccess')
      .values(some)
      .onConflict(row =>
        row.columns(['companyId', 'memberId', 'projectId']).doUpdateSet(eb => ({
          held: eb.ref('excluded.held'),
          seq: eb.ref('excluded.seq'),
        })),
      )
      .execute();
  }
}
