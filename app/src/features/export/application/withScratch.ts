import type { Scratch } from '@site-records/domain';
import { NotEnoughSpace } from '../../../infrastructure/archive/archiveWriter';
import type { Platform, SqliteDriver } from '../../../infrastructure/platform';

/** What is made from a larger page outlives the quick garbage collections, and piles up. */
const PAGE = 50;

function scratchOver(query: SqliteDriver['query']): Scratch {
  return {
    async put(rows) {
      if (rows.length > 0) {
        await query(
          'INSERT OR REPLACE INTO notes SELECT value ->> 0, value ->> 1, value -> 2 FROM json_each(?)',
          [JSON.stringify(rows)],
        );
      }
    },
    async get(list, keys) {
      const rows =
        keys.length > 0
          ? await query(
              'SELECT key, json FROM notes WHERE list = ? AND key IN (SELECT value FROM json_each(?))',
              [list, JSON.stringify(keys)],
            )
          : [];
      return new Map(
        rows.map(([key, json]) => [String(key), JSON.parse(String(json))]),
      );
    },
    async *pages(list, size = PAGE) {
      let rows: unknown[][] = [];
      do {
        rows = await query(
          'SELECT key, json FROM notes WHERE list = ? AND key > ? ORDER BY key LIMIT ?',
          [list, String(rows.at(-1)?.[0] ?? ''), size],
        );
        if (rows.length > 0) {
          yield rows.map(([, json]) => JSON.parse(String(json)));
        }
      } while (rows.length === size);
    },
  };
}

/** SQLite's words for a full disk, and in a browser for a spent quota. */
const OUT_OF_ROOM = /disk is full|disk I\/O|quota/i;

/** Lends a database of its own, in one transaction that is never committed, so even a crash leaves nothing in it. Cancelling fails its next query. */
export async function withScratch<T>(
  platform: Platform,
  stopIfCancelled: () => void,
  work: (scratch: Scratch) => Promise<T>,
): Promise<T> {
  const db = await platform.openSqlite('export-scratch');
  const query: SqliteDriver['query'] = async (sql, params) => {
    stopIfCancelled();
    return db.query(sql, params).catch((error: Error) => {
      throw OUT_OF_ROOM.test(error.message) ? new NotEnoughSpace() : error;
    });
  };
  try {
    await query('PRAGMA journal_mode = DELETE', []);
    await query('PRAGMA cache_size = -4000', []);
    await query('BEGIN', []);
    await query(
      'CREATE TABLE notes (list, key, json, PRIMARY KEY (list, key))',
      [],
    );
    return await work(scratchOver(query));
  } finally {
    await db.close();
  }
}
