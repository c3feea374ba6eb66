import { createHash } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { inLanes, type SiteFile } from '@site-records/domain';
import sharp from 'sharp';
import { printKey, type BlobStore } from '../storage/blobStore';
import { sha256Of } from '../storage/sha256';
import type { Pictures } from '../pdf/document';

/** About 290 dots to the inch, two across. */
const PRINT_EDGE = 1024;

const HASH_BYTES = 32;

/** No more than Node's four pool threads, so that an upload or download waits for one photo at most. */
const AT_ONCE = Math.min(4, availableParallelism());

/** A file's bytes; null if the store has lost them or they no longer match their hash. */
export async function intactBytes(
  blobs: BlobStore,
  file: SiteFile,
): Promise<Buffer | null> {
  if (!(await blobs.has(file))) {
    return null;
  }
  const hash = createHash('sha256');
  const chunks: Buffer[] = [];
  for await (const chunk of await blobs.read(file)) {
    hash.update(chunk);
    chunks.push(chunk);
  }
  return hash.digest('hex') === file.sha256 ? Buffer.concat(chunks) : null;
}

/** Upright, and at most `edge` pixels each way. */
export function thumbnail(
  { kind }: Pick<SiteFile, 'kind'>,
  bytes: Buffer,
  edge = PRINT_EDGE,
): Promise<Buffer> {
  const upright = sharp(bytes, { autoOrient: true, failOn: 'truncated' })
    .flatten({ background: 'white' })
    .resize(edge, edge, {
      fit: 'inside',
      withoutEnlargement: true,
    });
  return kind === 'signature'
    ? upright.trim().png().toBuffer()
    : upright.jpeg({ quality: 72 }).toBuffer();
}

/** Heads a kept picture, so that one which is damaged, or was made from other bytes, is never printed. */
const checkOf = (file: SiteFile, picture: Buffer) =>
  createHash('sha256').update(file.sha256).update(picture).digest();

/** Keeps a photo as PDFs print it, so that no signature waits for that to be made. */
export async function keepForPrint(
  blobs: BlobStore,
  file: SiteFile,
  picture: Buffer,
): Promise<void> {
  const kept = Buffer.concat([checkOf(file, picture), picture]);
  await blobs.put(
    { ...printKey(file), size: kept.length, sha256: sha256Of(kept) },
    Readable.from([kept]),
  );
}

async function keptForPrint(blobs: BlobStore, file: SiteFile) {
  const key = printKey(file);
  if (file.kind !== 'photo' || !(await blobs.has(key))) {
    return null;
  }
  const kept = await buffer(await blobs.read(key));
  const picture = kept.subarray(HASH_BYTES);
  return checkOf(file, picture).equals(kept.subarray(0, HASH_BYTES))
    ? picture
    : null;
}

/** A picture as PDFs print it; null if it is lost or damaged. Backups hold no kept pictures, so one that is not there is made again. */
export async function printedPicture(blobs: BlobStore, file: SiteFile) {
  const kept = await keptForPrint(blobs, file);
  if (kept) {
    return kept;
  }
  const bytes = await intactBytes(blobs, file);
  const picture = bytes && (await thumbnail(file, bytes).catch(() => null));
  if (picture && file.kind === 'photo') {
    await keepForPrint(blobs, file, picture);
  }
  return picture;
}

/** Checks every file against its hash, and gives the pictures of those that are `shown`. One that cannot be drawn counts as damaged. */
export async function loadPictures(
  blobs: BlobStore,
  files: readonly SiteFile[],
  shown: ReadonlySet<string>,
) {
  const pictures: Pictures = new Map();
  const damagedIds: string[] = [];
  await inLanes(files, AT_ONCE, async file => {
    const bytes = await intactBytes(blobs, file);
    const picture =
      bytes && shown.has(file.id) && (await printedPicture(blobs, file));
    if (picture === null) {
      damagedIds.push(file.id);
    } else if (picture) {
      pictures.set(file.id, picture);
    }
  });
  return { pictures, damagedIds };
}
