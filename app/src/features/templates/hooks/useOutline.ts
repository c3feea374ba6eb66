import type { FlashListRef } from '@shopify/flash-list';
import type { Stage } from '@site-records/domain';
import { useEffect, useMemo, useRef, useState } from 'react';
import { outlineRows, type OutlineRow } from '../application/outlineRows';

/** A list of stages with one open at a time, which scrolls to what it is asked to show. */
export function useOutline(
  stages: readonly Stage[],
  first: string | null = null,
) {
  const [openId, setOpenId] = useState(first);
  const [wanted, setWanted] = useState<{ key: string }>();
  const listRef = useRef<FlashListRef<OutlineRow>>(null);
  const rows = useMemo(() => outlineRows(stages, openId), [stages, openId]);

  useEffect(() => {
    const index = wanted ? rows.findIndex(row => row.key === wanted.key) : -1;
    if (index >= 0) {
      setWanted(undefined);
      void listRef.current?.scrollToIndex({ index, viewPosition: 0.15 });
    }
  }, [rows, wanted]);

  function show(stageId: string, itemId?: string) {
    setOpenId(stageId);
    setWanted({ key: itemId ? `item ${itemId}` : `stage ${stageId}` });
  }

  return {
    list: { rows, listRef, keyOf: (row: OutlineRow) => row.key },
    show,
    toggle: (id: string) => (id === openId ? setOpenId(null) : show(id)),
  };
}
