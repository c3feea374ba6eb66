import { fileType, sealType } from '@site-records/domain';
import type { LedgerTransaction } from '../storage/ledger';
import type { SealedRecord } from '../pdf/signature/sealedRecord';
import { sealFacts } from '../pdf/signature/sealFacts';

/** All that the server keeps of a sealed PDF, besides its bytes. It can all be read from them. */
export interface IssuedSeal {
  sealed: SealedRecord;
  size: number;
  sha256: string;
  recordSha256: string;
  fingerprint: string;
}

/** Gives a PDF that is in the store its records, its public page and its place in the chain. */
export async function enterSeal(
  tx: LedgerTransaction,
  { sealed, size, sha256, recordSha256, fingerprint }: IssuedSeal,
): Promise<void> {
  const { seal, record, table, title } = sealed;
  const { companyId, projectId } = record;
  const { id, epoch, number } = seal;
  const facts = JSON.stringify(sealFacts(sealed));
  await tx.trx
    .insertInto('sealChain')
    .values({ id, companyId, projectId, epoch, number, sha256, facts })
    .execute();
  const head = {
    companyId,
    projectId,
    sha256,
    createdBy: record.signedBy ?? record.createdBy,
    createdAt: seal.sealedAt,
  };
  // In this order, a device never learns of the PDF before its file.
  tx.put(fileType, {
    ...head,
    id: seal.pdfId,
    size,
    kind: 'pdf',
    uploaded: true,
  });
  tx.put(sealType, {
    ...head,
    ...seal,
    recordSha256,
    fingerprint,
    table,
    recordId: record.id,
    title,
  });
}
