import {
  sealType,
  spacedHash,
  type DiarySignoff,
  type RecordReader,
} from '@site-records/domain';
import { mono, quiet, strong, type Paragraph } from '../../pdf/document';
import { timeWithOffset } from '../../pdf/wording';
import { accountLine, accountOf } from '../../sealing/documents/closing';
import type { DocumentSource } from '../../sealing/sealable';

export const signedText = (
  { signerName, signedAt, createdAt }: DiarySignoff,
  timeZone: string,
) => `${signerName}, ${timeWithOffset(signedAt ?? createdAt, timeZone)}`;

export const signersAccount = async (
  signoff: DiarySignoff,
  reader: RecordReader,
) => accountLine(await accountOf(reader, signoff));

/** Who sent a sign-off, when it reached the server, and which sealed PDF a report can be checked against. */
export async function sealLines(
  signoff: DiarySignoff,
  { reader, project }: DocumentSource,
): Promise<Paragraph[]> {
  const { id, pdfId, receivedAt } = signoff;
  const seals = await reader.list(sealType, { by: { recordId: id } });
  const seal = seals.find(one => one.pdfId === pdfId);
  return [
    await signersAccount(signoff, reader),
    receivedAt &&
      quiet(
        `Received by the server: ${timeWithOffset(receivedAt, project.timeZone)}`,
      ),
    quiet(
      seal
        ? `Seal ${seal.number}, series ${seal.epoch}. SHA-256 of its PDF:`
        : 'Not sealed yet: its signature or photos are still to upload.',
    ),
    seal && mono(spacedHash(seal.sha256)),
  ];
}

/** "Signed off by NAME, TIME" */
export const signedLine = (
  signoff: DiarySignoff,
  timeZone: string,
): Paragraph => [
  strong(signoff.follows.length > 0 ? 'Addendum signed by ' : 'Signed off by '),
  signedText(signoff, timeZone),
];
