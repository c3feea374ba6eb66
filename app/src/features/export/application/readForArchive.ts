import {
  fileType,
  projectType,
  RECORD_TYPES,
  type Actor,
  type RecordWrite,
  type SiteFile,
} from '@site-records/domain';
import { and, eq, inArray, like, ne, notInArray } from 'drizzle-orm';
import { ownFiles, recordRows } from '../../../infrastructure/database/schema';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';

const ownIn = (projectId: string | null) =>
  projectId ? eq(ownFiles.projectId, projectId) : undefined;

/** The files of saved records that were made here. The server may not have heard of them yet. */
async function readOwnFiles(
  records: LocalRecords,
  { companyId, memberId }: Actor,
  projectId: string | null,
): Promise<SiteFile[]> {
  const rows = await records
    .reading('files')
    .select()
    .from(ownFiles)
    .where(and(ne(ownFiles.state, 'draft'), ownIn(projectId)));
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
): Promise<RecordWrite[]> {
  const projects = (await records.list(projectType)).filter(
    ({ id, status }) => status !== 'erased' && (projectId ?? id) === id,
  );
  const wanted = new Set(projects.map(project => project.id));
  const own = await readOwnFiles(records, actor, projectId);
  const ownIds = new Set(own.map(file => file.id));
  const all: RecordWrite[] = own
    .filter(file => wanted.has(file.projectId))
    .map(record => ({ type: fileType, record }));
  for (const type of RECORD_TYPES) {
    const scoped = projectId && (type === projectType || type.fields.projectId);
    for (const record of await records.list(
      type,
      scoped ? { projectId } : {},
    )) {
      const skipped =
        (type === projectType && !wanted.has(record.id)) ||
        (type === fileType && ownIds.has(record.id));
      if (!skipped) {
        all.push({ type, record });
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
  const sql = records.reading('files', fileType.table);
  const here = await sql.$count(
    ownFiles,
    and(inArray(ownFiles.state, ['pending', 'failed']), ownIn(projectId)),
  );
  const elsewhere = await sql.$count(
    recordRows,
    and(
      eq(recordRows.table, fileType.table),
      projectId ? eq(recordRows.projectId, projectId) : undefined,
      like(recordRows.server, '%"uploaded":false%'),
      notInArray(recordRows.id, sql.select({ id: ownFiles.id }).from(ownFiles)),
    ),
  );
  return { here, elsewhere };
}
