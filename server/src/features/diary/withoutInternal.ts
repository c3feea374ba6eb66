import {
  delaySpan,
  diaryDayId,
  isInternal,
  minutesCovered,
  subjectOf,
  type DatedLabour,
  type DayLines,
  type DiaryLine,
  type SiteDay,
} from '@site-records/domain';
import type { Internal } from './sending/withheld';

/** A day, with its sign-offs and addenda, as if its internal entries had never been made. */
export function dayWithoutInternal(
  day: SiteDay,
  { subjects, photoIds }: Internal,
): SiteDay {
  const shows = (line: DiaryLine) => !isInternal(line, subjects);
  const shown = (line: DiaryLine) => ({
    ...line,
    photoIds: line.photoIds.filter(id => !photoIds.has(id)),
  });
  const delays = day.delays.filter(({ id }) => !subjects.has(id));
  const delayMinutes = minutesCovered(delays.map(delaySpan), day.span);
  const without = <Day extends DayLines & { delayMinutes: number }>(
    one: Day,
  ): Day => ({
    ...one,
    facts: one.facts.filter(shows),
    entries: one.entries.filter(shows).map(shown),
    ...(one.entries.some(line => line.kind === 'delay' && !shows(line)) && {
      delayMinutes,
    }),
  });
  return {
    ...without(day),
    delays,
    signoffs: day.signoffs.map(without),
    addenda: day.addenda
      .filter(({ line }) => shows(line))
      .map(one => ({
        ...one,
        line: shown(one.line),
        was: one.was && shown(one.was),
      })),
  };
}

/** Only the words go. The hours of an internal crew or machine were still worked. */
export function labourWithoutInternal(
  day: DatedLabour,
  projectId: string,
  { subjects }: Internal,
): DatedLabour {
  const recordId = diaryDayId(projectId, day.date);
  const shows = ({ id: part }: { id: string }) =>
    !subjects.has(subjectOf({ recordId, part }));
  return {
    ...day,
    firms: day.firms
      .map(firm => ({
        ...firm,
        work: firm.work.filter(shows),
        crews: firm.crews.map(one => (shows(one) ? one : { ...one, work: '' })),
      }))
      .filter(({ people, crews, work }) => people[0] ?? crews[0] ?? work[0]),
    plant: day.plant.map(one => (shows(one) ? one : { ...one, note: '' })),
  };
}
