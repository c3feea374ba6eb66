import {
  DEFECT_STEP_NAMES,
  defectSteps,
  defectType,
  may,
  type Defect,
  type DefectStatus,
} from '@site-records/domain';
import { useState } from 'react';
import { useActor } from '../../../hooks/useRecords';

export function useDefect(defect: Defect) {
  const actor = useActor();
  const [update, setUpdate] = useState<{ status?: DefectStatus } | null>(null);
  return {
    mayEdit: may(actor, 'edit', defectType, defect),
    steps: defectSteps(defect.status, actor.role).map(status => ({
      label: DEFECT_STEP_NAMES[status],
      onPress: () => setUpdate({ status }),
    })),
    update,
    addNote: () => setUpdate({}),
    closeUpdate: () => setUpdate(null),
  };
}
