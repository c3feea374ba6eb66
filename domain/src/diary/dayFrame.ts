import { projectType, type Project } from '../projects';
import type { RecordReader } from '../records';
import { addDays, siteDaysSpan, siteInstant, type Span } from '../time';
import { bySigning } from './addenda';
import { signoffsOn, type DiarySignoff } from './signoff';

export interface DayFrame {
  timeZone: string;
  span: Span;
  /** Every record of the day has a diary event within this. */
  reach: Span;
}

const DAY_MS = 24 * 60 * 60_000;

/**
 * When a day begins and ends, and by which clocks. A signed day keeps the zone
 * that it was signed in, and its neighbours begin and end where it does, so that
 * a change of the project's zone adds no addendum, and loses or repeats no hour.
 */
export async function dayFrame(
  reader: RecordReader,
  { id, timeZone }: Pick<Project, 'id' | 'timeZone'>,
  date: string,
): Promise<DayFrame> {
  const firstZone = (await reader.get(projectType, id))?.firstTimeZone;
  if (!firstZone) {
    const span = siteDaysSpan(date, date, timeZone);
    return { timeZone, span, reach: span };
  }
  const before = await signoffsOn(reader, id, addDays(date, -1));
  const own = await signoffsOn(reader, id, date);
  const after = await signoffsOn(reader, id, addDays(date, 1));
  const zoneOfFirst = (...signoffs: DiarySignoff[]) => {
    const [first] = signoffs.sort(bySigning);
    return first ? (first.timeZone ?? firstZone) : timeZone;
  };
  const from = siteInstant(date, '00:00', zoneOfFirst(...before, ...own));
  const until = siteInstant(
    addDays(date, 1),
    '00:00',
    zoneOfFirst(...own, ...after),
  );
  return {
    timeZone: zoneOfFirst(...own),
    span: { from, until },
    // A delay knows only the midnights of the zone that it was logged in.
    reach: { from: new Date(Date.parse(from) - DAY_MS).toISOString(), until },
  };
}
