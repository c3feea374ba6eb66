import {
  currentStage,
  DEFECT_STATUSES,
  dotted,
  itemKey,
  itpTitle,
  itpType,
  memberName,
  memberType,
  outstanding,
  spacedHash,
  standingText,
  type Failure,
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
import { stageName } from './stageDocument';

/** The files beside the summary, by id. */
export type Enclosures = Map<string, { path: string; sha256: string }>;

interface Telling {
  lot: Lot;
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

const stagesTable = ({ stages }: Inspection, { time, enclosed }: Telling) =>
  table(
    { Stage: 135, 'Signed by': 180, 'Sealed PDF and its SHA-256': 208 },
    stages.map(({ stage, number, result }) => {
      const name = [strong(`${number}. `), strong(stageName(stage))];
      if (!result?.signedAt) {
        return [[name], [{ pill: 'Not signed', tone: 'hold' }], []];
      }
      const signers = [
        result.signerName,
        quiet(time(result.signedAt)),
        ...result.countersignatures.flatMap(one => [
          [one.name, ', ', one.company],
          quiet(one.party),
          quiet(time(one.signedAt)),
        ]),
      ];
      return [
        [name, outcomeText(result.results)],
        signers,
        enclosed(result.pdfId, 'Not sealed yet'),
      ];
    }),
  );

/** Each later, signed look at the item. */
function reinspectionLines(
  itpId: string,
  failure: Failure,
  telling: Telling,
): Paragraph[] {
  return telling.lot.inspections
    .filter(({ itp }) => itp.previousItpId === itpId)
    .flatMap(({ itp, stages }) => {
      const signed = stages.find(
        one => one.stage.id === failure.stageId,
      )?.result;
      const { outcome } =
        signed?.results.find(one => one.itemId === failure.itemId) ?? {};
      const verdict = outcome === 'pass' ? 'Passed' : 'Not passed';
      return [
        outcome &&
          signed?.signedAt && [
            `${verdict} on re-inspection ${itp.reference}, signed by `,
            signed.signerName ?? '',
            `, ${telling.time(signed.signedAt)}`,
          ],
        ...reinspectionLines(itp.id, failure, telling),
      ] as Paragraph[];
    });
}

function failureRow(
  { itp, stages, defects }: Inspection,
  failure: Failure,
  telling: Telling,
): Paragraph[][] {
  const { stageId, itemId } = failure;
  const { stage, number, result } =
    stages.find(one => one.stage.id === stageId) ?? {};
  const index = stage?.items.findIndex(item => item.id === itemId) ?? -1;
  const defectLines = defects
    .filter(one => one.sourceStageId === stageId && one.sourceItemId === itemId)
    .flatMap(({ title, status, closedAt, closedBy, history }): Paragraph[] => [
      [`Defect ${DEFECT_STATUSES[status].toLowerCase()}: `, title],
      !!closedAt && [
        'Closed by ',
        telling.nameOf(closedBy),
        `, ${telling.time(closedAt)}`,
      ],
      quiet(history.findLast(entry => entry.note)?.note ?? ''),
    ]);
  const done = [...defectLines, ...reinspectionLines(itp.id, failure, telling)];
  return [
    [`${number}.${index + 1}`],
    [
      strong(stage?.items[index]?.text ?? itemId),
      failure.unseen
        ? warning('Failed on another device. The signer did not see this.')
        : result?.results.find(one => one.itemId === itemId)?.note,
    ],
    [
      failure.clearedBy
        ? { pill: 'Closed', tone: 'pass' }
        : { pill: 'Outstanding', tone: 'fail' },
    ],
    done.some(Boolean)
      ? done
      : [quiet('No defect or signed re-inspection yet')],
  ];
}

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
    heading('Failed items'),
    table(
      { 'No.': 44, Item: 170, Now: 94, 'What was done': 215 },
      (lot.failures.get(one.itp.id) ?? []).map(failure =>
        failureRow(one, failure, telling),
      ),
    ),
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

/** An item that a re-inspection failed counts too, and each counts once. */
export function lotBadge({ first: { line }, failures }: Lot): Pill {
  const all = outstanding([...failures.values()].flat());
  const left = [...new Map(all.map(one => [itemKey(one), one])).values()];
  const pill = standingText(line, left);
  if (line.status === 'withdrawn') {
    return { pill, tone: 'quiet' };
  }
  return currentStage(line)
    ? { pill: 'Not complete', tone: 'hold' }
    : { pill, tone: left.length > 0 ? 'fail' : 'pass' };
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
          {
            label: 'Template',
            lines: [[itp.name, `, version ${itp.templateVersion}`]],
          },
          { label: 'As at', lines: [telling.time(new Date().toISOString())] },
          !!earlier && {
            label: 'Re-inspection of',
            lines: [earlier.reference, itp.reinspectionReason],
          },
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
