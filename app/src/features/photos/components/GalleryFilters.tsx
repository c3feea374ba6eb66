import { formatDay } from '@site-records/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import Layers from 'lucide-react-native/icons/layers';
import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { DateField } from '../../../components/fields/DateField';
import { FilterPill, LocationFilter } from '../../../components/FilterPill';
import { MenuSheet } from '../../../components/MenuSheet';
import { Sheet } from '../../../components/Sheet';
import { SOURCES, type Sought } from '../application/gallery';

function datesText({ first, last }: Partial<Sought>) {
  if (first && last) {
    return first === last
      ? formatDay(first)
      : `${formatDay(first, 'D MMM')} to ${formatDay(last)}`;
  }
  return (
    (first && `From ${formatDay(first)}`) ?? (last && `To ${formatDay(last)}`)
  );
}

interface Props {
  projectId: string;
  filters: Partial<Sought>;
  change(some: Partial<Sought>): void;
}

export function GalleryFilters({ projectId, filters, change }: Props) {
  const { first = null, last = null, source = 'any' } = filters;
  const [open, setOpen] = useState<'dates' | 'source'>();
  const close = () => setOpen(undefined);
  return (
    <View className="-mb-2 flex-row flex-wrap gap-x-2">
      <LocationFilter
        projectId={projectId}
        value={filters.locationId}
        onChange={locationId => change({ locationId })}
      />
      <FilterPill
        icon={Calendar}
        label={datesText(filters) ?? 'Any date'}
        active={!!(first ?? last)}
        onPress={() => setOpen('dates')}
      />
      <FilterPill
        icon={Layers}
        label={SOURCES[source].title}
        active={source !== 'any'}
        onPress={() => setOpen('source')}
      />
      {open === 'dates' && (
        <Sheet
          title="Dates"
          onClose={close}
          bar={<Button label="Done" onPress={close} />}
        >
          <DateField
            clearable
            label="From"
            value={first}
            onChange={date => change({ first: date })}
          />
          <DateField
            clearable
            label="To"
            value={last}
            error={
              first && last && last < first
                ? 'To must not be before From'
                : undefined
            }
            onChange={date => change({ last: date })}
          />
        </Sheet>
      )}
      {open === 'source' && (
        <MenuSheet
          title="Source"
          onClose={close}
          options={Object.entries(SOURCES).map(([key, { title }]) => ({
            title,
            chosen: key === source,
            onPress: () => change({ source: key as typeof source }),
          }))}
        />
      )}
    </View>
  );
}
