import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import type * as ExpoSqlite from 'expo-sqlite';
import { hardware } from './hardware';

interface Connection {
  db: Sqlite.Database;
  handles: number;
}

const connections = new Set<Connection>();

/** Those that JavaScript has let go of, and the collector has yet to reach. */
const dropped: Connection[] = [];

export const openConnections = () =>
  [...connections].filter(({ db }) => db.name.startsWith(hardware.home)).length;

/** As on Android, collecting any one handle closes the connection that it shares. */
export const collectGarbage = () =>
  dropped.splice(0).forEach(({ db }) => db.close());

function statementOn(db: Sqlite.Database, sql: string) {
  if (hardware.failingSql?.test(sql)) {
    throw new Error('disk I/O error');
  }
  const statement = db.prepare(sql);
  return {
    async executeForRawResultAsync(params: ExpoSqlite.SQLiteBindParams) {
      const rows = statement.reader
        ? statement.raw().all(params)
        : (statement.run(params), []);
      return { getAllAsync: async () => rows };
    },
    async finalizeAsync() {},
  } satisfies Partial<Record<keyof ExpoSqlite.SQLiteStatement, unknown>>;
}

/** Real SQLite, behind the few calls of expo-sqlite that the app makes. Opens of one file share a connection, unless told not to. */
export const sqlite = {
  async openDatabaseAsync(name, options) {
    const path = join(hardware.home, 'Documents', name);
    const shared = options?.useNewConnection
      ? undefined
      : [...connections].find(({ db }) => db.name === path);
    // The library sets no busy timeout.
    const own = shared ?? { db: new Sqlite(path, { timeout: 0 }), handles: 0 };
    own.handles++;
    connections.add(own);
    hardware.mostConnections = Math.max(
      hardware.mostConnections,
      openConnections() + own.handles - 1,
    );
    return {
      prepareAsync: async sql =>
        statementOn(own.db, sql) as unknown as ExpoSqlite.SQLiteStatement,
      async closeAsync() {
        dropped.push(own);
        if (--own.handles === 0) {
          connections.delete(own);
          own.db.close();
        }
      },
    } satisfies Partial<ExpoSqlite.SQLiteDatabase> as ExpoSqlite.SQLiteDatabase;
  },
} satisfies Partial<typeof ExpoSqlite>;
