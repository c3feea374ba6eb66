import {
  formTemplateType,
  MOST_FORM_FIELDS,
  type FormQuestion,
  type FormTemplate,
} from '@site-records/domain';
import { useChangesForm } from '../../../hooks/useChangesForm';
import { useDevice } from '../../../hooks/useDevice';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo } from '../../../navigation/useGo';

const BLANK: FormQuestion = { label: '', kind: 'text' };

export function useFormTemplate(template?: Seen<FormTemplate>) {
  const { writer } = useDevice();
  const { back } = useGo();
  const form = useChangesForm(`formTemplate ${template?.id ?? 'new'}`, {
    fields: formTemplateType.fields,
    seen: { name: template?.name ?? '', fields: template?.fields ?? [BLANK] },
    seq: template?.seq ?? 0,
    async onSave({ values, changed, seq }) {
      const fields = values.fields.map(one => ({
        ...one,
        label: one.label.trim(),
      }));
      await (template
        ? writer.update(
            formTemplateType,
            { id: template.id, seq },
            { ...changed, fields: changed.fields && fields },
          )
        : writer.create(formTemplateType, { ...values, fields }));
      back();
    },
  });
  const questions = form.values.fields;
  const without = (index: number) => questions.filter((_, at) => at !== index);
  return {
    form,
    questions,
    back,
    add:
      questions.length < MOST_FORM_FIELDS
        ? () => form.set('fields', [...questions, BLANK])
        : undefined,
    remove: (index: number) => form.set('fields', without(index)),
    moveUp(index: number) {
      const moved = without(index);
      moved.splice(index - 1, 0, ...questions.slice(index, index + 1));
      form.set('fields', moved);
    },
  };
}
