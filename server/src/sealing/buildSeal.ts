import {
  canonicalJson,
  dotted,
  newId,
  sealPagePath,
} from '@site-records/domain';
import type { ServerContext } from '../context';
import { pictureIds } from '../pdf/document';
import { loadPictures } from '../pdf/pictures';
import type { Printer } from '../pdf/printer';
import { nextInChain } from './chain';
import { sealBlocks, signatureBlocks, signersOf } from './documents/closing';
import { sealedFiles, type Evidence } from './evidence';
import type { Identity } from './signature/sealingKey';
import { restoreSince, restoresOf } from './restores';
import { sceneOf } from './scene';
import type { Sealable } from './sealable';
import {
  RECORD_FORMAT,
  type SealedRecord,
  type SignedRecord,
} from './sealedRecord';
import { sha256Of } from './sha256';

export interface Workshop {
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
  { context, printer, identity }: Workshop,
  { sealable, record, evidence }: Subject,
  pdfId: string,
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
  const restores = await restoresOf(scene.reader, project.id);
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
