import type { ComponentProps } from 'react';
import { Chips } from '../Chips';
import { Labelled, type FieldProps } from './Labelled';

/** So few choices that each is one tap away. */
export function ChipsField({
  error,
  hint,
  ...chips
}: FieldProps<string> & ComponentProps<typeof Chips<string>>) {
  return (
    <Labelled label={chips.label} error={error} hint={hint}>
      <Chips {...chips} />
    </Labelled>
  );
}
