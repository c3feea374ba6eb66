import { bound } from '../../../components/fields/FormField';
import { TextField } from '../../../components/fields/TextField';
import type { FieldsForm } from '../../../hooks/useFieldsForm';

export function PinField({ form }: { form: FieldsForm<{ pin: string }> }) {
  return (
    <TextField
      label="PIN"
      secureTextEntry
      autoComplete="one-time-code"
      keyboardType="number-pad"
      onSubmitEditing={form.submit}
      {...bound<string, { pin: string }>(form, 'pin')}
    />
  );
}
