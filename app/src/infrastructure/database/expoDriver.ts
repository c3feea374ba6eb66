import { openDatabaseAsync } from 'expo-sqlite';
import type { SqliteDriver } from '../platform';

/** Only the asynchronous API: in the browser the synchronous one times out and cuts results short. */
export async function expoDriver(name: string): Promise<SqliteDriver> {
  const db = await openDatabaseAsync(name);
  return {
    async query(sql, params) {
      const statement = await db.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => db.closeAsync(),
  };
}
