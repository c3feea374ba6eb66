import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { create } from 'fontkit';
import PDFDocument from 'pdfkit';
import { photoBytes } from '../../testing/sampleJob';
import { findSlot } from '../signature/slot';
import {
  reserveSignature,
  shapedBy,
  sizeOfPicture,
  withActualText,
} from '../unpublished';

const INTER =
  require.resolve('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');

async function written(draw) {
  const pdf = new PDFDocument({ compress: false, font: '', pdfVersion: '1.7' });
  draw(pdf);
  pdf.end();
  return buffer(pdf);
}

/** A font in which every character is drawn as an "é" of 1,024 units: a glyph made of two others. */
function oneGlyphFont() {
  const font = create(readFileSync(INTER));
  const { id } = font.glyphForCodePoint(0xe9);
  return shapedBy(font, word => ({
    glyphs: [...word].map(one => ({
      id,
      advanceWidth: 1024,
      codePoints: [one.codePointAt(0)],
    })),
    positions: [...word].map(() => ({
      xAdvance: 1024,
      xOffset: 0,
      yOffset: 0,
    })),
    advanceWidth: 1024 * word.length,
  }));
}

test('pdfkit gives a picture’s size', async () => {
  expect(sizeOfPicture(new PDFDocument(), await photoBytes())).toMatchObject({
    width: 800,
    height: 600,
  });
});

test('pdfkit draws our shaping, and embeds a glyph once for each text that it stands for', async () => {
  const bytes = await written(pdf => {
    pdf.font(oneGlyphFont()).fontSize(10).text('aba', { lineBreak: false });
    expect([pdf.widthOfString('ab a'), pdf.widthOfString('ab')]).toEqual([
      20, 10,
    ]);
  });
  const text = bytes.toString('latin1');
  expect(text).toContain('[<000100020001> 0] TJ');
  expect(text).toContain('[<0000> <0061> <0062>]');

  const program = create(bytes.subarray(text.indexOf('stream\ntrue') + 7));
  const inter = create(readFileSync(INTER));
  const outline = inter.glyphForCodePoint(0xe9).path.toSVG();
  expect([1, 2].map(id => program.getGlyph(id).path.toSVG())).toEqual([
    outline,
    outline,
  ]);
});

test('actual text is marked inside the text object, and on that text alone', async () => {
  const bytes = await written(pdf => {
    const write = () => pdf.text('a', { lineBreak: false });
    withActualText(pdf.font(oneGlyphFont()), 'Typed', write);
    write();
  });
  expect(String(bytes).match(/^(BT|ET|EMC|.*ActualText.*)$/gm)).toEqual([
    ...['BT', '/ActualText (Typed)', 'EMC', 'ET'],
    ...['BT', 'ET'],
  ]);
});

test('the signature is the first object, and is the form, the permissions and an annotation of page 1', async () => {
  const bytes = await written(pdf => reserveSignature(pdf, 100, new Date(0)));
  const { start, end } = findSlot(bytes);
  expect(bytes.toString('latin1', start, end)).toBe(`<${'0'.repeat(200)}>`);

  const text = bytes.toString('latin1').replaceAll('\n', ' ');
  const [, signature] = /(\d+) 0 obj << \/Type \/Sig /.exec(text);
  const [, widget] = /(\d+) 0 obj << \/Type \/Annot /.exec(text);
  expect(text).toContain(`/T (Seal) /V ${signature} 0 R`);
  expect(text).toContain(`/AcroForm << /Fields [${widget} 0 R] /SigFlags 3 >>`);
  expect(text).toContain(`/Perms << /DocMDP ${signature} 0 R >>`);
  expect(text).toContain(`/Annots [${widget} 0 R]`);
  expect(text).not.toContain('NeedAppearances');
});
