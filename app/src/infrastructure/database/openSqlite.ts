import type { SqliteDriver } from '../platform';
import { expoDriver } from './expoDriver';

export async function openSqlite(name: string): Promise<SqliteDriver> {
  const driver = await expoDriver(`${name}.db`);
  await driver.query('PRAGMA journal_mode = WAL', []);
  await driver.query('PRAGMA synchronous = FULL', []);
  await driver.query('PRAGMA cache_size = -16000', []);
  return driver;
}
