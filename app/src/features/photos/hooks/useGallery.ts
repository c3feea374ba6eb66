import { counted, dotted, projectType } from '@site-records/domain';
import { keepPreviousData } from '@tanstack/react-query';
import { useDeferredValue, useMemo, useState } from 'react';
import { tellError, useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { usePages } from '../../../hooks/usePages';
import { useReadWith } from '../../../hooks/useRead';
import { useRecord } from '../../../hooks/useRecords';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import { useIsShown, usePaneWidth } from '../../../navigation/panes';
import { useGo, useParams } from '../../../navigation/useGo';
import {
  countGallery,
  readGallery,
  rowsOf,
  type Sought,
} from '../application/gallery';
import { sharePhotos } from '../application/sharePhotos';

const MARGINS = 48;
const TILE = 150;
const MOST_SHARED = 100;

const readRows = (
  records: LocalRecords,
  rows: number,
  across: number,
  sought: Sought,
) => readGallery(records, rows * across, sought);

export function useGallery() {
  const { projectId, locationId } = useParams<'Photos'>();
  const go = useGo();
  const device = useDevice();
  const project = useRecord(projectType, projectId).data;
  const [filters, setFilters] = useState<Omit<Sought, 'projectId'>>({
    locationId,
  });
  const [chosen, setChosen] = useState<readonly string[] | null>(null);
  const [openId, setOpenId] = useState<string | null>(null);
  const sought = { ...useDeferredValue(filters), projectId };
  const across = Math.max(3, Math.floor((usePaneWidth() - MARGINS) / TILE));
  const pages = usePages(readRows, across, sought);
  const days = pages.data;
  const ids = useMemo(() => days?.flatMap(day => day.ids) ?? [], [days]);
  // It looks at the whole job, so it waits for the first rows.
  const total = useReadWith(countGallery, [sought], {
    enabled: useIsShown() && !!days,
    placeholderData: keepPreviousData,
  }).data;

  function toggle(id: string, now: readonly string[]) {
    if (now.includes(id)) {
      setChosen(now.filter(one => one !== id));
    } else if (now.length < MOST_SHARED) {
      setChosen([...now, id]);
    } else {
      tellError(`Share up to ${MOST_SHARED} photos at a time.`);
    }
  }

  return {
    projectId,
    subtitle: dotted(
      project?.name,
      typeof total === 'number' && counted(total, 'photo'),
    ),
    // A short day leaves its row part empty, so the photos tell whether there are more.
    read: { ...pages, showMore: () => pages.showMore(ids.length / across) },
    rows: useMemo(() => days && rowsOf(days, across), [days, across]),
    across,
    ids,
    filters,
    filtered: Object.values(filters).some(value => value && value !== 'any'),
    change: (some: Partial<Sought>) => setFilters(now => ({ ...now, ...some })),
    chosen,
    setChosen,
    openId,
    close: () => setOpenId(null),
    press: (id: string) => (chosen ? toggle(id, chosen) : setOpenId(id)),
    share: useAction(async () => {
      if (!chosen?.length) {
        throw new Error('Tap the photos to share.');
      }
      await sharePhotos(device, chosen, project?.timeZone ?? 'UTC');
      setChosen(null);
    }),
    add: () => go.to('LogOnSite', { projectId, table: 'sitePhoto' }),
    back: go.back,
  };
}
