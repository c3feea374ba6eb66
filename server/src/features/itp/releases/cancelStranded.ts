import {
  itpType,
  projectType,
  releaseRequestType,
  type Itp,
} from '@site-records/domain';
import type { LedgerWatcher } from '../../../storage/ledger';
import { applySteps } from '../../../sync/applySteps';

/** Cancels the requests of an ITP that is withdrawn, or of a stage that its newer version lacks, so that nobody comes for nothing. */
export const cancelStranded: LedgerWatcher = async (writes, tx) => {
  const changed = writes
    .filter(one => one.type === itpType)
    .map(one => one.record as Itp)
    .filter(itp => itp.withdrawn || itp.otherVersions[0]);
  for (const itp of changed) {
    const { id: itpId, companyId, projectId, withdrawn, stages } = itp;
    const project = await tx.get(projectType, projectId);
    const all = await tx.list(releaseRequestType, { by: { itpId } });
    const stranded = all.filter(
      ({ status, stageId }) =>
        status === 'open' &&
        (withdrawn || (stageId && !stages.some(({ id }) => id === stageId))),
    );
    if (stranded[0] && project?.status !== 'deleted') {
      const memberId = itp.edits?.at(-1)?.by ?? itp.createdBy;
      await applySteps(
        tx,
        stranded.map(({ id: recordId }) => ({
          type: releaseRequestType,
          op: 'update',
          recordId,
          payload: { cancelled: true },
        })),
        { role: 'member', memberId, companyId },
        'Notice',
      );
    }
  }
};
