import { randomUUID } from 'node:crypto';
import { restorationType } from '@site-records/domain';
import { apiClient } from './apiClient';
import { CREATED_TABLES, creationOf, furnishedJob } from './furnishedJob';
import { sealOf } from './sealing';

/** Makes one record of each table in a job, and returns their ids by table. */
async function fill(admin, job) {
  const ids = {};
  for (const table of CREATED_TABLES) {
    const { payload, recordId } = creationOf(table, job);
    ids[table] = await admin.create(table, payload, recordId);
  }
  const { seal } = await sealOf(admin, ids.diarySignoff);
  return { ...job, ids: { ...ids, seal: seal.id } };
}

/**
 * A company with records in every table, and a caller in each role. The subcontractor has a defect in `job`, and nothing in `otherJob`.
 * `limited` is a member with only `job`. `elsewhere` and `otherSubcontractor` have only `otherJob`.
 */
export async function everyRole(server) {
  const admin = await server.newCompany();
  const callers = {
    admin,
    member: await server.newMember(admin, 'member'),
    subcontractor: await server.newMember(admin, 'subcontractor'),
    removed: await server.newMember(admin, 'admin'),
    outsider: await server.newCompany(),
    newcomer: await server.signIn(`${randomUUID()}@example.com`),
    nobody: apiClient(server.url),
  };
  await admin.update('member', callers.removed.member.id, {
    status: 'removed',
  });
  const job = await fill(
    admin,
    await furnishedJob(admin, callers.subcontractor.member.id),
  );
  const otherJob = await fill(admin, await furnishedJob(admin));
  const only = ({ projectId }) => ({
    allProjects: false,
    projectIds: [projectId],
  });
  Object.assign(callers, {
    limited: await server.newMember(admin, 'member', only(job)),
    elsewhere: await server.newMember(admin, 'member', only(otherJob)),
    otherSubcontractor: await server.newMember(
      admin,
      'subcontractor',
      only(otherJob),
    ),
  });

  await admin.update('diaryDay', job.ids.diaryDay, { weather: 'Rain' });
  await callers.member.update('diaryDay', job.ids.diaryDay, {
    weather: 'Fine',
  });
  const { id: createdBy, companyId, createdAt } = admin.member;
  /** Gives the company the record that a restore leaves. */
  const markRestored = () =>
    server.context.ledger.write(companyId, async tx =>
      tx.put(restorationType, {
        id: randomUUID(),
        companyId,
        createdBy,
        createdAt,
        backupAt: createdAt,
        sealsKept: {},
        status: 'confirmed',
      }),
    );
  return { callers, job, otherJob, markRestored };
}
