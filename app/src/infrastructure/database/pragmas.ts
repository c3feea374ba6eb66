import type { SqliteDriver } from '../platform';

/** 16 MB, which holds the indexes of a three-year job. */
const CACHE = 'cache_size = -16000';

const setting = (pragmas: string[]) => async (driver: SqliteDriver) => {
  for (const pragma of pragmas) {
    await driver.query(`PRAGMA ${pragma}`, []);
  }
  return driver;
};

export const setUpForPhone = setting([
  'journal_mode = WAL',
  'synchronous = FULL',
  CACHE,
]);

/** One tab holds the database, so SQLite need not look for other writers, or make a new journal for each commit. */
export const setUpForBrowser = setting(['locking_mode = EXCLUSIVE', CACHE]);
