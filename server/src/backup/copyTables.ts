import type { Bag } from '@site-records/domain';
import { sql, type Kysely } from 'kysely';
import { insertMany } from '../storage/database/insertMany';
import { isPostgres } from '../storage/database/openDatabase';
import type { Database } from '../storage/database/schema';

type AnyDatabase = Kysely<Record<string, Bag>>;

/** A restore revokes every token and code, so a backup holds none. Nor does it hold unfinished uploads, or reports. */
const NOT_COPIED = [
  'sessions',
  'signInCodes',
  'rateLimits',
  'uploadParts',
  'reports',
];

const BATCH = 200;

async function* batchesOf(
  from: Database,
  table: string,
): AsyncGenerator<Bag[]> {
  const all = (from as unknown as AnyDatabase).selectFrom(table).selectAll();
  if (isPostgres(from)) {
    await sql`declare copying cursor for select * from ${sql.table(table)}`.execute(
      from,
    );
    const next = () =>
      sql<Bag>`fetch ${sql.lit(BATCH)} from copying`.execute(from);
    for (let page = await next(); page.rows.length > 0; page = await next()) {
      yield page.rows;
    }
    await sql`close copying`.execute(from);
    return;
  }
  const rows: Bag[] = [];
  for await (const row of all.stream()) {
    if (rows.push(row) === BATCH) {
      yield rows.splice(0);
    }
  }
  yield rows;
}

/** Replaces the rows of `to` with those of `from`, which must be a transaction on the same schema. */
export async function copyTables(from: Database, to: Database): Promise<void> {
  const target = to as unknown as AnyDatabase;
  for (const { name } of await from.introspection.getTables()) {
    await target.deleteFrom(name).execute();
    if (!NOT_COPIED.includes(name)) {
      for await (const rows of batchesOf(from, name)) {
        await insertMany(to, rows, some =>
          target.insertInto(name).values(some),
        );
      }
    }
  }
}
