import {
  chunked,
  filesToSeal,
  fileType,
  memberName,
  memberType,
  missingPhotosType,
  type FileKind,
  type RecordType,
  type SiteFile,
} from '@site-records/domain';
import type { StoredRecords } from '../storage/storedRecords';
import type { SealedFile, SignedRecord } from '../pdf/signature/sealedRecord';

/** A file that a signed record names. */
export interface Evidence {
  id: string;
  /** What the record takes it for. */
  kind: FileKind;
  /** Absent until its device has announced it. */
  file: SiteFile | undefined;
  /** Set where an admin has declared it missing. It counts only if the file really is. */
  excuse: SealedFile['missing'];
}

export async function evidenceOf(
  reader: StoredRecords,
  type: RecordType,
  record: SignedRecord,
): Promise<Evidence[]> {
  const links = filesToSeal(type, record);
  for (const some of chunked(links.map(link => link.id))) {
    await reader.prefetch(fileType.table, some);
  }
  const excuses = new Map<string, SealedFile['missing']>();
  const by = { recordId: record.id };
  for (const declared of await reader.list(missingPhotosType, { by })) {
    const admin = await reader.get(memberType, declared.createdBy);
    const excuse = {
      declaredBy: admin ? memberName(admin) : declared.createdBy,
      declaredAt: declared.createdAt,
      reason: declared.reason,
    };
    declared.fileIds.forEach(id => excuses.set(id, excuse));
  }
  return Promise.all(
    links.map(async ({ id, fileKinds: [kind = 'photo'] }) => ({
      id,
      kind,
      file: await reader.get(fileType, id),
      excuse: excuses.get(id) ?? null,
    })),
  );
}

export const stillToArrive = (evidence: readonly Evidence[]) =>
  evidence.filter(({ file, excuse }) => !file?.uploaded && !excuse);

export const sealedFiles = (
  evidence: readonly Evidence[],
  damagedIds: readonly string[],
): SealedFile[] =>
  evidence.map(({ id, kind, file, excuse }) => ({
    id,
    kind: file?.kind ?? kind,
    sha256: file?.sha256 ?? null,
    missing: file?.uploaded && !damagedIds.includes(id) ? null : excuse,
  }));
