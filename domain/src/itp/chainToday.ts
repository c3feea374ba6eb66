import { nameOfMember } from '../diary/entries';
import { dotted, isStaff, type RecordReader } from '../records';
import type { TodayLine, TodaySource } from '../today/todayLine';
import { stageCheckId } from './checkFields';
import { itpType } from './itp';
import { stageCheckType } from './stageCheck';
import { itpStageResultType } from './stageResult';
import { standingSubmission, unsignedKey } from './submissions';
import { unreleasedHold } from './submitting';
import { itpSummaryId, itpSummaryType } from './summary';

const unsignedStages = (
  reader: RecordReader,
  projectId: string,
  state: 'submitted' | 'returned',
) =>
  reader.list(itpStageResultType, {
    by: { unsigned: unsignedKey(projectId, state) },
  });

export const stagesToVerify: TodaySource = {
  kind: 'stageToVerify',
  many: 'stages to verify',
  async lines(reader, { project }) {
    const lines: TodayLine[] = [];
    for (const stage of await unsignedStages(reader, project.id, 'submitted')) {
      const { by, at = stage.createdAt } = standingSubmission(stage) ?? {};
      lines.push({
        key: stage.id,
        title: `Verify ${itpStageResultType.title(stage)}`,
        detail: await nameOfMember(reader, by),
        since: at,
        table: itpStageResultType.table,
        record: stage,
      });
    }
    return lines;
  },
};

/** The site team's view of what they sent back. */
export const stagesSentBack: TodaySource = {
  kind: 'stageSentBack',
  many: 'stages sent back',
  async lines(reader, { project }) {
    const lines: TodayLine[] = [];
    for (const stage of await unsignedStages(reader, project.id, 'returned')) {
      const { by, returned } = stage.submissions?.at(-1) ?? {};
      const itp = await reader.get(itpType, stage.itpId);
      if (returned && itp?.assigneeMemberId === by) {
        lines.push({
          key: stage.id,
          title: itpStageResultType.title(stage),
          detail: returned.reason,
          waitingOn: await nameOfMember(reader, by),
          since: returned.at,
          flag: 'Returned',
          table: itpStageResultType.table,
          record: stage,
        });
      }
    }
    return lines;
  },
};

/** For each of a subcontractor's open ITPs: the stages that were returned, and else the next to check, or the one that they wait on. */
async function nextSteps(
  reader: RecordReader,
  memberId: string,
  projectId: string,
) {
  const steps = [];
  const by = { openFor: memberId };
  for (const itp of await reader.list(itpType, { projectId, by })) {
    const line = await reader.get(itpSummaryType, itpSummaryId(itp.id));
    const unsigned = [];
    for (const { id, title, progress } of line?.stages ?? []) {
      if (line && progress !== 'signed' && !unreleasedHold(line, id)) {
        const checkId = stageCheckId(itp.id, id, memberId);
        const check = await reader.get(stageCheckType, checkId);
        unsigned.push({ itp, stageId: id, title, check });
      }
    }
    const returned = unsigned.filter(one => one.check?.status === 'returned');
    const next =
      unsigned.find(one => one.check?.status !== 'submitted') ?? unsigned[0];
    steps.push(...(returned[0] || !next ? returned : [next]));
  }
  return steps;
}

const assigned = (
  kind: string,
  many: string,
  statuses: readonly string[],
): TodaySource => ({
  kind,
  many,
  isFor: actor => !isStaff(actor),
  lines: async (reader, { actor, project }) =>
    (await nextSteps(reader, actor.memberId, project.id))
      .filter(({ check }) => statuses.includes(check?.status ?? 'open'))
      .map(({ itp, stageId, title, check }) => {
        const sent = check?.status === 'submitted' && check.submissions.at(-1);
        const back = check?.status === 'returned' && check.returns.at(-1);
        return {
          key: `${itp.id} ${stageId}`,
          title: dotted(title, itp.location),
          detail: back ? back.reason : itp.name,
          since: (sent || back || undefined)?.at ?? itp.createdAt,
          ...(sent && { waitingOn: 'The builder' }),
          ...(back && { flag: 'Returned' }),
          table: stageCheckType.table,
          record: check ?? { ...itp, itpId: itp.id, stageId },
        };
      }),
});

export const stagesReturned = assigned('stageReturned', 'stages returned', [
  'returned',
]);

export const stagesToCheck = assigned('stageToCheck', 'stages to check', [
  'open',
]);

export const stagesSubmitted = assigned('stageSubmitted', 'stages submitted', [
  'submitted',
]);
