import { eq, like } from 'drizzle-orm';
import type { Sql, Transaction } from './localDatabase';
import { settingRows } from './schema';

export const settingTopic = (name: string) => `setting ${name}`;

export async function readSetting<T>(
  sql: Sql,
  name: string,
): Promise<T | null> {
  const [row] = await sql
    .select()
    .from(settingRows)
    .where(eq(settingRows.name, name));
  return row ? (JSON.parse(row.value) as T) : null;
}

/** Null erases it. */
export async function writeSetting(
  tx: Transaction,
  name: string,
  setting: unknown,
) {
  const value = JSON.stringify(setting);
  await (setting === null
    ? tx.sql.delete(settingRows).where(eq(settingRows.name, name))
    : tx.sql
        .insert(settingRows)
        .values({ name, value })
        .onConflictDoUpdate({ target: settingRows.name, set: { value } }));
  tx.changed.add(settingTopic(name));
}

/** Above zero while any form has been left half filled in. */
export const countDrafts = (sql: Sql): Promise<number> =>
  sql.$count(settingRows, like(settingRows.name, 'draft %'));
