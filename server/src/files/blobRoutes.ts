import { timingSafeEqual } from 'node:crypto';
import {
  checked,
  FILE_FORMATS,
  fileType,
  idSchema,
  refuse,
  type SiteFile,
} from '@site-records/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import Joi from 'joi';
import type { ServerContext } from '../context';
import { originOf } from '../http/origin';
import type { BlobKey } from '../storage/blobStore';
import { appendBytes, resumeOffset } from './resumedUploads';
import { sendBlob } from './sendBlob';
import { dropParts } from './uploadParts';

const LINK_LIFETIME_MS = 10 * 60_000;

const PATH = '/blobs/:companyId/:id';

const TUS_HEADERS = { 'tus-resumable': '1.0.0', 'cache-control': 'no-store' };

const offsetSchema = Joi.string()
  .pattern(/^\d{1,12}$/)
  .required()
  .label('Upload-Offset');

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
  const isFor = (use: Use, { params, query }: FastifyRequest<SignedLink>) =>
    timingSafeEqual(
      Buffer.from(
        context.installation.mac(
          use,
          params.companyId,
          params.id,
          query.expires,
        ),
      ),
      Buffer.from(query.signature),
    ) && Number(query.expires) > Date.now();

  async function linkedFile(
    use: Use,
    request: FastifyRequest<SignedLink>,
  ): Promise<SiteFile> {
    const { companyId, id } = request.params;
    const file =
      isFor(use, request) &&
      (await context.ledger.read(companyId).get(fileType, id));
    if (!file) {
      throw refuse.linkExpired();
    }
    return file;
  }

  async function download(
    request: FastifyRequest<SignedLink>,
    reply: FastifyReply,
  ) {
    const file = await linkedFile('download', request);
    const { mediaType, extension } = FILE_FORMATS[file.kind];
    // These headers keep a file from ever running as a page of this site.
    reply
      .type(mediaType)
      .header(
        'content-disposition',
        `attachment; filename="${file.id}.${extension}"`,
      )
      .header('content-security-policy', "default-src 'none'; sandbox");
    return sendBlob(reply, context.blobs, file, file.size);
  }

  open.removeAllContentTypeParsers();
  open.addContentTypeParser('*', (_request, _body, done) => done(null));

  open.put<SignedLink>(PATH, { schema, decompress: false }, async request => {
    const file = await linkedFile('upload', request);
    // Ending the loop early must leave the socket open for the refusal.
    const bytes = request.raw.iterator({ destroyOnReturn: false });
    await context.blobs.put(file, bytes);
    await dropParts(context, file);
    return { stored: true };
  });

  // HEAD and PATCH are the core of tus 1.0.
  open.head<SignedLink>(
    PATH,
    { schema, compress: false },
    async (request, reply) => {
      if (isFor('download', request)) {
        return download(request, reply);
      }
      const file = await linkedFile('upload', request);
      return reply
        .headers({
          ...TUS_HEADERS,
          'upload-offset': await resumeOffset(context, file),
          'upload-length': file.size,
        })
        .send();
    },
  );

  open.patch<SignedLink>(
    PATH,
    { schema, decompress: false },
    async (request, reply) => {
      reply.headers(TUS_HEADERS);
      const file = await linkedFile('upload', request);
      const from = checked(offsetSchema, request.headers['upload-offset']);
      const offset = await appendBytes(
        context,
        file,
        Number(from),
        request.raw,
      );
      return reply.status(204).header('upload-offset', offset).send();
    },
  );

  open.get<SignedLink>(PATH, { schema, compress: false }, download);
}
