import fc from 'fast-check';
import { Names, pluralOf, ROOM, shortName } from '../names';

const AWKWARD = [
  ...['CON', 'nul.txt', 'aux .', 'COM¹', '..', '.', ' ', '/', '\\', ':', '*'],
  ...['Lot 4', 'lot 4', 'Lot 4 (2)', 'é', 'e\u0301', 'ß', 'SS', '\u202e'],
  ...['\n', '\ud83d', '🏗️'.repeat(40), '工'.repeat(90), 'x'.repeat(300)],
];
const typed = fc
  .array(fc.oneof(fc.constantFrom(...AWKWARD), fc.string({ unit: 'binary' })), {
    maxLength: 3,
  })
  .map(parts => parts.join(''));

test('whatever was typed, names are legal, short and unique on every system', () => {
  fc.assert(
    fc.property(fc.array(typed, { maxLength: 30 }), texts => {
      const folder = new Names();
      const names = [...texts, ...texts].map(text =>
        folder.claim(text, ROOM.file),
      );
      for (const name of names) {
        expect(name).toMatch(/^[^<>:"/\\|?*\p{Cc}\p{Cf}\p{Cs}]+$/u);
        expect(name).not.toMatch(/^[ .]|[ .]$/);
        expect(name).not.toMatch(/^(con|nul|aux|prn|com[\d¹]) *(\.|$)/i);
        expect(name.length).toBeLessThanOrEqual(ROOM.file);
        expect(Buffer.byteLength(name.normalize('NFD'))).toBeLessThan(250);
      }
      const folded = names.map(name => name.normalize('NFD').toLowerCase());
      expect(new Set(folded).size).toBe(names.length);
    }),
    { seed: 9, numRuns: 200 },
  );
});

test('a long name keeps its date and its lot', () => {
  const title = `2027-01-06 ${'Reinforced concrete '.repeat(9)}· Lot 112`;
  expect(shortName(title, ROOM.record)).toMatch(/^2027-01-06 .*….* - Lot 112$/);
});

test('names can be decomposed, as iOS stores them', () => {
  expect(new Names('NFD').claim('Caf\u00e9', 9)).toBe('Cafe\u0301');
  expect(new Names().claim('Cafe\u0301', 9)).toBe('Caf\u00e9');
});

test('record types are named in the plural', () => {
  const nouns = [
    'delivery',
    'diary day',
    'ITP',
    'SWMS',
    'induction pass',
    'copy of photos',
  ];
  expect(nouns.map(noun => pluralOf({ noun }))).toEqual([
    'Deliveries',
    'Diary days',
    'ITPs',
    'SWMS',
    'Induction passes',
    'Copies of photos',
  ]);
});
