import ListChecks from 'lucide-react-native/icons/list-checks';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/fields/FormField';
import { FormScreen } from '../../../components/FormScreen';
import { NothingYet } from '../../../components/NothingYet';
import { Screen } from '../../../components/Screen';
import { useStartItp } from '../hooks/useStartItp';

export function StartItpScreen() {
  const { form, noTemplates, writeTemplate, back } = useStartItp();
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
      submitLabel="Start ITP"
    >
      <FormField form={form} name="templateId" />
      <FormField
        form={form}
        name="location"
        input={{ onSubmitEditing: form.submit }}
      />
    </FormScreen>
  );
}
