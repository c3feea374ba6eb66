import { formatDay } from '@site-records/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { useLook } from '../../hooks/useLook';
import { Words } from '../Words';
import type { CalendarInputProps } from './calendarProps';
import { boxOf } from './Labelled';

/** The browser's own picker. It orders a date by the browser's language, so at rest the month is spelt out over it. */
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
  const [focused, setFocused] = useState(false);
  const spelt = mode === 'date' && !focused;
  return (
    <View className="justify-center">
      <input
        type={mode}
        aria-label={label}
        min={mode === 'date' ? '1990-01-01' : undefined}
        max={mode === 'date' ? '2999-12-31' : undefined}
        value={halfTyped ?? value ?? ''}
        onFocus={() => setFocused(true)}
        onBlur={() => {
          setFocused(false);
          setHalfTyped(null);
        }}
        onChange={({ target }) => {
          const whole = target.value !== '' && target.validity.valid;
          setHalfTyped(whole ? null : target.value);
          if (whole) {
            onChange(target.value);
          }
        }}
        style={style}
        className={`${boxOf(error)} w-full font-sans text-base ${spelt ? 'text-transparent' : 'text-foreground'}`}
      />
      {spelt && (
        <Words
          aria-hidden
          ink={value ? 'foreground' : 'quiet'}
          className="pointer-events-none absolute px-3"
        >
          {value ? formatDay(value) : 'Choose'}
        </Words>
      )}
    </View>
  );
}
