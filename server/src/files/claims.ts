import {
  chunked,
  claimFits,
  fileType,
  refuse,
  restorationType,
  type FileClaim,
  type SiteFile,
} from '@site-records/domain';
import type { LedgerEntry } from '../ledger/ledger';

/** A claim on a file that has not arrived, with the company's count when it was made. */
type NotedClaim = FileClaim & { seq: number };

const inOrder = (rows: readonly { claim: string }[]) =>
  rows
    .map(row => JSON.parse(row.claim) as NotedClaim)
    .sort((a, b) => a.seq - b.seq);

const misfit = () =>
  refuse.notAllowed(
    'A record expects this file to be of another kind, project or owner.',
  );

/** Otherwise, naming a file that someone else has yet to send would get their upload refused. */
async function checkUnclaimed(
  { trx, companyId }: LedgerEntry,
  { id, claimedBy }: FileClaim,
): Promise<void> {
  const rows = await trx
    .selectFrom('fileClaims')
    .select('claim')
    .where('companyId', '=', companyId)
    .where('fileId', '=', id)
    .execute();
  const claimants = inOrder(rows).map(claim => claim.claimedBy);
  if (claimants.length > 0 && !claimants.includes(claimedBy)) {
    throw misfit();
  }
}

/** After a restore, devices replay in any order, so the first to name a file may not be the one that holds it. */
const wasRestored = async (entry: LedgerEntry) =>
  (await entry.list(restorationType)).length > 0;

/** Remembers how records use files that have not arrived yet. */
export async function noteFileClaims(
  entry: LedgerEntry,
  claims: readonly FileClaim[],
): Promise<void> {
  const { trx, companyId, firstSeq: seq } = entry;
  const awaited: NotedClaim[] = [];
  for (const claim of claims) {
    if (!(await entry.get(fileType, claim.id))) {
      if (claim.ownOnly && !(await wasRestored(entry))) {
        await checkUnclaimed(entry, claim);
      }
      awaited.push({ ...claim, seq });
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
  entry: LedgerEntry,
  file: SiteFile,
): Promise<void> {
  const claims = inOrder(
    await entry.trx
      .deleteFrom('fileClaims')
      .where('companyId', '=', entry.companyId)
      .where('fileId', '=', file.id)
      .returning('claim')
      .execute(),
  );
  if (claims.some(claim => !claimFits(claim, file))) {
    throw misfit();
  }
  const place = claims.findIndex(claim => claim.claimedBy === file.createdBy);
  if (claims.length === 0 || place === 0) {
    return;
  }
  if (!(await wasRestored(entry))) {
    throw misfit();
  }
  if (place < 0) {
    throw refuse.waitingFor('the record that this file belongs to');
  }
}
