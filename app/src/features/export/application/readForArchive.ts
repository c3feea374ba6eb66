import {
  fileType,
  projectType,
  RECORD_TYPES,
  type Actor,
  type RecordType,
  type RecordWrite,
  type SiteRecord,
  type SiteFile,
} from '@site-records/domain';
import { and, eq, gt, inArray, like, ne, notInArray, sql } from 'drizzle-orm';
import { ownFiles, recordRows } from '../../../infrastructure/database/schema';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';

const PAGE = 500;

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

/** A browser's database copies a result several times over, so a large table is read a page at a time. */
async function readInPages(
  records: LocalRecords,
  { table }: RecordType,
  projectId: string | null,
): Promise<SiteRecord[]> {
  const { id, local, server } = recordRows;
  const all: SiteRecord[] = [];
  for (let more = true; more;) {
    const rows = await records
      .reading(table)
      .select({ local, server })
      .from(recordRows)
      .where(
        and(
          eq(recordRows.table, table),
          // The plus keeps SQLite on the primary key, which is already in order.
          projectId ? sql`+${recordRows.projectId} = ${projectId}` : undefined,
          gt(id, all.at(-1)?.id ?? ''),
        ),
      )
      .orderBy(id)
      .limit(PAGE);
    rows.forEach(row => all.push(JSON.parse(row.local ?? row.server ?? '')));
    more = rows.length === PAGE;
  }
  return all;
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
    const scoped = type === projectType || 'projectId' in type.fields;
    for (const record of await readInPages(
      records,
      type,
      scoped ? projectId : null,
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
  const db = records.reading('files', fileType.table);
  const here = await db.$count(
    ownFiles,
    and(inArray(ownFiles.state, ['pending', 'failed']), ownIn(projectId)),
  );
  const elsewhere = await db.$count(
    recordRows,
    and(
      eq(recordRows.table, fileType.table),
      projectId ? eq(recordRows.projectId, projectId) : undefined,
      like(recordRows.server, '%"uploaded":false%'),
      notInArray(recordRows.id, db.select({ id: ownFiles.id }).from(ownFiles)),
    ),
  );
  return { here, elsewhere };
}
