import {
  chunked,
  erasedProject,
  erasureTime,
  fileType,
  projectType,
  restorationsIn,
  type Project,
} from '@site-records/domain';
import type { ServerContext } from '../context';
import { printKey } from './blobStore';
import { emptyLog } from './database/openDatabase';
import type { LedgerTransaction } from './ledger';

const isDue = (project: Project, now: string) =>
  (erasureTime(project) ?? now) < now;

/** Deletes the project's records, and every row that holds their content. Only their ids are kept. */
async function eraseRecords(tx: LedgerTransaction, project: Project) {
  const { trx, companyId } = tx;
  const inProject = trx
    .selectFrom('records')
    .where('companyId', '=', companyId)
    .where('projectId', '=', project.id);
  await trx
    .insertInto('erasedRecords')
    .columns(['companyId', 'id', 'hasBytes'])
    .expression(
      inProject
        .select(eb => [
          'companyId',
          'id',
          eb.fn
            .max(
              eb
                .case()
                .when('tableName', '=', fileType.table)
                .then(1)
                .else(0)
                .end(),
            )
            .as('hasBytes'),
        ])
        .groupBy(['companyId', 'id']),
    )
    .onConflict(row =>
      row
        .columns(['companyId', 'id'])
        .doUpdateSet(eb => ({ hasBytes: eb.ref('excluded.hasBytes') })),
    )
    .execute();
  // Ids are unique only within a table, so the log is matched by both.
  await trx
    .deleteFrom('changes')
    .where('companyId', '=', companyId)
    .where(eb =>
      eb(
        eb.refTuple('tableName', 'recordId'),
        'in',
        inProject.select(['tableName', 'id']).$asTuple('tableName', 'id'),
      ),
    )
    .execute();
  await trx
    .deleteFrom('records')
    .where('companyId', '=', companyId)
    .where('projectId', '=', project.id)
    .execute();
  const its = { companyId, projectId: project.id };
  await trx
    .deleteFrom('sealChain')
    .where(eb => eb.and(its))
    .execute();
  await trx
    .deleteFrom('reports')
    .where(eb => eb.and(its))
    .execute();
  // A job under way finds its record gone, and clears up after itself.
  await trx
    .deleteFrom('sealJobs')
    .where(eb => eb.and(its))
    .where('draftId', 'is', null)
    .execute();
  tx.put(projectType, erasedProject(project));
  tx.putStamps(projectType.table, project.id, {});
}

/** Bytes go after their records, and are ticked off in batches, so that a crash leaves none behind. */
async function eraseBytes({ db, blobs }: ServerContext) {
  const files = await db
    .selectFrom('erasedRecords')
    .select(['companyId', 'id'])
    .where('hasBytes', '=', 1)
    .execute();
  for (const some of chunked(files, 100)) {
    for (const file of some) {
      await blobs.remove(file);
      await blobs.remove(printKey(file));
    }
    await db
      .updateTable('erasedRecords')
      .set({ hasBytes: 0 })
      .where(eb => eb.or(some.map(file => eb.and(file))))
      .execute();
  }
}

/** Erases each project that has been deleted for longer than it can be restored. */
export async function eraseDueProjects(
  context: ServerContext,
  now = new Date().toISOString(),
): Promise<void> {
  const rows = await context.db
    .selectFrom('records')
    .select('data')
    .where('tableName', '=', projectType.table)
    .execute();
  const projects = rows.map(row => JSON.parse(row.data) as Project);
  for (const { id, companyId } of projects.filter(one => isDue(one, now))) {
    await context.ledger.write(companyId, async tx => {
      // It may have been restored since it was read.
      const project = await tx.get(projectType, id);
      // A backup may predate an undeleting, or be restored to get the project back, so its days start again.
      const restoredAt = (await restorationsIn(tx)).at(-1)?.createdAt;
      if (
        project &&
        isDue(project, now) &&
        (!restoredAt || isDue({ ...project, deletedAt: restoredAt }, now))
      ) {
        await eraseRecords(tx, project);
      }
    });
  }
  await emptyLog(context.db);
  await eraseBytes(context);
}
