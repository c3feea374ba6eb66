import {
  currentStage,
  defectType,
  failedItems,
  grouped,
  ncrType,
  releaseConditionType,
  stageNumberIn,
  type ChecklistItem,
  type Outstanding,
  type Stage,
} from '@site-records/domain';
import { useRecordList } from '../../../hooks/useRecords';
import { useGo, useParams } from '../../../navigation/useGo';
import { defectFor } from '../application/defectFor';
import type { ItpInHand } from './useItp';

/** What a stage shows whether it is open or signed: its place in the ITP, its failures and its defects. */
export function useStage(run: ItpInHand, stage: Stage) {
  const { itp, line, outstanding, lotFailures, conflictedStageIds } = run;
  const { itemId: linkedItemId } = useParams<'ItpRun'>();
  const go = useGo();
  const index = itp.stages.indexOf(stage);
  const number = stageNumberIn(run.family, line, stage.id);
  const defects = grouped(
    (
      useRecordList(defectType, { by: { sourceItpId: itp.id } }).data ?? []
    ).filter(one => one.sourceStageId === stage.id),
    defect => defect.sourceItemId,
  );
  const openStage = (stageId: string, itemId?: string) =>
    go.change({ stageId, itemId });
  const openItp = (itpId: string, stageId?: string, itemId?: string) =>
    go.to('ItpRun', { itpId, stageId, itemId });
  const failedElsewhere = failedItems(outstanding).filter(
    one => one.stageId !== stage.id,
  );
  const linkedRow = stage.items.findIndex(item => item.id === linkedItemId);

  return {
    ...run,
    stage,
    index,
    number,
    /** After the last stage, one that was skipped. */
    next: itp.stages[index + 1] ?? currentStage(line),
    signedIds: new Set(
      line.stages.filter(one => one.progress === 'signed').map(one => one.id),
    ),
    failedElsewhere,
    conflictElsewhere: itp.stages.find(
      one => one !== stage && conflictedStageIds.includes(one.id),
    ),
    /** The row that a link asked for. */
    firstRow: linkedRow > 0 ? linkedRow : undefined,
    numberOf: (row: number) => `${number}.${row + 1}`,
    defectsOn: (item: ChecklistItem) => defects.get(item.id) ?? [],
    failureOn: (item: ChecklistItem) =>
      lotFailures.find(
        one => one.stageId === stage.id && one.itemId === item.id,
      ),
    raiseDefect: (...failed: Parameters<typeof defectFor>) =>
      go.to('NewDefect', {
        ...defectFor(...failed),
        projectId: itp.projectId,
        location: itp.location,
        sourceItpId: itp.id,
        sourceStageId: stage.id,
      }),
    openStage,
    openItp,
    /** Opens it in the ITP where it is outstanding. */
    openItem(one: Outstanding) {
      if (one.kind === 'ncr' || one.kind === 'condition') {
        const { table } = one.kind === 'ncr' ? ncrType : releaseConditionType;
        go.toRecord(table, { ...itp, id: one.id });
        return;
      }
      const where =
        one.kind === 'failure' ? one.fails.find(fail => !fail.clearedBy) : one;
      if (where && where.itpId !== itp.id) {
        openItp(where.itpId, one.stageId, one.itemId);
      } else {
        openStage(one.stageId, one.itemId);
      }
    },
    openDetails: () => go.to('ItpDetails', { itpId: itp.id }),
    reinspect: () => go.to('Reinspect', { itpId: itp.id }),
    back: go.back,
  };
}

export type StageView = ReturnType<typeof useStage>;
