import {
  companyText,
  crewText,
  dotted,
  gateText,
  labourDay,
} from '@site-records/domain';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Detail } from '../../../components/Detail';
import { bound, FormField } from '../../../components/fields/FormField';
import { Labelled } from '../../../components/fields/Labelled';
import {
  NumberField,
  type TypedNumber,
} from '../../../components/fields/NumberField';
import { Words } from '../../../components/Words';
import { InternalField } from '../../sending';
import {
  useHeadcountForm,
  useNoteForm,
  useWeatherForm,
  type DaySheetProps,
} from '../hooks/useDayForms';
import { useNames } from '../hooks/useNames';
import { FormSheet, SideBySide } from './FormSheet';
import { Tile, TILE_GRID } from './Tile';
import { WEATHER_ICONS, weatherIcon } from './weatherIcon';

export function WeatherSheet(props: DaySheetProps) {
  const { form, weather, pick, remove } = useWeatherForm(props);
  const words = new Set([...WEATHER_ICONS.keys(), weather].filter(Boolean));
  return (
    <FormSheet
      title="Weather"
      form={form}
      onRemove={remove}
      onClose={props.onClose}
    >
      <SideBySide form={form} names={['rainMm', 'temperature']} />
      <Labelled
        label="Conditions"
        hint="One tap saves. The numbers are optional."
      >
        <View role="radiogroup" aria-label="Conditions" className={TILE_GRID}>
          {[...words].map(word => (
            <Tile
              key={word}
              title={word}
              icon={weatherIcon(word)}
              checked={word === weather}
              onPress={() => pick(word)}
            />
          ))}
        </View>
      </Labelled>
    </FormSheet>
  );
}

export function WorkforceSheet(
  props: DaySheetProps & { onRegister(): void; onLabour(): void },
) {
  const form = useHeadcountForm(props);
  const { register, workforce } = props.day;
  const { firms } = labourDay(props.day, useNames(props.day.projectId));
  const known = workforce.signedIn + workforce.inCrews;
  return (
    <FormSheet title="Workforce" form={form} onClose={props.onClose}>
      {firms.map(firm => (
        <Detail
          key={firm.key}
          label={companyText(firm.name)}
          value={dotted(gateText(firm), ...firm.crews.map(crewText))}
        />
      ))}
      {register.people.length === 0 && (
        <Words ink="quiet">Nobody signed in on this day.</Words>
      )}
      <Button kind="plain" label="Labour and plant" onPress={props.onLabour} />
      {register.people.length > 0 && (
        <Button
          kind="plain"
          label="Open the sign-in register"
          onPress={props.onRegister}
        />
      )}
      <NumberField
        whole
        label="Your count"
        hint={
          known > 0
            ? `Leave it blank to use the ${known} above. Both figures are kept.`
            : 'Blank means not counted, which is not the same as 0.'
        }
        {...bound<TypedNumber>(form, 'workforce')}
      />
    </FormSheet>
  );
}

export function NoteSheet(props: DaySheetProps) {
  const form = useNoteForm(props);
  return (
    <FormSheet title="Add a note" form={form} onClose={props.onClose}>
      <FormField
        form={form}
        name="text"
        hint="It is kept with your name and the time, and can be withdrawn but not edited."
        input={{ autoFocus: true }}
      />
      <InternalField
        projectId={props.day.projectId}
        {...bound<boolean>(form, 'internal')}
      />
    </FormSheet>
  );
}
