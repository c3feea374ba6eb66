import {
  labourDay,
  readNames,
  worthALook,
  type SiteDay,
} from '@site-records/domain';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import { readLateInspections } from './readLateInspections';
import { readSiteDay } from './readSiteDay';

export async function readLabourDay(
  records: LocalRecords,
  projectId: string,
  timeZone: string,
  date: string,
) {
  const day = await readSiteDay(records, projectId, timeZone, date);
  return { day, labour: labourDay(day, await readNames(records, projectId)) };
}

export async function readHints(
  records: LocalRecords,
  day: SiteDay,
  now: string,
) {
  const labour = labourDay(day, await readNames(records, day.projectId));
  return worthALook(day, labour, await readLateInspections(records, day, now));
}
