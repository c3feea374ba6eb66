import {
  defineRecord,
  field,
  notInDiary,
  randomCode,
  STAFF,
  stringThat,
  type RecordOf,
} from '../records';
import { bareCode } from './siteCode';

const CODE_LENGTH = 8;

export const newPassCode = () => randomCode(CODE_LENGTH);

/** "ABCD-EFGH": how a pass's code is shown, and what its QR code holds. */
export const shownPassCode = (code: string) =>
  `${code.slice(0, CODE_LENGTH / 2)}-${code.slice(CODE_LENGTH / 2)}`;

/** The code in what was scanned or typed, whatever its case, spaces and dashes. */
export function readPassCode(text: string): string | undefined {
  const code = bareCode(text);
  return code.length === CODE_LENGTH && /^[A-Z\d]+$/.test(code)
    ? code
    : undefined;
}

/** What a worker says of themselves. */
export const workerFields = {
  personName: field.text('Full name'),
  company: field.note('Company', { long: false }),
  phone: field.note('Phone', { long: false }).optional(),
};

const fields = {
  projectId: field.project(),
  code: field
    .data<string>(
      'Pass code',
      stringThat(
        code => readPassCode(code) === code,
        `must be ${CODE_LENGTH} capital letters or digits`,
      ),
    )
    .fixed()
    .secret(),
  ...workerFields,
  inductionId: field.ref('Induction', 'induction'),
  wordingId: field.ref('Wording signed', 'inductionWording'),
  inductedAt: field.instant('Inducted'),
  signatureImageId: field.file('Signature', 'signature'),
};

/** A worker's latest induction on one site. Taking it again keeps the code. */
export type InductionPass = RecordOf<typeof fields>;

export const inductionPassType = defineRecord(fields, {
  table: 'inductionPass',
  noun: 'induction pass',
  title: pass => pass.personName,
  writers: STAFF,
  grants: { visitor: { creates: true, changes: () => true } },
  indexes: { code: pass => pass.code },
  diary: notInDiary,
});
