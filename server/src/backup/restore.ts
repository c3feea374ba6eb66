import { chmod, copyFile, mkdtemp, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { SiteFile } from '@site-records/domain';
import { restoreCodes } from '../restores/teamCheck';
import { loadInstallation } from '../storage/database/installation';
import { connectSqlite, migrated } from '../storage/database/openDatabase';
import type { Database } from '../storage/database/schema';
import { Ledger } from '../storage/ledger';
import type { Settings } from '../settings';
import { openStorage, type Storage } from '../storage/openStorage';
import {
  copyIntact,
  fileKey,
  markNotUploaded,
  uploadedFiles,
} from './copyFiles';
import { copyTables } from './copyTables';
import { filesOfBackup, readManifest, sha256OfFile } from './manifest';
import { startNewEpoch } from './startNewEpoch';

async function restoreFiles(
  folder: string,
  snapshot: Database,
  { blobs }: Storage,
) {
  const kept = filesOfBackup(folder);
  const damaged: SiteFile[] = [];
  let files = 0;
  for await (const file of uploadedFiles(snapshot)) {
    if (await copyIntact(file, kept, blobs)) {
      files++;
    } else {
      damaged.push(file);
    }
  }
  await markNotUploaded(snapshot, damaged);
  return { files, damaged: damaged.map(fileKey) };
}

/** Restores into empty storage. The records go in last, in one transaction, so a failed restore can be run again. */
export async function restore(
  settings: Settings,
  folder: string,
  { skipDamaged = false } = {},
) {
  const manifest = await readManifest(folder);
  if (!manifest) {
    throw new Error(`There is no backup in ${folder}.`);
  }
  if (manifest.format !== 1) {
    throw new Error(
      'This backup was made by a newer Site Records. Upgrade to restore it.',
    );
  }
  if (
    (await sha256OfFile(join(folder, manifest.database))) !== manifest.sha256
  ) {
    throw new Error(
      `${manifest.database} is damaged: its SHA-256 is not the one recorded.`,
    );
  }
  const storage = await openStorage(settings);
  const scratch = await mkdtemp(join(settings.dataDir, 'restoring-'));
  let snapshot: Database | undefined;
  try {
    if (
      await storage.db
        .selectFrom('companies')
        .select('id')
        .limit(1)
        .executeTakeFirst()
    ) {
      throw new Error(
        'This server already holds records. Restore into an empty DATA_DIR or database.',
      );
    }
    // A working copy, so that the backup itself is never changed.
    const copy = join(scratch, 'records.sqlite');
    await copyFile(join(folder, manifest.database), copy);
    await chmod(copy, 0o600);
    const from = (snapshot = await migrated(connectSqlite(copy)));
    await startNewEpoch(from, manifest);
    const { files, damaged } = await restoreFiles(folder, from, storage);
    if (damaged.length > 0 && !skipDamaged) {
      throw new Error(
        `No records were restored, because these files in the backup are lost or damaged:\n${damaged.join('\n')}\nMend them from another copy, or run again with --skip-damaged.`,
      );
    }
    await storage.db.transaction().execute(to => copyTables(from, to));
    const codes = await restoreCodes({
      db: from,
      ledger: new Ledger(from),
      installation: await loadInstallation(from),
    });
    return { takenAt: manifest.takenAt, files, damaged, codes };
  } finally {
    await snapshot?.destroy();
    await storage.db.destroy();
    await rm(scratch, { recursive: true });
  }
}
