import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import { readDayStates, readUnsignedDays } from './readCalendar';
import { readSiteDay } from './readSiteDay';

/** The signed days that have addenda still to sign. Each signed day is read whole, so ask for few at first. */
export async function readAmendedDays(
  records: LocalRecords,
  projectId: string,
  timeZone: string,
  first: string,
  last: string,
): Promise<string[]> {
  const states = await readDayStates(records, projectId, timeZone, first, last);
  const amended: string[] = [];
  for (const date of Object.keys(states).filter(
    one => states[one] === 'signed',
  )) {
    const { addenda } = await readSiteDay(records, projectId, timeZone, date);
    if (addenda.length > 0) {
      amended.push(date);
    }
  }
  return amended;
}

/** Days from `since` on that want a signature, newest first. Today is listed only for an addendum. */
export async function readDaysToSign(
  records: LocalRecords,
  projectId: string,
  timeZone: string,
  today: string,
  since: string,
) {
  const unsigned = await readUnsignedDays(
    records,
    projectId,
    timeZone,
    today,
    since,
  );
  const amended = await readAmendedDays(
    records,
    projectId,
    timeZone,
    since,
    today,
  );
  return [
    ...unsigned.map(date => ({ date, amended: false })),
    ...amended.map(date => ({ date, amended: true })),
  ].sort((a, b) => (a.date > b.date ? -1 : 1));
}
