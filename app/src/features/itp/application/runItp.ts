import {
  itpStageResultType,
  itpTemplateType,
  itpType,
  refuse,
  stageResultId,
  type ItemResultPatch,
  type Itp,
  type ItpStageResult,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import {
  keepSignature,
  type Signature,
} from '../../../infrastructure/files/keepSignature';
import type { Seen } from '../../../infrastructure/records/localRecords';

/** Starts an ITP with its own copy of the template's wording, and returns its id. */
export async function startItp(
  { records, writer }: Device,
  start: Pick<Itp, 'projectId' | 'templateId' | 'location'>,
): Promise<string> {
  const template = await records.get(itpTemplateType, start.templateId);
  if (!template) {
    throw refuse.notFound('That template');
  }
  return writer.create(itpType, {
    ...start,
    templateVersion: template.version,
    stages: template.stages,
  });
}

/** A stage as the user has it in front of them. `seen` is absent until something is recorded. */
export interface StageInHand {
  itp: Itp;
  stageId: string;
  seen?: Seen<ItpStageResult>;
}

const baseOf = ({ itp, stageId, seen }: StageInHand) => ({
  id: stageResultId(itp.id, stageId),
  seq: seen?.seq ?? 0,
});

export const recordResults = (
  { writer }: Device,
  stage: StageInHand,
  results: ItemResultPatch[],
) =>
  writer.update(itpStageResultType, baseOf(stage), {
    itpId: stage.itp.id,
    stageId: stage.stageId,
    results,
  });

/** Locks the stage with the results exactly as the signer saw them. */
export async function signStage(
  device: Device,
  stage: StageInHand,
  signature: Signature,
) {
  const { itp, stageId, seen } = stage;
  await device.writer.update(itpStageResultType, baseOf(stage), {
    itpId: itp.id,
    stageId,
    results: seen?.results ?? [],
    ...(await keepSignature(device, itp.projectId, signature)),
  });
}
