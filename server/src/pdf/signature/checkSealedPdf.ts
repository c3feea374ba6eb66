import { inflateSync } from 'node:zlib';
import { canonicalJson, MEGABYTE } from '@site-records/domain';
import { fingerprintOf } from './sealingKey';
import { RECORD_FILE, RECORD_FORMAT, type SealedRecord } from './sealedRecord';
import { sealFacts, type SealFact } from './sealFacts';
import { sha256Of } from '../../storage/sha256';
import { checkSignature } from './checkSignature';

/** "Intact" says nothing of who sealed it: for that, compare `fingerprint` with one that you trust. */
export type SealCheck =
  | { intact: false; problem: string }
  | {
      intact: true;
      fingerprint: string;
      /** Of the whole PDF, as the next seal names it. */
      sha256: string;
      recordSha256: string;
      sealed: SealedRecord;
      facts: SealFact[];
    };

const ATTACHMENT = '\n<<\n/Type /EmbeddedFile\n';
const LARGEST_RECORD = 256 * MEGABYTE;

/** The file is as the sealer wrote it, so its one attachment is where pdfkit puts it. */
function attachedRecord(pdf: Buffer) {
  const at = pdf.lastIndexOf(ATTACHMENT);
  const stream = pdf.indexOf('\nstream\n', at) + '\nstream\n'.length;
  const json = inflateSync(pdf.subarray(stream), {
    maxOutputLength: LARGEST_RECORD,
  }).toString();
  const sealed = JSON.parse(json) as SealedRecord;
  const sound =
    sealed.format === RECORD_FORMAT &&
    sealed.record.locked &&
    canonicalJson(sealed) === json;
  if (!sound) {
    throw new Error('Not a sealed record.');
  }
  return { sealed, recordSha256: sha256Of(json), facts: sealFacts(sealed) };
}

/** Checks the signature, that it covers the whole file, and the attached record. It needs nothing but the bytes. */
export function checkSealedPdf(bytes: Uint8Array): SealCheck {
  const pdf = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const signed = checkSignature(pdf);
  if ('problem' in signed) {
    return { intact: false, ...signed };
  }
  try {
    return {
      intact: true,
      fingerprint: fingerprintOf(signed.certificate),
      sha256: sha256Of(pdf),
      ...attachedRecord(pdf),
    };
  } catch {
    const problem = `Its attached ${RECORD_FILE} is missing or is not a signed record.`;
    return { intact: false, problem };
  }
}
