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
import { and, eq, gt, inArray, like, ne, notInArray, sql } from 'drizzle-orm';
import { ownFiles, recordRows } from '../../../infrastructure/database/schema';
import type { LocalRecords } from '../../../infrastructure/records/localRecords';

const PAGE = 100;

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
): Promise<ArchiveSource> {
  const { id, local, server } = recordRows;
  const own = await readOwnFiles(records, actor, projectId);
  const ownById = new Map(own.map(file => [file.id, file]));
  const notOwn = (type: RecordType, some: SiteRecord[]) =>
    type === fileType ? some.filter(file => !ownById.has(file.id)) : some;

  async function readPage(type: RecordType, afterId = '') {
    const { table } = type;
    // The plus keeps SQLite on the index by id, which is already in order.
    const inProject =
      projectId && isOfProject(type)
        ? sql`+${recordRows.projectId} = ${projectId}`
        : undefined;
    const rows = await records
      .reading(table)
      .select({ json: sql<string>`coalesce(${local}, ${server})` })
      .from(recordRows)
      .where(and(eq(recordRows.table, table), inProject, gt(id, afterId)))
      .orderBy(id)
      .limit(PAGE);
    return rows.map((row): SiteRecord => JSON.parse(row.json));
  }

  return {
    async *pages(type) {
      yield* type === fileType ? chunked(own, PAGE) : [];
      let page: SiteRecord[] = [];
      do {
        page = await readPage(type, page.at(-1)?.id);
        yield notOwn(type, page);
      } while (page.length === PAGE);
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
