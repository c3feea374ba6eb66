import fc from 'fast-check';
import { pictureIds } from '../../pdf/document';
import { inVolumes, piecesOf } from '../pieces';

const sum = numbers => numbers.reduce((a, b) => a + b, 0);
const sizeOf = parts => sum(parts.map(part => part.size));

test('volumes keep every part in order, stay within their size, and divide only a group that no volume could hold', () => {
  const part = fc.record({ size: fc.integer({ min: 1, max: 100 }) });
  const groups = fc.array(fc.array(part, { minLength: 1, maxLength: 4 }));
  fc.assert(
    fc.property(groups, fc.integer({ min: 100, max: 300 }), (all, most) => {
      const volumes = inVolumes(all, most);
      expect(volumes.flat()).toEqual(all.flat());
      expect(volumes.filter(one => sizeOf(one) > most)).toEqual([]);
      for (const group of all.filter(one => sizeOf(one) <= most)) {
        const holding = volumes.filter(one => one.some(p => group.includes(p)));
        expect(holding).toHaveLength(1);
      }
    }),
    { seed: 22 },
  );
});

test('a document in pieces loses no photo or word, and no piece holds too many photos', () => {
  const block = fc.oneof(
    fc.constant('newPage'),
    fc.constant('text'),
    fc.integer({ min: 0, max: 90 }),
  );
  fc.assert(
    fc.property(fc.array(block, { maxLength: 30 }), kinds => {
      const blocks = kinds.map((kind, at) =>
        typeof kind === 'string'
          ? { kind, lines: [`${at}`] }
          : {
              kind: 'photos',
              photos: Array.from({ length: kind }, (_, i) => ({
                fileId: `${at} ${i}`,
              })),
            },
      );
      const pieces = piecesOf({ blocks }, () => 1, 50);
      const words = some => some.filter(one => one.kind === 'text');
      expect(pieces.flatMap(pictureIds)).toEqual(pictureIds({ blocks }));
      expect(words(pieces.flatMap(one => one.blocks))).toEqual(words(blocks));
      expect(pieces.filter(one => pictureIds(one).length > 50)).toEqual([]);
    }),
    { seed: 22 },
  );
});
