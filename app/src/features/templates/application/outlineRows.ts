import type { ChecklistItem, Stage } from '@site-records/domain';

interface Placed {
  key: string;
  stage: Stage;
  stageAt: number;
}

export type OutlineRow =
  | (Placed & { kind: 'stage'; open: boolean })
  | (Placed & { kind: 'item'; item: ChecklistItem; itemAt: number });

/** Every stage, and the items of the open one: at most 600 rows for the largest template. */
export const outlineRows = (
  stages: readonly Stage[],
  openId: string | null,
): OutlineRow[] =>
  stages.flatMap((stage, stageAt): OutlineRow[] => {
    const open = stage.id === openId;
    const items = (open ? stage.items : []).map((item, itemAt) => ({
      kind: 'item' as const,
      key: `item ${item.id}`,
      stage,
      stageAt,
      item,
      itemAt,
    }));
    return [
      { kind: 'stage', key: `stage ${stage.id}`, stage, stageAt, open },
      ...items,
    ];
  });

/** Which stage or item an edit puts in view, and whether it is a new one. */
export interface RowsChange {
  shown?: string;
  added?: boolean;
}
