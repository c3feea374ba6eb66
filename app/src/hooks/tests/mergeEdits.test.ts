import fc from 'fast-check';
import { mergeEdits } from '../mergeEdits';

const row = (id, text = id) => ({ id, text });
const [a, b, c] = ['a', 'b', 'c'].map(id => row(id));

test.each([
  ['only mine', 'x', 'y', 'x', 'y'],
  ['only theirs', 'x', 'x', 'z', 'z'],
  ['two added rows', [a], [a, b], [a, c], [a, b, c]],
  ['a removal and an addition', [a, b], [b], [a, b, c], [b, c]],
  [
    'a move and an edit',
    [a, b],
    [b, a],
    [row('a', 'A'), b],
    [b, row('a', 'A')],
  ],
  ['rows without ids', ['p'], ['p', '', ''], ['q', 'p'], ['q', 'p', '', '']],
  ['two keys of a row', { x: 1, y: 1 }, { x: 2, y: 1 }, { x: 1 }, { x: 2 }],
])('merges %s', (_name, base, mine, theirs, merged) => {
  expect(mergeEdits(base, mine, theirs)).toEqual({ merged, clashed: false });
});

test.each([
  ['two texts', 'x', 'y', 'z', 'y'],
  [
    'one row reworded twice',
    [a],
    [row('a', '1')],
    [row('a', '2'), b],
    [row('a', '1'), b],
  ],
  [
    'a row reworded and removed',
    [a, b],
    [row('a', '1'), b],
    [b],
    [row('a', '1'), b],
  ],
])('keeps mine where they clash: %s', (_name, base, mine, theirs, merged) => {
  expect(mergeEdits(base, mine, theirs)).toEqual({ merged, clashed: true });
});

test('a merged list holds once each row that neither side removed', () => {
  const list = fc.shuffledSubarray([...'abcdefgh']);
  fc.assert(
    fc.property(list, list, list, (base, mine, theirs) => {
      const kept = [...new Set([...mine, ...theirs])].filter(
        id => !base.includes(id) || (mine.includes(id) && theirs.includes(id)),
      );
      expect([...mergeEdits(base, mine, theirs).merged].sort()).toEqual(
        kept.sort(),
      );
    }),
    { seed: 1, numRuns: 500 },
  );
});
