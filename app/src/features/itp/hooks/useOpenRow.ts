import type { ItemResultPatch, RowsPatch } from '@site-records/domain';
import { useCallback, useState } from 'react';
import type { Checklist } from './useChecklist';
import type { StageView } from './useStage';

/** The row of a table item that is being added or changed. */
export function useOpenRow(
  { itp, stage }: StageView,
  checklist: Checklist,
  seq: number,
  save: (patches: ItemResultPatch[], seenSeq: number) => Promise<unknown>,
) {
  const [opened, setOpened] = useState<{ itemId: string; rowId?: string }>();
  const table = stage.items.find(({ id }) => id === opened?.itemId)?.table;
  const rows = checklist.byItem.get(opened?.itemId ?? '')?.rows ?? [];
  const row = rows.find(({ id }) => id === opened?.rowId);
  return {
    openRow: useCallback(
      (itemId: string, rowId?: string) => setOpened({ itemId, rowId }),
      [],
    ),
    row: opened &&
      table && {
        draftKey: `row ${itp.id} ${itp.templateVersion} ${stage.id} ${opened.itemId}`,
        table,
        row,
        place: (row ? rows.indexOf(row) : rows.length) + 1,
        seq,
        save: (patch: Omit<RowsPatch, 'itemId'>, seenSeq: number) =>
          save([{ ...patch, itemId: opened.itemId }], seenSeq),
        onClose: () => setOpened(undefined),
      },
  };
}
