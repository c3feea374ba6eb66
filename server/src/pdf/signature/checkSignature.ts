import { verify, X509Certificate } from 'node:crypto';
import { bytesToSign, container, openContainer } from './container';
import { digestAround, findSlot, slotText, wholeRange } from './slot';

const ALTERED = 'It was changed after it was sealed.';

/** The certificate whose signature covers every byte of the file, or what is wrong. */
export function checkSignature(
  pdf: Buffer,
): { certificate: X509Certificate } | { problem: string } {
  const slot = findSlot(pdf);
  if (!slot) {
    return {
      problem:
        'It has no Site Records seal: it is another kind of file, or another program has saved it again.',
    };
  }
  if (slot.range !== wholeRange(slot, pdf.length)) {
    return {
      problem:
        'The signature does not cover the whole file: something was added or cut off after sealing.',
    };
  }
  try {
    const text = pdf.toString('latin1', slot.start, slot.end);
    const { chain, signature } = openContainer(
      Buffer.from(text.slice(1, -1), 'hex'),
    );
    const certificate = new X509Certificate(chain[0]);
    const digest = digestAround(pdf, slot);
    // No signature covers its own container, so that is built again and compared.
    const intact =
      text === slotText(slot, container(chain, digest, signature)) &&
      verify(
        'sha256',
        bytesToSign(chain, digest),
        certificate.publicKey,
        signature,
      );
    return intact ? { certificate } : { problem: ALTERED };
  } catch {
    return { problem: ALTERED };
  }
}
