import { createContext, useContext } from 'react';
import { LOOKS } from '../pages/theme';

export const LOOK_CHOICES = {
  system: 'Match this device',
  light: 'Light',
  dark: 'Dark',
};

export type LookChoice = keyof typeof LOOK_CHOICES;

export const LookContext = createContext({
  look: LOOKS.light,
  choice: 'system' as LookChoice,
  choose: (_choice: LookChoice) => {},
});

export const useLook = () => useContext(LookContext).look;
