import { useState } from 'react';
import { useLook } from '../../hooks/useLook';
import type { CalendarInputProps } from './calendarProps';
import { boxOf } from './Labelled';

/** The browser's own picker. */
export function CalendarInput({
  label,
  mode,
  value,
  onChange,
  error,
}: CalendarInputProps) {
  const style = { colorScheme: useLook().scheme };
  // While a date is half typed, the input is empty or has a year such as 0002.
  const [halfTyped, setHalfTyped] = useState<string | null>(null);
  return (
    <input
      type={mode}
      aria-label={label}
      min={mode === 'date' ? '1990-01-01' : undefined}
      max={mode === 'date' ? '2999-12-31' : undefined}
      value={halfTyped ?? value ?? ''}
      onBlur={() => setHalfTyped(null)}
      onChange={({ target }) => {
        const whole = target.value !== '' && target.validity.valid;
        setHalfTyped(whole ? null : target.value);
        if (whole) {
          onChange(target.value);
        }
      }}
      style={style}
      className={`${boxOf(error)} w-full font-sans text-base text-foreground`}
    />
  );
}
