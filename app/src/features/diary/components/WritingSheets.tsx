import {
  attendanceText,
  companyText,
  peopleText,
  stillThere,
} from '@site-records/domain';
import { Chips } from '../../../components/Chips';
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
import { WEATHER_ICONS } from './weatherIcon';

export function WeatherSheet(props: DaySheetProps) {
  const { form, weather, pick } = useWeatherForm(props);
  const words = new Set([...WEATHER_ICONS.keys(), weather].filter(Boolean));
  return (
    <FormSheet title="Weather" form={form} onClose={props.onClose}>
      <SideBySide form={form} names={['rainMm', 'temperature']} />
      <Labelled
        label="Conditions"
        hint="One tap saves. The numbers are optional."
      >
        <Chips
          label="Conditions"
          choices={[...words].map(word => [word, word] as const)}
          value={weather}
          onChange={pick}
        />
      </Labelled>
    </FormSheet>
  );
}

export function WorkforceSheet(props: DaySheetProps) {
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
      {register.companies.length === 0 && (
        <Words ink="quiet">Nobody signed in on this day.</Words>
      )}
      {crews.map(({ id, company, people }) => (
        <Detail
          key={id}
          label={company}
          value={`${peopleText(people)} who did not sign in`}
        />
      ))}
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
        hint="It is kept with your name and the time, and cannot be edited."
        input={{ autoFocus: true }}
      />
    </FormSheet>
  );
}
