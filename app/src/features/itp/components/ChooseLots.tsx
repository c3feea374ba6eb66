import { counted, type LocationTree } from '@site-records/domain';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { Labelled } from '../../../components/fields/Labelled';
import { LocationSheet } from '../../../components/fields/LocationSheet';
import { PickerBox } from '../../../components/fields/PickerBox';

interface Props {
  tree: LocationTree;
  value: readonly string[];
  onChange(ids: string[]): void;
}

const LABEL = 'From the list';

/** Ticks lots among a project's locations. A block or a level stands for all the lots in it. */
export function ChooseLots({ tree, value, onChange }: Props) {
  const [open, setOpen] = useState(false);
  const chosen = new Set(value);
  const lacking = new Set<string>();
  for (const lot of tree.innermost().filter(({ id }) => !chosen.has(id))) {
    for (let one = tree.get(lot.id); one; one = tree.get(one.parentId)) {
      lacking.add(one.id);
    }
  }
  function toggle(id: string) {
    const lots = new Set(tree.innermost(id).map(one => one.id));
    const others = value.filter(one => !lots.has(one));
    onChange(lacking.has(id) ? [...others, ...lots] : others);
  }
  return (
    <Labelled label={LABEL}>
      <PickerBox
        label={LABEL}
        shown={value.length > 0 ? counted(value.length, 'location') : undefined}
        icon={MapPin}
        onPress={() => setOpen(true)}
      />
      {open && (
        <LocationSheet
          many
          title="Lots"
          locations={tree.all}
          chosenIds={tree.all
            .map(({ id }) => id)
            .filter(id => !lacking.has(id))}
          onChoose={({ id }) => toggle(id)}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
}
