import fc from 'fast-check';
import { Names, namesInUse } from '..';

const merges = (...pairs) =>
  new Names(pairs.map(([name, sameAs]) => ({ name, sameAs })));

test('a name is listed once, under the one that it was merged into', () => {
  const names = merges(['Sampel Steel', 'SS'], ['ss', 'Sample Steel']);
  expect(
    namesInUse(['sampel  steel', ' ', 'Roofing', 'ROOFING', 'SS'], names),
  ).toEqual([
    { name: 'Sample Steel', otherSpellings: ['Sampel Steel', 'ss'] },
    { name: 'Roofing', otherSpellings: [] },
  ]);
});

test('whatever is merged, in loops too, both sides of each merge come to one name', () => {
  const name = fc.constantFrom('a', 'A', 'b', 'B', 'c', 'd', 'e');
  const pairs = fc.uniqueArray(fc.tuple(name, name), {
    selector: ([from]) => from.toLowerCase(),
  });
  fc.assert(
    fc.property(pairs, all => {
      const names = merges(...all);
      for (const [from, into] of all) {
        expect(names.of(from)).toBe(names.of(into));
        expect(names.key(names.of(from))).toBe(names.key(from));
      }
    }),
    { seed: 5, numRuns: 500 },
  );
});
