import type { newCompanyFields, ValuesOf } from '@site-records/domain';
import { FormField } from '../../../components/fields/FormField';
import type { FieldsForm } from '../../../hooks/useFieldsForm';

interface Props {
  form: FieldsForm<ValuesOf<typeof newCompanyFields>>;
}

export function CompanyFields({ form }: Props) {
  return (
    <>
      <FormField form={form} name="name" />
      <FormField
        form={form}
        name="displayName"
        hint="It appears on the records that you sign."
        input={{ autoComplete: 'name', onSubmitEditing: form.submit }}
      />
    </>
  );
}
