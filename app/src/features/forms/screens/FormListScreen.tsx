import { formEntryType, formTemplateType } from '@site-records/domain';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { RecordListScreen } from '../../../components/records/RecordListScreen';
import { useByline } from '../../../hooks/useByline';
import { useRecordPages } from '../../../hooks/usePages';
import { useMay } from '../../../hooks/useRecords';
import { useGo, useParams } from '../../../navigation/useGo';

export function FormListScreen() {
  const { projectId } = useParams<'Forms'>();
  const go = useGo();
  const bylineOf = useByline(projectId);
  return (
    <RecordListScreen
      type={formEntryType}
      title="Forms"
      projectId={projectId}
      actions={
        useMay('edit', formTemplateType) && (
          <Button
            kind="link"
            label="Templates"
            spoken="Form templates"
            className="px-3"
            onPress={() => go.to('FormTemplates')}
          />
        )
      }
      read={useRecordPages(formEntryType, { projectId })}
      renderRow={({ name, createdBy, createdAt }, open) => (
        <RowCard
          title={name}
          detail={bylineOf(createdBy, createdAt)}
          onPress={open}
        />
      )}
      empty={{
        icon: ClipboardPen,
        title: 'No forms filled in yet',
        advice: "Fill in one of your company's forms, and it is kept here.",
      }}
      add={{ label: 'Fill in a form', to: ['FormTemplates', { projectId }] }}
    />
  );
}
