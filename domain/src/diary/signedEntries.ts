import { grouped } from '../records';
import { addendaSignedBy, saysTheSame, type Addendum } from './addenda';
import { byTime, type DiaryLine } from './line';
import type { SiteDay } from './siteDay';

/** The entries as first signed, or as they stand while the day is open. Sign-offs made apart are laid together. */
export function frozenEntries({ entries, signoffs }: SiteDay): DiaryLine[] {
  const firsts = signoffs.filter(({ follows }) => follows.length === 0);
  if (firsts.length === 0) {
    return entries;
  }
  const standing = new Map(entries.map(entry => [entry.key, entry]));
  const versions = grouped(
    firsts.flatMap(signoff => signoff.entries),
    entry => entry.key,
  );
  return [...versions]
    .flatMap(([key, all]) => {
      const now = standing.get(key);
      return all.find(one => now && saysTheSame(one, now)) ?? all.slice(0, 1);
    })
    .sort(byTime);
}

/** The entries as they stand, with those that were signed and have since gone, and the last addendum to each by its key. */
export function correctedEntries({ entries, signoffs, addenda }: SiteDay) {
  const timeline = new Set(
    [entries, ...signoffs.map(one => one.entries)].flat().map(({ key }) => key),
  );
  const corrections = new Map<string, Addendum>(
    [...signoffs.flatMap(one => addendaSignedBy(one, signoffs)), ...addenda]
      .filter(({ line }) => timeline.has(line.key))
      .map(one => [one.line.key, one]),
  );
  const gone = [...corrections.values()]
    .filter(({ change }) => change === 'removed')
    .map(({ line }) => line);
  return { entries: [...entries, ...gone].sort(byTime), corrections };
}
