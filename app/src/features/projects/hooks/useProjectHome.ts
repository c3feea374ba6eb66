import { useFocusEffect } from '@react-navigation/native';
import { isListedProject, isStaff, projectType } from '@site-records/domain';
import { useCallback, useState } from 'react';
import { tellError } from '../../../hooks/useAction';
import { useLastProjectId } from '../../../hooks/useSetting';
import { useQuickActions } from '../../../hooks/useQuickActions';
import { useRecord, useActor } from '../../../hooks/useRecords';
import { useFeatures } from '../../../navigation/feature';
import { useGo, useParams } from '../../../navigation/useGo';
import { useSections } from './useSections';

export function useProjectHome() {
  const { projectId } = useParams<'ProjectHome'>();
  const go = useGo();
  const [adding, setAdding] = useState(false);
  const [, setLastProjectId] = useLastProjectId();
  useFocusEffect(
    useCallback(() => {
      setLastProjectId(projectId).catch(tellError);
    }, [projectId, setLastProjectId]),
  );
  const project = useRecord(projectType, projectId);
  const staff = isStaff(useActor());
  return {
    projectId,
    project,
    cards: useFeatures().flatMap(feature => feature.homeCards ?? []),
    tiles: useSections().map(tile => {
      const [only, ...more] = tile.links;
      const open = () =>
        only && more.length === 0
          ? go.to(...only.to(projectId))
          : go.to('ProjectSection', { projectId, section: tile.section });
      return { ...tile, open };
    }),
    mayAdd: staff && !!project.data && isListedProject(project.data),
    openSettings: staff
      ? () => go.to('ProjectSettings', { projectId })
      : undefined,
    additions: useQuickActions(projectId),
    adding,
    setAdding,
    back: () => go.to('Projects'),
  };
}
