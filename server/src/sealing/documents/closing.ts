import {
  dotted,
  grouped,
  looseName,
  memberName,
  memberType,
  sealedFilesText,
  spacedHash,
  type Company,
  type RecordReader,
} from '@site-records/domain';
import {
  mono,
  quiet,
  strong,
  type MaybeBlock,
  type Paragraph,
} from '../../pdf/document';
import { timeWithOffset } from '../../pdf/wording';
import { restoreInWords, restoreSince } from '../../pdf/signature/restores';
import type { Signer } from '../sealable';
import { serverNotice } from './serverNotice';
import { clockNotice, impossibleTimes } from './timeNotices';
import type {
  Account,
  SealedFile,
  SealedRecord,
  SignedRecord,
} from '../../pdf/signature/sealedRecord';
import { RECORD_FILE } from '../../pdf/signature/sealedRecord';

/** The member who sent a record's signature. */
export async function accountOf(
  reader: RecordReader,
  { signedBy, createdBy }: SignedRecord,
): Promise<Account> {
  const id = signedBy ?? createdBy;
  const member = await reader.get(memberType, id);
  return {
    id,
    name: member ? memberName(member) : id,
    email: member?.email ?? '',
  };
}

export const accountLine = ({ name, email }: Account): Paragraph => [
  'Sent from the account of ',
  name,
  email && ', ',
  email,
];

/** Whoever types a name that is not their account's has both printed. */
export function ownSigner(
  record: SignedRecord,
  company: Company,
  account?: Account,
): Signer {
  const name = record.signerName ?? '';
  const other = account && looseName(account.name) !== looseName(name);
  return {
    role: 'Signed by',
    name,
    signedAt: record.signedAt ?? record.createdAt,
    signatureImageId: record.signatureImageId,
    details: [
      other && [
        quiet('Name as typed. '),
        strong('Account: '),
        strong(account.name),
      ],
      company.name,
      account && !other && 'From their own account',
    ],
  };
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
        `${signer.byServerClock ? 'Server' : 'Device'} time: ${timeWithOffset(signer.signedAt, timeZone)}`,
      ],
    })),
  },
  clockNotice(record),
  impossibleTimes(
    record,
    signers.filter(one => !one.byServerClock),
    timeZone,
  ),
];

export const missingNotices = (
  files: readonly SealedFile[],
  timeZone: string,
) =>
  [...grouped(files, file => file.missing)].map(
    ([missing, some]) =>
      missing &&
      serverNotice('fail', `${sealedFilesText(some)} declared missing`, [
        [
          'By ',
          missing.declaredBy,
          `, ${timeWithOffset(missing.declaredAt, timeZone)}: `,
          missing.reason,
        ],
      ]),
  );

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
  const { record, seal, project, account } = sealed;
  const time = (instant: string) => timeWithOffset(instant, project.timeZone);
  const hash = (label: string, hex: string) => [
    quiet(`${label} `),
    mono(spacedHash(hex)),
  ];
  return [
    reissueNotice(sealed),
    {
      kind: 'panel',
      link: proof.link,
      small: true,
      lines: [
        strong('Sealed. A change to this file breaks its digital signature.'),
        account && accountLine(account),
        dotted(
          record.receivedAt &&
            `Received by the server: ${time(record.receivedAt)}`,
          record.device && `Device: ${record.device}`,
        ),
        `Seal ${seal.number} in this project, series ${
          seal.epoch
        }, made ${time(seal.sealedAt)}`,
        [quiet('Seal id: '), mono(seal.id)],
        hash(
          `SHA-256 of the attached file ${RECORD_FILE}:`,
          proof.recordSha256,
        ),
        !!seal.previousSha256 &&
          hash(
            `SHA-256 of the PDF of seal ${seal.number - 1}:`,
            seal.previousSha256,
          ),
        hash('Fingerprint of the sealing certificate:', proof.fingerprint),
      ],
    },
  ];
}
