import { fileType, Refusal, type SiteFile } from '@site-records/domain';
import type { Database } from '../storage/database/schema';
import type { BlobStore } from '../storage/blobStore';

/** As it is named in a store, and in a backup's `files` folder. */
export const fileKey = ({ companyId, id }: SiteFile) => `${companyId}/${id}`;

/** The files whose bytes a backup's database says exist. */
export async function* uploadedFiles(
  snapshot: Database,
): AsyncGenerator<SiteFile> {
  const rows = snapshot
    .selectFrom('records')
    .select('data')
    .where('tableName', '=', fileType.table);
  for await (const { data } of rows.stream()) {
    const file = JSON.parse(data) as SiteFile;
    if (file.uploaded) {
      yield file;
    }
  }
}

/** The ids that erased projects held. Ids are unique only within a table, so any that a file now has are left out. */
export const erasedFiles = (snapshot: Database) =>
  snapshot
    .selectFrom('erasedRecords')
    .select(['companyId', 'id'])
    .except(
      snapshot
        .selectFrom('records')
        .select(['companyId', 'id'])
        .where('tableName', '=', fileType.table),
    )
    .execute();

/** False if `from` has lost the file or it fails its hash. Any other fault, such as a full disk, is thrown. */
export async function copyIntact(
  file: SiteFile,
  from: BlobStore,
  to: BlobStore,
): Promise<boolean> {
  if (!(await from.has(file))) {
    return false;
  }
  try {
    await to.put(file, await from.read(file));
    return true;
  } catch (error) {
    if (error instanceof Refusal && error.code === 'bad_file') {
      return false;
    }
    throw error;
  }
}

/** After a restore, a device that still holds one of these uploads it again. */
export async function markNotUploaded(
  snapshot: Database,
  files: readonly SiteFile[],
): Promise<void> {
  for (const file of files) {
    const { companyId, id } = file;
    await snapshot
      .updateTable('records')
      .set({ data: JSON.stringify({ ...file, uploaded: false }) })
      .where(eb => eb.and({ companyId, tableName: fileType.table, id }))
      .execute();
  }
}
