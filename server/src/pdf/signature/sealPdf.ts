import { sign } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { reserveSignature } from '../unpublished';
import type { Identity } from './sealingKey';
import { RECORD_FILE } from './sealedRecord';
import { bytesToSign, container } from './container';
import { digestAround, findSlot, slotText, wholeRange } from './slot';

interface Seal {
  recordJson: string;
  sealedAt: string;
  identity: Identity;
}

/** Besides its certificates, with room for an 8,192-bit key. */
const CONTAINER_BYTES = 4096;

/** Ends a PDF that is still empty: has `draw` fill it, attaches the record, and signs the whole file. */
export async function sealPdf(
  pdf: PDFKit.PDFDocument,
  seal: Seal,
  draw: () => void,
): Promise<Buffer> {
  const { chain, key } = seal.identity;
  const size = chain.reduce((sum, der) => sum + der.length, CONTAINER_BYTES);
  reserveSignature(pdf, size, new Date(seal.sealedAt));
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
  const digest = digestAround(bytes, slot);
  const signature = sign('sha256', bytesToSign(chain, digest), key);
  const text = slotText(slot, container(chain, digest, signature));
  if (text.length > slot.end - slot.start) {
    throw new Error('The signature is too large for its place in the PDF.');
  }
  bytes.write(text, slot.start, 'latin1');
  return bytes;
}
