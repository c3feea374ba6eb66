import { canonicalJson, Field, field, grouped } from '../records';
import { stageItemsField, type ChecklistItem, type Stage } from './checklist';
import {
  isRecorded,
  resultFields,
  resultsByItem,
  type ItemResult,
} from './results';

/** A result that was given for wording which the ITP no longer has. It counts for nothing, and is kept. */
export interface SetAsideResult extends ItemResult {
  templateVersion: number;
  item: ChecklistItem;
}

export const setAsideField = field
  .list(
    field.group('Results set aside', {
      templateVersion: field.count('Template version'),
      item: new Field({ ...stageItemsField.is, label: 'Wording', many: false }),
      ...resultFields,
    }) as Field<unknown, unknown> as Field<SetAsideResult>,
    { max: Number.MAX_SAFE_INTEGER },
  )
  .serverSet()
  .addedLater();

const wordsOf = ({ id: _id, ...item }: ChecklistItem) => canonicalJson(item);

export const sameItem = (a: ChecklistItem, b: ChecklistItem | undefined) =>
  !!b && wordsOf(a) === wordsOf(b);

/** A stage's results, with the Fails that were made in another version on items that it lacks. They count until something clears them. */
export function withStrandedFails<
  R extends { results: ItemResult[]; setAside: SetAsideResult[] },
>(record: R, stage: Stage, version: number): R {
  const stranded = record.setAside.filter(
    ({ outcome, itemId, templateVersion }) =>
      outcome === 'fail' &&
      // One that a signature displaced is counted through its conflict.
      templateVersion !== version &&
      !stage.items.some(({ id }) => id === itemId),
  );
  const each = resultsByItem(stranded).values();
  return { ...record, results: [...record.results, ...each] };
}

export interface Carried {
  /** By the id of the stage that they are now in. */
  kept: Map<string, ItemResult[]>;
  /** By the id of the stage that they were in. */
  setAside: Map<string, SetAsideResult[]>;
  /** Failed items that the other stages lack. */
  failsLeft: ChecklistItem[];
}

const placesIn = (stages: readonly Stage[]) =>
  stages.flatMap(({ id: stageId, items }) =>
    items.map(item => ({ stageId, item, words: wordsOf(item) })),
  );

/**
 * Where each result goes when an ITP moves to other stages. It stays with an item whose
 * every word is the same, wherever that now is. A Fail also stays on an item that changed.
 */
export function carryResults(
  from: { stages: readonly Stage[]; templateVersion: number },
  to: readonly Stage[],
  recorded: readonly { stageId: string; results: readonly ItemResult[] }[],
): Carried {
  const [was, now] = [placesIn(from.stages), placesIn(to)];
  const addressOf = (one: (typeof was)[number]) =>
    `${one.stageId}/${one.item.id}`;
  const wasAt = new Map(was.map(one => [addressOf(one), one]));
  const nowAt = new Map(now.map(one => [addressOf(one), one]));
  const gone = grouped(
    was.filter(one => !nowAt.has(addressOf(one))),
    one => one.words,
  );
  const arrived = grouped(
    now.filter(one => !wasAt.has(addressOf(one))),
    one => one.words,
  );
  const carried: Carried = {
    kept: new Map(),
    setAside: new Map(),
    failsLeft: [],
  };
  const add = <T>(lists: Map<string, T[]>, stageId: string, one: T) =>
    lists.set(stageId, [...(lists.get(stageId) ?? []), one]);

  for (const { stageId, results } of recorded) {
    for (const result of results.filter(isRecorded)) {
      const old = wasAt.get(`${stageId}/${result.itemId}`);
      if (!old) {
        continue;
      }
      // Where several items read alike, nothing says which became which.
      const twins = arrived.get(old.words) ?? [];
      const single = twins.length === 1 && gone.get(old.words)?.length === 1;
      const next = nowAt.get(addressOf(old)) ?? (single ? twins[0] : undefined);
      if (next?.words === old.words) {
        add(carried.kept, next.stageId, { ...result, itemId: next.item.id });
        continue;
      }
      const { templateVersion } = from;
      add(carried.setAside, stageId, {
        ...result,
        templateVersion,
        item: old.item,
      });
      if (next && result.outcome === 'fail') {
        const { rows: _rows, ...failed } = result;
        add(carried.kept, stageId, { ...failed, reading: null });
      } else if (result.outcome === 'fail') {
        carried.failsLeft.push(old.item);
      }
    }
  }
  return carried;
}
