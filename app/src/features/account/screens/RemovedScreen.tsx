import LogOut from 'lucide-react-native/icons/log-out';
import Share from 'lucide-react-native/icons/share';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { NothingYet } from '../../../components/NothingYet';
import { Screen } from '../../../components/Screen';
import { useIsRemoved, useRemoved } from '../hooks/useRemoved';

function RemovedScreen() {
  const { company, email, hasUnsent, advice, share, signOut } = useRemoved();
  return (
    <Screen
      title={company}
      subtitle={email}
      bar={
        <>
          {hasUnsent && (
            <Button
              icon={Share}
              label="Share unsent work"
              busy={share.busy}
              onPress={share.run}
            />
          )}
          <Button
            kind="plain"
            icon={LogOut}
            label="Sign out"
            busy={signOut.busy}
            onPress={signOut.run}
          />
        </>
      }
    >
      <NothingYet
        icon={UserMinus}
        title="You are no longer in this company"
        advice={advice}
      />
    </Screen>
  );
}

export function UnlessRemoved({ children }: { children: ReactNode }) {
  return useIsRemoved() ? <RemovedScreen /> : children;
}
