import { itpType, may, refuse } from '@site-records/domain';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import { handOut } from '../../files/handouts';
import { byId, type ById } from '../../http/byId';
import { reportReader } from '../../reports/routes';
import { itpBundle } from './itpBundle';

export function itpRoutes(guarded: FastifyInstance, context: ServerContext) {
  guarded.post<ById>('/itps/:id/bundle', byId, async request => {
    const actor = reportReader(request, itpType);
    const { companyId } = actor;
    const itp = await context.ledger
      .read(companyId)
      .get(itpType, request.params.id);
    if (!itp || !may(actor, 'read', itpType, itp)) {
      throw refuse.notFound('That ITP');
    }
    const bundle = await itpBundle(context, companyId, request.params.id);
    return handOut(context, request, { ...bundle, format: 'zip' });
  });
}
