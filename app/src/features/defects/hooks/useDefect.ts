import {
  DEFECT_STEP_NAMES,
  defectSteps,
  type Defect,
  type DefectStatus,
} from '@site-records/domain';
import { useState } from 'react';
import { useRole } from '../../../hooks/useRecords';

export function useDefect(defect: Defect) {
  const role = useRole();
  const [update, setUpdate] = useState<{ status?: DefectStatus } | null>(null);
  return {
    mayEdit: role !== 'subcontractor',
    steps: defectSteps(defect.status, role).map(status => ({
      label: DEFECT_STEP_NAMES[status],
      onPress: () => setUpdate({ status }),
    })),
    update,
    addNote: () => setUpdate({}),
    closeUpdate: () => setUpdate(null),
  };
}
