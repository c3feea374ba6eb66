import { dotted, grouped } from '../records';
import { looseName } from '../safety';
import type { DiaryLine } from './line';

/** How a kind of entry folds: see the app's `DiaryLook`. */
export type FoldingOf = (
  kind: string,
) => { many?: string; foldsWith?: string; ofPeople?: boolean } | undefined;

const SHORTEST_RUN = 3;

export interface Run {
  /** Its first entry's key. */
  key: string;
  /** The kind that most of it is. */
  kind: string;
  at: string | null;
  title: string;
  detail: string;
  entries: DiaryLine[];
}

const largestFirst = <Key>(groups: Map<Key, DiaryLine[]>) =>
  [...groups].sort(([, a], [, b]) => b.length - a.length);

function summarise(
  first: DiaryLine,
  entries: DiaryLine[],
  foldingOf: FoldingOf,
): Run {
  const counted = grouped(entries, ({ key, kind, title, detail }) =>
    foldingOf(kind)?.ofPeople ? looseName(`${title}\n${detail}`) : key,
  );
  const once = [...counted.values()].flatMap(same => same.slice(0, 1));
  const kinds = largestFirst(grouped(once, entry => entry.kind));
  const [kind, most] = kinds[0] ?? [first.kind, entries];
  const details = largestFirst(grouped(most, entry => entry.detail));
  return {
    key: first.key,
    kind,
    at: first.at,
    title: kinds
      .map(([one, { length }]) => `${length} ${foldingOf(one)?.many}`)
      .join(', '),
    detail: dotted(
      ...details.map(([detail, { length }]) =>
        detail && length > 1 && details.length > 1
          ? `${detail}\u00a0(${length})`
          : detail,
      ),
    ),
    entries,
  };
}

/** Folds each run of three or more entries of one kind, but for those whose keys are in `apart`. The order is kept. */
export function foldRuns(
  entries: readonly DiaryLine[],
  foldingOf: FoldingOf,
  apart?: { has(key: string): boolean },
): (DiaryLine | Run)[] {
  const runs: { family: string; first: DiaryLine; all: DiaryLine[] }[] = [];
  for (const entry of entries) {
    const { many, foldsWith = entry.kind } = foldingOf(entry.kind) ?? {};
    const family = many && !apart?.has(entry.key) ? foldsWith : entry.key;
    const last = runs[runs.length - 1];
    if (last?.family === family) {
      last.all.push(entry);
    } else {
      runs.push({ family, first: entry, all: [entry] });
    }
  }
  return runs.flatMap<DiaryLine | Run>(({ first, all }) =>
    all.length < SHORTEST_RUN ? all : summarise(first, all, foldingOf),
  );
}
