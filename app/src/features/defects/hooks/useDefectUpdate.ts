import {
  DEFECT_STEP_NAMES,
  defectUpdateFields,
  showsRepair,
  type Defect,
  type DefectStatus,
} from '@site-records/domain';
import { useDevice } from '../../../hooks/useDevice';
import { useDraftForm } from '../../../hooks/useDraftForm';
import type { Seen } from '../../../infrastructure/records/localRecords';
import { updateDefect } from '../application/defects';

export interface UpdateInHand {
  defect: Seen<Defect>;
  status?: DefectStatus;
  onClose(): void;
}

export function useDefectUpdate({ defect, status, onClose }: UpdateInHand) {
  const device = useDevice();
  // Closing it would otherwise leave its item outstanding.
  const needsProof =
    status === 'closed' &&
    !!defect.sourceStageId &&
    !!defect.sourceItemId &&
    !showsRepair(defect.history);
  const form = useDraftForm(`defect ${defect.id} ${status ?? 'update'}`, {
    fields: defectUpdateFields,
    initial: { note: '', photoIds: [] as string[] },
    async onSubmit(values) {
      if (
        (!status || needsProof) &&
        !values.note &&
        values.photoIds.length === 0
      ) {
        throw new Error('Add a note or a photo first.');
      }
      await updateDefect(device, defect, { ...values, status });
      onClose();
    },
  });
  const step = status && DEFECT_STEP_NAMES[status];
  return {
    form,
    hint: needsProof
      ? 'Say what was done, or add a photo of it. That clears the ITP’s failed item.'
      : undefined,
    title: step ?? 'Add photos or a note',
    submitLabel: step ?? 'Add to history',
  };
}
