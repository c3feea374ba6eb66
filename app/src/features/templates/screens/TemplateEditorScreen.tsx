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
import { useParams } from '../../../navigation/useGo';
import { EditorRow } from '../components/EditorRow';
import { PLAN_TITLE, PlanEditor } from '../components/PlanEditor';
import { planLine } from '../components/PlanSummary';
import { useUnsavedEdits } from '../hooks/useTemplateDraft';
import {
  useTemplateEditor,
  type EditorSource,
} from '../hooks/useTemplateEditor';

function Editor(source: EditorSource) {
  const editor = useTemplateEditor(source);
  const { edited, overtakenBy, form, addStage, plan } = editor;
  // A plain checklist has none of a plan's parts in its way.
  const planned = plan.open || !!planLine(plan.value);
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
          {!planned && (
            <Button kind="link" label={PLAN_TITLE} onPress={plan.toggle} />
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
      {planned && <PlanEditor editor={editor} />}
      <SectionLabel text="Stages" count={editor.stages.length} />
    </ListScreen>
  );
}

/** A copy starts from the template as it was last seen in the editor, saved or not. */
function CopyEditor({ source }: { source: ItpTemplate }) {
  const edits = useUnsavedEdits(source.id);
  return edits === undefined ? null : <Editor copied={edits ?? source} />;
}

export function TemplateEditorScreen() {
  const { templateId, copyOf } = useParams<'TemplateEditor'>();
  const sourceId = templateId ?? copyOf;
  return sourceId ? (
    <WithRecord type={itpTemplateType} id={sourceId}>
      {source =>
        templateId ? <Editor edited={source} /> : <CopyEditor source={source} />
      }
    </WithRecord>
  ) : (
    <Editor />
  );
}
