import fc from 'fast-check';
import {
  formatAtSite,
  isCalendarDate,
  siteDate,
  siteDaysSpan,
  siteInstant,
  siteOffset,
  weekOf,
} from '..';
import days from './samples/site-days.json';

test.each(days)(
  '$instant in $timeZone',
  ({ instant, timeZone, ...expected }) => {
    expect({
      siteDate: siteDate(instant, timeZone),
      siteTime: formatAtSite(instant, timeZone, 'HH:mm'),
      offset: siteOffset(instant, timeZone),
    }).toEqual(expected);
  },
);

test('every instant lies within the span of its own site day', () => {
  const zones = [
    'Australia/Sydney',
    'Australia/Lord_Howe',
    'America/Santiago',
    'Asia/Kathmandu',
  ];
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 3 * 365 * 96 }),
      fc.constantFrom(...zones),
      (quarterHours, zone) => {
        const instant = new Date(
          Date.UTC(2026, 0, 1) + quarterHours * 900_000,
        ).toISOString();
        const date = siteDate(instant, zone);
        const { from, until } = siteDaysSpan(date, date, zone);
        expect(from <= instant && instant < until).toBe(true);
        expect(siteDate(from, zone)).toBe(date);
      },
    ),
    { seed: 1, numRuns: 2000 },
  );
});

test('a time that came twice is the first, and one that was skipped moves forward', () => {
  expect(siteInstant('2027-04-04', '02:30', 'Australia/Sydney')).toBe(
    '2027-04-03T15:30:00.000Z',
  );
  expect(siteInstant('2027-10-03', '02:30', 'Australia/Sydney')).toBe(
    '2027-10-02T16:30:00.000Z',
  );
});

test('weeks start on Monday, and only real dates are dates', () => {
  expect(weekOf('2027-01-03')[0]).toBe('2026-12-28');
  expect(['2028-02-29', '2027-02-29', '6/1/2027'].map(isCalendarDate)).toEqual([
    true,
    false,
    false,
  ]);
});
