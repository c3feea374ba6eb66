import { FormField } from '../../../components/fields/FormField';
import { DraftNotice, SubmitBar } from '../../../components/FormScreen';
import { Sheet } from '../../../components/Sheet';
import { useDefectUpdate, type UpdateInHand } from '../hooks/useDefectUpdate';

/** Takes the note and photos that go with a step, or that stand alone. */
export function DefectUpdateSheet(update: UpdateInHand) {
  const { form, hint, title, submitLabel } = useDefectUpdate(update);
  return (
    <Sheet
      title={title}
      onClose={update.onClose}
      bar={<SubmitBar form={form} label={submitLabel} />}
    >
      <DraftNotice form={form} />
      <FormField form={form} name="note" hint={hint} />
      <FormField
        form={form}
        name="photoIds"
        projectId={update.defect.projectId}
      />
    </Sheet>
  );
}
