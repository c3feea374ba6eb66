import { Readable } from 'node:stream';
import {
  FILE_FORMATS,
  idSchema,
  MEGABYTE,
  sharedFileName,
  newId,
  refuse,
  type Handout,
} from '@site-records/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import Joi from 'joi';
import { actorIn } from '../access/sessions';
import type { ServerContext } from '../context';
import { originOf } from '../http/origin';
import type { BlobSpec } from '../storage/blobStore';
import { sha256Of } from '../storage/sha256';
import { sendBlob } from './sendBlob';

const LIFETIME_MS = 10 * 60_000;

/** A large one lasts longer, so that its download can carry on over a link of 80 kbit/s. */
const lifetimeMs = (size: number) =>
  LIFETIME_MS + Math.floor(size / MEGABYTE) * 100_000;

const MEDIA_TYPES = {
  pdf: FILE_FORMATS.pdf.mediaType,
  zip: 'application/zip',
  csv: 'text/csv',
};

/** A file that was made on request, and is dropped when it expires. */
export type KeptHandout = BlobSpec & Pick<Handout, 'fileName' | 'mediaType'>;

const linkExpiry = (size: number) =>
  new Date(Date.now() + lifetimeMs(size)).toISOString();

export async function keepHandout(
  { db, blobs }: ServerContext,
  file: Omit<KeptHandout, 'id'>,
  bytes: AsyncIterable<Uint8Array>,
  expiresAt: string,
): Promise<KeptHandout> {
  const kept = { ...file, id: newId() };
  const { companyId, id, mediaType } = kept;
  await db
    .insertInto('handouts')
    .values({ companyId, id, mediaType, expiresAt })
    .execute();
  await blobs.put(kept, bytes);
  return kept;
}

export async function expireHandouts(
  { db }: ServerContext,
  files: readonly KeptHandout[],
): Promise<void> {
  for (const { id } of files) {
    await db
      .updateTable('handouts')
      .set({ expiresAt: new Date(0).toISOString() })
      .where(eb => eb.or([eb('id', '=', id), eb('blobId', '=', id)]))
      .execute();
  }
}

const handoutOf = (
  context: ServerContext,
  request: FastifyRequest,
  { id, size, sha256, fileName, mediaType }: KeptHandout,
): Handout => ({
  downloadUrl: `${originOf(context, request)}/blobs/handouts/${id}`,
  size,
  sha256,
  fileName,
  mediaType,
});

/** A short-lived link to a file that is kept for longer. */
export async function linkTo(
  context: ServerContext,
  request: FastifyRequest,
  kept: KeptHandout,
): Promise<Handout> {
  const { companyId, mediaType, id: blobId } = kept;
  const id = newId();
  await context.db
    .insertInto('handouts')
    .values({
      companyId,
      id,
      blobId,
      mediaType,
      expiresAt: linkExpiry(kept.size),
    })
    .execute();
  return handoutOf(context, request, { ...kept, id });
}

/** Keeps a file that was made on request just long enough for the app to fetch it. */
export async function handOut(
  context: ServerContext,
  request: FastifyRequest,
  file: { title: string; format: keyof typeof MEDIA_TYPES; bytes: Uint8Array },
): Promise<Handout> {
  const { title, format, bytes } = file;
  const described = {
    companyId: actorIn(request).companyId,
    size: bytes.length,
    sha256: sha256Of(bytes),
    fileName: `${sharedFileName(title)}.${format}`,
    mediaType: MEDIA_TYPES[format],
  };
  const kept = await keepHandout(
    context,
    described,
    Readable.from([bytes]),
    linkExpiry(bytes.length),
  );
  return handoutOf(context, request, kept);
}

export async function dropExpiredHandouts({ db, blobs }: ServerContext) {
  const expired = await db
    .selectFrom('handouts')
    .select(['companyId', 'id'])
    .where('expiresAt', '<', new Date().toISOString())
    .execute();
  for (const key of expired) {
    await blobs.remove(key);
    await db.deleteFrom('handouts').where('id', '=', key.id).execute();
  }
}

/** A handout's id is random, and is told only to whoever asked for it. */
export function handoutRoutes(open: FastifyInstance, context: ServerContext) {
  open.get<{ Params: { id: string } }>(
    '/blobs/handouts/:id',
    { schema: { params: Joi.object({ id: idSchema }) }, compress: false },
    async ({ params }, reply) => {
      const key = await context.db
        .selectFrom('handouts')
        .selectAll()
        .where('id', '=', params.id)
        .where('expiresAt', '>', new Date().toISOString())
        .executeTakeFirst();
      if (!key) {
        throw refuse.linkExpired();
      }
      reply.type(key.mediaType).header('content-disposition', 'attachment');
      const { blobs } = context;
      const held = { ...key, id: key.blobId ?? key.id };
      return sendBlob(reply, blobs, held, await blobs.sizeOf(held));
    },
  );
}
