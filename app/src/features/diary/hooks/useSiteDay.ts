import {
  siteDate,
  weekOf,
  type DiaryEntry,
  type Project,
} from '@site-records/domain';
import { useEffect, useState } from 'react';
import { tellError } from '../../../hooks/useAction';
import { useLastProjectId } from '../../../hooks/useFact';
import { useNow } from '../../../hooks/useNow';
import { useRead } from '../../../hooks/useRead';
import { useMemberNames } from '../../../hooks/useRecords';
import { useFeatures } from '../../../navigation/feature';
import { useGo, useParams } from '../../../navigation/useGo';
import {
  readBusyDays,
  readDiaryProject,
  readSiteDay,
} from '../application/readSiteDay';

/** The diary follows the project last opened. A link that names a project opens that one. */
export function useDiaryProject() {
  const { projectId } = useParams<'Diary'>();
  const [lastProjectId, setLastProjectId] = useLastProjectId();
  const go = useGo();
  useEffect(() => {
    if (projectId) {
      setLastProjectId(projectId).then(
        () => go.change({ projectId: undefined }),
        tellError,
      );
    }
  }, [go, projectId, setLastProjectId]);
  return {
    read: useRead(readDiaryProject, projectId ?? lastProjectId ?? null),
    openProjects: () => go.to('Projects'),
  };
}

export function useSiteDay({ id: projectId, timeZone }: Project) {
  const go = useGo();
  const today = siteDate(useNow(), timeZone);
  const { date = today } = useParams<'Diary'>();
  const day = useRead(readSiteDay, projectId, timeZone, date);
  const features = useFeatures();
  const [sheet, setSheet] = useState<'add' | 'date' | 'details' | null>(null);
  return {
    date,
    today,
    day,
    week: weekOf(date),
    busyDays: useRead(readBusyDays, projectId, timeZone, date).data ?? [],
    nameOf: useMemberNames(),
    sheet,
    setSheet,
    pick: (picked: string | null) =>
      go.change({ date: picked === today ? undefined : (picked ?? undefined) }),
    lookOf: ({ kind }: DiaryEntry) =>
      features.find(one => one.diaryLooks?.[kind])?.diaryLooks?.[kind],
    open({ table, recordId }: DiaryEntry) {
      const record = day.data?.sources.find(source => source.id === recordId);
      if (record) {
        go.toRecord(table, record);
      }
    },
  };
}
