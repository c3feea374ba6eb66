import {
  recordTypeOf,
  type RecordType,
  type SiteRecord,
} from '@site-records/domain';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { type LocalFilter } from '../infrastructure/records/localFilter';
import type { LocalRecords } from '../infrastructure/records/localRecords';
import { useIsShown } from '../navigation/panes';
import { useReadWith, type Read } from './useRead';

/** More than fill a phone. In a taller window the list asks for more at once. */
const FIRST_ROWS = 16;

/**
 * Reads the start of a long list. Given to a ListScreen as its `read`, it reads on as the user scrolls.
 * It keeps its rows while the next are read, and waits while another screen covers this one.
 */
export function usePages<Args extends unknown[], Data>(
  read: Read<[limit: number, ...Args], Data>,
  ...args: Args
) {
  const [limit, setLimit] = useState(FIRST_ROWS);
  const { data, error, refetch } = useReadWith(read, [limit, ...args], {
    enabled: useIsShown(),
    placeholderData: keepPreviousData,
    // Each longer read holds all the rows of the one before it.
    ...(limit > FIRST_ROWS && { gcTime: 0 }),
  });
  const showMore = (shown: number) =>
    setLimit(now => (shown >= now ? shown * 2 : now));
  return { data, error, refetch, showMore };
}

const readNewest = <R extends SiteRecord>(
  records: LocalRecords,
  limit: number,
  table: string,
  filter: LocalFilter,
) => records.newest(recordTypeOf(table) as RecordType<R>, filter, limit);

/** Newest first. */
export const useRecordPages = <R extends SiteRecord, Index extends string>(
  type: RecordType<R, object, Index>,
  filter: LocalFilter<NoInfer<Index>> = {},
) => usePages(readNewest<R>, type.table, filter);
