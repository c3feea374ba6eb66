import { cp } from 'node:fs/promises';
import { join } from 'node:path';
import { ROOT } from '../run.mjs';

const family = (folder, name, weights) =>
  weights.map(weight => ({ folder, weight, file: `${name}_${weight}.ttf` }));

export const SCREEN_FONTS = [
  ...family('inter', 'Inter', [
    '400Regular',
    '500Medium',
    '600SemiBold',
    '700Bold',
  ]),
  ...family('jetbrains-mono', 'JetBrainsMono', ['400Regular']),
];

/** As `server/src/pdf/worker/fontList.ts` names them. */
const NOTO_SANS = [
  ...['JP', 'KR', 'SC', 'HK', 'Armenian', 'Georgian', 'Ethiopic'],
  ...['Arabic', 'Hebrew', 'Syriac', 'Thai', 'Lao', 'Khmer', 'Myanmar'],
  ...['Devanagari', 'Bengali', 'Gurmukhi', 'Gujarati', 'Oriya', 'Tamil'],
  ...['Telugu', 'Kannada', 'Malayalam', 'Sinhala'],
  ...['Symbols', 'Symbols 2', 'Math'],
];

const PDF_FONTS = [
  ...SCREEN_FONTS,
  ...NOTO_SANS.flatMap(name =>
    family(
      `noto-sans-${name.toLowerCase().replace(' ', '-')}`,
      `NotoSans${name.replace(' ', '')}`,
      ['400Regular'],
    ),
  ),
  ...family('noto-emoji', 'NotoEmoji', ['400Regular']),
];

/** Copies fonts, with their licences. */
export async function copyFonts(list, target) {
  for (const { folder, weight, file } of list) {
    const source = join(ROOT, 'node_modules/@expo-google-fonts', folder);
    await cp(join(source, weight, file), join(target, file));
    await cp(
      join(source, 'LICENSE_FONT'),
      join(target, `${folder}-licence.txt`),
    );
  }
}

export const fonts = {
  name: 'fonts',
  title: 'the PDF fonts',
  inputs: [],
  build: dist => copyFonts(PDF_FONTS, join(dist, 'fonts')),
};
