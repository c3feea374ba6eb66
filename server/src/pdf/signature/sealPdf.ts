import { sign } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { reserveSignature } from '../unpublished';
import type { Identity } from './sealingKey';
import { RECORD_FILE } from './sealedRecord';
import { bytesToSign, container } from './container';
import {
  digestAround,
  findSlot,
  slotText,
  wholeRange,
  type Slot,
} from './slot';

interface Seal {
  recordJson: string;
  sealedAt: string;
  identity: Identity;
}

/** Besides its certificates, with room for an 8,192-bit key. */
const CONTAINER_BYTES = 4096;

/** Must come before anything else is written. */
export function makeRoomToSign(
  pdf: PDFKit.PDFDocument,
  { chain }: Identity,
  at: Date,
): void {
  const size = chain.reduce((sum, der) => sum + der.length, CONTAINER_BYTES);
  reserveSignature(pdf, size, at);
}

/** `head` is the file's first bytes. Writes into it the range that covers a file of this length. */
export function coverWhole(head: Buffer, length: number): Slot {
  const slot = findSlot(head);
  if (!slot) {
    throw new Error('The signature is not the first object of the PDF.');
  }
  head.write(wholeRange(slot, length), slot.rangeAt, 'latin1');
  return slot;
}

export function fillSlot(
  head: Buffer,
  slot: Slot,
  digest: Buffer,
  { chain, key }: Identity,
): void {
  const signature = sign('sha256', bytesToSign(chain, digest), key);
  const text = slotText(slot, container(chain, digest, signature));
  if (text.length > slot.end - slot.start) {
    throw new Error('The signature is too large for its place in the PDF.');
  }
  head.write(text, slot.start, 'latin1');
}

/** Ends a PDF that is still empty: has `draw` fill it, attaches the record, and signs the whole file. */
export async function sealPdf(
  pdf: PDFKit.PDFDocument,
  seal: Seal,
  draw: () => void,
): Promise<Buffer> {
  makeRoomToSign(pdf, seal.identity, new Date(seal.sealedAt));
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
  const slot = coverWhole(bytes, bytes.length);
  fillSlot(bytes, slot, digestAround(bytes, slot), seal.identity);
  return bytes;
}
