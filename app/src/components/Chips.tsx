import { View } from 'react-native';
import { Tappable } from './Tappable';
import { Words } from './Words';

interface Props<Value> {
  /** Names the group for a screen reader. */
  label: string;
  choices: readonly (readonly [value: Value, words: string])[];
  value: Value;
  onChange(value: Value): void;
}

/** A few choices in a row, one tap each: filters, weather. */
export function Chips<Value extends string | null>({
  label,
  choices,
  value,
  onChange,
}: Props<Value>) {
  return (
    <View
      role="radiogroup"
      aria-label={label}
      className="flex-row flex-wrap gap-x-2"
    >
      {choices.map(([one, words]) => (
        <Tappable
          key={String(one)}
          role="radio"
          aria-checked={one === value}
          onPress={() => onChange(one)}
          className="min-h-12 min-w-12 max-w-full justify-center active:opacity-70"
        >
          <View
            className={`items-center rounded-full px-3.5 py-2 ${one === value ? 'bg-primary' : 'bg-quiet/10'}`}
          >
            <Words
              kind="label"
              ink={one === value ? 'on-solid' : 'quiet-ink'}
              numberOfLines={1}
            >
              {words}
            </Words>
          </View>
        </Tappable>
      ))}
    </View>
  );
}
