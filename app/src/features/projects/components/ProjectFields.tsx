import { bound, FormField } from '../../../components/fields/FormField';
import { TextField } from '../../../components/fields/TextField';
import type { FieldsForm } from '../../../hooks/useFieldsForm';
import type { ProjectBasics } from '../application/manageProject';

export function ProjectFields({ form }: { form: FieldsForm<ProjectBasics> }) {
  return (
    <>
      <FormField form={form} name="name" />
      <FormField form={form} name="siteAddress" />
      <FormField form={form} name="startDate" />
      <TextField
        label="Time zone"
        hint="The diary's days and the times on PDFs follow it."
        autoCapitalize="none"
        autoCorrect={false}
        {...bound<string>(form, 'timeZone')}
      />
    </>
  );
}
