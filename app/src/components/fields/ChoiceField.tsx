import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { MenuSheet } from '../MenuSheet';
import { Labelled, type FieldProps } from './Labelled';
import { PickerBox } from './PickerBox';

interface Props<Value> extends FieldProps<Value> {
  choices: readonly (readonly [value: Value, words: string])[];
}

export function ChoiceField<Value extends string | null>(props: Props<Value>) {
  const { label, value, onChange, choices, error, hint } = props;
  const [open, setOpen] = useState(false);
  return (
    <Labelled label={label} error={error} hint={hint}>
      <PickerBox
        label={label}
        shown={choices.find(([one]) => one === value)?.[1]}
        icon={ChevronDown}
        error={error}
        onPress={() => setOpen(true)}
      />
      {open && (
        <MenuSheet
          title={label}
          onClose={() => setOpen(false)}
          options={choices.map(([one, title]) => ({
            key: String(one),
            title,
            chosen: one === value,
            onPress: () => onChange(one),
          }))}
        />
      )}
    </Labelled>
  );
}
