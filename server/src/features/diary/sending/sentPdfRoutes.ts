import {
  dispatchType,
  FILE_FORMATS,
  isId,
  isListedProject,
  PDF_LINK_DAYS,
  projectType,
} from '@site-records/domain';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../../context';
import { DAY_MS, fromNow } from '../../../mail/mailRows';
import { html } from '../../../publicPages/html';
import { notice, pageFrame } from '../../../publicPages/pageFrame';
import { pdfName, sealsOf, sentPdfPath } from './postMail';

type Link = Record<'companyId' | 'token' | 'place', string>;

const GONE = pageFrame(
  'This link does not work',
  'Site Records',
  html`${notice('fail', `A link to a PDF works for ${PDF_LINK_DAYS} days.`)}
    <p>Check the address, or ask the builder to send it again.</p>`,
);

/** Serves the PDFs that were too large to attach. It needs no account: a link's token cannot be guessed. */
export function sentPdfRoutes(open: FastifyInstance, context: ServerContext) {
  async function sealAt({ companyId, token: linkToken, place }: Link) {
    const reader = context.ledger.read(companyId);
    const [dispatch] = await reader.list(dispatchType, { by: { linkToken } });
    const project =
      dispatch && (await reader.get(projectType, dispatch.projectId));
    const live =
      project &&
      isListedProject(project) &&
      (dispatch.postedAt ?? '') > fromNow(-PDF_LINK_DAYS * DAY_MS);
    return live && (await sealsOf(reader, dispatch))[Number(place) - 1];
  }

  open.get<{ Params: Link }>(
    sentPdfPath(':companyId', ':token', ':place'),
    { compress: false },
    async ({ params }, reply) => {
      const { companyId, token } = params;
      const seal = isId(companyId) && isId(token) && (await sealAt(params));
      reply.header('cache-control', 'no-store');
      if (!seal) {
        return reply
          .status(404)
          .type('text/html; charset=utf-8')
          .send(GONE.markup);
      }
      const name = encodeURIComponent(pdfName(seal)).replace(
        /['()]/g,
        mark => `%${mark.charCodeAt(0).toString(16)}`,
      );
      return reply
        .type(FILE_FORMATS.pdf.mediaType)
        .header('content-disposition', `attachment; filename*=UTF-8''${name}`)
        .header('content-security-policy', "default-src 'none'; sandbox")
        .send(await context.blobs.read({ companyId, id: seal.pdfId }));
    },
  );
}
