import {
  claimFits,
  fileType,
  refuse,
  type FileClaim,
  type SiteFile,
} from '@site-records/domain';
import type { LedgerEntry } from '../ledger/ledger';

/** Remembers how records use files that have not arrived yet. */
export async function noteFileClaims(
  entry: LedgerEntry,
  claims: readonly FileClaim[],
): Promise<void> {
  for (const claim of claims) {
    if (!(await entry.get(fileType, claim.id))) {
      await entry.trx
        .insertInto('fileClaims')
        .values({
          companyId: entry.companyId,
          fileId: claim.id,
          claim: JSON.stringify(claim),
        })
        .execute();
    }
  }
}

/** Checks a new file against the records that named it before it came. */
export async function settleFileClaims(
  { trx, companyId }: LedgerEntry,
  file: SiteFile,
): Promise<void> {
  const rows = await trx
    .deleteFrom('fileClaims')
    .where('companyId', '=', companyId)
    .where('fileId', '=', file.id)
    .returning('claim')
    .execute();
  if (rows.some(row => !claimFits(JSON.parse(row.claim), file))) {
    throw refuse.notAllowed(
      'A record expects this file to be of another kind, project or owner.',
    );
  }
}
