import {
  asBag,
  filesToSeal,
  incidentType,
  type RecordWrite,
} from '@site-records/domain';
import { and, desc, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import { among } from '../database/among';
import type { Transaction } from '../database/localDatabase';
import { ownFiles } from '../database/schema';

/** There is a file that may come before the one that is being sent. */
export const UPLOAD_ORDER_TOPIC = 'uploadOrder';

/** What an incident or a seal waits for, then the rest, and drawings last. Small files finish soonest. */
export const inUploadOrder = [
  // Sealed PDFs that a restored server lacks, before it could seal their records afresh.
  desc(sql`(${ownFiles.resent} and ${ownFiles.attempts} = 0)`),
  desc(ownFiles.urgent),
  sql`${ownFiles.kind} = 'drawing'`,
  sql`${ownFiles.waitingSince} is not null`,
  ownFiles.size,
];

async function changeFiles(
  tx: Transaction,
  which: SQL | undefined,
  change: Partial<typeof ownFiles.$inferSelect>,
) {
  const changed = await tx.sql
    .update(ownFiles)
    .set(change)
    .where(which)
    .returning({ id: ownFiles.id });
  if (changed.length > 0) {
    tx.changed.add('files').add(UPLOAD_ORDER_TOPIC);
  }
}

/** For the files that a saved record now refers to. */
export async function queueFiles(tx: Transaction, ids: string[]) {
  if (ids.length > 0) {
    const named = among(ownFiles.id, ids);
    // A marked-up photo takes its original with it.
    const originals = tx.sql
      .select({ id: ownFiles.originalId })
      .from(ownFiles)
      .where(named);
    await changeFiles(
      tx,
      and(
        or(named, inArray(ownFiles.id, originals)),
        eq(ownFiles.state, 'draft'),
      ),
      { state: 'pending' },
    );
  }
}

const isUrgent = ({ type, record }: RecordWrite) =>
  type.table === incidentType.table ||
  (type.isLocked?.(record) && !asBag(record).pdfId);

/** Brings forward the queued files of any incidents, and signed records without their PDFs, among these. */
export async function hurryFiles(
  tx: Transaction,
  writes: readonly RecordWrite[],
) {
  const ids = writes
    .filter(isUrgent)
    .flatMap(({ type, record }) => filesToSeal(type, record))
    .map(file => file.id);
  if (ids.length > 0) {
    await changeFiles(
      tx,
      and(
        among(ownFiles.id, ids),
        eq(ownFiles.state, 'pending'),
        eq(ownFiles.urgent, false),
      ),
      { urgent: true },
    );
  }
}
