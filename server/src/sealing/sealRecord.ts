import { Readable } from 'node:stream';
import {
  canonicalJson,
  dotted,
  fileType,
  newId,
  sealPagePath,
  sealType,
  type Seal,
} from '@site-records/domain';
import type { ServerContext } from '../context';
import { pictureIds } from '../pdf/document';
import { loadPictures } from '../pdf/pictures';
import type { Printer } from '../pdf/printer';
import { nextInChain } from './chain';
import { sealBlocks, signatureBlocks, signersOf } from './documents/closing';
import {
  evidenceOf,
  sealedFiles,
  stillToArrive,
  type Evidence,
} from './evidence';
import type { Identity } from './identity';
import { finishJob, releaseJob, waitForFile, type Job } from './jobs';
import { sceneOf } from './scene';
import type { Sealable } from './sealable';
import { sealableFor } from './sealables';
import {
  RECORD_FORMAT,
  type SealedRecord,
  type SignedRecord,
} from './sealedRecord';
import { sealFacts } from './sealFacts';
import { sha256Of } from './sha256';

export interface Workshop {
  context: ServerContext;
  printer: Printer;
  identity: Identity;
}

interface Subject {
  sealable: Sealable;
  record: SignedRecord;
  evidence: Evidence[];
}

export class DamagedFiles extends Error {
  constructor(readonly ids: string[]) {
    super(`These files are lost or fail their hashes: ${ids.join(', ')}`);
  }
}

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

async function build(
  { context, printer, identity }: Workshop,
  { sealable, record, evidence }: Subject,
) {
  const { ledger, blobs, db, installation, settings } = context;
  const scene = await sceneOf(ledger.read(record.companyId), record);
  const { company, project } = scene;
  const described = await sealable.describe(record, scene);
  const signers = signersOf(record, company, described.signers);
  const blocks = [
    ...described.document.blocks,
    ...signatureBlocks(record, signers, project.timeZone),
  ];
  const { pictures, damagedIds } = await loadPictures(
    blobs,
    evidence.flatMap(({ file }) => (file?.uploaded ? [file] : [])),
    new Set(pictureIds({ ...described.document, blocks })),
  );
  const files = sealedFiles(evidence, damagedIds);
  const unexcused = files.filter(
    file => !file.missing && damagedIds.includes(file.id),
  );
  if (unexcused.length > 0) {
    throw new DamagedFiles(unexcused.map(file => file.id));
  }

  const { epoch } = installation;
  const series = { companyId: company.id, projectId: project.id, epoch };
  const seal = {
    id: newId(),
    epoch,
    ...(await nextInChain(db, series)),
    sealedAt: new Date().toISOString(),
  };
  const { name, siteAddress, timeZone } = project;
  const sealed: SealedRecord = {
    format: RECORD_FORMAT,
    seal,
    company: { id: company.id, name: company.name },
    project: { id: project.id, name, siteAddress, timeZone },
    title: dotted(described.document.title, described.document.subtitle),
    table: sealable.type.table,
    record,
    signers: signers.map(one => ({
      role: one.role,
      name: one.name,
      signedAt: one.signedAt,
    })),
    context: described.context ?? {},
    files,
  };
  const recordJson = canonicalJson(sealed);
  const proof = {
    recordSha256: sha256Of(recordJson),
    fingerprint: identity.fingerprint,
  };
  const link = settings.publicUrl && settings.publicUrl + sealPagePath(seal.id);
  const pdf = await printer.run('seal', {
    document: {
      ...described.document,
      pageMark: `Seal ${seal.number} in this project`,
      blocks: [...blocks, ...sealBlocks(sealed, { ...proof, link })],
    },
    pictures,
    recordJson,
    sealedAt: seal.sealedAt,
    identity,
  });
  return { pdf, sealed, proof, series };
}

/** Stores the PDF, then issues it in one transaction, unless another attempt has the job or has taken its number. */
async function issue(
  { ledger, blobs }: ServerContext,
  job: Job,
  { sealable, record }: Subject,
  { pdf, sealed, proof, series }: Awaited<ReturnType<typeof build>>,
): Promise<void> {
  const { companyId, projectId, draftId: pdfId } = job;
  const { seal, table, title } = sealed;
  const sha256 = sha256Of(pdf);
  const head = {
    companyId,
    projectId,
    createdBy: record.signedBy ?? record.createdBy,
    createdAt: seal.sealedAt,
  };
  const file = { ...head, id: pdfId, size: pdf.length, sha256 };
  await blobs.put(file, Readable.from([pdf]));

  await ledger.write(companyId, async entry => {
    const current = await entry.get(sealable.type, record.id);
    const { number } = await nextInChain(entry.trx, series);
    if (!current || number !== seal.number) {
      return releaseJob(entry.trx, job);
    }
    if (await finishJob(entry.trx, job)) {
      const facts = JSON.stringify(sealFacts(sealed));
      await entry.trx
        .insertInto('sealChain')
        .values({ ...series, id: seal.id, number, sha256, facts })
        .execute();
      const issued: Seal = {
        ...head,
        ...seal,
        ...proof,
        table,
        recordId: record.id,
        title,
        pdfId,
        sha256,
      };
      // In this order, a device never learns of the PDF before its file.
      entry.put(fileType, { ...file, kind: 'pdf', uploaded: true });
      entry.put(sealType, issued);
      entry.put(sealable.type, { ...current, pdfId });
    }
  });
}

/** One attempt at a job. Throws if it should be tried again later. */
export async function sealRecord(workshop: Workshop, job: Job): Promise<void> {
  const subject = await readySubject(workshop.context, job);
  if (subject) {
    const built = await build(workshop, subject);
    await issue(workshop.context, job, subject, built);
  }
}
