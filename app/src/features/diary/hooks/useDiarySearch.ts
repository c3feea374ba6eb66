import { useIsFocused } from '@react-navigation/native';
import { addDays, type Project } from '@site-records/domain';
import { keepPreviousData } from '@tanstack/react-query';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useReadWhileShown, useReadWith } from '../../../hooks/useRead';
import { EARLIEST_DAY } from '../application/readCalendar';
import { readDiarySearch, readLikelyLines } from '../application/searchDiary';
import { useToday } from './useDays';
import { useDiaryLooks } from './useDiaryLooks';
import { RECENT_DAYS, useOpenDay } from './useFindDays';

const PAGE = 100;
const TYPING_PAUSE_MS = 150;

function useAfterPause(text: string): string {
  const [paused, setPaused] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setPaused(text), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return paused;
}

/** It answers from recent days, and from the older records that SQLite picks. Only then is the rest read, to be sure of missing none. */
export function useDiarySearch({ id, timeZone }: Project) {
  const shown = useIsFocused();
  const [query, setQuery] = useState('');
  const [most, setMost] = useState(PAGE);
  const [answered, setAnswered] = useState(false);
  const since = addDays(useToday(timeZone), -RECENT_DAYS);
  const recent = useReadWhileShown(readDiarySearch, id, timeZone, since);
  const whole = useReadWith(readDiarySearch, [id, timeZone, EARLIEST_DAY], {
    enabled: shown && answered,
  });
  const paused = useAfterPause(query.trim());
  const likely = useReadWith(readLikelyLines, [id, timeZone, since, paused], {
    enabled: shown && !!paused && !whole.data,
    placeholderData: keepPreviousData,
  });
  if (!answered && recent.data && likely.isFetched) {
    setAnswered(true);
  }

  const settled = useDeferredValue(query);
  const search = whole.data ?? recent.data;
  const older = whole.data ? undefined : likely.data;
  const result = useMemo(
    () => search?.(settled, most, older ?? []),
    [search, older, settled, most],
  );
  return {
    query,
    setQuery,
    asked: settled.trim() !== '',
    read: recent.data ? whole : recent,
    isWhole: !!whole.data,
    found: result?.found,
    total: result?.total ?? 0,
    showMore: () => setMost(most + PAGE),
    lookOf: useDiaryLooks(),
    openDay: useOpenDay(id),
  };
}
