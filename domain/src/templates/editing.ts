import { partiesWith, type ChecklistItem, type Stage } from '../itp';
import { newId } from '../records';
import { blankStage } from './blanks';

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

/** A title for part of a stage: the item that it is held at, or else its first. */
export function partTitle(whole: string, items: readonly ChecklistItem[]) {
  const held = partiesWith('H', items.slice(-1)).length > 0;
  const [line = ''] = (items.at(held ? -1 : 0)?.text ?? '').split('\n');
  const words =
    line.length > 60 ? `${line.slice(0, 60).replace(/\s\S*$/, '')}…` : line;
  return [whole.slice(0, 200), words].filter(Boolean).join(': ');
}

/** Two stages, the second starting at item `at`. What it takes to sign the whole stays with the second. */
export function splitStage(stage: Stage, at: number): [Stage, Stage] {
  const [before, items] = [stage.items.slice(0, at), stage.items.slice(at)];
  const title = partTitle(stage.title.split(': ')[0] ?? '', items);
  return [
    { ...blankStage(before), id: stage.id, title: stage.title },
    { ...stage, id: newId(), title, items },
  ];
}

/** One stage with the items of both, which takes all that either did to sign. */
export function joinedStages(first: Stage, second: Stage): Stage {
  const holdPoint = first.holdPoint || second.holdPoint;
  return {
    ...first,
    holdPoint,
    witnessPoint: !holdPoint && (first.witnessPoint || second.witnessPoint),
    countersigners: [
      ...new Set([...first.countersigners, ...second.countersigners]),
    ],
    items: [...first.items, ...second.items],
  };
}
