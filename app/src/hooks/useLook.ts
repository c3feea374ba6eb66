import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { LOOKS } from '../pages/theme';

export const LOOK_CHOICES = {
  system: 'Match this device',
  light: 'Light',
  dark: 'Dark',
};

export type LookChoice = keyof typeof LOOK_CHOICES;

export const LookContext = createContext({
  choice: 'system' as LookChoice,
  choose: (_choice: LookChoice) => {},
});

export function useLook() {
  const { choice } = useContext(LookContext);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return LOOKS[choice === 'system' ? system : choice];
}
