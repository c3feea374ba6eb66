import { siteDate } from '@site-records/domain';
import { useNow } from './useNow';
import { useSiteZone } from './useRecords';

/** The date on the site's clocks; empty until the project is read. */
export function useSiteToday(projectId: string): string {
  const timeZone = useSiteZone(projectId);
  const now = useNow();
  return timeZone ? siteDate(now, timeZone) : '';
}
