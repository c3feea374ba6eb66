import {
  dotted,
  itpStageResultType,
  itpTitle,
  itpType,
  limitsText,
  outsideLimits,
  readSampleTests,
  stageResultId,
  standingTests,
  TEST_OUTCOMES,
  testFindingText,
  testResultType,
  testTitle,
  testValueText,
  type RecordReader,
  type TestResult,
} from '@site-records/domain';
import { quiet, strong, warning, type Pill } from '../../../pdf/document';
import { timeWithOffset } from '../../../pdf/wording';
import { serverNotice } from '../../../sealing/documents/serverNotice';
import type { Sealable } from '../../../sealing/sealable';
import { planFacts } from '../planFacts';
import { pdfHashes, photoBlock } from './enclosedFiles';

const TONES = { pass: 'pass', fail: 'fail', na: 'hold' } as const;

const told = (test: TestResult) => ({
  id: test.id,
  outcome: test.outcome ?? 'na',
  finding: testFindingText(test),
  signerName: test.signerName ?? '',
  signedAt: test.signedAt ?? test.createdAt,
});

/** What the server holds around a result now. */
async function testContext(test: TestResult, reader: RecordReader) {
  const { itpId, stageId, itemId } = test;
  const itp = await reader.get(itpType, itpId);
  const signed = await reader.get(
    itpStageResultType,
    stageResultId(itpId, stageId),
  );
  if (!itp || !signed) {
    throw new Error(`The stage of test result ${test.id} is missing.`);
  }
  const item = itp.stages
    .find(({ id }) => id === stageId)
    ?.items.find(({ id }) => id === itemId);
  const all = await readSampleTests(reader, test);
  const context = {
    itp: { id: itp.id, reference: itp.reference, title: itpTitle(itp) },
    stage: { title: signed.stageTitle, signedAt: signed.signedAt },
    item: { text: item?.text ?? '', criteria: item?.criteria ?? '' },
    corrects: all.filter(one => test.correctsIds.includes(one.id)).map(told),
    others: standingTests(all)
      .filter(one => one.id !== test.id)
      .map(told),
  };
  return {
    context,
    lotFacts: planFacts({ ...itp, parties: [] }, signed.details),
  };
}

export const sealableTest: Sealable<TestResult> = {
  type: testResultType,
  async superseded(id, reader) {
    const test = await reader.get(testResultType, id);
    const all = test ? await readSampleTests(reader, test) : [];
    return all.some(one => one.correctsIds.includes(id))
      ? 'This result is superseded by a signed correction. Ask the builder for its PDF.'
      : undefined;
  },
  async describe(test, { reader, company, project }) {
    const { context, lotFacts } = await testContext(test, reader);
    const { itp, stage, item, corrects, others } = context;
    const { measurement, reading, laboratory, reportNumber, reportId } = test;
    const outcome = test.outcome ?? 'na';
    const time = (instant: string) => timeWithOffset(instant, project.timeZone);
    const another = (one: ReturnType<typeof told>) => [
      `${TEST_OUTCOMES[one.outcome]}: `,
      one.finding,
      '. Signed by ',
      one.signerName,
      `, ${time(one.signedAt)}`,
    ];
    const disputed =
      outcome === 'pass' && others.some(one => one.outcome === 'fail');
    const badge: Pill = disputed
      ? { pill: 'Pass; another result failed', tone: 'hold' }
      : { pill: TEST_OUTCOMES[outcome], tone: TONES[outcome] };
    const kind = corrects[0] ? 'Corrected test result' : 'Test result';
    return {
      title: dotted(itp.title, kind, testTitle(test)),
      context,
      follows: stage.signedAt
        ? [{ what: 'its stage was signed', at: stage.signedAt }]
        : [],
      document: {
        eyebrow: dotted(company.name, kind, itp.reference),
        title: itp.title,
        subtitle: testTitle(test),
        badge,
        footer: dotted(project.name, itp.title, kind),
        blocks: [
          {
            kind: 'facts',
            facts: [
              { label: 'Project', lines: [project.name, project.siteAddress] },
              {
                label: 'Stage',
                lines: [
                  stage.title,
                  !!stage.signedAt && `Signed ${time(stage.signedAt)}`,
                ],
              },
              !!laboratory && { label: 'Laboratory', lines: [laboratory] },
              !!reportNumber && {
                label: 'Report number',
                lines: [reportNumber],
              },
              ...lotFacts,
            ],
          },
          serverNotice(
            disputed ? 'fail' : 'hold',
            'The server holds another result for this sample. The lot goes by the worse.',
            others.map(another),
          ),
          {
            kind: 'table',
            columns: [
              { label: 'Test', width: 250 },
              { label: 'Limits', width: 100 },
              { label: 'Value', width: 93 },
              { label: 'Outcome', width: 80 },
            ],
            rows: [
              [
                [
                  strong(testTitle(test)),
                  item.text !== test.name && item.text,
                  quiet(item.criteria),
                ],
                [(measurement && limitsText(measurement)) || quiet('–')],
                outsideLimits(measurement, reading)
                  ? [warning(testValueText(test)), warning('Outside')]
                  : [
                      reading === null
                        ? quiet('–')
                        : strong(testValueText(test)),
                    ],
                [{ pill: TEST_OUTCOMES[outcome], tone: TONES[outcome] }],
              ],
            ],
          },
          !!test.note && {
            kind: 'text',
            lines: [[strong('Note: '), test.note]],
          },
          corrects.length > 0 && {
            kind: 'notice',
            tone: 'quiet',
            lines: [
              strong('This supersedes'),
              ...corrects.map(another),
              ['Reason: ', test.correctionReason],
            ],
          },
          await pdfHashes(
            reader,
            'The laboratory’s report',
            reportId ? [reportId] : [],
          ),
          photoBlock('Report, photo', test.photoIds),
          test.signedTogether > 1 && {
            kind: 'text',
            lines: [
              quiet(
                `One signature was given for ${test.signedTogether} results together.`,
              ),
            ],
          },
        ],
      },
    };
  },
};
