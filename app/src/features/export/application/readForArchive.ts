import {
  fileType,
  isOfProject,
  RECORD_TYPES,
  type Actor,
  type Pause,
  type RecordWrite,
  type SiteFile,
} from '@site-records/domain';
import { readOwnFiles } from '../../../infrastructure/files/ownFiles';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';
import { UNSENT } from '../../../infrastructure/sync/outbox';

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
  pause: Pause,
): Promise<RecordWrite[]> {
  const own = await readSavedHere(records, actor, projectId);
  const ownIds = new Set(own.map(file => file.id));
  const all: RecordWrite[] = own.map(record => ({ type: fileType, record }));
  for (const type of RECORD_TYPES) {
    const within = (isOfProject(type) && projectId) || undefined;
    for await (const page of records.pages(type, within)) {
      await pause();
      for (const record of page) {
        if (type !== fileType || !ownIds.has(record.id)) {
          all.push({ type, record });
        }
      }
    }
  }
  return all;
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
