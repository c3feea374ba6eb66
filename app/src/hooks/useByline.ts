import { dotted, siteDateTime } from '@site-records/domain';
import { deviceTimeZone } from '../infrastructure/deviceTimeZone';
import { useMemberNames, useSiteZone } from './useRecords';

/** The site's zone or, for a record of no project, the device's. */
export function useRecordZone(projectId: string | null) {
  const siteZone = useSiteZone(projectId);
  return projectId ? siteZone : deviceTimeZone();
}

/** Says who did something and when, by the site's clocks: "Sample Admin · 6 Jan 2027, 7:42 am". */
export function useByline(projectId: string | null) {
  const nameOf = useMemberNames();
  const timeZone = useRecordZone(projectId);
  return (memberId: string, at: string) =>
    dotted(nameOf(memberId), timeZone && siteDateTime(at, timeZone));
}
