import { counted, MEGABYTE } from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import type { Pending } from '../../../infrastructure/sync/unsentWork';

export const sizeText = (bytes: number) =>
  bytes < MEGABYTE
    ? `${Math.ceil(bytes / 1024)} kB`
    : `${(bytes / MEGABYTE).toFixed(1)} MB`;

function durationText(ms: number): string {
  const minutes = Math.round(ms / 60_000);
  if (minutes < 1) {
    return 'Under a minute';
  }
  return `About ${minutes < 100 ? counted(minutes, 'minute') : counted(Math.round(minutes / 60), 'hour')}`;
}

/** What is on its way and, once the link's speed is known, how long it should take. Empty if nothing is. */
export function describeWhatIsLeft(
  { link, transfers }: Pick<Device, 'link' | 'transfers'>,
  { changes, files }: Pending,
  online: boolean,
): string {
  const bytes = files.reduce(
    (sum, file) => sum + transfers.bytesToSend(file),
    0,
  );
  const what = [
    changes.count > 0 && counted(changes.count, 'change'),
    files.length > 0 && `${counted(files.length, 'file')} (${sizeText(bytes)})`,
  ].filter(Boolean);
  const ms =
    (link.pushes.msFor(changes.bytes) ?? NaN) +
    (link.uploads.msFor(bytes) ?? NaN);
  const when = online && ms >= 0 ? ` ${durationText(ms)} left.` : '';
  return what.length > 0 ? `${what.join(' and ')} to send.${when}` : '';
}
