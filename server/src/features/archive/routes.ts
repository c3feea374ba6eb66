import {
  fileType,
  idSchema,
  LINKS_AT_ONCE,
  may,
  type DownloadLinksReply,
} from '@site-records/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { readerOf } from '../../access/sessions';
import type { ServerContext } from '../../context';
import { blobLink } from '../../files/blobRoutes';

const body = Joi.object({
  ids: Joi.array().min(1).max(LINKS_AT_ONCE).items(idSchema).required(),
});

export function archiveRoutes(
  guarded: FastifyInstance,
  context: ServerContext,
) {
  guarded.post<{ Body: { ids: string[] } }>(
    '/archive/links',
    { schema: { body } },
    async (request): Promise<DownloadLinksReply> => {
      const actor = readerOf(request, fileType);
      const records = context.ledger.read(actor.companyId);
      await records.prefetch(fileType.table, request.body.ids);
      const downloadUrls: Record<string, string> = {};
      for (const id of request.body.ids) {
        const file = await records.get(fileType, id);
        if (file?.uploaded && may(actor, 'read', fileType, file)) {
          downloadUrls[id] = blobLink(context, request, 'download', file);
        }
      }
      return { downloadUrls };
    },
  );
}
