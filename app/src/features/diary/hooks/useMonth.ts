import { addDays, formatDay, weekOf, type Project } from '@site-records/domain';
import { useState } from 'react';
import { useDayStates } from './useDays';

export const firstOfMonth = (date: string) => `${date.slice(0, 8)}01`;

export const lastOfMonth = (date: string) =>
  addDays(firstOfMonth(addDays(firstOfMonth(date), 31)), -1);

/** Six weeks around the month that holds `date`, so that the grid never changes height. */
export function useMonth(project: Project, date: string) {
  const [first, setFirst] = useState(firstOfMonth(date));
  const weeks = Array.from({ length: 6 }, (_, i) =>
    weekOf(addDays(first, 7 * i)),
  );
  return {
    title: formatDay(first, 'MMMM YYYY'),
    weeks,
    states: useDayStates(project, weeks.flat()),
    holds: (day: string) => firstOfMonth(day) === first,
    earlier: () => setFirst(firstOfMonth(addDays(first, -1))),
    later: () => setFirst(addDays(lastOfMonth(first), 1)),
  };
}
