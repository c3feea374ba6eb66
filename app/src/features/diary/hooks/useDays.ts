import { isCalendarDate, siteDate, type Project } from '@site-records/domain';
import { useNow } from '../../../hooks/useNow';
import { useRead } from '../../../hooks/useRead';
import { useParams } from '../../../navigation/useGo';
import { readDayStates } from '../application/readCalendar';

export const useToday = (timeZone: string) => siteDate(useNow(), timeZone);

/** The day that the screen's URL asks for, or else today. */
export function useAskedDate(today: string): string {
  const asked = useParams<'Diary'>().date;
  return asked && isCalendarDate(asked) ? asked : today;
}

/** The states of the days that `dates` runs over. */
export const useDayStates = ({ id, timeZone }: Project, dates: string[]) =>
  useRead(readDayStates, id, timeZone, dates[0] ?? '', dates.at(-1) ?? '')
    .data ?? {};
