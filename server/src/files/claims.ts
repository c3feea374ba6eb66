import {
  chunked,
  claimFits,
  fileType,
  refuse,
  type FileClaim,
  type SiteFile,
} from '@site-records/domain';
import type { LedgerTransaction } from '../storage/ledger';

/** A claim on a file that has not arrived, with the company's count when it was made. */
type NotedClaim = FileClaim & { seq: number };

const inOrder = (rows: readonly { claim: string }[]) =>
  rows
    .map(row => JSON.parse(row.claim) as NotedClaim)
    .sort((a, b) => a.seq - b.seq);

const isNamedFirstBy = (claims: readonly NotedClaim[], memberId: string) =>
  claims.length === 0 ||
  claims.some(one => one.seq === claims[0]?.seq && one.claimedBy === memberId);

const misfit = () =>
  refuse.notAllowed(
    'A record expects this file to be of another kind, project or owner.',
  );

/** Otherwise, naming a file that someone else has yet to send would get their upload refused. */
async function checkUnclaimed(
  { trx, companyId }: LedgerTransaction,
  { id, claimedBy }: FileClaim,
): Promise<void> {
  const rows = await trx
    .selectFrom('fileClaims')
    .select('claim')
    .where('companyId', '=', companyId)
    .where('fileId', '=', id)
    .execute();
  if (!isNamedFirstBy(inOrder(rows), claimedBy)) {
    throw misfit();
  }
}

/** Whether a record of this member's is waiting for the file. */
export async function isClaimedBy(
  { trx, companyId }: LedgerTransaction,
  fileId: string,
  memberId: string,
): Promise<boolean> {
  const rows = await trx
    .selectFrom('fileClaims')
    .select('claim')
    .where(eb => eb.and({ companyId, fileId }))
    .execute();
  return inOrder(rows).some(claim => claim.claimedBy === memberId);
}

/** Remembers how records use files that have not arrived yet. */
export async function noteFileClaims(
  tx: LedgerTransaction,
  claims: readonly FileClaim[],
  seq = tx.firstSeq,
): Promise<void> {
  const { trx, companyId } = tx;
  const awaited: NotedClaim[] = [];
  for (const claim of claims) {
    if (!(await tx.get(fileType, claim.id))) {
      if (claim.ownOnly) {
        await checkUnclaimed(tx, claim);
      }
      const { mayRepeat, ...noted } = claim;
      awaited.push({ ...noted, ownOnly: claim.ownOnly && !mayRepeat, seq });
    }
  }
  const rows = awaited.map(claim => ({
    companyId,
    fileId: claim.id,
    claim: JSON.stringify(claim),
  }));
  for (const some of chunked(rows)) {
    await trx.insertInto('fileClaims').values(some).execute();
  }
}

/**
 * Checks a new file against the records that named it before it came.
 * Only whoever named it first may send it, so nobody can put their own picture into another's record.
 */
export async function settleFileClaims(
  tx: LedgerTransaction,
  file: SiteFile,
): Promise<void> {
  const claims = inOrder(
    await tx.trx
      .deleteFrom('fileClaims')
      .where('companyId', '=', tx.companyId)
      .where('fileId', '=', file.id)
      .returning('claim')
      .execute(),
  );
  if (
    !isNamedFirstBy(claims, file.createdBy) ||
    !claims.every(claim => claimFits(claim, file))
  ) {
    throw misfit();
  }
}
