import { createHash } from 'node:crypto';

/** The signature is the file's first object, so nothing that a user typed can be mistaken for it. */
const SLOT =
  /^%PDF-1\.7\n%[^\n]{4}\n\d+ 0 obj\n<<\n\/Type \/Sig\n\/ByteRange (\[[\d ]+\] *)\n\/Contents </;

/** Where a sealed PDF keeps its signature: the range that is signed, and the hex string that it leaves out. */
export interface Slot {
  rangeAt: number;
  range: string;
  /** The offsets of "<" and of the byte after ">". */
  start: number;
  end: number;
}

export function findSlot(pdf: Buffer): Slot | undefined {
  const found = SLOT.exec(pdf.toString('latin1', 0, 256));
  if (!found?.[1]) {
    return undefined;
  }
  const [whole, range] = found;
  const start = whole.length - 1;
  const end = pdf.indexOf('>', start) + 1;
  return { rangeAt: whole.indexOf(range), range, start, end };
}

/** The ByteRange that covers all of a file of this length. */
export const wholeRange = ({ start, end, range }: Slot, length: number) =>
  `[0 ${start} ${end} ${length - end}]`.padEnd(range.length);

export const slotText = ({ start, end }: Slot, signature: Buffer) =>
  `<${signature.toString('hex').padEnd(end - start - 2, '0')}>`;

export const digestAround = (pdf: Buffer, { start, end }: Slot) =>
  createHash('sha256')
    .update(pdf.subarray(0, start))
    .update(pdf.subarray(end))
    .digest();
