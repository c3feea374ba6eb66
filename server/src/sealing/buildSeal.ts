import {
  canonicalJson,
  dotted,
  newId,
  sealPagePath,
} from '@site-records/domain';
import type { ServerContext } from '../context';
import { pictureIds } from '../pdf/document';
import { loadPictures } from '../files/pictures';
import type { Printer } from '../pdf/printer';
import { nextInChain } from './chain';
import { sealBlocks, signatureBlocks, signersOf } from './documents/closing';
import { sealedFiles, type Evidence } from './evidence';
import type { Identity } from '../pdf/signature/sealingKey';
import { restoreSince, restoresOf } from '../pdf/signature/restores';
import { documentSourceOf } from './documentSource';
import type { Sealable } from './sealable';
import {
  RECORD_FORMAT,
  type SealedRecord,
  type SignedRecord,
} from '../pdf/signature/sealedRecord';
import { sha256Of } from '../storage/sha256';

export interface SealingTools {
  context: ServerContext;
  printer: Printer;
  identity: Identity;
}

export interface Subject {
  sealable: Sealable;
  record: SignedRecord;
  evidence: Evidence[];
}

export class DamagedFiles extends Error {
  constructor(readonly ids: string[]) {
    super(`These files are lost or fail their hashes: ${ids.join(', ')}`);
  }
}

/** The signed PDF that would be the next in its project. Nothing is stored. */
export async function buildSeal(
  { context, printer, identity }: SealingTools,
  { sealable, record, evidence }: Subject,
  pdfId: string,
) {
  const { ledger, blobs, db, installation, settings } = context;
  const source = await documentSourceOf(ledger.read(record.companyId), record);
  const { company, project } = source;
  const described = await sealable.describe(record, source);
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
  const restores = await restoresOf(source.reader, project.id);
  const seal = {
    id: newId(),
    pdfId,
    reissued: !!restoreSince(record, restores),
    epoch,
    ...(await nextInChain(db, series)),
    sealedAt: new Date().toISOString(),
  };
  const { name, siteAddress, timeZone } = project;
  const sealed: SealedRecord = {
    format: RECORD_FORMAT,
    seal,
    restores,
    company: { id: company.id, name: company.name },
    project: { id: project.id, name, siteAddress, timeZone },
    title: described.title ?? sealable.type.title(record),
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
      pageMark: dotted(
        seal.reissued && 'Reissue',
        `Seal ${seal.number} in this project`,
      ),
      blocks: [...blocks, ...sealBlocks(sealed, { ...proof, link })],
    },
    pictures,
    recordJson,
    sealedAt: seal.sealedAt,
    identity,
  });
  return { pdf, sealed, proof, series };
}
