import {
  DISPOSITIONS,
  dotted,
  itpTitle,
  looseName,
  nameOfMember,
  ncrTitle,
  ncrType,
  readNcrFindings,
  standingDecisions,
  testFindingText,
  testTitle,
  type Ncr,
  type NcrDecision,
  type RecordReader,
} from '@site-records/domain';
import {
  quiet,
  strong,
  type MaybeBlock,
  type Paragraph,
} from '../../../pdf/document';
import { timeWithOffset } from '../../../pdf/wording';
import {
  keptApartNotice,
  readKeptApart,
} from '../../../sealing/documents/keptApart';
import { serverNotice } from '../../../sealing/documents/serverNotice';
import type { Sealable } from '../../../sealing/sealable';
import { linkWayText } from '../releases/noticeBlocks';
import { pdfHashes, photoBlock } from './enclosedFiles';

/** How a decision's name got there. */
async function howGiven({ by, link, name }: NcrDecision, reader: RecordReader) {
  if (link) {
    return linkWayText(reader, link);
  }
  const account = await nameOfMember(reader, by);
  return looseName(account) === looseName(name)
    ? 'From their own account'
    : `Name as typed. From the account of ${account}`;
}

async function ncrContext(ncr: Ncr, reader: RecordReader) {
  const found = await readNcrFindings(reader, ncr);
  if (!found) {
    throw new Error(`The ITP of NCR ${ncr.id} is missing.`);
  }
  const { itp, stageTitle, item, tests, signedPast } = found;
  const standing = standingDecisions(ncr);
  return {
    itp: { id: itp.id, reference: itp.reference, title: itpTitle(itp) },
    stageTitle,
    item: item && { text: item.text, criteria: item.criteria },
    raisedBy: await nameOfMember(reader, ncr.createdBy),
    tests: tests.map(test => ({
      id: test.id,
      finding: `${testTitle(test)}: ${testFindingText(test)}`,
    })),
    signedPast: signedPast.map(({ title }) => title),
    decisions: await Promise.all(
      ncr.decisions.map(async one => ({
        ...one,
        how: await howGiven(one, reader),
        stands: standing.includes(one),
      })),
    ),
    keptApart: await readKeptApart(reader, ncrType, ncr),
  };
}

const section = (text: string, ...lines: Paragraph[]): MaybeBlock[] => [
  { kind: 'heading', text },
  { kind: 'text', lines },
];

export const sealableNcr: Sealable<Ncr> = {
  type: ncrType,
  async describe(ncr, { reader, company, project }) {
    const context = await ncrContext(ncr, reader);
    const { itp, stageTitle, item, tests, decisions, keptApart } = context;
    const time = (instant: string) => timeWithOffset(instant, project.timeZone);
    const disposition = ncr.disposition ? DISPOSITIONS[ncr.disposition] : '';
    const approvals = decisions.filter(one => one.stands);
    const raised = { what: 'this NCR was raised', at: ncr.createdAt };
    return {
      title: dotted(itp.title, ncrTitle(ncr)),
      context,
      follows: [
        raised,
        ...approvals.map(({ at }) => ({ what: 'it was approved', at })),
      ],
      signers: approvals.map(one => ({
        role: 'Disposition approved by',
        name: one.name,
        signedAt: one.at,
        signatureImageId: one.signatureImageId,
        details: [one.company, one.how],
        byServerClock: !!one.link,
        follows: [raised],
      })),
      document: {
        eyebrow: dotted(company.name, 'Non-conformance report', itp.reference),
        title: ncrTitle(ncr),
        subtitle: itp.title,
        badge: {
          pill: `Closed: ${disposition.toLowerCase()}`,
          tone:
            context.signedPast[0] ||
            keptApart[0] ||
            approvals.some(one => one.link?.conditional)
              ? 'hold'
              : 'pass',
        },
        footer: dotted(project.name, itp.title, ncrTitle(ncr)),
        blocks: [
          {
            kind: 'facts',
            facts: [
              { label: 'Project', lines: [project.name, project.siteAddress] },
              {
                label: 'Raised on',
                lines: [stageTitle ?? 'The whole lot', item?.text],
              },
              {
                label: 'Raised by',
                lines: [context.raisedBy, time(ncr.createdAt)],
              },
              { label: 'Disposition', lines: [disposition] },
            ],
          },
          serverNotice(
            'hold',
            'These stages were signed by someone who had not seen this NCR approved.',
            context.signedPast,
          ),
          keptApartNotice(keptApart),
          ncr.duplicateNumber && {
            kind: 'text',
            lines: [
              'Another NCR has this number, because the server was restored from a backup.',
            ],
          },
          ...section(
            'What is wrong',
            ncr.description,
            !!item?.criteria && [quiet('Acceptance criteria: '), item.criteria],
            ...tests.map(({ finding }) => [quiet('Sealed result: '), finding]),
          ),
          photoBlock('As found, photo', ncr.photoIds),
          ...section('Cause', ncr.cause),
          ...section(
            'Disposition',
            strong(disposition),
            ncr.proposal,
            ...approvals.map(
              ({ name, note, link }) =>
                !!note && [
                  quiet(
                    link?.conditional ? 'Conditions set by ' : 'Note from ',
                  ),
                  quiet(name),
                  quiet(': '),
                  note,
                ],
            ),
          ),
          { kind: 'heading', text: 'Earlier decisions' },
          {
            kind: 'table',
            columns: [
              { label: 'Decision', width: 110 },
              { label: 'By', width: 200 },
              { label: 'Note', width: 213 },
            ],
            rows: decisions
              .filter(one => !one.stands)
              .map(one => [
                [
                  strong(
                    one.approved
                      ? 'Approved as it read before'
                      : 'Not approved',
                  ),
                ],
                [
                  dotted(one.name, one.company),
                  quiet(one.how),
                  quiet(time(one.at)),
                ],
                [one.note],
              ]),
          },
          ...section('Action taken', ncr.action),
          await pdfHashes(reader, 'Evidence', ncr.evidencePdfIds),
          photoBlock('Evidence, photo', ncr.evidencePhotoIds),
        ],
      },
    };
  },
};
