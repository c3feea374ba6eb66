import type { Paragraph, Pill, Span } from '../document';
import { withActualText } from '../unpublished';
import { fontFile } from './fontList';
import type { Fonts } from './fonts';
import { TONES, TYPE, type TextStyle } from './look';
import { leftToRight, piecesOf, type Piece } from './pieces';
import { totalWidth, wrap, type Measured } from './wrap';

/** A band of content that is never divided between pages: a line of text, a pill, a picture. */
export interface Strip {
  height: number;
  draw(x: number, y: number): void;
}

export const gap = (height: number): Strip => ({ height, draw() {} });

const LEADING = 4 / 3;
const NEW_LINE = /\r\n|[\n\r\v\f\u0085\u2028\u2029]/;
const MARK = /\p{M}/u;
const PILL = { padding: 7, mark: 11 };

const isPill = (paragraph: Paragraph): paragraph is Pill =>
  typeof paragraph === 'object' && paragraph !== null && 'pill' in paragraph;

/** Small print keeps its emphasis at its own size. */
const styled = (style: TextStyle, base: TextStyle): TextStyle =>
  base === TYPE.small
    ? { ...style, size: (style.size * base.size) / TYPE.body.size }
    : style;

/** Joins neighbours that can be drawn as one string. Right-to-left words are placed singly. */
function joined(line: readonly Measured[]): Measured[] {
  const runs: Measured[] = [];
  for (const piece of leftToRight(line)) {
    const last = runs.at(-1);
    const alike =
      last?.font === piece.font &&
      last.style === piece.style &&
      last.level + piece.level === 0 &&
      !fontFile(piece.font).shaping;
    if (alike) {
      last.text += piece.text;
      last.width += piece.width;
    } else {
      runs.push({ ...piece });
    }
  }
  return runs;
}

/** Turns paragraphs into strips of a given width. */
export class Typesetter {
  constructor(
    private readonly pdf: PDFKit.PDFDocument,
    private readonly fonts: Fonts,
  ) {}

  set(paragraphs: Paragraph[], width: number, base = TYPE.body): Strip[] {
    return paragraphs.flatMap(paragraph => {
      if (isPill(paragraph)) {
        return [this.pill(paragraph, width)];
      }
      return paragraph ? this.lines([paragraph].flat(), width, base) : [];
    });
  }

  /** One line, cut short with an ellipsis if need be. */
  oneLine(text: string, width: number, style: TextStyle) {
    const flat = text.replace(/\s+/g, ' ').trim();
    const [line = [], more] = this.wrapped(flat, width - style.size, style);
    const [dots = []] = more ? this.wrapped('…', width, style) : [];
    const whole = [...line, ...dots];
    return { ...this.strip(whole, style, 0), width: totalWidth(whole) };
  }

  pill({ pill, tone }: Pill, most: number) {
    const { ink, tint, mark } = TONES[tone];
    const indent = PILL.padding + (mark ? PILL.mark : 0);
    const style = { ...TYPE.strong, colour: ink };
    const lines = this.wrapped(pill, most - indent - PILL.padding, style);
    const strips = lines.map(line => this.strip(line, style, 0));
    const width = indent + Math.max(...lines.map(totalWidth)) + PILL.padding;
    const height = strips.length * style.size * LEADING + 4;
    const draw = (x: number, y: number) => {
      this.pdf.roundedRect(x, y, width, height, 8).fill(tint);
      if (mark) {
        this.pdf
          .save()
          .translate(x + PILL.padding - 1, y + 3.5)
          .scale(9 / 24);
        this.pdf.path(mark).lineWidth(2.4).lineCap('round').lineJoin('round');
        this.pdf.stroke(ink).restore();
      }
      strips.forEach((strip, index) =>
        strip.draw(x + indent, y + 2 + index * strip.height),
      );
    };
    return { width, height: height + 1, draw };
  }

  private wrapped(text: string, width: number, style: TextStyle) {
    const { pieces } = piecesOf(text.normalize('NFC'), style, this.fonts);
    return wrap(pieces, width, this.fonts);
  }

  /** Each span finds its own direction, so a name in Arabic never disturbs the words around it. */
  private lines(spans: Span[], width: number, base: TextStyle): Strip[] {
    const typed: { pieces: Piece[]; rightToLeft: boolean }[][] = [[]];
    for (const span of spans) {
      const [text, style] =
        typeof span === 'string'
          ? [span, base]
          : [span.text, styled(TYPE[span.style], base)];
      const parts = text.normalize('NFC').replace(/\t/g, ' ').split(NEW_LINE);
      parts.forEach((part, index) => {
        if (index > 0) {
          typed.push([]);
        }
        if (part) {
          typed.at(-1)?.push(piecesOf(part, style, this.fonts));
        }
      });
    }
    if (typed.every(parts => parts.length === 0)) {
      return [];
    }
    return typed.flatMap(parts => {
      const pieces = parts.flatMap(part => part.pieces);
      const lines = wrap(pieces, width, this.fonts);
      const flushRight =
        lines.length > 1 && parts.every(part => part.rightToLeft);
      return lines.map(line =>
        this.strip(line, base, flushRight ? width - totalWidth(line) : 0),
      );
    });
  }

  private strip(line: Measured[], base: TextStyle, indent: number): Strip {
    const draw = (left: number, top: number) => {
      let x = left + indent;
      for (const { text, font, style, width, level } of joined(line)) {
        const write = () =>
          this.pdf
            .font(this.fonts.source(font))
            .fontSize(style.size)
            .fillColor(style.colour)
            .text(text, x, top + base.size * 1.03, {
              lineBreak: false,
              baseline: 'alphabetic',
            });
        // Readers go by position, but a mark is drawn above, below or before the letter that it follows.
        const scattered =
          fontFile(font).shaping === 'complex' || MARK.test(text);
        if (scattered && level % 2 === 0) {
          withActualText(this.pdf, text, write);
        } else {
          write();
        }
        x += width;
      }
    };
    return { height: base.size * LEADING, draw };
  }
}
