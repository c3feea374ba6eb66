import type { NamedLocation } from '@site-records/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { View } from 'react-native';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useDevice';
import { useLocations } from '../../hooks/useLocations';
import { planLocations } from '../../infrastructure/records/locations';
import { IconButton } from '../Button';
import { Labelled, type FieldProps } from './Labelled';
import { LocationSheet } from './LocationSheet';
import { PickerBox } from './PickerBox';
import { TextField, type TextFieldProps } from './TextField';

interface Props extends TextFieldProps {
  projectId: string;
  /** Told the location that was picked, and null once the words are typed over. */
  onPick?(locationId: string | null): void;
}

/** Any words, or one of the project's locations. A project that has none shows only the words. */
export function LocationField({ projectId, onPick, ...field }: Props) {
  const { label, value, onChange, error, hint } = field;
  const tree = useLocations(projectId);
  const [open, setOpen] = useState(false);
  return (
    <Labelled label={label} error={error} hint={hint}>
      <View className="flex-row gap-2">
        <View className="flex-1">
          <TextField
            {...field}
            unlabelled
            flagged={!!error}
            error={undefined}
            hint={undefined}
            onChange={text => {
              onChange(text);
              onPick?.(null);
            }}
          />
        </View>
        {tree.all.length > 0 && (
          <IconButton
            outlined
            icon={MapPin}
            label="Choose from the list"
            onPress={() => setOpen(true)}
          />
        )}
      </View>
      {open && (
        <LocationSheet
          title={label}
          locations={tree.all}
          chosenIds={[tree.find(value)?.id]}
          onChoose={({ id, fullName }) => {
            onChange(fullName);
            onPick?.(id);
          }}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}

/** For a link to one location. With none, it is at the project's top level. */
export function ParentLocationField({
  projectId,
  label,
  value,
  onChange,
  error,
  hint,
}: FieldProps<string | null> & { projectId: string }) {
  const tree = useLocations(projectId);
  const [open, setOpen] = useState(false);
  const none = 'The whole project';
  return (
    <Labelled label={label} error={error} hint={hint}>
      <PickerBox
        label={label}
        shown={tree.get(value)?.fullName ?? none}
        icon={MapPin}
        error={error}
        onPress={() => setOpen(true)}
      />
      {open && (
        <LocationSheet
          title={label}
          locations={tree.all}
          chosenIds={[value]}
          none={{ title: none, onPress: () => onChange(null) }}
          onChoose={({ id }) => onChange(id)}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}

/** For a `namedLocationsField`: several of the project's locations, to which one can be added on the spot. */
export function LocationsField({
  projectId,
  label,
  value,
  onChange,
  error,
  hint,
}: FieldProps<NamedLocation[]> & { projectId: string }) {
  const { records, writer } = useDevice();
  const tree = useLocations(projectId);
  const [open, setOpen] = useState(false);
  const without = (id: string) => value.filter(one => one.id !== id);
  const add = useAction(async (text: string) => {
    const { chosen, edits } = await planLocations(records, projectId, plan =>
      plan.lot(text),
    );
    await writer.commit(edits);
    onChange([...without(chosen.id), { id: chosen.id, name: chosen.fullName }]);
  });
  return (
    <Labelled label={label} error={error} hint={hint}>
      <PickerBox
        label={label}
        shown={value.map(one => one.name).join(', ') || undefined}
        icon={MapPin}
        error={error}
        onPress={() => setOpen(true)}
      />
      {open && (
        <LocationSheet
          many
          title={label}
          locations={tree.all}
          chosenIds={value.map(one => one.id)}
          onChoose={({ id, fullName: name }) => {
            const rest = without(id);
            onChange(
              rest.length < value.length ? rest : [...rest, { id, name }],
            );
          }}
          onAdd={add.run}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}
