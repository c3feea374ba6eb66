import { FormField } from '../../../components/fields/FormField';
import { FormScreen } from '../../../components/FormScreen';
import { CountersignerFields } from '../components/CountersignerFields';
import { useAttachCertificate } from '../hooks/useAttachCertificate';

export function AttachCertificateScreen() {
  const { form, party, projectId, back } = useAttachCertificate();
  return (
    <FormScreen
      title="Attach certificate"
      subtitle={party && `In place of a signature: ${party}`}
      onBack={back}
      form={form}
      submitLabel="Attach certificate"
    >
      <CountersignerFields form={form} />
      {!!projectId && (
        <>
          <FormField form={form} name="pdfId" projectId={projectId} />
          <FormField form={form} name="photoId" projectId={projectId} />
        </>
      )}
    </FormScreen>
  );
}
