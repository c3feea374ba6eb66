import pg from 'pg';
import { sharedStorage } from '../../server/src/testing/sharedStorage';
import { eventually } from '../support/eventually';
import { serve } from '../support/serve';

test('the server outlives connections that break in the middle of a write', async () => {
  const storage = await sharedStorage();
  const server = await serve('serve', storage);
  const database = new pg.Client(storage.DATABASE_URL);
  await database.connect();
  try {
    const api = await server.api('admin@example.com');
    await database.query('begin; lock table companies');
    const item = {
      id: crypto.randomUUID(),
      op: 'create',
      table: 'project',
      recordId: crypto.randomUUID(),
      payload: { name: 'Hall' },
    };
    const pushing = api.post('/sync/push', { items: [item] });
    await eventually(async () => {
      const waiting = 'select 1 from pg_locks where not granted';
      expect((await database.query(waiting)).rowCount).toBeGreaterThan(0);
    });
    await database.query(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and pid <> pg_backend_pid();
      commit`);
    await pushing;

    await eventually(async () => {
      await api.post('/sync/push', { items: [item] });
      expect(await api.all('project')).toMatchObject([{ name: 'Hall' }]);
    });
  } finally {
    await database.end();
    await server.stop();
  }
});
