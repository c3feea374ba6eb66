import { isBeingMade, projectType, type ReportJob } from '@site-records/domain';
import { useQuery } from '@tanstack/react-query';
import { keyFor } from '../../../hooks/queryKeys';
import { useDevice } from '../../../hooks/useDevice';
import { useActor, useRecord } from '../../../hooks/useRecords';
import { offeredTo, useFeatures } from '../../../navigation/feature';
import { useGo, useParams } from '../../../navigation/useGo';

export const ASK_EVERY_MS = 1000;

export const reportsPath = (projectId: string) =>
  `/projects/${projectId}/reports`;

export function useReports() {
  const { projectId } = useParams<'Reports'>();
  const { api } = useDevice();
  const go = useGo();
  const links = useFeatures().flatMap(feature => feature.reportLinks ?? []);
  const path = reportsPath(projectId);
  const made = useQuery({
    queryKey: keyFor.server(path),
    queryFn: () => api.get<{ reports: ReportJob[] }>(path, 'reports'),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      !!state.data?.reports.some(isBeingMade) && ASK_EVERY_MS,
  });
  return {
    project: useRecord(projectType, projectId).data,
    kinds: offeredTo(useActor(), links).map(link => ({
      ...link,
      open: () => go.to(...link.to(projectId)),
    })),
    made: made.data?.reports ?? [],
    unreachable: made.isError,
    retry: () => void made.refetch(),
    open: (job: ReportJob) => go.to('Report', { projectId, reportId: job.id }),
    back: go.back,
  };
}
