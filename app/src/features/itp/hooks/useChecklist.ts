import type { FlashListRef } from '@shopify/flash-list';
import {
  passableItems,
  resultsFingerprint,
  unfinishedItems,
  type ChecklistItem,
  type ItemResult,
  type ItemResultPatch,
} from '@site-records/domain';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { tellError } from '../../../hooks/useAction';
import { useLiveResults } from './useLiveResults';

interface Options {
  items: readonly ChecklistItem[];
  /** As the record holds them. */
  saved: readonly ItemResult[] | undefined;
  save(patches: ItemResultPatch[]): Promise<unknown>;
}

/** Runs one checklist: its results as they are entered, what is missing, and "Pass the rest". */
export function useChecklist({ items, saved, save }: Options) {
  const live = useLiveResults(saved, save);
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
            setPassedIds(passable.map(item => item.id));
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

/**
 * Holds what a signer was shown, from when they are asked to sign. If the
 * results change meanwhile, it lets go and says so: nobody signs what they have not seen.
 */
export function useShownToSigner<
  Shown extends { results: readonly ItemResult[] },
>(current: readonly ItemResult[]) {
  const [shown, setShown] = useState<Shown | null>(null);
  const changed = useMemo(
    () =>
      shown !== null &&
      resultsFingerprint(shown.results) !== resultsFingerprint(current),
    [shown, current],
  );
  useEffect(() => {
    if (changed) {
      setShown(null);
      tellError('The results changed just now. Check them, then sign.');
    }
  }, [changed]);
  return [changed ? null : shown, setShown] as const;
}
