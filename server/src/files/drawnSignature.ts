import { Readable } from 'node:stream';
import {
  fileType,
  newId,
  PNG_DATA_URI,
  refuse,
  type Actor,
  type SiteFile,
} from '@site-records/domain';
import type { ServerContext } from '../context';
import type { LedgerTransaction } from '../storage/ledger';
import { sha256Of } from '../storage/sha256';
import { checkContent } from './checkContent';

const SIGNATURE_PIXELS = 4_000_000;

interface Drawn {
  actor: Actor;
  projectId: string;
  dataUri: string;
}

/**
 * Stores a signature that was drawn on a public page, and runs `work` in a transaction.
 * The signature stays only if `work` calls `keep`, which gives its file's id.
 */
export async function withDrawnSignature<T>(
  { blobs, ledger }: ServerContext,
  { actor, projectId, dataUri }: Drawn,
  work: (tx: LedgerTransaction, keep: () => string) => Promise<T>,
): Promise<T> {
  const bytes = Buffer.from(dataUri.slice(PNG_DATA_URI.length), 'base64');
  // A PNG's header gives its width and height here. Anyone can post, so a huge one is not decoded.
  if (
    bytes.length < 24 ||
    bytes.readUInt32BE(16) * bytes.readUInt32BE(20) > SIGNATURE_PIXELS
  ) {
    throw refuse.badFile('The signature could not be read. Sign again.');
  }
  const file: SiteFile = {
    id: newId(),
    companyId: actor.companyId,
    createdBy: actor.memberId,
    createdAt: new Date().toISOString(),
    projectId,
    kind: 'signature',
    size: bytes.length,
    sha256: sha256Of(bytes),
    uploaded: true,
  };
  await checkContent(file, async () => Readable.from(bytes));
  await blobs.put(file, Readable.from(bytes));
  let kept = false;
  try {
    return await ledger.write(actor.companyId, tx =>
      work(tx, () => {
        tx.put(fileType, file);
        tx.afterCommit.push(() => (kept = true));
        return file.id;
      }),
    );
  } finally {
    // With no record of its own, a signature would outlive its project's erasure.
    if (!kept) {
      await blobs.remove(file);
    }
  }
}
