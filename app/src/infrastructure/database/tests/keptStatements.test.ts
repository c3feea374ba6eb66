import Sqlite from 'better-sqlite3';
import { keptStatements } from '../keptStatements';

function watchedDatabase() {
  const db = new Sqlite(':memory:');
  const [prepared, finalized] = [[], []];
  const withStatement = keptStatements(
    sql => prepared.push(sql) && db.prepare(sql).pluck(),
    async statement => void finalized.push(statement.source),
  );
  const ask = (sql, ...params) => withStatement(sql, one => one.get(params));
  return { ask, prepared, finalized };
}

test('a statement in steady use is prepared once, and unused ones are let go', async () => {
  const { ask, prepared, finalized } = watchedDatabase();
  for (let n = 0; n < 300; n++) {
    expect([await ask('select ?', n), await ask(`select ${n}`)]).toEqual([
      n,
      n,
    ]);
  }

  expect(prepared.filter(sql => sql === 'select ?')).toHaveLength(1);
  expect(prepared.length - finalized.length).toBeLessThan(110);
});

test('a statement that failed is not used again', async () => {
  const { ask, prepared, finalized } = watchedDatabase();

  await expect(ask('select json(?)', '{')).rejects.toMatchObject({
    message: 'malformed JSON',
  });
  expect(await ask('select json(?)', '{}')).toBe('{}');
  expect([prepared.length, finalized.length]).toEqual([2, 1]);
});
