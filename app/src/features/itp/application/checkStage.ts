import {
  itpType,
  newId,
  resultsFingerprint,
  stageCheckId,
  stageCheckType,
  type ItemResult,
  type ItemResultPatch,
  type Itp,
  type StageCheckPatch,
  type Submission,
} from '@site-records/domain';
import type { Device } from '../../../infrastructure/di/device';
import type { Signature } from '../../../infrastructure/files/keepSignature';
import { updating } from '../../../infrastructure/records/recordWriter';

/** Gives ITPs to a subcontractor or, with null, takes them back: all or none. */
export async function assignItps(
  { records, writer }: Device,
  itpIds: readonly string[],
  assigneeMemberId: string | null,
) {
  const itps = await records.getMany(itpType, itpIds);
  await writer.commit(
    itps.map(itp => updating(itpType, itp, { assigneeMemberId })),
  );
}

/** A stage as its subcontractor has it in front of them. */
export interface CheckInHand {
  itp: Pick<Itp, 'id' | 'projectId' | 'templateVersion'>;
  stageId: string;
  /** Of their check; 0 until something is recorded. */
  seq: number;
}

function changeCheck(
  { writer, account: { memberId } }: Device,
  { itp, stageId, seq }: CheckInHand,
  patch: StageCheckPatch,
) {
  const { id: itpId, templateVersion } = itp;
  return writer.update(
    stageCheckType,
    { id: stageCheckId(itpId, stageId, memberId), seq },
    { itpId, stageId, memberId, templateVersion, ...patch },
  );
}

export const recordCheck = (
  device: Device,
  check: CheckInHand,
  results: ItemResultPatch[],
) => changeCheck(device, check, { results });

/** Signs the results as they were shown, and hands the stage to the site team. */
export async function submitCheck(
  device: Device,
  check: CheckInHand & { results: readonly ItemResult[] },
  { signerName, png }: Signature,
) {
  const { projectId } = check.itp;
  const submission = {
    id: newId(),
    signerName,
    signatureImageId: await device.files.keep(projectId, 'signature', png),
    covers: resultsFingerprint(check.results),
  };
  await changeCheck(device, check, { submissions: [submission] });
}

/** Sends a submission back to its subcontractor. */
export const returnSubmission = (
  { writer }: Device,
  { itpId, stageId }: { itpId: string; stageId: string },
  { id: submissionId, by }: Submission,
  reason: string,
) =>
  writer.update(
    stageCheckType,
    { id: stageCheckId(itpId, stageId, by), seq: 0 },
    { returns: [{ id: newId(), submissionId, reason }] },
  );
