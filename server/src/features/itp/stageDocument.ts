import {
  ATTENDANCE,
  dotted,
  formatAtSite,
  itpStageResultType,
  REINSPECTION_SCOPES,
  type ItpStageResult,
  type Stage,
} from '@site-records/domain';
import type { MaybeBlock } from '../../pdf/document';
import { timeWithOffset } from '../../pdf/wording';
import type { DocumentSource, Sealable } from '../../sealing/sealable';
import {
  checklistBlocks,
  outcomeBadge,
  outcomeText,
} from '../../sealing/documents/checklist';
import { heldBadge, heldNotices } from '../../sealing/documents/heldAgainst';
import { correctionBlocks, supersededText } from './correction';
import { lotNotices, withLotInView } from './lotNotices';
import { outsideParties } from './outsideParties';
import { planFacts, templateFact } from './planFacts';
import {
  conditionNotices,
  noticeBlocks,
  withConditions,
} from './releases/noticeBlocks';
import { stageContext, type StageContext } from './stageContext';
import {
  checkers,
  unseenSubmissionNotice,
  verificationBlocks,
} from './verification';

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
      !!signed.signedTogether && {
        label: 'Signed together',
        lines: [
          `One of ${signed.signedTogether} stages that were reviewed together and signed once`,
        ],
      },
      ...planFacts(itp, signed.details),
    ],
  };
}

export const sealableStage: Sealable<ItpStageResult> = {
  type: itpStageResultType,
  superseded: supersededText,
  async describe(signed, source) {
    const { timeZone } = source.project;
    const { context, began, follows } = await stageContext(
      signed,
      source.reader,
      timeZone,
    );
    const { itp, stage, stageNumber, stageCount, verification, corrects } =
      context;
    const { results, signedAt } = signed;
    const title = dotted(itp.name, itp.location);
    const others = await outsideParties(signed.countersignatures, source);
    const prefix = `${stageNumber}.`;
    const checklist = checklistBlocks(
      { items: stage.items, results, signedAt, prefix, held: context },
      source,
    );
    const place = corrects
      ? `Correction of stage ${stageNumber}`
      : `Stage ${stageNumber} of ${stageCount}`;
    const subtitle = `${place}: ${stageName(stage)}`;
    return {
      title: dotted(title, subtitle),
      context,
      follows,
      signers: [...checkers(signed, verification), ...others.signers].map(
        one => ({ ...one, follows: [began] }),
      ),
      document: {
        eyebrow: dotted(
          source.company.name,
          'Inspection and test plan',
          itp.reference,
        ),
        title,
        subtitle,
        badge: withConditions(
          withLotInView(
            heldBadge(context, results, outcomeBadge({ ...stage, results })),
            context,
          ),
          context.conditions,
        ),
        footer: dotted(
          source.project.name,
          title,
          corrects ? place : `Stage ${stageNumber}`,
        ),
        blocks: [
          facts(signed, context, source),
          ...correctionBlocks(corrects, stageNumber, timeZone),
          unseenSubmissionNotice(verification),
          ...heldNotices(context, stage.items, prefix),
          ...conditionNotices(context.conditions),
          ...lotNotices(context),
          ...checklist,
          ...verificationBlocks(verification, prefix, timeZone),
          ...noticeBlocks(context.requests, timeZone),
          ...others.certificates,
        ],
      },
    };
  },
};
