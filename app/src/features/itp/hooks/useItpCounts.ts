import { useIsShown } from '../../../navigation/panes';
import { keepPreviousData } from '@tanstack/react-query';
import { useReadWith } from '../../../hooks/useRead';
import {
  countItps,
  ITP_FILTERS,
  type ItpFilter,
  type ItpScope,
} from '../application/findItps';

/** Filters that are offered only where they would find something. */
const WHERE_ANY: ItpFilter[] = ['awaited', 'ncr'];

/** Counts look at the whole job, so they wait until the first rows are `shown`. */
export function useItpCounts(scope: ItpScope, shown: boolean) {
  const counts = useReadWith(countItps, [scope], {
    enabled: useIsShown() && shown,
    placeholderData: keepPreviousData,
  }).data;
  return {
    counts,
    chipsFor: (filters: ItpFilter[], chosen?: ItpFilter) =>
      [
        ...filters,
        ...WHERE_ANY.filter(one => counts?.[one] || one === chosen),
      ].map(
        one =>
          [one, `${ITP_FILTERS[one]} ${counts?.[one] ?? ''}`.trim()] as const,
      ),
  };
}
