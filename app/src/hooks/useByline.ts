import { dotted, siteDateTime } from '@site-records/domain';
import { useMemberNames, useSiteZone } from './useRecords';

/** Says who did something and when, by the site's clocks: "Sample Admin · 6 Jan 2027, 7:42 am". */
export function useByline(projectId: string) {
  const nameOf = useMemberNames();
  const timeZone = useSiteZone(projectId);
  return (memberId: string, at: string) =>
    dotted(nameOf(memberId), timeZone && siteDateTime(at, timeZone));
}
