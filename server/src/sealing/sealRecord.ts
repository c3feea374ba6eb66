import { Readable } from 'node:stream';
import type { ServerContext } from '../context';
import { buildSeal, type Subject, type Workshop } from './buildSeal';
import { nextInChain } from './chain';
import { evidenceOf, stillToArrive } from './evidence';
import { enterSeal } from './issuedSeal';
import { finishJob, releaseJob, waitForFile, type Job } from './jobs';
import { sealableFor } from './sealables';
import { sha256Of } from './sha256';

/** The job's record, if its files are all here. It looks in a transaction, so that no arrival slips past. */
function readySubject({ ledger }: ServerContext, job: Job) {
  return ledger.write(job.companyId, async entry => {
    const sealable = sealableFor(job.tableName);
    const record = sealable && (await entry.get(sealable.type, job.recordId));
    if (!sealable || !record || record.pdfId) {
      await finishJob(entry.trx, job);
      return undefined;
    }
    const evidence = await evidenceOf(entry.stored, sealable.type, record);
    const awaited = stillToArrive(evidence).at(-1);
    if (awaited) {
      await waitForFile(entry.trx, job, awaited.id);
      return undefined;
    }
    return { sealable, record, evidence };
  });
}

/** Stores the PDF, then issues it in one transaction, unless another attempt has the job or has taken its number. */
async function issue(
  { ledger, blobs }: ServerContext,
  job: Job,
  { sealable, record }: Subject,
  { pdf, sealed, proof, series }: Awaited<ReturnType<typeof buildSeal>>,
): Promise<void> {
  const { companyId, draftId: pdfId } = job;
  const digest = { size: pdf.length, sha256: sha256Of(pdf) };
  await blobs.put({ companyId, id: pdfId, ...digest }, Readable.from([pdf]));

  await ledger.write(companyId, async entry => {
    const current = await entry.get(sealable.type, record.id);
    const { number } = await nextInChain(entry.trx, series);
    if (!current || current.pdfId || number !== sealed.seal.number) {
      return releaseJob(entry.trx, job);
    }
    if (await finishJob(entry.trx, job)) {
      await enterSeal(entry, { sealed, ...proof, ...digest });
      entry.put(sealable.type, { ...current, pdfId });
    }
  });
}

/** One attempt at a job. Throws if it should be tried again later. */
export async function sealRecord(workshop: Workshop, job: Job): Promise<void> {
  const subject = await readySubject(workshop.context, job);
  if (subject) {
    const built = await buildSeal(workshop, subject, job.draftId);
    await issue(workshop.context, job, subject, built);
  }
}
