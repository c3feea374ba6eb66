import { useCallback, useEffect, useRef, useState } from 'react';

const PAUSE_MS = 500;

/** Props for a text field that saves itself: after a pause in typing, on leaving it, and on unmounting. */
export function useSavedText(
  saved: string,
  save: (text: string) => Promise<unknown>,
) {
  const [typed, setTyped] = useState<string | null>(null);
  const state = useRef({ save, unsaved: null as string | null });
  state.current.save = save;

  const flush = useCallback(() => {
    const { unsaved } = state.current;
    state.current.unsaved = null;
    if (unsaved !== null) {
      void state.current.save(unsaved);
    }
  }, []);

  useEffect(() => {
    const pause = setTimeout(flush, PAUSE_MS);
    return () => clearTimeout(pause);
  }, [typed, flush]);
  useEffect(() => flush, [flush]);

  // Once the record has caught up with the typing, others' changes show again.
  if (typed === saved) {
    setTyped(null);
  }

  return {
    value: typed ?? saved,
    onChange(text: string) {
      state.current.unsaved = text;
      setTyped(text);
    },
    onBlur: flush,
  };
}
