import {
  diaryDayType,
  dotted,
  findRecordType,
  siteDate,
  weekOf,
  type DiaryDay,
  type DiaryLine,
  type Project,
  type SiteDay,
} from '@site-records/domain';
import { useMemo, useState } from 'react';
import { tell, useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useNow } from '../../../hooks/useNow';
import { useRead } from '../../../hooks/useRead';
import type { Signature } from '../../../infrastructure/files/keepSignature';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo } from '../../../navigation/useGo';
import { readDayStates } from '../application/readCalendar';
import { readSiteDay } from '../application/readSiteDay';
import { signOffDay, writeOnDay } from '../application/writeDiary';
import { dayRows } from './dayRows';
import { useDiaryLooks } from './useDiaryLooks';
import { useAskedDate } from './useLogOnSite';

export type DaySheet =
  | { is: 'add' | 'date' | 'share' | 'weather' | 'workforce' | 'note' | 'copy' }
  /** `key` is that of the fact to change; without it, a row is added. */
  | { is: 'crew' | 'plant'; key?: string }
  /** `shown` stays as it was when the sheet opened, so nothing that syncs meanwhile is signed unseen. */
  | { is: 'sign'; shown: SiteDay };

export const useToday = (timeZone: string) => siteDate(useNow(), timeZone);

/** The states of the days that `dates` runs over. */
export const useDayStates = ({ id, timeZone }: Project, dates: string[]) =>
  useRead(
    readDayStates,
    id,
    timeZone,
    dates[0] ?? '',
    dates[dates.length - 1] ?? '',
  ).data ?? {};

export function useSiteDay(project: Project) {
  const { id: projectId, timeZone } = project;
  const device = useDevice();
  const go = useGo();
  const today = useToday(timeZone);
  const date = useAskedDate(today);
  const read = useRead(readSiteDay, projectId, timeZone, date);
  const lookOf = useDiaryLooks();
  const [sheet, setSheet] = useState<DaySheet | null>(null);
  const [opened, setOpened] = useState<string[]>([]);
  const week = weekOf(date);

  const day = useMemo(() => {
    const written = read.data?.written as Seen<DiaryDay> | undefined;
    return read.data ? { ...read.data, seq: written?.seq ?? 0 } : undefined;
  }, [read.data]);
  const rows = useMemo(
    () =>
      day &&
      dayRows(day, { isToday: day.date === today, foldingOf: lookOf, opened }),
    [day, today, lookOf, opened],
  );

  const open = useAction(async ({ table, recordId }: DiaryLine) => {
    const type = findRecordType(table);
    const record = type && (await device.records.get(type, recordId));
    if (record) {
      go.toRecord(table, record);
    } else {
      tell('That record is not on this device yet.');
    }
  });
  const mark = useAction(async (status: DiaryDay['status']) => {
    await (day && writeOnDay(device, day, { status }));
  });
  // Read afresh, so that weather saved a moment ago is part of what is signed.
  const startSigning = useAction(async () => {
    if (date > today) {
      tell('A future day cannot be signed.');
    } else {
      const shown = await readSiteDay(
        device.records,
        projectId,
        timeZone,
        date,
      );
      setSheet({ is: 'sign', shown });
    }
  });

  return {
    project,
    date,
    today,
    read,
    day,
    rows,
    week,
    states: useDayStates(project, week),
    lookOf,
    sheet,
    setSheet,
    mark: mark.run,
    pick: (picked: string) =>
      go.change({ date: picked === today ? undefined : picked }),
    /** What a tap on an entry does; nothing for a line that has no record but the day. */
    opener: (entry: DiaryLine) =>
      entry.table === diaryDayType.table ? undefined : () => open.run(entry),
    pdfOpener({ recordId, title, detail }: DiaryLine) {
      const fileId = day?.pdfIds[recordId];
      return fileId
        ? () => go.to('Pdf', { fileId, title: dotted(detail, title) })
        : undefined;
    },
    toggleRun: (key: string) =>
      setOpened(keys =>
        keys.includes(key) ? keys.filter(one => one !== key) : [...keys, key],
      ),
    startSigning: startSigning.run,
    sign: (shown: SiteDay, signature: Signature) =>
      signOffDay(device, shown, signature),
    logDelay: () => go.to('LogOnSite', { projectId, table: 'delay', date }),
    search: () => go.to('DiarySearch', { projectId }),
    listUnsigned: () => go.to('UnsignedDays', { projectId }),
  };
}

export type SiteDayView = ReturnType<typeof useSiteDay>;
