import { MEGABYTE } from '@site-records/domain';
import { useQueryClient } from '@tanstack/react-query';
import { keyFor } from '../../../hooks/queryKeys';
import { useDevice } from '../../../hooks/useDevice';
import { useGo } from '../../../navigation/useGo';
import {
  askForReport,
  isPlainlyReady,
  shareVolume,
} from '../application/reportJobs';
import { reportsPath } from './useReports';

/** A larger one is fetched from its own screen, which shows how far it has got. */
const SMALL_BYTES = 5 * MEGABYTE;

/** Gives a function that asks the server for a report. A small one is shared at once, and any other opens its own screen. */
export function useMakeReport(projectId: string) {
  const device = useDevice();
  const client = useQueryClient();
  const go = useGo();
  return async (name: string, choices: object): Promise<void> => {
    const job = await askForReport(device, projectId, name, choices);
    void client.invalidateQueries({
      queryKey: keyFor.server(reportsPath(projectId)),
    });
    if (
      isPlainlyReady(job) &&
      job.volumes.every(one => one.size < SMALL_BYTES)
    ) {
      await shareVolume(device, job.id, 1);
    } else {
      go.to('Report', { projectId, reportId: job.id, share: 'yes' });
    }
  };
}
