import { refuse, Refusal, type FileAnnouncement } from '@site-records/domain';
import { and, eq } from 'drizzle-orm';
import { messageOf, Unreachable } from '../api/serverApi';
import { ownFiles } from '../database/schema';
import { originOf } from '../files/fileService';
import { storageName } from '../files/fileTransfers';
import { refusalNews } from './notifier';
import { putOff } from './outbox';
import type { SyncParts } from './syncParts';

type OwnFile = typeof ownFiles.$inferSelect;

const FINAL_STATUSES = [403, 409, 413, 422];

async function upload(
  { api, storage, transfers }: SyncParts,
  file: OwnFile,
): Promise<void> {
  const { id, projectId, kind, size, sha256, createdAt } = file;
  const announced: FileAnnouncement = {
    id,
    projectId,
    kind,
    size,
    sha256,
    createdAt,
    name: file.name ?? undefined,
    ...originOf(file),
  };
  const { uploadUrl, uploaded } = await api.post<{
    uploadUrl: string;
    uploaded: boolean;
  }>(file.resent ? '/files/resent' : '/files', announced, 'uploadUrl');
  if (uploaded) {
    return;
  }
  if (!(await storage.uriOf(storageName(file)))) {
    throw refuse.badFile('The file is no longer on this device.');
  }
  const status = await transfers.upload(file, uploadUrl);
  if (status === 422) {
    throw refuse.badFile('The file was damaged on this device, or on its way.');
  }
  if (status !== 200) {
    throw new Error(`The upload was not accepted (${status}).`);
  }
  await api.post<{ uploaded: true }>(`/files/${id}/complete`, {}, 'uploaded');
}

// With `no_bytes`, something else answered the upload in the server's place.
const isFinal = (error: unknown) =>
  error instanceof Refusal &&
  FINAL_STATUSES.includes(error.status) &&
  error.code !== 'no_bytes';

/** No other file would fare better. */
const stopsAll = (error: unknown) =>
  error instanceof Unreachable ||
  (error instanceof Refusal && error.status === 401);

function afterTry(file: OwnFile, error: unknown, now: Date) {
  if (!error) {
    return { state: 'uploaded', lastError: null } as const;
  }
  const lastError = messageOf(error);
  if (isFinal(error)) {
    return { state: 'failed', lastError } as const;
  }
  return stopsAll(error) ? { lastError } : { lastError, ...putOff(file, now) };
}

export async function hasUntriedFiles({ db }: SyncParts): Promise<boolean> {
  const untried = and(eq(ownFiles.state, 'pending'), eq(ownFiles.attempts, 0));
  return (await db.sql.$count(ownFiles, untried)) > 0;
}

/** Uploads each queued file, those tried least first. One that fails holds up no other. */
export async function uploadFiles(parts: SyncParts): Promise<void> {
  const { db, platform, notifier, actor } = parts;
  const queued = await db.sql
    .select()
    .from(ownFiles)
    .where(eq(ownFiles.state, 'pending'))
    .orderBy(ownFiles.attempts, ownFiles.size);
  let toRetry: unknown;
  for (const file of queued) {
    const error = await upload(parts, file).catch((caught: unknown) => caught);
    await db.write(async tx => {
      await tx.sql
        .update(ownFiles)
        .set({
          ...afterTry(file, error, platform.now()),
          attempts: file.attempts + 1,
        })
        .where(eq(ownFiles.id, file.id));
      tx.changed.add('files');
    });
    if (stopsAll(error)) {
      throw error;
    }
    if (isFinal(error)) {
      notifier.notify(actor.memberId, refusalNews(messageOf(error)));
    } else {
      toRetry ??= error;
    }
  }
  if (toRetry) {
    throw toRetry;
  }
}
