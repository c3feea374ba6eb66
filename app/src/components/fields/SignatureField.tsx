import Signature from 'lucide-react-native/icons/signature';
import { useState } from 'react';
import { useDevice } from '../../hooks/useDevice';
import { useFieldsForm } from '../../hooks/useFieldsForm';
import { Button } from '../Button';
import { SubmitBar } from '../FormScreen';
import { SignatureBox } from '../media/SignatureBox';
import { StoredFiles } from '../media/StoredFiles';
import { Sheet } from '../Sheet';
import { Labelled, type FieldProps } from './Labelled';

interface Props extends FieldProps<string | null> {
  projectId: string;
}

const NO_FIELDS = {};

function SignaturePadSheet({
  label,
  onChange,
  projectId,
  onClose,
}: Props & { onClose(): void }) {
  const { files } = useDevice();
  const [drawing, setDrawing] = useState(false);
  const form = useFieldsForm({
    fields: NO_FIELDS,
    initial: { png: null as string | null },
    async onSubmit({ png }) {
      if (!png) {
        throw new Error('Draw your signature in the box first.');
      }
      onChange(await files.keep(projectId, 'signature', png));
      onClose();
    },
  });
  return (
    <Sheet
      title={label}
      onClose={onClose}
      still={drawing}
      bar={<SubmitBar form={form} label="Use this signature" />}
    >
      <SignatureBox
        onChange={png => form.set('png', png)}
        onDrawing={setDrawing}
      />
    </Sheet>
  );
}

/** A signature that locks nothing. It is drawn in a sheet, where the form cannot scroll under the finger. */
export function SignatureField(props: Props) {
  const { label, value, onChange, error, hint } = props;
  const [signing, setSigning] = useState(false);
  return (
    <Labelled label={label} error={error} hint={hint}>
      {value ? (
        <>
          <StoredFiles label={label} ids={[value]} kinds={['signature']} />
          <Button
            kind="link"
            label="Clear signature"
            spoken={`Clear ${label}`}
            onPress={() => onChange(null)}
          />
        </>
      ) : (
        <Button
          kind="plain"
          icon={Signature}
          label="Sign"
          spoken={`Sign: ${label}`}
          onPress={() => setSigning(true)}
        />
      )}
      {signing && (
        <SignaturePadSheet {...props} onClose={() => setSigning(false)} />
      )}
    </Labelled>
  );
}
