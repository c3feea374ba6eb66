import {
  dotted,
  idSchema,
  inductionPath,
  inductionType,
  refuse,
} from '@site-records/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { ServerContext } from '../../context';
import { originOf } from '../../http/origin';
import { strong } from '../../pdf/document';
import { handOut } from '../../files/handouts';
import { printPdf } from '../../files/printPdf';
import { readerOf } from '../../access/sessions';
import { letterheadOf } from '../../sealing/documents/letterhead';
import { documentSourceOf } from '../../sealing/documentSource';

/** The site's QR code as a page to print. */
export function posterRoutes(guarded: FastifyInstance, context: ServerContext) {
  guarded.post<{ Params: { id: string }; Body: { inductionCode: string } }>(
    '/projects/:id/induction-poster',
    {
      schema: {
        params: Joi.object({ id: idSchema }),
        body: Joi.object({ inductionCode: Joi.string().required() }),
      },
    },
    async request => {
      const { companyId } = readerOf(request, inductionType, request.params.id);
      const { company, project } = await documentSourceOf(
        context.ledger.read(companyId),
        {
          companyId,
          projectId: request.params.id,
        },
      );
      // Otherwise a poster printed just after a replacement could carry the old code.
      if (request.body.inductionCode !== project.inductionCode) {
        throw refuse.conflict(
          "The site's code has changed. Try again once this device has synced.",
        );
      }
      const bytes = await printPdf(context, companyId, {
        letterhead: letterheadOf({ company, project }),
        eyebrow: company.name,
        title: 'Scan to sign in and out',
        subtitle: dotted(project.name, project.siteAddress),
        footer: `Site code ${project.inductionCode}`,
        blocks: [
          {
            kind: 'poster',
            link: originOf(context, request) + inductionPath(project),
          },
          {
            kind: 'heading',
            text: "Point your phone's camera at the code. You need no app and no account.",
          },
          {
            kind: 'text',
            lines: [
              [
                strong('First time here? '),
                'Read the induction, answer its questions and sign.',
              ],
              [strong('Leaving? '), 'Scan the code again and tap Sign out.'],
              [strong('No phone? '), 'See the site manager.'],
            ],
          },
        ],
      });
      const title = `${project.name} sign-in poster`;
      return handOut(context, request, { title, format: 'pdf', bytes });
    },
  );
}
