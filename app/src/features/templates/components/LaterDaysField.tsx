import { useState } from 'react';
import { CheckField } from '../../../components/fields/CheckField';
import type { FieldProps } from '../../../components/fields/Labelled';
import { NumberField } from '../../../components/fields/NumberField';

/** Concrete's strength is the usual one. */
const USUAL_DAYS = 28;

export function LaterDaysField({
  value,
  error,
  onChange,
}: Omit<FieldProps<number | null>, 'label'>) {
  const [retyping, setRetyping] = useState(false);
  const later = value !== null || retyping;
  return (
    <>
      <CheckField
        label="The result comes later"
        value={later}
        onChange={on => {
          setRetyping(false);
          onChange(on ? USUAL_DAYS : null);
        }}
      />
      {later && (
        <NumberField
          whole
          label="Days until the result"
          unit="days"
          hint="The stage can be signed while it is awaited."
          value={value}
          error={error}
          onChange={days => {
            setRetyping(true);
            // What is no number stays as typed, and stops the save.
            onChange(days as number | null);
          }}
        />
      )}
    </>
  );
}
