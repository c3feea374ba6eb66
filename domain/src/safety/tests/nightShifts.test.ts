import fc from 'fast-check';
import { dayOnSite, leavingInstant, statedSignOutSteps } from '..';
import { addDays, siteDaysSpan, siteInstant } from '../../time';

const ZONE = 'Australia/Sydney';
const HOUR = 3_600_000;
const spanOf = date => siteDaysSpan(date, date, ZONE);
const at = (date, time) => siteInstant(date, time, ZONE);
const on = (date, visits) =>
  dayOnSite(visits, spanOf(date), spanOf(date).until);

let made = 0;
const visit = (signInAt, signOutAt = null, more = {}) => ({
  id: `${made++}`,
  passId: 'a',
  personName: 'Worker',
  company: 'Sample Civil',
  signInAt,
  signOutAt,
  ...more,
});

test.each([
  ['an ordinary night', '2027-01-06', 6],
  ['the night that clocks go back', '2026-04-04', 7],
  ['the night that clocks go forward', '2026-10-03', 5],
])('on %s each day takes its share', (_night, date, after) => {
  const next = addDays(date, 1);
  const visits = [visit(at(date, '22:00'), at(next, '06:00'))];
  expect([date, next].map(one => on(one, visits).people)).toMatchObject([
    [{ presence: 'signed_out', hours: 2 }],
    [{ presence: 'signed_out', hours: after }],
  ]);
});

test("the next day's sign-out does not end a visit that was forgotten, and nor does one days later", () => {
  const visits = [
    visit(at('2027-01-05', '07:00')),
    visit(at('2027-01-06', '06:30'), at('2027-01-06', '07:00')),
    visit(at('2027-01-07', '07:00'), at('2027-01-09', '07:00')),
  ];
  expect(
    ['05', '06', '07', '08']
      .map(day => on(`2027-01-${day}`, visits))
      .map(({ hours, people }) => [hours, people[0]?.openVisits.length]),
  ).toEqual([
    [0, 1],
    [0.5, 0],
    [0, 1],
    [0, undefined],
  ]);
});

test('the days of a week share out exactly the time spent on site', () => {
  const start = Date.parse(at('2026-04-02', '00:00'));
  const hour = n => new Date(start + n * HOUR).toISOString();
  const dates = [0, 1, 2, 3, 4, 5].map(n => addDays('2026-04-02', n));
  const stay = fc.tuple(fc.nat(100), fc.nat(24), fc.boolean());
  fc.assert(
    fc.property(fc.array(stay, { maxLength: 8 }), stays => {
      const visits = stays.map(([from, n, stated]) =>
        visit(hour(from), stated ? null : hour(from + n), {
          leftAt: hour(from + n),
        }),
      );
      const spent = stays.flatMap(([from, n]) =>
        Array.from({ length: n }, (_, i) => from + i),
      );
      expect(dates.reduce((sum, date) => sum + on(date, visits).hours, 0)).toBe(
        new Set(spent).size,
      );
    }),
    { seed: 3 },
  );
});

test('a stated time is on the next day only after a night shift, and leaves alone whoever came later', () => {
  const { people } = on('2027-01-06', [
    visit(at('2027-01-06', '07:00')),
    visit(at('2027-01-06', '20:00'), null, { passId: 'night' }),
  ]);
  const [day, night] = people;
  expect([
    leavingInstant([night], '05:00', ZONE),
    leavingInstant([day], '03:30', ZONE),
    leavingInstant(people, '15:30', ZONE),
  ]).toEqual([
    at('2027-01-07', '05:00'),
    at('2027-01-06', '03:30'),
    at('2027-01-06', '15:30'),
  ]);
  expect(statedSignOutSteps(people, at('2027-01-06', '15:30'))).toMatchObject([
    { recordId: day.visits[0].id },
  ]);
  expect(() => statedSignOutSteps([day], at('2027-01-06', '03:30'))).toThrow(
    'before they signed in',
  );
});
