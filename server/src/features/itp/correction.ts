import {
  ATTENDANCE,
  detailText,
  dotted,
  itpStageResultType,
  itpType,
  readCorrected,
  readFamily,
  sealType,
  supersededBy,
  type Itp,
  type ItpStageResult,
  type RecordReader,
  type Stage,
} from '@site-records/domain';
import { strong, type MaybeBlock } from '../../pdf/document';
import { timeWithOffset } from '../../pdf/wording';
import { changesBetween, changesTable } from './verification';

/** What a stage says besides its items, by label. */
const particulars = ({ details, witness }: ItpStageResult, timeZone: string) =>
  new Map([
    ...details.map(one => [one.label, detailText(one)] as const),
    [
      'Witness',
      witness
        ? dotted(
            witness.notified,
            timeWithOffset(witness.notifiedAt, timeZone),
            ATTENDANCE[witness.attendance],
          )
        : '',
    ],
  ]);

/** For a correction: what it supersedes, and how it differs from that. */
export async function readCorrection(
  reader: RecordReader,
  { itp, stage }: { itp: Itp; stage: Stage },
  signed: ItpStageResult,
  timeZone: string,
) {
  const original = await readCorrected(reader, itp);
  const earlier = original && (await reader.get(itpType, original.itpId));
  if (!original || !earlier) {
    return undefined;
  }
  const [were, are] = [original, signed].map(one => particulars(one, timeZone));
  const others = [...(are ?? [])]
    .map(([item, now]) => ({ item, was: were?.get(item) ?? '', now }))
    .filter(({ was, now }) => was !== now)
    .map(one => ({ ...one, place: 0, label: '' }));
  const [seal] = await reader.list(sealType, { by: { recordId: original.id } });
  return {
    itpId: earlier.id,
    reference: earlier.reference,
    signerName: original.signerName ?? '',
    signedAt: original.signedAt ?? original.createdAt,
    sealId: seal?.id ?? null,
    reason: itp.reinspectionReason,
    changes: [
      ...changesBetween(stage.items, original.results, signed.results),
      ...others,
    ],
  };
}

export const correctionBlocks = (
  corrects: Awaited<ReturnType<typeof readCorrection>>,
  stageNumber: number,
  timeZone: string,
): MaybeBlock[] =>
  corrects
    ? [
        {
          kind: 'notice',
          tone: 'hold',
          lines: [
            strong(
              `This corrects and supersedes stage ${stageNumber} of ${corrects.reference}.`,
            ),
            [
              'That was signed by ',
              corrects.signerName,
              `, ${timeWithOffset(corrects.signedAt, timeZone)}. Its PDF is kept unchanged.`,
            ],
            [strong('Reason: '), corrects.reason],
            corrects.changes.length === 0 && 'No result was changed.',
          ],
        },
        { kind: 'heading', text: 'What was corrected' },
        changesTable(corrects.changes, `${stageNumber}.`, [
          'Original',
          'Corrected',
        ]),
      ]
    : [];

/** What a stage's public page says once corrections stand in its place. */
export async function supersededText(
  recordId: string,
  reader: RecordReader,
): Promise<string | undefined> {
  const stage = await reader.get(itpStageResultType, recordId);
  const lines = stage
    ? supersededBy(
        await readFamily(reader, stage.itpId),
        stage.itpId,
        stage.stageId,
      )
    : [];
  return (
    lines[0] &&
    `This record is superseded by correction ${lines.map(line => line.reference).join(' and ')}. Ask the builder for its PDF.`
  );
}
