import {
  formatDay,
  hasHours,
  peopleText,
  PLANT_STATES,
  type Crew,
  type Plant,
} from '@site-records/domain';
import { Button } from '../../../components/Button';
import { Chips } from '../../../components/Chips';
import { Detail } from '../../../components/Detail';
import { bound, FormField } from '../../../components/fields/FormField';
import { NameField } from '../../../components/fields/NameField';
import { Notice } from '../../../components/Notice';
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
import { WorkSheet } from './WorkSheet';

function CrewSheet({ crew, ...props }: DaySheetProps & { crew?: Crew }) {
  const { form, remove, signedIn } = useCrewForm(props, crew);
  return (
    <FormSheet
      title="Crew who did not sign in"
      form={form}
      onClose={props.onClose}
      onRemove={remove}
    >
      <NameField
        list="firms"
        label="Company or trade"
        projectId={props.day.projectId}
        {...bound<string>(form, 'company')}
      />
      {signedIn > 0 && (
        <Notice
          tone="hold"
          text={`${signedIn} from this firm signed in, and ${signedIn > 1 ? 'are' : 'is'} counted already. ${crew?.copied ? 'This crew was copied, so it adds only the people beyond that.' : 'To say what they did, use Add work done.'}`}
        />
      )}
      <SideBySide form={form} names={['people', 'hours']} />
      <FormField form={form} name="work" />
    </FormSheet>
  );
}

function PlantSheet({ item, ...props }: DaySheetProps & { item?: Plant }) {
  const { form, remove } = usePlantForm(props, item);
  return (
    <FormSheet
      title="Plant on site"
      form={form}
      onClose={props.onClose}
      onRemove={remove}
    >
      <NameField
        list="plant"
        label="Plant"
        projectId={props.day.projectId}
        {...bound<string>(form, 'name')}
      />
      <SideBySide form={form} names={['workingHours', 'standbyHours']} />
      {!hasHours(form.values) && (
        <Chips
          label="State"
          choices={Object.entries(PLANT_STATES)}
          {...bound<string>(form, 'state')}
        />
      )}
      <NameField
        list="firms"
        label="Company"
        projectId={props.day.projectId}
        {...bound<string>(form, 'company')}
      />
      <FormField form={form} name="note" />
    </FormSheet>
  );
}

interface RowProps extends DaySheetProps {
  is: 'crew' | 'plant' | 'work';
  /** The row to change. Without it, one is added. */
  id?: string;
  /** Whose work is being added. */
  firm?: string;
}

export function RowSheet({ is, id, firm, day, onClose }: RowProps) {
  const props = { day, onClose };
  const isEdited = (row: { id: string }) => row.id === id;
  switch (is) {
    case 'crew':
      return <CrewSheet {...props} crew={day.written?.crews.find(isEdited)} />;
    case 'plant':
      return <PlantSheet {...props} item={day.written?.plant.find(isEdited)} />;
    case 'work':
      return (
        <WorkSheet
          {...props}
          firm={firm}
          row={day.written?.work.find(isEdited)}
        />
      );
  }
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
