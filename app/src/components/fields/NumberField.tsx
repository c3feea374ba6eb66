import {
  readNumber,
  unitOfLabel,
  type TypedNumber,
} from '@site-records/domain';
import { useState } from 'react';
import type { FieldProps } from './Labelled';
import { TextField, type TextFieldProps } from './TextField';

export type { TypedNumber };

type Props = FieldProps<TypedNumber> &
  Omit<TextFieldProps, 'value' | 'onChange'> & {
    whole?: boolean;
    /** May be typed after the number. A label that ends "(mm)" gives its own. */
    unit?: string;
  };

export function NumberField({ value, onChange, whole, unit, ...field }: Props) {
  const read = (text: string) =>
    readNumber(text, unit ?? unitOfLabel(field.label));
  const [typed, setTyped] = useState('');
  return (
    <TextField
      // The decimal keypad has no minus sign.
      keyboardType={whole ? 'number-pad' : 'numbers-and-punctuation'}
      {...field}
      value={read(typed) === value ? typed : String(value ?? '')}
      onChange={text => {
        setTyped(text);
        onChange(read(text));
      }}
    />
  );
}
