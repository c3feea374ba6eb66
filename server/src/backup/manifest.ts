import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { fileType, type SiteFile } from '@site-records/domain';
import type { Database } from '../database/schema';
import { folderStore } from '../files/folderStore';

/** `backup.json`. It is written last, so it always names a whole backup. */
export interface BackupManifest {
  format: 1;
  installationId: string;
  takenAt: string;
  /** A SQLite file in the same folder, whatever database the server uses. */
  database: string;
  sha256: string;
}

export const manifestPath = (folder: string) => join(folder, 'backup.json');

export const readManifest = async (folder: string) =>
  existsSync(manifestPath(folder))
    ? (JSON.parse(
        await readFile(manifestPath(folder), 'utf8'),
      ) as BackupManifest)
    : null;

export const filesOfBackup = (folder: string) =>
  folderStore(join(folder, 'files'));

export async function sha256OfFile(path: string): Promise<string> {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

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
