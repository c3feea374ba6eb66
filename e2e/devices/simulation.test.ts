import { testServer } from '../../server/src/testing/testServer';
import { simulate } from '../simulation/simulate';

let server;
beforeAll(async () => (server = await testServer()));
afterAll(() => server.stop());

test('five devices keep the five promises through a storm with every upheaval', async () => {
  const upheavals = ['serverLoss', 'copiedPhone', 'accessChange'];
  expect((await simulate(server, 6, { upheavals })).violations).toEqual([]);
});
