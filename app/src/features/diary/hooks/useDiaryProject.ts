import { useEffect } from 'react';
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
  useEffect(() => {
    if (projectId) {
      setLastProjectId(projectId).then(
        () => go.change({ projectId: undefined }),
        tellError,
      );
    }
  }, [go, projectId, setLastProjectId]);
  return {
    read: useRead(readDiaryProject, projectId ?? lastProjectId ?? null),
    openProjects: () => go.to('Projects'),
  };
}
