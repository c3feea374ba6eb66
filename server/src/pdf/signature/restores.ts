import { restorationsIn, type RecordReader } from '@site-records/domain';
import { timeWithOffset } from '../wording';
import type { Restore, SignedRecord } from './sealedRecord';

/** Every restore that the server has been through, as a project's seals state them. */
export const restoresOf = async (
  reader: RecordReader,
  projectId: string,
): Promise<Restore[]> =>
  (await restorationsIn(reader)).map(({ backupAt, createdAt, sealsKept }) => ({
    backupAt,
    restoredAt: createdAt,
    sealsKept: sealsKept[projectId] ?? {},
  }));

/** The restore that a signature reached the server before, and which so lost any PDF made for it. */
export function restoreSince(
  { firstReceivedAt, receivedAt }: SignedRecord,
  restores: readonly Restore[],
): Restore | undefined {
  const first = firstReceivedAt ?? receivedAt;
  return restores.findLast(({ restoredAt }) => first && first < restoredAt);
}

export const restoreInWords = (
  { restoredAt, backupAt }: Restore,
  timeZone: string,
) =>
  `The server was restored on ${timeWithOffset(restoredAt, timeZone)} from its backup of ${timeWithOffset(backupAt, timeZone)}.`;
