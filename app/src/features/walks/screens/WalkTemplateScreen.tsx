import { walkTemplateType, type WalkTemplate } from '@site-records/domain';
import { ConflictNotice } from '../../../components/ConflictNotice';
import { FormField } from '../../../components/fields/FormField';
import { FormScreen } from '../../../components/FormScreen';
import { RecordFooter } from '../../../components/records/RecordFooter';
import { WithdrawnNotice } from '../../../components/records/Withdrawal';
import { WithRecord } from '../../../components/records/WithRecord';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useParams } from '../../../navigation/useGo';
import { ItemListEditor } from '../../templates';
import { useWalkTemplate } from '../hooks/useWalkTemplate';

function Editor({ template }: { template?: Seen<WalkTemplate> }) {
  const { form, back } = useWalkTemplate(template);
  return (
    <FormScreen
      title={template ? 'Edit walk template' : 'New walk template'}
      onBack={back}
      form={form}
      submitLabel="Save template"
    >
      {template && (
        <WithdrawnNotice type={walkTemplateType} record={template} />
      )}
      {template && <ConflictNotice recordId={template.id} />}
      <FormField form={form} name="name" />
      <ItemListEditor
        value={form.values.items}
        onChange={items => form.set('items', items)}
        showErrors={form.tried}
      />
      {template && <RecordFooter type={walkTemplateType} record={template} />}
    </FormScreen>
  );
}

export function WalkTemplateScreen() {
  const { templateId } = useParams<'WalkTemplate'>();
  return templateId ? (
    <WithRecord type={walkTemplateType} id={templateId}>
      {template => <Editor template={template} />}
    </WithRecord>
  ) : (
    <Editor />
  );
}
