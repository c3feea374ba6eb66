import { counted, dotted, spacedHash } from '@site-records/domain';
import { timeWithOffset } from '../wording';
import { restoreInWords } from './restores';
import type { SealedRecord } from './sealedRecord';

export type SealFact = [label: string, value: string];

/** Who signed what and when, as `verify` and the public page tell it. The PDF prints all of it too. */
export function sealFacts(sealed: SealedRecord): SealFact[] {
  const { seal, project, record, account, notices = [] } = sealed;
  const time = (instant: string) => timeWithOffset(instant, project.timeZone);
  const missing = sealed.files.filter(file => file.missing).length;
  const restore = sealed.restores.at(-1);
  const facts: (SealFact | false)[] = [
    ['Record', sealed.title],
    ['Project', dotted(project.name, sealed.company.name)],
    ...sealed.signers.map(({ role, name, signedAt }): SealFact => [
      role,
      `${name}, ${time(signedAt)}`,
    ]),
    !!account && ['Sent from the account of', account.name],
    notices.length > 0 && [
      'Notices',
      `The server printed ${counted(notices.length, 'notice')} on this record. Read the PDF.`,
    ],
    !!record.receivedAt && ['Received by the server', time(record.receivedAt)],
    ['Sealed', time(seal.sealedAt)],
    ['Seal', `${seal.number} in this project, series ${seal.epoch}`],
    seal.reissued && ['Reissue', 'The backup held no PDF of this record.'],
    !!restore &&
      (seal.reissued || seal.number === 1) && [
        'Restore',
        restoreInWords(restore, project.timeZone),
      ],
    missing > 0 && ['Files declared missing', String(missing)],
    !!seal.previousSha256 && [
      'SHA-256 of the PDF before',
      spacedHash(seal.previousSha256),
    ],
  ];
  return facts.filter(fact => !!fact);
}
