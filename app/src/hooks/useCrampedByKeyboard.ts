import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

/** A header, a field and the main button. */
const LEAST_ROOM = 300;

/** Whether the keyboard leaves no room for a header, as on a phone held sideways. */
export function useCrampedByKeyboard(): boolean {
  const [cramped, setCramped] = useState(false);
  useEffect(() => {
    const changes = [
      Keyboard.addListener(
        'keyboardDidShow',
        ({ endCoordinates: { screenY } }) =>
          // iOS reports 0 where cross-fade transitions are preferred.
          setCramped(screenY > 0 && screenY < LEAST_ROOM),
      ),
      Keyboard.addListener('keyboardDidHide', () => setCramped(false)),
    ];
    return () => changes.forEach(change => change.remove());
  }, []);
  return cramped;
}
