import ListChecks from 'lucide-react-native/icons/list-checks';
import { Button } from '../../../components/Button';
import { Chips } from '../../../components/Chips';
import { FormField } from '../../../components/fields/FormField';
import { FormScreen } from '../../../components/FormScreen';
import { NothingYet } from '../../../components/NothingYet';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useStartItp } from '../hooks/useStartItp';

const HOW_MANY = Object.entries({ one: 'One lot', many: 'Many lots' });

export function StartItpScreen() {
  const start = useStartItp();
  const { form, many, noTemplates, writeTemplate, back } = start;
  return noTemplates ? (
    <Screen title="Start ITP" onBack={back}>
      <NothingYet
        icon={ListChecks}
        title="No templates yet"
        advice={`An ITP follows a template. ${writeTemplate ? 'Write one first.' : 'Ask an admin to add one.'}`}
      >
        {writeTemplate && (
          <Button label="New template" onPress={writeTemplate} />
        )}
      </NothingYet>
    </Screen>
  ) : (
    <FormScreen
      title="Start ITP"
      onBack={back}
      form={form}
      submitLabel={start.submitLabel}
    >
      <FormField form={form} name="templateId" />
      <Chips
        label="How many"
        choices={HOW_MANY}
        value={many ? 'many' : 'one'}
        onChange={chosen => start.setMany(chosen === 'many')}
      />
      <FormField
        form={form}
        name="location"
        hint={many ? 'Such as Unit 101-124, 130' : undefined}
        input={
          many
            ? { label: 'Lots', multiline: true }
            : { onSubmitEditing: form.submit }
        }
      />
      {!!start.offerMany && (
        <Notice
          tone="primary"
          text={start.offerMany}
          onPress={() => start.setMany(true)}
        />
      )}
      {!!start.problem && <Notice tone="fail" text={start.problem} />}
      {!!start.preview && <Notice text={start.preview} />}
      {!!start.warning && <Notice tone="hold" text={start.warning} />}
    </FormScreen>
  );
}
