import {
  diaryRangeFields,
  idSchema,
  objectSchema,
  refuse,
  type DiaryRange,
} from '@site-records/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { ServerContext } from '../context';
import { pictureIds } from '../pdf/document';
import { handOut } from '../pdf/handouts';
import { printPdf } from '../pdf/printPdf';
import { staffCompany } from '../sealing/routes';
import { sceneOf } from '../sealing/scene';
import { describeRange, rangeTitle } from './describeRange';

const MOST_PICTURES = 1000;

export function diaryRoutes(guarded: FastifyInstance, context: ServerContext) {
  guarded.post<{ Params: { projectId: string }; Body: DiaryRange }>(
    '/projects/:projectId/diary-report',
    {
      schema: {
        params: Joi.object({ projectId: idSchema }),
        body: objectSchema(diaryRangeFields),
      },
    },
    async request => {
      const companyId = staffCompany(request);
      const scene = await sceneOf(context.ledger.read(companyId), {
        companyId,
        ...request.params,
      });
      const document = await describeRange(request.body, scene, context.db);
      if (pictureIds(document).length > MOST_PICTURES) {
        throw refuse.tooLarge(
          'One PDF is limited to 1,000 pictures. Share these days in parts.',
        );
      }
      const bytes = await printPdf(context, companyId, document);
      return handOut(context, request, {
        title: `${rangeTitle(request.body)}, ${scene.project.name}`,
        format: 'pdf',
        bytes,
      });
    },
  );
}
