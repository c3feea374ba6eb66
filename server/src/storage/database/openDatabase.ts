import Sqlite from 'better-sqlite3';
import {
  HandleEmptyInListsPlugin,
  Kysely,
  Migrator,
  PostgresAdapter,
  PostgresDialect,
  replaceWithNoncontingentExpression,
  sql,
  SqliteAdapter,
  SqliteDialect,
  type SqliteDatabase,
} from 'kysely';
import pg from 'pg';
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

const MOST_STATEMENTS = 200;

/** Kysely prepares a statement afresh for every query. */
function keepingStatements(database: Sqlite.Database): SqliteDatabase {
  const kept = new Map<string, Sqlite.Statement>();
  return {
    close: () => database.close(),
    // By this Kysely knows that SQLite rolled back by itself, as it does on a full disk.
    get inTransaction() {
      return database.inTransaction;
    },
    prepare(text) {
      const statement = kept.get(text) ?? database.prepare(text);
      if (kept.size > MOST_STATEMENTS) {
        kept.clear();
      }
      kept.set(text, statement);
      return statement;
    },
  };
}

const LOCK_WAIT_MS = 5000;

export function connectSqlite(
  file: string,
  options?: Sqlite.Options,
): Database {
  const database = new Sqlite(file, { ...options, timeout: LOCK_WAIT_MS });
  if (!database.readonly) {
    database.pragma('journal_mode = WAL');
    // Under WAL, the default level leaves most commits unsynced.
    database.pragma('synchronous = FULL');
    // 32 MB. By default, the log would be copied back after every large push.
    database.pragma('wal_autocheckpoint = 8000');
    // An erased project's text must not linger in free pages.
    database.pragma('secure_delete = ON');
    // Otherwise each large statement writes its own undo log to a file.
    database.pragma('temp_store = MEMORY');
  }
  return new Kysely<Tables>({
    dialect: new Dialect({ database: keepingStatements(database) }),
  });
}

export function connectPostgres(connectionString: string): Database {
  const types = new pg.TypeOverrides();
  // Counts are bigint, which the driver would give as text.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 20_000,
  });
  // An idle connection that breaks is replaced when next needed.
  pool.on('error', () => {});
  // One that breaks in use fails its query. Unheard, its error would end the process.
  pool.on('connect', client => client.on('error', () => {}));
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    // SQLite takes `in ()`, and PostgreSQL does not.
    plugins: [
      new HandleEmptyInListsPlugin({
        strategy: replaceWithNoncontingentExpression,
      }),
    ],
  });
}

export const isPostgres = (db: Database) =>
  db.getExecutor().adapter instanceof PostgresAdapter;

/** SQLite's log holds earlier copies of rows, deleted ones too, until it is emptied. It stays as it is while a backup reads it. */
export async function emptyLog(db: Database): Promise<void> {
  if (isPostgres(db)) {
    return;
  }
  await db.connection().execute(async alone => {
    // Waiting for the backup would stall every request.
    await sql`pragma busy_timeout = 0`.execute(alone);
    try {
      await sql`pragma wal_checkpoint(truncate)`.execute(alone);
    } finally {
      await sql`pragma busy_timeout = ${sql.lit(LOCK_WAIT_MS)}`.execute(alone);
    }
  });
}

const MIGRATION_TABLE = 'kysely_migration';

/** Whether the database has been set up. Throws, having changed nothing, if a newer release set it up. */
export async function checkKnown(db: Database): Promise<boolean> {
  const tables = await db.introspection.getTables({
    withInternalKyselyTables: true,
  });
  if (!tables.some(table => table.name === MIGRATION_TABLE)) {
    return false;
  }
  const applied = await db
    .withTables<{ [MIGRATION_TABLE]: { name: string } }>()
    .selectFrom(MIGRATION_TABLE)
    .select('name')
    .execute();
  if (applied.some(({ name }) => !(name in MIGRATIONS))) {
    throw new Error(
      'This database was written by a newer Site Records. Upgrade to open it.',
    );
  }
  return true;
}

/** Brings the schema up to date, and returns the database. Closes it if that fails. */
export async function migrated(db: Database): Promise<Database> {
  try {
    await checkKnown(db);
    const provider = { getMigrations: async () => MIGRATIONS };
    const { error } = await new Migrator({ db, provider }).migrateToLatest();
    if (error) {
      throw error;
    }
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}
