import {
  drawingType,
  fileType,
  settleCurrentRevision,
  type SiteFile,
} from '@site-records/domain';
import type { LedgerWatcher } from '../../storage/ledger';

/** Makes a revision current in the transaction that confirms its file. */
export const confirmRevisions: LedgerWatcher = async (writes, tx) => {
  const confirmed = writes
    .filter(({ type }) => type === fileType)
    .map(({ record }) => record as SiteFile)
    .filter(
      ({ uploaded, kind }) =>
        uploaded && (kind === 'drawing' || kind === 'pdf'),
    );
  for (const { id, projectId } of confirmed) {
    for (const drawing of await tx.list(drawingType, { projectId })) {
      if (drawing.revisions.some(({ fileId }) => fileId === id)) {
        tx.put(drawingType, await settleCurrentRevision(drawing, tx));
      }
    }
  }
};
