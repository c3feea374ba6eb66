import type { Font, GlyphRun, Subset } from 'fontkit';

/** The parts of a subset that fontkit does not publish. */
interface SubsetInternals extends Subset {
  glyphs: number[];
  mapping: Record<number, number>;
}

const REMEMBERED_WORDS = 20_000;

/** Above every glyph's id. */
const ALIASES = 0x10000;

/**
 * A PDF maps each glyph back to one text, but Arabic letters that differ only
 * in their dots share a glyph. So a glyph is embedded once for each character
 * that it stands for, and copying or searching gives what was typed.
 */
function withAliases({ glyphs, positions, advanceWidth }: GlyphRun) {
  return {
    positions,
    advanceWidth,
    glyphs: glyphs.map(glyph => ({
      id: glyph.id + ALIASES * (glyph.codePoints[0] ?? 0),
      advanceWidth: glyph.advanceWidth,
      codePoints: glyph.codePoints,
    })),
  };
}

function acceptAliases(font: Font): void {
  const createSubset = font.createSubset.bind(font);
  font.createSubset = () => {
    const subset = createSubset() as SubsetInternals;
    subset.includeGlyph = (id: number) =>
      (subset.mapping[id] ??= subset.glyphs.push(id % ALIASES) - 1);
    return subset;
  };
}

/**
 * Readies a font for pdfkit. Shaping is most of the cost of a PDF, so each word
 * is shaped once. Without `ligatures`, "->" stays two characters and no arrow.
 */
export function prepareFont(font: Font, ligatures: boolean) {
  const shape = font.layout.bind(font);
  const shaped = new Map<string, ReturnType<typeof withAliases>>();
  function runOf(text: string) {
    let run = shaped.get(text);
    if (!run) {
      const features = ligatures ? undefined : { calt: false, liga: false };
      run = withAliases(shape(text, features));
      if (shaped.size >= REMEMBERED_WORDS) {
        shaped.clear();
      }
      shaped.set(text, run);
    }
    return run;
  }
  font.layout = text => {
    // pdfkit asks for a word with the space after it. They were measured apart.
    const runs = (text.match(/ |[^ ]+/g) ?? []).map(runOf);
    const [glyphs, positions]: [object[], object[]] = [[], []];
    let advanceWidth = 0;
    for (const run of runs) {
      glyphs.push(...run.glyphs);
      // pdfkit scales the positions in place.
      for (const { xAdvance, xOffset, yOffset } of run.positions) {
        positions.push({ xAdvance, xOffset, yOffset });
      }
      advanceWidth += run.advanceWidth;
    }
    return { glyphs, positions, advanceWidth } as GlyphRun;
  };
  acceptAliases(font);
  const { unitsPerEm } = font;
  return {
    font,
    widthOf: (text: string) => runOf(text).advanceWidth / unitsPerEm,
  };
}
