import bidiFactory from 'bidi-js';
import { fontsOfScripts, type FontName } from './fontList';
import type { Fonts } from './fonts';
import type { TextStyle } from './look';

/** Text in one font and one direction, which no line break divides. */
export interface Piece {
  /** Plain text, which is never reversed, is left in one part. */
  graphemes: string[];
  font: FontName;
  style: TextStyle;
  /** The Unicode bidirectional level: odd runs right to left. */
  level: number;
  space: boolean;
  /** Whether a line may end just before it. */
  breakable: boolean;
}

const bidi = bidiFactory();
const segmenter = new Intl.Segmenter('en', { granularity: 'grapheme' });
const wordSegmenter = new Intl.Segmenter('en', { granularity: 'word' });

/** Each is a whole grapheme that Inter and JetBrains Mono both have. */
const PLAIN = /^[ -~À-ÿ·°±²³–—‘’“”…]*$/;
const CHINESE = /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u;
const BREAKS_AFTER = /[ ，。、；：！？\p{sc=Han}]/u;
const UNSPACED = /[\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]+/gu;
const RIGHT_TO_LEFT = /[\p{sc=Arabic}\p{sc=Hebrew}\p{sc=Syriac}]/u;
const NEVER_FIRST = /[\p{Pe}\p{Pf}\p{Po}]/u;

/** Longer runs are shaped in parts, so that one endless word costs no more than many short ones. */
const LONGEST_PIECE = 64;
const PLAIN_PIECE = new RegExp(` |[^ ]{1,${LONGEST_PIECE}}`, 'g');

/** One character with the grapheme's direction, since bidi-js reads UTF-16 units. */
function directionOf(grapheme: string): string {
  const astral = (grapheme.codePointAt(0) ?? 0) > 0xffff;
  if (!astral) {
    return grapheme.charAt(0);
  }
  return /\p{L}/u.test(grapheme) ? 'a' : '*';
}

function mayBreakBetween(before: string, after: string): boolean {
  return (
    before === ' ' ||
    (!NEVER_FIRST.test(after) &&
      (BREAKS_AFTER.test(before) || CHINESE.test(after)))
  );
}

/** Where words begin, within runs of the scripts that put no spaces between them. */
const wordStarts = (text: string) =>
  new Set(
    [...text.matchAll(UNSPACED)].flatMap(run =>
      Array.from(
        wordSegmenter.segment(run[0]),
        word => run.index + word.index,
      ).slice(1),
    ),
  );

/** The same pieces, sooner, for text that needs no fallback font or reordering. */
function plainPieces(text: string, style: TextStyle): Piece[] {
  const { font } = style;
  // Hashes never repeat, but their characters do, and a fixed-width font has no kerning.
  const parts = font === 'mono' ? [...text] : (text.match(PLAIN_PIECE) ?? []);
  return parts.map((part, index) => ({
    graphemes: [part],
    font,
    style,
    level: 0,
    space: part === ' ',
    breakable: parts[index - 1] === ' ',
  }));
}

/** Divides one line of text by font, direction and break, in reading order. */
export function piecesOf(text: string, style: TextStyle, fonts: Fonts) {
  if (PLAIN.test(text)) {
    return { pieces: plainPieces(text, style), rightToLeft: false };
  }
  const graphemes = Array.from(segmenter.segment(text), one => one.segment);
  const order = bidi.getEmbeddingLevels(graphemes.map(directionOf).join(''));
  const pieces: Piece[] = [];
  const ofLine = fontsOfScripts(text);
  const starts = wordStarts(text);
  let offset = 0;
  graphemes.forEach((grapheme, index) => {
    const level = order.levels[index] ?? 0;
    const facing =
      (level % 2 === 1 && bidi.getMirroredCharacter(grapheme)) || grapheme;
    const { font, text: printed } = fonts.cover(facing, style.font, ofLine);
    const space = grapheme === ' ';
    const breakable =
      starts.has(offset) ||
      mayBreakBetween(graphemes[index - 1] ?? '', grapheme);
    offset += grapheme.length;
    const last = pieces.at(-1);
    const continues =
      last?.font === font &&
      last.level === level &&
      last.graphemes.length < LONGEST_PIECE &&
      !(space || breakable);
    if (continues) {
      last.graphemes.push(printed);
    } else {
      const begun = [printed];
      pieces.push({ graphemes: begun, font, style, level, space, breakable });
    }
  });
  return { pieces, rightToLeft: order.paragraphs[0]?.level === 1 };
}

/** What to hand to the shaper, which reverses right-to-left scripts itself, their digits included. */
export function shapingText({ graphemes, level }: Piece): string {
  const text = graphemes.join('');
  const reversedByShaper = RIGHT_TO_LEFT.test(text);
  return reversedByShaper === (level % 2 === 1)
    ? text
    : graphemes.toReversed().join('');
}

/** One line's pieces from left to right, by rule L2 of the bidirectional algorithm. */
export function leftToRight<T extends { level: number }>(
  pieces: readonly T[],
  level = 0,
): readonly T[] {
  if (pieces.every(piece => piece.level === 0)) {
    return pieces;
  }
  const runs: T[][] = [];
  for (const piece of pieces) {
    const run = runs.at(-1);
    if (piece.level > level && run?.[0] && run[0].level > level) {
      run.push(piece);
    } else {
      runs.push([piece]);
    }
  }
  return (level % 2 === 1 ? runs.reverse() : runs).flatMap(run =>
    run[0]?.level === level ? run : leftToRight(run, level + 1),
  );
}
