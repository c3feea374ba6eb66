import { isCalendarDate, siteDate, type Project } from '@site-records/domain';
import { useNow } from '../../../hooks/useNow';
import { useRead, useReadWhileShown } from '../../../hooks/useRead';
import { useParams } from '../../../navigation/useGo';
import { readAmendedDays } from '../application/readAmendedDays';
import { readDayStates, type DayState } from '../application/readCalendar';

export const useToday = (timeZone: string) => siteDate(useNow(), timeZone);

/** The day that the screen's URL asks for, or else today. */
export function useAskedDate(today: string): string {
  const asked = useParams<'Diary'>().date;
  return asked && isCalendarDate(asked) ? asked : today;
}

export type DayStates = Record<string, DayState | 'amended'>;

/** The states of the days that `dates` runs over. Addenda take longer to find, and are marked as they are. */
export function useDayStates(
  { id, timeZone }: Project,
  dates: string[],
): DayStates {
  const range = [id, timeZone, dates[0] ?? '', dates.at(-1) ?? ''] as const;
  const amended = useReadWhileShown(readAmendedDays, ...range).data ?? [];
  return {
    ...useRead(readDayStates, ...range).data,
    ...Object.fromEntries(amended.map(date => [date, 'amended'] as const)),
  };
}
