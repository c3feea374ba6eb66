import { FormField } from '../../../components/fields/FormField';
import { FormScreen } from '../../../components/FormScreen';
import { useAttachToItp } from '../hooks/useAttachToItp';

export function AttachToItpScreen() {
  const { form, projectId, subtitle, back } = useAttachToItp();
  return (
    <FormScreen
      title="Attach to ITP"
      subtitle={subtitle}
      onBack={back}
      form={form}
      submitLabel="Attach"
    >
      <FormField
        form={form}
        name="title"
        hint="Such as 28-day cylinder results"
      />
      {!!projectId && (
        <>
          <FormField form={form} name="pdfId" projectId={projectId} />
          <FormField form={form} name="photoIds" projectId={projectId} />
        </>
      )}
    </FormScreen>
  );
}
