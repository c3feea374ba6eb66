import {
  applyChange,
  asBag,
  fileType,
  Refusal,
  sealType,
  type RecordType,
} from '@site-records/domain';
import type { ServerContext } from '../context';
import type { LedgerTransaction } from '../storage/ledger';
import { intactBytes } from '../files/pictures';
import type { Printer } from '../pdf/printer';
import { enterSeal, type IssuedSeal } from './issuedSeal';
import { finishJob, waitForRecord, type Job } from './jobs';
import { sealableFor } from './sealable';
import type { SealedRecord, SignedRecord } from '../pdf/signature/sealedRecord';

/** The seal in an uploaded PDF, if one of this server's keys made it under this very id. */
async function ownSealIn(
  { ledger, blobs, db }: ServerContext,
  printer: Printer,
  { companyId, recordId: pdfId }: Job,
): Promise<IssuedSeal | undefined> {
  const file = await ledger.read(companyId).get(fileType, pdfId);
  const bytes = file && (await intactBytes(blobs, file));
  const check = bytes && (await printer.run('check', bytes));
  if (!file || !check?.intact) {
    return undefined;
  }
  const ours = await db
    .selectFrom('sealCertificates')
    .select('fingerprint')
    .where('fingerprint', '=', check.fingerprint)
    .executeTakeFirst();
  const { seal, company } = check.sealed;
  return ours && seal.pdfId === pdfId && company.id === companyId
    ? { ...check, size: file.size }
    : undefined;
}

/** Applies the signature as its device would have, so that all that follows from it is written too. */
async function signAgain(
  tx: LedgerTransaction,
  sealed: SealedRecord,
  op: 'create' | 'update',
) {
  const { seal, table, record } = sealed;
  const { id: recordId, companyId, clockSkewMs } = record;
  const memberId = record.signedBy ?? record.createdBy;
  // The signer saw their own earlier values. Anyone else's that differ are kept as conflicts.
  const stamps = Object.entries(await tx.stamps(table, recordId)).flatMap(
    ([path, last]) => {
      const other = [last, last.also].find(one => one && one.by !== memberId);
      return other ? [[path, other] as const] : [];
    },
  );
  const { writes } = await applyChange(
    { id: seal.id, op, table, recordId, payload: asBag(record) },
    {
      actor: { memberId, companyId, role: 'member' },
      reader: tx,
      at: record.signedAt ?? record.createdAt,
      server: {
        receipt: {
          at: seal.sealedAt,
          device: '',
          clockSkewMs,
          first: { at: record.receivedAt ?? seal.sealedAt },
        },
        stamps: Object.fromEntries(stamps),
        seq: tx.firstSeq,
        deviceId: seal.id,
      },
    },
  );
  writes.forEach(write => tx.put(write.type, write.record));
}

/** Puts the record back exactly as it was sealed, with the history that is held, unless another signature or an earlier PDF stands. */
async function reinstate(
  tx: LedgerTransaction,
  type: RecordType<SignedRecord>,
  sealed: SealedRecord,
) {
  const { seal, record } = sealed;
  const current = await tx.get(type, record.id);
  if (current?.locked) {
    const seals = await tx.list(sealType, { by: { recordId: record.id } });
    const standing = seals.find(one => one.pdfId === current.pdfId);
    if (
      current.signatureImageId !== record.signatureImageId ||
      (standing && standing.sealedAt <= seal.sealedAt)
    ) {
      return;
    }
  } else if (type.writers.length > 0) {
    await signAgain(tx, sealed, current ? 'update' : 'create');
  }
  const { edits, withdrawnParts } = (await tx.get(type, record.id)) ?? {};
  tx.put(type, {
    ...record,
    ...(edits && { edits }),
    ...(withdrawnParts && { withdrawnParts }),
    pdfId: seal.pdfId,
  });
}

/**
 * After a restore, devices upload the sealed PDFs that the backup missed. One that
 * our key verifies is entered as it was issued. Any other upload stays a plain file.
 */
export async function recoverSeal(
  context: ServerContext,
  printer: Printer,
  job: Job,
): Promise<void> {
  const { ledger, db } = context;
  const issued = await ownSealIn(context, printer, job);
  const sealable =
    issued && sealableFor(context.sealables, issued.sealed.table);
  if (!sealable) {
    await finishJob(db, job);
    return;
  }
  const { sealed } = issued;
  // The PDF is kept even if the ITP or project that it belongs to never comes back.
  await ledger.write(job.companyId, async tx => {
    if (!(await tx.get(sealType, sealed.seal.id))) {
      await enterSeal(tx, issued);
    }
  });
  try {
    await ledger.write(job.companyId, async tx => {
      await reinstate(tx, sealable.type, sealed);
      await finishJob(tx.trx, job);
    });
  } catch (error) {
    if (!(error instanceof Refusal && error.status === 424)) {
      throw error;
    }
    await waitForRecord(db, job, sealed.record.id);
  }
}
