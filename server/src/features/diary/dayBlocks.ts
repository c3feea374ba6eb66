import {
  addendumDate,
  dotted,
  hoursText,
  peopleText,
  provenance,
  siteAttendanceType,
  siteClock,
  wasText,
  type Addendum,
  type DayLines,
  type DiaryLine,
} from '@site-records/domain';
import {
  quiet,
  strong,
  warning,
  type Fact,
  type MaybeBlock,
  type Paragraph,
  type Photo,
} from '../../pdf/document';
import { photoNumbers } from '../../sealing/documents/checklist';

/** The day that is being printed. */
export interface Page {
  date: string;
  timeZone: string;
  /** The server's remarks on lines that a device sent. */
  marks?: ReadonlyMap<DiaryLine, Paragraph[]>;
  /** The server's own, to print in place of those that a device sent. */
  totals?: Totals;
}

interface Totals {
  workforce: number | null;
  delayMinutes: number;
}

/** A day as it stands, or as it was signed. */
export type PrintedDay = DayLines & Totals;

const marksOn = (line: DiaryLine | undefined, { marks }: Partial<Page>) =>
  (line && marks?.get(line)) ?? [];

const CAPTION_CHARACTERS = 60;

/** The table above the photos has the whole text. */
function captionOf({ kind, title, detail }: DiaryLine): string {
  const letters = [...((kind === 'photos' && detail) || title)];
  const shown = letters.slice(0, CAPTION_CHARACTERS).join('');
  return letters.length > CAPTION_CHARACTERS ? `${shown}…` : shown;
}

const clockOf = ({ at }: DiaryLine, { timeZone }: Page) =>
  at ? siteClock(at, timeZone) : '';

const columnsOf = (what: string, origin: string) => [
  { label: 'Time', width: 11 },
  { label: what, width: 61 },
  { label: origin, width: 28 },
];

interface Row {
  line: DiaryLine;
  /** Under its detail. */
  remarks: Paragraph[];
  /** The last column. */
  origin: Paragraph[];
}

/** A table of lines, then their photos, numbered to match. */
export function lineBlocks(
  rows: readonly Row[],
  [what, origin]: [string, string],
  page: Page,
): MaybeBlock[] {
  const photos: Photo[] = [];
  const cells = rows.map(({ line, ...row }) => {
    const numbers = photoNumbers(photos.length + 1, line.photoIds.length);
    for (const fileId of line.photoIds) {
      const name = `Photo ${photos.length + 1} · ${clockOf(line, page)}`;
      photos.push({ fileId, caption: `${name}\n${captionOf(line)}` });
    }
    return [
      [clockOf(line, page)],
      [
        strong(line.title),
        line.detail,
        ...row.remarks,
        ...marksOn(line, page),
        numbers,
      ],
      row.origin,
    ];
  });
  return [
    { kind: 'table', columns: columnsOf(what, origin), rows: cells },
    { kind: 'photos', photos },
  ];
}

export const entryRow = (line: DiaryLine, { date, timeZone }: Page): Row => ({
  line,
  remarks: [],
  origin: [line.byName, warning(provenance(line, date, timeZone))],
});

export function dayFigures(day: PrintedDay, page: Partial<Page> = {}): Fact[] {
  const weather = day.facts.find(({ kind }) => kind === 'weather');
  const total = (text: (totals: Totals) => string, blank: string) => {
    const [own, signed] = [text(page.totals ?? day), text(day)];
    return [
      own || quiet(blank),
      own !== signed && warning(`Signed as ${signed || 'none'}`),
    ];
  };
  return [
    {
      label: 'Weather',
      lines: [
        weather?.detail ?? quiet('Not recorded'),
        ...marksOn(weather, page),
      ],
    },
    {
      label: 'Workforce',
      lines: total(
        ({ workforce }) => (workforce === null ? '' : peopleText(workforce)),
        'Not recorded',
      ),
    },
    {
      label: 'Delay',
      lines: total(
        ({ delayMinutes }) => (delayMinutes > 0 ? hoursText(delayMinutes) : ''),
        'None recorded',
      ),
    },
  ];
}

const isAtGate = ({ table }: DiaryLine) => table === siteAttendanceType.table;

/** Apart from the rest and a line each, since a morning's sign-ins would bury the day's work. */
const gateTable = (lines: readonly DiaryLine[], page: Page): MaybeBlock => ({
  kind: 'table',
  columns: columnsOf('Sign-ins and inductions', 'Company'),
  rows: lines.map(line => [
    [clockOf(line, page)],
    [
      line.title,
      line.byName &&
        quiet(
          dotted(
            `Stated by ${line.byName}`,
            provenance(line, page.date, page.timeZone),
          ),
        ),
      ...marksOn(line, page),
    ],
    [line.detail],
  ]),
});

/** `before` goes in the row of figures, ahead of the day's own. */
export function dayBlocks(
  day: PrintedDay,
  page: Page,
  ...before: Fact[]
): MaybeBlock[] {
  const listed = day.facts.filter(
    ({ kind }) => !['weather', 'noWork'].includes(kind),
  );
  const noWork = day.facts.find(({ kind }) => kind === 'noWork');
  return [
    { kind: 'facts', facts: [...before, ...dayFigures(day, page)] },
    noWork && {
      kind: 'notice',
      tone: 'quiet',
      lines: [strong('No work on site'), ...marksOn(noWork, page)],
    },
    {
      kind: 'table',
      columns: [
        { label: 'Workforce and plant', width: 24 },
        { label: 'Detail', width: 48 },
        { label: 'Entered by', width: 28 },
      ],
      rows: listed.map(fact => [
        [strong(fact.title)],
        [...fact.detail.split('\n'), ...marksOn(fact, page)],
        [fact.kind === 'register' ? 'Sign-in register' : fact.byName],
      ]),
    },
    day.entries.length === 0 && { kind: 'text', lines: [quiet('No entries.')] },
    ...lineBlocks(
      day.entries
        .filter(line => !isAtGate(line))
        .map(line => entryRow(line, page)),
      ['Entry', 'By'],
      page,
    ),
    gateTable(day.entries.filter(isAtGate), page),
  ];
}

export const addendaBlocks = (addenda: readonly Addendum[], page: Page) =>
  lineBlocks(
    addenda.map(addendum => {
      const { line, change } = addendum;
      return {
        // What was removed is in the sign-off before, with its photos.
        line:
          change === 'removed'
            ? { ...line, title: `Removed: ${line.title}`, photoIds: [] }
            : line,
        remarks: [quiet(wasText(addendum, page.timeZone))],
        origin: [addendumDate(addendum, page.timeZone)],
      };
    }),
    ['Addendum', 'When'],
    page,
  );
