import { refuse } from '../errors';
import { counted, LIMITS } from '../records';
import type { ChecklistItem, Stage } from './checklist';
import { awaitedCount, isAwaited } from './laterResults';
import { outsideLimits } from './reading';
import { photosOf, resultsByItem, type ItemResult } from './results';
import { MOST_TABLE_ROWS } from './tableRows';
import { cellOutside, checkRows, rowNameOf } from './tableValues';

/** How many of an item's values are outside their limits: its reading, or cells of its table. */
export const outsideCount = (
  { measurement, table }: ChecklistItem,
  result: ItemResult | undefined,
): number =>
  Number(outsideLimits(measurement, result?.reading)) +
  (table?.columns ?? []).flatMap(column =>
    (result?.rows ?? []).filter(row => cellOutside(row, column)),
  ).length;

/** What an item lacks before its checklist can be signed. A required photo is required whatever the outcome, and a result that is awaited lacks nothing. */
export function itemNeeds(
  item: ChecklistItem,
  result: ItemResult | undefined,
): string[] {
  if (isAwaited(item, result)) {
    return [];
  }
  const needs: string[] = [];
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
  if (item.table && result?.outcome !== 'na' && !result?.rows) {
    needs.push(`at least one ${rowNameOf(item.table)}`);
  }
  if (item.photoRequired && !(result && photosOf(result)[0])) {
    needs.push('a photo');
  }
  if (
    result?.outcome === 'pass' &&
    outsideCount(item, result) > 0 &&
    !result.note.trim()
  ) {
    needs.push('a note on why it passes');
  }
  return needs;
}

/** "an outcome, a reading and a photo". */
export const needsText = (needs: readonly string[]): string =>
  [needs.slice(0, -1).join(', '), needs.at(-1)].filter(Boolean).join(' and ');

/** What "Pass the rest" fills: blank items that need no photo, reading, row or later result. */
export function passableItems(
  items: readonly ChecklistItem[],
  results: readonly ItemResult[] | undefined,
): ChecklistItem[] {
  const byItem = resultsByItem(results);
  return items.filter(
    item =>
      !byItem.get(item.id)?.outcome &&
      !(item.photoRequired || item.measurement || item.table || item.laterDays),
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
    photos: results.reduce((sum, result) => sum + photosOf(result).length, 0),
  };
}

/** What the outcomes alone would hide: values outside their limits on items that did not fail, and values still to come. */
export function tallyCaveats(
  items: readonly ChecklistItem[],
  results: readonly ItemResult[],
) {
  const byItem = resultsByItem(results);
  const caveats = { outside: 0, awaited: 0 };
  for (const item of items) {
    const result = byItem.get(item.id);
    caveats.awaited += awaitedCount(item, result);
    if (result?.outcome !== 'fail') {
      caveats.outside += outsideCount(item, result);
    }
  }
  return caveats;
}

/** "1 reading outside limits", "2 results awaited", both or neither. */
export const caveatTexts = ({
  outside,
  awaited,
}: ReturnType<typeof tallyCaveats>): string[] =>
  [
    outside > 0 && `${counted(outside, 'reading')} outside limits`,
    awaited > 0 && `${counted(awaited, 'result')} awaited`,
  ].filter(text => text !== false);

/** Refuses results that don't fit the checklist or, when signing, don't finish it. */
export function checkResults(
  items: readonly ChecklistItem[],
  results: readonly ItemResult[],
  signing: boolean,
): void {
  const byId = new Map(items.map(item => [item.id, item]));
  for (const { itemId, rows = [] } of results) {
    if (!byId.has(itemId)) {
      throw refuse.invalid(`This checklist has no itemId ${itemId}.`);
    }
    if (rows.length > MOST_TABLE_ROWS) {
      throw refuse.invalid(`A table is limited to ${MOST_TABLE_ROWS} rows.`);
    }
    checkRows(byId.get(itemId)?.table, rows);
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
