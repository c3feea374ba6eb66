import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { create, type Font } from 'fontkit';
import { prepareFont } from './shaping';

const FILES = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  mono: 'JetBrainsMono_400Regular',
  arabic: 'NotoSansArabic_400Regular',
  chinese: 'NotoSansSC_400Regular',
  emoji: 'NotoEmoji_400Regular',
};

export type FontName = keyof typeof FILES;

const FALLBACKS: FontName[] = ['regular', 'arabic', 'chinese', 'emoji'];
const LIGATURES_NEEDED: FontName[] = ['arabic', 'emoji'];

const EMOJI = /\p{Emoji_Presentation}|\ufe0f|\u20e3/u;
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/u;

const opened = new Map<string, ReturnType<typeof prepareFont>>();

/** The bundled fonts, each parsed once and only when needed. */
export class Fonts {
  constructor(private readonly folder: string) {}

  private prepared(name: FontName) {
    let font = opened.get(name);
    if (!font) {
      const path = join(this.folder, `${FILES[name]}.ttf`);
      font = prepareFont(
        create(readFileSync(path)) as Font,
        LIGATURES_NEEDED.includes(name),
      );
      opened.set(name, font);
    }
    return font;
  }

  get(name: FontName): Font {
    return this.prepared(name).font;
  }

  /** In ems. */
  widthOf(name: FontName, text: string): number {
    return this.prepared(name).widthOf(text);
  }

  /** The font for one grapheme, and what to print in it. What no font has is spelt out, as "[U+0915]". */
  cover(grapheme: string, wanted: FontName): { font: FontName; text: string } {
    const all = [...grapheme];
    const visible = all.filter(one => !INVISIBLE.test(one));
    const has = (name: FontName) => (one: string) =>
      !/\p{Cc}/u.test(one) &&
      this.get(name).hasGlyphForCodePoint(one.codePointAt(0) ?? 0);
    const first: FontName = EMOJI.test(grapheme) ? 'emoji' : wanted;
    const font = [first, wanted, ...FALLBACKS].find(name =>
      visible.every(has(name)),
    );
    if (font) {
      const joining = LIGATURES_NEEDED.includes(font) && visible.length > 0;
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
