import {
  blankResult,
  resultsByItem,
  sameValue,
  type ItemResult,
  type ItemResultPatch,
} from '@site-records/domain';
import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { tellError } from '../../../hooks/useAction';

const PAUSE_MS = 500;

/** Typing that never pauses is saved this often. */
const MOST_UNSAVED_MS = 1000;

const VALUES = ['outcome', 'reading', 'note'] as const;

/** What was entered on an item, by item id. */
type Entries = ReadonlyMap<
  string,
  Pick<ItemResultPatch, 'itemId' | (typeof VALUES)[number]>
>;

function withPatches(
  entries: Entries,
  patches: readonly ItemResultPatch[],
): Entries {
  const next = new Map(entries);
  for (const patch of patches) {
    const given = VALUES.filter(name => patch[name] !== undefined).map(name => [
      name,
      patch[name],
    ]);
    const { itemId } = patch;
    next.set(itemId, {
      ...next.get(itemId),
      itemId,
      ...Object.fromEntries(given),
    });
  }
  return next;
}

/** Leaves out each value that the record has caught up with, so that others' changes to it show again. */
function stillAhead(
  entries: Entries,
  stored: ReadonlyMap<string, ItemResult>,
  typed: Entries,
): Entries {
  const ahead = [...entries.values()].flatMap(entry => {
    const { itemId } = entry;
    const result = stored.get(itemId) ?? blankResult(itemId);
    return VALUES.filter(
      name =>
        entry[name] !== undefined &&
        (entry[name] !== result[name] ||
          typed.get(itemId)?.[name] !== undefined),
    ).map(name => ({ itemId, [name]: entry[name] }));
  });
  return withPatches(new Map(), ahead);
}

/**
 * A checklist's results with what is being entered laid on top, so that a tap
 * paints before it is saved and typing outlives the row that it began in.
 */
export function useLiveResults(
  saved: readonly ItemResult[] | undefined,
  save: (patches: ItemResultPatch[]) => Promise<unknown>,
) {
  const [entered, setEntered] = useState<Entries>(new Map());
  const [writing, setWriting] = useState(0);
  const state = useRef({ save, typed: new Map() as Entries });
  state.current.save = save;

  /** Saves the patches, along with any typing that is waiting. */
  const record = useCallback(async (...patches: ItemResultPatch[]) => {
    const typed = state.current.typed;
    const all = new Map<string, ItemResultPatch>(typed);
    patches.forEach(patch =>
      all.set(patch.itemId, { ...all.get(patch.itemId), ...patch }),
    );
    if (all.size === 0) {
      return;
    }
    state.current.typed = new Map();
    setEntered(now => withPatches(now, patches));
    setWriting(count => count + 1);
    try {
      await state.current.save([...all.values()]);
    } catch (error) {
      tellError(error);
      // Taps go back to what is saved. Typing stays, and goes with the next save.
      const kept = withPatches(typed, [...state.current.typed.values()]);
      state.current.typed = kept;
      setEntered(kept);
    }
    setWriting(count => count - 1);
  }, []);

  const pause = useRef<ReturnType<typeof setTimeout>>(undefined);
  const limit = useRef<ReturnType<typeof setTimeout>>(undefined);
  const flush = useCallback(() => {
    clearTimeout(pause.current);
    clearTimeout(limit.current);
    limit.current = undefined;
    return record();
  }, [record]);

  /** Shows the patch now, and saves it soon. */
  const type = useCallback(
    (patch: ItemResultPatch) => {
      state.current.typed = withPatches(state.current.typed, [patch]);
      setEntered(now => withPatches(now, [patch]));
      clearTimeout(pause.current);
      pause.current = setTimeout(flush, PAUSE_MS);
      limit.current ??= setTimeout(flush, MOST_UNSAVED_MS);
    },
    [flush],
  );

  useEffect(() => {
    const leaving = AppState.addEventListener('change', flush);
    return () => {
      leaving.remove();
      void flush();
    };
  }, [flush]);

  const stored = useMemo(() => resultsByItem(saved), [saved]);
  const ahead = stillAhead(entered, stored, state.current.typed);
  if (writing === 0 && !sameValue([...ahead], [...entered])) {
    setEntered(ahead);
  }

  const byItem = useMemo(() => {
    const shown = new Map(stored);
    entered.forEach((entry, id) =>
      shown.set(id, { ...(stored.get(id) ?? blankResult(id)), ...entry }),
    );
    return shown;
  }, [stored, entered]);

  return {
    byItem,
    saving: writing > 0 || entered.size > 0,
    record,
    type,
    flush,
  };
}
