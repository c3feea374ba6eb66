import {
  checkFileSize,
  FILE_FORMATS,
  fileType,
  isStaff,
  may,
  possibleTakenAt,
  projectType,
  Refusal,
  refuse,
  type Actor,
  type FileAnnouncement,
  type SiteFile,
} from '@site-records/domain';
import { findShare } from '../access/shares';
import type { ServerContext } from '../context';
import { checkContent } from './checkContent';
import { isClaimedBy, settleFileClaims } from './claims';
import { keepForPrint } from './pictures';

/** Makes the File record. Announcing the same file again changes nothing. */
export function announceFile(
  { ledger }: ServerContext,
  actor: Actor,
  announced: FileAnnouncement,
): Promise<SiteFile> {
  checkFileSize(announced.kind, announced.size);
  const { companyId, memberId } = actor;
  const { kind, projectId } = announced;
  if (!may(actor, 'upload', fileType, { kind })) {
    throw refuse.notAllowed(
      `Your role cannot upload a ${FILE_FORMATS[kind].noun}.`,
    );
  }
  return ledger.write(companyId, async tx => {
    const file: SiteFile = {
      createdAt: new Date().toISOString(),
      ...announced,
      companyId,
      createdBy: memberId,
      uploaded: false,
    };
    file.takenAt = possibleTakenAt(file.takenAt, file.createdAt);
    const known = await tx.get(fileType, file.id);
    // A file follows its record, which may have arrived just before its sender lost the project.
    const allowed =
      may(actor, 'upload', fileType, { kind, projectId }) ||
      known?.createdBy === memberId ||
      (await isClaimedBy(tx, file.id, memberId));
    if (!allowed) {
      throw refuse.notAllowed('You do not have access to this project.');
    }
    if (known) {
      const identity = ['projectId', 'kind', 'size', 'sha256'] as const;
      if (
        identity.some(name => known[name] !== file[name]) ||
        (known.createdBy !== memberId && !may(actor, 'read', fileType, known))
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
    const picture = await checkContent(file, () => blobs.read(file));
    if (picture) {
      await keepForPrint(blobs, file, picture);
    }
  } catch (error) {
    if (error instanceof Refusal && !file.refused) {
      await save({ refused: error.message });
    }
    throw error;
  }
  await save({ uploaded: true, refused: undefined });
}

/** The file, if the caller reads it. Its sender can always finish sending it. */
export async function visibleFile(
  { db, ledger }: ServerContext,
  actor: Actor,
  id: string,
  use: 'read' | 'finish' = 'read',
): Promise<SiteFile> {
  const file = await ledger.read(actor.companyId).get(fileType, id);
  const own = file?.createdBy === actor.memberId;
  const visible =
    file &&
    (may(actor, 'read', fileType, file) ||
      (own && (use === 'finish' || !isStaff(actor))) ||
      (await findShare(db, actor, fileType.table, id))?.held);
  if (!visible) {
    throw refuse.notFound('That file');
  }
  return file;
}
