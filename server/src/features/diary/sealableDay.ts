import {
  addendaSignedBy,
  addendumDate,
  asBag,
  counted,
  diarySignoffType,
  dotted,
  findRecordType,
  formatDay,
  linesOf,
  nameOfMember,
  signoffTitle,
  siteInstant,
  siteOffset,
  type DiaryLine,
  type DiarySignoff,
  type RecordReader,
  type SiteDay,
} from '@site-records/domain';
import {
  quiet,
  warning,
  type Fact,
  type MaybeBlock,
  type Paragraph,
} from '../../pdf/document';
import { keptApartNotice } from '../../sealing/documents/keptApart';
import { serverNotice } from '../../sealing/documents/serverNotice';
import type { Moment, Sealable } from '../../sealing/sealable';
import { checkSignedDay, type DayCheck } from './checkSignedDay';
import {
  addendaBlocks,
  dayBlocks,
  entryRow,
  lineBlocks,
  type Page,
} from './dayBlocks';
import { readDay } from './readDays';
import { signedText, signersAccount } from './signatures';

export const longDay = (date: string) => formatDay(date, 'dddd D MMMM YYYY');

export function siteFact(address: string, { date, timeZone }: Page): Fact {
  const offsets = new Set(
    ['00:00', '23:59'].map(time =>
      siteOffset(siteInstant(date, time, timeZone), timeZone),
    ),
  );
  const times = quiet(`Times are UTC${[...offsets].join(', then ')}`);
  return { label: 'Site', lines: [address, times] };
}

/** Whose account signed the stage or walk of this line, where the name typed was another. */
async function otherAccount(line: DiaryLine, reader: RecordReader) {
  const type = findRecordType(line.table);
  const record = type?.isLocked && (await reader.get(type, line.recordId));
  const { signedBy } = asBag(record ?? {});
  const name = await nameOfMember(reader, signedBy as string | undefined);
  return name && name !== line.byName && quiet(`Account: ${name}`);
}

/** When, and by whom, each line that has left the day was removed, by its key. */
const removalsOn = ({ addenda, timeZone }: SiteDay) =>
  new Map(
    addenda
      .filter(({ change, at }) => change === 'removed' && at)
      .map(one => [one.line.key, addendumDate(one, timeZone)]),
  );

/** The server's remark on each signed line that needs one. */
async function marksOf(
  signoff: DiarySignoff,
  check: DayCheck,
  removals: ReadonlyMap<string, string>,
  reader: RecordReader,
) {
  const marks = new Map<DiaryLine, Paragraph[]>();
  for (const line of signoff.entries) {
    marks.set(line, [await otherAccount(line, reader)]);
  }
  for (const line of check.differing) {
    marks.set(line, [warning('The server’s record differs: see below.')]);
  }
  for (const line of check.unrecorded) {
    marks.set(line, [
      warning(
        removals.get(line.key) ?? 'The server holds no record for this line.',
      ),
    ]);
  }
  return marks;
}

/** Their photos are not under the seal, so they are only counted. */
const unseenBlocks = ({ unseen }: DayCheck, page: Page): MaybeBlock[] => [
  unseen.length > 0 && {
    kind: 'heading',
    text: 'Held by the server, and not seen by the signer',
  },
  ...lineBlocks(
    unseen.map(line => ({
      ...entryRow({ ...line, photoIds: [] }, page),
      remarks: [line.photoIds[0] && counted(line.photoIds.length, 'photo')],
    })),
    ['The server’s record', 'By'],
    page,
  ),
];

function differences(
  signoff: DiarySignoff,
  check: DayCheck,
  printed: ReadonlySet<DiaryLine>,
  removals: ReadonlyMap<string, string>,
  apart: readonly Paragraph[],
) {
  const lacking = check.unrecorded.filter(line => printed.has(line));
  const removed = lacking.filter(line => removals.has(line.key)).length;
  const unrecorded = lacking.length - removed;
  const totalsDiffer =
    signoff.follows.length === 0 &&
    (signoff.workforce !== check.workforce ||
      signoff.delayMinutes !== check.delayMinutes);
  return serverNotice(
    unrecorded > 0 ? 'fail' : 'hold',
    'What was signed differs from what the server held when it sealed this.',
    [
      unrecorded > 0 &&
        `It holds no record for ${counted(unrecorded, 'signed line')}, marked below.`,
      removed > 0 &&
        `It holds the removal of ${counted(removed, 'signed line')}, marked below.`,
      check.unseen.length > 0 &&
        `It holds ${counted(check.unseen.length, 'line')} that the signer did not see, listed before the signature.`,
      totalsDiffer && 'The totals are the server’s, from its own records.',
      ...apart,
    ],
  );
}

/** What the signer had before them, by the clocks of those who entered it. */
export const momentsBefore = (
  signoff: Pick<DiarySignoff, 'entries'>,
  earlier: readonly DiarySignoff[],
): Moment[] => [
  ...earlier.map(({ signedAt, createdAt }) => ({
    what: 'the sign-off that it adds to',
    at: signedAt ?? createdAt,
  })),
  ...signoff.entries.flatMap(({ enteredAt, at: happened }) => {
    const at = enteredAt ?? happened;
    return at ? [{ what: 'one of its entries was made', at }] : [];
  }),
];

const byReceipt = (a: DiarySignoff, b: DiarySignoff) =>
  a.follows.length - b.follows.length ||
  (`${a.receivedAt}${a.id}` < `${b.receivedAt}${b.id}` ? -1 : 1);

/** The day as it was signed, with the server's own totals, and its word on whatever its records do not bear out. */
export const sealableDay: Sealable<DiarySignoff> = {
  type: diarySignoffType,
  async describe(signoff, source) {
    const { reader, company, project } = source;
    const { id, date, follows } = signoff;
    const day = await readDay(date, source);
    const check = await checkSignedDay(signoff, day, reader);
    const { timeZone } = day;
    const removals = removalsOn(day);
    const marks = await marksOf(signoff, check, removals, reader);
    const page = { date, timeZone, marks };

    const others = day.signoffs.filter(one => one.id !== id).sort(byReceipt);
    const earlier = others.filter(one => follows.includes(one.id));
    const apart = others
      .filter(one => !earlier.includes(one) && !one.follows.includes(id))
      .map(one => ['It holds another sign-off: ', signedText(one, timeZone)]);
    const addenda = addendaSignedBy(signoff, earlier);
    const isAddendum = follows.length > 0;
    const printed = new Set(
      isAddendum ? addenda.map(({ line }) => line) : linesOf(signoff),
    );
    const notices = [
      differences(signoff, check, printed, removals, apart),
      keptApartNotice(check.keptApart),
    ];
    const where = siteFact(project.siteAddress, page);
    const addsTo = await Promise.all(
      earlier.map(async one => ({
        label: 'Adds to the sign-off by',
        lines: [signedText(one, timeZone), await signersAccount(one, reader)],
      })),
    );
    const kind = isAddendum ? 'Addendum' : 'Signed off';
    const keysOf = (lines: DiaryLine[]) => lines.map(line => line.key);
    return {
      context: {
        ...check,
        unrecorded: keysOf(check.unrecorded),
        differing: keysOf(check.differing),
        addenda,
      },
      follows: momentsBefore(signoff, earlier),
      document: {
        eyebrow: dotted(company.name, 'Site diary'),
        title: `${isAddendum ? 'Addendum to ' : ''}${longDay(date)}`,
        subtitle: project.name,
        badge: notices.some(Boolean)
          ? { pill: `${kind}, with differences`, tone: 'hold' }
          : { pill: kind, tone: 'pass' },
        footer: dotted(signoffTitle(signoff), project.name),
        blocks: [
          ...notices,
          ...(isAddendum
            ? [
                { kind: 'facts' as const, facts: [where, ...addsTo] },
                ...addendaBlocks(addenda, page),
              ]
            : dayBlocks(signoff, { ...page, totals: check }, where)),
          ...unseenBlocks(check, page),
        ],
      },
    };
  },
};
