import type { DiaryDay, PersonOnSite, Project } from '@site-records/domain';
import { useState } from 'react';
import { useRead } from '../../../hooks/useRead';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo } from '../../../navigation/useGo';
import { readLabourDay } from '../application/readLabourDay';
import { useAskedDate, useToday } from './useDays';

export type LabourSheet =
  /** `id` is that of the row to change; without it, a row is added. */
  | { is: 'crew' | 'plant' | 'work'; id?: string; firm?: string }
  | { is: 'signOut'; people: PersonOnSite[] };

export function useLabourDay({ id: projectId, timeZone }: Project) {
  const go = useGo();
  const [sheet, setSheet] = useState<(LabourSheet & { today: string }) | null>(
    null,
  );
  // Midnight does not turn the page under someone who is writing.
  const byTheClock = useToday(timeZone);
  const today = sheet?.today ?? byTheClock;
  const date = useAskedDate(today);
  const read = useRead(readLabourDay, projectId, timeZone, date);
  const { day, labour } = read.data ?? {};
  const written = day?.written as Seen<DiaryDay> | undefined;
  return {
    read,
    date,
    hasCome: date <= today,
    day: day && { ...day, seq: written?.seq ?? 0 },
    labour,
    sheet,
    setSheet: (next: LabourSheet | null) =>
      setSheet(next && { ...next, today }),
    openRegister: () => go.to('SiteRegister', { projectId, date }),
    openNames: () => go.to('NameList', { projectId }),
    openReport: () => go.to('LabourReport', { projectId, date }),
  };
}

export type LabourDayView = ReturnType<typeof useLabourDay>;
