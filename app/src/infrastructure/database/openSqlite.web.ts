import type { SqliteDriver } from '../platform';
import { expoDriver } from './expoDriver';
import { setUpForBrowser } from './pragmas';

const POOL_FILES = 32;

let poolReady: Promise<void> | undefined;

/**
 * expo-sqlite keeps databases and their journals in a pool of only six files,
 * too few for a shared computer. It adopts any empty file in its folder.
 */
async function widenPool(): Promise<void> {
  const root = await navigator.storage.getDirectory();
  const pool = await root.getDirectoryHandle('expo-sqlite', { create: true });
  await Promise.all(
    Array.from({ length: POOL_FILES }, (_, i) =>
      pool.getFileHandle(`slot-${i}`, { create: true }),
    ),
  );
}

export async function openSqlite(name: string): Promise<SqliteDriver> {
  void navigator.storage.persist();
  await (poolReady ??= widenPool());
  return setUpForBrowser(await expoDriver(name));
}
