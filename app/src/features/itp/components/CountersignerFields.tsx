import type { Bag } from '@site-records/domain';
import { FormField } from '../../../components/fields/FormField';
import { Notice } from '../../../components/Notice';
import type { FieldsForm } from '../../../hooks/useFieldsForm';

const NAMED = { autoCapitalize: 'words', autoCorrect: false } as const;

export function CountersignerFields<Values extends Bag>({
  form,
}: {
  form: FieldsForm<Values> & { sameAsLast?: { text: string; onPress(): void } };
}) {
  return (
    <>
      {form.sameAsLast && <Notice tone="primary" {...form.sameAsLast} />}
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
