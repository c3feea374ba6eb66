import {
  FORM_FIELD_KINDS,
  formTemplateType,
  type FormTemplate,
} from '@site-records/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ConflictNotice } from '../../../components/ConflictNotice';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { bound, FormField } from '../../../components/fields/FormField';
import { TextField } from '../../../components/fields/TextField';
import { FormScreen } from '../../../components/FormScreen';
import { RecordFooter } from '../../../components/records/RecordFooter';
import { WithdrawnNotice } from '../../../components/records/Withdrawal';
import { WithRecord } from '../../../components/records/WithRecord';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useParams } from '../../../navigation/useGo';
import { useFormTemplate } from '../hooks/useFormTemplate';

function FormTemplateEditor({ template }: { template?: Seen<FormTemplate> }) {
  const { form, questions, back, add, remove, moveUp } =
    useFormTemplate(template);
  return (
    <FormScreen
      title={template ? 'Edit form template' : 'New form template'}
      subtitle={template && 'Forms already filled in keep their wording.'}
      onBack={back}
      form={form}
      submitLabel="Save template"
    >
      {template && (
        <WithdrawnNotice type={formTemplateType} record={template} />
      )}
      {template && <ConflictNotice recordId={template.id} />}
      <FormField form={form} name="name" />
      {questions.map((_, index) => (
        <Card key={index}>
          <TextField
            label={`Field ${index + 1}`}
            {...bound<string>(form, `fields.${index}.label`)}
          />
          <View className="flex-row items-end gap-1">
            <View className="flex-1">
              <ChoiceField<string>
                label={`Kind of field ${index + 1}`}
                choices={Object.entries(FORM_FIELD_KINDS)}
                {...bound<string>(form, `fields.${index}.kind`)}
              />
            </View>
            <IconButton
              icon={ArrowUp}
              label={`Move field ${index + 1} up`}
              disabled={index === 0}
              onPress={() => moveUp(index)}
            />
            <IconButton
              icon={Trash}
              label={`Remove field ${index + 1}`}
              disabled={questions.length === 1}
              onPress={() => remove(index)}
            />
          </View>
        </Card>
      ))}
      {add && (
        <Button kind="plain" icon={Plus} label="Add field" onPress={add} />
      )}
      {template && <RecordFooter type={formTemplateType} record={template} />}
    </FormScreen>
  );
}

export function FormTemplateScreen() {
  const { templateId } = useParams<'FormTemplate'>();
  return templateId ? (
    <WithRecord type={formTemplateType} id={templateId}>
      {template => <FormTemplateEditor template={template} />}
    </WithRecord>
  ) : (
    <FormTemplateEditor />
  );
}
