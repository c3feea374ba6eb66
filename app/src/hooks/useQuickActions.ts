import { offeredTo, useFeatures } from '../navigation/feature';
import { useGo } from '../navigation/useGo';
import { useActor } from './useRecords';

/** Everything that this member can add to a project. */
export function useQuickActions(projectId: string, date?: string) {
  const go = useGo();
  const actions = useFeatures().flatMap(feature => feature.quickActions ?? []);
  return offeredTo(useActor(), actions).map(({ title, icon, to }) => ({
    title,
    icon,
    onPress: () => go.to(...to(projectId, date)),
  }));
}
