import { createHash } from 'node:crypto';
import { availableParallelism } from 'node:os';
import { inLanes, type SiteFile } from '@site-records/domain';
import sharp from 'sharp';
import type { BlobStore } from '../storage/blobStore';
import type { Pictures } from '../pdf/document';

const THUMBNAIL_EDGE = 640;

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
  edge = THUMBNAIL_EDGE,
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

/** Checks every file against its hash, and makes thumbnails of those that are `shown`. One that cannot be drawn counts as damaged. */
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
      bytes &&
      shown.has(file.id) &&
      (await thumbnail(file, bytes).catch(() => null));
    if (picture === null) {
      damagedIds.push(file.id);
    } else if (picture) {
      pictures.set(file.id, picture);
    }
  });
  return { pictures, damagedIds };
}
