import { ChipsField } from './ChipsField';
import type { FieldProps } from './Labelled';

const CHOICES = [
  ['true', 'Yes'],
  ['false', 'No'],
] as const;

/** Unlike a tick box, it can be left unanswered. A second tap takes the answer back. */
export function YesNoField({
  value,
  onChange,
  ...field
}: FieldProps<boolean | null>) {
  return (
    <ChipsField
      {...field}
      choices={CHOICES}
      value={String(value)}
      onChange={chosen =>
        onChange(chosen === String(value) ? null : chosen === 'true')
      }
    />
  );
}
