import {
  looseName,
  memberName,
  memberType,
  nameOfMember,
  resultChanges,
  resultsByItem,
  submissionsAsSigned,
  type ChecklistItem,
  type ItemResult,
  type ItpStageResult,
  type RecordReader,
  type Stage,
} from '@site-records/domain';
import { quiet, strong, type MaybeBlock } from '../../pdf/document';
import { timeWithOffset } from '../../pdf/wording';
import { serverNotice } from '../../sealing/documents/serverNotice';
import type { Signer } from '../../sealing/sealable';

/** Each value of a stage that differs between two sets of its results. */
export function changesBetween(
  items: readonly ChecklistItem[],
  was: readonly ItemResult[],
  now: readonly ItemResult[],
) {
  const [from, to] = [resultsByItem(was), resultsByItem(now)];
  return items.flatMap((item, index) =>
    resultChanges(item, from.get(item.id), to.get(item.id)).map(change => ({
      place: index + 1,
      item: item.text,
      ...change,
    })),
  );
}

type Changes = ReturnType<typeof changesBetween>;

/** Old beside new, under the two headings given. */
export const changesTable = (
  changes: Changes,
  prefix: string,
  [was, now]: [string, string],
): MaybeBlock => ({
  kind: 'table',
  columns: [
    { label: 'No.', width: 40 },
    { label: 'Item', width: 183 },
    { label: was, width: 150 },
    { label: now, width: 150 },
  ],
  rows: changes.map(one => [
    [one.place > 0 && `${prefix}${one.place}`],
    [strong(one.item), quiet(one.label)],
    [one.was || quiet('Blank')],
    [one.now ? strong(one.now) : quiet('Blank')],
  ]),
});

/** The subcontractor's part in a signed stage. */
export async function readVerification(
  reader: RecordReader,
  stage: Stage,
  signed: ItpStageResult,
) {
  const { verified, unseen } = submissionsAsSigned(signed);
  const account = verified && (await reader.get(memberType, verified.by));
  const returns = [];
  for (const { by, at, signerName, returned } of signed.submissions ?? []) {
    if (returned) {
      returns.push({
        ...returned,
        by: await nameOfMember(reader, returned.by),
        submitted: { at, signerName, by: await nameOfMember(reader, by) },
      });
    }
  }
  return {
    account: account && { name: memberName(account), email: account.email },
    changes: verified
      ? changesBetween(stage.items, verified.results, signed.results)
      : [],
    returns,
    unseenFrom: unseen && (await nameOfMember(reader, unseen.by)),
  };
}

type Verification = Awaited<ReturnType<typeof readVerification>>;

/** The box of the subcontractor whose check was verified. */
export function checkers(
  signed: ItpStageResult,
  { account }: Verification,
): Signer[] {
  const { verified } = submissionsAsSigned(signed);
  if (!verified || !account) {
    return [];
  }
  const { signerName: name, at: signedAt, signatureImageId } = verified;
  const details = [
    looseName(name) === looseName(account.name)
      ? ['From their own account, ', account.email]
      : ['From the account of ', account.name, ', ', account.email],
  ];
  const role = 'Checked by the subcontractor';
  return [{ role, name, signedAt, signatureImageId, details }];
}

export const unseenSubmissionNotice = ({ unseenFrom }: Verification) =>
  serverNotice(
    'hold',
    'A subcontractor’s check had arrived that the signer did not see.',
    [!!unseenFrom && ['Submitted by ', unseenFrom]],
  );

export const verificationBlocks = (
  { changes, returns }: Verification,
  prefix: string,
  timeZone: string,
): MaybeBlock[] => [
  {
    kind: 'heading',
    text: 'Where the verifier differs from the subcontractor',
  },
  changesTable(changes, prefix, ['Subcontractor', 'As signed']),
  { kind: 'heading', text: 'Returned to the subcontractor' },
  {
    kind: 'table',
    columns: [
      { label: 'Submitted', width: 160 },
      { label: 'Returned', width: 160 },
      { label: 'Reason', width: 203 },
    ],
    rows: returns.map(({ submitted, by, at, reason }) => [
      [
        submitted.signerName,
        submitted.by !== submitted.signerName && submitted.by,
        quiet(timeWithOffset(submitted.at, timeZone)),
      ],
      [by, quiet(timeWithOffset(at, timeZone))],
      [reason],
    ]),
  },
];
