/**
 * Every use of a part of pdfkit or fontkit that its makers do not publish.
 * `tests/unpublished.test.ts` fails if an upgrade changes one.
 */
/* eslint-disable no-new-wrappers -- pdfkit writes a String object as a PDF string, and a plain one as a name. */
import type { Font, GlyphRun, Subset } from 'fontkit';

/** One word as it is drawn, from left to right, in the font's units. */
export interface ShapedWord {
  /** `codePoints` is what copying the glyph gives. */
  glyphs: { id: number; advanceWidth: number; codePoints: number[] }[];
  positions: { xAdvance: number; xOffset: number; yOffset: number }[];
  advanceWidth: number;
}

interface SubsetInternals extends Omit<Subset, 'includeGlyph'> {
  glyphs: number[];
  mapping: Record<string, number>;
  includeGlyph(key: number | string): number;
}

interface DocumentInternals {
  _root: { data: Record<string, unknown> };
  page: { dictionary: unknown; annotations: unknown[] };
  ref(data: object): { end(): void };
  endAcroForm(): void;
  openImage(bytes: Buffer): { width: number; height: number };
}

/**
 * Makes a font that pdfkit draws with our shaping, and not fontkit's. A PDF maps each glyph back
 * to one text, but Arabic letters that differ only in their dots share a glyph. So a glyph is
 * embedded once for each text that it stands for, and copying or searching gives what was typed.
 */
export function shapedBy(
  font: Font,
  shape: (word: string) => ShapedWord,
): PDFKit.Mixins.PDFFontSource {
  const createSubset = font.createSubset.bind(font);
  font.createSubset = () => {
    const subset = createSubset() as unknown as SubsetInternals;
    subset.includeGlyph = key =>
      (subset.mapping[key] ??= subset.glyphs.push(parseInt(`${key}`, 10)) - 1);
    return subset as unknown as Subset;
  };
  font.layout = text => {
    const glyphs: object[] = [];
    const positions: ShapedWord['positions'] = [];
    // pdfkit asks for a word with the space after it. They were measured apart.
    for (const word of (text.match(/ |[^ ]+/g) ?? []).map(shape)) {
      for (const { id, codePoints, advanceWidth: width } of word.glyphs) {
        const key = `${id} ${codePoints}`;
        glyphs.push({ id: key, codePoints, advanceWidth: width });
      }
      // pdfkit scales the positions in place.
      for (const { xAdvance, xOffset, yOffset } of word.positions) {
        positions.push({ xAdvance, xOffset, yOffset });
      }
    }
    return {
      glyphs,
      positions,
      get advanceWidth() {
        return positions.reduce((sum, one) => sum + one.xAdvance, 0);
      },
    } as GlyphRun;
  };
  return font as unknown as PDFKit.Mixins.PDFFontSource;
}

/**
 * Says what the text that `draw` writes reads as. The mark goes inside pdfkit's text
 * object, since readers take its font and place from the state in which it ends.
 */
export function withActualText(
  pdf: PDFKit.PDFDocument,
  actual: string,
  draw: () => void,
): void {
  const { addContent } = pdf;
  pdf.addContent = operator => {
    if (operator === 'ET') {
      pdf.endMarkedContent();
    }
    addContent.call(pdf, operator);
    return operator === 'BT' ? pdf.markContent('Span', { actual }) : pdf;
  };
  draw();
  pdf.addContent = addContent;
}

/** In pixels. */
export const sizeOfPicture = (pdf: PDFKit.PDFDocument, bytes: Buffer) =>
  (pdf as unknown as DocumentInternals).openImage(bytes);

const WIDEST_OFFSET = 9_999_999_999;
const PRINTED_AND_LOCKED = 132;

/** Adds an invisible certification signature that permits no change, with `size` bytes left blank for it. */
export function reserveSignature(
  document: PDFKit.PDFDocument,
  size: number,
  signedAt: Date,
): void {
  const pdf = document as unknown as DocumentInternals;
  const written = (data: object) => {
    const reference = pdf.ref(data);
    reference.end();
    return reference;
  };
  const signature = written({
    Type: 'Sig',
    ByteRange: [0, WIDEST_OFFSET, WIDEST_OFFSET, WIDEST_OFFSET],
    Contents: new Uint8Array(size),
    Filter: 'Adobe.PPKLite',
    SubFilter: 'ETSI.CAdES.detached',
    M: signedAt,
    Reference: [
      {
        Type: 'SigRef',
        TransformMethod: 'DocMDP',
        TransformParams: { Type: 'TransformParams', P: 1, V: '1.2' },
      },
    ],
  });
  const widget = written({
    Type: 'Annot',
    Subtype: 'Widget',
    FT: 'Sig',
    T: new String('Seal'),
    V: signature,
    F: PRINTED_AND_LOCKED,
    Rect: [0, 0, 0, 0],
    P: pdf.page.dictionary,
  });
  pdf.page.annotations.push(widget);
  // pdfkit's own forms set NeedAppearances, which PDF/A forbids.
  pdf.endAcroForm = () => {};
  Object.assign(pdf._root.data, {
    AcroForm: { Fields: [widget], SigFlags: 3 },
    Perms: { DocMDP: signature },
  });
}
