import type { ChecklistItem, Stage } from '../itp';
import { newId } from '../records';

export const insertedAt = <T>(rows: readonly T[], at: number, row: T) => [
  ...rows.slice(0, at),
  row,
  ...rows.slice(at),
];

export const removedAt = <T>(rows: readonly T[], at: number) =>
  rows.filter((_, index) => index !== at);

export const replacedAt = <T>(rows: readonly T[], at: number, row: T) =>
  rows.map((old, index) => (index === at ? row : old));

/** `to` is where the row ends up. */
export function movedTo<T>(rows: readonly T[], from: number, to: number): T[] {
  const row = rows[from];
  return row === undefined
    ? [...rows]
    : insertedAt(removedAt(rows, from), Math.max(to, 0), row);
}

/** Results are kept by id, so a copy has ids of its own. */
export const copyOfItem = (item: ChecklistItem): ChecklistItem => ({
  ...item,
  id: newId(),
});

export const copyOfStage = (stage: Stage): Stage => ({
  ...stage,
  id: newId(),
  items: stage.items.map(copyOfItem),
});

/** Added, and never filled in. */
export const isUnwrittenItem = (item: ChecklistItem) =>
  !item.measurement && !/\S/.test(item.text + item.criteria + item.reference);

/** The items to save: trimmed, and without those never filled in, unless that leaves none. */
export function tidyItems(items: readonly ChecklistItem[]): ChecklistItem[] {
  const written = items.filter(item => !isUnwrittenItem(item));
  return (written.length > 0 ? written : items.slice(0, 1)).map(item => ({
    ...item,
    text: item.text.trim(),
    criteria: item.criteria.trim(),
    reference: item.reference.trim(),
    measurement: item.measurement && {
      ...item.measurement,
      unit: item.measurement.unit.trim(),
    },
  }));
}

export function tidyStages(stages: readonly Stage[]): Stage[] {
  const written = stages.filter(
    stage => /\S/.test(stage.title) || !stage.items.every(isUnwrittenItem),
  );
  return (written.length > 0 ? written : stages.slice(0, 1)).map(stage => ({
    ...stage,
    title: stage.title.trim(),
    items: tidyItems(stage.items),
  }));
}
