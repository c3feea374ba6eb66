import {
  checkFileSize,
  fileType,
  projectType,
  recordKey,
  refuse,
  Refusal,
  type Actor,
  type FileAnnouncement,
  type SiteFile,
} from '@site-records/domain';
import type { ServerContext } from '../context';
import { reachOf } from '../access/subcontractorReach';
import { viewHolds } from '../access/subcontractorView';
import { checkContent } from './checkContent';
import { settleFileClaims } from './claims';

/** Makes the File record. Announcing the same file again changes nothing. */
export function announceFile(
  { ledger }: ServerContext,
  { companyId, memberId, role }: Actor,
  announced: FileAnnouncement,
): Promise<SiteFile> {
  checkFileSize(announced.kind, announced.size);
  const limited = role === 'subcontractor';
  if (limited && announced.kind !== 'photo') {
    throw refuse.notAllowed('A subcontractor uploads only photos.');
  }
  return ledger.write(companyId, async tx => {
    const file: SiteFile = {
      createdAt: new Date().toISOString(),
      ...announced,
      companyId,
      createdBy: memberId,
      uploaded: false,
    };
    const outOfReach =
      limited && !(await reachOf(tx, memberId)).projectIds.has(file.projectId);
    if (outOfReach) {
      throw refuse.notAllowed('You do not have access to this project.');
    }
    const known = await tx.get(fileType, file.id);
    if (known) {
      const identity = ['projectId', 'kind', 'size', 'sha256'] as const;
      if (
        identity.some(name => known[name] !== file[name]) ||
        (limited && known.createdBy !== memberId)
      ) {
        throw refuse.conflict('Another file already has this id.');
      }
      return known;
    }
    if (!(await tx.get(projectType, file.projectId))) {
      throw refuse.waitingFor('the project that this file belongs to');
    }
    await settleFileClaims(tx, file);
    tx.put(fileType, file);
    return file;
  });
}

export async function completeFile(
  { ledger, blobs }: ServerContext,
  file: SiteFile,
): Promise<void> {
  if (file.uploaded) {
    return;
  }
  if (!(await blobs.has(file))) {
    throw refuse.noBytes();
  }
  const save = (outcome: Partial<SiteFile>) =>
    ledger.write(file.companyId, async tx =>
      tx.put(fileType, { ...file, ...outcome }),
    );
  try {
    await checkContent(file, () => blobs.read(file));
  } catch (error) {
    if (error instanceof Refusal && !file.refused) {
      await save({ refused: error.message });
    }
    throw error;
  }
  await save({ uploaded: true, refused: undefined });
}

/** The file, if this member may know of it. */
export async function visibleFile(
  context: ServerContext,
  actor: Actor,
  id: string,
): Promise<SiteFile> {
  const file = await context.ledger.read(actor.companyId).get(fileType, id);
  const visible =
    file &&
    (actor.role !== 'subcontractor' ||
      file.createdBy === actor.memberId ||
      (await viewHolds(context, actor, recordKey(fileType.table, id))));
  if (!visible) {
    throw refuse.notFound('That file');
  }
  return file;
}
