import { useIsShown } from '../../../navigation/panes';
import { keepPreviousData } from '@tanstack/react-query';
import { useReadWith } from '../../../hooks/useRead';
import {
  countItps,
  ITP_FILTERS,
  type ItpFilter,
  type ItpScope,
} from '../application/findItps';

/** Counts look at the whole job, so they wait until the first rows are `shown`. */
export function useItpCounts(scope: ItpScope, shown: boolean) {
  const counts = useReadWith(countItps, [scope], {
    enabled: useIsShown() && shown,
    placeholderData: keepPreviousData,
  }).data;
  return {
    counts,
    chipsFor: (filters: ItpFilter[]) =>
      filters.map(
        one =>
          [one, `${ITP_FILTERS[one]} ${counts?.[one] ?? ''}`.trim()] as const,
      ),
  };
}
