import {
  defectType,
  itpStageResultType,
  itpType,
  stageResultId,
  tallyResults,
  type Defect,
  type ItpStageResult,
  type RecordReader,
} from '@site-records/domain';
import type { LinkedDefect } from '../../sealing/documents/checklist';

function asItStood(defect: Defect, at: string): LinkedDefect {
  const step = defect.history.findLast(entry => entry.at <= at);
  return {
    id: defect.id,
    itemId: defect.sourceItemId,
    title: defect.title,
    status: step?.status ?? 'open',
  };
}

/** What surrounded a stage when it was signed. Anything dated later is left out, however late the PDF is made. */
export async function stageContext(
  signed: ItpStageResult,
  reader: RecordReader,
) {
  const at = signed.signedAt ?? signed.createdAt;
  const itp = await reader.get(itpType, signed.itpId);
  const index = itp?.stages.findIndex(({ id }) => id === signed.stageId) ?? -1;
  const stage = itp?.stages[index];
  if (!itp || !stage) {
    throw new Error(`The ITP of stage ${signed.id} is not stored.`);
  }
  const earlierStages = [];
  for (const [before, one] of itp.stages.slice(0, index).entries()) {
    const id = stageResultId(itp.id, one.id);
    const result = await reader.get(itpStageResultType, id);
    // A hold point is always signed first, whatever the devices' clocks said.
    const inTime =
      one.holdPoint ||
      (stage.holdPoint && before === index - 1) ||
      (result?.signedAt ?? at) <= at;
    const done = result?.locked && inTime ? result : undefined;
    earlierStages.push({
      title: one.title,
      holdPoint: one.holdPoint,
      signedAt: done?.signedAt ?? null,
      failedItems: done ? tallyResults(done.results).fail : 0,
    });
  }
  const defects = (
    await reader.list(defectType, { by: { sourceItpId: itp.id } })
  )
    .filter(one => one.sourceStageId === stage.id && one.createdAt <= at)
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt))
    .map(defect => asItStood(defect, at));
  const previous =
    itp.previousItpId && (await reader.get(itpType, itp.previousItpId));
  const { id, reference, name, location, templateId, templateVersion } = itp;
  return {
    itp: { id, reference, name, location, templateId, templateVersion },
    stage,
    stageNumber: index + 1,
    stageCount: itp.stages.length,
    earlierStages,
    defects,
    reinspectionOf: previous
      ? {
          id: previous.id,
          reference: previous.reference,
          location: previous.location,
          reason: itp.reinspectionReason,
          scope: itp.reinspectionScope,
        }
      : null,
  };
}

export type StageContext = Awaited<ReturnType<typeof stageContext>>;
