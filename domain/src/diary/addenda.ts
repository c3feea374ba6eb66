import { counted, dotted, sameValue } from '../records';
import { siteClock, siteDateTime } from '../time';
import type { DiaryLine } from './line';
import type { DiarySignoff } from './signoff';

/** A day's lines, as they stand or as somebody signed them. */
export type DayLines = Pick<DiarySignoff, 'facts' | 'entries'>;

export const linesOf = ({ facts, entries }: DayLines) => [...facts, ...entries];

/** The last version of each line that any of these holds. An addendum quotes even those that have gone. */
export const everyLineOf = (versions: readonly DayLines[]) => [
  ...new Map(versions.flatMap(linesOf).map(line => [line.key, line])).values(),
];

const ADDENDUM_WORDS = {
  added: 'Added',
  changed: 'Changed',
  removed: 'Removed',
};

export interface Addendum {
  change: keyof typeof ADDENDUM_WORDS;
  /** As it stands; as it was signed, where it has been removed. */
  line: DiaryLine;
  /** As it was signed, where it has changed. */
  was: DiaryLine | null;
  /** When the change was made. Null where its record does not keep that. */
  at: string | null;
  byName: string;
  /** When the sign-off that it adds to was made. */
  after: string;
}

/** Names are left out, so that renaming a member changes no day. */
const contentOf = ({ at, title, detail, photoIds }: DiaryLine) => [
  at,
  title,
  detail,
  [...photoIds].sort(),
];

export const saysTheSame = (a: DiaryLine, b: DiaryLine) =>
  sameValue(contentOf(a), contentOf(b));

export const bySigning = (a: DiarySignoff, b: DiarySignoff) =>
  `${a.signedAt}${a.id}` < `${b.signedAt}${b.id}` ? -1 : 1;

/** The sign-offs that no other follows: more than one where people signed apart. */
function latestOf(signoffs: readonly DiarySignoff[]) {
  const followed = new Set(signoffs.flatMap(signoff => signoff.follows));
  return signoffs.filter(({ id }) => !followed.has(id)).sort(bySigning);
}

/** When, and by whom, a line came to differ from what was signed at `after`. */
function lastWritten(
  line: DiaryLine,
  was: DiaryLine | undefined,
  after: string,
) {
  const entered = { at: line.enteredAt ?? line.at, byName: line.byName };
  const corrected = { at: line.changedAt, byName: line.changedByName };
  if (!was) {
    const movedHere =
      (entered.at ?? '') < after && (corrected.at ?? '') > after;
    return movedHere ? corrected : entered;
  }
  if (line.changedAt !== was.changedAt) {
    return corrected;
  }
  return line.enteredAt === was.enteredAt ? { at: null, byName: '' } : entered;
}

/** What differs, by key and content, from what was last signed. */
export function addendaOf(
  day: DayLines,
  signoffs: readonly DiarySignoff[],
): Addendum[] {
  const latest = latestOf(signoffs);
  const after = latest[latest.length - 1]?.signedAt;
  if (!after) {
    return [];
  }
  const signed = new Map<string, DiaryLine[]>();
  for (const line of latest.flatMap(linesOf)) {
    signed.set(line.key, [line, ...(signed.get(line.key) ?? [])]);
  }
  const addenda: Addendum[] = [];
  for (const line of linesOf(day)) {
    const versions = signed.get(line.key) ?? [];
    signed.delete(line.key);
    if (!versions.some(version => saysTheSame(version, line))) {
      const [was] = versions;
      addenda.push({
        change: was ? 'changed' : 'added',
        line,
        was: was ?? null,
        ...lastWritten(line, was, after),
        after,
      });
    }
  }
  for (const line of [...signed.values()].flatMap(all => all.slice(0, 1))) {
    addenda.push({
      change: 'removed',
      line,
      was: null,
      at: null,
      byName: '',
      after,
    });
  }
  return addenda;
}

/** What one sign-off adds to those that it follows. */
export function addendaSignedBy(
  signoff: DiarySignoff,
  all: readonly DiarySignoff[],
): Addendum[] {
  const followed = all.filter(({ id }) => signoff.follows.includes(id));
  const removals = new Map(signoff.removals.map(one => [one.key, one]));
  return addendaOf(signoff, followed).map(addendum => {
    const { at, byName } = removals.get(addendum.line.key) ?? addendum;
    return { ...addendum, at, byName };
  });
}

/** "Added 7 Jan 2027, 9:14 am by Sample Admin" */
export function addendumDate(
  { change, at, byName, after }: Addendum,
  timeZone: string,
): string {
  const [word, signed] = [
    ADDENDUM_WORDS[change],
    siteDateTime(after, timeZone),
  ];
  if (!at) {
    return `${word} after the sign-off of ${signed}`;
  }
  return dotted(
    `${word} ${siteDateTime(at, timeZone)}${byName && ` by ${byName}`}`,
    at < after && `not yet synced at the sign-off of ${signed}`,
  );
}

/** The parts of a changed line that differ, as they were signed: "Was: Rain · 4 mm". Empty for any other addendum. */
export function wasText({ line, was }: Addendum, timeZone: string): string {
  if (!was) {
    return '';
  }
  return `Was: ${dotted(
    was.title !== line.title && was.title,
    was.at !== line.at && was.at && siteClock(was.at, timeZone),
    was.detail !== line.detail && (was.detail || 'no detail'),
    !sameValue(was.photoIds, line.photoIds) &&
      counted(was.photoIds.length, 'photo'),
  )}`;
}
