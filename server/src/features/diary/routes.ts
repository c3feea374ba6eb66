import {
  diaryDayType,
  diaryRangeFields,
  field,
  idSchema,
  labourCsv,
  objectSchema,
  refuse,
  REPORT_FORMATS,
  type DiaryRange,
} from '@site-records/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import type { ServerContext } from '../../context';
import { pictureIds } from '../../pdf/document';
import { handOut } from '../../files/handouts';
import { printPdf } from '../../files/printPdf';
import { readerOf } from '../../access/sessions';
import { documentSourceOf } from '../../sealing/documentSource';
import { describeRange, rangeTitle } from './describeRange';
import { readLabourIn } from './labourReport';

const format = field.choice('Format', REPORT_FORMATS).orElse(() => 'pdf');

const MOST_PICTURES = 1000;

export function diaryRoutes(guarded: FastifyInstance, context: ServerContext) {
  guarded.post<{
    Params: { projectId: string };
    Body: DiaryRange & { format: string };
  }>(
    '/projects/:projectId/diary-report',
    {
      schema: {
        params: Joi.object({ projectId: idSchema }),
        body: objectSchema({ ...diaryRangeFields, format }),
      },
    },
    async request => {
      const { companyId } = readerOf(
        request,
        diaryDayType,
        request.params.projectId,
      );
      const source = await documentSourceOf(context.ledger.read(companyId), {
        companyId,
        ...request.params,
      });
      const title = `${rangeTitle(request.body)}, ${source.project.name}`;
      if (request.body.format === 'csv') {
        if (request.body.report !== 'labour') {
          throw refuse.invalid('Only the labour report comes as CSV.');
        }
        const csv = labourCsv(await readLabourIn(request.body, source));
        return handOut(context, request, {
          title,
          format: 'csv',
          bytes: Buffer.from(csv),
        });
      }
      const document = await describeRange(request.body, source);
      if (pictureIds(document).length > MOST_PICTURES) {
        throw refuse.tooLarge(
          'One PDF is limited to 1,000 pictures. Share these days in parts.',
        );
      }
      const bytes = await printPdf(context, companyId, document);
      return handOut(context, request, {
        title,
        format: 'pdf',
        bytes,
      });
    },
  );
}
