import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { afterClosing } from './afterClosing';

let leaving = 0;

/** Holds a modal back while another is leaving, since iOS would never show it. */
export function useTurnToOpen(): boolean {
  const [open, setOpen] = useState(false);
  useEffect(() => {
    // A modal hears nothing of a keyboard that is up already, and would open under it.
    Keyboard.dismiss();
    if (leaving > 0) {
      afterClosing(() => setOpen(true));
    } else {
      setOpen(true);
    }
    return () => {
      leaving++;
      afterClosing(() => leaving--);
    };
  }, []);
  return open;
}
