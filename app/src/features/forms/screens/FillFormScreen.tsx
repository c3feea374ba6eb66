import { formTemplateType, type FormTemplate } from '@site-records/domain';
import { FieldsScreen } from '../../../components/records/RecordForms';
import { WithRecord } from '../../../components/records/WithRecord';
import { useParams } from '../../../navigation/useGo';
import { useFillForm } from '../hooks/useFillForm';

function Questions({
  projectId,
  template,
}: {
  projectId: string;
  template: FormTemplate;
}) {
  return (
    <FieldsScreen
      {...useFillForm(projectId, template)}
      projectId={projectId}
      submitLabel="Save form"
    />
  );
}

export function FillFormScreen() {
  const { projectId, templateId } = useParams<'FillForm'>();
  return (
    <WithRecord type={formTemplateType} id={templateId}>
      {template => <Questions projectId={projectId} template={template} />}
    </WithRecord>
  );
}
