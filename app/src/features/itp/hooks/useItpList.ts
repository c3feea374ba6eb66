import { itpType, projectType } from '@site-records/domain';
import { useCallback, useDeferredValue, useState } from 'react';
import { usePages } from '../../../hooks/usePages';
import { useMay, useRecord } from '../../../hooks/useRecords';
import { useGo, useParams } from '../../../navigation/useGo';
import { findItps, type ItpFilter } from '../application/findItps';
import { useItpCounts } from './useItpCounts';

const FILTERS: ItpFilter[] = ['all', 'open', 'complete', 'hold', 'failed'];

const ASSIGNEE_FILTERS: ItpFilter[] = ['all', 'open', 'complete'];

/** Each word is a term of the query, and SQLite limits those. */
const SEARCH_CHARACTERS = 100;

export function useItpList() {
  const { projectId } = useParams<'ItpList'>();
  const go = useGo();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<ItpFilter>('all');
  const scope = { projectId, search: useDeferredValue(search) };
  const read = usePages(findItps, scope, filter);
  const { counts, chipsFor } = useItpCounts(scope, !!read.data);
  const withdrawn = !!counts?.withdrawn || filter === 'withdrawn';
  // Once there is something to search, the box stays, whatever a search finds.
  const [any, setAny] = useState(false);
  if (!any && (read.data?.[0] || withdrawn)) {
    setAny(true);
  }
  const staff = useMay('edit', itpType);
  const filters = staff ? FILTERS : ASSIGNEE_FILTERS;
  return {
    projectId,
    staff,
    read,
    any,
    search: {
      value: search,
      onChange: setSearch,
      maxLength: SEARCH_CHARACTERS,
    },
    filter: {
      value: filter,
      onChange: (next: ItpFilter) => setFilter(next),
      choices: chipsFor(
        withdrawn ? [...filters, 'withdrawn'] : filters,
        filter,
      ),
    },
    projectName: useRecord(projectType, projectId).data?.name,
    start: () => go.to('StartItp', { projectId }),
    open: useCallback((itpId: string) => go.to('ItpRun', { itpId }), [go]),
    openRegister: () =>
      go.to('ItpRegister', {
        projectId,
        templateId: read.data?.[0]?.line.templateId,
      }),
    back: go.back,
  };
}
