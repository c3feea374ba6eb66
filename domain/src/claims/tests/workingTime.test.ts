import fc from 'fast-check';
import {
  daysLeftText,
  daysLostIn,
  deadlineOf,
  lastDayOf,
  WEEKDAYS,
  workingTimeLost,
} from '../..';

const SEEDED = { seed: 23, numRuns: 400 };
const DAY = 86_400_000;
const PLAIN = { workDays: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri'], daysOff: [] };
const SHUT = {
  ...PLAIN,
  daysOff: [{ first: '2026-12-24', last: '2027-01-08' }],
};
const ZONE = 'Australia/Sydney';

/** Days are counted from Tuesday 1 December 2026, so the years include a leap February. */
const dateOf = day =>
  new Date(Date.UTC(2026, 11, 1) + day * DAY).toISOString().slice(0, 10);

test.each([
  ['a weekend', '2027-01-15', 1, 'working', PLAIN, '2027-01-18'],
  ['an event on a Saturday', '2027-01-16', 5, 'working', PLAIN, '2027-01-22'],
  ['a month end', '2027-01-29', 2, 'working', PLAIN, '2027-02-02'],
  ['a year end', '2026-12-16', 28, 'calendar', PLAIN, '2027-01-13'],
  ['February', '2027-02-27', 2, 'calendar', PLAIN, '2027-03-01'],
  ['a leap February', '2028-02-27', 2, 'calendar', PLAIN, '2028-02-29'],
  ['ending on a Sunday', '2027-01-15', 2, 'calendar', PLAIN, '2027-01-17'],
  ['no days at all', '2027-01-16', 0, 'working', PLAIN, '2027-01-16'],
  ['a shutdown', '2026-12-21', 5, 'working', SHUT, '2027-01-13'],
  ['a shutdown', '2026-12-21', 5, 'calendar', SHUT, '2026-12-26'],
])('%s: from %s, %i %s days', (_, event, days, kind, calendar, due) => {
  expect(lastDayOf(event, days, kind, calendar)).toBe(due);
});

const calendars = fc.record({
  workDays: fc.subarray(Object.keys(WEEKDAYS), { minLength: 1 }),
  off: fc.array(fc.tuple(fc.nat(600), fc.nat(20)), { maxLength: 12 }),
});

const works = ({ workDays, off }, day) =>
  workDays.includes(Object.keys(WEEKDAYS)[(day + 1) % 7]) &&
  !off.some(([first, more]) => day >= first && day <= first + more);

const calendarOf = ({ workDays, off }) => ({
  workDays,
  daysOff: off.map(([first, more]) => ({
    first: dateOf(first),
    last: dateOf(first + more),
  })),
});

test('a period ends on the nth day that counts, starting the day after the event', () => {
  const periods = fc.integer({ min: 1, max: 30 });
  fc.assert(
    fc.property(calendars, fc.nat(500), periods, (drawn, event, days) => {
      const due = kind =>
        lastDayOf(dateOf(event), days, kind, calendarOf(drawn));
      const after = Array.from({ length: 600 }, (_, at) => event + 1 + at);
      expect(due('calendar')).toBe(dateOf(after[days - 1]));
      expect(due('working')).toBe(
        dateOf(after.filter(day => works(drawn, day))[days - 1]),
      );
    }),
    SEEDED,
  );
});

test('working days lost are the quarter hours of work that lie in any delay', () => {
  const QUARTERS = 96;
  const instant = quarter =>
    new Date(Date.UTC(2026, 11, 1) + (quarter * DAY) / QUARTERS).toISOString();
  const clock = quarter => instant(quarter).slice(11, 16);
  const delay = fc.tuple(
    fc.integer({ min: QUARTERS, max: 10 * QUARTERS }),
    fc.integer({ min: 1, max: QUARTERS }),
  );
  fc.assert(
    fc.property(
      calendars,
      fc.nat(QUARTERS - 1),
      fc.integer({ min: 1, max: QUARTERS - 1 }),
      fc.array(delay, { maxLength: 5 }),
      (drawn, start, length, delays) => {
        let quarters = 0;
        for (let day = 0; day < 12; day++) {
          for (let at = 0; at < length && works(drawn, day); at++) {
            const now = day * QUARTERS + start + at;
            quarters += delays.some(
              ([from, n]) => now >= from && now < from + n,
            );
          }
        }
        const lost = workingTimeLost(
          delays.map(([from, n]) => ({
            from: instant(from),
            until: instant(from + n),
          })),
          {
            ...calendarOf(drawn),
            startsAt: clock(start),
            endsAt: clock(start + length),
          },
          'UTC',
        );
        expect(lost.reduce((sum, one) => sum + one.minutes, 0)).toBe(
          quarters * 15,
        );
        expect(Math.abs(daysLostIn(lost) - quarters / length)).toBeLessThan(
          0.0051,
        );
      },
    ),
    { ...SEEDED, numRuns: 100 },
  );
});

test('a night shift that the clocks shorten is still one day when all of it is lost', () => {
  const night = {
    workDays: ['Sat'],
    daysOff: [],
    startsAt: '22:00',
    endsAt: '06:00',
  };
  const span = {
    from: '2026-10-03T11:00:00.000Z',
    until: '2026-10-03T21:00:00.000Z',
  };
  expect(workingTimeLost([span], night, ZONE)).toEqual([
    { date: '2026-10-03', minutes: 420, days: 1 },
  ]);
});

describe('a deadline', () => {
  const event = { date: '2026-12-16', claimable: true, daysGranted: null };
  const contract = {
    ...PLAIN,
    noticeDays: 5,
    noticeIn: 'working',
    claimDays: null,
  };

  test('is never assumed', () => {
    expect(deadlineOf('claim', event, contract, ZONE).due).toBeNull();
    expect(deadlineOf('notice', event, undefined, ZONE).due).toBeNull();
  });

  test('is met on the site’s date, by the earlier of a mail and a notice given another way', () => {
    const mailed = { ...event, noticeSentAt: '2026-12-23T13:30:00.000Z' };
    expect(deadlineOf('notice', mailed, contract, ZONE)).toMatchObject({
      due: '2026-12-23',
      period: '5 working days',
      sentOn: '2026-12-24',
      open: false,
    });
    const both = { ...mailed, noticeGivenOn: '2026-12-18' };
    expect(deadlineOf('notice', both, contract, ZONE).sentOn).toBe(
      '2026-12-18',
    );
  });

  test('says the days that are left', () => {
    expect(
      ['2027-01-30', '2027-02-01', '2027-02-02'].map(today =>
        daysLeftText(today, '2027-02-01'),
      ),
    ).toEqual(['2 days left', 'Due today', '1 day late']);
  });
});
