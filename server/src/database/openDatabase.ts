import Sqlite from 'better-sqlite3';
import { Kysely, Migrator, SqliteAdapter, SqliteDialect } from 'kysely';
import { MIGRATIONS } from './migrations';
import type { Database, Tables } from './schema';

/** SQLite rolls schema changes back, but Kysely only asks it to if told so. */
class AtomicMigrations extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

class Dialect extends SqliteDialect {
  override createAdapter() {
    return new AtomicMigrations();
  }
}

export async function openDatabase(file: string): Promise<Database> {
  const database = new Sqlite(file);
  database.pragma('journal_mode = WAL');
  // Under WAL, the default level leaves most commits unsynced.
  database.pragma('synchronous = FULL');
  const db = new Kysely<Tables>({ dialect: new Dialect({ database }) });
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error } = await new Migrator({ db, provider }).migrateToLatest();
  if (error) {
    await db.destroy();
    throw error;
  }
  return db;
}
