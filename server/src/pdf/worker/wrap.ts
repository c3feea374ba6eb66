import type { Fonts } from './fonts';
import { shapingText, type Piece } from './pieces';

export type Measured = Piece & { text: string; width: number };

export const totalWidth = (pieces: readonly Measured[]) =>
  pieces.reduce((sum, piece) => sum + piece.width, 0);

function measure(piece: Piece, fonts: Fonts): Measured {
  const text = shapingText(piece);
  const { graphemes, font, style, level, space, breakable } = piece;
  const width = fonts.widthOf(font, text) * style.size;
  // Spreading `piece` here takes a tenth of a PDF's time.
  return { graphemes, font, style, level, space, breakable, text, width };
}

/** Halves a piece until each part is narrower than `most`. */
function narrowed(piece: Piece, most: number, fonts: Fonts): Measured[] {
  const measured = measure(piece, fonts);
  const { graphemes } = piece;
  const [only = ''] = graphemes;
  const parts = graphemes.length > 1 ? graphemes : [...only];
  if (measured.width <= most || parts.length < 2) {
    return [measured];
  }
  const half = Math.ceil(parts.length / 2);
  return [parts.slice(0, half), parts.slice(half)].flatMap(part =>
    narrowed({ ...piece, graphemes: part }, most, fonts),
  );
}

function wordsOf(pieces: readonly Piece[]): Piece[][] {
  const words: Piece[][] = [];
  for (const piece of pieces) {
    const word = words.at(-1);
    if (word && !piece.breakable && !piece.space && !word[0]?.space) {
      word.push(piece);
    } else {
      words.push([piece]);
    }
  }
  return words;
}

/** Fills lines no wider than `width`. A word that is wider still is broken. There is always one line. */
export function wrap(
  pieces: readonly Piece[],
  width: number,
  fonts: Fonts,
): Measured[][] {
  let line: Measured[] = [];
  let used = 0;
  const lines = [line];
  const place = (unit: Measured[]) => {
    const needed = totalWidth(unit);
    if (used > 0 && used + needed > width && !unit[0]?.space) {
      lines.push((line = []));
      used = 0;
    }
    line.push(...unit);
    used += needed;
  };
  for (const word of wordsOf(pieces)) {
    const whole = word.map(piece => measure(piece, fonts));
    if (totalWidth(whole) <= width) {
      place(whole);
    } else {
      word
        .flatMap(piece => narrowed(piece, width / 4, fonts))
        .forEach(part => place([part]));
    }
  }
  return lines.map(one =>
    one.slice(0, one.findLastIndex(piece => !piece.space) + 1),
  );
}
