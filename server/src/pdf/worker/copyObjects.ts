import {
  PdfArray,
  PdfDict,
  PdfRef,
  PdfStream,
  type PDF,
  type PdfObject,
} from '@libpdf/core';

/** Nothing that is drawn needs one of these, and each can run, or leads to what can. */
const NEVER_COPIED = /^(Action|Annot|Catalog|EmbeddedFile|Filespec|Pages?|PS)$/;

/** The keys of a stream that name another file, or what is not drawn. */
const NOT_DRAWN =
  /^(AA|AF|Alternates|F|FDecodeParms|FFilter|Length|Metadata|OPI|PS|PieceInfo|Ref|StructParents?)$/;

const BLANK = { Type: 'XObject', Subtype: 'Form', BBox: [0, 0, 0, 0] };

/** pdfkit writes a name as it is given. */
const escaped = (name: string) =>
  name.replace(/[^A-Za-z\d+.-]/gu, other =>
    Buffer.from(other).toString('hex').replace(/../g, '#$&'),
  );

/** Copies what another PDF draws with (fonts, pictures, forms) into one that pdfkit is writing, each object once. Streams are never decoded. */
export class ObjectCopier {
  private readonly copies = new Map<string, unknown>();

  constructor(
    private readonly from: PDF,
    private readonly to: PDFKit.PDFDocument,
    private readonly withoutPhotos: boolean,
  ) {}

  readonly resolve = (reference: PdfRef) => this.from.getObject(reference);

  /** As pdfkit takes it. */
  copy(object: PdfObject | null | undefined): unknown {
    if (object instanceof PdfRef) {
      return this.indirect(object);
    }
    if (object instanceof PdfDict) {
      const direct = !(object instanceof PdfStream) && this.isDrawnWith(object);
      return direct ? this.entries(object) : null;
    }
    switch (object?.type) {
      case 'array':
        return object.toArray().map(item => this.copy(item));
      case 'name':
        return escaped(object.value);
      case 'string':
        return object.bytes;
      case 'number':
      case 'bool':
        return object.value;
      default:
        return null;
    }
  }

  /** Writes a stream whose bytes are already encoded as `data` says. */
  stream(data: object, bytes: Uint8Array) {
    const written = this.to.ref(data);
    written.end(bytes);
    return written;
  }

  private isDrawnWith(dictionary: PdfDict): boolean {
    const named = (key: string) =>
      dictionary.getName(key, this.resolve)?.value ?? '';
    return (
      !['Type', 'Subtype', 'Subtype2'].some(key =>
        NEVER_COPIED.test(named(key)),
      ) && !/^(JavaScript|Launch)$/.test(named('S'))
    );
  }

  private entries(dictionary: PdfDict): object {
    const isStream = dictionary instanceof PdfStream;
    // Text in a font's matrix has been run as a script, by PDF.js before 4.2.
    const isSound = (key: string) =>
      key !== 'FontMatrix' ||
      dictionary
        .getArray(key, this.resolve)
        ?.toArray()
        .every(item => item.type === 'number');
    return Object.fromEntries(
      [...dictionary]
        .filter(([{ value: key }]) => !(isStream && NOT_DRAWN.test(key)))
        .filter(([key]) => isSound(key.value))
        .map(([key, value]) => [escaped(key.value), this.copy(value)]),
    );
  }

  private indirect(reference: PdfRef): unknown {
    const key = `${reference.objectNumber} ${reference.generation}`;
    if (this.copies.has(key)) {
      return this.copies.get(key);
    }
    this.copies.set(key, null);
    const object = this.resolve(reference);
    const remember = <Copy>(copy: Copy) => {
      this.copies.set(key, copy);
      return copy;
    };
    if (object instanceof PdfArray) {
      const items: unknown[] = [];
      const written = remember(this.to.ref(items));
      object.toArray().forEach(item => items.push(this.copy(item)));
      written.end(undefined);
      return written;
    }
    if (!(object instanceof PdfDict) || !this.isDrawnWith(object)) {
      return remember(this.copy(object));
    }
    if (this.withoutPhotos && object.getName('Filter')?.value === 'DCTDecode') {
      return remember(this.stream({ ...BLANK }, Buffer.from(' ')));
    }
    // pdfkit compresses a stream unless it is told of a filter at the start.
    const data = { Filter: this.copy(object.get('Filter')) ?? undefined };
    const written = remember(this.to.ref(data));
    Object.assign(data, this.entries(object));
    written.end(object instanceof PdfStream ? object.data : undefined);
    return written;
  }
}
