import {
  drawingType,
  fileType,
  settleCurrentRevision,
  type SiteFile,
} from '@site-records/domain';
import type { LedgerWatcher } from '../ledger/ledger';

/** Makes a revision current in the transaction that confirms its file. */
export const confirmRevisions: LedgerWatcher = async (writes, entry) => {
  const confirmed = writes
    .filter(({ type }) => type === fileType)
    .map(({ record }) => record as SiteFile)
    .filter(
      ({ uploaded, kind }) =>
        uploaded && (kind === 'drawing' || kind === 'pdf'),
    );
  for (const { id, projectId } of confirmed) {
    for (const drawing of await entry.list(drawingType, { projectId })) {
      if (drawing.revisions.some(({ fileId }) => fileId === id)) {
        entry.put(drawingType, await settleCurrentRevision(drawing, entry));
      }
    }
  }
};
