import { grouped } from '@site-records/domain';
import type { Font } from 'fontkit';
import type * as HarfBuzz from 'harfbuzzjs';
import type { ShapedWord } from '../unpublished';

export type Shaper = (word: string) => ShapedWord;

const REMEMBERED_WORDS = 20_000;

/** Shaping is most of the cost of a PDF, so each word is shaped once. */
export function remembering(shape: Shaper): Shaper {
  const shaped = new Map<string, ShapedWord>();
  return text => {
    let word = shaped.get(text);
    if (!word) {
      word = shape(text);
      if (shaped.size >= REMEMBERED_WORDS) {
        shaped.clear();
      }
      shaped.set(text, word);
    }
    return word;
  };
}

/** Without `ligatures`, "->" stays two characters and no arrow. */
export function fontkitShaper(font: Font, ligatures: boolean): Shaper {
  const layout = font.layout.bind(font);
  return text => {
    const features = ligatures ? undefined : { calt: false, liga: false };
    const { glyphs, positions, advanceWidth } = layout(text, features);
    return {
      positions,
      advanceWidth,
      glyphs: glyphs.map(glyph => ({
        id: glyph.id,
        advanceWidth: glyph.advanceWidth,
        codePoints: glyph.codePoints,
      })),
    };
  };
}

/** A cluster's glyphs take its characters one each, and the last takes the rest. */
function shareOut(text: string, glyphs: readonly HarfBuzz.GlyphInfo[]) {
  const clusters = [...grouped(glyphs, glyph => glyph.cluster)].sort(
    ([a], [b]) => a - b,
  );
  const shares = new Map<HarfBuzz.GlyphInfo, number[]>();
  clusters.forEach(([start, members], at) => {
    const codePoints = Array.from(
      text.slice(start, clusters[at + 1]?.[0]),
      character => character.codePointAt(0) ?? 0,
    );
    for (const glyph of members) {
      const taken = glyph === members.at(-1) ? Infinity : 1;
      shares.set(glyph, codePoints.splice(0, taken));
    }
  });
  return shares;
}

/** For scripts whose letters join, stack or change places. fontkit gets several of them wrong. */
export function harfBuzzShaper(hb: typeof HarfBuzz, bytes: Uint8Array): Shaper {
  const font = new hb.Font(new hb.Face(new hb.Blob(bytes)));
  const buffer = new hb.Buffer();
  return text => {
    buffer.reset();
    buffer.addText(text);
    buffer.guessSegmentProperties();
    hb.shape(font, buffer);
    const glyphs = buffer.getGlyphInfos();
    const positions = buffer.getGlyphPositions();
    const shares = shareOut(text, glyphs);
    return {
      positions,
      advanceWidth: positions.reduce((sum, one) => sum + one.xAdvance, 0),
      glyphs: glyphs.map(glyph => ({
        id: glyph.codepoint,
        advanceWidth: font.glyphHAdvance(glyph.codepoint),
        codePoints: shares.get(glyph) ?? [],
      })),
    };
  };
}
