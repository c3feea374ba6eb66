import { diaryLineFields } from '../diary/line';
import { signoffTitle, type DiarySignoff } from '../diary/signoff';
import { signOffFields } from '../itp';
import {
  canonicalJson,
  defineRecord,
  derivedId,
  field,
  notInDiary,
  timeZoneSchema,
  type RecordOf,
} from '../records';
import { clientAddenda, clientDay, type Withheld } from './clientView';

const MANY = { max: 100_000 };

const line = (label: string) => field.group(label, diaryLineFields);

const fields = {
  projectId: field.project(),
  signoffId: field.ref('Sign-off', 'diarySignoff'),
  date: field.date('Date'),
  timeZone: field.data<string>('Time zone', timeZoneSchema).optional(),
  follows: field.list(field.ref('Follows', 'diarySignoff'), MANY),
  /** A first sign-off's copy has these, and an addendum's has only `addenda`. */
  facts: field.list(line('Facts'), MANY),
  entries: field.list(line('Entries'), MANY),
  addenda: field.list(
    field.group('Addenda', {
      change: field.choice('Change', {
        added: 'Added',
        changed: 'Changed',
        removed: 'Removed',
      }),
      line: line('Line'),
      was: line('Was').optional(),
      at: diaryLineFields.at,
      byName: diaryLineFields.byName,
      after: field.instant('After the sign-off of'),
    }),
    MANY,
  ),
  workforce: field.count('Workforce').optional(),
  ...signOffFields,
};

export type ClientCopy = RecordOf<typeof fields>;

/** What a client gets of one sign-off. It is a record of its own, so that the `record.json` in its PDF holds nothing else. */
export const clientCopyType = defineRecord(fields, {
  table: 'clientCopy',
  noun: 'client’s copy',
  title: copy => `${signoffTitle(copy)}, client’s copy`,
  writers: [],
  indexes: { signoffId: copy => copy.signoffId },
  isLocked: copy => copy.locked,
  diary: notInDiary,
});

/** Its id follows from what it says, so a later mark makes another copy, and the same copy is never sealed twice. */
export function clientCopyOf(
  signoff: DiarySignoff,
  earlier: readonly DiarySignoff[],
  withheld: Withheld,
  now: string,
): ClientCopy {
  const { facts, entries } = clientDay(signoff, withheld);
  const said =
    signoff.follows.length > 0
      ? {
          facts: [],
          entries: [],
          addenda: clientAddenda(signoff, earlier, withheld),
        }
      : { facts, entries, addenda: [] };
  const { signatureImageId } = signoff;
  return {
    id: derivedId(signoff.id, canonicalJson(said)),
    companyId: signoff.companyId,
    createdBy: signoff.createdBy,
    createdAt: now,
    projectId: signoff.projectId,
    signoffId: signoff.id,
    date: signoff.date,
    timeZone: signoff.timeZone ?? null,
    follows: signoff.follows,
    ...said,
    workforce: signoff.workforce,
    locked: true,
    signerName: signoff.signerName,
    signedAt: signoff.signedAt,
    signatureImageId: withheld.photoIds?.has(signatureImageId ?? '')
      ? null
      : signatureImageId,
    projectAsSigned: signoff.projectAsSigned,
    signedBy: signoff.signedBy,
    receivedAt: signoff.receivedAt,
    firstReceivedAt: signoff.firstReceivedAt,
    device: signoff.device,
    clockSkewMs: signoff.clockSkewMs,
    pdfId: null,
  };
}

export const saysNothing = ({ follows, addenda }: ClientCopy) =>
  follows.length > 0 && addenda.length === 0;
