import { newId } from '@site-records/domain';
import type { Database, Tables } from '../storage/database/schema';

/** A job that this process has taken up. */
export type Job = Tables['sealJobs'] & { draftId: string };

/** A process that dies holds its job up for no longer than this. */
export const LEASE_MS = 6000;

const LONGEST_BACK_OFF_MS = 10 * 60_000;

const fromNow = (ms: number) => new Date(Date.now() + ms).toISOString();

/**
 * Takes the job that has been due longest, in a project where none is running.
 * `abandonedId` is the draft of an attempt that never finished.
 */
export async function claimJob(
  db: Database,
): Promise<{ job: Job; abandonedId: string | null } | undefined> {
  const now = fromNow(0);
  const due = await db
    .selectFrom('sealJobs as job')
    .selectAll()
    .where('dueAt', '<=', now)
    .where(({ not, exists, selectFrom }) =>
      not(
        exists(
          selectFrom('sealJobs as other')
            .select('other.recordId')
            .whereRef('other.projectId', '=', 'job.projectId')
            .whereRef('other.companyId', '=', 'job.companyId')
            .where('other.draftId', 'is not', null)
            .where('other.dueAt', '>', now),
        ),
      ),
    )
    .orderBy('dueAt')
    .limit(1)
    .executeTakeFirst();
  if (!due) {
    return undefined;
  }
  const lease = { draftId: newId(), dueAt: fromNow(LEASE_MS) };
  const { numUpdatedRows } = await db
    .updateTable('sealJobs')
    .set(lease)
    .where('companyId', '=', due.companyId)
    .where('recordId', '=', due.recordId)
    .where('tableName', '=', due.tableName)
    .where('dueAt', '=', due.dueAt)
    .where('draftId', due.draftId ? '=' : 'is', due.draftId)
    .executeTakeFirst();
  return numUpdatedRows > 0
    ? { job: { ...due, ...lease }, abandonedId: due.draftId }
    : claimJob(db);
}

/** Does nothing if another attempt has taken the job over. */
async function amend(
  db: Database,
  { companyId, recordId, draftId }: Job,
  change: Partial<Tables['sealJobs']>,
): Promise<void> {
  await db
    .updateTable('sealJobs')
    .set(change)
    .where(eb => eb.and({ companyId, recordId, draftId }))
    .execute();
}

export const renewLease = (db: Database, job: Job) =>
  amend(db, job, { dueAt: fromNow(LEASE_MS) });

export const releaseJob = (db: Database, job: Job) =>
  amend(db, job, { draftId: null, dueAt: fromNow(0) });

/** Until this file uploads, or this record is sealed. */
export const waitFor = (db: Database, job: Job, id: string) =>
  amend(db, job, { draftId: null, dueAt: null, waitingFor: id });

const backedOff = ({ failures }: Job) => ({
  draftId: null,
  dueAt: fromNow(Math.min(2000 * 2 ** failures, LONGEST_BACK_OFF_MS)),
  failures: failures + 1,
});

export const retryLater = (db: Database, job: Job, damagedIds: string[]) =>
  amend(db, job, { ...backedOff(job), damagedIds: JSON.stringify(damagedIds) });

/** Tries again later, or as soon as this record is signed. */
export const waitForRecord = (db: Database, job: Job, recordId: string) =>
  amend(db, job, { ...backedOff(job), waitingFor: recordId });

/** Says whether this attempt still held the job. */
export async function finishJob(
  db: Database,
  { companyId, recordId, draftId }: Job,
): Promise<boolean> {
  const { numDeletedRows } = await db
    .deleteFrom('sealJobs')
    .where(eb => eb.and({ companyId, recordId, draftId }))
    .executeTakeFirst();
  return numDeletedRows > 0;
}
