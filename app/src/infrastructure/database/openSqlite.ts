import type { SqliteDriver } from '../platform';
import { expoDriver } from './expoDriver';
import { setUpForPhone } from './pragmas';

export const openSqlite = async (name: string): Promise<SqliteDriver> =>
  setUpForPhone(await expoDriver(`${name}.db`));
