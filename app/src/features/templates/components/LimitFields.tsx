import {
  readNumber,
  type FieldProblems,
  type Measurement,
  type TypedNumber,
} from '@site-records/domain';
import { View } from 'react-native';
import { NumberField } from '../../../components/fields/NumberField';
import { TextField } from '../../../components/fields/TextField';

const LIMIT_LABELS = [
  ['min', 'Lowest'],
  ['max', 'Highest'],
] as const;

interface Props {
  value: Measurement;
  problems: FieldProblems;
  onChange(value: Measurement): void;
  /** Where the unit is not for the admin to choose. */
  fixedUnit?: string;
}

/** A reading's limits and unit. A limit that is no number stays as typed, and stops the save. */
export function LimitFields({ value, problems, onChange, fixedUnit }: Props) {
  // "30 mm" may be typed before the unit is.
  const reread = (limit: TypedNumber, unit: string) =>
    (typeof limit === 'string' ? readNumber(limit, unit) : limit) as
      number | null;
  return (
    <View className="flex-row gap-2">
      {LIMIT_LABELS.map(([limit, label]) => (
        <View key={limit} className="flex-1">
          <NumberField
            label={label}
            unit={fixedUnit ?? value.unit}
            value={value[limit]}
            error={problems[limit]}
            onChange={typed => onChange({ ...value, [limit]: typed })}
          />
        </View>
      ))}
      {!fixedUnit && (
        <View className="flex-1">
          <TextField
            label="Unit"
            autoCapitalize="none"
            autoCorrect={false}
            value={value.unit}
            error={problems.unit}
            onChange={unit =>
              onChange({
                unit,
                min: reread(value.min, unit),
                max: reread(value.max, unit),
              })
            }
          />
        </View>
      )}
    </View>
  );
}
