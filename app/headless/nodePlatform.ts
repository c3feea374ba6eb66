import { createHash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import Sqlite from 'better-sqlite3';
import { keptStatements } from '../src/infrastructure/database/keptStatements';
import type {
  FileStorage,
  Platform,
  SqliteDriver,
} from '../src/infrastructure/platform';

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

const sha256Of = (bytes: Uint8Array) =>
  createHash('sha256').update(bytes).digest('hex');

async function fileStorageAt(
  folder: string,
  send: Platform['fetch'],
): Promise<FileStorage> {
  await mkdir(folder, { recursive: true });
  const pathOf = (name: string) => join(folder, name);
  return {
    async keep(name, uri) {
      const bytes = uri.startsWith('data:')
        ? Buffer.from(uri.slice(uri.indexOf(',') + 1), 'base64')
        : await readFile(new URL(uri));
      await writeFile(pathOf(name), bytes);
      return { size: bytes.length, sha256: sha256Of(bytes) };
    },
    uriOf: async name =>
      existsSync(pathOf(name)) ? pathToFileURL(pathOf(name)).href : null,
    async upload(name, url, { signal, onBytes }) {
      const body = await readFile(pathOf(name));
      const reply = await send(url, { method: 'PUT', body, signal });
      onBytes(body.length);
      await reply.text();
      return reply.status;
    },
    async download(name, url, sha256, { signal, onBytes }) {
      const reply = await send(url, { signal });
      const bytes = new Uint8Array(await reply.arrayBuffer());
      onBytes(bytes.length);
      const intact = sha256Of(bytes) === sha256;
      if (intact) {
        await writeFile(pathOf(name), bytes);
      }
      return intact;
    },
    persist: async () => true,
    remove: name => rm(pathOf(name), { force: true }),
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
