import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** Gives Android's back button an action, for steps that the navigator does not know of. */
export function useBackButton(action: (() => void) | null): void {
  useEffect(() => {
    const presses = BackHandler.addEventListener('hardwareBackPress', () => {
      action?.();
      return action !== null;
    });
    return () => presses.remove();
  }, [action]);
}
