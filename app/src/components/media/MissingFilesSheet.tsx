import { missingPhotosType } from '@site-records/domain';
import { useFieldsForm } from '../../hooks/useFieldsForm';
import { Button } from '../Button';
import { bound } from '../fields/FormField';
import { TextField } from '../fields/TextField';
import { Notice } from '../Notice';
import { Sheet } from '../Sheet';
import { Words } from '../Words';

interface Props {
  /** "1 signature and 2 photos" */
  what: string;
  onDeclare(reason: string): Promise<unknown>;
  onClose(): void;
}

export function MissingFilesSheet({ what, onDeclare, onClose }: Props) {
  const form = useFieldsForm({
    fields: missingPhotosType.fields,
    initial: { reason: '' },
    onSubmit: ({ reason }) => onDeclare(reason).then(onClose),
  });
  return (
    <Sheet
      title={`Declare ${what} missing`}
      onClose={onClose}
      bar={
        <Button
          kind="danger"
          label="Declare missing"
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      <Words>
        Do this only for what is gone for good. The PDF will say that it is
        missing, with your name and reason, and is never made again.
      </Words>
      <TextField
        multiline
        label="What happened"
        {...bound<string>(form, 'reason')}
      />
      {!!form.failure && <Notice tone="fail" text={form.failure} />}
    </Sheet>
  );
}
