import {
  chunked,
  fileType,
  isOfProject,
  type Actor,
  type ArchiveSource,
  type RecordType,
  type SiteRecord,
  type SiteFile,
} from '@site-records/domain';
import { readOwnFiles } from '../../../infrastructure/files/ownFiles';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import { UNSENT } from '../../../infrastructure/sync/outbox';

const PAGE = 100;

const SAVED = [...UNSENT, 'uploaded'] as const;

/** The files of saved records that were made here. The server may not have heard of them yet. */
async function readSavedHere(
  records: LocalRecords,
  { companyId, memberId }: Actor,
  projectId: string | null,
): Promise<SiteFile[]> {
  const rows = await readOwnFiles(records, { states: SAVED, projectId });
  return rows.map(row => ({
    id: row.id,
    companyId,
    createdBy: memberId,
    createdAt: row.createdAt,
    projectId: row.projectId,
    kind: row.kind,
    size: row.size,
    sha256: row.sha256,
    uploaded: row.state === 'uploaded',
  }));
}

/** What the user sees of one project or of all, unsent work included, with the company's own records. */
export async function readForArchive(
  records: LocalRecords,
  actor: Actor,
  projectId: string | null,
): Promise<ArchiveSource> {
  const own = await readSavedHere(records, actor, projectId);
  const ownById = new Map(own.map(file => [file.id, file]));
  const notOwn = (type: RecordType, some: SiteRecord[]) =>
    type === fileType ? some.filter(file => !ownById.has(file.id)) : some;

  return {
    async *pages(type) {
      yield* type === fileType ? chunked(own, PAGE) : [];
      const within = (isOfProject(type) && projectId) || undefined;
      for await (const page of records.pages(type, within)) {
        yield notOwn(type, page);
      }
    },
    async find(type, ids) {
      return [
        ...notOwn(type, await records.getMany(type, ids)),
        ...(type === fileType
          ? ids.flatMap(one => ownById.get(one) ?? [])
          : []),
      ];
    },
  };
}

/** How many files the server lacks: those that this device holds, and those that others do. */
export async function countNotUploaded(
  records: LocalRecords,
  projectId: string | null,
) {
  const own = await readOwnFiles(records, { states: SAVED, projectId });
  const ownIds = new Set(own.map(file => file.id));
  const awaited = await records.list(fileType, {
    projectId: projectId ?? undefined,
    by: { uploaded: 'false' },
  });
  return {
    here: own.filter(file => file.state !== 'uploaded').length,
    elsewhere: awaited.filter(file => !ownIds.has(file.id)).length,
  };
}
