import {
  counted,
  DEFECT_STATUSES,
  defectType,
  dotted,
  nameOfMember,
  readingText,
  resultsByItem,
  tallyResults,
  unseenFails,
  type ChecklistItem,
  type Defect,
  type DefectStatus,
  type ItemResult,
  type RecordReader,
  type RecordType,
} from '@site-records/domain';
import {
  warning,
  type MaybeBlock,
  type Paragraph,
  type Pill,
} from '../../pdf/document';
import type { SignedRecord } from '../../pdf/signature/sealedRecord';
import type { Moment } from '../sealable';
import { conflictsOn, keptApartNotice, readKeptApart } from './keptApart';
import { serverNotice } from './serverNotice';

export type SignedChecklist = SignedRecord & { results: ItemResult[] };

/** A defect raised on a checklist, in the order that the server heard of things. */
export interface LinkedDefect {
  id: string;
  itemId: string | null;
  title: string;
  /** When the PDF was sealed. */
  status: DefectStatus | 'withdrawn';
  /** When the server received the signature. Null if it was raised since. */
  statusAtReceipt: DefectStatus | null;
}

export function linkedDefect(defect: Defect): LinkedDefect {
  const { id, sourceItemId, title, status, statusAtReceipt = status } = defect;
  return {
    id,
    itemId: sourceItemId,
    title,
    status: defect.withdrawn ? 'withdrawn' : status,
    statusAtReceipt: statusAtReceipt === 'unraised' ? null : statusAtReceipt,
  };
}

/** A checklist's defects, oldest first. One that was withdrawn is among them only if it stood when the signature arrived. */
export async function readDefectsOn(
  reader: RecordReader,
  by: { sourceItpId: string } | { sourceWalkId: string },
) {
  const all = await reader.list(defectType, { by, withdrawn: 'also' });
  return all
    .filter(
      ({ withdrawn, statusAtReceipt = 'unraised' }) =>
        !withdrawn || statusAtReceipt !== 'unraised',
    )
    .sort((a, b) => a.createdAt.localeCompare(b.createdAt));
}

export function defectLine({ status, statusAtReceipt, title }: LinkedDefect) {
  const inWords = (one: LinkedDefect['status']) =>
    one === 'withdrawn' ? one : DEFECT_STATUSES[one].toLowerCase();
  const before = statusAtReceipt
    ? `${inWords(statusAtReceipt)} when the signature arrived, `
    : 'raised after the signature arrived, ';
  return [
    `Defect ${statusAtReceipt === status ? '' : before}${inWords(status)} when sealed: `,
    title,
  ];
}

/** The Fails that the server holds on items that the signer did not fail. */
export async function readUnseenFails(
  reader: RecordReader,
  { id, results }: SignedChecklist,
) {
  const signed = resultsByItem(results);
  return Promise.all(
    unseenFails(await conflictsOn(reader, id))
      .filter(({ itemId }) => signed.get(itemId)?.outcome !== 'fail')
      .map(async ({ itemId, by, reading, note, photoIds }) => ({
        itemId,
        by: await nameOfMember(reader, by),
        reading,
        note,
        photoIds,
      })),
  );
}

/** All that the server holds on a signed stage or walk, and that its results do not show. */
export async function readHeldAgainst(
  reader: RecordReader,
  type: RecordType,
  signed: SignedChecklist,
  defects: readonly Defect[],
) {
  const fails = await readUnseenFails(reader, signed);
  const told = fails.map(({ itemId }) => itemId);
  return {
    unseenFails: fails,
    keptApart: await readKeptApart(reader, type, signed, told),
    defects: defects.map(linkedDefect),
  };
}

export type HeldAgainst = Awaited<ReturnType<typeof readHeldAgainst>>;

/** What goes under one item's own note. */
export const remarksOn = (held: HeldAgainst, itemId: string): Paragraph[] => [
  held.unseenFails.some(one => one.itemId === itemId) &&
    warning('The server holds a Fail on this item.'),
  ...held.defects.filter(one => one.itemId === itemId).map(defectLine),
];

export const WITH_DIFFERENCES: Pill = {
  pill: 'Signed, with differences',
  tone: 'hold',
};

/** The badge of what was `signed`, or one in its place where that would say too little. */
export function heldBadge(
  { unseenFails: fails, defects, keptApart }: HeldAgainst,
  results: readonly ItemResult[],
  signed: Pill,
): Pill {
  const signedFails = tallyResults(results).fail;
  if (fails.length > 0) {
    const all = counted(signedFails + fails.length, 'failed item');
    const unseen = signedFails > 0 ? `${all}, ${fails.length}` : all;
    return { pill: `${unseen} not seen by the signer`, tone: 'fail' };
  }
  const open = defects.filter(({ status, statusAtReceipt }) =>
    [status, statusAtReceipt ?? 'closed'].some(one => one !== 'closed'),
  );
  if (signedFails === 0 && open.length > 0) {
    return {
      pill: `Signed; see ${counted(open.length, 'defect')}`,
      tone: 'hold',
    };
  }
  return signed.tone === 'pass' && keptApart.length > 0
    ? WITH_DIFFERENCES
    : signed;
}

/** `prefix` goes before each item's number, as in the checklist. */
export function heldNotices(
  held: HeldAgainst,
  items: readonly ChecklistItem[],
  prefix = '',
): MaybeBlock[] {
  const failLines = items.flatMap((item, index) =>
    held.unseenFails
      .filter(({ itemId }) => itemId === item.id)
      .map(({ by, reading, note, photoIds }) => {
        const unit = item.measurement?.unit ?? '';
        const rest = dotted(
          reading !== null && `reading ${readingText(reading, unit)}`,
          photoIds.length > 0 && counted(photoIds.length, 'photo'),
          note,
        );
        return [
          `Item ${prefix}${index + 1}, `,
          item.text,
          ': Fail, recorded by ',
          by,
          rest && ' · ',
          rest,
        ];
      }),
  );
  const itemIds = new Set(items.map(item => item.id));
  return [
    serverNotice(
      'fail',
      `The server holds ${counted(failLines.length, 'Fail')} that the signer did not see.`,
      failLines,
    ),
    keptApartNotice(held.keptApart),
    serverNotice(
      'hold',
      'Defects were raised on this checklist as a whole.',
      held.defects
        .filter(one => !itemIds.has(one.itemId ?? ''))
        .map(defectLine),
    ),
  ];
}

/** The signer's own work on the checklist, which reached the server before their signature. */
export const signersOwnWork = (
  { results, signedBy, receivedAt }: SignedChecklist,
  defects: readonly Defect[],
): Moment[] => [
  ...results.flatMap(({ recordedBy, recordedAt: at }) =>
    // A change that gives no time of its own takes the server's.
    at && at !== receivedAt && recordedBy === signedBy
      ? [{ what: 'they recorded a result', at }]
      : [],
  ),
  ...defects
    .filter(one => one.createdBy === signedBy)
    .filter(one => one.statusAtReceipt !== 'unraised')
    .map(one => ({ what: 'they raised a defect', at: one.createdAt })),
];
