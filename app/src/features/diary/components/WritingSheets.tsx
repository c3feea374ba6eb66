import {
  attendanceText,
  companyText,
  peopleText,
  stillThere,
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
import {
  useHeadcountForm,
  useNoteForm,
  useWeatherForm,
  type DaySheetProps,
} from '../hooks/useDayForms';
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

export function WorkforceSheet(props: DaySheetProps & { onRegister(): void }) {
  const form = useHeadcountForm(props);
  const { register, written, workforce } = props.day;
  const crews = stillThere(written?.crews);
  const known = workforce.signedIn + workforce.inCrews;
  return (
    <FormSheet title="Workforce" form={form} onClose={props.onClose}>
      {register.companies.map(one => (
        <Detail
          key={one.company}
          label={companyText(one.company)}
          value={attendanceText(one)}
        />
      ))}
      {crews.map(({ id, company, people }) => (
        <Detail
          key={id}
          label={company}
          value={`${peopleText(people)} who did not sign in`}
        />
      ))}
      {register.people.length > 0 ? (
        <Button
          kind="plain"
          label="Open the sign-in register"
          onPress={props.onRegister}
        />
      ) : (
        <Words ink="quiet">Nobody signed in on this day.</Words>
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
    </FormSheet>
  );
}
