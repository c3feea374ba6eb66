import type { SqliteDriver } from '../platform';
import { expoDriver } from './expoDriver';
import { setUpForPhone } from './pragmas';

/** By default, two opens of a file share one native object, and on Android collecting either handle closes it (expo/expo#48999). */
export const openSqlite = async (name: string): Promise<SqliteDriver> =>
  setUpForPhone(await expoDriver(`${name}.db`, { useNewConnection: true }));
