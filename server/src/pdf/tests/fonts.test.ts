import fs from 'node:fs';
import { basename, join } from 'node:path';
import { SCRIPT_SAMPLES } from '../../testing/scriptSamples';
import { COMPLEX_SCRIPTS, FONTS } from '../worker/fontList';
import { piecesOf } from '../worker/pieces';

// Jest cannot load HarfBuzz, and choosing a font shapes nothing.
jest.doMock('../worker/shaping');
const { Fonts } = require('../worker/fonts');

const FOLDER = join(__dirname, '../../../../dist/fonts');

async function piecesIn(text) {
  const fonts = await Fonts.for('', FOLDER);
  return piecesOf(text, { font: 'regular', size: 9 }, fonts).pieces;
}

test('a font is read only once text calls for it', async () => {
  const read = jest.spyOn(fs, 'readFileSync');
  const fontsReadFor = async text => {
    read.mockClear();
    await piecesIn(text);
    return read.mock.calls
      .map(([path]) => basename(String(path)))
      .filter(name => name.endsWith('.ttf'));
  };
  const western = 'Nguyễn Παπαδόπουλος Ђорђе ≥ 25 ± Ø ✓';
  expect(await fontsReadFor(western)).toEqual(['Inter_400Regular.ttf']);
  expect(COMPLEX_SCRIPTS.test(`${western} ☐ 검사 检查 فحص`)).toBe(false);
  expect(await fontsReadFor('검사')).toEqual(['NotoSansKR_400Regular.ttf']);
  expect(await fontsReadFor('☐')).toEqual(['NotoSansSymbols2_400Regular.ttf']);
  read.mockRestore();
});

test('every listed font is shipped', () => {
  expect(fs.readdirSync(FOLDER)).toEqual(
    expect.arrayContaining(Object.values(FONTS).map(one => `${one.file}.ttf`)),
  );
});

test.each(Object.entries(SCRIPT_SAMPLES))(
  '%s is set as typed',
  async (_, text) => {
    const pieces = await piecesIn(text);
    expect(pieces.flatMap(piece => piece.graphemes).join('')).toBe(text);
  },
);

test('Chinese characters take the forms of the language around them', async () => {
  const fontOf = async text => (await piecesIn(text))[0].font;
  expect(await Promise.all(['直', '直す', '直 검사'].map(fontOf))).toEqual([
    'chinese',
    'japanese',
    'korean',
  ]);
});

test('a line of Thai can end between its words, which have no spaces', async () => {
  const pieces = await piecesIn('ตรวจเหล็กแล้ว');
  expect(pieces.map(one => [one.graphemes.join(''), one.breakable])).toEqual([
    ['ตรวจ', false],
    ['เหล็ก', true],
    ['แล้ว', true],
  ]);
});
