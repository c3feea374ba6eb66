import { colorScheme } from 'nativewind';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { StatusBar, useColorScheme, View } from 'react-native';
import { Viewfinder } from '../components/media/Viewfinder';
import { tellError } from '../hooks/useAction';
import { LookContext, useLook, type LookChoice } from '../hooks/useLook';
import type { SecretStore } from '../infrastructure/platform';
import { LOOKS } from './theme';

function Surface({ children }: { children: ReactNode }) {
  const { tokens, scheme } = useLook();
  return (
    <View style={tokens} className="flex-1 bg-background">
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
      <Viewfinder />
    </View>
  );
}

/** Light or dark, as the device has it or as the user chose. */
export function Themed({
  secrets,
  children,
}: {
  secrets: SecretStore;
  children: ReactNode;
}) {
  const [choice, setChoice] = useState<LookChoice>('system');
  useEffect(() => {
    secrets
      .read('look')
      .then(saved => saved && setChoice(saved as LookChoice), tellError);
  }, [secrets]);
  // The keyboard, pickers and share sheet follow the choice too.
  useEffect(() => colorScheme.set(choice), [choice]);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const value = useMemo(
    () => ({
      look: LOOKS[choice === 'system' ? system : choice],
      choice,
      choose(next: LookChoice) {
        setChoice(next);
        secrets.write('look', next).catch(tellError);
      },
    }),
    [choice, system, secrets],
  );
  return (
    <LookContext value={value}>
      <Surface>{children}</Surface>
    </LookContext>
  );
}
