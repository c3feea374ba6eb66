import { existsSync } from 'node:fs';
import { chmod, mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { inLanes, type SiteFile } from '@site-records/domain';
import { sql } from 'kysely';
import { loadInstallation } from '../storage/database/installation';
import {
  connectSqlite,
  isPostgres,
  migrated,
} from '../storage/database/openDatabase';
import type { Settings } from '../settings';
import { openStorage, sqlitePath, type Storage } from '../storage/openStorage';
import {
  copyIntact,
  erasedFiles,
  fileKey,
  markNotUploaded,
  uploadedFiles,
} from './copyFiles';
import { copyTables } from './copyTables';
import {
  filesOfBackup,
  manifestPath,
  readManifest,
  sha256OfFile,
  type BackupManifest,
} from './manifest';

/** Copies the database as of one moment, then each file of it that the folder lacks. A damaged one stops no other. */
async function copyInto(folder: string, path: string, { db, blobs }: Storage) {
  await writeFile(path, '', { mode: 0o600 });
  const snapshot = await migrated(connectSqlite(path));
  try {
    const reading = isPostgres(db)
      ? db.transaction().setIsolationLevel('repeatable read')
      : db.transaction();
    await reading.execute(from =>
      snapshot.transaction().execute(to => copyTables(from, to)),
    );

    const kept = filesOfBackup(folder);
    const counts = { files: 0, newFiles: 0 };
    const damaged: SiteFile[] = [];
    for await (const file of uploadedFiles(snapshot)) {
      const isNew = !(await kept.has(file));
      if (isNew && !(await copyIntact(file, blobs, kept))) {
        damaged.push(file);
      } else {
        counts.files++;
        counts.newFiles += Number(isNew);
      }
    }
    await markNotUploaded(snapshot, damaged);
    const erased = await erasedFiles(snapshot);
    await sql`pragma journal_mode = DELETE`.execute(snapshot);
    return { ...counts, erased, damaged: damaged.map(fileKey) };
  } finally {
    await snapshot.destroy();
  }
}

/** Safe while the server runs. The folder's earlier backup stays whole until the new one is. */
export async function backUp(settings: Settings, folder: string) {
  if (!settings.databaseUrl && !existsSync(sqlitePath(settings))) {
    throw new Error(
      `Check DATA_DIR: there are no records in ${settings.dataDir}.`,
    );
  }
  const storage = await openStorage(settings);
  try {
    const installationId = (await loadInstallation(storage.db)).id;
    const earlier = await readManifest(folder);
    // Otherwise the nightly run of an emptied server would replace the only good copy.
    if (earlier && earlier.installationId !== installationId) {
      throw new Error(
        `${folder} holds the backup of another installation. Choose another folder.`,
      );
    }
    await mkdir(folder, { recursive: true, mode: 0o700 });
    const takenAt = new Date().toISOString();
    const database = `records-${takenAt.replace(/\D/g, '')}.sqlite`;
    const { erased, ...counts } = await copyInto(
      folder,
      join(folder, database),
      storage,
    );
    await chmod(join(folder, database), 0o400);

    const sha256 = await sha256OfFile(join(folder, database));
    const manifest: BackupManifest = {
      format: 1,
      installationId,
      takenAt,
      database,
      sha256,
      signedReceipts: true,
    };
    const next = `${manifestPath(folder)}.next`;
    await writeFile(next, JSON.stringify(manifest, null, 2), { flush: true });
    await rename(next, manifestPath(folder));
    for (const name of await readdir(folder)) {
      if (/^records-\d{17}\.sqlite/.test(name) && name < database) {
        await rm(join(folder, name), { force: true });
      }
    }
    const kept = filesOfBackup(folder);
    await inLanes(erased, 8, file => kept.remove(file));
    return { takenAt, ...counts };
  } finally {
    await storage.db.destroy();
  }
}
