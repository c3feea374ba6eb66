import fc from 'fast-check';
import { readLots } from '..';

test.each([
  ['Unit 101-103', ['Unit 101', 'Unit 102', 'Unit 103']],
  ['Units 9 – 10', ['Unit 9', 'Unit 10']],
  ['Lot 1 to Lot 2', ['Lot 1', 'Lot 2']],
  ['Lots 1, 3 and 7-8', ['Lot 1', 'Lot 3', 'Lot 7', 'Lot 8']],
  ['Lots 1, 2, and 3', ['Lot 1', 'Lot 2', 'Lot 3']],
  ['Lots 4A & 4B; and Lot 5 AND Lot 6', ['Lot 4A', 'Lot 4B', 'Lot 5', 'Lot 6']],
  ['Lot 1 kerb and channel', ['Lot 1 kerb and channel']],
  [
    'Level 1-2 Unit 1-3',
    [
      '1 Unit 1',
      '1 Unit 2',
      '1 Unit 3',
      '2 Unit 1',
      '2 Unit 2',
      '2 Unit 3',
    ].map(end => `Level ${end}`),
  ],
  [
    'Levels 1-2 Units 1, 4',
    ['Level 1 Unit 1', 'Level 2 Unit 1', 'Level 1 Unit 4', 'Level 2 Unit 4'],
  ],
  ['2027-01 Bay 1-2', ['2027-01 Bay 1', '2027-01 Bay 2']],
  ['A09-A10; B1', ['A09', 'A10', 'B1']],
  ['Unit 1.09-1.10', ['Unit 1.09', 'Unit 1.10']],
  [
    'Level 2 Unit 1-2 ensuite',
    ['Level 2 Unit 1 ensuite', 'Level 2 Unit 2 ensuite'],
  ],
  ['Unit 4, 4A,\tunit  4\r\n\r\n5\nRoof', ['Unit 4', 'Unit 4A', '5', 'Roof']],
  [
    'Unit 1-01, Grid A1-C4, Lot 3 - Level 4',
    ['Unit 1-01', 'Grid A1-C4', 'Lot 3 - Level 4'],
  ],
  [' , ', []],
])('%j', (text, lots) => expect(readLots(text)).toEqual(lots));

test.each([
  ['Unit 124-101', /“Unit 124-101” runs backwards/],
  ['Unit 1-99999999999999999999', /limit is 500 lots/],
  ['Level 1-30 Unit 1-30', /limit is 500 lots/],
  ['A1-300, B1-300', /limit is 500 lots/],
  ['1'.repeat(4001), /limited to 4,000 characters/],
])('refuses %#', (text, message) =>
  expect(() => readLots(text)).toThrow(message),
);

test('a range gives each of its numbers once, and reading the result changes nothing', () => {
  fc.assert(
    fc.property(
      fc.constantFrom('', 'Unit ', 'TH', 'Level 3 Apt '),
      fc.nat(2000),
      fc.integer({ min: 1, max: 40 }),
      fc.constantFrom('-', ' - ', '–', ' to '),
      (words, from, more, dash) => {
        const lots = readLots(`${words}${from}${dash}${from + more}`);
        expect(lots).toEqual(
          Array.from({ length: more + 1 }, (_, i) => words + (from + i)),
        );
        expect(readLots(lots.join('\n'))).toEqual(lots);
      },
    ),
    { seed: 1 },
  );
});
