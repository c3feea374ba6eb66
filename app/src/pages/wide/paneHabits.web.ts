import { useEffect } from 'react';
import type { ViewStyle } from 'react-native';

/** It also takes the screen's controls out of the Tab key's way. */
export const COVERED: ViewStyle = { display: 'none' };

/** A record that opens beside its list takes the focus, Escape closes it, and the focus goes back to its row. */
export function usePaneKeys(record: string | undefined, back: () => void) {
  useEffect(() => {
    const pane = document.querySelector<HTMLElement>(
      '[data-testid=record-pane]',
    );
    if (!record || !pane) {
      return undefined;
    }
    const opener = document.activeElement;
    if (!pane.contains(opener)) {
      pane.tabIndex = -1;
      pane.style.outline = 'none';
      pane.focus();
    }
    const onKey = ({ key, repeat, target }: KeyboardEvent) => {
      const typing =
        target instanceof Element && target.matches('input, textarea');
      const dialog = document.querySelector('[aria-modal=true]');
      if (key === 'Escape' && !repeat && !typing && !dialog) {
        back();
      }
    };
    document.addEventListener('keydown', onKey);
    return () => {
      document.removeEventListener('keydown', onKey);
      if (
        opener instanceof HTMLElement &&
        document.activeElement === document.body
      ) {
        opener.focus();
      }
    };
  }, [record, back]);
}
