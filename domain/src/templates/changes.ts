import type { ChecklistItem, Stage } from '../itp';
import { sameValue } from '../records';
import { pointOfStage, type TemplateWording } from './blanks';

const POINT_WORDS = {
  hold: 'is now a hold point',
  witness: 'is now a witness point',
  none: 'is no longer a hold or witness point',
};

const byId = <T extends { id: string }>(rows: readonly T[]) =>
  new Map(rows.map(row => [row.id, row]));

/** Whether the rows that both lists have are in another order. */
function reordered(before: { id: string }[], after: { id: string }[]) {
  const shared = (rows: { id: string }[], others: { id: string }[]) => {
    const known = byId(others);
    return rows.map(row => row.id).filter(id => known.has(id));
  };
  return !sameValue(shared(before, after), shared(after, before));
}

function itemChange(old: ChecklistItem | undefined, item: ChecklistItem) {
  if (!old) {
    return `added “${item.text}”`;
  }
  const parts = [
    old.text !== item.text && `wording (was “${old.text}”)`,
    old.criteria !== item.criteria && 'criteria',
    old.reference !== item.reference && 'reference',
    old.photoRequired !== item.photoRequired && 'photo requirement',
    !sameValue(old.measurement, item.measurement) && 'measurement',
  ].filter(Boolean);
  return (
    parts.length > 0 && `changed the ${parts.join(', ')} of “${item.text}”`
  );
}

function stageChanges(old: Stage, stage: Stage) {
  const [before, after] = [byId(old.items), byId(stage.items)];
  const point = pointOfStage(stage);
  return [
    old.title !== stage.title && `renamed from “${old.title}”`,
    pointOfStage(old) !== point && POINT_WORDS[point],
    !sameValue(old.countersigners, stage.countersigners) &&
      `countersigned by ${stage.countersigners.join(', ') || 'nobody'}`,
    ...stage.items.map(item => itemChange(before.get(item.id), item)),
    ...old.items.map(item => !after.has(item.id) && `removed “${item.text}”`),
    reordered(old.items, stage.items) && 'items reordered',
  ].map(change => change && `${stage.title}: ${change}`);
}

/** What one version changed from another, a sentence each. */
export function templateChanges(
  old: TemplateWording,
  next: TemplateWording,
): string[] {
  const [before, after] = [byId(old.stages), byId(next.stages)];
  return [
    old.name !== next.name && `Renamed from “${old.name}”`,
    ...next.stages.flatMap(stage => {
      const was = before.get(stage.id);
      return was
        ? stageChanges(was, stage)
        : `Added the stage “${stage.title}”`;
    }),
    ...old.stages.map(
      stage => !after.has(stage.id) && `Removed the stage “${stage.title}”`,
    ),
    reordered(old.stages, next.stages) && 'Stages reordered',
  ].filter(change => change !== false);
}
