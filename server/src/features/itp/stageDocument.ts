import {
  ATTENDANCE,
  dotted,
  fileType,
  formatAtSite,
  itpStageResultType,
  nameOfMember,
  REINSPECTION_SCOPES,
  spacedHash,
  type Countersignature,
  type ItpStageResult,
  type Stage,
} from '@site-records/domain';
import { mono, quiet, type MaybeBlock, type Photo } from '../../pdf/document';
import { timeWithOffset } from '../../pdf/wording';
import type { DocumentSource, Sealable, Signer } from '../../sealing/sealable';
import {
  checklistBlocks,
  outcomeBadge,
  outcomeText,
} from '../../sealing/documents/checklist';
import { heldBadge, heldNotices } from '../../sealing/documents/heldAgainst';
import { lotNotices, withLotInView } from './lotNotices';
import { planFacts, templateFact } from './planFacts';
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
      templateFact(itp),
      { label: 'Outcome', lines: [outcomeText({ ...stage, ...signed })] },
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
      ...planFacts(itp, signed.details),
    ],
  };
}

async function countersigner(
  one: Countersignature,
  { reader }: DocumentSource,
): Promise<{ signer: Signer; photos: Photo[] }> {
  const { name, signedAt, signatureImageId, certificateId } = one;
  const sent = await reader.get(
    fileType,
    certificateId ?? signatureImageId ?? '',
  );
  const file = certificateId && sent;
  const sender = await nameOfMember(reader, sent?.createdBy);
  const details = [
    one.role === one.company ? one.company : [one.role, ', ', one.company],
    one.party !== one.role && ['Signing as ', one.party],
    !!one.registration && ['Registration ', one.registration],
    !!sender && [certificateId ? 'Attached by ' : 'On the device of ', sender],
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
    const { context, began, follows } = await stageContext(
      signed,
      source.reader,
    );
    const { itp, stage, stageNumber, stageCount } = context;
    const { results, signedAt } = signed;
    const title = dotted(itp.name, itp.location);
    const others = await Promise.all(
      signed.countersignatures.map(one => countersigner(one, source)),
    );
    const prefix = `${stageNumber}.`;
    const checklist = await checklistBlocks(
      { items: stage.items, results, signedAt, prefix, held: context },
      source,
    );
    const subtitle = `Stage ${stageNumber} of ${stageCount}: ${stageName(stage)}`;
    return {
      title: dotted(title, subtitle),
      context,
      follows,
      signers: others.map(({ signer }) => ({ ...signer, follows: [began] })),
      document: {
        eyebrow: dotted(
          source.company.name,
          'Inspection and test plan',
          itp.reference,
        ),
        title,
        subtitle,
        badge: withLotInView(
          heldBadge(context, results, outcomeBadge({ ...stage, results })),
          context,
        ),
        footer: dotted(source.project.name, title, `Stage ${stageNumber}`),
        blocks: [
          facts(signed, context, source),
          ...heldNotices(context, stage.items, prefix),
          ...lotNotices(context),
          ...checklist,
          { kind: 'photos', photos: others.flatMap(one => one.photos) },
        ],
      },
    };
  },
};
