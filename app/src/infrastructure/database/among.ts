import { sql, type SQLWrapper } from 'drizzle-orm';
import type { SqlValue } from '../platform';

/** A list as a table with one column, `value`. It is one parameter, so a list of any length makes the same statement. */
export const listed = (values: readonly (SqlValue | SqlValue[])[]) =>
  sql`json_each(${JSON.stringify(values)})`;

export const among = (column: SQLWrapper, values: readonly SqlValue[]) =>
  sql`${column} in (select value from ${listed(values)})`;
