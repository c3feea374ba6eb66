import { createHash } from 'node:crypto';
import { createReadStream, existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { folderStore } from '../storage/folderStore';

/** `backup.json`. It is written last, so it always names a whole backup. */
export interface BackupManifest {
  format: 1;
  installationId: string;
  takenAt: string;
  /** A SQLite file in the same folder, whatever database the server uses. */
  database: string;
  sha256: string;
  /** Absent from release 0.1.0's backups, whose server gave devices no receipts. */
  signedReceipts?: true;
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
