import type { Bag } from '@site-records/domain';
import type { ReactNode } from 'react';
import type { FieldsForm } from '../hooks/useFieldsForm';
import { Button } from './Button';
import { useSubmitsOnEnter } from './fields/enterKey';
import { Notice } from './Notice';
import { Screen, type ScreenProps } from './Screen';

type Form = Pick<FieldsForm<Bag>, 'failure' | 'busy' | 'submit'> & {
  errors: object;
  discardDraft?(): void;
  overtaken?: { changes: string[]; takeSaved(): void };
};

/** The button that submits a form, under whatever stopped it last time. */
export function SubmitBar({ form, label }: { form: Form; label: string }) {
  useSubmitsOnEnter(form.submit);
  const [first, ...others] = Object.values(form.errors);
  // The field may have scrolled out of sight.
  const invalid =
    typeof first === 'string' && others.length === 0
      ? `Check the marked field: ${first}`
      : 'Check the marked fields.';
  const problem = first ? invalid : form.failure;
  return (
    <>
      {!!problem && <Notice tone="fail" text={problem} />}
      <Button label={label} busy={form.busy} onPress={form.submit} />
    </>
  );
}

/** Says where the form differs from what is saved, other than by this visit's typing. */
export function DraftNotice({ form }: { form: Form }) {
  if (form.overtaken) {
    const { changes, takeSaved } = form.overtaken;
    return (
      <Notice
        tone="hold"
        text={`Changed since you began: ${changes.join(', ')}. Saving replaces that change with yours.`}
      >
        <Button kind="link" label="Discard mine" onPress={takeSaved} />
      </Notice>
    );
  }
  return form.discardDraft ? (
    <Notice text="This is the draft that you left unsaved.">
      <Button kind="link" label="Discard" onPress={form.discardDraft} />
    </Notice>
  ) : null;
}

interface Props extends Omit<ScreenProps, 'bar'> {
  form: Form;
  submitLabel: string;
  children: ReactNode;
}

export function FormScreen({ form, submitLabel, children, ...frame }: Props) {
  return (
    <Screen {...frame} bar={<SubmitBar form={form} label={submitLabel} />}>
      <DraftNotice form={form} />
      {children}
    </Screen>
  );
}
