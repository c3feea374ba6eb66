import { Chips } from '../Chips';
import { Labelled, type FieldProps } from './Labelled';

const CHOICES = [
  ['true', 'Yes'],
  ['false', 'No'],
] as const;

/** Unlike a tick box, it can be left unanswered. A second tap takes the answer back. */
export function YesNoField({
  label,
  value,
  onChange,
  error,
  hint,
}: FieldProps<boolean | null>) {
  return (
    <Labelled label={label} error={error} hint={hint}>
      <Chips<string>
        label={label}
        choices={CHOICES}
        value={String(value)}
        onChange={chosen =>
          onChange(chosen === String(value) ? null : chosen === 'true')
        }
      />
    </Labelled>
  );
}
