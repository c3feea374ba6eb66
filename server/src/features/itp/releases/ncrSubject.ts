import {
  DISPOSITIONS,
  dotted,
  isProposed,
  ncrFingerprint,
  ncrTitle,
  ncrType,
  readNcrFindings,
  standingDecisions,
  testFindingText,
  testTitle,
  type NcrDecision,
  type RecordReader,
  type ReleaseAnswer,
  type ReleaseRequest,
} from '@site-records/domain';
import type { Subject, SubjectLine } from './subject';

const lineOf = (
  label: string,
  said: readonly (string | null | undefined)[],
  photoIds: string[] = [],
): SubjectLine => {
  const paragraphs = said
    .flatMap(text => text?.split('\n') ?? [])
    .filter(Boolean);
  const summary = [...dotted(...paragraphs)].slice(0, 300).join('');
  return { id: label, label, summary, paragraphs, photoIds };
};

export async function ncrSubject(
  reader: RecordReader,
  { id: requestId, itpId, ncrId, party }: ReleaseRequest,
): Promise<Subject | undefined> {
  const ncr = await reader.get(ncrType, ncrId ?? '');
  const found = ncr && (await readNcrFindings(reader, ncr));
  if (!ncr || !found || ncr.withdrawn || ncr.itpId !== itpId) {
    return undefined;
  }
  const { itp, stageTitle, item, tests } = found;
  const decisionOf = (answer: ReleaseAnswer): Partial<NcrDecision> => ({
    id: answer.id,
    name: answer.name,
    company: answer.company || party,
    approved: answer.decision !== 'refuse',
    note: answer.note,
    at: answer.at,
    signatureImageId: answer.signatureImageId,
    covers: ncrFingerprint(ncr),
    link: {
      requestId,
      party,
      mailedTo: answer.mailedTo,
      sharedBy: answer.sharedBy,
      conditional: answer.decision === 'conditions',
    },
  });
  const lines = [
    lineOf('Raised on', [
      dotted(stageTitle ?? 'The whole lot', item?.text),
      item?.criteria,
    ]),
    lineOf('What is wrong', [ncr.description], ncr.photoIds),
    lineOf(
      'Test results',
      tests
        .map(test => `${testTitle(test)}: ${testFindingText(test)}`)
        .filter(text => !ncr.description.includes(text)),
    ),
    lineOf('Cause', [ncr.cause]),
    lineOf('Disposition', [
      ncr.disposition && DISPOSITIONS[ncr.disposition],
      ncr.proposal,
    ]),
  ];
  return {
    recordIds: [ncr.id],
    detail: dotted(ncrTitle(ncr), itp.name, itp.reference),
    lines: lines.filter(line => line.summary),
    ...(!isProposed(ncr) && {
      notReady:
        'Its cause and disposition are not filled in yet. Open this link again when they are.',
    }),
    accepted: standingDecisions(ncr).some(
      one => one.approved && one.link?.requestId === requestId,
    ),
    locked: ncr.locked,
    pdfId: ncr.pdfId,
    stepsFor: answer => [
      {
        type: ncrType,
        op: 'update',
        recordId: ncr.id,
        payload: { decisions: [decisionOf(answer)] },
      },
    ],
  };
}
