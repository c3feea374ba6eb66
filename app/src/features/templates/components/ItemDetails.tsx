import type { ChecklistItem, FieldProblems } from '@site-records/domain';
import { View } from 'react-native';
import { CheckField } from '../../../components/fields/CheckField';
import { NumberField } from '../../../components/fields/NumberField';
import { TextField } from '../../../components/fields/TextField';

interface Props {
  item: ChecklistItem;
  problems: FieldProblems;
  onChange(part: Partial<ChecklistItem>): void;
}

const LIMIT_LABELS = [
  ['min', 'Lowest'],
  ['max', 'Highest'],
] as const;

/** An item's optional fields. A limit that is no number stays as typed, and stops the save. */
export function ItemDetails({ item, problems, onChange }: Props) {
  const { measurement } = item;
  return (
    <View className="gap-3 pb-3 pr-3">
      <TextField
        multiline
        label="Acceptance criteria"
        value={item.criteria}
        error={problems.criteria}
        onChange={criteria => onChange({ criteria })}
      />
      <TextField
        label="Reference"
        placeholder="Standard, clause or drawing"
        value={item.reference}
        error={problems.reference}
        onChange={reference => onChange({ reference })}
      />
      <CheckField
        label="Takes a measurement"
        value={!!measurement}
        onChange={on =>
          onChange({
            measurement: on ? { unit: '', min: null, max: null } : null,
          })
        }
      />
      {measurement && (
        <View className="flex-row gap-2">
          {LIMIT_LABELS.map(([limit, label]) => (
            <View key={limit} className="flex-1">
              <NumberField
                label={label}
                value={measurement[limit]}
                error={problems[limit]}
                onChange={value =>
                  onChange({ measurement: { ...measurement, [limit]: value } })
                }
              />
            </View>
          ))}
          <View className="flex-1">
            <TextField
              label="Unit"
              autoCapitalize="none"
              autoCorrect={false}
              value={measurement.unit}
              error={problems.unit}
              onChange={unit =>
                onChange({ measurement: { ...measurement, unit } })
              }
            />
          </View>
        </View>
      )}
    </View>
  );
}
