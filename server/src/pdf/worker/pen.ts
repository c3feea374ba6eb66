import type { FontName, Fonts } from './fonts';
import type { Measured } from './wrap';

/** In thousandths of an em. */
interface GlyphPlace {
  xAdvance: number;
  xOffset: number;
  yOffset: number;
  advanceWidth: number;
}

/** The parts of pdfkit's embedded font that it does not publish. */
interface EmbeddedFont {
  id: string;
  ref(): unknown;
  encode(text: string): [hexCodes: string[], places: GlyphPlace[]];
}

interface Face {
  font: EmbeddedFont;
  /** Each word's glyphs and the moves between them, as the inside of a TJ array. */
  words: Map<string, string>;
}

const short = (value: number) => Math.round(value * 1000) / 1000;

const rgbOf = (hex: string) =>
  [1, 3, 5]
    .map(at => short(parseInt(hex.slice(at, at + 2), 16) / 255))
    .join(' ');

const moveOn = (distance: number) => (distance ? `>${short(-distance)}<` : '');

function spell(font: EmbeddedFont, word: string): string {
  const [codes, places] = font.encode(word);
  const glyphs = places.map(
    ({ xAdvance, xOffset, yOffset, advanceWidth }, i) => {
      const glyph = yOffset
        ? `>]TJ ${yOffset / 1000} Ts[<${codes[i]}>]TJ 0 Ts[<`
        : codes[i];
      return (
        moveOn(xOffset) + glyph + moveOn(xAdvance - advanceWidth - xOffset)
      );
    },
  );
  return `<${glyphs.join('')}>`;
}

/** Writes lines of text. pdfkit's `text` measures and encodes each word afresh, which costs more than all the rest. */
export class Pen {
  private readonly faces = new Map<FontName, Face>();

  constructor(
    private readonly pdf: PDFKit.PDFDocument,
    private readonly fonts: Fonts,
  ) {}

  /** `line` runs from left to right, and `y` is its baseline. */
  write(line: readonly Measured[], left: number, y: number): void {
    let [x, operators] = [left, ''];
    let last: Measured | undefined;
    for (const piece of line) {
      const { font, words } = this.face(piece.font);
      const { text, style } = piece;
      if (last?.font !== piece.font || last.style !== style) {
        this.pdf.page.fonts[font.id] ??= font.ref();
        // pdfkit's y runs down the page, so the text is turned back upright.
        const matrix = `${style.size} 0 0 ${-style.size} ${short(x)} ${short(y)}`;
        operators += `${last ? ']TJ' : 'BT'} ${rgbOf(style.colour)} rg /${font.id} 1 Tf ${matrix} Tm[`;
      }
      if (!words.has(text)) {
        words.set(text, spell(font, text));
      }
      operators += words.get(text);
      x += piece.width;
      last = piece;
    }
    if (last) {
      this.pdf.page.write(Buffer.from(`${operators}]TJ ET\n`, 'latin1'));
    }
  }

  private face(name: FontName): Face {
    let face = this.faces.get(name);
    if (!face) {
      const source: unknown = this.fonts.get(name);
      const chosen: unknown = this.pdf.font(
        source as PDFKit.Mixins.PDFFontSource,
      );
      face = {
        font: (chosen as { _font: EmbeddedFont })._font,
        words: new Map(),
      };
      this.faces.set(name, face);
    }
    return face;
  }
}
