import {
  datesOfRange,
  projectType,
  type DiaryRange,
} from '@site-records/domain';
import { describeFile } from '../../../infrastructure/files/fileService';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import { readDayStates } from './readCalendar';
import { readSiteDay } from './readSiteDay';

/** How many of a report's photos and signatures the server does not have, whichever device holds them. */
export async function countUnsentFiles(
  records: LocalRecords,
  projectId: string,
  range: DiaryRange,
): Promise<number> {
  if (range.report === 'labour') {
    return 0;
  }
  const { timeZone = 'UTC' } =
    (await records.get(projectType, projectId)) ?? {};
  const states = await readDayStates(
    records,
    projectId,
    timeZone,
    range.first,
    range.last,
  );
  const ids = new Set<string>();
  for (const date of datesOfRange(range).filter(one => states[one])) {
    const { entries, signoffs, delays } = await readSiteDay(
      records,
      projectId,
      timeZone,
      date,
    );
    if (range.report === 'diary' || delays.length > 0) {
      entries
        .filter(({ kind }) => range.report === 'diary' || kind === 'delay')
        .flatMap(entry => entry.photoIds)
        .forEach(id => ids.add(id));
      signoffs.forEach(({ signatureImageId: id }) => id && ids.add(id));
    }
  }
  let unsent = 0;
  for (const id of ids) {
    unsent += (await describeFile(records, id))?.uploaded ? 0 : 1;
  }
  return unsent;
}
