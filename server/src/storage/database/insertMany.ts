import { chunked } from '@site-records/domain';
import type { Compilable, CompiledQuery } from 'kysely';
import type { Database } from './schema';

const ROWS_A_STATEMENT = 50;

/**
 * Runs `insert` over any number of rows, which must have the same columns in the same order, and be its only parameters.
 * Building a statement takes about as long as running it, so one serves every batch of its size.
 */
export async function insertMany<Row extends object>(
  db: Database,
  rows: readonly Row[],
  insert: (some: Row[]) => Compilable,
): Promise<void> {
  let built: CompiledQuery | undefined;
  for (const some of chunked(rows, ROWS_A_STATEMENT)) {
    const parameters: unknown[] = [];
    some.forEach(row => parameters.push(...Object.values(row)));
    if (built?.parameters.length !== parameters.length) {
      built = insert(some).compile();
    }
    await db.executeQuery({ ...built, parameters });
  }
}
