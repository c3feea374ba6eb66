import { eq } from 'drizzle-orm';
import type { Sql, Transaction } from './localDatabase';
import { factRows } from './schema';

export const factTopic = (name: string) => `fact ${name}`;

export async function readFact<T>(sql: Sql, name: string): Promise<T | null> {
  const [row] = await sql
    .select()
    .from(factRows)
    .where(eq(factRows.name, name));
  return row ? (JSON.parse(row.value) as T) : null;
}

/** Null erases it. */
export async function writeFact(tx: Transaction, name: string, fact: unknown) {
  const value = JSON.stringify(fact);
  await (fact === null
    ? tx.sql.delete(factRows).where(eq(factRows.name, name))
    : tx.sql
        .insert(factRows)
        .values({ name, value })
        .onConflictDoUpdate({ target: factRows.name, set: { value } }));
  tx.changed.add(factTopic(name));
}
