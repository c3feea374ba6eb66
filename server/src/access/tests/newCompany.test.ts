import { testServer } from '../../testing/testServer';

let server;
beforeAll(async () => (server = await testServer()));
afterAll(() => server.stop());

const names = async api =>
  (await api.get('/companies')).body.companies.map(one => one.name).sort();

test('asking again after a lost reply gives the same company', async () => {
  const api = await server.signIn('retry@example.com');
  const create = async body =>
    (await api.post('/companies', { displayName: 'Sample Admin', ...body }))
      .body.member;
  expect(await create({ name: 'First' })).toEqual(
    await create({ name: 'First' }),
  );
  const requestId = crypto.randomUUID();
  expect(await create({ name: 'Second', requestId })).toEqual(
    await create({ name: 'Second, retyped', requestId }),
  );
  expect(await names(api)).toEqual(['First', 'Second']);
});
