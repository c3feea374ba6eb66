import { isBeingMade } from '@site-records/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { keyFor } from '../../../hooks/queryKeys';
import { useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useInFront } from '../../../hooks/useInFront';
import { useIsShown } from '../../../navigation/panes';
import { useGo, useParams } from '../../../navigation/useGo';
import {
  fetchReport,
  isPlainlyReady,
  removeReport,
  reportPath,
  shareVolume,
} from '../application/reportJobs';
import { ASK_EVERY_MS, reportsPath } from './useReports';

export function useReport() {
  const { projectId, reportId, share: asked } = useParams<'Report'>();
  const device = useDevice();
  const client = useQueryClient();
  const go = useGo();
  const read = useQuery({
    queryKey: keyFor.server(reportPath(reportId)),
    queryFn: () => fetchReport(device, reportId),
    staleTime: 0,
    refetchInterval: ({ state }) =>
      !!state.data && isBeingMade(state.data) && ASK_EVERY_MS,
  });
  const [fetching, setFetching] = useState<number | null>(null);
  const share = useAction(async (volume: number) => {
    setFetching(volume);
    await device.platform
      .whileAwake(() => shareVolume(device, reportId, volume))
      .finally(() => setFetching(null));
  });
  const remove = useAction(async () => {
    await removeReport(device, reportId);
    await client.invalidateQueries({
      queryKey: keyFor.server(reportsPath(projectId)),
    });
    go.back();
  });

  const watching = [useIsShown(), useInFront()].every(Boolean);
  const due = !!asked && watching && !!read.data && isPlainlyReady(read.data);
  const { run } = share;
  useEffect(() => {
    if (due) {
      go.change({ share: undefined });
      void run(1);
    }
  }, [due, go, run]);

  return { read, fetching, share: run, remove, back: go.back };
}
