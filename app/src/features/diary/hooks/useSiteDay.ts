import {
  addDays,
  diaryDayType,
  dotted,
  findRecordType,
  signoffTitle,
  weekOf,
  type DiaryDay,
  type DiaryLine,
  type Project,
  type SiteDay,
} from '@site-records/domain';
import { useMemo, useState } from 'react';
import { tell, useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useRead } from '../../../hooks/useRead';
import type { Signature } from '../../../infrastructure/files/keepSignature';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo } from '../../../navigation/useGo';
import { readUnsignedDays } from '../application/readCalendar';
import { readSiteDay } from '../application/readSiteDay';
import { signOffDay, writeOnDay } from '../application/writeDiary';
import { dayRows } from './dayRows';
import { useAskedDate, useDayStates, useToday } from './useDays';
import { useDiaryLooks } from './useDiaryLooks';

export type DaySheet =
  | { is: 'add' | 'date' | 'share' | 'weather' | 'workforce' | 'note' | 'copy' }
  /** `key` is that of the fact to change; without it, a row is added. */
  | { is: 'crew' | 'plant'; key?: string }
  /** `shown` stays as it was when the sheet opened, so nothing that syncs meanwhile is signed unseen. */
  | { is: 'sign'; shown: SiteDay };

export const STILL_ARRIVING =
  'This device is still fetching records, so the day may not be whole. Sign once it has synced.';

const REMINDED_DAYS = 14;

export function useSiteDay(project: Project) {
  const { id: projectId, timeZone } = project;
  const device = useDevice();
  const go = useGo();
  const [sheet, setSheet] = useState<(DaySheet & { today: string }) | null>(
    null,
  );
  // Midnight does not turn the page under someone who is writing or signing.
  const byTheClock = useToday(timeZone);
  const today = sheet?.today ?? byTheClock;
  const showSheet = (next: DaySheet | null) =>
    setSheet(next && { ...next, today });
  const date = useAskedDate(today);
  const read = useRead(readSiteDay, projectId, timeZone, date);
  const lookOf = useDiaryLooks();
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
    const shown = await readSiteDay(device.records, projectId, timeZone, date);
    if (date > today) {
      tell('A future day cannot be signed.');
    } else if (!shown.whole) {
      tell(STILL_ARRIVING);
    } else {
      showSheet({ is: 'sign', shown });
    }
  });
  const since = addDays(today, -REMINDED_DAYS);
  const unsigned = useRead(
    readUnsignedDays,
    projectId,
    timeZone,
    today,
    since,
  ).data;
  const pdfOpener = (fileId: string | null | undefined, title: string) =>
    fileId ? () => go.to('Pdf', { fileId, title }) : undefined;
  const [signoff] = day?.signoffs ?? [];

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
    setSheet: showSheet,
    signoff,
    openSealedDay: signoff && pdfOpener(signoff.pdfId, signoffTitle(signoff)),
    /** Only today carries the reminder. */
    recentUnsigned: (date === today && day?.whole && unsigned?.length) || 0,
    mark: mark.run,
    pick: (picked: string) =>
      go.change({ date: picked === today ? undefined : picked }),
    /** What a tap on an entry does; nothing for a line that has no record but the day. */
    opener: (entry: DiaryLine) =>
      entry.table === diaryDayType.table ? undefined : () => open.run(entry),
    pdfOpener: ({ recordId, title, detail }: DiaryLine) =>
      pdfOpener(day?.pdfIds[recordId], dotted(detail, title)),
    toggleRun: (key: string) =>
      setOpened(keys =>
        keys.includes(key) ? keys.filter(one => one !== key) : [...keys, key],
      ),
    startSigning: startSigning.run,
    sign: (shown: SiteDay, signature: Signature) =>
      signOffDay(device, shown, signature),
    logDelay: () => go.to('LogOnSite', { projectId, table: 'delay', date }),
    openRegister: () => go.to('SiteRegister', { projectId, date }),
    search: () => go.to('DiarySearch', { projectId }),
    listUnsigned: () => go.to('UnsignedDays', { projectId }),
  };
}

export type SiteDayView = ReturnType<typeof useSiteDay>;
