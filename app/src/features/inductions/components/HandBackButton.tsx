import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { Button, IconButton } from '../../../components/Button';
import { SubmitBar } from '../../../components/FormScreen';
import { Sheet } from '../../../components/Sheet';
import { Words } from '../../../components/Words';
import { useHandBack } from '../hooks/useGuestLock';
import { PinField } from './PinField';

function HandBackSheet({ onClose }: { onClose(): void }) {
  const { form, signOut } = useHandBack();
  const [forgot, setForgot] = useState(false);
  return (
    <Sheet
      title="Leave the guest screen"
      onClose={onClose}
      bar={<SubmitBar form={form} label="Unlock" />}
    >
      <PinField form={form} />
      {forgot ? (
        <>
          <Words kind="small" ink="quiet">
            Sign out of the app, then sign in with a new emailed code. That
            needs a connection. Nothing on this device is lost.
          </Words>
          <Button
            kind="danger"
            label="Sign out of the app"
            busy={signOut.busy}
            onPress={signOut.run}
          />
        </>
      ) : (
        <Button
          kind="link"
          label="Forgot the PIN?"
          onPress={() => setForgot(true)}
        />
      )}
    </Sheet>
  );
}

export function HandBackButton() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon={Lock}
        label="Staff only"
        onPress={() => setOpen(true)}
      />
      {open && <HandBackSheet onClose={() => setOpen(false)} />}
    </>
  );
}
