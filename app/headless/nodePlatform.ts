import { join } from 'node:path';
import Sqlite from 'better-sqlite3';
import { keptStatements } from '../src/infrastructure/database/keptStatements';
import type { Platform, SqliteDriver } from '../src/infrastructure/platform';
import { fileStorageAt } from './nodeFileStorage';

function sqliteAt(path: string): SqliteDriver {
  const db = new Sqlite(path);
  db.pragma('journal_mode = WAL');
  const withStatement = keptStatements(sql =>
    db.prepare<unknown[], unknown[]>(sql),
  );
  return {
    query: (sql, params) =>
      withStatement(sql, statement => {
        if (statement.reader) {
          return statement.raw().all(params);
        }
        statement.run(params);
        return [];
      }),
    close: async () => void db.close(),
  };
}

const needsAPerson = async (): Promise<never> => {
  throw new Error('A headless device has no camera, pickers or share sheet.');
};

/** The app's real stack without its screens, on Node, in `folder`. The demo, tests and benchmarks run on it. */
export function nodePlatform(
  folder: string,
  replaced: Partial<Platform> = {},
): Platform {
  const secrets = new Map<string, string>();
  const platform: Platform = {
    openSqlite: async name => sqliteAt(join(folder, `${name}.db`)),
    openFileStorage: name =>
      fileStorageAt(join(folder, name), (url, init) =>
        platform.fetch(url, init),
      ),
    secrets: {
      read: async name => secrets.get(name) ?? null,
      write: async (name, value) => void secrets.set(name, value),
      erase: async name => void secrets.delete(name),
    },
    photos: {
      pick: needsAPerson,
      originOf: async (_, source) => ({ source }),
      prepare: async uri => uri,
    },
    documents: { pick: needsAPerson, read: needsAPerson },
    share: needsAPerson,
    shareText: needsAPerson,
    startArchive: needsAPerson,
    watchConnection: () => () => {},
    isInFront: () => true,
    whileAwake: work => work(),
    installId: async () => 'headless',
    deviceLabel: () => 'Headless device',
    serverUrl: null,
    fetch: (url, init) => fetch(url, init),
    now: () => new Date(),
    ...replaced,
  };
  return platform;
}
