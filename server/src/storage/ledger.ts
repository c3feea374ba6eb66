import {
  chunked,
  grouped,
  recordKey,
  RecordOverlay,
  type RecordWrite,
  type Stamps,
} from '@site-records/domain';
import { insertMany } from './database/insertMany';
import type { Database, Tables } from './database/schema';
import { indexColumns } from './indexColumns';
import { StoredRecords } from './storedRecords';

/** One company's write transaction. Records that are `put` are saved, and numbered, when it ends. */
export class LedgerTransaction extends RecordOverlay {
  private readonly newStamps = new Map<string, Stamps>();
  private seqsGiven = 0;
  /** Run once the transaction is on disk. */
  readonly afterCommit: (() => void)[] = [];

  constructor(
    readonly trx: Database,
    readonly companyId: string,
    /** Above every seq that a device has seen, and no higher than any that this transaction gives. */
    readonly firstSeq: number,
    readonly stored = new StoredRecords(trx, companyId),
  ) {
    super(stored);
  }

  nextSeq(): number {
    return this.firstSeq + this.seqsGiven++;
  }

  get lastSeq(): number {
    return this.firstSeq + this.seqsGiven - 1;
  }

  async stamps(table: string, id: string): Promise<Stamps> {
    return (
      this.newStamps.get(recordKey(table, id)) ?? this.stored.stamps(table, id)
    );
  }

  putStamps(table: string, id: string, stamps: Stamps): void {
    this.newStamps.set(recordKey(table, id), stamps);
  }
}

/** Runs inside every write transaction, before it is saved, with the records that it wrote. */
export type LedgerWatcher = (
  writes: readonly RecordWrite[],
  tx: LedgerTransaction,
) => Promise<void>;

/** The only way that records are written. */
export class Ledger {
  private readonly watchers: LedgerWatcher[] = [];

  /** `afterSave` runs last in each transaction. Its `tx.stored.get` still gives what was written as it was before. */
  constructor(
    private readonly db: Database,
    private readonly afterSave?: (tx: LedgerTransaction) => Promise<void>,
  ) {}

  watch(watcher: LedgerWatcher): void {
    this.watchers.push(watcher);
  }

  read(companyId: string): StoredRecords {
    return new StoredRecords(this.db, companyId);
  }

  /** SQLite has one connection: inside `work`, query only through `tx`. */
  async write<T>(
    companyId: string,
    work: (tx: LedgerTransaction) => Promise<T>,
  ): Promise<T> {
    const done = await this.db.transaction().execute(async trx => {
      // Writing the counter's row first makes a company's writers take turns, so seqs commit in order.
      const { counter } = await trx
        .insertInto('companies')
        .values({ id: companyId, counter: 0 })
        .onConflict(row => row.column('id').doUpdateSet({ id: companyId }))
        .returning('counter')
        .executeTakeFirstOrThrow();
      const tx = new LedgerTransaction(trx, companyId, counter + 1);
      const result = await work(tx);
      for (const watcher of this.watchers) {
        await watcher(tx.writes(), tx);
      }
      await save(tx);
      await this.afterSave?.(tx);
      await trx
        .updateTable('companies')
        .set({ counter: tx.lastSeq })
        .where('id', '=', companyId)
        .execute();
      return { result, tx };
    });
    done.tx.afterCommit.forEach(callback => callback());
    return done.result;
  }
}

async function save(tx: LedgerTransaction): Promise<void> {
  const { trx, companyId } = tx;
  for (const [table, writes] of grouped(tx.writes(), one => one.type.table)) {
    for (const ids of chunked(writes.map(({ record }) => record.id))) {
      await tx.stored.prefetch(table, ids);
    }
  }
  const rows: Tables['records'][] = [];
  for (const { type, record } of tx.writes()) {
    rows.push({
      companyId,
      tableName: type.table,
      id: record.id,
      seq: tx.nextSeq(),
      ...indexColumns(type, record),
      data: JSON.stringify(record),
      stamps: JSON.stringify(await tx.stamps(type.table, record.id)),
    });
  }
  await insertMany(trx, rows, some =>
    trx
      .insertInto('records')
      .values(some)
      .onConflict(row =>
        row.columns(['companyId', 'tableName', 'id']).doUpdateSet(eb => ({
          seq: eb.ref('excluded.seq'),
          projectId: eb.ref('excluded.projectId'),
          key1: eb.ref('excluded.key1'),
          key2: eb.ref('excluded.key2'),
          key3: eb.ref('excluded.key3'),
          firstAt: eb.ref('excluded.firstAt'),
          lastAt: eb.ref('excluded.lastAt'),
          assigneeId: eb.ref('excluded.assigneeId'),
          data: eb.ref('excluded.data'),
          stamps: eb.ref('excluded.stamps'),
        })),
      ),
  );
}
