import {
  addendaSignedBy,
  foldRuns,
  correctedEntries,
  frozenEntries,
  type Addendum,
  type DiaryLine,
  type DiarySignoff,
  type FoldingOf,
  type Run,
  type SiteDay,
} from '@site-records/domain';

const RESOURCES = ['crew', 'work', 'plant'] as const;

export type DayRow = { key: string } & (
  | { is: 'label'; text: string; count?: number }
  | { is: 'entry'; entry: DiaryLine; inRun: boolean; correction?: Addendum }
  | { is: 'run'; run: Run; open: boolean }
  | { is: 'resource'; fact: DiaryLine; kind: (typeof RESOURCES)[number] }
  | { is: 'addendum'; addendum: Addendum }
  | { is: 'seal'; signoff: DiarySignoff }
);

const section = (
  text: string,
  rows: DayRow[],
  count = rows.length,
): DayRow[] =>
  rows.length > 0 ? [{ is: 'label', key: text, text, count }, ...rows] : [];

const addendumRows = (addenda: Addendum[], signedIn: string): DayRow[] =>
  addenda.map(addendum => ({
    is: 'addendum',
    key: `${signedIn} ${addendum.line.key}`,
    addendum,
  }));

interface View {
  isToday: boolean;
  foldingOf: FoldingOf;
  /** The keys of the runs that have been tapped open or, for the one that holds `sought`, shut. */
  toggled: readonly string[];
  /** The key of a line that was searched for. */
  sought?: string;
}

/** The day from top to bottom: what is still to sign, the timeline, crews and plant, then each sign-off. */
export function dayRows(
  day: SiteDay & { whole: boolean },
  { isToday, foldingOf, toggled, sought }: View,
): DayRow[] {
  const { signoffs } = day;
  const { entries, corrections } = day.whole
    ? correctedEntries(day)
    : { entries: frozenEntries(day), corrections: new Map<string, Addendum>() };
  const entryRow = (entry: DiaryLine, inRun: boolean): DayRow => ({
    is: 'entry',
    key: entry.key,
    entry,
    inRun,
    correction: corrections.get(entry.key),
  });
  const timeline = foldRuns(entries, foldingOf, corrections).flatMap(
    (one): DayRow[] => {
      if (!('entries' in one)) {
        return [entryRow(one, false)];
      }
      const open =
        toggled.includes(one.key) !==
        one.entries.some(({ key }) => key === sought);
      return [
        { is: 'run', key: `run ${one.key}`, run: one, open },
        ...(open ? one.entries.map(entry => entryRow(entry, true)) : []),
      ];
    },
  );
  const resources = RESOURCES.flatMap(kind =>
    day.facts
      .filter(fact => fact.kind === kind)
      .map((fact): DayRow => ({ is: 'resource', key: fact.key, fact, kind })),
  );
  const open = isToday ? 'Today on site' : 'On site';
  const signed = corrections.size > 0 ? 'As signed, with changes' : 'As signed';
  return [
    ...section('Addenda to sign', addendumRows(day.addenda, 'unsigned')),
    ...section(signoffs.length > 0 ? signed : open, timeline, entries.length),
    ...section('Labour and plant', resources),
    ...signoffs.flatMap((signoff): DayRow[] => [
      {
        is: 'label',
        key: `label ${signoff.id}`,
        text: signoff.follows.length > 0 ? 'Signed addendum' : 'Sign-off',
      },
      ...addendumRows(addendaSignedBy(signoff, signoffs), signoff.id),
      { is: 'seal', key: signoff.id, signoff },
    ]),
  ];
}
