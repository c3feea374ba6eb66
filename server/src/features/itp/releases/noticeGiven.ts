import {
  itpStageResultType,
  itpType,
  mailType,
  projectType,
  releaseRequestType,
  stageResultId,
  type Mail,
  type ReleaseRequest,
} from '@site-records/domain';
import type { LedgerTransaction, LedgerWatcher } from '../../../storage/ledger';
import { applySteps } from '../../../sync/applySteps';

/** Saves a request whose notice has just left. For a witness point, that fills the stage's witness record if it is empty. */
export async function noteNoticeGiven(
  tx: LedgerTransaction,
  request: ReleaseRequest,
  notifiedAt: string,
): Promise<void> {
  tx.put(releaseRequestType, request);
  const { companyId, createdBy, itpId, stageId, kind, name, party } = request;
  if (kind !== 'witness' || request.status !== 'open' || !stageId) {
    return;
  }
  const recordId = stageResultId(itpId, stageId);
  const itp = await tx.get(itpType, itpId);
  const project = await tx.get(projectType, request.projectId);
  const stage = await tx.get(itpStageResultType, recordId);
  if (
    !stage?.witness &&
    !stage?.locked &&
    !itp?.withdrawn &&
    itp?.stages.some(one => one.id === stageId && one.witnessPoint) &&
    project?.status !== 'deleted'
  ) {
    const notified = [...`${name} (${party})`].slice(0, 200).join('');
    const payload = { itpId, stageId, witness: { notified, notifiedAt } };
    await applySteps(
      tx,
      [{ type: itpStageResultType, op: 'update', recordId, payload }],
      { role: 'member', memberId: createdBy, companyId },
      'Notice',
    );
  }
}

/** Notice counts from when the mail server takes it, however long ago it was entered. */
export const noteMailedNotices: LedgerWatcher = async (writes, tx) => {
  for (const { record } of writes.filter(one => one.type === mailType)) {
    const { id, status, aboutId: linkId, settledAt } = record as Mail;
    if (status !== 'accepted' || !settledAt) {
      continue;
    }
    for (const one of await tx.list(releaseRequestType, { by: { linkId } })) {
      if (!one.mailedAt && one.mailIds.includes(id)) {
        await noteNoticeGiven(tx, { ...one, mailedAt: settledAt }, settledAt);
      }
    }
  }
};
