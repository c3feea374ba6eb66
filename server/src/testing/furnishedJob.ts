import { randomUUID } from 'node:crypto';
import { recordTypeOf, stageResultId } from '@site-records/domain';
import { STRENGTH } from '../../../domain/src/testing/samplePlans';
import { EVERY_TABLE } from './everyTable';
import { photoBytes, sampleJob, signatureBytes } from './sampleJob';

/** An ITP whose one stage is signed with its result awaited. */
async function awaitingItp(admin, projectId) {
  const templateId = await admin.create('itpTemplate', {
    name: 'Cores',
    stages: [{ id: 'cores', title: 'Cores', items: [STRENGTH] }],
  });
  const location = 'Lot 9';
  const itpId = await admin.create('itp', { projectId, templateId, location });
  await admin.update('itpStageResult', stageResultId(itpId, 'cores'), {
    itpId,
    stageId: 'cores',
    locked: true,
    signerName: 'Sample Supervisor',
    signedAt: '2026-03-01T09:05:00+11:00',
    signatureImageId: randomUUID(),
  });
  return itpId;
}

/** A sample job with all that the rows' payloads refer to. Its defects go to `assigneeId`. */
export async function furnishedJob(admin, assigneeId = null) {
  const job = await sampleJob(admin);
  const upload = async (kind, bytes) =>
    (await admin.upload(job.projectId, kind, await bytes)).id;
  const inductionId = await admin.create(
    'induction',
    EVERY_TABLE.induction.create(job),
  );
  const wordings = await admin.all('inductionWording');
  const create = (table, more) =>
    admin.create(table, EVERY_TABLE[table].create({ ...job, ...more }));
  const eventId = await create('delayEvent');
  return {
    ...job,
    eventId,
    letterId: await create('letter', { eventId }),
    assigneeId,
    inductionId,
    testedItpId: await awaitingItp(admin, job.projectId),
    wordingId: wordings.find(one => one.projectId === job.projectId).id,
    photoId: await upload('photo', photoBytes()),
    signatureId: await upload('signature', signatureBytes()),
    pdfId: await upload('pdf', Buffer.from('%PDF-1.7\n%%EOF\n')),
  };
}

/** An item that creates a valid record of a table. */
export function creationOf(table, job) {
  const { create } = EVERY_TABLE[table];
  const payload = create?.(job) ?? {};
  const recordId =
    (create && recordTypeOf(table).derivedId?.(payload)) ?? randomUUID();
  return { op: 'create', table, recordId, payload };
}

export const CREATED_TABLES = Object.keys(EVERY_TABLE).filter(
  table => EVERY_TABLE[table].create,
);
