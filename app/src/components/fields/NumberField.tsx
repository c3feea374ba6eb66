import { useState } from 'react';
import type { FieldProps } from './Labelled';
import { TextField, type TextFieldProps } from './TextField';

/** Blank is null. Text that is no number stays text, for the form to refuse. */
export type TypedNumber = number | string | null;

export function readNumber(text: string): TypedNumber {
  const plain = text.trim();
  // "1,250" could be a thousands separator or a decimal comma, so it is not guessed.
  const ambiguous = /^-?[1-9]\d{0,2},\d{3}$/.test(plain);
  if (!ambiguous && /^-?(\d+[.,]?\d*|[.,]\d+)$/.test(plain)) {
    return Number(plain.replace(',', '.'));
  }
  return plain || null;
}

type Props = FieldProps<TypedNumber> &
  Omit<TextFieldProps, 'value' | 'onChange'> & { whole?: boolean };

export function NumberField({ value, onChange, whole, ...field }: Props) {
  const [typed, setTyped] = useState('');
  return (
    <TextField
      // The decimal keypad has no minus sign.
      keyboardType={whole ? 'number-pad' : 'numbers-and-punctuation'}
      {...field}
      value={readNumber(typed) === value ? typed : String(value ?? '')}
      onChange={text => {
        setTyped(text);
        onChange(readNumber(text));
      }}
    />
  );
}
