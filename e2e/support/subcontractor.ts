import {
  itpType,
  stageCheckId,
  stageCheckType,
  standingSubmission,
} from '@site-records/domain';
import {
  recordCheck,
  returnSubmission,
  submitCheck,
} from '../../app/src/features/itp/application/checkStage';
import { signatureOf } from './devices';

/** What a subcontractor does to a stage, always from what their device shows. */
export function checkOn(device, itpId, stageId) {
  const { records, account } = device;
  const id = stageCheckId(itpId, stageId, account.memberId);
  const check = () => records.get(stageCheckType, id);
  const inHand = async () => ({
    itp: await records.get(itpType, itpId),
    stageId,
    seq: 0,
    results: [],
    ...(await check()),
  });
  const record = async (...patches) =>
    recordCheck(device, await inHand(), patches);
  return {
    id,
    device,
    check,
    record,
    in: otherStageId => checkOn(device, itpId, otherStageId),
    mark: outcomes =>
      record(
        ...Object.entries(outcomes).map(([itemId, outcome]) => ({
          itemId,
          outcome,
        })),
      ),
    submit: async () =>
      submitCheck(device, await inHand(), await signatureOf('Sample Foreman')),
  };
}

/** Returns the submission that a member's `workOn` shows. */
export async function sendBack(work, reason) {
  const stage = await work.stage();
  await returnSubmission(work.device, stage, standingSubmission(stage), reason);
}
