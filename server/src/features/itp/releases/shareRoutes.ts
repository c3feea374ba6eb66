import {
  linkWorks,
  mailType,
  may,
  mayShareLink,
  refuse,
  releaseRequestType,
} from '@site-records/domain';
import type { FastifyInstance } from 'fastify';
import { readerOf } from '../../../access/sessions';
import type { ServerContext } from '../../../context';
import { byId, type ById } from '../../../http/byId';
import { originOf } from '../../../http/origin';
import { linkPath } from './links';
import { noteNoticeGiven } from './noticeGiven';

/** Gives a member a link to pass on, where none could be mailed. It is never the mailed one, and its answers say who took it. */
export function shareRoutes(guarded: FastifyInstance, context: ServerContext) {
  guarded.post<ById>('/release-requests/:id/link', byId, async asked => {
    const actor = readerOf(asked, releaseRequestType);
    const { companyId, memberId: sharedBy } = actor;
    const link = await context.ledger.write(companyId, async tx => {
      const request = await tx.get(releaseRequestType, asked.params.id);
      if (!request || !may(actor, 'edit', releaseRequestType, request)) {
        throw refuse.notFound('That request');
      }
      const { linkId } = request;
      const sharedAt = new Date().toISOString();
      if (!linkWorks(request, sharedAt)) {
        throw refuse.linkExpired();
      }
      const mails = await tx.list(mailType, { by: { aboutId: linkId } });
      if (!mayShareLink(request, mails)) {
        throw refuse.notAllowed(
          `This link goes by mail to ${request.email}, so it cannot be shared.`,
        );
      }
      const all = await tx.list(releaseRequestType, { by: { linkId } });
      for (const one of all.filter(({ sharedAt: at }) => !at)) {
        await noteNoticeGiven(tx, { ...one, sharedAt, sharedBy }, sharedAt);
      }
      return { companyId, linkId, sharedBy };
    });
    const path = linkPath(context.installation, link);
    return { url: originOf(context, asked) + path };
  });
}
