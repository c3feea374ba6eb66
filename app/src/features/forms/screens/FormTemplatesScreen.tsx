import { counted, formTemplateType } from '@site-records/domain';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import { RowCard } from '../../../components/Card';
import { RecordListScreen } from '../../../components/records/RecordListScreen';
import { useMay, useRecordList } from '../../../hooks/useRecords';
import { useGo, useParams } from '../../../navigation/useGo';

export function FormTemplatesScreen() {
  const { projectId } = useParams<'FormTemplates'>();
  const go = useGo();
  const admin = useMay('edit', formTemplateType);
  const read = useRecordList(formTemplateType);
  return (
    <RecordListScreen
      type={formTemplateType}
      title={projectId ? 'Choose a form' : 'Form templates'}
      {...{ projectId, read }}
      rows={read.data?.slice().sort((a, b) => a.name.localeCompare(b.name))}
      renderRow={({ id, name, fields }, edit) => (
        <RowCard
          icon={ClipboardPen}
          title={name}
          detail={counted(fields.length, 'field')}
          onPress={
            projectId
              ? () => go.instead('FillForm', { projectId, templateId: id })
              : edit
          }
        />
      )}
      empty={{
        icon: ClipboardPen,
        title: 'No form templates yet',
        advice: admin
          ? 'Make one, such as a pre-start check. Every project can then fill it in.'
          : 'Ask an admin to make one.',
      }}
      add={admin && { label: 'New form template', to: ['FormTemplate'] }}
    />
  );
}
