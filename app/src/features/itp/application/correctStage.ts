import {
  isRecorded,
  itpStageResultType,
  itpType,
  stageResultId,
  stageToCorrect,
  type Itp,
  type ItpStageResult,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import {
  creating,
  updating,
} from '../../../infrastructure/records/recordWriter';

/** Starts an ITP of one signed stage, filled in as that was signed. Returns its id. */
export async function startCorrection(
  { writer }: Device,
  itp: Itp,
  signed: ItpStageResult,
  reason: string,
) {
  const { stageId, results, witness, details, countersignatures } = signed;
  const parties = countersignatures.map(one => one.party);
  const correction = creating(itpType, {
    projectId: itp.projectId,
    templateId: itp.templateId,
    location: itp.location,
    previousItpId: itp.id,
    correction: true,
    reinspectionReason: reason,
    details,
    stages: itp.stages
      .filter(({ id }) => id === stageId)
      .map(stage => stageToCorrect(stage, parties)),
  });
  const itpId = correction.recordId;
  const copy = updating(
    itpStageResultType,
    { id: stageResultId(itpId, stageId), seq: 0 },
    { itpId, stageId, results: results.filter(isRecorded), witness },
  );
  await writer.commit([correction, copy]);
  return itpId;
}
