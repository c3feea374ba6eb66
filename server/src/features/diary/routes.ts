import {
  datesOfRange,
  diaryDayType,
  diaryRangeFields,
  field,
  labourCsv,
  refuse,
  REPORT_FORMATS,
  type DiaryRange,
} from '@site-records/domain';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../context';
import { handOut } from '../../files/handouts';
import type { ReportKind } from '../../reports/reportKind';
import {
  choicesSchema,
  inProject,
  reportNow,
  reportReader,
  type InProject,
} from '../../reports/routes';
import { documentSourceOf } from '../../sealing/documentSource';
import { describeRange, rangeTitle } from './describeRange';
import { readLabourIn } from './labourReport';

const format = field.choice('Format', REPORT_FORMATS).orElse(() => 'pdf');

export const rangeReport: ReportKind<DiaryRange> = {
  name: 'diary',
  reads: diaryDayType,
  fields: diaryRangeFields,
  title(range, { project }) {
    datesOfRange(range);
    return `${rangeTitle(range)}, ${project.name}`;
  },
  describe: describeRange,
};

export function diaryRoutes(guarded: FastifyInstance, context: ServerContext) {
  guarded.post<InProject & { Body: DiaryRange & { format: string } }>(
    '/projects/:projectId/diary-report',
    {
      schema: {
        params: inProject,
        body: choicesSchema({ fields: { ...diaryRangeFields, format } }),
      },
    },
    async request => {
      const { body: range, params } = request;
      if (range.format === 'pdf') {
        return reportNow(context, request, rangeReport, range);
      }
      const { companyId } = reportReader(
        request,
        diaryDayType,
        params.projectId,
      );
      const source = await documentSourceOf(context.ledger.read(companyId), {
        companyId,
        ...params,
      });
      if (range.report !== 'labour') {
        throw refuse.invalid('Only the labour report comes as CSV.');
      }
      return handOut(context, request, {
        title: await rangeReport.title(range, source),
        format: 'csv',
        bytes: Buffer.from(labourCsv(await readLabourIn(range, source))),
      });
    },
  );
}
