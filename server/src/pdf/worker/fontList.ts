export interface FontFile {
  file: string;
  /** Text that has this calls for the font. */
  script?: RegExp;
  /**
   * `ligatures`: glyphs join, so each piece is drawn alone.
   * `complex`: they also stack or change places, and HarfBuzz shapes them.
   */
  shaping?: 'ligatures' | 'complex';
}

const noto = (family: string, ...scripts: string[]): FontFile => ({
  file: `NotoSans${family}_400Regular`,
  script: scripts[0]
    ? new RegExp(scripts.map(one => `\\p{sc=${one}}`).join('|'), 'u')
    : undefined,
});

const complex = (script: string): FontFile => ({
  ...noto(script, script),
  shaping: 'complex',
});

/** In the order tried. Chinese characters take their Japanese or Korean forms in a line that has kana or Hangul. */
export const FONTS = {
  regular: { file: 'Inter_400Regular' },
  semibold: { file: 'Inter_600SemiBold' },
  bold: { file: 'Inter_700Bold' },
  mono: { file: 'JetBrainsMono_400Regular' },
  japanese: noto('JP', 'Hiragana', 'Katakana'),
  korean: noto('KR', 'Hangul'),
  chinese: noto('SC', 'Han', 'Bopomofo'),
  cantonese: noto('HK', 'Han'),
  armenian: noto('Armenian', 'Armenian'),
  georgian: noto('Georgian', 'Georgian'),
  ethiopic: noto('Ethiopic', 'Ethiopic'),
  arabic: { ...noto('Arabic', 'Arabic'), shaping: 'ligatures' },
  hebrew: complex('Hebrew'),
  syriac: complex('Syriac'),
  devanagari: complex('Devanagari'),
  bengali: complex('Bengali'),
  gurmukhi: complex('Gurmukhi'),
  gujarati: complex('Gujarati'),
  oriya: complex('Oriya'),
  tamil: complex('Tamil'),
  telugu: complex('Telugu'),
  kannada: complex('Kannada'),
  malayalam: complex('Malayalam'),
  sinhala: complex('Sinhala'),
  thai: complex('Thai'),
  lao: complex('Lao'),
  khmer: complex('Khmer'),
  myanmar: complex('Myanmar'),
  shapes: noto('Symbols2'),
  symbols: noto('Symbols'),
  maths: noto('Math'),
  emoji: { file: 'NotoEmoji_400Regular', shaping: 'ligatures' },
} satisfies Record<string, FontFile>;

export type FontName = keyof typeof FONTS;

export const fontFile = (name: FontName): FontFile => FONTS[name];

/** For a character of no one script, or one that its script's font lacks. */
export const LAST_RESORTS: FontName[] = [
  'shapes',
  'symbols',
  'maths',
  'emoji',
  'arabic',
  'chinese',
  'japanese',
  'korean',
];

const NAMES = Object.keys(FONTS) as FontName[];

/** The fonts of the scripts that the text is written in. */
export const fontsOfScripts = (text: string) =>
  NAMES.filter(name => fontFile(name).script?.test(text));

export const COMPLEX_SCRIPTS = new RegExp(
  `[${NAMES.map(fontFile)
    .flatMap(({ script, shaping }) =>
      shaping === 'complex' ? script?.source : [],
    )
    .join('')}]`,
  'u',
);
