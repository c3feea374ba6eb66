import type { FastifyInstance } from 'fastify';
import { staffCompany } from '../../access/sessions';
import type { ServerContext } from '../../context';
import { handOut } from '../../files/handouts';
import { byId, type ById } from '../../http/byId';
import { itpBundle } from './itpBundle';

export function itpRoutes(guarded: FastifyInstance, context: ServerContext) {
  guarded.post<ById>('/itps/:id/bundle', byId, async request => {
    const companyId = staffCompany(request);
    const bundle = await itpBundle(context, companyId, request.params.id);
    return handOut(context, request, { ...bundle, format: 'zip' });
  });
}
