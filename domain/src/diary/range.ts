import { refuse } from '../errors';
import { field, grouped, type Sparse, type ValuesOf } from '../records';
import { addDays } from '../time';
import { DELAY_CAUSES, delaySpan, type DelayCause } from './delay';
import { minutesCovered } from './hours';
import type { SiteDay } from './siteDay';

export const DIARY_REPORTS = {
  diary: { title: 'Site diary', mostDays: 93 },
  delays: { title: 'Delay report', mostDays: 1830 },
  labour: { title: 'Labour and plant report', mostDays: 3660 },
};

/** Only the labour report comes as CSV. */
export const REPORT_FORMATS = { pdf: 'PDF', csv: 'CSV, for a spreadsheet' };

export const diaryRangeFields = {
  report: field.choice('Report', {
    diary: DIARY_REPORTS.diary.title,
    delays: DIARY_REPORTS.delays.title,
    labour: DIARY_REPORTS.labour.title,
  }),
  first: field.date('First day'),
  last: field.date('Last day'),
  withInternal: field.flag('Include internal entries').sparse(),
  /** These two limit a delay report. */
  cause: field.choice('Cause', DELAY_CAUSES).sparse(),
  eventId: field.ref('Delay event', 'delayEvent').sparse(),
};

export type DiaryRange = Sparse<ValuesOf<typeof diaryRangeFields>>;

/** Every date of the range. Refuses one that runs backwards or is too long for its report. */
export function datesOfRange({ report, first, last }: DiaryRange): string[] {
  const { title, mostDays } = DIARY_REPORTS[report];
  if (last < first) {
    throw refuse.invalid('The last day cannot be before the first.');
  }
  if (last >= addDays(first, mostDays)) {
    throw refuse.tooLarge(
      `One ${title.toLowerCase()}${report === 'labour' ? '' : ' PDF'} is limited to ${mostDays} days. Share a longer range in parts.`,
    );
  }
  const dates = [];
  for (let date = first; date <= last; date = addDays(date, 1)) {
    dates.push(date);
  }
  return dates;
}

export interface DelayTotal {
  minutes: number;
  days: number;
}

const totalOf = (minutesByDay: readonly number[]): DelayTotal => ({
  minutes: minutesByDay.reduce((sum, minutes) => sum + minutes, 0),
  days: minutesByDay.filter(Boolean).length,
});

/** Time lost on these days, by cause with the greatest first, and in all. Overlaps count once in each. */
export function delayTotals(days: readonly Pick<SiteDay, 'span' | 'delays'>[]) {
  const lost = days.flatMap(({ span, delays }) =>
    [...grouped(delays, delay => delay.cause)].map(([cause, some]) => ({
      cause,
      minutes: minutesCovered(some.map(delaySpan), span),
    })),
  );
  const byCause: (DelayTotal & { cause: DelayCause })[] = [
    ...grouped(lost, one => one.cause),
  ].map(([cause, some]) => ({
    cause,
    ...totalOf(some.map(one => one.minutes)),
  }));
  return {
    byCause: byCause.sort((a, b) => b.minutes - a.minutes),
    all: totalOf(
      days.map(day => minutesCovered(day.delays.map(delaySpan), day.span)),
    ),
  };
}
