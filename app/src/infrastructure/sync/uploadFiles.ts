import {
  MEGABYTE,
  refuse,
  Refusal,
  type FileAnnouncement,
  type UploadReply,
} from '@site-records/domain';
import { and, eq } from 'drizzle-orm';
import { messageOf, Unreachable } from '../api/serverApi';
import { ownFiles } from '../database/schema';
import { originOf } from '../files/fileService';
import { storageName } from '../files/fileTransfers';
import { inUploadOrder, UPLOAD_ORDER_TOPIC } from '../files/uploadOrder';
import { refusalNews } from './notifier';
import { putOff } from './outbox';
import type { SyncParts } from './syncParts';

type OwnFile = typeof ownFiles.$inferSelect;

const FINAL_STATUSES = [403, 409, 413, 422];

/** What an upload's link answers when it has expired, and when the server holds other than was thought. */
const ASK_AGAIN_STATUSES = [403, 409];

/** The server answers, but none of this file's bytes reach it. */
class NoHeadway extends Error {
  constructor() {
    super('The connection dropped before any more of it was sent.');
  }
}

function announce({ api }: SyncParts, file: OwnFile) {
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
  const path = file.resent ? '/files/resent' : '/files';
  return api.post<UploadReply>(path, announced, 'uploadUrl');
}

/** Sends a file from where the server has it to, and after each cut again, for as long as that gains. */
async function upload(
  parts: SyncParts,
  file: OwnFile,
  signal: AbortSignal,
  progressed: () => void,
): Promise<void> {
  const { api, storage, transfers } = parts;
  let place = await announce(parts, file);
  while (!place.uploaded && place.offset < (file.size || 1)) {
    const size = await storage.sizeOf(storageName(file));
    if (size !== file.size) {
      throw refuse.badFile(
        size === null
          ? 'The file is no longer on this device.'
          : 'The file was damaged on this device.',
      );
    }
    const status = await transfers.upload(file, place, signal).catch(error => {
      if (signal.aborted) {
        throw error;
      }
    });
    if (status === 204) {
      break;
    }
    if (status === 422) {
      throw refuse.badFile(
        'The file was damaged on this device, or on its way.',
      );
    }
    const failure = status
      ? new Error(`The upload was not accepted (${status}).`)
      : new NoHeadway();
    if (status && !ASK_AGAIN_STATUSES.includes(status)) {
      throw failure;
    }
    const before = place.offset;
    place = await announce(parts, file).catch((error: unknown) => {
      // A cut is followed by a moment with no signal, which is no reason to wait long.
      progressed();
      throw error;
    });
    if (place.offset <= before) {
      throw failure;
    }
  }
  if (!place.uploaded) {
    await api.post<{ uploaded: true }>(
      `/files/${file.id}/complete`,
      {},
      'uploaded',
    );
  }
  progressed();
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
  return stopsAll(error) || error instanceof NoHeadway
    ? { lastError }
    : { lastError, ...putOff(file, now) };
}

export async function hasUntriedFiles({ db }: SyncParts): Promise<boolean> {
  const untried = and(eq(ownFiles.state, 'pending'), eq(ownFiles.attempts, 0));
  return (await db.sql.$count(ownFiles, untried)) > 0;
}

/** A drawing or other long upload, which stops for everything else. */
const givesWay = ({ kind, size, urgent }: OwnFile) =>
  !urgent && (kind === 'drawing' || size > 5 * MEGABYTE);

/** Goes through the queue once, unless it is overtaken. Returns an error that is worth another try. */
async function uploadQueued(
  parts: SyncParts,
  overtaken: AbortSignal,
  progressed: () => void,
): Promise<unknown> {
  const { db, link, platform, notifier, actor } = parts;
  const queued = await db.sql
    .select()
    .from(ownFiles)
    .where(eq(ownFiles.state, 'pending'))
    .orderBy(...inUploadOrder);
  let toRetry: unknown;
  for (const file of queued) {
    let sent = false;
    const send = async (signal: AbortSignal) => {
      await upload(parts, file, signal, progressed);
      sent = true;
    };
    const error = await platform
      .whileAwake(() =>
        givesWay(file)
          ? link.givingWay(send, overtaken)
          : link.first(() => send(overtaken)),
      )
      .catch((caught: unknown) => caught);
    if (overtaken.aborted && !sent) {
      break;
    }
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
    if (overtaken.aborted) {
      break;
    }
  }
  return toRetry;
}

/** Uploads each queued file, the most urgent first. One that fails holds up no other. */
export async function uploadFiles(
  parts: SyncParts,
  progressed: () => void,
): Promise<void> {
  let round = new AbortController();
  const stopListening = parts.db.onChange(
    changed => changed.has(UPLOAD_ORDER_TOPIC) && round.abort(),
  );
  try {
    let toRetry: unknown;
    do {
      round = new AbortController();
      toRetry = await uploadQueued(parts, round.signal, progressed);
    } while (round.signal.aborted);
    if (toRetry) {
      throw toRetry;
    }
  } finally {
    stopListening();
  }
}
