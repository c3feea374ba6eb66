import { existsSync } from 'node:fs';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import {
  connectPostgres,
  connectSqlite,
  migrated,
} from './database/openDatabase';
import type { Database } from './database/schema';
import type { BlobStore } from './blobStore';
import { folderStore } from './folderStore';
import { usingSetting, type Settings } from '../settings';
import { s3Store } from './s3Store';

export interface Storage {
  db: Database;
  blobs: BlobStore;
}

export const sqlitePath = ({ dataDir }: Settings) =>
  join(dataDir, 'records.sqlite');

/** The database and file store that the settings name, with the schema up to date. */
export async function openStorage(
  settings: Settings,
  inMemory = false,
): Promise<Storage> {
  const { dataDir, databaseUrl, s3 } = settings;
  await usingSetting('DATA_DIR', () =>
    mkdir(dataDir, { recursive: true, mode: 0o700 }),
  );
  const blobs = s3
    ? await usingSetting('the S3_ settings', () => s3Store(s3))
    : folderStore(join(dataDir, 'files'));
  const db = await usingSetting(
    databaseUrl ? 'DATABASE_URL' : 'DATA_DIR',
    async () => {
      if (databaseUrl || inMemory) {
        return migrated(
          databaseUrl
            ? connectPostgres(databaseUrl)
            : connectSqlite(':memory:'),
        );
      }
      // The database holds the sealing key, so only this user may read it.
      if (!existsSync(sqlitePath(settings))) {
        await writeFile(sqlitePath(settings), '', { flag: 'a', mode: 0o600 });
      }
      return migrated(connectSqlite(sqlitePath(settings)));
    },
  );
  return { db, blobs };
}
