import fc from 'fast-check';
import {
  field,
  latestNow,
  readNumber,
  refuseDatesAhead,
  unitOfLabel,
} from '..';

test.each([
  ['+5', '', 5],
  ['−5', '', -5],
  ['– 2,5', '', -2.5],
  ['-0', '', 0],
  ['+5 mm', 'mm', 5],
  ['32mpa', 'MPa', 32],
  ['4.5 m3', 'm³', 4.5],
  ['250 μm', 'µm', 250],
  ['22 C', '°C', 22],
  ['22°', '°C', 22],
  ['45°', '°', 45],
  ['98%', '%', 98],
  ['  ', 'mm', null],
  ['5 m', 'mm', '5 m'],
  ['5 mm', 'm', '5 mm'],
  ['5 mm', '', '5 mm'],
  ['5²', '', '5²'],
  ['±5', '', '±5'],
  ['+1,250 mm', 'mm', '+1,250 mm'],
  ['5-10', 'mm', '5-10'],
])('%j with the unit %j reads as %j', (text, unit, expected) => {
  expect(readNumber(text, unit)).toBe(expected);
});

test('any number reads back, however its sign and unit are typed', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1e8 }).map(whole => whole / 100),
      fc.constantFrom('', '+', '-', '−'),
      fc.constantFrom('', 'kN', ' KN '),
      (size, sign, unit) =>
        readNumber(`${sign}${size}${unit}`, unitOfLabel('Load (kN)')) ===
        (['', '+'].includes(sign) ? size : -size),
    ),
    { seed: 1 },
  );
});

describe('something that has happened', () => {
  const NOW = '2027-01-06T20:00:00.000Z';
  const fields = {
    due: field.instant('Due'),
    tested: field.date('Tested', { happened: true }),
    notices: field.list(
      field.group('Notices', {
        at: field.instant('Notified', { happened: true }).optional(),
      }),
      { max: 9 },
    ),
  };
  const check = (payload, skewMs, before) => () =>
    refuseDatesAhead(fields, payload, latestNow(NOW, skewMs), before);
  const notified = time => ({ notices: [{ at: `2027-01-06T${time}:00Z` }] });

  test('cannot be dated ahead, at any depth', () => {
    expect(check(notified('20:30'))).toThrow(
      'Notified cannot be in the future',
    );
    expect(check({ tested: '2027-01-08' })).toThrow('Tested cannot be');
    expect(check(notified('20:04'))).not.toThrow();
    expect(
      check({ tested: '2027-01-07', due: '2072-01-01T00:00Z' }),
    ).not.toThrow();
  });

  test('can be given its true time on a slow clock, or keep the time that it has', () => {
    expect(check(notified('21:00'), -3_600_000)).not.toThrow();
    expect(check(notified('20:00'), 3_600_000)).not.toThrow();
    expect(check(notified('23:00'), 0, notified('23:00'))).not.toThrow();
  });
});
