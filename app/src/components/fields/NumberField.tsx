import { readNumber, type TypedNumber } from '@site-records/domain';
import { useState } from 'react';
import type { FieldProps } from './Labelled';
import { TextField, type TextFieldProps } from './TextField';

export type { TypedNumber };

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
