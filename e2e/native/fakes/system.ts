import { join } from 'node:path';
import type NetInfo from '@react-native-community/netinfo';
import type { NetInfoState } from '@react-native-community/netinfo';
import Sqlite from 'better-sqlite3';
import type * as SecureStore from 'expo-secure-store';
import type * as ExpoSqlite from 'expo-sqlite';
import type * as DeviceInfo from 'react-native-device-info';
import type * as Permissions from 'react-native-permissions';
import { hardware } from './hardware';

function statementOn(db: Sqlite.Database, sql: string) {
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

/** Real SQLite, behind the few calls of expo-sqlite that the app makes. */
export const sqlite = {
  async openDatabaseAsync(name) {
    const db = new Sqlite(join(hardware.home, 'Documents', name));
    return {
      prepareAsync: async sql =>
        statementOn(db, sql) as unknown as ExpoSqlite.SQLiteStatement,
      closeAsync: async () => void db.close(),
    } satisfies Partial<ExpoSqlite.SQLiteDatabase> as ExpoSqlite.SQLiteDatabase;
  },
} satisfies Partial<typeof ExpoSqlite>;

/** The library accepts only these characters in a key. */
function keyOf(name: string, options?: SecureStore.SecureStoreOptions): string {
  if (!/^[\w.-]+$/.test(name)) {
    throw new Error(`Invalid key provided to SecureStore: ${name}`);
  }
  return `${options?.keychainService} ${name}`;
}

export const secureStore = {
  getItemAsync: async (name, options) =>
    hardware.keychain.get(keyOf(name, options)) ?? null,
  setItemAsync: async (name, value, options) =>
    void hardware.keychain.set(keyOf(name, options), value),
  deleteItemAsync: async (name, options) =>
    void hardware.keychain.delete(keyOf(name, options)),
} satisfies Partial<typeof SecureStore>;

export const netInfo = {
  configure() {},
  addEventListener(listener) {
    const tell = () => listener({} as NetInfoState);
    hardware.connectionListeners.add(tell);
    return () => void hardware.connectionListeners.delete(tell);
  },
} satisfies Partial<typeof NetInfo>;

export const deviceInfo = {
  getModel: () => 'Sample phone',
  getSystemName: () => 'Sample OS',
  getSystemVersion: () => '1',
  getVersion: () => '0.1.0',
} satisfies Partial<typeof DeviceInfo>;

const cameraStatus = async () =>
  hardware.cameraAllowed ? 'granted' : 'blocked';

export const permissions = {
  check: cameraStatus,
  request: cameraStatus,
} satisfies Partial<typeof Permissions>;
