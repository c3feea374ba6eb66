import { sql } from 'kysely';
import { testServer } from '../../server/src/testing/testServer';
import { simulate } from '../simulation/simulate';

let server;
beforeEach(async () => {
  server = await testServer();
});
afterEach(() => server.stop());

test('the simulation catches a server that lets a member keep a project', async () => {
  await sql`create trigger sabotage after insert on projectAccess when not new.held
    begin update projectAccess set held = 1 where rowid = new.rowid; end`.execute(
    server.context.db,
  );
  const caught = [];
  for (const seed of [1, 2, 3]) {
    const { violations } = await simulate(server, seed, {
      upheavals: ['accessChange'],
    });
    caught.push(...violations);
  }
  const broken = caught.filter(one => one.promise === 5);
  expect(broken.map(one => one.what)).toEqual(
    expect.arrayContaining([
      expect.stringContaining('was sent'),
      expect.stringContaining('added to the project'),
    ]),
  );
});
