import { refuse } from '../errors';
import { LIMITS } from '../records';
import type { ChecklistItem, Stage } from './checklist';
import { outsideLimits } from './reading';
import { resultsByItem, type ItemResult } from './results';

export type ItemNeed =
  'an outcome' | 'a reading' | 'a photo' | 'a note on why it passes';

/** What an item lacks before its checklist can be signed. A required photo is required whatever the outcome. */
export function itemNeeds(
  item: ChecklistItem,
  result: ItemResult | undefined,
): ItemNeed[] {
  const needs: ItemNeed[] = [];
  if (!result?.outcome) {
    needs.push('an outcome');
  }
  if (
    item.measurement &&
    result?.outcome !== 'na' &&
    typeof result?.reading !== 'number'
  ) {
    needs.push('a reading');
  }
  if (item.photoRequired && !result?.photoIds.length) {
    needs.push('a photo');
  }
  if (
    result?.outcome === 'pass' &&
    outsideLimits(item.measurement, result.reading) &&
    !result.note.trim()
  ) {
    needs.push('a note on why it passes');
  }
  return needs;
}

/** "an outcome, a reading and a photo". */
export const needsText = (needs: readonly string[]): string =>
  [needs.slice(0, -1).join(', '), needs.at(-1)].filter(Boolean).join(' and ');

/** What "Pass the rest" fills: blank items that need no photo or reading. */
export function passableItems(
  items: readonly ChecklistItem[],
  results: readonly ItemResult[] | undefined,
): ChecklistItem[] {
  const byItem = resultsByItem(results);
  return items.filter(
    item =>
      !byItem.get(item.id)?.outcome && !item.photoRequired && !item.measurement,
  );
}

export function unfinishedItems(
  items: readonly ChecklistItem[],
  results: readonly ItemResult[] | undefined,
) {
  const byItem = resultsByItem(results);
  return items
    .map((item, index) => ({
      item,
      index,
      needs: itemNeeds(item, byItem.get(item.id)),
    }))
    .filter(({ needs }) => needs.length > 0);
}

/**
 * The unsigned stage that keeps stage `index` from being signed: an earlier
 * hold point or, for a hold point, the stage before it.
 */
export function stageInTheWay<S extends Pick<Stage, 'id' | 'holdPoint'>>(
  stages: readonly S[],
  index: number,
  signedStageIds: ReadonlySet<string>,
): S | undefined {
  return stages.find(
    (stage, at) =>
      at < index &&
      !signedStageIds.has(stage.id) &&
      (stage.holdPoint || (at === index - 1 && stages[index]?.holdPoint)),
  );
}

export function tallyResults(results: readonly ItemResult[]) {
  const count = (outcome: ItemResult['outcome']) =>
    results.filter(result => result.outcome === outcome).length;
  return {
    pass: count('pass'),
    fail: count('fail'),
    na: count('na'),
    photos: results.reduce((sum, result) => sum + result.photoIds.length, 0),
  };
}

/** Refuses results that don't fit the checklist or, when signing, don't finish it. */
export function checkResults(
  items: readonly ChecklistItem[],
  results: readonly ItemResult[],
  signing: boolean,
): void {
  const itemIds = new Set(items.map(item => item.id));
  const stray = results.find(result => !itemIds.has(result.itemId));
  if (stray) {
    throw refuse.invalid(`This checklist has no itemId ${stray.itemId}.`);
  }
  if (
    results.some(result => result.photoIds.length > LIMITS.itemPhotos) ||
    tallyResults(results).photos > LIMITS.stagePhotos
  ) {
    throw refuse.invalid(
      `The limit is ${LIMITS.itemPhotos} photos on an item and ${LIMITS.stagePhotos} on a stage.`,
    );
  }
  const [first] = signing ? unfinishedItems(items, results) : [];
  if (first) {
    throw refuse.notReadyToSign(
      `Item ${first.index + 1} needs ${needsText(first.needs)}.`,
    );
  }
}
