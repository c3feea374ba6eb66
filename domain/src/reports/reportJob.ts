import { field } from '../records';

/** How long a finished report can be fetched. */
export const REPORT_DAYS = 3;

export const VOLUME_MEGABYTES = 200;

/** What every report can be asked, besides its own choices. */
export const reportFields = { withoutPhotos: field.flag('Leave out photos') };

/** A report that a member asked for. Only they can see it. */
export interface ReportJob {
  id: string;
  projectId: string;
  title: string;
  askedAt: string;
  status: 'waiting' | 'making' | 'ready' | 'failed';
  percent: number;
  /** Once it is ready. */
  volumes: { fileName: string; size: number }[];
  /** What a ready report lacks. */
  warnings: string[];
  /** Why it failed. */
  problem: string | null;
}

export const isBeingMade = ({ status }: Pick<ReportJob, 'status'>) =>
  status === 'waiting' || status === 'making';

/** "840 KB", "12.4 MB" */
export const reportSizeText = (bytes: number) =>
  bytes < 1e6
    ? `${Math.ceil(bytes / 1e3)} KB`
    : `${(bytes / 1e6).toFixed(1)} MB`;
