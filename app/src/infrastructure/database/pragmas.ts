import type { SqliteDriver } from '../platform';

/** 16 MB holds the indexes of a three-year job. A large statement's undo log would otherwise go to a file. */
const IN_MEMORY = ['cache_size = -16000', 'temp_store = MEMORY'];

const setting = (pragmas: string[]) => async (driver: SqliteDriver) => {
  try {
    for (const pragma of pragmas) {
      await driver.query(`PRAGMA ${pragma}`, []);
    }
    return driver;
  } catch (error) {
    await driver.close();
    throw error;
  }
};

export const setUpForPhone = setting([
  'journal_mode = WAL',
  'synchronous = FULL',
  // On iOS a commit would otherwise wait in the drive's cache.
  'fullfsync = ON',
  // 32 MB. By default, the log would be copied back after every page of a first sync.
  'wal_autocheckpoint = 8000',
  ...IN_MEMORY,
]);

/** One tab holds the database, so SQLite need not look for other writers, or make a new journal for each commit. */
export const setUpForBrowser = setting([
  'locking_mode = EXCLUSIVE',
  ...IN_MEMORY,
]);
