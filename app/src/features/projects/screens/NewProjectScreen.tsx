import { bound, FormField } from '../../../components/fields/FormField';
import { TextField } from '../../../components/fields/TextField';
import { FormScreen } from '../../../components/FormScreen';
import { useNewProject } from '../hooks/useNewProject';

export function NewProjectScreen() {
  const { form, back } = useNewProject();
  return (
    <FormScreen
      title="New project"
      onBack={back}
      form={form}
      submitLabel="Create project"
    >
      <FormField form={form} name="name" />
      <FormField form={form} name="siteAddress" />
      <FormField form={form} name="startDate" />
      <TextField
        label="Time zone"
        hint="Taken from this device. The diary's days and the times on PDFs follow it."
        autoCapitalize="none"
        autoCorrect={false}
        {...bound<string>(form, 'timeZone')}
      />
    </FormScreen>
  );
}
