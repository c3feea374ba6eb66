import { counted, grouped, isBag } from '../records';
import type { Conflict } from '../sync/conflict';
import { itemKey, type ItemAddress } from './reinspection';
import type { ItpSummary } from './summary';

export interface ItpItem extends ItemAddress {
  itpId: string;
}

export interface Failure extends ItemAddress {
  /** Set where the signed stage does not show it, because its signer never saw it. */
  unseen: boolean;
  /** Null while it is outstanding. */
  clearedBy: 'defect' | 'reinspection' | null;
}

export interface FailureFacts {
  /** The ITPs asked about, and every re-inspection that follows from them. */
  lines: readonly ItpSummary[];
  defects: readonly (ItpItem & { closed: boolean })[];
  unseenFails: readonly ItpItem[];
}

function outcomesIn({
  reason,
  path,
  other,
}: Conflict): [itemId: unknown, outcome: unknown][] {
  if (reason === 'unseen_by_signer') {
    const [, itemId, name] = path.split('/');
    return name === 'outcome' ? [[itemId, other]] : [];
  }
  const results: unknown[] =
    reason === 'after_signing' && isBag(other) && Array.isArray(other.results)
      ? other.results
      : [];
  return results
    .filter(isBag)
    .filter(result => result.outcome !== undefined)
    .map(result => [result.itemId, result.outcome]);
}

/** From one stage's conflicts, oldest first: the items on which someone's last word was Fail. Reviewing a conflict clears none. */
export function unseenFailedItemIds(conflicts: readonly Conflict[]): string[] {
  const inArrivalOrder = [
    ...conflicts.filter(one => one.reason === 'unseen_by_signer'),
    ...conflicts.filter(one => one.reason === 'after_signing'),
  ];
  const failed = [...grouped(inArrivalOrder, one => one.otherBy).values()]
    .flatMap(theirs => [...new Map(theirs.flatMap(outcomesIn))])
    .filter(([, outcome]) => outcome === 'fail');
  return [...new Set(failed.map(([itemId]) => String(itemId)))];
}

/**
 * Each ITP's failed items, by its id. One is outstanding until all its defects
 * are closed, or a signed re-inspection passes it.
 */
export function failuresByItp({
  lines,
  defects,
  unseenFails,
}: FailureFacts): Map<string, Failure[]> {
  const keyIn = (itpId: string, item: ItemAddress) =>
    `${itpId}/${itemKey(item)}`;
  const defectsOn = grouped(defects, one => keyIn(one.itpId, one));
  const unseenIn = grouped(unseenFails, one => `${one.itpId}/${one.stageId}`);
  const reinspections = grouped(lines, line => line.previousItpId);

  const unseenIds = (itpId: string, stageId: string) =>
    (unseenIn.get(`${itpId}/${stageId}`) ?? []).map(one => one.itemId);

  function putRightLater(itpId: string, item: ItemAddress): boolean {
    return (reinspections.get(itpId) ?? []).some(again => {
      const stage = again.stages.find(({ id }) => id === item.stageId);
      const failedAgain = [
        ...(stage?.failed ?? []),
        ...unseenIds(again.itpId, item.stageId),
      ];
      return failedAgain.includes(item.itemId)
        ? clearedBy(again.itpId, item) !== null
        : stage?.passed.includes(item.itemId) ||
            putRightLater(again.itpId, item);
    });
  }

  function clearedBy(itpId: string, item: ItemAddress): Failure['clearedBy'] {
    if (putRightLater(itpId, item)) {
      return 'reinspection';
    }
    return defectsOn.get(keyIn(itpId, item))?.every(one => one.closed)
      ? 'defect'
      : null;
  }

  return new Map(
    lines.map(({ itpId, stages }) => [
      itpId,
      stages.flatMap(({ id: stageId, failed }) =>
        [...new Set([...failed, ...unseenIds(itpId, stageId)])].map(itemId => ({
          stageId,
          itemId,
          unseen: !failed.includes(itemId),
          clearedBy: clearedBy(itpId, { stageId, itemId }),
        })),
      ),
    ]),
  );
}

export const outstanding = (failures: readonly Failure[]): Failure[] =>
  failures.filter(failure => failure.clearedBy === null);

export const outstandingText = (count: number) =>
  `${counted(count, 'failed item')} outstanding`;

/** The first stage that is not signed. */
export const currentStage = (line: ItpSummary) =>
  line.stages.find(stage => stage.progress !== 'signed');

/** "Stage 2 of 4: Pre-pour", "Complete" or "Complete, 1 failed item outstanding". */
export function standingText(
  line: ItpSummary,
  failures: readonly Failure[],
): string {
  const stage = currentStage(line);
  if (stage) {
    return `Stage ${line.stages.indexOf(stage) + 1} of ${line.stages.length}: ${stage.title}`;
  }
  const left = outstanding(failures).length;
  return left > 0 ? `Complete, ${outstandingText(left)}` : 'Complete';
}
