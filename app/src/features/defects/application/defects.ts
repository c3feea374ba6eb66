import {
  counted,
  defectType,
  failsKnownAtClosing,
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

export async function updateDefect(
  { writer, records }: Device,
  defect: Seen<Defect>,
  update: DefectUpdate,
) {
  const failsKnown =
    update.status === 'closed' && (await failsKnownAtClosing(records, defect));
  await writer.update(defectType, defect, {
    ...(failsKnown && { failsKnown }),
    history: [
      {
        ...update,
        id: newId(),
        from: defect.status,
        status: update.status ?? defect.status,
      },
    ],
  });
}

export const summariseDefects = async (
  records: LocalRecords,
  projectId: string,
) =>
  counted(
    await records.count(defectType, { projectId, statuses: UNCLOSED_DEFECTS }),
    'open defect',
  );
