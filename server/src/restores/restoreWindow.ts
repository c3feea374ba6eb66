import {
  restorationsIn,
  type RecordReader,
  type Restoration,
} from '@site-records/domain';

const DAY_MS = 24 * 60 * 60_000;

/** Devices keep 30 days of acknowledged work. */
const WINDOW_MS = 30 * DAY_MS;

/** The device with the earlier work may be gone for good. */
const PATIENCE_MS = 7 * DAY_MS;

/** Where a company stands since its latest restore. Both spans start when its team is confirmed. */
export interface RestoreWindow {
  latest: Restoration;
  /** Whether resent work is still treated as such. */
  open: boolean;
  /** Whether it still waits for the work that came before it. */
  patient: boolean;
  /** How much of an earlier epoch this server holds: its last seq, or 0 if that is not known. */
  lastSeqOf(epoch: string): number;
}

/** Null for a company that was never restored. */
export async function restoreWindow(
  reader: RecordReader,
): Promise<RestoreWindow | null> {
  const restorations = await restorationsIn(reader);
  const latest = restorations.at(-1);
  if (!latest) {
    return null;
  }
  const { status, confirmedAt, createdAt } = latest;
  const age =
    status === 'waiting'
      ? 0
      : Date.now() - Date.parse(confirmedAt ?? createdAt);
  return {
    latest,
    open: age < WINDOW_MS,
    patient: age < PATIENCE_MS,
    lastSeqOf: epoch =>
      restorations.find(one => one.endedEpoch === epoch)?.lastSeq ?? 0,
  };
}
