import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { create, type Font } from 'fontkit';
import type * as HarfBuzz from 'harfbuzzjs';
import { shapedBy } from '../unpublished';
import {
  COMPLEX_SCRIPTS,
  fontFile,
  LAST_RESORTS,
  type FontName,
} from './fontList';
import { fontkitShaper, harfBuzzShaper, remembering } from './shaping';

const EMOJI = /\p{Emoji_Presentation}|\ufe0f|\u20e3/u;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/u;

let harfBuzz: typeof HarfBuzz;

function open(folder: string, name: FontName) {
  const { file, shaping } = fontFile(name);
  const bytes = readFileSync(join(folder, `${file}.ttf`));
  const font = create(bytes) as Font;
  const shape = remembering(
    shaping === 'complex'
      ? harfBuzzShaper(harfBuzz, bytes)
      : fontkitShaper(font, !!shaping),
  );
  return { font, shape, source: shapedBy(font, shape) };
}

const opened = new Map<FontName, ReturnType<typeof open>>();

/** The bundled fonts, each read once and only when needed. */
export class Fonts {
  private constructor(private readonly folder: string) {}

  /** Ready to set any part of `text`. */
  static async for(text: string, folder: string): Promise<Fonts> {
    if (COMPLEX_SCRIPTS.test(text)) {
      harfBuzz ??= await import('harfbuzzjs');
    }
    return new Fonts(folder);
  }

  private opened(name: FontName) {
    const font = opened.get(name) ?? open(this.folder, name);
    opened.set(name, font);
    return font;
  }

  /** What to give pdfkit. */
  source(name: FontName) {
    return this.opened(name).source;
  }

  /** In ems. */
  widthOf(name: FontName, text: string): number {
    const { font, shape } = this.opened(name);
    return shape(text).advanceWidth / font.unitsPerEm;
  }

  /**
   * The font for one grapheme, and what to print in it. `ofLine` are the fonts of the scripts
   * around it. What no font has is spelt out, as "[U+13A0]".
   */
  cover(
    grapheme: string,
    wanted: FontName,
    ofLine: readonly FontName[],
  ): { font: FontName; text: string } {
    const all = [...grapheme];
    const visible = all.filter(one => !INVISIBLE.test(one));
    const has = (name: FontName) => (one: string) =>
      !/\p{Cc}/u.test(one) &&
      this.opened(name).font.hasGlyphForCodePoint(one.codePointAt(0) ?? 0);
    const first: FontName = EMOJI.test(grapheme) ? 'emoji' : wanted;
    const font = [
      first,
      wanted,
      'regular' as const,
      ...ofLine,
      ...LAST_RESORTS,
    ].find(name => visible.every(has(name)));
    if (font) {
      const joining = !!fontFile(font).shaping && visible.length > 0;
      const kept = joining ? all.filter(has(font)) : visible;
      return { font, text: kept.join('').replaceAll('\ufe0f', '') };
    }
    const spelt = visible.map(one => (has(wanted)(one) ? one : codeOf(one)));
    return { font: wanted, text: spelt.join('') };
  }
}

function codeOf(character: string): string {
  const hex = (character.codePointAt(0) ?? 0).toString(16).toUpperCase();
  return `[U+${hex.padStart(4, '0')}]`;
}
