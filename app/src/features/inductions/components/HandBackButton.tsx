import Lock from 'lucide-react-native/icons/lock';
import { useState } from 'react';
import { Button, IconButton } from '../../../components/Button';
import { FormField } from '../../../components/fields/FormField';
import { SubmitBar } from '../../../components/FormScreen';
import { Sheet } from '../../../components/Sheet';
import { Words } from '../../../components/Words';
import { useHandBack } from '../hooks/useGuestLock';
import { PinField } from './PinField';

export function HandBackSheet({ onClose }: { onClose(): void }) {
  const { form, codeSent, sendCode, codeForm } = useHandBack();
  const [forgot, setForgot] = useState(false);
  return (
    <Sheet
      title="Leave the guest screen"
      onClose={onClose}
      bar={<SubmitBar form={codeSent ? codeForm : form} label="Unlock" />}
    >
      {codeSent ? (
        <FormField
          form={codeForm}
          name="code"
          hint="It was emailed to the member who is signed in here."
          input={{ autoComplete: 'one-time-code', keyboardType: 'number-pad' }}
        />
      ) : (
        <PinField form={form} name="pin" />
      )}
      {forgot ? (
        <>
          {!codeSent && (
            <Words kind="small" ink="quiet">
              An emailed code unlocks the app too. That needs a signal, and the
              PIN still works.
            </Words>
          )}
          <Button
            kind="plain"
            label={codeSent ? 'Email a new code' : 'Email me a code'}
            busy={sendCode.busy}
            onPress={sendCode.run}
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
