import { TODAY_SOURCES } from '@site-records/domain';
import { useQueries } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { keyFor } from '../../../hooks/queryKeys';
import { useDevice } from '../../../hooks/useDevice';
import { trackedRead } from '../../../hooks/useRead';
import { useActor } from '../../../hooks/useRecords';
import { readLines } from '../application/readLines';

/** Time alone makes a line due, or a day past. */
const FRESH_MS = 5 * 60_000;

const QUIET_MS = 1500;

/** One read for each kind of line, so that a write runs only those that it bears on. */
export function useTodayLines(enabled: boolean) {
  const { db, platform } = useDevice();
  const actor = useActor();
  return useQueries({
    queries: TODAY_SOURCES.map(source => ({
      queryKey: keyFor.read(readLines, [source.kind, actor]),
      queryFn: trackedRead(db, records =>
        readLines(records, source, actor, platform.now()),
      ),
      enabled,
      staleTime: FRESH_MS,
      refetchInterval: FRESH_MS,
    })),
  });
}

/** False from the start, and from each write, until a moment has passed with no other. */
function useQuiet(): boolean {
  const { db } = useDevice();
  const [quiet, setQuiet] = useState(false);
  useEffect(() => {
    const wait = () => setTimeout(() => setQuiet(true), QUIET_MS);
    let timer = wait();
    const stop = db.onChange(() => {
      setQuiet(false);
      clearTimeout(timer);
      timer = wait();
    });
    return () => {
      stop();
      clearTimeout(timer);
    };
  }, [db]);
  return quiet;
}

/** How many lines are the member's own. It is counted between bursts of work, so that it slows no tap and no sync. */
export const useTodayCount = (shown: boolean): number =>
  useTodayLines(useQuiet() && shown)
    .flatMap(read => read.data ?? [])
    .filter(line => !line.waitingOn).length;
