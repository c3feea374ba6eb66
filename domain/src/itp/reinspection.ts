import { sameValue } from '../records';
import type { Stage } from './checklist';

export const REINSPECTION_SCOPES = { failed: 'Failed items', all: 'All items' };

export type ReinspectionScope = keyof typeof REINSPECTION_SCOPES;

/** One item of an ITP. */
export interface ItemAddress {
  stageId: string;
  itemId: string;
}

export const itemKey = ({ stageId, itemId }: ItemAddress) =>
  `${stageId}/${itemId}`;

/** The stages cut down to these items. A stage keeps its hold point and countersigners. */
export function onlyItems(
  stages: readonly Stage[],
  items: readonly ItemAddress[],
): Stage[] {
  const wanted = new Set(items.map(itemKey));
  return stages
    .map(stage => ({
      ...stage,
      items: stage.items.filter(({ id }) =>
        wanted.has(itemKey({ stageId: stage.id, itemId: id })),
      ),
    }))
    .filter(stage => stage.items.length > 0);
}

/** Whether `part` is `whole` with nothing but items left out. */
export const isPartOf = (
  part: readonly Stage[],
  whole: readonly Stage[],
): boolean =>
  part.length > 0 &&
  sameValue(
    part,
    onlyItems(
      whole,
      part.flatMap(stage =>
        stage.items.map(({ id }) => ({ stageId: stage.id, itemId: id })),
      ),
    ),
  );
