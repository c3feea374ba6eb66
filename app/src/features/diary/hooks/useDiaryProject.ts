import { useEffect, useRef } from 'react';
import { tellError } from '../../../hooks/useAction';
import { useLastProjectId } from '../../../hooks/useSetting';
import { useRead } from '../../../hooks/useRead';
import { useGo, useParams } from '../../../navigation/useGo';
import { readDiaryProject } from '../application/readSiteDay';

/** The diary tab follows the project last opened. A link that names a project opens that one. */
export function useDiaryProject() {
  const { projectId } = useParams<'Diary'>();
  const [lastProjectId, setLastProjectId] = useLastProjectId();
  const go = useGo();
  const wanted = projectId ?? lastProjectId;
  useEffect(() => {
    if (projectId) {
      setLastProjectId(projectId).catch(tellError);
    }
  }, [projectId, setLastProjectId]);
  useEffect(() => {
    if (projectId && projectId === lastProjectId) {
      go.change({ projectId: undefined });
    }
  }, [go, projectId, lastProjectId]);

  // A date that was chosen in one project does not carry over to the next.
  const shown = useRef(wanted);
  useEffect(() => {
    if (shown.current !== undefined && shown.current !== wanted && !projectId) {
      go.change({ date: undefined });
    }
    shown.current = wanted;
  }, [go, projectId, wanted]);

  return {
    read: useRead(readDiaryProject, wanted ?? null),
    openProjects: () => go.to('Projects'),
  };
}
