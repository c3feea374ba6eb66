import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { tellError } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useLastProjectId } from '../../../hooks/useSetting';
import { useRead } from '../../../hooks/useRead';
import { noteProjectShown } from '../../../infrastructure/projects/openedProjects';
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

  const { db, platform } = useDevice();
  const read = useRead(readDiaryProject, wanted ?? null);
  const shownId = read.data?.id;
  useFocusEffect(
    useCallback(() => {
      if (shownId) {
        noteProjectShown(db, shownId, platform.now()).catch(tellError);
      }
    }, [db, platform, shownId]),
  );

  return {
    read,
    openProjects: () => go.to('Projects'),
  };
}
