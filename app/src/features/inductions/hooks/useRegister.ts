import {
  isCalendarDate,
  siteDate,
  siteDaysSpan,
  type PersonOnSite,
  type Project,
} from '@site-records/domain';
import { useNow } from '../../../hooks/useNow';
import { useRead } from '../../../hooks/useRead';
import { useGo, useParams } from '../../../navigation/useGo';
import { readRegister } from '../application/readInductions';

export function useRegister({ id: projectId, timeZone }: Project) {
  const { date: asked = '', at = '' } = useParams<'SiteRegister'>();
  const go = useGo();
  const now = useNow();
  const today = siteDate(now, timeZone);
  const implied = Date.parse(at) ? siteDate(at, timeZone) : today;
  const date = isCalendarDate(asked) ? asked : implied;
  // All that the read needs of the time is which day it is, so it runs again only at midnight.
  const { from: thisMorning } = siteDaysSpan(today, today, timeZone);
  const read = useRead(readRegister, projectId, date, thisMorning);
  return {
    read,
    date,
    isToday: date === today,
    showDate: (next: string | null) => go.change({ date: next ?? today }),
    /** Nothing for a visit that was recorded with no pass. */
    opener: ({ visits: [visit] }: PersonOnSite) => {
      const passId = visit?.passId;
      return passId ? () => go.to('Pass', { passId }) : undefined;
    },
    scan: () => go.to('ScanPass', { projectId }),
    back: go.back,
  };
}
