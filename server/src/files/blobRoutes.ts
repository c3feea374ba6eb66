import { timingSafeEqual } from 'node:crypto';
import {
  FILE_FORMATS,
  fileType,
  idSchema,
  refuse,
  type SiteFile,
} from '@site-records/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import Joi from 'joi';
import type { ServerContext } from '../context';
import { originOf } from '../http/origin';
import type { BlobKey } from '../storage/blobStore';

const LINK_LIFETIME_MS = 10 * 60_000;

type Use = 'upload' | 'download';

interface SignedLink {
  Params: BlobKey;
  Querystring: { expires: string; signature: string };
}

const schema = {
  params: Joi.object({ companyId: idSchema, id: idSchema }),
  querystring: Joi.object({
    expires: Joi.string().required(),
    signature: Joi.string().hex().length(64).required(),
  }),
};

/** A short-lived address for one file's bytes, which needs no token. */
export function blobLink(
  context: ServerContext,
  request: FastifyRequest,
  use: Use,
  { companyId, id }: BlobKey,
): string {
  const origin = originOf(context, request);
  const expires = String(Date.now() + LINK_LIFETIME_MS);
  const signature = context.installation.mac(use, companyId, id, expires);
  return `${origin}/blobs/${companyId}/${id}?expires=${expires}&signature=${signature}`;
}

export function blobRoutes(open: FastifyInstance, context: ServerContext) {
  async function linkedFile(
    use: Use,
    { params, query }: FastifyRequest<SignedLink>,
  ): Promise<SiteFile> {
    const { companyId, id } = params;
    const expected = context.installation.mac(
      use,
      companyId,
      id,
      query.expires,
    );
    const live =
      timingSafeEqual(Buffer.from(expected), Buffer.from(query.signature)) &&
      Number(query.expires) > Date.now();
    const file =
      live && (await context.ledger.read(companyId).get(fileType, id));
    if (!file) {
      throw refuse.linkExpired();
    }
    return file;
  }

  open.removeAllContentTypeParsers();
  open.addContentTypeParser('*', (_request, _body, done) => done(null));

  open.put<SignedLink>(
    '/blobs/:companyId/:id',
    { schema, decompress: false },
    async request => {
      // Ending the loop early must leave the socket open for the refusal.
      const bytes = request.raw.iterator({ destroyOnReturn: false });
      await context.blobs.put(await linkedFile('upload', request), bytes);
      return { stored: true };
    },
  );

  open.get<SignedLink>(
    '/blobs/:companyId/:id',
    { schema, compress: false },
    async (request, reply) => {
      const file = await linkedFile('download', request);
      const { mediaType, extension } = FILE_FORMATS[file.kind];
      // These headers keep a file from ever running as a page of this site.
      return reply
        .type(mediaType)
        .header('content-length', file.size)
        .header(
          'content-disposition',
          `attachment; filename="${file.id}.${extension}"`,
        )
        .header('content-security-policy', "default-src 'none'; sandbox")
        .header('cache-control', 'no-store')
        .send(await context.blobs.read(file));
    },
  );
}
