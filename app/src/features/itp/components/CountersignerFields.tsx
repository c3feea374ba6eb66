import type { Bag } from '@site-records/domain';
import { FormField } from '../../../components/fields/FormField';
import type { FieldsForm } from '../../../hooks/useFieldsForm';

const NAMED = { autoCapitalize: 'words', autoCorrect: false } as const;

export function CountersignerFields<Values extends Bag>({
  form,
}: {
  form: FieldsForm<Values>;
}) {
  return (
    <>
      <FormField form={form} name="name" input={NAMED} />
      <FormField form={form} name="company" input={NAMED} />
      <FormField form={form} name="role" />
      <FormField
        form={form}
        name="registration"
        input={{
          ...NAMED,
          autoCapitalize: 'characters',
          placeholder: 'Optional',
        }}
      />
    </>
  );
}
