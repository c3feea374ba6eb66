import {
  counted,
  defectType,
  newId,
  UNCLOSED_DEFECTS,
  type Defect,
  type DefectStatus,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import type {
  LocalRecords,
  Seen,
} from '../../../infrastructure/records/localRecords';

export interface DefectUpdate {
  /** Left out for a note or photos alone. */
  status?: DefectStatus;
  note?: string;
  photoIds?: string[];
}

export const updateDefect = (
  { writer }: Device,
  defect: Seen<Defect>,
  update: DefectUpdate,
) =>
  writer.update(defectType, defect, {
    history: [
      {
        ...update,
        id: newId(),
        from: defect.status,
        status: update.status ?? defect.status,
      },
    ],
  });

export const summariseDefects = async (
  records: LocalRecords,
  projectId: string,
) =>
  counted(
    await records.count(defectType, { projectId, statuses: UNCLOSED_DEFECTS }),
    'open defect',
  );
