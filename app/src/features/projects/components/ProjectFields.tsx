import { bound, FormField } from '../../../components/fields/FormField';
import type { FieldsForm } from '../../../hooks/useFieldsForm';
import type { ProjectBasics } from '../application/manageProject';
import { TimeZoneField } from './TimeZoneField';

export function ProjectFields({ form }: { form: FieldsForm<ProjectBasics> }) {
  return (
    <>
      <FormField form={form} name="name" />
      <FormField form={form} name="siteAddress" />
      <FormField form={form} name="startDate" />
      <TimeZoneField {...bound<string>(form, 'timeZone')} />
    </>
  );
}
