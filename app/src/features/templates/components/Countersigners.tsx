import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { CheckField } from '../../../components/fields/CheckField';
import { Labelled, type FieldProps } from '../../../components/fields/Labelled';
import { TextField } from '../../../components/fields/TextField';
import { Sheet } from '../../../components/Sheet';
import { Words } from '../../../components/Words';

const USUAL = ['Engineer', 'Certifier', 'Client'];

/** The outside parties who must sign a stage too. */
export function Countersigners({
  label,
  value,
  onChange,
  error,
  outside,
  holders,
}: FieldProps<string[]> & {
  /** The plan's outside parties, which are offered in place of the usual ones. */
  outside: readonly string[];
  /** Those who must sign because they hold an item. */
  holders: readonly string[];
}) {
  const [typed, setTyped] = useState<string>();
  const offered = [
    ...new Set([...(outside[0] ? outside : USUAL), ...value]),
  ].filter(name => !holders.includes(name));

  function add() {
    const name = typed?.trim() ?? '';
    const known = offered.find(one => one.toLowerCase() === name.toLowerCase());
    if (name) {
      onChange([...new Set([...value, known ?? name])]);
    }
    setTyped(undefined);
  }

  return (
    <Labelled label={label} error={error}>
      {holders.length > 0 && (
        <Words kind="small">{`${holders.join(', ')}, for holding an item below`}</Words>
      )}
      <View className="flex-row flex-wrap gap-x-4">
        {offered.map(party => (
          <CheckField
            key={party}
            label={party}
            value={value.includes(party)}
            onChange={on =>
              onChange(
                on ? [...value, party] : value.filter(one => one !== party),
              )
            }
          />
        ))}
        <Button
          kind="link"
          icon={Plus}
          label="Add another party"
          onPress={() => setTyped('')}
        />
      </View>
      {typed !== undefined && (
        <Sheet
          title="Who else must sign?"
          onClose={() => setTyped(undefined)}
          bar={<Button label="Add party" onPress={add} />}
        >
          <TextField
            autoFocus
            label="Party"
            hint="Their role, such as Superintendent"
            value={typed}
            onChange={setTyped}
            onSubmitEditing={add}
          />
        </Sheet>
      )}
    </Labelled>
  );
}
