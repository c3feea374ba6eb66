import { projectType } from '@site-records/domain';
import { useDeferredValue, useMemo, useState } from 'react';
import { useReadWhileShown } from '../../../hooks/useRead';
import { useRecord } from '../../../hooks/useRecords';
import { useGo, useParams } from '../../../navigation/useGo';
import { readStandings } from '../application/readItps';
import {
  byLot,
  filterChoices,
  PASSES,
  searchItps,
  type ItpFilter,
} from '../application/register';

export function useItpList() {
  const { projectId } = useParams<'ItpList'>();
  const go = useGo();
  const read = useReadWhileShown(readStandings, projectId);
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<ItpFilter>('all');
  const sought = useDeferredValue(search);
  const newestFirst = useMemo(
    () =>
      read.data &&
      [...read.data].sort((a, b) =>
        a.line.createdAt === b.line.createdAt
          ? byLot(a, b)
          : a.line.createdAt < b.line.createdAt
            ? 1
            : -1,
      ),
    [read.data],
  );
  const found = useMemo(
    () => newestFirst && searchItps(newestFirst, sought),
    [newestFirst, sought],
  );
  return {
    read,
    rows: useMemo(() => found?.filter(PASSES[filter]), [found, filter]),
    any: !!read.data?.length,
    search: { value: search, onChange: setSearch },
    filter: {
      value: filter,
      onChange: (next: ItpFilter) => setFilter(next),
      choices: filterChoices(found ?? [], [
        'all',
        'open',
        'complete',
        'hold',
        'failed',
      ]),
    },
    projectName: useRecord(projectType, projectId).data?.name,
    start: () => go.to('StartItp', { projectId }),
    open: (itpId: string) => go.to('ItpRun', { itpId }),
    openRegister: () => go.to('ItpRegister', { projectId }),
    back: go.back,
  };
}
