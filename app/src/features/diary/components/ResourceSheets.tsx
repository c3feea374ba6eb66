import {
  formatDay,
  peopleText,
  PLANT_STATES,
  type Crew,
  type Plant,
} from '@site-records/domain';
import { Button } from '../../../components/Button';
import { Chips } from '../../../components/Chips';
import { Detail } from '../../../components/Detail';
import { bound, FormField } from '../../../components/fields/FormField';
import { Sheet } from '../../../components/Sheet';
import { Waiting } from '../../../components/Waiting';
import { Words } from '../../../components/Words';
import {
  useCopyResources,
  useCrewForm,
  usePlantForm,
  type DaySheetProps,
} from '../hooks/useDayForms';
import { FormSheet, SideBySide } from './FormSheet';

export function CrewSheet({ crew, ...props }: DaySheetProps & { crew?: Crew }) {
  const { form, remove } = useCrewForm(props, crew);
  return (
    <FormSheet
      title="Crew who did not sign in"
      form={form}
      onClose={props.onClose}
      onRemove={remove}
    >
      <FormField form={form} name="company" />
      <SideBySide form={form} names={['people', 'hours']} />
      <FormField form={form} name="work" />
    </FormSheet>
  );
}

export function PlantSheet({
  item,
  ...props
}: DaySheetProps & { item?: Plant }) {
  const { form, remove } = usePlantForm(props, item);
  return (
    <FormSheet
      title="Plant on site"
      form={form}
      onClose={props.onClose}
      onRemove={remove}
    >
      <FormField form={form} name="name" />
      <Chips
        label="State"
        choices={Object.entries(PLANT_STATES)}
        {...bound<string>(form, 'state')}
      />
      <FormField form={form} name="note" />
    </FormSheet>
  );
}

export function CopySheet(props: DaySheetProps) {
  const { read, crews, plant, already, copy } = useCopyResources(props);
  const from = read.data && formatDay(read.data.date, 'ddd D MMMM');
  const any = crews.length + plant.length > 0;
  return (
    <Sheet
      title="Copy crews and plant"
      onClose={props.onClose}
      bar={
        any && (
          <Button
            label={`Copy from ${from}`}
            busy={copy.busy}
            onPress={copy.run}
          />
        )
      }
    >
      {crews.map(({ id, company, people }) => (
        <Detail
          key={id}
          label="Crew"
          value={`${company}, ${peopleText(people)}`}
        />
      ))}
      {plant.map(({ id, name, state }) => (
        <Detail key={id} label="Plant" value={`${name}, ${state}`} />
      ))}
      {any && already.length > 0 && (
        <Words
          kind="small"
          ink="quiet"
        >{`Already on this day: ${already.join(', ')}.`}</Words>
      )}
      {from === undefined && <Waiting read={read} />}
      {from !== undefined && !any && (
        <Words ink="quiet">
          {from
            ? `Everything from ${from} is already on this day.`
            : 'No recent working day lists crews or plant. Add them once, and copy them from then on.'}
        </Words>
      )}
    </Sheet>
  );
}
