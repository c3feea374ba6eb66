import { field } from '@site-records/domain';
import { useMemo } from 'react';
import { useFieldsForm } from '../hooks/useFieldsForm';
import { Button } from './Button';
import { bound } from './fields/FormField';
import { TextField } from './fields/TextField';
import { Notice } from './Notice';
import { Sheet } from './Sheet';
import { Words } from './Words';

interface Props {
  title: string;
  /** What will happen, and what is kept. */
  consequence: string;
  /** Of the box for the reason. */
  label: string;
  confirmLabel: string;
  onConfirm(reason: string): Promise<unknown>;
  onClose(): void;
}

/** Asks for a reason before something that goes on the record. */
export function ReasonSheet(props: Props) {
  const { title, consequence, label, confirmLabel, onConfirm, onClose } = props;
  const form = useFieldsForm({
    fields: useMemo(() => ({ reason: field.text(label) }), [label]),
    initial: { reason: '' },
    onSubmit: ({ reason }) => onConfirm(reason).then(onClose),
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      bar={
        <Button
          kind="danger"
          label={confirmLabel}
          busy={form.busy}
          onPress={form.submit}
        />
      }
    >
      <Words>{consequence}</Words>
      <TextField multiline label={label} {...bound<string>(form, 'reason')} />
      {!!form.failure && <Notice tone="fail" text={form.failure} />}
    </Sheet>
  );
}
