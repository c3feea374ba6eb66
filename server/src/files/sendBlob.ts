import { refuse } from '@site-records/domain';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import type { BlobKey, BlobStore } from '../storage/blobStore';

/** Answers with a stored file, or with the one range of it that was asked for. */
export async function sendBlob(
  reply: FastifyReply,
  blobs: BlobStore,
  key: BlobKey,
  size: number,
) {
  const asked = parseRange(size, reply.request.headers.range ?? '');
  if (asked === -1) {
    reply.header('content-range', `bytes */${size}`);
    throw refuse.badRange();
  }
  const range =
    asked !== -2 && asked.type === 'bytes' && asked.length === 1 && asked[0];
  const { start, end } = range || { start: 0, end: size - 1 };
  const bytes = await (range ? blobs.read(key, start, end) : blobs.read(key));
  if (range) {
    reply.status(206).header('content-range', `bytes ${start}-${end}/${size}`);
  }
  return reply
    .header('accept-ranges', 'bytes')
    .header('content-length', end + 1 - start)
    .header('cache-control', 'no-store')
    .send(bytes);
}
