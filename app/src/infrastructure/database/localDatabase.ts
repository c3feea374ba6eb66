import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import { pause } from '../pause';
import type { SqliteDriver } from '../platform';

export type Sql = SqliteRemoteDatabase;

/** A record type's table; `outbox`, `files`, `diaryMarks` or `setting NAME`; `saved`, for new work to send; or `typing`, where more of it is likely to follow. */
export type Topic = string;

/** A write transaction. `changed` collects what it touched, to tell listeners after the commit. */
export interface Transaction extends Pick<SqliteDriver, 'query'> {
  sql: Sql;
  changed: Set<Topic>;
}

const sqlOver = (query: SqliteDriver['query']): Sql =>
  drizzle(async (text, params, method) => {
    const rows = await query(text, params);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });

/** One connection, on which reads and transactions take turns. */
export class LocalDatabase {
  /** For reads. Inside `write`, use only the transaction's own. */
  readonly sql: Sql;
  private readonly inTransaction: Omit<Transaction, 'changed'>;
  private readonly turn = new Mutex();
  private readonly listeners = new Set<(changed: Set<Topic>) => void>();

  constructor(private readonly driver: SqliteDriver) {
    const query: SqliteDriver['query'] = (...args) => driver.query(...args);
    this.inTransaction = { sql: sqlOver(query), query };
    this.sql = sqlOver((text, params) =>
      this.turn.runExclusive(() => driver.query(text, params)),
    );
  }

  async write<T>(work: (tx: Transaction) => Promise<T>): Promise<T> {
    const changed = new Set<Topic>();
    const result = await this.turn.runExclusive(async () => {
      await this.driver.query('BEGIN IMMEDIATE', []);
      try {
        const value = await work({ ...this.inTransaction, changed });
        await this.driver.query('COMMIT', []);
        return value;
      } catch (error) {
        // After a full disk SQLite has rolled back already, and the first error is the one to show.
        await this.driver.query('ROLLBACK', []).catch(() => {});
        throw error;
      }
    });
    if (changed.size > 0) {
      this.listeners.forEach(listener => listener(changed));
    }
    return result;
  }

  /** Resolves once the reads under way have finished, with any that follow straight on from them. */
  async idle(): Promise<void> {
    do {
      await this.turn.waitForUnlock();
      await pause(0);
    } while (this.turn.isLocked());
  }

  onChange(listener: (changed: Set<Topic>) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  close(): Promise<void> {
    return this.turn.runExclusive(() => this.driver.close());
  }
}
