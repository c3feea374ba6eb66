import {
  addDays,
  isCalendarDate,
  notSignedOut,
  siteDate,
  siteDaysSpan,
  type PersonOnSite,
  type Project,
} from '@site-records/domain';
import { useState } from 'react';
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
  const yesterday = addDays(today, -1);
  const before = useRead(readRegister, projectId, yesterday, thisMorning).data;
  const [leavingKeys, setLeavingKeys] = useState<string[]>([]);
  const people = read.data?.people ?? [];
  return {
    read,
    stillIn: notSignedOut({ people }),
    /** A night shift, or people who forgot. */
    stillInYesterday:
      date === today && before ? notSignedOut(before).length : 0,
    showYesterday: () => go.change({ date: yesterday }),
    /** Those whose time is being stated. */
    leaving: people.filter(({ key }) => leavingKeys.includes(key)),
    signOut: (some: PersonOnSite[]) => setLeavingKeys(some.map(one => one.key)),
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
