import {
  answerField,
  formEntryType,
  isBlank,
  sameValue,
  type Bag,
  type FormTemplate,
} from '@site-records/domain';
import { useMemo, useState } from 'react';
import { useDevice } from '../../../hooks/useDevice';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { blankValues } from '../../../hooks/useRecordForm';
import { useGo } from '../../../navigation/useGo';

type Wording = Pick<FormTemplate, 'name' | 'fields'>;

const answerName = (index: number) => `answer${index}`;

/** The draft holds the template's wording, so an edit to the template never moves an answer under another label. */
export function useFillForm(projectId: string, template: FormTemplate) {
  const { writer } = useDevice();
  const go = useGo();
  const [wording, setWording] = useState<Wording>({
    name: template.name,
    fields: template.fields,
  });
  const fields = useMemo(
    () =>
      Object.fromEntries(
        wording.fields.map((question, index) => [
          answerName(index),
          answerField(question),
        ]),
      ),
    [wording],
  );
  const form = useDraftForm<Bag & { wording: Wording }>(
    `formEntry ${projectId} ${template.id}`,
    {
      fields,
      initial: { ...blankValues(fields), wording },
      async onSubmit(typed) {
        const answers = wording.fields
          .map(({ label }, index) => [label, typed[answerName(index)]])
          .filter(([, value]) => !isBlank(value));
        const entryId = await writer.create(formEntryType, {
          projectId,
          templateId: template.id,
          ...wording,
          values: Object.fromEntries(answers),
        });
        go.instead('FormEntry', { entryId });
      },
    },
  );
  if (!sameValue(form.values.wording, wording)) {
    setWording(form.values.wording);
  }
  return { form, title: wording.name, asked: Object.keys(fields) };
}
