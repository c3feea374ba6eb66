import {
  currentStage,
  defectType,
  dotted,
  grouped,
  LIMITS,
  outstanding,
  readingText,
  type ChecklistItem,
  type ItemResult,
  type Stage,
} from '@site-records/domain';
import { useRecordList } from '../../../hooks/useRecords';
import { useGo, useParams } from '../../../navigation/useGo';
import type { ItpInHand } from './useItp';

/** What a stage shows whether it is open or signed: its place in the ITP, its failures and its defects. */
export function useStage(run: ItpInHand, stage: Stage) {
  const { itp, line, failures, conflictedStageIds } = run;
  const { itemId: linkedItemId } = useParams<'ItpRun'>();
  const go = useGo();
  const index = itp.stages.indexOf(stage);
  const defects = grouped(
    (useRecordList(defectType, { parentKey: itp.id }).data ?? []).filter(
      one => one.sourceStageId === stage.id,
    ),
    defect => defect.sourceItemId,
  );
  const openStage = (stageId: string, itemId?: string) =>
    go.change({ stageId, itemId });
  const failedElsewhere = outstanding(failures).filter(
    one => one.stageId !== stage.id,
  );
  const linkedRow = stage.items.findIndex(item => item.id === linkedItemId);

  return {
    ...run,
    stage,
    index,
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
    numberOf: (row: number) => `${index + 1}.${row + 1}`,
    defectsOn: (item: ChecklistItem) => defects.get(item.id) ?? [],
    failureOn: (item: ChecklistItem) =>
      failures.find(one => one.stageId === stage.id && one.itemId === item.id),
    raiseDefect(item: ChecklistItem, result: ItemResult | undefined) {
      const { reading = null, photoIds = [] } = result ?? {};
      const measured =
        reading !== null && readingText(reading, item.measurement?.unit ?? '');
      go.to('NewDefect', {
        projectId: itp.projectId,
        title: [...dotted(item.text, measured)]
          .slice(0, LIMITS.textCharacters)
          .join(''),
        location: itp.location,
        photoIds: photoIds.join(','),
        sourceItpId: itp.id,
        sourceStageId: stage.id,
        sourceItemId: item.id,
      });
    },
    openStage,
    openItp: (itpId: string) => go.to('ItpRun', { itpId }),
    openDefect: (defectId: string) => go.to('Defect', { defectId }),
    openDetails: () => go.to('ItpDetails', { itpId: itp.id }),
    reinspect: () => go.to('Reinspect', { itpId: itp.id }),
    back: go.back,
  };
}

export type StageView = ReturnType<typeof useStage>;
