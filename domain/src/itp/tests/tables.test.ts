import fc from 'fast-check';
import {
  cellValue,
  checkResults,
  columnTotal,
  dueResults,
  itemNeeds,
  passableItems,
  resultsFingerprint,
  stageItemsField,
  tallyCaveats,
} from '..';
import { checked } from '../../records';
import { rowOf, STRENGTH, TRUCKS } from '../../testing/samplePlans';

const [trucks, strength] = checked(stageItemsField.is.schema, [
  TRUCKS,
  STRENGTH,
]);
const column = id => trucks.table.columns.find(one => one.id === id);

const result = (outcome, ...rows) => ({
  itemId: 'trucks',
  outcome,
  reading: null,
  note: '',
  photoIds: [],
  ...(rows[0] && {
    rows: rows.map((values, i) => ({
      ...rowOf(`${i}`, values),
      addedAt: '2027-01-06T13:30:00.000Z',
    })),
  }),
});

test('minutes are counted between two times, across midnight too', () => {
  const clock = minute => new Date(minute * 60_000).toISOString().slice(11, 16);
  fc.assert(
    fc.property(fc.nat(1439), fc.nat(1439), (start, minutes) => {
      const row = rowOf('1', {
        batched: clock(start),
        placed: clock(start + minutes),
      });
      expect(cellValue(row, column('wait'))).toBe(minutes);
    }),
    { seed: 1 },
  );
  expect(cellValue(rowOf('1', { placed: '07:00' }), column('wait'))).toBeNull();
});

test('a total has no rounding noise', () => {
  const rows = [7.2, 7.2, 6].map(volume => rowOf('1', { volume }));
  expect(columnTotal(rows, column('volume'))).toBe(20.4);
  expect(columnTotal(rows, column('slump'))).toBeNull();
});

test.each([
  [result('pass'), ['at least one truck']],
  [result('na'), []],
  [result(null, { slump: 80 }), ['an outcome']],
  [result('pass', { slump: 95 }, { slump: 65 }), []],
  [result('pass', { slump: 80 }, { slump: 96 }), ['a note on why it passes']],
  [
    result('pass', { batched: '07:00', placed: '08:31' }),
    ['a note on why it passes'],
  ],
  [result('fail', { slump: 110 }), []],
])('what a table needs, case %#', (one, needs) =>
  expect(itemNeeds(trucks, one)).toEqual(needs),
);

test('a result that comes later blocks nothing, is never passed in bulk, and falls due by the site’s date', () => {
  expect(itemNeeds(strength, undefined)).toEqual([]);
  expect(itemNeeds(strength, { ...result(null), reading: 30 })).toEqual([
    'an outcome',
  ]);
  expect(passableItems([trucks, strength], [])).toEqual([]);

  const poured = result(
    'pass',
    { slump: 110 },
    { day28: 'n/a' },
    { day28: 40 },
  );
  expect(tallyCaveats([trucks, strength], [poured])).toEqual({
    outside: 1,
    awaited: 2,
  });
  const signed = ['2027-01-08T01:00:00.000Z', 'Australia/Sydney'];
  expect(dueResults(trucks, poured, ...signed)).toEqual([
    { what: '28 day, truck 1', due: '2027-02-04' },
  ]);
  expect(dueResults(strength, undefined, ...signed)).toEqual([
    { what: 'at least 32 MPa', due: '2027-02-05' },
  ]);
});

test.each([
  [{ slump: '80' }, 'Slump takes a number'],
  [{ slump: 'n/a' }, 'Slump takes a number'],
  [{ placed: '24:00' }, 'Placed takes a time'],
  [{ wait: 5 }, 'Minutes is counted'],
  [{ colour: 'Grey' }, 'no columnId colour'],
])('refuses the row %j', (values, message) =>
  expect(() => checkResults([trucks], [result(null, values)], false)).toThrow(
    message,
  ),
);

test('a countersignature covers every cell, in whatever order the rows arrived', () => {
  const shown = result('pass', { slump: 80, volume: 7 }, { slump: 85 });
  const print = one => resultsFingerprint([one]);
  expect(print({ ...shown, rows: [...shown.rows].reverse() })).toBe(
    print(shown),
  );
  expect(
    print(result('pass', { slump: 80, volume: 7 }, { slump: 86 })),
  ).not.toBe(print(shown));
});
