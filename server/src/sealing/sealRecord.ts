import { Readable } from 'node:stream';
import type { ServerContext } from '../context';
import { logFault } from '../logFault';
import { buildSeal, type Subject, type SealingTools } from './buildSeal';
import { nextInChain } from './chain';
import { evidenceOf, stillToArrive } from './evidence';
import { enterSeal } from './issuedSeal';
import { finishJob, releaseJob, waitFor, type Job } from './jobs';
import { sealableFor } from './sealable';
import { sha256Of } from '../storage/sha256';
import { PagesFailed, withoutPages } from './withoutPages';

/** About half an hour of them. */
const ATTEMPTS_IN_FULL = 10;

/** The job's record, if its files are all here. It looks in a transaction, so that no arrival slips past. */
function readySubject({ ledger, sealables }: ServerContext, job: Job) {
  return ledger.write(job.companyId, async tx => {
    const sealable = sealableFor(sealables, job.tableName);
    const record = sealable && (await tx.get(sealable.type, job.recordId));
    if (!sealable || !record || record.pdfId) {
      await finishJob(tx.trx, job);
      return undefined;
    }
    const evidence = await evidenceOf(tx.stored, sealable.type, record);
    const awaitedId =
      stillToArrive(evidence).at(-1)?.id ??
      (await sealable.waitsFor?.(record, tx));
    if (awaitedId) {
      await waitFor(tx.trx, job, awaitedId);
      return undefined;
    }
    const ready = (await tx.get(sealable.type, record.id)) ?? record;
    return { sealable, record: ready, evidence };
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

  await ledger.write(companyId, async tx => {
    const current = await tx.get(sealable.type, record.id);
    const { number } = await nextInChain(tx.trx, series);
    if (!current || current.pdfId || number !== sealed.seal.number) {
      return releaseJob(tx.trx, job);
    }
    if (await finishJob(tx.trx, job)) {
      await enterSeal(tx, { sealed, ...proof, ...digest });
      tx.put(sealable.type, { ...current, pdfId });
    }
  });
}

/** One attempt at a job. Throws if it should be tried again later. */
export async function sealRecord(tools: SealingTools, job: Job): Promise<void> {
  const subject = await readySubject(tools.context, job);
  if (subject) {
    const built = await buildSeal(tools, subject, job.draftId).catch(error => {
      if (!(error instanceof PagesFailed) || job.failures < ATTEMPTS_IN_FULL) {
        throw error;
      }
      logFault(
        `Sealing ${job.tableName} ${job.recordId} without its pages`,
        error,
      );
      const sealable = withoutPages(subject.sealable);
      return buildSeal(tools, { ...subject, sealable }, job.draftId);
    });
    await issue(tools.context, job, subject, built);
  }
}
