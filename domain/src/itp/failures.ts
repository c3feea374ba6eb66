import { counted, grouped, isBag } from '../records';
import type { Conflict } from '../sync/conflict';
import { itemKey, type ItemAddress } from './reinspection';
import { currentStage, type ItpSummary, type StageSummary } from './summary';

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

  const failedIds = ({ itpId }: ItpSummary, { id, failed }: StageSummary) => [
    ...new Set(
      [...failed, ...(unseenIn.get(`${itpId}/${id}`) ?? [])].map(
        one => one.itemId,
      ),
    ),
  ];

  const stageOf = (line: ItpSummary, item: ItemAddress) =>
    line.stages.find(({ id }) => id === item.stageId);

  /** A pass that is older than the Fail puts nothing right. */
  function putRightLater(
    line: ItpSummary,
    item: ItemAddress,
    failedAt: string,
  ): boolean {
    return (reinspections.get(line.itpId) ?? []).some(again => {
      const stage = stageOf(again, item);
      if (stage && failedIds(again, stage).includes(item.itemId)) {
        return failureOf(again, item).clearedBy !== null;
      }
      const pass = stage?.passed.find(one => one.itemId === item.itemId);
      return (
        (!!pass?.at && pass.at >= failedAt) ||
        putRightLater(again, item, failedAt)
      );
    });
  }

  function failureOf(line: ItpSummary, item: ItemAddress): Failure {
    const seen = stageOf(line, item)?.failed.find(
      one => one.itemId === item.itemId,
    );
    const raised = defectsOn.get(keyIn(line.itpId, item));
    const byDefect = raised?.every(one => one.closed) ? 'defect' : null;
    return {
      ...item,
      unseen: !seen,
      clearedBy: putRightLater(line, item, seen?.at ?? '')
        ? 'reinspection'
        : byDefect,
    };
  }

  return new Map(
    lines.map(line => [
      line.itpId,
      line.stages.flatMap(stage =>
        failedIds(line, stage).map(itemId =>
          failureOf(line, { stageId: stage.id, itemId }),
        ),
      ),
    ]),
  );
}

export const outstanding = (failures: readonly Failure[]): Failure[] =>
  failures.filter(failure => failure.clearedBy === null);

export const outstandingText = (count: number) =>
  `${counted(count, 'failed item')} outstanding`;

/** "Stage 2 of 4: Pre-pour", "Complete" or "Complete, 1 failed item outstanding". */
export function standingText(
  line: ItpSummary,
  failures: readonly Failure[],
): string {
  if (line.status === 'withdrawn') {
    return 'Withdrawn';
  }
  const stage = currentStage(line);
  if (stage) {
    return `Stage ${line.stages.indexOf(stage) + 1} of ${line.stages.length}: ${stage.title}`;
  }
  const left = outstanding(failures).length;
  return left > 0 ? `Complete, ${outstandingText(left)}` : 'Complete';
}
