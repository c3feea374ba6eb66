import { addendaSignedBy, type Addendum } from '../diary/addenda';
import type { DiaryLine } from '../diary/line';
import type { DiarySignoff } from '../diary/signoff';
import { entryKey } from '../records';
import { markedBy, subjectOf } from './internalMark';

type Share = 'whole' | 'words' | 'title';

/** All that may go to a client, by kind of line. A kind that is not here stays out. */
const MAY_GO: ReadonlyMap<string, Share> = new Map(
  Object.entries<Share>({
    weather: 'words',
    noWork: 'words',
    headcount: 'words',
    // Counts by firm. The entries for sign-ins and inductions name people.
    register: 'words',
    crew: 'words',
    work: 'words',
    plant: 'words',
    note: 'words',
    photos: 'whole',
    delivery: 'whole',
    delay: 'whole',
    instruction: 'whole',
    rfi: 'words',
    drawingRevised: 'words',
    stageSigned: 'whole',
    itpCompleted: 'words',
    itpAttachment: 'whole',
    releaseAsked: 'words',
    released: 'words',
    releaseRefused: 'words',
    conditionClosed: 'whole',
    testResult: 'whole',
    testFailed: 'whole',
    ncrRaised: 'whole',
    ncrDecided: 'words',
    ncrClosed: 'whole',
    defectRaised: 'whole',
    defectPhotos: 'whole',
    defectReady: 'whole',
    defectClosed: 'whole',
    defectReopened: 'whole',
    observation: 'whole',
    permit: 'words',
    swmsIssued: 'words',
    walkSigned: 'words',
    // A form's photo may be of a licence.
    formFilled: 'words',
    incident: 'title',
  }),
);

/** The day's totals follow from these, so hiding one would hide nothing. */
const ALWAYS_GO = ['weather', 'noWork', 'headcount', 'register'];

/** Whether a line goes to the client unless it is marked. */
export const isMarkable = ({ kind }: Pick<DiaryLine, 'kind'>) =>
  MAY_GO.has(kind) && !ALWAYS_GO.includes(kind);

/** What is kept from a client, besides the kinds that never go. */
export interface Withheld {
  /** Marked internal: see `subjectOf`. */
  subjects: ReadonlySet<string>;
  /** Whichever entry shows them. */
  photoIds?: ReadonlySet<string>;
  removePhones?(text: string): string;
}

export const isInternal = (line: DiaryLine, subjects: ReadonlySet<string>) =>
  subjects.has(subjectOf(markedBy(line)));

/** A key may be made of typed words, so the client gets one that stands for it. */
export const clientKey = ({ key }: Pick<DiaryLine, 'key'>) => entryKey(key);

/** The lines as a client gets them. Each is built part by part, so a part that lines gain later stays out too. */
export function clientLines(
  lines: readonly DiaryLine[],
  { subjects, photoIds, removePhones = text => text }: Withheld,
): DiaryLine[] {
  return lines.flatMap(line => {
    const share = MAY_GO.get(line.kind);
    if (!share || isInternal(line, subjects)) {
      return [];
    }
    const told = share !== 'title';
    return {
      key: clientKey(line),
      kind: line.kind,
      table: line.table,
      recordId: line.recordId,
      at: line.at,
      title: removePhones(line.title),
      detail: told ? removePhones(line.detail) : '',
      byName: told ? removePhones(line.byName) : '',
      enteredAt: told ? line.enteredAt : null,
      changedAt: told ? line.changedAt : null,
      changedByName: told ? line.changedByName : '',
      photoIds:
        share === 'whole' ? line.photoIds.filter(id => !photoIds?.has(id)) : [],
    };
  });
}

type Signed = Pick<DiarySignoff, 'facts' | 'entries' | 'internal'>;

/** What was internal when a day was signed stays out of that sign-off's copy for good. */
export function clientDay<Day extends Signed>(
  day: Day,
  withheld: Withheld,
  ...more: readonly string[]
): Day {
  const subjects = new Set([
    ...withheld.subjects,
    ...(day.internal ?? []),
    ...more,
  ]);
  const photoIds = new Set([
    ...(withheld.photoIds ?? []),
    ...day.entries.flatMap(line =>
      isInternal(line, subjects) ? line.photoIds : [],
    ),
  ]);
  const all = { ...withheld, subjects, photoIds };
  return {
    ...day,
    facts: clientLines(day.facts, all),
    entries: clientLines(day.entries, all),
  };
}

/** What an addendum changes in the client's copies. Made from those copies, so that no "Was" quotes what they left out. */
export function clientAddenda(
  signoff: DiarySignoff,
  earlier: readonly DiarySignoff[],
  withheld: Withheld,
): Addendum[] {
  const removals = signoff.removals.map(one => ({
    ...one,
    key: clientKey(one),
  }));
  return addendaSignedBy(
    { ...clientDay(signoff, withheld), removals },
    earlier.map(one => clientDay(one, withheld, ...(signoff.internal ?? []))),
  );
}
