import { createContext, useContext, useEffect, type RefObject } from 'react';
import { Platform } from 'react-native';
import { useWide } from '../../navigation/panes';

export type Submit = (() => void) | null;

/** Each screen and sheet holds what submits its form. */
export const FormSubmit = createContext<RefObject<Submit> | null>(null);

export function useSubmitsOnEnter(submit: () => void): void {
  const held = useContext(FormSubmit);
  useEffect(() => {
    if (held) {
      held.current = submit;
      return () => void (held.current = null);
    }
    return undefined;
  }, [held, submit]);
}

/** At a desk, Enter submits the form. On a phone the same key only puts the keyboard away. */
export function useEnterKey() {
  const held = useContext(FormSubmit);
  return useWide() && Platform.OS === 'web'
    ? () => held?.current?.()
    : undefined;
}
