import { FormField } from '../../../components/fields/FormField';
import { FormScreen } from '../../../components/FormScreen';
import { Notice } from '../../../components/Notice';
import { useNewSwms } from '../hooks/useSwms';

export function NewSwmsScreen() {
  const { projectId, form, replaced, back } = useNewSwms();
  return (
    <FormScreen
      title={replaced ? 'New version' : 'Add SWMS'}
      onBack={back}
      form={form}
      submitLabel="Save SWMS"
    >
      <FormField form={form} name="activity" />
      {replaced ? (
        <Notice
          tone="hold"
          text={`This supersedes version ${replaced.version}. Everyone must acknowledge it afresh.`}
        />
      ) : (
        <FormField form={form} name="version" />
      )}
      <FormField form={form} name="fileId" projectId={projectId} />
    </FormScreen>
  );
}
