import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { CheckField } from '../../../components/fields/CheckField';
import { FormField } from '../../../components/fields/FormField';
import { Labelled } from '../../../components/fields/Labelled';
import { LocationSheet } from '../../../components/fields/LocationSheet';
import { PickerBox } from '../../../components/fields/PickerBox';
import { FormScreen } from '../../../components/FormScreen';
import { NothingYet } from '../../../components/NothingYet';
import { Screen } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { SyncBanner } from '../../../components/SyncBanner';
import { Words } from '../../../components/Words';
import { useConformance } from '../hooks/useConformance';

const TITLE = 'Conformance report';

export function ConformanceScreen() {
  const { form, project, locations, plans, toggle, back } = useConformance();
  const [choosing, setChoosing] = useState<'Locations' | 'Templates' | null>(
    null,
  );
  const { locationIds, templateIds } = form.values;
  const close = () => setChoosing(null);
  const picker = (label: NonNullable<typeof choosing>, names: unknown[]) => (
    <Labelled label={label}>
      <PickerBox
        label={label}
        shown={names.join(', ') || `All ${label.toLowerCase()}`}
        icon={ChevronDown}
        onPress={() => setChoosing(label)}
      />
    </Labelled>
  );
  if (plans?.length === 0) {
    return (
      <Screen title={TITLE} subtitle={project?.name} onBack={back}>
        <NothingYet
          icon={ClipboardCheck}
          title="No lots yet"
          advice="Start an ITP on a lot, and its record will be in this report."
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      title={TITLE}
      subtitle={project?.name}
      onBack={back}
      form={form}
      submitLabel="Make report"
    >
      <Words ink="quiet">
        One PDF for the client: which lots conform, what is outstanding, and
        each lot’s signed stages, results and attachments.
      </Words>
      <SyncBanner />
      {picker(
        'Locations',
        locationIds.map(id => locations.get(id)?.fullName),
      )}
      {picker(
        'Templates',
        templateIds.map(id => plans?.find(([one]) => one === id)?.[1]),
      )}
      <FormField form={form} name="from" />
      <FormField
        form={form}
        name="to"
        hint="Takes the lots that were started, or had a stage signed, on these days. Leave both empty for the whole job."
      />
      <FormField form={form} name="withoutPhotos" />
      {form.values.withoutPhotos && (
        <Words kind="small" ink="quiet">
          The sealed originals hold the photos, so they are left out too. Their
          pages stay.
        </Words>
      )}
      {choosing === 'Locations' && (
        <LocationSheet
          many
          title="Locations"
          locations={locations.all}
          chosenIds={locationIds}
          none={{
            title: 'All locations',
            onPress: () => form.set('locationIds', []),
          }}
          onChoose={({ id }) => toggle('locationIds', id)}
          onClose={close}
        />
      )}
      {choosing === 'Templates' && (
        <Sheet
          title="Templates"
          onClose={close}
          bar={<Button label="Done" onPress={close} />}
        >
          <CheckField
            label="All templates"
            value={templateIds.length === 0}
            onChange={() => form.set('templateIds', [])}
          />
          {plans?.map(([id, name]) => (
            <CheckField
              key={id}
              label={name}
              value={templateIds.includes(id)}
              onChange={() => toggle('templateIds', id)}
            />
          ))}
        </Sheet>
      )}
    </FormScreen>
  );
}
