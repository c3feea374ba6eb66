import { addDays, type Project } from '@site-records/domain';
import { useDeferredValue, useMemo, useState } from 'react';
import { useReadWhileShown } from '../../../hooks/useRead';
import { useGo } from '../../../navigation/useGo';
import { readDaysToSign } from '../application/readAmendedDays';
import { EARLIEST_DAY } from '../application/readCalendar';
import { readDiarySearch } from '../application/searchDiary';
import { useDiaryLooks } from './useDiaryLooks';
import { useToday } from './useDays';

const RECENT_DAYS = 45;
const PAGE = 100;

function useOpenDay(projectId: string) {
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

/** Recent days can be searched at once, while the rest of a long job is read. */
export function useDiarySearch({ id, timeZone }: Project) {
  const since = addDays(useToday(timeZone), -RECENT_DAYS);
  const recent = useReadWhileShown(readDiarySearch, id, timeZone, since);
  const whole = useReadWhileShown(
    readDiarySearch,
    id,
    timeZone,
    recent.data ? EARLIEST_DAY : since,
  );
  const search = whole.data ?? recent.data;
  const [query, setQuery] = useState('');
  const [most, setMost] = useState(PAGE);
  const settled = useDeferredValue(query);
  const result = useMemo(
    () => search?.(settled, most),
    [search, settled, most],
  );
  return {
    query,
    setQuery,
    asked: settled.trim() !== '',
    read: whole,
    found: result?.found,
    total: result?.total ?? 0,
    showMore: () => setMost(most + PAGE),
    lookOf: useDiaryLooks(),
    openDay: useOpenDay(id),
  };
}
