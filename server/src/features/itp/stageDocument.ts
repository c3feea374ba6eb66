import {
  ATTENDANCE,
  counted,
  dotted,
  fileType,
  formatAtSite,
  itpStageResultType,
  REINSPECTION_SCOPES,
  spacedHash,
  type Countersignature,
  type ItpStageResult,
  type Stage,
} from '@site-records/domain';
import {
  mono,
  quiet,
  strong,
  type MaybeBlock,
  type Photo,
} from '../../pdf/document';
import { timeWithOffset } from '../../pdf/wording';
import type { DocumentSource, Sealable, Signer } from '../../sealing/sealable';
import {
  checklistBlocks,
  defectLine,
  outcomeBadge,
  outcomeText,
} from '../../sealing/documents/checklist';
import { stageContext, type StageContext } from './stageContext';

/** "Pre-pour (hold point)" */
export function stageName({ title, holdPoint, witnessPoint }: Stage): string {
  const kinds = [holdPoint && 'hold', witnessPoint && 'witness'].filter(
    Boolean,
  );
  return kinds.length > 0 ? `${title} (${kinds.join(' and ')} point)` : title;
}

function facts(
  signed: ItpStageResult,
  { itp, stage, earlierStages, reinspectionOf }: StageContext,
  { project }: DocumentSource,
): MaybeBlock {
  const { timeZone } = project;
  const { witness } = signed;
  const previous = earlierStages.at(-1);
  const signedOn =
    previous?.signedAt &&
    formatAtSite(previous.signedAt, timeZone, 'D MMM YYYY');
  return {
    kind: 'facts',
    facts: [
      { label: 'Project', lines: [project.name, project.siteAddress] },
      {
        label: 'Template',
        lines: [[itp.name, `, version ${itp.templateVersion}`]],
      },
      { label: 'Outcome', lines: [outcomeText(signed.results)] },
      previous && {
        label: 'Previous stage',
        lines: [
          [previous.title, signedOn ? `, signed ${signedOn}` : ', not signed'],
        ],
      },
      reinspectionOf && {
        label: 'Re-inspection of',
        lines: [
          dotted(reinspectionOf.reference, reinspectionOf.location),
          reinspectionOf.scope && REINSPECTION_SCOPES[reinspectionOf.scope],
          reinspectionOf.reason,
        ],
      },
      (stage.witnessPoint || !!witness) && {
        label: 'Witness',
        lines: witness
          ? [
              witness.notified,
              `Notified ${timeWithOffset(witness.notifiedAt, timeZone)}`,
              witness.attendance === 'awaited'
                ? 'Attendance not recorded'
                : ATTENDANCE[witness.attendance],
            ]
          : ['No notification was recorded'],
      },
    ],
  };
}

function earlierFailures({ earlierStages }: StageContext): MaybeBlock {
  const lines = earlierStages.flatMap((one, index) =>
    one.holdPoint && one.failedItems > 0
      ? [
          [
            strong(`Stage ${index + 1}, `),
            strong(one.title),
            `: this earlier hold point was signed with ${counted(
              one.failedItems,
              'failed item',
            )}.`,
          ],
        ]
      : [],
  );
  return lines.length > 0 && { kind: 'notice', tone: 'hold', lines };
}

async function countersigner(
  one: Countersignature,
  { reader }: DocumentSource,
): Promise<{ signer: Signer; photos: Photo[] }> {
  const { name, signedAt, signatureImageId, certificateId } = one;
  const file = certificateId && (await reader.get(fileType, certificateId));
  const details = [
    [one.role, ', ', one.company],
    one.party !== one.role && ['Signing as ', one.party],
    !!one.registration && ['Registration ', one.registration],
    ...(file
      ? [quiet('SHA-256 of the certificate:'), mono(spacedHash(file.sha256))]
      : []),
  ];
  const role = certificateId
    ? 'Certificate supplied by'
    : 'Countersigned in person by';
  const pictured = certificateId && (!file || file.kind === 'photo');
  return {
    signer: { role, name, signedAt, signatureImageId, details },
    photos: pictured
      ? [{ fileId: certificateId, caption: `Certificate from ${name}` }]
      : [],
  };
}

export const sealableStage: Sealable<ItpStageResult> = {
  type: itpStageResultType,
  async describe(signed, source) {
    const context = await stageContext(signed, source.reader);
    const { itp, stage, stageNumber, stageCount, defects } = context;
    const { results } = signed;
    const title = dotted(itp.name, itp.location);
    const others = await Promise.all(
      signed.countersignatures.map(one => countersigner(one, source)),
    );
    const itemIds = new Set(stage.items.map(item => item.id));
    const checklist = await checklistBlocks(
      { items: stage.items, results, prefix: `${stageNumber}.`, defects },
      source,
    );
    const unplaced = defects.filter(one => !itemIds.has(one.itemId ?? ''));
    const subtitle = `Stage ${stageNumber} of ${stageCount}: ${stageName(stage)}`;
    return {
      title: dotted(title, subtitle),
      context,
      signers: others.map(one => one.signer),
      document: {
        eyebrow: dotted(
          source.company.name,
          'Inspection and test plan',
          itp.reference,
        ),
        title,
        subtitle,
        badge: outcomeBadge(results),
        footer: dotted(source.project.name, title, `Stage ${stageNumber}`),
        blocks: [
          facts(signed, context, source),
          earlierFailures(context),
          ...checklist,
          unplaced.length > 0 && {
            kind: 'text',
            lines: unplaced.map(defectLine),
          },
          { kind: 'photos', photos: others.flatMap(one => one.photos) },
        ],
      },
    };
  },
};
