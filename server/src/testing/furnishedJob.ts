import { randomUUID } from 'node:crypto';
import { recordTypeOf } from '@site-records/domain';
import { EVERY_TABLE } from './everyTable';
import { photoBytes, sampleJob, signatureBytes } from './sampleJob';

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
  return {
    ...job,
    assigneeId,
    inductionId,
    wordingId: wordings.find(one => one.projectId === job.projectId).id,
    photoId: await upload('photo', photoBytes()),
    signatureId: await upload('signature', signatureBytes()),
    pdfId: await upload('pdf', Buffer.from('%PDF-1.7\n%%EOF\n')),
  };
}

/** An item that creates a valid record of a table. */
export function creationOf(table, job) {
  const payload = EVERY_TABLE[table].create?.(job) ?? {};
  const recordId = recordTypeOf(table).derivedId?.(payload) ?? randomUUID();
  return { op: 'create', table, recordId, payload };
}

export const CREATED_TABLES = Object.keys(EVERY_TABLE).filter(
  table => EVERY_TABLE[table].create,
);
