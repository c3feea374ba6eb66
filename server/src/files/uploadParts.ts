import { Readable } from 'node:stream';
import {
  MEGABYTE,
  newId,
  Refusal,
  refuse,
  type SiteFile,
} from '@site-records/domain';
import type { ServerContext } from '../context';
import { repeatEvery } from '../repeatEvery';
import type { BlobKey } from '../storage/blobStore';
import { sha256Of } from '../storage/sha256';

/** The most of an upload that is held in memory. */
const PART_BYTES = 4 * MEGABYTE;

/** What one member's unfinished uploads may hold. A part counts as at least `leastPart`, which limits their number too. */
export const UNFINISHED = { bytes: 500 * MEGABYTE, leastPart: 64 * 1024 };

const HOUR_MS = 60 * 60_000;
const ABANDONED_MS = 7 * 24 * HOUR_MS;

type Stores = Pick<ServerContext, 'db' | 'blobs'>;

const allParts = ({ db }: Stores) => db.selectFrom('uploadParts');

const partsOf = (stores: Stores, { companyId, id }: BlobKey) =>
  allParts(stores)
    .selectAll()
    .where(eb => eb.and({ companyId, fileId: id }))
    .orderBy('start')
    .execute();

/** The parts that run unbroken from the first byte. Two requests may have sent the same bytes, so each says how many to skip. */
async function unbrokenParts(stores: Stores, file: BlobKey) {
  const parts = [];
  let end = 0;
  for (const part of await partsOf(stores, file)) {
    if (part.stored && part.start <= end && part.start + part.size > end) {
      parts.push({ ...part, skip: end - part.start });
      end = part.start + part.size;
    }
  }
  return { parts, end };
}

/** How many of a file's bytes the server holds. */
export const bytesHeld = async (stores: Stores, file: SiteFile) =>
  file.uploaded || (await stores.blobs.has(file))
    ? file.size
    : (await unbrokenParts(stores, file)).end;

export async function dropParts(stores: Stores, file: BlobKey): Promise<void> {
  for (const part of await partsOf(stores, file)) {
    await stores.blobs.remove(part);
    await stores.db
      .deleteFrom('uploadParts')
      .where('id', '=', part.id)
      .execute();
  }
}

/** Drops the member's stalest other uploads until this part fits. Their devices still hold those files. */
async function makeRoom(stores: Stores, file: SiteFile, size: number) {
  const { companyId, createdBy: memberId } = file;
  const parts = await allParts(stores)
    .select(['fileId', 'size'])
    .where(eb => eb.and({ companyId, memberId }))
    .orderBy('receivedAt', 'desc')
    .execute();
  const weights = new Map([[file.id, Math.max(size, UNFINISHED.leastPart)]]);
  for (const part of parts) {
    const weight = Math.max(part.size, UNFINISHED.leastPart);
    weights.set(part.fileId, (weights.get(part.fileId) ?? 0) + weight);
  }
  let total = 0;
  for (const [id, weight] of weights) {
    total += weight;
    if (total > UNFINISHED.bytes) {
      await dropParts(stores, { companyId, id });
      if (id === file.id) {
        throw refuse.tooLarge('This upload came in too many parts.');
      }
    }
  }
}

async function keepPart(
  stores: Stores,
  file: SiteFile,
  start: number,
  bytes: Buffer,
) {
  const { db, blobs } = stores;
  const part = { companyId: file.companyId, id: newId(), size: bytes.length };
  await makeRoom(stores, file, part.size);
  // The row goes first, so that a crash leaves no bytes that the sweep would miss.
  await db
    .insertInto('uploadParts')
    .values({
      ...part,
      start,
      fileId: file.id,
      memberId: file.createdBy,
      receivedAt: new Date().toISOString(),
      stored: 0,
    })
    .execute();
  await blobs.put({ ...part, sha256: sha256Of(bytes) }, Readable.from([bytes]));
  await db
    .updateTable('uploadParts')
    .set({ stored: 1 })
    .where('id', '=', part.id)
    .execute();
}

/** Stores the whole file, from its parts and its last bytes. */
async function joinParts(stores: Stores, file: SiteFile, last: Buffer) {
  const { parts, end } = await unbrokenParts(stores, file);
  const lastStart = file.size - last.length;
  const startAgain = async () => {
    await dropParts(stores, file);
    return refuse.conflict('Part of this upload was lost. Send it again.');
  };
  async function* bytes() {
    for (const part of parts) {
      yield* await stores.blobs.read(part, part.skip).catch(async error => {
        throw (await stores.blobs.has(part)) ? error : await startAgain();
      });
    }
    yield last.subarray(end - lastStart);
  }
  if (end < lastStart) {
    throw await startAgain();
  }
  try {
    await stores.blobs.put(file, bytes());
  } catch (error) {
    if (error instanceof Refusal) {
      await dropParts(stores, file);
    }
    throw error;
  }
  await dropParts(stores, file);
}

/** A broken connection only ends the bytes. */
async function* untilCut(bytes: AsyncIterable<Buffer>) {
  try {
    yield* bytes;
  } catch {}
}

/** Keeps what arrives of a file from `start` on, and returns how far that reached. At the end it stores the file whole. */
export async function receiveFrom(
  stores: Stores,
  file: SiteFile,
  start: number,
  bytes: AsyncIterable<Buffer>,
): Promise<number> {
  const chunks: Buffer[] = [];
  let [kept, reached] = [start, start];
  const take = () => Buffer.concat(chunks.splice(0));
  for await (const chunk of untilCut(bytes)) {
    reached += chunk.length;
    if (reached > file.size) {
      await dropParts(stores, file);
      throw refuse.badFile(`The upload is over its stated size, ${file.size}.`);
    }
    chunks.push(chunk);
    if (reached - kept >= PART_BYTES && reached < file.size) {
      await keepPart(stores, file, kept, take());
      kept = reached;
    }
  }
  if (reached === file.size) {
    await joinParts(stores, file, take());
  } else if (reached > kept) {
    await keepPart(stores, file, kept, take());
  }
  return reached;
}

/** Drops the parts of each upload that has not moved for a week. */
export async function dropAbandonedParts(stores: Stores, now = Date.now()) {
  const before = new Date(now - ABANDONED_MS).toISOString();
  const files = await allParts(stores)
    .select(['companyId', 'fileId as id'])
    .groupBy(['companyId', 'fileId'])
    .having(eb => eb.fn.max('receivedAt'), '<', before)
    .execute();
  for (const file of files) {
    await dropParts(stores, file);
  }
}

export const startSweepingParts = (context: ServerContext) =>
  repeatEvery(HOUR_MS, 'Sweeping abandoned uploads', () =>
    dropAbandonedParts(context),
  );
