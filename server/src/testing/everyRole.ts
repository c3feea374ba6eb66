import { randomUUID } from 'node:crypto';
import {
  imposeAnswer,
  restorationType,
  stageCheckId,
} from '@site-records/domain';
import { apiClient } from './apiClient';
import { CREATED_TABLES, creationOf, furnishedJob } from './furnishedJob';
import { photoBytes, signatureBytes } from './sampleJob';
import { sealOf } from './sealing';

/** Makes one record of each table in a job, and returns their ids by table. */
async function fill(server, admin, job) {
  const ids = {};
  for (const table of CREATED_TABLES) {
    const { payload, recordId } = creationOf(table, job);
    ids[table] = await admin.create(table, payload, recordId);
  }
  const { seal } = await sealOf(admin, ids.diarySignoff);
  const request = await admin.one('releaseRequest', ids.releaseRequest);
  await server.context.ledger.write(request.companyId, async tx => {
    const answer = {
      at: request.createdAt,
      name: request.name,
      note: 'Tie it',
    };
    await imposeAnswer(request, answer, { reader: tx, put: tx.put.bind(tx) });
    ids.releaseCondition = tx.writes()[0].record.id;
  });
  await admin.create('dispatch', {
    ...creationOf('dispatch', job).payload,
    letterId: null,
    signoffId: ids.diarySignoff,
  });
  const copies = await admin.all('clientCopy');
  await sealOf(
    admin,
    copies.find(one => one.signoffId === ids.diarySignoff).id,
  );
  return { ...job, ids: { ...ids, seal: seal.id } };
}

/** Gives a subcontractor an ITP of their own, whose first stage they submit with a photo. */
async function assign(admin, subcontractor, { projectId, templateId }) {
  const memberId = subcontractor.member.id;
  const itpId = await admin.create('itp', {
    projectId,
    templateId,
    location: 'Lot 9',
    assigneeMemberId: memberId,
  });
  const upload = async (kind, bytes) =>
    (await subcontractor.upload(projectId, kind, await bytes)).id;
  const photoId = await upload('photo', photoBytes());
  const signatureImageId = await upload('signature', signatureBytes());
  const checkId = await subcontractor.create(
    'stageCheck',
    {
      itpId,
      stageId: 'set-out',
      memberId,
      results: [
        { itemId: 'grid', outcome: 'pass', photoIds: [photoId] },
        { itemId: 'levels', outcome: 'pass' },
      ],
      submissions: [
        { id: 'a', signerName: 'Sample Foreman', signatureImageId },
      ],
    },
    stageCheckId(itpId, 'set-out', memberId),
  );
  return { itpId, checkId, photoId, signatureImageId };
}

/**
 * A company with records in every table, and a caller in each role. The subcontractor has a defect in `job`, and nothing in `otherJob`.
 * `limited` is a member with only `job`. `elsewhere` and `otherSubcontractor` have only `otherJob`. `assigned` has one ITP in `job`.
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
    server,
    admin,
    await furnishedJob(admin, callers.subcontractor.member.id),
  );
  const otherJob = await fill(server, admin, await furnishedJob(admin));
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

  const assigned = await server.newMember(admin, 'subcontractor');
  const assignment = await assign(admin, assigned, job);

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
  return { callers, assigned, assignment, job, otherJob, markRestored };
}
