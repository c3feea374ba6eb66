import {
  PDF,
  PdfArray,
  PdfDict,
  PdfName,
  PdfStream,
  type PDFPage,
} from '@libpdf/core';
import PDFDocument from 'pdfkit';
import type { Binding } from '../volumeParts';
import { ObjectCopier } from './copyObjects';

export type Box = [left: number, bottom: number, right: number, top: number];
export type Matrix = [number, number, number, number, number, number];

/** Another PDF's page, as a drawing and nothing more: it has no link, field, script or action. */
export interface BoundPage {
  box: Box;
  rotation: 0 | 90 | 180 | 270;
  /** The page, then the look of each stamp, mark and filled field on it. */
  layers: { form: unknown; matrix: Matrix }[];
}

const IDENTITY: Matrix = [1, 0, 0, 1, 0, 0];
const MOST_PAGES = 2000;
const HIDDEN_FLAGS = 2 + 32;

/** Their look is all that there is to them. */
const ONLY_SEEN = /^(Widget|Stamp|FreeText|Watermark)$/;

class PageReader {
  /** Whether the file holds something that its bound pages do not show. */
  partial = false;

  constructor(private readonly copier: ObjectCopier) {}

  read(page: PDFPage): BoundPage {
    const { copier } = this;
    const { x, y, width, height } = page.getCropBox();
    const box: Box = [x, y, x + width, y + height];
    const { bytes, ...encoding } = this.content(page.dict);
    const form = copier.stream(
      {
        Type: 'XObject',
        Subtype: 'Form',
        BBox: box,
        Resources: copier.copy(page.resolveInheritedResources()) ?? {},
        Group: copier.copy(page.dict.get('Group')) ?? undefined,
        ...encoding,
      },
      bytes,
    );
    const marks = this.items(page.dict, 'Annots').flatMap(one =>
      one instanceof PdfDict ? this.mark(one) : [],
    );
    const layers = [{ form, matrix: IDENTITY }, ...marks];
    return { box, rotation: page.rotation, layers };
  }

  /** An entry that is a list, or its one item. */
  private items(dictionary: PdfDict, key: string) {
    const { resolve } = this.copier;
    const value = dictionary.get(key, resolve);
    return value instanceof PdfArray
      ? value.toArray().map((_, index) => value.at(index, resolve))
      : [value];
  }

  private numbers(dictionary: PdfDict, key: string): number[] {
    return this.items(dictionary, key).flatMap(one =>
      one?.type === 'number' ? one.value : [],
    );
  }

  private content(page: PdfDict) {
    const found = page.has('Contents') ? this.items(page, 'Contents') : [];
    const streams = found.filter(one => one instanceof PdfStream);
    this.partial ||= streams.length < found.length;
    const [only, another] = streams;
    if (only && !another) {
      const copied = (key: string) =>
        this.copier.copy(only.get(key)) ?? undefined;
      return {
        bytes: only.data,
        Filter: copied('Filter'),
        DecodeParms: copied('DecodeParms'),
      };
    }
    const parts = streams.flatMap(one => [
      one.getDecodedData(),
      Buffer.from('\n'),
    ]);
    return { bytes: Buffer.concat(parts) };
  }

  /** An annotation's look, fitted to its place as ISO 32000 12.5.5 has it. */
  private mark(annotation: PdfDict): BoundPage['layers'] {
    const { resolve } = this.copier;
    const kind = annotation.getName('Subtype', resolve)?.value ?? '';
    const flags = annotation.getNumber('F', resolve)?.value ?? 0;
    // eslint-disable-next-line no-bitwise -- The flags are bits.
    if (['Link', 'Popup'].includes(kind) || flags & HIDDEN_FLAGS) {
      return [];
    }
    const looks = annotation.getDict('AP', resolve);
    const normal = looks?.get('N', resolve);
    const [holder, key] =
      normal instanceof PdfDict && !(normal instanceof PdfStream)
        ? [normal, annotation.getName('AS', resolve)?.value ?? '']
        : [looks, 'N'];
    const look = holder?.get(key, resolve);
    if (!(look instanceof PdfStream)) {
      this.partial ||= !looks;
      return [];
    }
    this.partial ||=
      kind === 'FileAttachment' ||
      (!ONLY_SEEN.test(kind) && annotation.has('Contents'));
    const [a = 1, b = 0, c = 0, d = 1, e = 0, f = 0] = this.numbers(
      look,
      'Matrix',
    );
    const [x1 = 0, y1 = 0, x2 = 0, y2 = 0] = this.numbers(look, 'BBox');
    const [left = 0, bottom = 0, right = 0, top = 0] = this.numbers(
      annotation,
      'Rect',
    );
    const corners = (across: number, up: number, shift: number) =>
      [x1, x2].flatMap(x => [y1, y2].map(y => across * x + up * y + shift));
    const fit = (from: number[], ...onto: number[]) => {
      const span = (all: number[]) => Math.max(...all) - Math.min(...all);
      const scale = span(onto) / span(from);
      return [scale, Math.min(...onto) - scale * Math.min(...from)] as const;
    };
    const [wide, x] = fit(corners(a, c, e), left, right);
    const [high, y] = fit(corners(b, d, f), bottom, top);
    const matrix: Matrix = [wide, 0, 0, high, x, y];
    look.set('Subtype', PdfName.of('Form'));
    const form = this.copier.copy(holder?.get(key));
    return form && matrix.every(Number.isFinite) ? [{ form, matrix }] : [];
  }
}

/** Whether it has a digital signature, files of its own, or a form that is drawn only on opening. */
function holdsMore(source: PDF, { resolve }: ObjectCopier): boolean {
  const form = source.getCatalog().getDict('AcroForm', resolve);
  return (
    source.getAttachments().size > 0 ||
    !!form?.has('XFA') ||
    !!form?.getNumber('SigFlags', resolve)?.value ||
    !!form?.getBool('NeedAppearances', resolve)?.value
  );
}

/** Writes a PDF's pages into `pdf`, to be placed. It throws where they would not show truly. */
export async function copyPages(
  pdf: PDFKit.PDFDocument,
  bytes: Uint8Array,
  withoutPhotos = false,
) {
  const source = await PDF.load(bytes);
  const copier = new ObjectCopier(source, pdf, withoutPhotos);
  const catalog = source.getCatalog();
  const count = source.getPageCount();
  const stated = catalog
    .getDict('Pages', copier.resolve)
    ?.getNumber('Count', copier.resolve)?.value;
  const locked = source.isEncrypted && !source.isAuthenticated;
  const hidesLayers = source.getLayers().some(layer => !layer.visible);
  if (
    locked ||
    hidesLayers ||
    count !== stated ||
    !count ||
    count > MOST_PAGES
  ) {
    throw new Error('Its pages cannot be bound in.');
  }
  const reader = new PageReader(copier);
  const pages = source.getPages().map(page => reader.read(page));
  return { pages, partial: () => reader.partial || holdsMore(source, copier) };
}

/** Of each page's own objects and footer. */
const PAGE_BYTES = 2000;

/** Copies the pages into a file that is thrown away, so that a fault in them spoils no volume. */
export async function tryBinding(bytes: Uint8Array): Promise<Binding> {
  const pdf = new PDFDocument({ font: '' });
  const { pages, partial } = await copyPages(pdf, bytes);
  const placeable = pages.every(({ box, layers }) =>
    [...box, ...layers.flatMap(layer => layer.matrix)].every(
      number => Math.abs(number) < 1e9,
    ),
  );
  if (
    !placeable ||
    pages.some(({ box }) => Math.min(box[2] - box[0], box[3] - box[1]) < 1)
  ) {
    throw new Error('Its pages have no size.');
  }
  return {
    size: pdf.readableLength + pages.length * PAGE_BYTES,
    partial: partial(),
  };
}
