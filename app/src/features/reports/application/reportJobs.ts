import { isBeingMade, type ReportJob } from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import { pause } from '../../../infrastructure/pause';

/** How long a tap waits for a small report, to spare the user a screen. */
const QUICK_WAITS_MS = [200, 300, 500, 500, 500, 1000];

export const reportPath = (reportId: string) => `/reports/${reportId}`;

export const fetchReport = ({ api }: Device, reportId: string) =>
  api.get<ReportJob>(reportPath(reportId), 'status');

/** Sends this device's work first, since the server makes the report from what has synced. */
export async function askForReport(
  device: Device,
  projectId: string,
  name: string,
  choices: object,
): Promise<ReportJob> {
  await device.sync.syncRecordsNow();
  let job = await device.api.post<ReportJob>(
    `/projects/${projectId}/reports/${name}`,
    choices,
    'status',
  );
  for (const ms of QUICK_WAITS_MS) {
    if (isBeingMade(job)) {
      await pause(ms);
      job = await fetchReport(device, job.id).catch(() => job);
    }
  }
  return job;
}

/** Whether it can be shared with nothing to choose or read first. */
export const isPlainlyReady = ({ status, volumes, warnings }: ReportJob) =>
  status === 'ready' && volumes.length === 1 && warnings.length === 0;

export const shareVolume = (
  { files }: Device,
  reportId: string,
  volume: number,
) => files.shareFromServer(`${reportPath(reportId)}/volumes/${volume}`);

export const removeReport = ({ api }: Device, reportId: string) =>
  api.post<{ removed: true }>(`${reportPath(reportId)}/remove`, {}, 'removed');
