import { grouped, isWithin, type DateRange } from '@site-records/domain';
import type { Restore } from '../../pdf/signature/sealedRecord';

/** A seal's place among its project's, as its own PDF states it. */
export interface ChainLink {
  epoch: string;
  number: number;
  sha256: string;
  previousSha256: string | null;
  sealedAt: string;
  /** The site's day on which it was sealed. */
  date: string;
}

/** The last number in this seal's series that no later restore can have lost. */
export const lastKept = (
  { epoch, sealedAt }: Pick<ChainLink, 'epoch' | 'sealedAt'>,
  restores: readonly Restore[],
) =>
  Math.min(
    ...restores
      .filter(({ restoredAt }) => sealedAt < restoredAt)
      .map(({ sealsKept }) => sealsKept[epoch] ?? 0),
  );

/**
 * Seals are numbered in the order that they are made, and an archive takes every one
 * made within its dates. So those between two must be there if both ends are within them,
 * unless they were made after a backup that was then restored.
 */
function faultBetween(
  before: ChainLink | undefined,
  after: ChainLink,
  range: DateRange,
  restores: readonly Restore[],
): string | undefined {
  const first = (before?.number ?? 0) + 1;
  const last = Math.min(after.number - 1, lastKept(after, restores));
  if (after.number === first) {
    return after.previousSha256 === (before?.sha256 ?? null)
      ? undefined
      : `seal ${after.number} does not follow from the seal before it`;
  }
  if (after.number < first) {
    return `two different PDFs are seal ${after.number}`;
  }
  const startsWithin = before ? isWithin(range, before.date) : !range.from;
  if (last < first || !startsWithin || !isWithin(range, after.date)) {
    return undefined;
  }
  return first === last
    ? `there is a gap: seal ${first} is missing`
    : `there is a gap: seals ${first} to ${last} are missing`;
}

/** What is wrong with one project's run of seals. Each restore of the server starts a series of its own. */
export function sealGaps(
  links: readonly ChainLink[],
  range: DateRange,
  restores: readonly Restore[] = [],
) {
  return [...grouped(links, link => link.epoch).values()].flatMap(series =>
    series
      .sort((a, b) => a.number - b.number)
      .flatMap(
        (link, at) => faultBetween(series[at - 1], link, range, restores) ?? [],
      ),
  );
}
