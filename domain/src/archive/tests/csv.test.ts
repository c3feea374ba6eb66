import fc from 'fast-check';
import Papa from 'papaparse';
import { csvLines } from '../csv';

const written = cells => [...csvLines(['A'], [cells])].join('');
const readBack = cells =>
  Papa.parse(written(cells), { delimiter: ',', newline: '\r\n' }).data[1];

test('starts with the mark by which Excel knows UTF-8', () => {
  expect(written(['Béton'])).toBe('\uFEFFA\r\nBéton\r\n');
});

test.each([
  '=1+1',
  '=A1\nsecond line',
  ' =1+1',
  '+61 400 000 000',
  '-5 mm low',
  '@home',
  '\t=1',
  '0400000000',
  '4-5',
  '12E3',
  '1234567890123456',
])('%j stays text', text => {
  expect(readBack([text])).toEqual([`'${text}`]);
});

test('a negative reading stays a number', () => {
  expect(readBack([-5, null, 'Lot 4'])).toEqual(['-5', '', 'Lot 4']);
});

test('any text comes back in its own cell, and never as a formula', () => {
  const unit = fc.constantFrom(...'=+-@",;\n\r\t é0a');
  fc.assert(
    fc.property(fc.array(fc.string({ unit }), { minLength: 2 }), texts => {
      const cells = readBack(texts);
      expect(cells.map(cell => cell.replace(/^'/, ''))).toEqual(texts);
      expect(cells.filter(cell => /^\s*[=+\-@]/.test(cell))).toEqual([]);
    }),
    { seed: 9 },
  );
});
