import {
  fileType,
  nameOfMember,
  spacedHash,
  type Countersignature,
} from '@site-records/domain';
import {
  mono,
  quiet,
  strong,
  type MaybeBlock,
  type Paragraph,
  type Photo,
} from '../../pdf/document';
import { timeWithOffset } from '../../pdf/wording';
import type { DocumentSource, Signer } from '../../sealing/sealable';
import { linkWayText } from './releases/noticeBlocks';

const particulars = (one: Countersignature): Paragraph[] => [
  one.role === one.company ? one.company : [one.role, ', ', one.company],
  one.party !== one.role && ['Signing as ', one.party],
  !!one.registration && ['Registration ', one.registration],
];

/** How each outside party's name got onto a stage. A certificate is a member's attachment, and is never listed as a signature. */
export async function outsideParties(
  countersignatures: readonly Countersignature[],
  { reader, project }: DocumentSource,
) {
  const signers: Signer[] = [];
  const rows: Paragraph[][][] = [];
  const photos: Photo[] = [];
  for (const one of countersignatures) {
    const { name, signedAt, signatureImageId, certificateId } = one;
    const id = certificateId ?? signatureImageId ?? '';
    const file = await reader.get(fileType, id);
    const sender = await nameOfMember(reader, file?.createdBy);
    if (one.link) {
      signers.push({
        role: one.link.conditions
          ? 'Countersigned by link, with conditions'
          : 'Countersigned by link',
        ...{ name, signedAt, signatureImageId, byServerClock: true },
        details: [...particulars(one), await linkWayText(reader, one.link)],
      });
      continue;
    }
    if (!certificateId) {
      const device = !!sender && ['On the device of ', sender];
      signers.push({
        ...{ role: 'Countersigned in person by', name, signedAt },
        ...{ signatureImageId, details: [...particulars(one), device] },
      });
      continue;
    }
    rows.push([
      [strong(name), ...particulars(one)],
      [
        !!sender && ['Attached by ', sender],
        quiet(timeWithOffset(signedAt, project.timeZone)),
      ],
      [file && mono(spacedHash(file.sha256))],
    ]);
    if (!file || file.kind === 'photo') {
      photos.push({ fileId: id, caption: `Certificate from ${name}` });
    }
  }
  const columns = [
    { label: 'Said to be from', width: 170 },
    { label: 'How it got here', width: 160 },
    { label: 'SHA-256 of the certificate', width: 193 },
  ];
  const certificates: MaybeBlock[] = [
    { kind: 'heading', text: 'Certificates attached in place of a signature' },
    { kind: 'table', columns, rows },
    { kind: 'photos', photos },
  ];
  return { signers, certificates };
}
