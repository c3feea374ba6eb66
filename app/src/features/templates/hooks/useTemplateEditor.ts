import { itpTemplateType, type ItpTemplate } from '@site-records/domain';
import { useDevice } from '../../../hooks/useDevice';
import { useDraftForm } from '../../../hooks/useDraftForm';
import { useRecord } from '../../../hooks/useRecords';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { useGo, useParams } from '../../../navigation/useGo';
import { blankStage, saveTemplate } from '../application/saveTemplate';

export function useEditedTemplate() {
  const { templateId } = useParams<'TemplateEditor'>();
  return {
    isNew: !templateId,
    read: useRecord(itpTemplateType, templateId),
    back: useGo().back,
  };
}

export function useTemplateEditor(template?: Seen<ItpTemplate>) {
  const device = useDevice();
  const { back } = useGo();
  const form = useDraftForm(`template ${template?.id ?? 'new'}`, {
    fields: itpTemplateType.fields,
    initial: {
      name: template?.name ?? '',
      stages: template?.stages ?? [blankStage()],
      // Kept with the draft, so that saving it days later still notices what others changed meanwhile.
      seq: template?.seq ?? 0,
    },
    async onSubmit({ seq, ...wording }) {
      await saveTemplate(device, wording, template && { id: template.id, seq });
      back();
    },
  });
  return {
    form,
    back,
    addStage: () => form.set('stages', [...form.values.stages, blankStage()]),
  };
}

export type TemplateForm = ReturnType<typeof useTemplateEditor>['form'];
