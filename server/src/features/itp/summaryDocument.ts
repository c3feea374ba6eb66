import {
  currentStage,
  DEFECT_STATUSES,
  dotted,
  dueResults,
  formatDay,
  itpTitle,
  itpType,
  memberName,
  memberType,
  OUTCOMES,
  outstandingTone,
  readingText,
  resultsByItem,
  rowsText,
  spacedHash,
  standingText,
  type Failure,
  stageWith,
  type ItemAddress,
  type SignOff,
} from '@site-records/domain';
import {
  mono,
  quiet,
  strong,
  warning,
  type MaybeBlock,
  type Paragraph,
  type PdfDocument,
  type Pill,
} from '../../pdf/document';
import { timeWithOffset } from '../../pdf/wording';
import type { Inspection, Lot } from './itpLot';
import type { DocumentSource } from '../../sealing/sealable';
import { outcomeText } from '../../sealing/documents/checklist';
import { planFacts, templateFact } from './planFacts';
import { stageName } from './stageDocument';

/** The files beside the summary, by id. */
export type Enclosures = Map<string, { path: string; sha256: string }>;

interface Telling {
  lot: Lot;
  timeZone: string;
  time(instant: string): string;
  nameOf(memberId: string | null): string;
  enclosed(fileId: string | null, otherwise: string): Paragraph[];
}

const table = (
  widths: Record<string, number>,
  rows: Paragraph[][][],
): MaybeBlock => ({
  kind: 'table',
  columns: Object.entries(widths).map(([label, width]) => ({ label, width })),
  rows,
});

/** The name that was typed, with the account's where that is another. */
function signerOf(
  { signerName, signedBy }: SignOff,
  nameOf: Telling['nameOf'],
) {
  const [typed, account] = [signerName ?? '', nameOf(signedBy)];
  return typed === account ? [typed] : [typed, ' (account: ', account, ')'];
}

const stagesTable = (
  { stages }: Inspection,
  { time, nameOf, enclosed }: Telling,
) =>
  table(
    { Stage: 135, 'Signed by': 180, 'Sealed PDF and its SHA-256': 208 },
    stages.map(({ stage, number, result }) => {
      const name = [strong(`${number}. `), strong(stageName(stage))];
      if (!result?.signedAt) {
        return [[name], [{ pill: 'Not signed', tone: 'hold' }], []];
      }
      const signers = [
        signerOf(result, nameOf),
        quiet(time(result.signedAt)),
        ...result.countersignatures.flatMap(one => [
          [one.name, ', ', one.company],
          quiet(one.party),
          quiet(time(one.signedAt)),
        ]),
      ];
      return [
        [name, outcomeText({ ...stage, ...result })],
        signers,
        enclosed(result.pdfId, 'Not sealed yet'),
      ];
    }),
  );

/** What one ITP of the lot found of a failed item, and the defects raised on it there. */
function findings(
  { itp, stages, defects }: Inspection,
  { stageId, itemId, fails }: Failure,
  { time, nameOf }: Telling,
): Paragraph[] {
  const signed = stages.find(one => one.stage.id === stageId)?.result;
  const result = signed?.results.find(one => one.itemId === itemId);
  const unseen = fails.find(one => one.itpId === itp.id)?.unseen;
  const raised = defects.filter(
    one => one.sourceStageId === stageId && one.sourceItemId === itemId,
  );
  return [
    result?.outcome && [
      strong(`${OUTCOMES[result.outcome]} in ${itp.reference}`),
      ...(signed?.signedAt
        ? [
            ', signed by ',
            ...signerOf(signed, nameOf),
            `, ${time(signed.signedAt)}`,
          ]
        : [', not signed']),
    ],
    result?.outcome === 'fail' && quiet(result.note),
    unseen && [
      warning('Failed on another device by '),
      warning(nameOf(unseen.by)),
      warning('. The signer did not see this.'),
    ],
    unseen && quiet(unseen.note),
    ...raised.flatMap(
      ({ title, status, closedAt, closedBy, history }): Paragraph[] => [
        [`Defect ${DEFECT_STATUSES[status].toLowerCase()}: `, title],
        !!closedAt && ['Closed by ', nameOf(closedBy), `, ${time(closedAt)}`],
        quiet(history.findLast(entry => entry.note)?.note ?? ''),
      ],
    ),
  ];
}

/** An item's number and words, from the first ITP that has it. */
function itemIn({ inspections }: Lot, { stageId, itemId }: ItemAddress) {
  for (const { stage, number } of inspections.flatMap(one => one.stages)) {
    const index = stage.items.findIndex(item => item.id === itemId);
    if (stage.id === stageId && index >= 0) {
      return [
        [`${number}.${index + 1}`],
        [strong(stage.items[index]?.text ?? '')],
      ];
    }
  }
  const wordings = inspections.flatMap(one => one.wordings);
  const [item] = stageWith(wordings, { stageId, itemId })?.items ?? [];
  return [[], [strong(item?.text ?? itemId)]];
}

/** Each item once, however often it failed. */
const failuresTable = (telling: Telling) =>
  table(
    { 'No.': 44, Item: 150, Now: 94, 'What was found and done': 235 },
    telling.lot.failures.map(failure => [
      ...itemIn(telling.lot, failure),
      [
        failure.clearedBy
          ? { pill: 'Closed', tone: 'pass' }
          : { pill: 'Outstanding', tone: 'fail' },
      ],
      telling.lot.family.flatMap(one => findings(one, failure, telling)),
    ]),
  );

const awaitedTable = ({ stages }: Inspection, { timeZone }: Telling) =>
  table(
    { 'No.': 44, Item: 244, Result: 145, Due: 90 },
    stages.flatMap(({ stage, number, result }) => {
      const byItem = resultsByItem(result?.results);
      const signedAt = result?.signedAt;
      return stage.items.flatMap((item, index) =>
        (signedAt
          ? dueResults(item, byItem.get(item.id), signedAt, timeZone)
          : []
        ).map(({ what, due }) => [
          [`${number}.${index + 1}`],
          [strong(item.text)],
          [what],
          [formatDay(due)],
        ]),
      );
    }),
  );

const setAsideTable = ({ setAside }: Inspection) =>
  table(
    { Version: 60, Item: 228, 'What was recorded': 235 },
    setAside.map(({ templateVersion, item, outcome, reading, note, rows }) => [
      [String(templateVersion)],
      [strong(item.text), quiet(item.criteria)],
      [
        dotted(
          outcome && OUTCOMES[outcome],
          reading !== null &&
            readingText(reading, item.measurement?.unit ?? ''),
          item.table && rows && rowsText(item.table, rows.length),
        ),
        note,
      ],
    ]),
  );

function inspectionBlocks(one: Inspection, telling: Telling): MaybeBlock[] {
  const { lot, time, nameOf, enclosed } = telling;
  const again = one !== lot.first;
  const heading = (text: string): MaybeBlock => ({
    kind: 'heading',
    text: dotted(again && `Re-inspection ${one.itp.reference}`, text),
  });
  return [
    heading('Stages'),
    again &&
      !!one.itp.reinspectionReason && {
        kind: 'text',
        lines: [['Reason: ', one.itp.reinspectionReason]],
      },
    stagesTable(one, telling),
    ...(again ? [] : [heading('Failed items'), failuresTable(telling)]),
    heading('Results awaited'),
    awaitedTable(one, telling),
    heading('Results set aside from another version'),
    setAsideTable(one),
    heading('Attachments'),
    table(
      { Title: 135, 'Added by': 180, 'File and its SHA-256': 208 },
      one.attachments.map(({ title, createdBy, createdAt, fileId }) => [
        [strong(title)],
        [nameOf(createdBy), quiet(time(createdAt))],
        enclosed(fileId, 'Not uploaded yet'),
      ]),
    ),
  ];
}

export function lotBadge({ first: { line }, outstanding }: Lot): Pill {
  const pill = standingText(line, outstanding);
  if (line.status === 'withdrawn') {
    return { pill, tone: 'quiet' };
  }
  return currentStage(line)
    ? { pill: 'Not complete', tone: 'hold' }
    : { pill, tone: outstandingTone(outstanding) };
}

/** The cover of a shared ITP. It tells how things stand today, so it is not sealed. */
export async function itpSummary(
  lot: Lot,
  enclosures: Enclosures,
  { reader, company, project }: DocumentSource,
): Promise<PdfDocument> {
  const { itp } = lot.first;
  const members = await reader.list(memberType);
  const names = new Map(members.map(one => [one.id, memberName(one)]));
  const telling: Telling = {
    lot,
    timeZone: project.timeZone,
    time: instant => timeWithOffset(instant, project.timeZone),
    nameOf: id => names.get(id ?? '') ?? '',
    enclosed(fileId, otherwise) {
      const file = enclosures.get(fileId ?? '');
      return file
        ? [file.path, mono(spacedHash(file.sha256))]
        : [warning(otherwise)];
    },
  };
  const earlier =
    itp.previousItpId && (await reader.get(itpType, itp.previousItpId));
  return {
    eyebrow: dotted(company.name, 'Inspection and test plan', itp.reference),
    title: itpTitle(itp),
    subtitle: 'Summary',
    badge: lotBadge(lot),
    footer: dotted(project.name, itpTitle(itp), 'Summary'),
    blocks: [
      {
        kind: 'facts',
        facts: [
          { label: 'Project', lines: [project.name, project.siteAddress] },
          templateFact(itp),
          { label: 'As at', lines: [telling.time(new Date().toISOString())] },
          !!earlier && {
            label: 'Re-inspection of',
            lines: [earlier.reference, itp.reinspectionReason],
          },
          ...planFacts(itp, itp.details),
        ],
      },
      ...lot.inspections.flatMap(one => inspectionBlocks(one, telling)),
      {
        kind: 'panel',
        lines: [
          strong('This summary is not sealed.'),
          'The signed records are the stage PDFs that come with it, each exactly as it was sealed.',
        ],
      },
    ],
  };
}
