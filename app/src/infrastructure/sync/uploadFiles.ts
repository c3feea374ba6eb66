import { Refusal, type FileAnnouncement } from '@site-records/domain';
import { eq } from 'drizzle-orm';
import { messageOf, Unreachable } from '../api/serverApi';
import { ownFiles } from '../database/schema';
import { vaultName } from '../files/fileShelf';
import type { SyncParts } from './syncParts';

type OwnFile = typeof ownFiles.$inferSelect;

const FINAL_STATUSES = [403, 409, 413, 422];

async function upload({ api, vault }: SyncParts, file: OwnFile): Promise<void> {
  const { id, projectId, kind, size, sha256, createdAt } = file;
  const announced: FileAnnouncement = {
    id,
    projectId,
    kind,
    size,
    sha256,
    createdAt,
  };
  const { uploadUrl } = await api.post<{ uploadUrl: string }>(
    '/files',
    announced,
    'uploadUrl',
  );
  const status = await vault.upload(
    vaultName(file),
    api.onOwnServer(uploadUrl),
  );
  if (status !== 200) {
    throw new Error('The upload was interrupted.');
  }
  await api.post<{ uploaded: true }>(`/files/${id}/complete`, {}, 'uploaded');
}

/** Uploads each queued file, those tried least first. One that fails holds up no other. */
export async function uploadFiles(parts: SyncParts): Promise<void> {
  const { db } = parts;
  const queued = await db.sql
    .select()
    .from(ownFiles)
    .where(eq(ownFiles.state, 'pending'))
    .orderBy(ownFiles.attempts, ownFiles.size);
  let toRetry: unknown;
  for (const file of queued) {
    const error = await upload(parts, file).catch((caught: unknown) => caught);
    const final =
      error instanceof Refusal && FINAL_STATUSES.includes(error.status);
    const afterError = final ? 'failed' : 'pending';
    await db.write(async tx => {
      await tx.sql
        .update(ownFiles)
        .set({
          state: error ? afterError : 'uploaded',
          attempts: file.attempts + 1,
          lastError: error ? messageOf(error) : null,
        })
        .where(eq(ownFiles.id, file.id));
      tx.changed.add('files');
    });
    if (error instanceof Unreachable) {
      throw error;
    }
    toRetry ??= final ? undefined : error;
  }
  if (toRetry) {
    throw toRetry;
  }
}
