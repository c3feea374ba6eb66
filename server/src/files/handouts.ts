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
import { sha256Of } from '../storage/sha256';
import { sendBlob } from './sendBlob';

const LIFETIME_MS = 10 * 60_000;

/** A large one lasts longer, so that its download can carry on over a link of 80 kbit/s. */
const lifetimeMs = (size: number) =>
  LIFETIME_MS + Math.floor(size / MEGABYTE) * 100_000;

const MEDIA_TYPES = { pdf: FILE_FORMATS.pdf.mediaType, zip: 'application/zip' };

/** Keeps a file that was made on request just long enough for the app to fetch it. */
export async function handOut(
  context: ServerContext,
  request: FastifyRequest,
  file: { title: string; format: keyof typeof MEDIA_TYPES; bytes: Uint8Array },
): Promise<Handout> {
  const { db, blobs } = context;
  const { title, format, bytes } = file;
  const key = { companyId: actorIn(request).companyId, id: newId() };
  const expiresAt = new Date(
    Date.now() + lifetimeMs(bytes.length),
  ).toISOString();
  const sha256 = sha256Of(bytes);
  const mediaType = MEDIA_TYPES[format];
  await db
    .insertInto('handouts')
    .values({ ...key, mediaType, expiresAt })
    .execute();
  await blobs.put(
    { ...key, size: bytes.length, sha256 },
    Readable.from([bytes]),
  );
  return {
    downloadUrl: `${originOf(context, request)}/blobs/handouts/${key.id}`,
    size: bytes.length,
    sha256,
    fileName: `${sharedFileName(title)}.${format}`,
    mediaType,
  };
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
      return sendBlob(reply, blobs, key, await blobs.sizeOf(key));
    },
  );
}
