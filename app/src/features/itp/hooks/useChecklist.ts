import type { FlashListRef } from '@shopify/flash-list';
import {
  passableItems,
  unfinishedItems,
  type ChecklistItem,
  type ItemResult,
  type ItemResultPatch,
} from '@site-records/domain';
import { useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useLiveResults } from './useLiveResults';

export interface ResultsAsSeen {
  results: ItemResult[];
  seq: number;
}

interface Options {
  items: readonly ChecklistItem[];
  /** The record that holds the results; null until something is recorded. */
  saved: ResultsAsSeen | null;
  save(patches: ItemResultPatch[], seenSeq: number): Promise<unknown>;
}

/** Runs one checklist: its results as they are entered, what is missing, and "Pass the rest". */
export function useChecklist({ items, saved, save }: Options) {
  const seenSeq = useRef(0);
  const live = useLiveResults(saved?.results, patches =>
    save(patches, seenSeq.current),
  );
  // Typing covers what others put in the same box meanwhile, so it does not count as seen.
  if (!live.saving) {
    seenSeq.current = saved?.seq ?? 0;
  }
  const { byItem, record } = live;
  const list = useRef<FlashListRef<ChecklistItem>>(null);
  const [showMissing, setShowMissing] = useState(false);
  const [passedIds, setPassedIds] = useState<readonly string[]>([]);

  const results = useMemo(() => [...byItem.values()], [byItem]);
  const missing = unfinishedItems(items, results);
  const passable = passableItems(items, results);
  const undoable = passedIds.filter(id => byItem.get(id)?.outcome === 'pass');

  function goToMissing() {
    setShowMissing(true);
    void list.current?.scrollToIndex({
      index: missing[0]?.index ?? 0,
      animated: true,
    });
  }

  return {
    ...live,
    items,
    /** As on the screen, with anything still being typed. */
    results,
    asSeen: (): ResultsAsSeen => ({ results, seq: seenSeq.current }),
    list,
    missingCount: missing.length,
    showMissing,
    goToMissing,
    /** Saves any typing, and says whether every item is finished. If not, it shows what is missing. */
    confirmFinished(): boolean {
      Keyboard.dismiss();
      void live.flush();
      if (missing.length > 0) {
        goToMissing();
      }
      return missing.length === 0;
    },
    passTheRest:
      passable.length > 0
        ? () => {
            setPassedIds([...undoable, ...passable.map(item => item.id)]);
            void record(
              ...passable.map(({ id }) => ({
                itemId: id,
                outcome: 'pass' as const,
              })),
            );
          }
        : undefined,
    undoPassTheRest:
      undoable.length > 0
        ? () => {
            setPassedIds([]);
            void record(...undoable.map(itemId => ({ itemId, outcome: null })));
          }
        : undefined,
  };
}

export type Checklist = ReturnType<typeof useChecklist>;
