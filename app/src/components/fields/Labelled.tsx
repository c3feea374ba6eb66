import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Words } from '../Words';

export interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange(value: Value): void;
  error?: string;
  hint?: string;
}

/** The box of every input. */
export const boxOf = (error?: string | boolean) =>
  `min-h-12 rounded-xl border bg-card px-3 ${error ? 'border-fail' : 'border-quiet/40'}`;

interface Props {
  label?: string;
  error?: string;
  hint?: string;
  children: ReactNode;
}

/** An input with its label above, and its error or hint below. */
export function Labelled({ label, error, hint, children }: Props) {
  return (
    <View className="gap-1.5">
      {!!label && <Words kind="label">{label}</Words>}
      {children}
      {!!(error ?? hint) && (
        <Words
          role={error ? 'alert' : undefined}
          kind="small"
          ink={error ? 'fail-ink' : 'quiet'}
        >
          {error ?? hint}
        </Words>
      )}
    </View>
  );
}
