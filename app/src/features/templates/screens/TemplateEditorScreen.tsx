import {
  itpTemplateType,
  LIMITS,
  STARTER_CAUTION,
  type ItpTemplate,
} from '@site-records/domain';
import Copy from 'lucide-react-native/icons/copy';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button, IconButton } from '../../../components/Button';
import { ConflictNotice } from '../../../components/ConflictNotice';
import { TextField } from '../../../components/fields/TextField';
import { DraftNotice, SubmitBar } from '../../../components/FormScreen';
import { ListScreen } from '../../../components/ListScreen';
import { Notice } from '../../../components/Notice';
import { WithRecord } from '../../../components/records/WithRecord';
import { SectionLabel } from '../../../components/SectionLabel';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useParams } from '../../../navigation/useGo';
import { EditorRow } from '../components/EditorRow';
import { useTemplateEditor } from '../hooks/useTemplateEditor';

function Editor({ source }: { source?: Seen<ItpTemplate> }) {
  const editor = useTemplateEditor(source);
  const { edited, overtakenBy, form, addStage } = editor;
  return (
    <ListScreen
      title={edited ? 'Edit template' : 'New template'}
      subtitle={edited && `Version ${edited.version}`}
      onBack={editor.back}
      actions={
        edited && (
          <>
            <IconButton
              icon={Copy}
              label="Copy as a new template"
              onPress={() => editor.copy(edited.id)}
            />
            <IconButton
              icon={History}
              label="Versions"
              onPress={() => editor.openVersions(edited.id)}
            />
          </>
        )
      }
      {...editor.outline.list}
      renderRow={row => <EditorRow row={row} editor={editor} />}
      footer={
        <>
          {addStage ? (
            <Button
              kind="plain"
              icon={Plus}
              label="Add stage"
              onPress={addStage}
            />
          ) : (
            <Notice text={`The limit is ${LIMITS.stages} stages.`} />
          )}
          {edited && (
            <Notice
              text={`Saving makes version ${edited.version + 1}. ITPs already started keep their wording.`}
            />
          )}
          {editor.retirement && <Button kind="link" {...editor.retirement} />}
        </>
      }
      bar={<SubmitBar form={form} label="Save template" />}
    >
      {edited && <ConflictNotice recordId={edited.id} />}
      {overtakenBy ? (
        <Notice
          tone="hold"
          text={`Version ${overtakenBy} was saved after you began. Saving replaces its wording with yours; it stays under Versions.`}
        >
          <Button kind="link" label="Discard mine" onPress={editor.reload} />
        </Notice>
      ) : (
        <DraftNotice form={form} />
      )}
      {editor.fromStarter && (
        <Notice tone="hold" icon={TriangleAlert} text={STARTER_CAUTION} />
      )}
      <TextField label="Template name" {...editor.name} />
      <SectionLabel text="Stages" count={editor.stages.length} />
    </ListScreen>
  );
}

export function TemplateEditorScreen() {
  const { templateId, copyOf } = useParams<'TemplateEditor'>();
  const sourceId = templateId ?? copyOf;
  return sourceId ? (
    <WithRecord type={itpTemplateType} id={sourceId}>
      {source => <Editor source={source} />}
    </WithRecord>
  ) : (
    <Editor />
  );
}
