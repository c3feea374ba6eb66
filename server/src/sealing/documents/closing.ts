import {
  counted,
  dotted,
  grouped,
  LIMITS,
  spacedHash,
  type Company,
} from '@site-records/domain';
import { mono, quiet, strong, type MaybeBlock } from '../../pdf/document';
import { timeWithOffset } from '../../pdf/wording';
import { restoreInWords, restoreSince } from '../../pdf/signature/restores';
import type { Signer } from '../sealable';
import type {
  SealedRecord,
  SignedRecord,
} from '../../pdf/signature/sealedRecord';
import { RECORD_FILE } from '../../pdf/signature/sealedRecord';

export const signersOf = (
  record: SignedRecord,
  company: Company,
  others: Signer[] = [],
): Signer[] => [
  {
    role: 'Signed by',
    name: record.signerName ?? '',
    signedAt: record.signedAt ?? record.createdAt,
    signatureImageId: record.signatureImageId,
    details: [company.name],
  },
  ...others,
];

function clockNotice({ clockSkewMs }: SignedRecord): MaybeBlock {
  const size = Math.abs(clockSkewMs ?? 0);
  const minutes = Math.round(size / 60_000);
  const parts = [
    [Math.floor(minutes / 1440), 'day'],
    [Math.floor(minutes / 60) % 24, 'hour'],
    [minutes % 60, 'minute'],
  ] as const;
  const amount = parts
    .flatMap(([count, unit]) => (count > 0 ? [counted(count, unit)] : []))
    .join(' ');
  const way = (clockSkewMs ?? 0) > 0 ? 'ahead of' : 'behind';
  return (
    size > LIMITS.clockSkewMs && {
      kind: 'notice',
      tone: 'hold',
      lines: [
        strong(`The device’s clock was ${amount} ${way} the server’s.`),
        'Device times are printed as the device gave them.',
      ],
    }
  );
}

export const signatureBlocks = (
  record: SignedRecord,
  signers: Signer[],
  timeZone: string,
): MaybeBlock[] => [
  {
    kind: 'signatures',
    signatures: signers.map(signer => ({
      label: signer.role,
      fileId: signer.signatureImageId,
      lines: [
        strong(signer.name),
        ...(signer.details ?? []),
        `Device time: ${timeWithOffset(signer.signedAt, timeZone)}`,
      ],
    })),
  },
  clockNotice(record),
];

function missingNotices({ files, project }: SealedRecord): MaybeBlock[] {
  return [...grouped(files, file => file.missing)].map(
    ([missing, photos]) =>
      missing && {
        kind: 'notice',
        tone: 'fail',
        lines: [
          strong(`${counted(photos.length, 'photo')} declared missing`),
          [
            'By ',
            missing.declaredBy,
            `, ${timeWithOffset(missing.declaredAt, project.timeZone)}: `,
            missing.reason,
          ],
        ],
      },
  );
}

function reissueNotice({
  record,
  restores,
  project,
}: SealedRecord): MaybeBlock {
  const { timeZone } = project;
  const restore = restoreSince(record, restores);
  return (
    restore && {
      kind: 'notice',
      tone: 'hold',
      lines: [
        strong('Reissue'),
        `${restoreInWords(restore, timeZone)} That held no PDF of this record. Any that was sealed in between is still valid.`,
        record.firstReceivedAt &&
          `The signer’s device says that the server first received it on ${timeWithOffset(record.firstReceivedAt, timeZone)}.`,
      ],
    }
  );
}

interface Proof {
  recordSha256: string;
  fingerprint: string;
  /** The seal's public page. */
  link: string | undefined;
}

export function sealBlocks(sealed: SealedRecord, proof: Proof): MaybeBlock[] {
  const { record, seal, project } = sealed;
  const time = (instant: string) => timeWithOffset(instant, project.timeZone);
  const hash = (label: string, hex: string) => [
    quiet(label),
    mono(spacedHash(hex)),
  ];
  return [
    ...missingNotices(sealed),
    reissueNotice(sealed),
    {
      kind: 'panel',
      link: proof.link,
      lines: [
        strong('Sealed. A change to this file breaks its digital signature.'),
        dotted(
          record.receivedAt &&
            `Received by the server: ${time(record.receivedAt)}`,
          record.device && `Device: ${record.device}`,
        ),
        `Seal ${seal.number} in this project, series ${
          seal.epoch
        }, made ${time(seal.sealedAt)}`,
        [quiet('Seal id: '), mono(seal.id)],
        ...hash(
          `SHA-256 of the attached file ${RECORD_FILE}:`,
          proof.recordSha256,
        ),
        ...(seal.previousSha256
          ? hash(
              `SHA-256 of the PDF of seal ${seal.number - 1}:`,
              seal.previousSha256,
            )
          : []),
        ...hash('Fingerprint of the sealing certificate:', proof.fingerprint),
      ],
    },
  ];
}
