import { TextInput, type TextInputProps } from 'react-native';
import { useLook } from '../../hooks/useLook';
import { forgetTap } from '../secondTap';
import { MOST_TEXT_SCALE } from '../textScale';
import { useEnterKey } from './enterKey';
import { boxOf, Labelled, type FieldProps } from './Labelled';

export interface TextFieldProps
  extends FieldProps<string>, Omit<TextInputProps, 'value' | 'onChange'> {
  /** Leaves the label to screen readers, where what is around the field says it. */
  unlabelled?: boolean;
  /** Outlines it as an error does, where the reason is shown beside it. */
  flagged?: boolean;
}

export function TextField({
  label,
  value,
  onChange,
  error,
  hint,
  unlabelled,
  flagged,
  ...input
}: TextFieldProps) {
  const onEnter = useEnterKey();
  const submits = !input.multiline && input.inputMode !== 'search';
  return (
    <Labelled label={unlabelled ? undefined : label} error={error} hint={hint}>
      <TextInput
        aria-label={label}
        value={value}
        onChangeText={text => {
          forgetTap();
          onChange(text.replaceAll('\0', ''));
        }}
        onSubmitEditing={submits ? onEnter : undefined}
        placeholderTextColor={useLook().colours.quiet}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        maxFontSizeMultiplier={MOST_TEXT_SCALE}
        // With a line height, iOS sets a single line too low.
        className={`${boxOf(error ?? flagged)} py-2.5 font-sans text-foreground ${input.multiline ? 'min-h-20 text-base' : 'text-[16px]'}`}
        {...input}
      />
    </Labelled>
  );
}
