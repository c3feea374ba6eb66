import { REPORT_DAYS, type ReportJob } from '@site-records/domain';
import type { KeptHandout } from '../files/handouts';
import type { Tables } from '../storage/database/schema';

export type ReportRow = Tables['reports'];

/** What a finished job left. */
export interface Outcome {
  volumes: KeptHandout[];
  warnings: string[];
  refusal?: { status: number; code: string; message: string };
}

export const fromNow = (ms: number) => new Date(Date.now() + ms).toISOString();

export const KEPT_MS = REPORT_DAYS * 24 * 60 * 60_000;

export const outcomeOf = ({ outcome }: Pick<ReportRow, 'outcome'>): Outcome =>
  outcome ? JSON.parse(outcome) : { volumes: [], warnings: [] };

export function jobOf(row: ReportRow): ReportJob {
  const { id, projectId, title, askedAt, percent } = row;
  const { volumes, warnings, refusal } = outcomeOf(row);
  const unfinished = row.attempts > 0 ? 'making' : 'waiting';
  const finished = refusal ? 'failed' : 'ready';
  return {
    id,
    projectId,
    title,
    askedAt,
    status: row.outcome ? finished : unfinished,
    percent,
    volumes: volumes.map(({ fileName, size }) => ({ fileName, size })),
    warnings,
    problem: refusal?.message ?? null,
  };
}
