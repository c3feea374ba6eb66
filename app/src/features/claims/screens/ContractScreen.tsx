import {
  contractId,
  contractType,
  formatDay,
  projectType,
  WEEKDAYS,
  type Contract,
  type DaysOff,
  type Project,
} from '@site-records/domain';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { ConflictNotice } from '../../../components/ConflictNotice';
import { CalendarInput } from '../../../components/fields/CalendarInput';
import { CheckField } from '../../../components/fields/CheckField';
import { DateField } from '../../../components/fields/DateField';
import { bound, FormField } from '../../../components/fields/FormField';
import { Labelled } from '../../../components/fields/Labelled';
import { FormScreen } from '../../../components/FormScreen';
import { FoldedHistory } from '../../../components/records/RecordFooter';
import { WithRecord } from '../../../components/records/WithRecord';
import { SectionLabel } from '../../../components/SectionLabel';
import { WaitingScreen } from '../../../components/Waiting';
import { Words } from '../../../components/Words';
import { useRecord } from '../../../hooks/useRecords';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo, useParams } from '../../../navigation/useGo';
import { useContractForm } from '../hooks/useContractForm';

const TITLE = 'Hours and contract';

const HOURS = [
  ['startsAt', 'Work starts'],
  ['endsAt', 'Work ends'],
] as const;

const daysText = ({ first, last }: DaysOff) =>
  [...new Set([first, last])]
    .map(date => formatDay(date, 'ddd D MMM YYYY'))
    .join(' to ');

function ContractForm(props: {
  project: Project;
  contract: Seen<Contract> | null;
}) {
  const { project, contract } = props;
  const view = useContractForm(project.id, contract);
  const { form, adding, setAdding } = view;
  const { workDays, daysOff } = form.values;
  return (
    <FormScreen
      title={TITLE}
      subtitle={project.name}
      onBack={view.back}
      form={form}
      submitLabel="Save"
    >
      <ConflictNotice recordId={contractId(project.id)} />
      <Labelled label="Working days" error={bound(form, 'workDays').error}>
        <View className="flex-row flex-wrap">
          {Object.entries(WEEKDAYS).map(([day, name]) => (
            <View key={day} className="w-1/4">
              <CheckField
                label={day}
                spoken={name}
                value={workDays.some(one => one === day)}
                onChange={works => view.setWorkDay(day, works)}
              />
            </View>
          ))}
        </View>
      </Labelled>
      <View className="flex-row gap-2">
        {HOURS.map(([name, label]) => (
          <View key={name} className="flex-1">
            <Labelled label={label} error={bound(form, name).error}>
              <CalendarInput
                mode="time"
                label={label}
                {...bound<string | null>(form, name)}
              />
            </Labelled>
          </View>
        ))}
      </View>

      <SectionLabel text="Periods in the contract" />
      <Words kind="small" ink="quiet">
        Type them from the contract. Counting starts the day after a delay event
        begins. A blank one has no deadline.
      </Words>
      <FormField form={form} name="noticeDays" />
      <FormField form={form} name="noticeIn" />
      <FormField form={form} name="claimDays" />
      <FormField form={form} name="claimIn" />

      <SectionLabel text="Days off" count={daysOff.length} />
      {daysOff.map(one => (
        <View key={daysText(one)} className="flex-row items-center">
          <Words className="flex-1">{daysText(one)}</Words>
          <IconButton
            icon={X}
            label={`Remove ${daysText(one)}`}
            onPress={() => view.removeDaysOff(one)}
          />
        </View>
      ))}
      <DateField
        clearable
        label="First day off"
        hint="A public holiday, a rostered day off, or a shutdown."
        value={adding.first}
        onChange={first => setAdding({ ...adding, first })}
      />
      {!!adding.first && (
        <>
          <DateField
            clearable
            label="Last day off"
            hint="Leave it blank for one day."
            value={adding.last}
            onChange={last => setAdding({ ...adding, last })}
          />
          <Button kind="plain" label="Add days off" onPress={view.addDaysOff} />
        </>
      )}
      {contract && <FoldedHistory type={contractType} record={contract} />}
    </FormScreen>
  );
}

export function ContractScreen() {
  const { projectId } = useParams<'Contract'>();
  const read = useRecord(contractType, contractId(projectId));
  const { back } = useGo();
  return read.isPending ? (
    <WaitingScreen title={TITLE} read={read} onBack={back} />
  ) : (
    <WithRecord type={projectType} id={projectId}>
      {project => (
        <ContractForm project={project} contract={read.data ?? null} />
      )}
    </WithRecord>
  );
}
