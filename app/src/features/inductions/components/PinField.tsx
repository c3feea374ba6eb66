import type { Bag } from '@site-records/domain';
import { bound } from '../../../components/fields/FormField';
import { TextField } from '../../../components/fields/TextField';
import type { FieldsForm } from '../../../hooks/useFieldsForm';

export function PinField<Values extends Bag>({
  form,
  name,
}: {
  form: FieldsForm<Values>;
  name: keyof Values & string;
}) {
  return (
    <TextField
      label={form.fields[name]?.is.label ?? name}
      secureTextEntry
      autoComplete="one-time-code"
      keyboardType="number-pad"
      onSubmitEditing={form.submit}
      {...bound<string, Values>(form, name)}
    />
  );
}
