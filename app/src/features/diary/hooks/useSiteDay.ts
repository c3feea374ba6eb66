import {
  addDays,
  diaryDayType,
  dotted,
  findRecordType,
  isInternal,
  linesOf,
  signsOfWork,
  signoffTitle,
  weekOf,
  type Address,
  type DiaryDay,
  type DiaryLine,
  type Fix,
  type Hint,
  type Project,
  type SiteDay,
} from '@site-records/domain';
import { useMemo, useState } from 'react';
import { tell, useAction } from '../../../hooks/useAction';
import { useDevice } from '../../../hooks/useDevice';
import { useRead, useReadWhileShown } from '../../../hooks/useRead';
import type { Signature } from '../../../infrastructure/files/keepSignature';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo, useParams } from '../../../navigation/useGo';
import { useInternal } from '../../sending';
import { readDaysToSign } from '../application/readAmendedDays';
import { readHints } from '../application/readLabourDay';
import { readSiteDay } from '../application/readSiteDay';
import { signOffDay, writeOnDay } from '../application/writeDiary';
import { dayRows } from './dayRows';
import { useAskedDate, useDayStates, useToday } from './useDays';
import { useDiaryLooks } from './useDiaryLooks';

export type DaySheet =
  | {
      is:
        | 'add'
        | 'date'
        | 'share'
        | 'weather'
        | 'workforce'
        | 'note'
        | 'copy'
        | 'delays'
        | 'noWork';
    }
  /** `id` is that of the row to change; without it, a row is added. */
  | { is: 'crew' | 'plant' | 'work'; id?: string }
  /** Opened from the sign sheet, to which it returns. */
  | { is: 'fix'; fix: Fix }
  | { is: 'withdrawNote'; id: string }
  /** `shown` stays as it was when the sheet opened, so nothing that syncs meanwhile is signed unseen. */
  | { is: 'sign'; shown: SiteDay; hints: Hint[] };

export const STILL_ARRIVING =
  'This device is still fetching records, so the day may not be whole. Sign once it has synced.';

/** These say what happened on a day, so they wait for it to come. */
const OF_WHAT_HAPPENED = [
  'weather',
  'workforce',
  'crew',
  'plant',
  'work',
  'copy',
];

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
  const date = useAskedDate(today);
  const read = useRead(readSiteDay, projectId, timeZone, date);
  const lookOf = useDiaryLooks();
  const [toggled, setToggled] = useState<string[]>([]);
  const sought = useParams<'DiaryDay'>().entry;
  const week = weekOf(date);

  const day = useMemo(() => {
    const written = read.data?.written as Seen<DiaryDay> | undefined;
    return read.data ? { ...read.data, seq: written?.seq ?? 0 } : undefined;
  }, [read.data]);
  const rows = useMemo(
    () =>
      day &&
      dayRows(day, {
        isToday: day.date === today,
        foldingOf: lookOf,
        toggled,
        sought,
      }),
    [day, today, lookOf, toggled, sought],
  );

  const internal = useInternal(projectId, day ? linesOf(day) : []).subjects;

  function showSheet(next: DaySheet | null) {
    // What is already written there can still be cleared.
    const tooSoon =
      date > today && !day?.facts.some(({ kind }) => kind !== 'noWork');
    if (next && tooSoon && OF_WHAT_HAPPENED.includes(next.is)) {
      tell('This day has not come yet. It can take only a note.');
    } else {
      setSheet(next && { ...next, today });
    }
  }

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
      showSheet({
        is: 'sign',
        shown,
        hints: await readHints(
          device.records,
          shown,
          device.platform.now().toISOString(),
        ),
      });
    }
  });
  const since = addDays(today, -REMINDED_DAYS);
  const unsigned = useReadWhileShown(
    readDaysToSign,
    projectId,
    timeZone,
    today,
    since,
  ).data;
  const pdfOpener = (fileId: string | null | undefined, title: string) =>
    fileId ? () => go.to('Pdf', { fileId, title }) : undefined;
  const logDelay = () =>
    go.to('LogOnSite', { projectId, table: 'delay', date });
  const [signoff] = day?.signoffs ?? [];

  return {
    project,
    date,
    today,
    /** A signed day keeps the zone that it was signed in. */
    timeZone: day?.timeZone ?? timeZone,
    soughtRow: rows?.findIndex(row => row.key === sought) ?? -1,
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
    recentUnsigned:
      (date === today &&
        day?.whole &&
        unsigned?.filter(one => one.date < today).length) ||
      0,
    mark: mark.run,
    markNoWork: () =>
      day && signsOfWork(day)
        ? showSheet({ is: 'noWork' })
        : mark.run('no_work'),
    pick: (picked: string) =>
      go.change({
        date: picked === today ? undefined : picked,
        entry: undefined,
      }),
    /** What a tap on an entry does; nothing for a line that has no record but the day. */
    opener: (entry: DiaryLine) =>
      entry.table === diaryDayType.table ? undefined : () => open.run(entry),
    /** A note has no screen of its own, so it is withdrawn from here. */
    withdrawer(entry: DiaryLine) {
      const note = day?.written?.notes.find(
        ({ id }) => entry.key === `note/${id}`,
      );
      return note && (() => showSheet({ is: 'withdrawNote', id: note.id }));
    },
    withdrawNote: async (id: string, reason: string) =>
      day && writeOnDay(device, day, { withdrawPart: { id, reason } }),
    pdfOpener: ({ recordId, title, detail }: DiaryLine) =>
      pdfOpener(day?.pdfIds[recordId], dotted(detail, title)),
    toggleRun: (key: string) =>
      setToggled(keys =>
        keys.includes(key) ? keys.filter(one => one !== key) : [...keys, key],
      ),
    startSigning: startSigning.run,
    sign: (shown: SiteDay, signature: Signature, to: Address[]) =>
      signOffDay(device, shown, signature, to),
    isInternal: (line: DiaryLine) => isInternal(line, internal),
    logDelay,
    showDelays: () =>
      day?.delays.length ? showSheet({ is: 'delays' }) : logDelay(),
    openRegister: () => go.to('SiteRegister', { projectId, date }),
    openLabour: () => go.to('LabourDay', { projectId, date }),
    search: () => go.to('DiarySearch', { projectId }),
    listUnsigned: () => go.to('UnsignedDays', { projectId }),
  };
}

export type SiteDayView = ReturnType<typeof useSiteDay>;
