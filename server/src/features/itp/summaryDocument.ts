import {
  currentStage,
  dotted,
  itpTitle,
  itpType,
  OUTCOMES,
  outstandingTone,
  readingText,
  rowsText,
  spacedHash,
  standingText,
} from '@site-records/domain';
import {
  mono,
  quiet,
  strong,
  warning,
  type PdfDocument,
  type Pill,
} from '../../pdf/document';
import { letterheadOf } from '../../sealing/documents/letterhead';
import type { DocumentSource } from '../../sealing/sealable';
import type { Inspection, Lot } from './itpLot';
import { planFacts, templateFact } from './planFacts';
import { lotTables } from './reports/lotTables';
import {
  headedTable,
  inspectionName,
  wordingOf,
  type Telling,
} from './reports/telling';

/** The files beside the summary, by id. */
export type Enclosures = Map<string, { path: string; sha256: string }>;

const setAsideTable = (one: Inspection, { lot }: Telling) =>
  headedTable(
    dotted(inspectionName(lot, one), 'Results set aside from another version'),
    { Version: 60, Item: 228, 'What was recorded': 235 },
    one.setAside.map(
      ({ templateVersion, item, outcome, reading, note, rows }) => [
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
      ],
    ),
  );

const attachmentsTable = (
  one: Inspection,
  { lot, time, nameOf, enclosed }: Telling,
) =>
  headedTable(
    dotted(inspectionName(lot, one), 'Attachments'),
    { Title: 135, 'Added by': 180, 'File and its SHA-256': 208 },
    one.attachments.map(({ title, createdBy, createdAt, fileId }) => [
      [strong(title)],
      [nameOf(createdBy), quiet(time(createdAt))],
      enclosed(fileId, 'Not uploaded yet'),
    ]),
  );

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
  source: DocumentSource,
): Promise<PdfDocument> {
  const { reader, company, project } = source;
  const { itp } = lot.first;
  const telling: Telling = {
    ...(await wordingOf(source)),
    lot,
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
    letterhead: letterheadOf(source),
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
            label: `${itp.correction ? 'Correction' : 'Re-inspection'} of`,
            lines: [earlier.reference, itp.reinspectionReason],
          },
          ...planFacts(itp, itp.details),
        ],
      },
      ...lotTables(telling),
      ...lot.inspections.flatMap(one => [
        ...setAsideTable(one, telling),
        ...attachmentsTable(one, telling),
      ]),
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
