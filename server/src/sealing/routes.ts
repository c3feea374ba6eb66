import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  isId,
  may,
  sealPagePath,
  sealType,
  type SealTrouble,
} from '@site-records/domain';
import type { FastifyInstance } from 'fastify';
import { byId, type ById } from '../http/byId';
import { readerOf } from '../access/sessions';
import type { ServerContext } from '../context';
import { sealableFor } from './sealable';
import { CHECK_SCRIPT, sealPage, unknownSealPage } from './sealPage';

export function sealRoutes(guarded: FastifyInstance, context: ServerContext) {
  guarded.get<ById>('/sealing/:id', byId, async request => {
    const actor = readerOf(request, sealType);
    const found = await context.db
      .selectFrom('sealJobs')
      .select(['projectId', 'failures', 'damagedIds'])
      .where('companyId', '=', actor.companyId)
      .where('recordId', '=', request.params.id)
      .executeTakeFirst();
    const job =
      found && may(actor, 'read', sealType, { projectId: found.projectId })
        ? found
        : undefined;
    return {
      failures: job?.failures ?? 0,
      damagedIds: JSON.parse(job?.damagedIds ?? '[]'),
    } satisfies SealTrouble;
  });
}

/** The page behind a PDF's QR code. It needs no account: a seal's id cannot be guessed. */
export function sealPageRoutes(open: FastifyInstance, context: ServerContext) {
  async function pageOf(id: string) {
    const link =
      isId(id) &&
      (await context.db
        .selectFrom('sealChain')
        .select(['companyId', 'facts'])
        .where('id', '=', id)
        .executeTakeFirst());
    const reader = link && context.ledger.read(link.companyId);
    const seal = reader && (await reader.get(sealType, id));
    if (!link || !reader || !seal) {
      return undefined;
    }
    const sealable = sealableFor(context.sealables, seal.table);
    const superseded = await sealable?.superseded?.(seal.recordId, reader);
    return sealPage(seal, JSON.parse(link.facts), superseded);
  }

  open.get<ById>(sealPagePath(':id'), async ({ params }, reply) => {
    const page = await pageOf(params.id.toLowerCase());
    return reply
      .status(page ? 200 : 404)
      .header('cache-control', 'no-store')
      .type('text/html; charset=utf-8')
      .send((page || unknownSealPage()).markup);
  });

  open.get(CHECK_SCRIPT, async (_request, reply) =>
    reply
      .type('text/javascript; charset=utf-8')
      .send(await readFile(join(context.assetsDir, CHECK_SCRIPT))),
  );
}
