import {
  dotted,
  limitsText,
  outsideLimits,
  type Measurement,
} from '@site-records/domain';
import { useState } from 'react';
import { View } from 'react-native';
import { NumberField } from '../../../components/fields/NumberField';
import { Words } from '../../../components/Words';

interface Props {
  itemNumber: string;
  measurement: Measurement;
  reading: number | null;
  onChange(reading: number | null): void;
  onBlur(): void;
}

function limitsNote(measurement: Measurement, outside: boolean): string {
  const limits = limitsText(measurement);
  if (!outside) {
    return limits ? `Limit: ${limits}` : '';
  }
  return measurement.min !== null && measurement.max !== null
    ? `Outside ${limits}`
    : `Must be ${limits}`;
}

/** An item's measurement, beside its limits. Text that is no number stays in the box and counts as no reading. */
export function ReadingField({
  itemNumber,
  measurement,
  reading,
  onChange,
  onBlur,
}: Props) {
  const [unreadable, setUnreadable] = useState<string | null>(null);
  const outside = outsideLimits(measurement, reading);
  const faulty =
    outside ||
    (reading === null && unreadable !== null && /[^-+−.,]/.test(unreadable));
  return (
    <View className="flex-row items-center gap-2">
      <View className="w-24">
        <NumberField
          unlabelled
          label={dotted(`Reading for ${itemNumber}`, measurement.unit)}
          unit={measurement.unit}
          placeholder="Reading"
          flagged={faulty}
          value={reading ?? unreadable}
          onBlur={onBlur}
          onChange={typed => {
            const number =
              typeof typed === 'number' &&
              Math.abs(typed) <= Number.MAX_SAFE_INTEGER;
            setUnreadable(number || typed === null ? null : String(typed));
            onChange(number ? typed : null);
          }}
        />
      </View>
      {!!measurement.unit && (
        <Words kind="label" className="max-w-20">
          {measurement.unit}
        </Words>
      )}
      <Words
        role={faulty ? 'alert' : undefined}
        kind={faulty ? 'label' : 'small'}
        ink={faulty ? 'fail-ink' : 'quiet'}
        className="flex-1 text-right"
      >
        {faulty && !outside
          ? 'Type only a number, such as 1250 or 2.5'
          : limitsNote(measurement, outside)}
      </Words>
    </View>
  );
}
