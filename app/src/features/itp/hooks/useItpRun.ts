import { useFocusEffect } from '@react-navigation/native';
import { currentStage } from '@site-records/domain';
import { useCallback, useEffect } from 'react';
import { tellError } from '../../../hooks/useAction';
import { useGo, useParams } from '../../../navigation/useGo';
import { useItp } from './useItp';
import { useLastItpId } from './useLastItp';

/** The ITP, and which of its stages is open: the one asked for, or else the first that is unsigned. */
export function useItpRun() {
  const { itpId, stageId } = useParams<'ItpRun'>();
  const go = useGo();
  const { read, run } = useItp(itpId);
  const withId = (id?: string) => run?.itp.stages.find(one => one.id === id);
  const stage =
    run &&
    (withId(stageId) ??
      withId(currentStage(run.line)?.id) ??
      run.itp.stages.at(-1));
  // Pinned, so that signing a stage does not move the screen on to the next.
  useEffect(() => {
    if (stage && stage.id !== stageId) {
      go.change({ stageId: stage.id });
    }
  }, [go, stage, stageId]);

  const projectId = run?.itp.projectId;
  const [, setLastItpId] = useLastItpId(projectId);
  useFocusEffect(
    useCallback(() => {
      if (projectId) {
        setLastItpId(itpId).catch(tellError);
      }
    }, [itpId, projectId, setLastItpId]),
  );
  return { read, run, stage, back: go.back };
}
