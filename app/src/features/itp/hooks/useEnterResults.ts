import { counted, projectType } from '@site-records/domain';
import { tell } from '../../../hooks/useAction';
import { useRead } from '../../../hooks/useRead';
import { useRecord } from '../../../hooks/useRecords';
import { useGo, useParams } from '../../../navigation/useGo';
import {
  readSamplesAwaited,
  type SampleToEnter,
} from '../application/testResults';
import { useResultsForm } from './useResultsForm';

/** The results that one lot awaits, or every lot, since one report may cover many. */
export function useEnterResults() {
  const { projectId, itpId, all } = useParams<'EnterResults'>();
  const go = useGo();
  const read = useRead(readSamplesAwaited, projectId, (!all && itpId) || null);
  const entry = useResultsForm({
    draftKey: `results ${projectId} ${itpId ?? ''}`,
    projectId,
    samples: read.data?.filter(one => one.stageSigned) ?? [],
    onSigned(ids, findings) {
      const resultId = ids[findings.findIndex(one => one.outcome === 'fail')];
      if (resultId) {
        go.instead('TestResult', { resultId });
      } else {
        tell(`${counted(ids.length, 'result')} signed`);
        go.back();
      }
    },
  });
  return {
    entry,
    read,
    projectId,
    projectName: useRecord(projectType, projectId).data?.name,
    showAll: !!itpId && !all && (() => go.change({ all: 'yes' })),
    openStage: (one: SampleToEnter) =>
      go.to('ItpRun', {
        itpId: one.itpId,
        stageId: one.stageId,
        itemId: one.itemId,
      }),
    back: go.back,
  };
}
