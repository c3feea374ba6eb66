import type { ItpTemplate } from '@site-records/domain';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../../components/Button';
import { FormField } from '../../../components/fields/FormField';
import { FormScreen } from '../../../components/FormScreen';
import { WaitingScreen } from '../../../components/Waiting';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { StageEditor } from '../components/StageEditor';
import {
  useEditedTemplate,
  useTemplateEditor,
} from '../hooks/useTemplateEditor';

function Editor({ template }: { template?: Seen<ItpTemplate> }) {
  const { form, back, addStage } = useTemplateEditor(template);
  return (
    <FormScreen
      title={template ? 'Edit template' : 'New template'}
      subtitle={
        template &&
        `Saving makes version ${template.version + 1}. Running ITPs keep their wording.`
      }
      onBack={back}
      form={form}
      submitLabel="Save template"
    >
      <FormField form={form} name="name" />
      {form.values.stages.map((stage, index) => (
        <StageEditor key={stage.id} form={form} stage={stage} index={index} />
      ))}
      <Button kind="plain" icon={Plus} label="Add stage" onPress={addStage} />
    </FormScreen>
  );
}

export function TemplateEditorScreen() {
  const { isNew, read, back } = useEditedTemplate();
  return isNew || read.data ? (
    <Editor template={read.data ?? undefined} />
  ) : (
    <WaitingScreen title="Template" read={read} onBack={back} />
  );
}
