import { dotted, Field, field, plainString, type ValuesOf } from '../records';
import { siteClock, siteDate, siteDateTime } from '../time';

/** Put together from several fields, so it may be longer than any one. */
const words = (label: string) =>
  new Field({ ...field.note(label).is, schema: plainString.allow('') });

const code = (label: string) => field.data<string>(label, plainString.max(200));

/** One line of a day. A sign-off keeps these as they were shown, so none refers to another record. */
export const diaryLineFields = {
  /** The same on every device, and for good. */
  key: code('Key'),
  kind: code('Kind'),
  table: code('Table'),
  recordId: code('Record'),
  /** Null for what holds for the whole day, and for a note written on another day. */
  at: field.instant('Time').optional(),
  title: words('Title'),
  detail: words('Detail'),
  byName: words('By'),
  enteredAt: field.instant('Entered').optional(),
  changedAt: field.instant('Changed').optional(),
  changedByName: words('Changed by'),
  photoIds: field.list(field.file('Photos', 'photo'), { max: 10_000 }),
};

export type DiaryLine = ValuesOf<typeof diaryLineFields>;

const placeOf = ({ at, enteredAt }: DiaryLine) => at ?? `~${enteredAt}`;

/** In time order, the untimed last. At one instant, keys in falling order put a stage before the ITP that it completes. */
export function byTime(a: DiaryLine, b: DiaryLine): number {
  const first = placeOf(a);
  const second = placeOf(b);
  return (first === second ? a.key > b.key : first < second) ? -1 : 1;
}

/** The clock alone on `date`, and otherwise with its own date. */
export const timeFrom = (date: string, instant: string, timeZone: string) =>
  siteDate(instant, timeZone) === date
    ? siteClock(instant, timeZone)
    : siteDateTime(instant, timeZone);

/** Filling in a form takes a while, and that is not entering it late. */
const PROMPT_MS = 30 * 60_000;

/** Says so where an entry was written down at another time than it happened, or was changed since. */
export function provenance(
  { at, enteredAt, changedAt, changedByName }: DiaryLine,
  date: string,
  timeZone: string,
): string {
  const apart =
    enteredAt !== null &&
    (at === null ||
      Math.abs(Date.parse(enteredAt) - Date.parse(at)) > PROMPT_MS);
  return dotted(
    apart && `Entered ${timeFrom(date, enteredAt, timeZone)}`,
    changedAt &&
      `Changed ${timeFrom(date, changedAt, timeZone)} by ${changedByName}`,
  );
}
