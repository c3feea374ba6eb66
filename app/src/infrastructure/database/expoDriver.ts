import { openDatabaseAsync, type SQLiteOpenOptions } from 'expo-sqlite';
import type { SqliteDriver } from '../platform';
import { keptStatements } from './keptStatements';

/** Only the asynchronous API: in the browser the synchronous one times out and cuts results short. */
export async function expoDriver(
  name: string,
  options?: SQLiteOpenOptions,
): Promise<SqliteDriver> {
  const db = await openDatabaseAsync(name, options);
  const withStatement = keptStatements(
    sql => db.prepareAsync(sql),
    statement => statement.finalizeAsync(),
  );
  return {
    query: (sql, params) =>
      withStatement(sql, async statement => {
        const result = await statement.executeForRawResultAsync(params);
        return result.getAllAsync();
      }),
    close: () => db.closeAsync(),
  };
}
