import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  INDUCTION_PAGES,
  inductionPath,
  isId,
  MEGABYTE,
  opensSite,
  projectType,
  refuse,
} from '@site-records/domain';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { ServerContext } from '../../context';
import { originOf } from '../../http/origin';
import { sendPage, serveForms } from '../../publicPages/formPages';
import { PAD_SCRIPT } from '../../publicPages/pageFrame';
import { actOn, openVisit, visitPage } from './visit';

interface SiteLink {
  Params: { companyId: string; projectId: string; code: string };
  Body: URLSearchParams;
}

const LINK = `${INDUCTION_PAGES}/:companyId/:projectId/:code`;

// For each route and address: ten tries each for 100 workers on one site's Wi-Fi.
const config = { rateLimit: { max: 1000, timeWindow: '10 minutes' } };

/** The longest that browsers keep a cookie. */
const PASS_SECONDS = 400 * 24 * 60 * 60;

/** The pages behind a site's QR code. They need no account. */
export function inductionRoutes(open: FastifyInstance, context: ServerContext) {
  serveForms(
    open,
    ({ code, message }) =>
      code === 'code_not_recognised' && [
        message,
        'Scan the QR code on site again, or see the site manager.',
      ],
  );

  async function visitOf({ params, headers }: FastifyRequest<SiteLink>) {
    const { companyId, projectId, code } = params;
    const project =
      [companyId, projectId].every(isId) &&
      (await context.ledger.read(companyId).get(projectType, projectId));
    if (!project || !opensSite(project, code)) {
      throw refuse.codeNotRecognised();
    }
    const [, pass = ''] = /(?:^|; )pass=(\w+)/.exec(headers.cookie ?? '') ?? [];
    return openVisit(context, project, pass);
  }

  open.get(PAD_SCRIPT, async (_request, reply) =>
    reply
      .type('text/javascript')
      .send(await readFile(join(context.assetsDir, PAD_SCRIPT))),
  );

  open.get<SiteLink>(LINK, { config }, async (request, reply) =>
    sendPage(reply, 200, visitPage(await visitOf(request))),
  );

  open.post<SiteLink>(
    LINK,
    { config, bodyLimit: MEGABYTE },
    async (request, reply) => {
      const visit = await visitOf(request);
      const outcome = await actOn(visit, request.body ?? new URLSearchParams());
      if ('page' in outcome) {
        return sendPage(reply, outcome.status, outcome.page);
      }
      // With no Path it belongs to the link's folder: to this site, whatever its code becomes.
      const cookie = [
        `pass=${outcome.passCode}`,
        `Max-Age=${outcome.passCode ? PASS_SECONDS : 0}`,
        'HttpOnly',
        'SameSite=Lax',
        ...(originOf(context, request).startsWith('https:') ? ['Secure'] : []),
      ];
      return reply
        .header('set-cookie', cookie.join('; '))
        .redirect(inductionPath(visit.gate.project), 303);
    },
  );
}
