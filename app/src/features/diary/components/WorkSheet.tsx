import type { NamedLocation, WorkDone } from '@site-records/domain';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../../components/Button';
import { bound, FormField } from '../../../components/fields/FormField';
import { Labelled } from '../../../components/fields/Labelled';
import { LocationsField } from '../../../components/fields/LocationField';
import { NameField } from '../../../components/fields/NameField';
import type { DaySheetProps } from '../hooks/useDayForms';
import { useWorkForm } from '../hooks/useWorkForm';
import { FormSheet } from './FormSheet';

const MOST_STAGES = 6;

interface Props extends DaySheetProps {
  row?: WorkDone;
  /** Whose work it is, where that is already known. */
  firm?: string;
}

export function WorkSheet({ row, firm, ...props }: Props) {
  const { projectId } = props.day;
  const { form, remove, ...offers } = useWorkForm(props, row, firm);
  return (
    <FormSheet
      title={firm ?? 'Work done'}
      form={form}
      onClose={props.onClose}
      onRemove={remove}
    >
      {!firm && (
        <NameField
          list="firms"
          label="Company or trade"
          projectId={projectId}
          likely={offers.likelyFirms}
          {...bound<string>(form, 'company')}
        />
      )}
      <FormField form={form} name="text" />
      {offers.stages.length > 0 && (
        <Labelled label="From this day’s ITPs">
          {offers.stages.slice(0, MOST_STAGES).map(stage => (
            <Button
              key={stage.id}
              kind="link"
              icon={Plus}
              label={stage.label}
              className="self-start"
              onPress={() => offers.addStage(stage)}
            />
          ))}
        </Labelled>
      )}
      <LocationsField
        label="Where"
        projectId={projectId}
        {...bound<NamedLocation[]>(form, 'locations')}
      />
    </FormSheet>
  );
}
