import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  idSchema,
  isId,
  refuse,
  sealPagePath,
  sealType,
  STAFF,
  type SealTrouble,
} from '@site-records/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import Joi from 'joi';
import { actorIn } from '../auth/sessions';
import type { ServerContext } from '../context';
import { handOut } from '../pdf/handouts';
import { itpBundle } from './itpBundle';
import { CHECK_SCRIPT, sealPage, unknownSealPage } from './sealPage';

type ById = { Params: { id: string } };

const byId = { schema: { params: Joi.object({ id: idSchema }) } };

export function staffCompany(request: FastifyRequest): string {
  const { role, companyId } = actorIn(request);
  if (!STAFF.includes(role)) {
    throw refuse.notAllowed('Only admins and members read signed records.');
  }
  return companyId;
}

export function sealRoutes(guarded: FastifyInstance, context: ServerContext) {
  guarded.get<ById>('/sealing/:id', byId, async request => {
    const job = await context.db
      .selectFrom('sealJobs')
      .select(['failures', 'damagedIds'])
      .where('companyId', '=', staffCompany(request))
      .where('recordId', '=', request.params.id)
      .executeTakeFirst();
    return {
      failures: job?.failures ?? 0,
      damagedIds: JSON.parse(job?.damagedIds ?? '[]'),
    } satisfies SealTrouble;
  });

  guarded.post<ById>('/itps/:id/bundle', byId, async request => {
    const companyId = staffCompany(request);
    const bundle = await itpBundle(context, companyId, request.params.id);
    return handOut(context, request, { ...bundle, format: 'zip' });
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
    const seal =
      link && (await context.ledger.read(link.companyId).get(sealType, id));
    return seal && sealPage(seal, JSON.parse(link.facts));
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
