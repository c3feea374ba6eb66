import fc from 'fast-check';
import { dayOnSite } from '..';
import { siteDaysSpan, siteInstant } from '../../time';

const ZONE = 'Australia/Sydney';
const day = siteDaysSpan('2027-01-06', '2027-01-06', ZONE);
const at = (time, date = '2027-01-06') => siteInstant(date, time, ZONE);

let made = 0;
const visit = (
  passId,
  signInAt,
  signOutAt = null,
  company = 'Sample Steel',
) => ({
  id: `${made++}`,
  passId,
  personName: `Worker ${passId}`,
  company,
  phone: null,
  signInAt,
  signOutAt,
});

test("anyone still signed in at the site's midnight is not signed out", () => {
  const visits = [
    visit('stays', at('07:00')),
    visit('leaves', at('07:01'), at('15:31')),
    visit('late', at('22:00')),
    visit('yesterday', at('23:59', '2027-01-05')),
  ];
  const presences = now =>
    dayOnSite(visits, day, now).people.map(one => [
      one.key,
      one.presence,
      one.hours,
    ]);
  expect(presences(at('23:59'))).toEqual([
    ['stays', 'signed_in', 0],
    ['leaves', 'signed_out', 8.5],
    ['late', 'signed_in', 0],
  ]);
  expect(presences(at('00:00', '2027-01-07'))).toEqual([
    ['stays', 'not_signed_out', 0],
    ['leaves', 'signed_out', 8.5],
    ['late', 'not_signed_out', 0],
  ]);
});

test('a company is one however it was typed, and a person is one however often they came', () => {
  const { people, companies, hours } = dayOnSite(
    [
      visit('a', at('07:00'), at('09:00')),
      visit('a', at('10:00'), at('11:00')),
      visit('b', at('08:00'), at('09:00'), ' sample  STEEL '),
      visit('c', at('08:30'), null, 'Another Crew'),
    ],
    day,
    at('12:00'),
  );
  expect(people).toHaveLength(3);
  expect(hours).toBe(4);
  expect(
    companies.map(one => [one.company, one.people.length, one.hours]),
  ).toEqual([
    ['Another Crew', 1, 0],
    ['Sample Steel', 2, 4],
  ]);
});

test('a sign-out also ends a sign-in that another device made offline', () => {
  const visits = [
    visit('a', at('06:55')),
    visit('a', at('07:00'), at('14:55')),
  ];
  expect(dayOnSite(visits, day, at('16:00')).people).toMatchObject([
    { presence: 'signed_out', signOutAt: at('14:55'), hours: 8 },
  ]);
});

test('hours are those spent on site, however visits overlap', () => {
  const hour = n => at(`${String(n).padStart(2, '0')}:00`);
  const span = fc.tuple(fc.nat(15), fc.nat(8));
  fc.assert(
    fc.property(fc.array(span, { minLength: 1, maxLength: 6 }), spans => {
      const visits = spans.map(([from, n]) =>
        visit('a', hour(from), hour(from + n)),
      );
      const spent = spans.flatMap(([from, n]) =>
        Array.from({ length: n }, (_, i) => from + i),
      );
      expect(dayOnSite(visits, day, day.until).people).toMatchObject([
        { presence: 'signed_out', hours: new Set(spent).size },
      ]);
    }),
    { seed: 1 },
  );
});
