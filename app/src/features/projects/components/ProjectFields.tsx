import { bound, FormField } from '../../../components/fields/FormField';
import type { FieldsForm } from '../../../hooks/useFieldsForm';
import type { ProjectBasics } from '../application/manageProject';
import { TimeZoneField } from './TimeZoneField';

export function ProjectFields<Values extends ProjectBasics>({
  form,
}: {
  form: FieldsForm<Values>;
}) {
  return (
    <>
      <FormField form={form} name="name" />
      <FormField form={form} name="siteAddress" />
      <FormField form={form} name="startDate" />
      <TimeZoneField {...bound<string>(form, 'timeZone')} />
    </>
  );
}
