/* eslint-disable no-new-wrappers -- pdfkit writes a String object as a PDF string, and a plain one as a name. */
import { sign } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import type { Identity } from './sealingKey';
import { RECORD_FILE } from './sealedRecord';
import { bytesToSign, container } from './container';
import { digestAround, findSlot, slotText, wholeRange } from './slot';

/** The parts of pdfkit that it does not publish. */
interface Internals {
  _root: { data: Record<string, unknown> };
  page: { dictionary: unknown; annotations: unknown[] };
  ref(data: object): { end(): void };
  endAcroForm(): void;
}

interface Seal {
  recordJson: string;
  sealedAt: string;
  identity: Identity;
}

/** Besides its certificates, with room for an 8,192-bit key. */
const CONTAINER_BYTES = 4096;
const WIDEST_OFFSET = 9_999_999_999;
const PRINTED_AND_LOCKED = 132;

/** Adds an invisible certification signature, still blank, that permits no change. */
function reserveSignature(pdf: Internals, { identity, sealedAt }: Seal): void {
  const written = (data: object) => {
    const reference = pdf.ref(data);
    reference.end();
    return reference;
  };
  const size = identity.chain.reduce(
    (sum, der) => sum + der.length,
    CONTAINER_BYTES,
  );
  const signature = written({
    Type: 'Sig',
    ByteRange: [0, WIDEST_OFFSET, WIDEST_OFFSET, WIDEST_OFFSET],
    Contents: new Uint8Array(size),
    Filter: 'Adobe.PPKLite',
    SubFilter: 'ETSI.CAdES.detached',
    M: new Date(sealedAt),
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

/** Ends a PDF that is still empty: has `draw` fill it, attaches the record, and signs the whole file. */
export async function sealPdf(
  pdf: PDFKit.PDFDocument,
  seal: Seal,
  draw: () => void,
): Promise<Buffer> {
  reserveSignature(pdf as unknown as Internals, seal);
  draw();
  const attachment = {
    name: RECORD_FILE,
    type: 'application/json',
    description: 'The signed record',
    relationship: 'Source',
    creationDate: new Date(seal.sealedAt),
    modifiedDate: new Date(seal.sealedAt),
  };
  pdf.file(Buffer.from(seal.recordJson), attachment);
  pdf.end();

  const bytes = await buffer(pdf);
  const slot = findSlot(bytes);
  if (!slot) {
    throw new Error('The signature is not the first object of the PDF.');
  }
  bytes.write(wholeRange(slot, bytes.length), slot.rangeAt, 'latin1');
  const { chain, key } = seal.identity;
  const digest = digestAround(bytes, slot);
  const signature = sign('sha256', bytesToSign(chain, digest), key);
  const text = slotText(slot, container(chain, digest, signature));
  if (text.length > slot.end - slot.start) {
    throw new Error('The signature is too large for its place in the PDF.');
  }
  bytes.write(text, slot.start, 'latin1');
  return bytes;
}
