import bidiFactory from 'bidi-js';
import fc from 'fast-check';
import { Flow } from '../worker/flow';
import { PAGE } from '../worker/look';
import { leftToRight, piecesOf } from '../worker/pieces';
import { totalWidth, wrap } from '../worker/wrap';

const style = { font: 'regular', size: 1 };

/** Every character is one unit wide. */
const fonts = {
  cover: text => ({ font: 'regular', text }),
  widthOf: (_font, text) => [...text].length,
};

const textOf = (...units) =>
  fc.string({ unit: fc.constantFrom(...units), maxLength: 200, size: 'max' });

test('wrapping loses nothing but spaces, and no line is too wide', () => {
  const unspaced = text => text.replaceAll(' ', '');
  fc.assert(
    fc.property(
      textOf(...'aaabé  王，ب1', '👍'),
      fc.integer({ min: 4, max: 60 }),
      (text, width) => {
        const lines = wrap(piecesOf(text, style, fonts).pieces, width, fonts);
        const kept = lines.flat().flatMap(piece => piece.graphemes);
        expect(unspaced(kept.join(''))).toBe(unspaced(text));
        expect(Math.max(...lines.map(totalWidth))).toBeLessThanOrEqual(width);
      },
    ),
    { seed: 5 },
  );
});

test('a line reads in the order that the bidirectional algorithm gives', () => {
  const bidi = bidiFactory();
  fc.assert(
    fc.property(textOf(...'ab بتم12١٢-,()'), text => {
      const shown = leftToRight(piecesOf(text, style, fonts).pieces).flatMap(
        ({ graphemes, level }) =>
          level % 2 ? [...graphemes].reverse() : graphemes,
      );
      expect(shown.join('')).toBe(
        bidi.getReorderedString(text, bidi.getEmbeddingLevels(text)),
      );
    }),
    { seed: 5 },
  );
});

test('rows of any height are drawn once, within the margins, and under a heading on each later page', () => {
  const column = fc.array(fc.integer({ min: 8, max: 100 }), {
    minLength: 1,
    maxLength: 30,
  });
  fc.assert(
    fc.property(fc.array(fc.tuple(column, column), { maxLength: 20 }), rows => {
      const pages = [[]];
      const flow = new Flow({ addPage: () => pages.push([]) });
      const rowOf = (columns, heading) => ({
        padding: 5,
        columns: columns.map(heights => ({
          x: 0,
          strips: heights.map(height => ({
            height,
            draw: (_x, y) => pages.at(-1).push({ end: y + height, heading }),
          })),
        })),
      });
      rows.forEach(row => flow.place(rowOf(row), rowOf([[10]], true)));
      const drawn = pages.flat();
      expect(drawn.filter(one => !one.heading)).toHaveLength(
        rows.flat(2).length,
      );
      expect(drawn.filter(one => one.end > PAGE.bottom + 0.1)).toEqual([]);
      expect(pages.slice(1).filter(([first]) => !first.heading)).toEqual([]);
    }),
    { seed: 5 },
  );
});
