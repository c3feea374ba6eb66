import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { useLocations } from '../hooks/useLocations';
import { LocationSheet } from './fields/LocationSheet';
import type { Glyph } from './Icon';
import { Pill } from './Pill';
import { Tappable } from './Tappable';

interface Props {
  icon: Glyph;
  label: string;
  /** Whether it leaves anything out. */
  active: boolean;
  onPress(): void;
}

/** A filter that says how it is set, and opens its choices. */
export const FilterPill = ({ icon, label, active, onPress }: Props) => (
  <Tappable
    role="button"
    onPress={onPress}
    className="min-h-12 max-w-full justify-center active:opacity-70"
  >
    <Pill icon={icon} label={label} tone={active ? 'primary' : 'quiet'} />
  </Tappable>
);

interface LocationProps {
  projectId: string;
  value: string | undefined;
  onChange(locationId: string | undefined): void;
}

function Choices(props: LocationProps & { onClose(): void }) {
  const { projectId, value, onChange, onClose } = props;
  return (
    <LocationSheet
      title="Location"
      locations={useLocations(projectId).all}
      chosenIds={[value]}
      none={{ title: 'Any location', onPress: () => onChange(undefined) }}
      onChoose={({ id }) => onChange(id)}
      onClose={onClose}
    />
  );
}

/** Narrows a screen to one location and all that is in it. */
export function LocationFilter(props: LocationProps) {
  const { projectId, value } = props;
  const [open, setOpen] = useState(false);
  // A large job's locations are read only once one is wanted.
  const chosen = useLocations(value ? projectId : '').get(value);
  return (
    <>
      <FilterPill
        icon={MapPin}
        label={chosen?.fullName ?? 'Any location'}
        active={!!value}
        onPress={() => setOpen(true)}
      />
      {open && <Choices {...props} onClose={() => setOpen(false)} />}
    </>
  );
}
