import {
  fileType,
  imposeCondition,
  itpStageResultType,
  type SiteFile,
} from '@site-records/domain';
import type { LedgerWatcher } from '../../storage/ledger';

/** A certificate can be refused after its stage was signed. The party that it stood for is then outstanding on the lot. */
export const noteRefusedCertificates: LedgerWatcher = async (writes, tx) => {
  const files = writes.filter(({ type }) => type === fileType);
  for (const { id, projectId, refused } of files.map(
    ({ record }) => record as SiteFile,
  )) {
    if (!refused || (await tx.stored.get(fileType, id))?.refused) {
      continue;
    }
    for (const stage of await tx.list(itpStageResultType, { projectId })) {
      const { companyId, itpId, stageId, locked, countersignatures } = stage;
      const party = countersignatures.find(
        one => one.certificateId === id,
      )?.party;
      if (locked && party) {
        await imposeCondition(
          {
            ...{ companyId, projectId, itpId, stageId, party },
            createdAt: new Date().toISOString(),
            kind: 'unsigned',
            name: 'The server',
            text: 'Their certificate would not open. Close this with a whole copy.',
          },
          { reader: tx, put: (type, record) => tx.put(type, record) },
        );
      }
    }
  }
};
