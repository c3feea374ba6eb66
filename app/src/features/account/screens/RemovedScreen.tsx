import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Share from 'lucide-react-native/icons/share';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { NothingYet } from '../../../components/NothingYet';
import { Screen } from '../../../components/Screen';
import { useIsRemoved, useRemoved } from '../hooks/useRemoved';

function RemovedScreen() {
  const { company, email, broughtBack, hasUnsent, advice, share, signOut } =
    useRemoved();
  if (broughtBack) {
    return (
      <Screen
        title={company}
        subtitle={email}
        bar={
          <Button
            icon={LogIn}
            label="Sign in again"
            busy={signOut.busy}
            onPress={signOut.run}
          />
        }
      >
        <NothingYet
          icon={UserCheck}
          title="You are back in this company"
          advice={`An admin has brought you back. Sign in again to carry on${hasUnsent ? ', and your unsent work is sent' : ''}.`}
        />
      </Screen>
    );
  }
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
