import {
  canonicalJson,
  dotted,
  newId,
  sealPagePath,
} from '@site-records/domain';
import type { ServerContext } from '../context';
import { pictureIds, type Pill } from '../pdf/document';
import { loadPictures } from '../files/pictures';
import type { Printer } from '../pdf/printer';
import { nextInChain } from './chain';
import {
  accountOf,
  missingNotices,
  ownSigner,
  sealBlocks,
  signatureBlocks,
} from './documents/closing';
import { letterheadOf } from './documents/letterhead';
import { withPhotoTimes } from './documents/photoTimes';
import { isServerNotice } from './documents/serverNotice';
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
import { pagesFailed } from './withoutPages';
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

const PROOF_MISSING: Pill = {
  pill: 'Signed, with proof missing',
  tone: 'hold',
};

/** The signed PDF that would be the next in its project. Nothing is stored. */
export async function buildSeal(
  { context, printer, identity }: SealingTools,
  { sealable, record, evidence }: Subject,
  pdfId: string,
) {
  const { ledger, blobs, db, installation, settings } = context;
  // Taken first, so that the PDF tells all that the server held at this time.
  const sealedAt = new Date().toISOString();
  const now = await documentSourceOf(ledger.read(record.companyId), record);
  const { reader, company } = now;
  const project = { ...now.project, ...record.projectAsSigned };
  const described = await sealable
    .describe(record, { ...now, project })
    .catch(pagesFailed);
  const account = await accountOf(reader, record);
  const signers = [
    { ...ownSigner(record, company, account), follows: described.follows },
    ...(described.signers ?? []),
  ];
  const signatures = signatureBlocks(record, signers, project.timeZone);
  const blocks = [
    ...(await withPhotoTimes(described.document.blocks, { reader, project })),
    ...signatures,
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

  const missing = missingNotices(files, project.timeZone);
  const notices = [...blocks, ...missing].filter(isServerNotice);

  const { epoch } = installation;
  const series = { companyId: company.id, projectId: project.id, epoch };
  const restores = await restoresOf(reader, project.id);
  const seal = {
    id: newId(),
    pdfId,
    reissued: !!restoreSince(record, restores),
    epoch,
    ...(await nextInChain(db, series)),
    sealedAt,
  };
  const { name, siteAddress, timeZone, client, contractNumber } = project;
  const { edits: _edits, withdrawnParts: _parts, ...signed } = record;
  const sealed: SealedRecord = {
    format: RECORD_FORMAT,
    seal,
    restores,
    company: { id: company.id, name: company.name },
    project: {
      id: project.id,
      name,
      siteAddress,
      timeZone,
      ...(client && { client }),
      ...(contractNumber && { contractNumber }),
    },
    title: described.title ?? sealable.type.title(record),
    table: sealable.type.table,
    record: signed,
    account,
    notices: notices.map(notice => notice.headline),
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
  const { badge } = described.document;
  // A certificate may be a photo, so what counts is what the record takes the file for.
  const unsigned = files.some(
    (file, index) => file.missing && evidence[index]?.kind !== 'photo',
  );
  const pdf = await printer
    .run('seal', {
      document: {
        ...described.document,
        letterhead: letterheadOf({ company, project }),
        badge: unsigned && badge?.tone === 'pass' ? PROOF_MISSING : badge,
        pageMark: dotted(
          seal.reissued && 'Reissue',
          `Seal ${seal.number} in this project`,
        ),
        blocks: [
          ...blocks,
          ...missing,
          ...sealBlocks(sealed, { ...proof, link }),
        ],
      },
      pictures,
      recordJson,
      sealedAt,
      identity,
    })
    .catch(pagesFailed);
  return { pdf, sealed, proof, series };
}
