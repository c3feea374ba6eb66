import { isInstant, LIMITS, storedInstant } from '../records';
import { siteDateTime, siteInstant } from '../time';
import type { SiteFile } from './file';

/** What a camera wrote in a picture, as EXIF has it: "2027:01:06 14:20:00" and "+10:30". */
export interface CameraTime {
  clock?: string;
  offset?: string;
}

/** A camera whose clock was never set starts from 1970, 1980 or 2000. */
const EARLIEST = '2001';

/** The time, unless no photo that was added at `addedAt` can have been taken then. */
export const possibleTakenAt = (
  takenAt: string | undefined,
  addedAt: string,
) =>
  takenAt &&
  takenAt >= EARLIEST &&
  Date.parse(takenAt) <= Date.parse(addedAt) + LIMITS.clockSkewMs
    ? takenAt
    : undefined;

const CLOCK = /^(\d{4})\D(\d\d)\D(\d\d)\D([01]\d|2[0-3]):(\d\d):(\d\d)/;

/** The instant that a camera's time stands for. With no offset, its clock is taken to be the site's. */
export function cameraInstant(
  { clock = '', offset = '' }: CameraTime,
  timeZone: string,
): string | undefined {
  const [, year, month, day, hour, minute, second] = CLOCK.exec(clock) ?? [];
  const [date, time] = [`${year}-${month}-${day}`, `${hour}:${minute}`];
  const wall = `${date}T${time}:${second}`;
  if (!isInstant(`${wall}Z`)) {
    return undefined;
  }
  if (/^[+-](0\d|1[0-4]):[0-5]\d$/.test(offset.trim())) {
    return storedInstant(wall + offset.trim());
  }
  const onTheMinute = Date.parse(siteInstant(date, time, timeZone));
  return new Date(onTheMinute + Number(second) * 1000).toISOString();
}

/** "Taken 6 Jan 2027, 2:20 pm" and "Added 11 Jan 2027, 8:05 am", or one of them where it says all that is known. */
export function photoTimes(
  {
    takenAt,
    createdAt,
    originalId,
  }: Pick<SiteFile, 'takenAt' | 'createdAt' | 'originalId'>,
  timeZone: string,
  format = siteDateTime,
): string[] {
  const taken = takenAt && format(takenAt, timeZone);
  const added = format(createdAt, timeZone);
  return [
    ...(taken ? [`Taken ${taken}`] : []),
    ...(taken === added ? [] : [`Added ${added}`]),
    ...(originalId ? ['Marked up'] : []),
  ];
}
