import { dotted, projectType } from '@site-records/domain';
import { keepPreviousData } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { usePages } from '../../../hooks/usePages';
import { useReadWith } from '../../../hooks/useRead';
import { useRecord } from '../../../hooks/useRecords';
import { useIsShown, usePane } from '../../../navigation/panes';
import { useGo, useParams } from '../../../navigation/useGo';
import { useRegisterLayout } from '../../itp';
import {
  countLots,
  LOT_FILTERS,
  readGrid,
  type LotFilter,
} from '../application/lotGrid';
import type { Lot } from '../application/readLots';

const SHORT_NAME_CHARACTERS = 18;

export function useLotGrid() {
  const { projectId, locationId } = useParams<'Lots'>();
  const scope = { projectId, locationId };
  const go = useGo();
  const [filter, setFilter] = useState<LotFilter>('all');
  const read = usePages(readGrid, scope, filter);
  const { rows, columns, any, nested } = read.data ?? {};
  // They look at the whole job, so they wait for the first rows.
  const counts = useReadWith(countLots, [scope], {
    enabled: useIsShown() && !!rows,
    placeholderData: keepPreviousData,
  }).data;
  const beside: { itpId?: string } = usePane().record?.params ?? {};
  const { layout, paging } = useRegisterLayout(
    columns,
    !!rows?.some(row => row.name.length > SHORT_NAME_CHARACTERS),
  );
  const openLocation = useCallback(
    (id: string) => go.to('Location', { locationId: id }),
    [go],
  );

  return {
    read,
    rows,
    layout,
    paging,
    any,
    subtitle: dotted(
      useRecord(projectType, projectId).data?.name,
      !!counts?.total && `${counts.complete} of ${counts.total} complete`,
    ),
    where: (nested || !!locationId) && {
      projectId,
      value: locationId,
      onChange: (id?: string) => go.change({ locationId: id }),
    },
    filter: {
      value: filter,
      onChange: (next: LotFilter) => setFilter(next),
      // A job that has no subcontractors or outside parties is not shown their filters.
      choices: (counts?.passing ?? [['all', ''] as const])
        .filter(([one, count]) => !!count || one === 'all' || one === filter)
        .map(
          ([one, count]) =>
            [one, `${LOT_FILTERS[one].title} ${count}`.trim()] as const,
        ),
    },
    openItpId: beside.itpId,
    openLocation,
    openCell: useCallback(
      (at: string, templateId: string, [lot, ...more]: Lot[]) => {
        if (!lot) {
          go.to('StartItp', { projectId, templateId, locationId: at });
        } else if (more.length > 0) {
          openLocation(at);
        } else {
          go.to('ItpRun', lot.opens);
        }
      },
      [go, openLocation, projectId],
    ),
    add: () => go.to('AddLocations', { projectId, insideId: locationId }),
    start: () => go.to('StartItp', { ...scope, many: 'yes', fromGrid: 'yes' }),
    report: () => go.to('ConformanceReport', scope),
    back: go.back,
  };
}
