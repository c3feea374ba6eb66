import { addDays, type Project } from '@site-records/domain';
import { useReadWhileShown } from '../../../hooks/useRead';
import { useGo } from '../../../navigation/useGo';
import { readDaysToSign } from '../application/readAmendedDays';
import { EARLIEST_DAY } from '../application/readCalendar';
import { useToday } from './useDays';

export const RECENT_DAYS = 45;

export function useOpenDay(projectId: string) {
  const go = useGo();
  return (date: string, entry?: string) =>
    go.to('DiaryDay', { projectId, date, entry });
}

/** Recent days show at once, while the rest of a long job is read. */
export function useUnsignedDays({ id, timeZone }: Project) {
  const today = useToday(timeZone);
  const since = addDays(today, -RECENT_DAYS);
  const recent = useReadWhileShown(readDaysToSign, id, timeZone, today, since);
  const read = useReadWhileShown(
    readDaysToSign,
    id,
    timeZone,
    today,
    recent.data ? EARLIEST_DAY : since,
  );
  return {
    read,
    days: read.data ?? (recent.data?.length ? recent.data : undefined),
    openDay: useOpenDay(id),
  };
}
