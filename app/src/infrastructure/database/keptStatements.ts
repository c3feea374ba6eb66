const MOST_KEPT = 100;

/** Prepares each statement once, and keeps those that were used last. Calls must take turns. */
export function keptStatements<Statement>(
  prepare: (sql: string) => Statement | Promise<Statement>,
  finalize: (statement: Statement) => Promise<void> = async () => {},
) {
  const kept = new Map<string, Statement>();
  return async <T>(
    sql: string,
    run: (statement: Statement) => T | Promise<T>,
  ): Promise<T> => {
    const [oldest] = kept;
    if (oldest && kept.size > MOST_KEPT) {
      kept.delete(oldest[0]);
      await finalize(oldest[1]);
    }
    const statement = kept.get(sql) ?? (await prepare(sql));
    kept.delete(sql);
    try {
      const result = await run(statement);
      kept.set(sql, statement);
      return result;
    } catch (error) {
      // Finalizing a statement that failed only repeats its error.
      await finalize(statement).catch(() => {});
      throw error;
    }
  };
}
