import { Chips } from '../../../components/Chips';
import { FormField } from '../../../components/fields/FormField';
import { FormScreen } from '../../../components/FormScreen';
import { useAttachToItp } from '../hooks/useAttachToItp';

const USUAL_TITLES = ['Test result', 'Docket', 'Certificate'];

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
      <Chips
        label="Usual titles"
        choices={USUAL_TITLES.map(title => [title, title])}
        value={form.values.title}
        onChange={title => form.set('title', title)}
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
