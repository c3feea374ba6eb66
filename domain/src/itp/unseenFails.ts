import { grouped, isBag } from '../records';
import type { Conflict } from '../sync/conflict';
import { blankResult, type ItemResult } from './results';

/** A Fail that a signed checklist does not show, because its signer never saw it. */
export interface UnseenFail extends Pick<
  ItemResult,
  'itemId' | 'reading' | 'note' | 'photoIds'
> {
  by: string;
  /** Its author's clock, to compare with what 0.1.0 stored. Null once arrivals were numbered. */
  at: string | null;
  /** How often anyone turned the item to Fail after the signature arrived. */
  timesSince: number;
}

type Said = Pick<ItemResult, 'itemId'> & Partial<ItemResult>;

function saidIn({ reason, path, other }: Conflict): Said[] {
  if (reason === 'unseen_by_signer') {
    const [list, itemId = '', name = ''] = path.split('/');
    return list === 'results' ? [{ itemId, [name]: other }] : [];
  }
  return reason === 'after_signing' && isBag(other)
    ? ((other.results ?? []) as Said[])
    : [];
}

/** 0.1.0 did not number its conflicts, so only their clocks can order those. */
const inArrivalOrder = (a: Conflict, b: Conflict) =>
  Number(a.reason === 'after_signing') - Number(b.reason === 'after_signing') ||
  a.arrival - b.arrival ||
  (a.createdAt < b.createdAt ? -1 : 1);

/**
 * From the conflicts of one stage or walk: the items on which someone's last word
 * was Fail, with what they wrote and photographed. Reviewing a conflict clears none.
 */
export function unseenFails(conflicts: readonly Conflict[]): UnseenFail[] {
  const timesSince = new Map<string, number>();
  const lastWords = new Map<string, Omit<UnseenFail, 'timesSince'> & Said>();
  for (const conflict of [...conflicts].sort(inArrivalOrder)) {
    const { otherBy: by, reason } = conflict;
    const at = conflict.arrival ? null : conflict.createdAt;
    for (const said of saidIn(conflict)) {
      const { itemId, outcome, photoIds = [] } = said;
      const key = `${by}/${itemId}`;
      const before = lastWords.get(key) ?? { ...blankResult(itemId), by, at };
      const turned = outcome === 'fail' && before.outcome !== 'fail';
      if (turned && reason === 'after_signing') {
        timesSince.set(itemId, (timesSince.get(itemId) ?? 0) + 1);
      }
      lastWords.set(key, {
        ...before,
        ...said,
        at: turned ? at : before.at,
        photoIds: [...new Set([...before.photoIds, ...photoIds])],
      });
    }
  }
  const failed = [...lastWords.values()].filter(one => one.outcome === 'fail');
  return [...grouped(failed, one => one.itemId).values()].flatMap(all =>
    all.slice(-1).map(({ itemId, by, at, reading }) => ({
      itemId,
      by,
      at,
      reading,
      note: [...new Set(all.map(one => one.note))].filter(Boolean).join('\n'),
      photoIds: [...new Set(all.flatMap(one => one.photoIds))],
      timesSince: timesSince.get(itemId) ?? 0,
    })),
  );
}
