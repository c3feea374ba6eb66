import { Button } from '../../../components/Button';
import { TextField } from '../../../components/fields/TextField';
import type { PassReader } from '../hooks/usePass';

export function PassEntry({ reader: { entry, read } }: { reader: PassReader }) {
  const submit = () => read(entry.value);
  return (
    <>
      <TextField
        label="Pass code"
        hint="The 8 characters under the pass's QR code."
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={submit}
        {...entry}
      />
      <Button kind="plain" label="Use pass" onPress={submit} />
    </>
  );
}
