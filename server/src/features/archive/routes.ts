import {
  dateSchema,
  fileType,
  idSchema,
  LINKS_AT_ONCE,
  may,
  projectType,
  sealType,
  type DateRange,
  type DownloadLinksReply,
} from '@site-records/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { readerOf } from '../../access/sessions';
import type { ServerContext } from '../../context';
import { blobLink } from '../../files/blobRoutes';
import { sealingIdentity } from '../../sealing/identity';
import { stateLastSeals } from './sealStatement';

const body = Joi.object({
  ids: Joi.array().min(1).max(LINKS_AT_ONCE).items(idSchema).required(),
});

const scope = Joi.object({
  projectIds: Joi.array().max(10_000).items(idSchema).required(),
  from: dateSchema.allow(null).default(null),
  to: dateSchema.allow(null).default(null),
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

  guarded.post<{ Body: DateRange & { projectIds: string[] } }>(
    '/archive/last-seals',
    { schema: { body: scope } },
    async request => {
      const actor = readerOf(request, sealType);
      const records = context.ledger.read(actor.companyId);
      const asked = new Set(request.body.projectIds);
      const projects = (await records.list(projectType)).filter(
        one => asked.has(one.id) && may(actor, 'read', projectType, one),
      );
      const identity = await sealingIdentity(context, context.printer);
      return stateLastSeals(records, projects, request.body, identity);
    },
  );
}
